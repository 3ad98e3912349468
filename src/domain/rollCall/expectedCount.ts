import { parseCount } from '../fields/count';
import { getText, hasValue } from '../fields/fieldValue';
import type { FieldValues } from '../worksheet';
import { getCountFieldId, getUnitFieldId, parseCountFieldId } from './parFields';

/**
 * Returns the value to offer for a blank PAR Expected field: the unit's previous Expected, or else
 * its crew. Counted is never offered, because only the unit's answer can supply it.
 */
export function getSuggestedCount(fieldId: string, values: FieldValues): string | null {
  const reference = parseCountFieldId(fieldId);
  if (reference?.columnId !== 'expectedCount' || hasValue(values[fieldId])) {
    return null;
  }
  const { roundNumber, unitNumber } = reference;
  const previousIds = Array.from({ length: roundNumber - 1 }, (_, index) =>
    getCountFieldId(roundNumber - 1 - index, unitNumber, 'expectedCount'),
  );
  // Expected 0 marks a unit as away for one round, so it is not offered again.
  const sourceId = [...previousIds, getUnitFieldId(unitNumber, 'crewCount')].find(
    id => hasValue(values[id]) && parseCount(getText(values, id)) !== 0,
  );
  return sourceId ? getText(values, sourceId).trim() : null;
}
