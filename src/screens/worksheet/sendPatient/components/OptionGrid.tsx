import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  FieldLabel,
  memoizeControl,
  Touchable,
  useScaledColumnCount,
} from '../../../../components/ui';
import { radius, sizes, spacing } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/useTheme';

/** In dp. The selection ring and its gap are the space between two options. */
const RING_WIDTH = 2;

interface GridProps {
  label: string;
  hint?: string;
  /** Replaces `hint`, so that the options do not move. */
  error?: string;
  children: ReactNode;
}

export function OptionGrid({ label, hint, error, children }: GridProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <View style={styles.heading}>
        <FieldLabel>{label}</FieldLabel>
        {hint !== undefined && (
          <AppText variant="caption" color={error ? 'danger' : 'textSecondary'}>
            {error ?? hint}
          </AppText>
        )}
      </View>
      <View style={styles.grid}>{children}</View>
    </View>
  );
}

interface OptionProps {
  label: string;
  caption?: string;
  accessibleName?: string;
  /** At the default text size. Larger text gets fewer columns. */
  columnCount: number;
  colors?: { fill: string; text: string };
  isSelected?: boolean;
  onPress: () => void;
}

export const Option = memoizeControl(function OptionCell(props: OptionProps): ReactElement {
  const { label, caption, accessibleName, isSelected, onPress } = props;
  const { colors } = useTheme();
  const columnCount = useScaledColumnCount(props.columnCount);
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  const defaultColors = isSelected
    ? { fill: colors.accentFill, text: colors.onFill }
    : { fill: colors.neutralTint, text: colors.text };
  const { fill, text } = props.colors ?? defaultColors;
  const textStyle = [styles.text, { color: text }];

  return (
    <Touchable
      aria-label={accessibleName}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.ring, { width, borderColor: isSelected ? colors.text : colors.surface }]}
    >
      <View style={[styles.option, { backgroundColor: fill }]}>
        <AppText variant="subheading" numberOfLines={3} style={textStyle}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" style={textStyle}>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -2 * RING_WIDTH,
    marginBottom: -2 * RING_WIDTH,
  },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radius.button + 2 * RING_WIDTH,
  },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  text: { textAlign: 'center' },
});
