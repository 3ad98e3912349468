import { useRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import { IconButton } from '../../../components/ui';
import { commonStyles } from '../../../theme/commonStyles';
import { radius, sizes, spacing } from '../../../theme/metrics';
import { MAX_FONT_SCALE } from '../../../theme/typography';
import { createThemedStyles, useTheme } from '../../../theme/useTheme';

interface Props {
  query: string;
  onQueryChange: (query: string) => void;
  onBack: () => void;
  /** Shown after the input. */
  children?: ReactNode;
}

export default function SearchBar({ query, onQueryChange, onBack, children }: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onQueryChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={[commonStyles.column, styles.bar]}>
      <IconButton icon="chevronLeft" label="Back" onPress={onBack} />
      <View style={styles.field}>
        <Icon name="search" size={20} />
        <TextInput
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          ref={inputRef}
          aria-label="Search"
          placeholder="Search"
          placeholderTextColor={colors.textSecondary}
          value={query}
          onChangeText={onQueryChange}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          disableFullscreenUI
          returnKeyType="search"
          style={[commonStyles.bareInput, styles.input]}
        />
        {query !== '' && (
          <IconButton icon="close" label="Clear" variant="plain" onPress={clearQuery} />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
  },
}));
