import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import PeriodRangeText from '../../../components/period/PeriodRangeText';
import { AppText, Badge, Divider, Touchable } from '../../../components/ui';
import type { IncidentAlerts, IncidentSummary } from '../../../domain/incident/incident';
import { getPeriodProgress, type PeriodPhase } from '../../../domain/incident/periods';
import { NO_ALERTS } from '../../../domain/records/incidentHeader';
import { getMissingHeadline, getMissingUnitsText } from '../../../domain/rollCall/missingMembers';
import { formatCount } from '../../../domain/text/counts';
import { formatDate } from '../../../domain/time/timestamp';
import { useLayout } from '../../../hooks/useLayout';
import { commonStyles, getCardStyle } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import type { Tone } from '../../../theme/themes';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { createThemedStyles } from '../../../theme/useTheme';

const PHASE_BADGES: Record<PeriodPhase, { text: string; tone: Tone }> = {
  upcoming: { text: 'upcoming', tone: 'accent' },
  underWay: { text: 'under way', tone: 'success' },
  ended: { text: 'ended', tone: 'neutral' },
};

/** The most urgent first. */
function getAlertLabels({ openMaydayCount, missingUnits }: IncidentAlerts): string[] {
  const maydayLabel = openMaydayCount === 1 ? 'Mayday' : formatCount(openMaydayCount, 'Mayday');
  return [openMaydayCount > 0 ? maydayLabel : '', getMissingHeadline(missingUnits)].filter(Boolean);
}

interface Props {
  incident: IncidentSummary;
  nowMs: number;
  onOpen: () => void;
  onDelete: () => void;
}

export default function IncidentTile({ incident, nowMs, onOpen, onDelete }: Props): ReactElement {
  const styles = useStyles();
  const { latestPeriod, closedAt } = incident;
  const alerts = closedAt ? NO_ALERTS : incident.alerts;
  const phaseBadge = PHASE_BADGES[getPeriodProgress(latestPeriod, nowMs).phase];
  const alertLabels = getAlertLabels(alerts);
  const hasLargeText = useLayout().fontScale > MAX_BAR_FONT_SCALE;
  return (
    <Touchable
      onPress={onOpen}
      accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={onDelete}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={[styles.titles, hasLargeText && styles.fullWidth]}>
          <AppText variant="heading" numberOfLines={3}>
            {incident.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${incident.number ?? 'No number'} · ${formatCount(incident.periodCount, 'OP')}`}
          </AppText>
        </View>
        {alertLabels.map(label => (
          <Badge key={label} label={label} isAlert />
        ))}
        {closedAt && <Badge label={`Closed ${formatDate(closedAt)}`} />}
        {!closedAt && alertLabels.length === 0 && (
          <Badge label={`OP ${latestPeriod.index} ${phaseBadge.text}`} tone={phaseBadge.tone} />
        )}
      </View>
      {alerts.missingUnits.length > 0 && (
        <View style={styles.missingUnits}>
          <Icon name="alert" size={18} color="danger" />
          <AppText variant="subheading" color="danger" numberOfLines={4} style={commonStyles.fill}>
            {getMissingUnitsText(alerts.missingUnits)}
          </AppText>
        </View>
      )}
      <Divider />
      <PeriodRangeText prefix={`OP ${latestPeriod.index} ·`} range={latestPeriod} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: { ...getCardStyle(theme), flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  header: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titles: { flexGrow: 1, flexBasis: '45%' },
  fullWidth: { flexBasis: '100%' },
  missingUnits: { flexDirection: 'row', gap: spacing.sm },
}));
