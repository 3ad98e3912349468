import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCardStyle } from '../../theme/commonStyles';
import { radius, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from './AppText';
import { ScreenRow } from './Screen';
import Touchable from './Touchable';

interface Props<Value extends string> {
  /** The accessible name of the tab list. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Omits the row around the tabs, for use in a top bar. */
  isInline?: boolean;
}

export default function Segments<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, isInline } = props;
  const styles = useStyles();
  const tabList = (
    <View role="tablist" aria-label={label} style={[styles.list, isInline && styles.inlineList]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <AppText
                variant={isSelected ? 'subheading' : 'body'}
                color={isSelected ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return isInline ? tabList : <ScreenRow>{tabList}</ScreenRow>;
}

const useStyles = createThemedStyles(theme => ({
  list: { ...getCardStyle(theme), flexDirection: 'row', borderRadius: radius.button },
  inlineList: { width: '26%' },
  target: { flex: 1, padding: spacing.xs },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  selectedTab: { backgroundColor: theme.colors.accentTint },
}));
