import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';

interface Props {
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
  /** From 0 to 1. */
  fraction: number;
  /** Whether the bar lies on an accent fill. */
  isOnFill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function ProgressBar({ label, fraction, isOnFill, style }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible={label !== undefined}
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnFill && styles.trackOnFill, style]}
    >
      <View style={[styles.bar, isOnFill && styles.barOnFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  trackOnFill: { backgroundColor: colors.onFillTrack },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accent },
  barOnFill: { backgroundColor: colors.onFill },
}));
