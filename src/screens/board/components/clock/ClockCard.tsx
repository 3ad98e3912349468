import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../../components/icons/Icon';
import { AccentGradient, AppText, Touchable } from '../../../../components/ui';
import type { BoardProps } from '../../../../components/useBoardEdits';
import type { IncidentSummary } from '../../../../domain/incident/incident';
import { getDueAtMs, getParClock } from '../../../../domain/rollCall/parClock';
import { formatDuration, MS_PER_MINUTE } from '../../../../domain/time/duration';
import { getEpochMs } from '../../../../domain/time/timestamp';
import { useLayout } from '../../../../hooks/useLayout';
import { useNow } from '../../../../hooks/useNow';
import { radius, spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { createThemedStyles } from '../../../../theme/useTheme';
import StrategyButton from './StrategyButton';
import TimersSheet from './TimersSheet';

const COUNTDOWN_TICK_MS = 1000;

/** The longest value, "59 min", that fits at the larger size. */
const MAX_LARGE_VALUE_LENGTH = 6;

export default function ClockCard(board: BoardProps): ReactElement {
  const styles = useStyles();
  const [isSettingTimers, setIsSettingTimers] = useState(false);
  const clock = getParClock(board.data);
  const dueAtMs = getDueAtMs(clock);
  const parReading =
    dueAtMs === null ? (
      <Reading label="PAR clock" value={clock.stoppedAt ? 'Stopped' : 'Set'} hasChevron />
    ) : (
      <CountdownReading dueAtMs={dueAtMs} />
    );
  return (
    <View style={styles.card}>
      <AccentGradient />
      <Touchable
        accessibilityHint="Sets the PAR interval and the work period"
        onPress={() => setIsSettingTimers(true)}
        style={styles.readings}
      >
        <ElapsedReading incident={board.incident} />
        {!board.incident.closedAt && parReading}
      </Touchable>
      <StrategyButton {...board} />
      {isSettingTimers && <TimersSheet {...board} onClose={() => setIsSettingTimers(false)} />}
    </View>
  );
}

function ElapsedReading({ incident }: { incident: IncidentSummary }): ReactElement {
  const nowMs = useNow(MS_PER_MINUTE);
  const endMs = incident.closedAt ? getEpochMs(incident.closedAt) : nowMs;
  const minutes = Math.floor((endMs - getEpochMs(incident.periods[0]!.start)) / MS_PER_MINUTE);
  return (
    <Reading
      label={minutes < 0 ? 'Starts in' : 'Elapsed'}
      value={formatDuration(Math.abs(minutes))}
    />
  );
}

function CountdownReading({ dueAtMs }: { dueAtMs: number }): ReactElement {
  const minutes = Math.ceil((dueAtMs - useNow(COUNTDOWN_TICK_MS)) / MS_PER_MINUTE);
  return minutes > 0 ? (
    <Reading label="PAR due in" value={formatDuration(minutes)} />
  ) : (
    <Reading label="PAR overdue" value={formatDuration(Math.abs(minutes))} />
  );
}

interface ReadingProps {
  label: string;
  value: string;
  /** Indicates that a tap edits the value. */
  hasChevron?: boolean;
}

function Reading({ label, value, hasChevron }: ReadingProps): ReactElement {
  const styles = useStyles();
  const { isNarrow, fontScale } = useLayout();
  const isLarge = value.length <= MAX_LARGE_VALUE_LENGTH && !isNarrow && fontScale <= 1;
  return (
    <View style={styles.reading}>
      <AppText
        variant="badge"
        color="onFill"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText
          variant="heading"
          color="onFill"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.value, isLarge && styles.largeValue]}
        >
          {value}
        </AppText>
        {hasChevron && <Icon name="chevronRight" size={16} color="onFill" strokeWidth={2.6} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 10,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.accent,
  },
  readings: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reading: { flexGrow: 1, flexShrink: 1 },
  label: { textTransform: 'uppercase' },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 30 },
  value: { flexShrink: 1 },
  largeValue: { fontSize: 24, lineHeight: 30 },
}));
