import { getText } from '../fields/fieldValue';
import { getWorksheetClock, isClockStopped } from './parClock';
import type { FieldValues } from '../worksheet';
import { PAR_SETUP_IDS } from './parFields';
import { getTimeAfter } from '../formulas/timeFormulas';

/** Adds the interval to the latest round or clock start on one worksheet; blank once stopped. */
export function getNextParDueText(values: FieldValues): string {
  const clock = getWorksheetClock(values);
  return clock.startedAt && !isClockStopped(clock)
    ? getTimeAfter(clock.startedAt, getText(values, PAR_SETUP_IDS.intervalMinutes))
    : '';
}
