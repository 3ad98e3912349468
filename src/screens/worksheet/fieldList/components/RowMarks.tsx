import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import { AppText } from '../../../../components/ui';
import { triageColors } from '../../../../theme/colors';
import { radius, spacing } from '../../../../theme/metrics';
import { getToneColorName, type Tone } from '../../../../theme/themes';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { createThemedStyles, useTheme } from '../../../../theme/useTheme';
import type { RowSummary, TurnBackStatus } from '../rowSummary';

export const TILE_SIZE = 40;

interface TileProps {
  summary: RowSummary;
  /** Overrides the summary's tone. */
  tone: Tone | undefined;
  width: number | undefined;
}

export function RowTile({ summary, tone = summary.tone, width }: TileProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { fill, text } = summary.triageColorName
    ? triageColors[summary.triageColorName]
    : { fill: tones[tone].tint, text: colors[getToneColorName(tone)] };
  return (
    <View style={[styles.tile, { width, backgroundColor: fill }]}>
      <AppText
        variant="badge"
        numberOfLines={1}
        // Tag numbers differ in their last digits.
        ellipsizeMode="head"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={{ color: text }}
      >
        {summary.tileText}
      </AppText>
    </View>
  );
}

export function StatusBadge({ label, tone }: TurnBackStatus): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const isUrgent = tone === 'danger';
  return (
    <View
      style={[styles.badge, { backgroundColor: isUrgent ? colors.dangerFill : tones[tone].tint }]}
    >
      <AppText variant="badge" color={isUrgent ? 'onFill' : getToneColorName(tone)}>
        {label}
      </AppText>
    </View>
  );
}

interface IndicatorProps {
  warning: string | undefined;
  isExpanded: boolean;
}

/** The chevron is two borders, because Android allocates a bitmap for each SVG icon. */
export function RowIndicator({ warning, isExpanded }: IndicatorProps): ReactElement {
  const styles = useStyles();
  return warning ? (
    <Icon name="alert" size={20} color="danger" />
  ) : (
    <View style={[styles.chevron, isExpanded && styles.expandedChevron]} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TILE_SIZE,
    maxWidth: 2 * TILE_SIZE,
    height: TILE_SIZE,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
  },
  badge: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  chevron: {
    width: 9,
    height: 9,
    marginRight: spacing.xs,
    borderTopWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.textSecondary,
    transform: [{ rotate: '45deg' }],
  },
  expandedChevron: { transform: [{ rotate: '135deg' }] },
}));
