import { memoizeByIdentity } from '../memoize';
import type { FieldValues } from '../worksheet';
import { getLatestRoundNumber } from './parFields';
import { getRound } from './rounds';
import type { UnitStatus } from './roundTally';
import { getRoundHeadline } from './roundText';

export interface RoundOutcome {
  status: UnitStatus;
  /** "1 missing", "All accounted for". */
  headline: string;
}

/** Returns null until the worksheet's latest round has a unit. */
export const getLatestOutcome = memoizeByIdentity((values: FieldValues): RoundOutcome | null => {
  const roundNumber = getLatestRoundNumber(values);
  const round = roundNumber > 0 ? getRound(values, roundNumber) : null;
  return round?.units.length ? { status: round.status, headline: getRoundHeadline(round) } : null;
});
