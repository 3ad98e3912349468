import type { ChecklistRun } from '../formModel/checklist';
import {
  CHECKLIST_ROLES,
  type ChecklistRole,
  WORKSHEET_CODES,
  type WorksheetCode,
} from '../formModel/template';
import type { WorksheetEntry } from '../formModel/worksheet';
import { getPeriodContext, type PeriodContext } from '../formulas/periodContext';
import type { OperationalPeriod } from '../incident/incident';
import { memoize, memoizeByIdentity } from '../utils/memoize';
import { getChecklistRun } from './checklistRecords';
import { getPeriod, type IncidentData } from './incidentData';
import { getWorksheetEntry, getWorksheetRecords } from './worksheetView';

/** Everything entered in one operational period. */
export interface PeriodContent {
  worksheets: Partial<Record<WorksheetCode, WorksheetEntry>>;
  checklists: Partial<Record<ChecklistRole, ChecklistRun>>;
  context: PeriodContext;
}

export interface PeriodWithContent {
  period: OperationalPeriod;
  content: PeriodContent;
}

/** The part of a PeriodWithContent that Search indexes. */
export interface EnteredText {
  period: OperationalPeriod;
  content: {
    worksheets: Partial<Record<WorksheetCode, Pick<WorksheetEntry, 'values'>>>;
    checklists: PeriodContent['checklists'];
  };
}

const getContentLookup = memoizeByIdentity((data: IncidentData) =>
  memoize((periodId: string): PeriodContent => {
    const codes = WORKSHEET_CODES.filter(
      code => getWorksheetRecords(data, periodId, code).length > 0,
    );
    const runs = CHECKLIST_ROLES.map(role => [role, getChecklistRun(data, { periodId, role })]);
    return {
      worksheets: Object.fromEntries(
        codes.map(code => [code, getWorksheetEntry(data, periodId, code)]),
      ),
      checklists: Object.fromEntries(runs.filter(([, run]) => run)),
      context: getPeriodContext(data, getPeriod(data, periodId)),
    };
  }),
);

/** Returns the period's forms as they show and print. */
export function getPeriodContent(data: IncidentData, periodId: string): PeriodContent {
  return getContentLookup(data)(periodId);
}
