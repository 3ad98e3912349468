import type { BoardTarget } from '../board/kinds';
import type { Edit } from '../records/edit';
import { moveUnit } from './moves';
import { STANDBY_NAMES } from './placements';
import { addUnit, updateUnit } from './unitEdits';
import { findSimilarUnit, getUnit, getUnits } from './units';

/** A unit that is about to be added. */
export interface Arrival {
  name: string;
  crewCount: number | null;
}

/** An arrival whose name resembles that of a roster unit. The user confirms whether they match. */
export interface AmbiguousArrival extends Arrival {
  similarUnitId: string;
}

interface ArrivalResult {
  addedUnitIds: string[];
  ambiguousArrivals: AmbiguousArrival[];
}

/** The unit is in Staging, and on no form until it is assigned or called. Returns its id. */
export function addArrival(edit: Edit, periodId: string, { name, crewCount }: Arrival): string {
  return addUnit(edit, periodId, { unit: name, crewCount, arrivedAt: edit.now });
}

/** Adds each of `arrivals` whose name resembles none on the roster. */
export function addArrivals(
  edit: Edit,
  periodId: string,
  arrivals: readonly Arrival[],
): ArrivalResult {
  const result: ArrivalResult = { addedUnitIds: [], ambiguousArrivals: [] };
  for (const arrival of arrivals) {
    const similarUnit = findSimilarUnit(getUnits(edit.data), arrival.name);
    if (similarUnit) {
      result.ambiguousArrivals.push({ ...arrival, similarUnitId: similarUnit.id });
    } else {
      result.addedUnitIds.push(addArrival(edit, periodId, arrival));
    }
  }
  return result;
}

/** The known unit keeps its name, crew and assignment. A released one returns to Staging. */
export function mergeArrival(edit: Edit, target: BoardTarget, arrival: AmbiguousArrival): void {
  const unit = getUnit(edit.data, arrival.similarUnitId);
  if (unit.crewCount === null && arrival.crewCount !== null) {
    updateUnit(edit, target.periodId, unit.id, { crewCount: arrival.crewCount });
  }
  if (unit.isReleased) {
    moveUnit(edit, target, { unitId: unit.id, destination: STANDBY_NAMES.staging });
  }
}
