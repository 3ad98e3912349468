import type { PeriodRange } from './incident';
import { formatDuration } from './periods';
import { getEpochMs, MS_PER_MINUTE } from './timestamp';

export type PeriodPhase = 'upcoming' | 'underWay' | 'ended';

interface PeriodProgress {
  phase: PeriodPhase;
  /** From 0 to 1. */
  fraction: number;
  elapsedText: string;
  remainingText: string;
}

/** Counts real time, which differs from wall-clock time on a daylight-saving night. */
export function getPeriodProgress(range: PeriodRange, nowMs: number): PeriodProgress {
  const startMs = getEpochMs(range.start);
  const totalMinutes = Math.round((getEpochMs(range.end) - startMs) / MS_PER_MINUTE);
  const elapsedMinutes = Math.floor((nowMs - startMs) / MS_PER_MINUTE);
  const lengthText = `Length ${formatDuration(totalMinutes)}`;

  if (elapsedMinutes < 0) {
    const remainingText = `Starts in ${formatDuration(-elapsedMinutes)}`;
    return { phase: 'upcoming', fraction: 0, elapsedText: lengthText, remainingText };
  }
  if (elapsedMinutes >= totalMinutes) {
    const minutesSinceEnd = elapsedMinutes - totalMinutes;
    const remainingText =
      minutesSinceEnd === 0 ? 'Just ended' : `Ended ${formatDuration(minutesSinceEnd)} ago`;
    return { phase: 'ended', fraction: 1, elapsedText: lengthText, remainingText };
  }
  return {
    phase: 'underWay',
    fraction: elapsedMinutes / totalMinutes,
    elapsedText: `${formatDuration(elapsedMinutes)} elapsed`,
    remainingText: `${formatDuration(totalMinutes - elapsedMinutes)} left`,
  };
}
