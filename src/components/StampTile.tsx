import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, sizes, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useTheme';
import Icon from './icons/Icon';
import { AppText, memoizeControl, Touchable } from './ui';

/** Without a zero-width space, "Evacuation/sheltering" wraps in the middle of a word. */
export function allowBreakAfterSlash(text: string): string {
  return text.replace(/\//g, '/\u200B');
}

interface Props {
  label: string;
  /** The recorded time as it is shown, or blank before the first tap. */
  timeText: string;
  onPress: () => void;
}

/** An event that one tap stamps. Its height is the same before and after, so no tile moves. */
function StampTile({ label, timeText, onPress }: Props): ReactElement {
  const styles = useStyles();
  const isStamped = timeText !== '';
  return (
    <Touchable
      aria-label={isStamped ? `${label}, ${timeText}` : label}
      onPress={onPress}
      style={[styles.tile, isStamped && styles.stamped]}
    >
      <AppText
        variant="subheading"
        color={isStamped ? 'success' : 'text'}
        style={!isStamped && styles.centeredLabel}
      >
        {allowBreakAfterSlash(label)}
      </AppText>
      <View style={styles.time}>
        {isStamped && <Icon name="check" size={14} color="success" strokeWidth={2.4} />}
        <AppText variant="caption" color="success" numberOfLines={1} style={styles.timeText}>
          {timeText || '\u00A0'}
        </AppText>
      </View>
    </Touchable>
  );
}

export default memoizeControl(StampTile);

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  stamped: { borderColor: colors.successTint, backgroundColor: colors.successTint },
  // Half the height of the blank time line.
  centeredLabel: { top: 9 },
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  timeText: { flexShrink: 1 },
}));
