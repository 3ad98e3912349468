import moment from 'moment';
import type { Change, Edit } from '../../src/domain/change';
import type { LogAction } from '../../src/domain/checklist';
import { findField } from '../../src/domain/fields/fieldLookup';
import { createId } from '../../src/domain/id';
import {
  CHECKLIST_ROLES,
  type ChecklistRole,
  WORKSHEET_CODES,
  type WorksheetCode,
} from '../../src/domain/template';
import { formatDate, type Timestamp, toTimestamp } from '../../src/domain/timestamp';
import type { PeriodFields } from '../../src/storage/repository';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import type { SamplePeriod } from './sampleIncident';

function resolveTime(time: string, periodStart: Timestamp): Timestamp {
  const sameDayTime = moment(`${formatDate(periodStart)} ${time}`);
  return toTimestamp(sameDayTime.add(sameDayTime.isBefore(periodStart) ? 1 : 0, 'days'));
}

function getWorksheetEdits(
  sample: SamplePeriod,
  templateCode: WorksheetCode,
  start: Timestamp,
): Edit[] {
  const edits = Object.entries(sample.worksheets[templateCode] ?? {}).map(
    ([fieldId, value]): Edit => {
      const field = findField(getWorksheetTemplate(templateCode), fieldId);
      const storedValue = field?.format === 'timestamp' ? resolveTime(String(value), start) : value;
      return { kind: 'fieldValues', templateCode, values: { [fieldId]: storedValue } };
    },
  );
  const strokes = sample.sketches?.[templateCode];
  return strokes
    ? [...edits, { kind: 'strokes', templateCode, fieldId: 'sketch.drawing', strokes }]
    : edits;
}

function getChecklistEdits(sample: SamplePeriod, role: ChecklistRole, start: Timestamp): Edit[] {
  const checklist = sample.checklists?.[role];
  if (!checklist) {
    return [];
  }
  const { events, ...officer } = checklist;
  const logEdits: Edit[] = [];

  for (const [time, taskId, note] of events) {
    const at = resolveTime(time, start);
    const check = taskId ? { taskId, checked: true, checkedAt: at, note: note ?? null } : undefined;
    const addLogEntry = (action: LogAction, text: string): void => {
      const logEntry = { id: createId(), sequence: logEdits.length + 1, taskId, action, at, text };
      logEdits.push({ kind: 'logEntry', role, logEntry, check });
    };
    if (taskId) {
      addLogEntry('checked', '');
    }
    if (note) {
      addLogEntry('note', note);
    }
  }
  return [{ kind: 'officer', role, officer }, ...logEdits];
}

export function getSampleChanges(sample: SamplePeriod, { id, start }: PeriodFields): Change[] {
  const changedAt = resolveTime(sample.lastEditTime, start);
  return [
    ...WORKSHEET_CODES.flatMap(templateCode => getWorksheetEdits(sample, templateCode, start)),
    ...CHECKLIST_ROLES.flatMap(role => getChecklistEdits(sample, role, start)),
  ].map(edit => ({ ...edit, periodId: id, changedAt }));
}
