import type { ChecklistRole, FormCode, WorksheetCode } from '../formModel/template';
import type { OperationalPeriod } from '../incident/incident';
import { foldSearchText } from '../text/foldText';

interface WorksheetTarget {
  templateCode: WorksheetCode;
  targetFieldId?: string;
  /** Set for text that the worksheet only prints, and the Board shows. */
  boardTab?: 'units' | 'timeline';
}

export interface ChecklistTarget {
  role: ChecklistRole;
  targetTaskId?: string;
  targetLogEntryId?: string;
  targetsOfficer?: boolean;
}

export type FormTarget = WorksheetTarget | ChecklistTarget;

interface IncidentTarget {
  incidentId: string;
}

/** One searchable text: an incident, an entered value, or a form's title, label or task. */
export interface SearchDocument {
  text: string;
  /** Folded once, so that a keystroke only compares strings. */
  foldedText: string;
  /** Names the form and the field or section: "CW-F · Address". */
  location: string;
  /** Null for "Completed by", which belongs to the period and not to one form. */
  target: FormTarget | IncidentTarget | null;
  /** Absent for the text of a blank form. */
  period?: OperationalPeriod;
}

export function createDocument(
  text: string,
  location: string,
  target: SearchDocument['target'],
  period?: OperationalPeriod,
): SearchDocument {
  return { text, foldedText: foldSearchText(text), location, target, period };
}

export function getFormCode(target: FormTarget): FormCode {
  return 'role' in target ? target.role : target.templateCode;
}
