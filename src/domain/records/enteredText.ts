import { CHECKLIST_ROLES, WORKSHEET_CODES, type WorksheetCode } from '../formModel/template';
import type { FieldValues } from '../formModel/worksheet';
import type { OperationalPeriod } from '../incident/incident';
import { getChecklistRun } from './checklistRecords';
import { parseCollection, STRATEGIES, STROKES } from './collections';
import type { IncidentData } from './incidentData';
import type { EnteredText } from './periodContent';
import { addBoxValues } from './rows';
import { getStrategyValues } from './strategies';
import { getWorksheetRecords, getWorksheetValues } from './worksheetView';

/** Equals `getWorksheetValues`, whose caches cost more to fill than one read of the records. */
function readValues(data: IncidentData, periodId: string, code: WorksheetCode): FieldValues {
  const values = {};
  for (const records of getWorksheetRecords(data, periodId, code)) {
    const { name } = parseCollection(records[0]!.collection);
    if (name === STRATEGIES) {
      Object.assign(values, getStrategyValues(records));
    } else if (name !== STROKES) {
      records.forEach(record => addBoxValues(values, record));
    }
  }
  return values;
}

export function getEnteredText(data: IncidentData, period: OperationalPeriod): EnteredText {
  const periodId = period.id;
  const content: EnteredText['content'] = { worksheets: {}, checklists: {} };
  for (const code of WORKSHEET_CODES) {
    if (getWorksheetRecords(data, periodId, code).length > 0) {
      // Most of the PAR form is derived from the roster and the rounds.
      const getValues = code === 'PAR' ? getWorksheetValues : readValues;
      content.worksheets[code] = { values: getValues(data, periodId, code) };
    }
  }
  for (const role of CHECKLIST_ROLES) {
    const run = getChecklistRun(data, { periodId, role });
    if (run) {
      content.checklists[role] = run;
    }
  }
  return { period, content };
}
