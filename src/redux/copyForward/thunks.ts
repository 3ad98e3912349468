import { WORKSHEET_CODES, type WorksheetTemplate } from '../../domain/formModel/template';
import type { OperationalPeriod, PeriodInput } from '../../domain/incident/incident';
import {
  copySections,
  getCopyableSections,
  getEarlierPeriods,
  type CopyableSection,
} from '../../domain/records/copyForward';
import { getWorksheetTemplate } from '../../templates/catalog';
import { selectPeriods } from '../incidents/selectors';
import { startNextPeriod } from '../incidents/thunks';
import { flushChanges, saveEdit } from '../records/editThunks';
import { openPeriod, readPeriodContent } from '../records/loadThunks';
import { selectDataOfPeriod } from '../records/selectors';
import type { AppThunk } from '../store';

/** Loads the strokes of the first of `periods` that has a sketch, for each of `templates`. */
function loadSketches(
  periods: OperationalPeriod[],
  templates: WorksheetTemplate[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    let remainingTemplates = templates.filter(({ fields }) =>
      fields.some(field => field.type === 'drawing'),
    );
    for (const period of periods) {
      if (remainingTemplates.length === 0) {
        return;
      }
      const { worksheets } = await dispatch(readPeriodContent(period.id));
      const hasSketch = ({ code }: WorksheetTemplate): boolean =>
        Object.keys(worksheets[code]?.drawings ?? {}).length > 0;
      if (remainingTemplates.some(hasSketch)) {
        await dispatch(openPeriod(period.id));
      }
      remainingTemplates = remainingTemplates.filter(template => !hasSketch(template));
    }
  };
}

export function readCopyableSections(
  periodId: string,
  template: WorksheetTemplate,
): AppThunk<Promise<CopyableSection[]>> {
  return async (dispatch, getState) => {
    const earlierPeriods = getEarlierPeriods(selectDataOfPeriod(getState(), periodId)!, periodId);
    await dispatch(loadSketches(earlierPeriods, [template]));
    return getCopyableSections(selectDataOfPeriod(getState(), periodId)!, periodId, template);
  };
}

/** Starts the next period with the carried records of every worksheet. */
export function startNextPeriodWithCopy(
  incidentId: string,
  periodId: string,
  input: PeriodInput,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const templates = WORKSHEET_CODES.map(getWorksheetTemplate);
    // Reads first, so that a failed read starts no period.
    await dispatch(loadSketches([...selectPeriods(getState(), incidentId)].reverse(), templates));
    await dispatch(startNextPeriod(incidentId, periodId, input));
    dispatch(
      saveEdit(periodId, edit => {
        const sections = templates.flatMap(each => getCopyableSections(edit.data, periodId, each));
        copySections(edit, periodId, sections);
      }),
    );
    await dispatch(flushChanges());
  };
}
