import moment from 'moment';
import { getTaskChecks } from '../../../src/domain/activityLog/logLines';
import { getEditableFields } from '../../../src/domain/fields/templateFields';
import type { ActivityLogEntry } from '../../../src/domain/formModel/checklist';
import type {
  ChecklistRole,
  TemplateField,
  WorksheetCode,
} from '../../../src/domain/formModel/template';
import type { FieldValue, FieldValues } from '../../../src/domain/formModel/worksheet';
import type { Incident, OperationalPeriod } from '../../../src/domain/incident/incident';
import { buildIncident } from '../../../src/domain/records/incidentHeader';
import { toTimestamp, type Timestamp } from '../../../src/domain/time/timestamp';
import type { ChecklistForm, WorksheetForm } from '../../../src/export/exportForm';
import { getChecklistTemplate, getWorksheetTemplate } from '../../../src/templates/catalog';

const WORDS = 'Engine 4 crew reports heavy smoke on side C with the roof sagging near dock 3'.split(
  ' ',
);

export const INCIDENT: Incident = buildIncident(
  { id: 'incident-1', name: 'Warehouse Fire', number: '27-000412' },
  createPeriod(1),
  getTimestamp(0),
);

/** Minute 0 is 2027-01-09 08:00. */
export function getTimestamp(minuteOffset: number): Timestamp {
  return toTimestamp(moment.parseZone('2027-01-09T08:00-06:00').add(minuteOffset, 'minutes'));
}

/** Periods last 12 hours. */
export function createPeriod(index: number): OperationalPeriod {
  const start = getTimestamp((index - 1) * 720);
  return {
    id: `period-${index}`,
    incidentId: 'incident-1',
    index,
    start,
    end: getTimestamp(index * 720),
    completedBy: 'Battalion 2',
    createdAt: start,
    updatedAt: start,
    revisions: [],
  };
}

export function createWorksheetForm(code: WorksheetCode, values: FieldValues = {}): WorksheetForm {
  const period = createPeriod(1);
  return {
    kind: 'worksheet',
    incident: INCIDENT,
    period,
    periodContext: period,
    code,
    values,
    drawings: {},
  };
}

/** An entry defaults to free text, logged one minute after the previous entry. */
export function createChecklistForm(
  code: ChecklistRole,
  entries: Partial<ActivityLogEntry>[],
): ChecklistForm {
  const log = entries.map((entry, index): ActivityLogEntry => {
    const sequence = index + 1;
    const at = getTimestamp(sequence);
    return {
      id: `entry-${sequence}`,
      sequence,
      taskId: null,
      action: 'note',
      at,
      text: '',
      ...entry,
    };
  });
  const officer = { officerName: null, homeAgency: null, inheritedName: null };
  const run = { ...officer, officers: [], checks: getTaskChecks(log), log };
  return { kind: 'checklist', incident: INCIDENT, period: createPeriod(1), code, run };
}

function createSampleText(length: number, seed: number): string {
  let text = WORDS[seed % WORDS.length]!;
  for (let index = seed + 1; text.length < length; index++) {
    text += ` ${WORDS[index % WORDS.length]}`;
  }
  return text;
}

function createSampleValue({ type, format, order, w, h }: TemplateField): FieldValue {
  // A box this narrow, such as Age, has no room for a word.
  if (type === 'text' && w < 24) {
    return '42';
  }
  switch (format) {
    case 'time':
      return getTimestamp(order);
    case 'count':
      return String(1 + (order % 6));
    case 'phone':
      return '555-010-0142';
    default: {
      const lineCount = type === 'multiline' ? Math.floor(h / 12) : 1;
      return type === 'checkbox'
        ? order % 3 === 0
        : createSampleText((lineCount * w) / 9 - 4, order);
    }
  }
}

/** Fills every text box, and every third check box. */
export function createFilledWorksheet(code: WorksheetCode): WorksheetForm {
  const entries = getEditableFields(getWorksheetTemplate(code))
    .filter(field => field.type !== 'drawing')
    .map(field => [field.id, createSampleValue(field)])
    .filter(([, value]) => value !== false);
  return createWorksheetForm(code, Object.fromEntries(entries));
}

/** Checks every task, and adds a note to every eighth. */
export function createFilledChecklist(code: ChecklistRole): ChecklistForm {
  const entries = getChecklistTemplate(code).tasks.flatMap(({ id: taskId }, index) => [
    { taskId, action: 'checked' as const },
    ...(index % 8 === 0 ? [{ taskId, text: createSampleText(60, index) }] : []),
  ]);
  return createChecklistForm(code, entries);
}
