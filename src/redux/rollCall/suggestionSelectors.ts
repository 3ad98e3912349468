import { createSelector } from '@reduxjs/toolkit';
import { getListedUnits } from '../../domain/fields/listedUnits';
import type { OperationalPeriod } from '../../domain/incident';
import { getUnitSuggestions, type UnitSource } from '../../domain/rollCall/suggestions';
import type { RollCallUnit } from '../../domain/rollCall/units';
import { WORKSHEET_CODES } from '../../domain/template';
import { getWorksheetTemplate } from '../../templates/catalog';
import { selectPeriod, selectPeriods } from '../incidents/selectors';
import { selectPeriodContent } from '../periodContent/selectors';
import type { RootState } from '../store';
import { selectRollCallUnits } from './selectors';

const COMMAND_WORKSHEET_CODES = WORKSHEET_CODES.filter(code => code.startsWith('CW-'));

/** The nearest earlier period whose PAR lists a unit. */
function selectPreviousPeriod(state: RootState, periodId: string): OperationalPeriod | undefined {
  const period = selectPeriod(state, periodId);
  return (
    period &&
    selectPeriods(state, period.incidentId)
      .filter(({ id, index }) => index < period.index && selectRollCallUnits(state, id).length > 0)
      .at(-1)
  );
}

function selectPreviousUnits(state: RootState, periodId: string): RollCallUnit[] | undefined {
  const previousPeriod = selectPreviousPeriod(state, periodId);
  return previousPeriod && selectRollCallUnits(state, previousPeriod.id);
}

/** Units on the period's command worksheets or the previous PAR that its own PAR does not list. */
export const selectUnitSuggestions = createSelector(
  [selectPeriodContent, selectPreviousPeriod, selectPreviousUnits, selectRollCallUnits],
  (content, previousPeriod, previousUnits, listedUnits) => {
    const sources: UnitSource[] = COMMAND_WORKSHEET_CODES.flatMap(code => {
      const values = content?.worksheets[code]?.values;
      return values
        ? { label: code, units: getListedUnits(getWorksheetTemplate(code), values) }
        : [];
    });
    if (previousPeriod && previousUnits) {
      const units = previousUnits.filter(unit => !unit.isReleased);
      sources.push({ label: `OP ${previousPeriod.index} PAR`, units });
    }
    return getUnitSuggestions(sources, listedUnits);
  },
);
