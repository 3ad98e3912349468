import type { ReactElement } from 'react';
import { View } from 'react-native';
import PeriodRangeText from '../../../components/period/PeriodRangeText';
import { AppText, Badge, Divider, Touchable } from '../../../components/ui';
import type { IncidentSummary } from '../../../domain/incident';
import { getPeriodProgress, type PeriodPhase } from '../../../domain/periodProgress';
import { formatCount } from '../../../domain/plural';
import { formatRecentTime } from '../../../domain/timestamp';
import { useLayout } from '../../../hooks/useLayout';
import { getCardStyle } from '../../../theme/cardStyle';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/metrics';
import type { Tone } from '../../../theme/themes';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

const PHASE_BADGES: Record<PeriodPhase, { text: string; tone: Tone }> = {
  upcoming: { text: 'upcoming', tone: 'accent' },
  underWay: { text: 'under way', tone: 'success' },
  ended: { text: 'ended', tone: 'neutral' },
};

interface Props {
  incident: IncidentSummary;
  nowMs: number;
  onOpen: () => void;
  onDelete: () => void;
}

export default function IncidentTile({ incident, nowMs, onOpen, onDelete }: Props): ReactElement {
  const styles = useStyles();
  const { latestPeriod } = incident;
  const badge = PHASE_BADGES[getPeriodProgress(latestPeriod, nowMs).phase];
  const editTime = formatRecentTime(incident.updatedAt, nowMs);
  const hasLargeText = useLayout().fontScale > MAX_BAR_FONT_SCALE;
  return (
    <Touchable
      onPress={onOpen}
      accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={onDelete}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText
            variant="heading"
            numberOfLines={3}
            style={[styles.name, hasLargeText && styles.fullWidth]}
          >
            {incident.name}
          </AppText>
          <Badge label={`OP ${latestPeriod.index} ${badge.text}`} tone={badge.tone} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {`${incident.number ?? 'No number'} · edited ${editTime}`}
        </AppText>
      </View>
      <Divider />
      <View style={styles.periodSummary}>
        <View style={[styles.latestPeriod, hasLargeText && styles.fullWidth]}>
          <AppText variant="caption" color="textSecondary">
            Current period
          </AppText>
          <PeriodRangeText range={latestPeriod} />
        </View>
        <View style={styles.periodCount}>
          <AppText variant="caption" color="textSecondary">
            On file
          </AppText>
          <AppText>{formatCount(incident.periodCount, 'OP')}</AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: { ...getCardStyle(theme), flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  header: { flexGrow: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: '50%' },
  periodSummary: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  latestPeriod: { flexGrow: 1, flexBasis: '72%' },
  fullWidth: { flexBasis: '100%' },
  periodCount: { alignItems: 'flex-end' },
}));
