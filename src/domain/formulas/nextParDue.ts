import { getText } from '../fields/fieldValue';
import { parseTimestamp } from '../fields/input';
import { getUsedRowNumbers } from '../fields/tableRows';
import { formatTime, getEpochMs } from '../timestamp';
import type { FieldValues } from '../worksheet';
import { getRoundFieldId, PAR_SETUP_IDS, ROUNDS_TABLE_ID } from './parFields';
import { getTimeAfter } from './timeFormulas';

/** Adds the interval to the latest round or clock start on one worksheet; blank once stopped. */
export function getNextParDueText(values: FieldValues): string {
  const calledAtIds = getUsedRowNumbers(ROUNDS_TABLE_ID, values).map(roundNumber =>
    getRoundFieldId(roundNumber, 'calledAt'),
  );
  const [latestStart] = [PAR_SETUP_IDS.clockStartedAt, ...calledAtIds]
    .flatMap(fieldId => parseTimestamp(values[fieldId]) ?? [])
    .sort((first, second) => getEpochMs(second) - getEpochMs(first));
  const stoppedAt = parseTimestamp(values[PAR_SETUP_IDS.clockStoppedAt]);

  if (!latestStart || (stoppedAt && getEpochMs(stoppedAt) >= getEpochMs(latestStart))) {
    return '';
  }
  return getTimeAfter(formatTime(latestStart), getText(values, PAR_SETUP_IDS.intervalMinutes));
}
