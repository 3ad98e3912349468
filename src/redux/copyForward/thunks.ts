import {
  getCopyableSections,
  getCopyPatch,
  getUndoPatch,
  type CopyableSection,
  type WorksheetContent,
  type WorksheetPatch,
} from '../../domain/copyForward';
import type { WorksheetCode } from '../../domain/template';
import { getWorksheetTemplate } from '../../templates/catalog';
import { selectPeriod, selectPeriods } from '../incidents/selectors';
import { selectWorksheetEntry } from '../periodContent/selectors';
import { flushChanges } from '../records/editThunks';
import { readPeriodContent } from '../records/loadThunks';
import type { AppThunk, RootState } from '../store';
import { setFieldValues, setStrokes } from '../worksheets/thunks';

export interface CopySource {
  periodIndex: number;
  content: WorksheetContent;
  sections: CopyableSection[];
}

/** Finds the nearest earlier period in which the worksheet has something that carries over. */
export function findCopySource(
  periodId: string,
  templateCode: WorksheetCode,
): AppThunk<Promise<CopySource | null>> {
  return async (dispatch, getState) => {
    const period = selectPeriod(getState(), periodId);
    if (!period || period.index === 1) {
      return null;
    }
    const earlierPeriods = selectPeriods(getState(), period.incidentId)
      .filter(({ index }) => index < period.index)
      .reverse();

    for (const { id, index } of earlierPeriods) {
      const content = (await dispatch(readPeriodContent(id))).worksheets[templateCode];
      const sections = content
        ? getCopyableSections(getWorksheetTemplate(templateCode), content)
        : [];
      if (content && sections.length > 0) {
        return { periodIndex: index, content, sections };
      }
    }
    return null;
  };
}

/** Copies every section in `source.sections`. Returns what was copied, for `undoCopy`. */
export function copySections(
  periodId: string,
  templateCode: WorksheetCode,
  source: CopySource,
): AppThunk<WorksheetPatch> {
  return (dispatch, getState) => {
    const fields = source.sections.flatMap(section => section.fields);
    const destination = selectContent(getState(), periodId, templateCode);
    const patch = getCopyPatch(
      getWorksheetTemplate(templateCode),
      fields,
      source.content,
      destination,
    );
    dispatch(savePatch(periodId, templateCode, patch));
    return patch;
  };
}

export function undoCopy(
  periodId: string,
  templateCode: WorksheetCode,
  copy: WorksheetPatch,
): AppThunk {
  return (dispatch, getState) => {
    const current = selectContent(getState(), periodId, templateCode);
    dispatch(savePatch(periodId, templateCode, getUndoPatch(copy, current)));
  };
}

function selectContent(
  state: RootState,
  periodId: string,
  templateCode: WorksheetCode,
): WorksheetContent {
  return selectWorksheetEntry(state, periodId, templateCode) ?? { values: {}, drawings: {} };
}

function savePatch(periodId: string, templateCode: WorksheetCode, patch: WorksheetPatch): AppThunk {
  return dispatch => {
    dispatch(setFieldValues(periodId, templateCode, patch.values));
    for (const [fieldId, strokes] of Object.entries(patch.strokes)) {
      dispatch(setStrokes(periodId, templateCode, fieldId, strokes));
    }
    dispatch(flushChanges());
  };
}
