import type { Officer } from '../../src/domain/formModel/checklist';
import type { ChecklistRole, WorksheetCode } from '../../src/domain/formModel/template';
import type { FieldValue, FieldValues } from '../../src/domain/formModel/worksheet';
import type { IncidentKind } from '../../src/domain/incident/incident';
import type { Stroke } from '../../src/domain/sketch/stroke';

/** Checks `taskId` and adds `text` as its note; with a null `taskId`, logs `text` alone. */
type SampleEvent = [time: string, taskId: string | null, text?: string];

interface SampleChecklist extends Officer {
  events: SampleEvent[];
}

/** A unit that is added and moved on the Board. */
interface SampleUnit {
  name: string;
  crewCount: number;
  arrivalTime: string;
  moves?: [time: string, destination: string, task?: string][];
}

/** Every time is `HH:mm` and means its first occurrence from the period's start. */
export interface SamplePeriod {
  completedBy: string;
  lastEditTime: string;
  worksheets: Partial<Record<WorksheetCode, FieldValues>>;
  boardUnits?: SampleUnit[];
  sketches?: Partial<Record<WorksheetCode, Stroke[]>>;
  checklists?: Partial<Record<ChecklistRole, SampleChecklist>>;
}

/** All names, places and numbers in the samples are invented. */
export interface SampleIncident {
  id: string;
  name: string;
  number: string;
  kind: IncidentKind;
  workPeriodMinutes?: number;
  daysAgo: number;
  startTime: string;
  periodHours: number;
  periods: SamplePeriod[];
}

/** Prefixes each key of `values` with `prefix` and a dot. */
export function prefixValues(prefix: string, values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).map(([id, value]) => [`${prefix}.${id}`, value]),
  );
}

export function createTableValues(
  tableId: string,
  columnIds: string[],
  rows: FieldValue[][],
): FieldValues {
  return Object.fromEntries(
    rows.flatMap((row, rowIndex) =>
      row.map((value, columnIndex) => [
        `${tableId}.${rowIndex + 1}.${columnIds[columnIndex]}`,
        value,
      ]),
    ),
  );
}
