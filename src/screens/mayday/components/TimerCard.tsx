import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../components/ui';
import { formatBoardTime } from '../../../domain/board/benchmarks';
import { UNKNOWN_TEXT } from '../../../domain/formulas/quantity';
import { findMaydayUnit, isMaydayOpen } from '../../../domain/records/maydays';
import { readText, readTime } from '../../../domain/records/record';
import { formatTimer } from '../../../domain/time/duration';
import { getEpochMs, type Timestamp } from '../../../domain/time/timestamp';
import { useNow } from '../../../hooks/useNow';
import { radius, spacing } from '../../../theme/metrics';
import type { ColorName } from '../../../theme/themes';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import type { MaydayProps, MaydayTimes } from '../useMaydayTimes';

const TIMER_TICK_MS = 1000;

type Phase = 'open' | 'cleared' | 'struckOut' | 'incidentClosed';

const PHASE_COLORS: Record<Phase, { text: ColorName; fill: ColorName }> = {
  open: { text: 'onFill', fill: 'dangerFill' },
  cleared: { text: 'success', fill: 'successTint' },
  struckOut: { text: 'textSecondary', fill: 'surface' },
  incidentClosed: { text: 'textSecondary', fill: 'surface' },
};

function getPhase({ incident, data, mayday }: MaydayProps): Phase {
  if (isMaydayOpen(data, mayday)) {
    return incident.closedAt ? 'incidentClosed' : 'open';
  }
  return mayday.values.struckOutAt ? 'struckOut' : 'cleared';
}

/** "Crew 4 · in at 14:23". */
function getUnitCaption({ data, mayday }: MaydayProps): string {
  const unit = findMaydayUnit(data, mayday);
  if (!unit) {
    return mayday.values.unit ? 'Not on the Board' : 'Not chosen yet';
  }
  const inTime = unit.assignment?.isOpen && readTime(unit.assignment.record, 'in');
  const crewText = `Crew ${unit.crewCount ?? UNKNOWN_TEXT}`;
  return inTime ? `${crewText} · in at ${formatBoardTime(data, inTime)}` : crewText;
}

interface Props extends MaydayProps {
  times: MaydayTimes;
  onUnitPress: () => void;
}

/** The time since the Mayday was received, and who called it. */
export default function TimerCard({ times, onUnitPress, ...props }: Props): ReactElement {
  const { mayday } = props;
  const { colors } = useTheme();
  const { getTimeText, editTime } = times;
  const phase = getPhase(props);
  const received = readTime(mayday, 'received');
  const { text: color, fill } = PHASE_COLORS[phase];
  const textProps = { color, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  const headlines: Record<Phase, string> = {
    open: 'Open',
    cleared: `Cleared ${getTimeText('cleared')}`,
    struckOut: 'Declared by mistake',
    incidentClosed: 'Not cleared',
  };

  return (
    <View style={[styles.card, { backgroundColor: colors[fill] }]}>
      <Touchable
        accessibilityHint="Corrects the time received"
        onPress={() => editTime('received', 'Received')}
        style={styles.time}
      >
        {phase === 'open' && received ? (
          <RunningTimer start={received} />
        ) : (
          <AppText {...textProps} variant="title">
            {headlines[phase]}
          </AppText>
        )}
        <AppText {...textProps} variant="caption">
          {`Received ${getTimeText('received') || UNKNOWN_TEXT}`}
        </AppText>
      </Touchable>
      <Touchable accessibilityHint="Changes the unit" onPress={onUnitPress} style={styles.unit}>
        <AppText {...textProps} variant="title" numberOfLines={2} style={styles.unitText}>
          {readText(mayday, 'unit') || 'Unit'}
        </AppText>
        <AppText {...textProps} variant="caption" style={styles.unitText}>
          {getUnitCaption(props)}
        </AppText>
      </Touchable>
    </View>
  );
}

/** A separate component, so that a tick re-renders only this text. */
function RunningTimer({ start }: { start: Timestamp }): ReactElement {
  const nowMs = useNow(TIMER_TICK_MS);
  return (
    <AppText variant="display" color="onFill" allowFontScaling={false} style={styles.timer}>
      {formatTimer(nowMs - getEpochMs(start))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 84,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  time: { justifyContent: 'center', maxWidth: '60%' },
  timer: { fontSize: 40, lineHeight: 44, fontVariant: ['tabular-nums'] },
  unit: { flex: 1, justifyContent: 'center' },
  unitText: { textAlign: 'right' },
});
