import { formatDuration } from '../periods';
import { MS_PER_MINUTE } from '../timestamp';

export interface Countdown {
  phase: 'running' | 'lastMinute' | 'overdue';
  text: string;
}

export function getCountdown(dueAtMs: number, nowMs: number): Countdown {
  const remainingMinutes = Math.ceil((dueAtMs - nowMs) / MS_PER_MINUTE);
  if (remainingMinutes > 0) {
    return {
      phase: remainingMinutes === 1 ? 'lastMinute' : 'running',
      text: `PAR due in ${formatDuration(remainingMinutes)}`,
    };
  }
  const overdueText = remainingMinutes < 0 ? ` by ${formatDuration(-remainingMinutes)}` : '';
  return { phase: 'overdue', text: `PAR overdue${overdueText}` };
}
