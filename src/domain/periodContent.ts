import type { ChecklistRun } from './checklist';
import type { PeriodContext } from './formulas/periodContext';
import type { OperationalPeriod } from './incident';
import type { ChecklistRole, WorksheetCode } from './template';
import type { WorksheetEntry } from './worksheet';

/** Everything entered in one operational period. */
export interface PeriodContent {
  worksheets: Partial<Record<WorksheetCode, WorksheetEntry>>;
  checklists: Partial<Record<ChecklistRole, ChecklistRun>>;
  context: PeriodContext;
}

export interface PeriodRecord {
  period: OperationalPeriod;
  content: PeriodContent;
}

/** The part of a PeriodRecord that Search indexes. */
export interface EnteredText {
  period: OperationalPeriod;
  content: {
    worksheets: Partial<Record<WorksheetCode, Pick<WorksheetEntry, 'values'>>>;
    checklists: PeriodContent['checklists'];
  };
}
