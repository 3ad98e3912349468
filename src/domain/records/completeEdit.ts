import { findField } from '../fields/templateFields';
import {
  WORKSHEET_CODES,
  type Field,
  type WorksheetCode,
  type WorksheetTemplate,
} from '../formModel/template';
import { resolveOperand } from '../formulas/formula';
import { completeRoundColumn, removeErasedMembers } from '../rollCall/parFormEdits';
import { findOpenRound } from '../rollCall/rounds';
import { completeAssignmentRow } from '../roster/assignmentRowEdits';
import { ASSIGNMENT_COLLECTIONS } from '../roster/assignments';
import { completeUnitRow } from '../roster/unitEdits';
import { parseCount } from '../text/counts';
import { parseTimestamp, type Timestamp } from '../time/timestamp';
import { resolveTypedTime } from '../time/typedTime';
import {
  CLOCK_COLLECTION,
  FIELDS,
  getAnswersCollection,
  parseCollection,
  ROUNDS_COLLECTION,
  STRATEGIES,
  UNITS_COLLECTION,
} from './collections';
import { getChangedKeys, storeRecords, writeRecord, type Edit } from './edit';
import { findRecord, getPeriod } from './incidentData';
import { hasOpenRevision, type IncidentRecord, type RecordKey } from './record';
import { getWorksheetValues } from './worksheetView';

export type TemplateLookup = (templateCode: WorksheetCode) => WorksheetTemplate;

type InputRules = Pick<Field, 'format' | 'isPlanned' | 'spanStart' | 'row'>;

/** Returns the id of the round that a round or answer record belongs to. */
function findRoundId({ collection, id }: RecordKey): string | undefined {
  const { parentId } = parseCollection(collection);
  if (collection === getAnswersCollection(parentId)) {
    return parentId;
  }
  return collection === ROUNDS_COLLECTION ? id : undefined;
}

/** Returns the rules of the box in which the record's value `key` is typed. */
function findInputRules(
  template: WorksheetTemplate,
  record: IncidentRecord,
  key: string,
): InputRules {
  const { name } = parseCollection(record.collection);
  if (record.collection === CLOCK_COLLECTION || name === STRATEGIES) {
    return { format: key === 'intervalMinutes' ? 'count' : 'time' };
  }
  if (findRoundId(record) && key.endsWith('Count')) {
    return { format: 'count' };
  }
  return (
    findField(template, name === FIELDS ? record.id : `${name}.${record.position}.${key}`) ?? {}
  );
}

/** Returns the time that `key` held before the record's latest revision. */
function findReplacedTime({ revisions }: IncidentRecord, key: string): Timestamp | null {
  const earlierRevisions = revisions.slice(0, -1).filter(revision => key in revision.values);
  return parseTimestamp(earlierRevisions.at(-1)?.values[key]);
}

/** Turns the edit's text into dated times and plain counts. Text that does not parse stays. */
function resolveTypedText(edit: Edit, recordKey: RecordKey, getTemplate: TemplateLookup): void {
  const record = findRecord(edit.data, recordKey)!;
  const code = WORKSHEET_CODES.find(item => item === parseCollection(record.collection).formCode);
  if (!code) {
    return;
  }
  const template = getTemplate(code);
  for (const key of getChangedKeys(edit, record)) {
    const text = record.values[key];
    if (typeof text !== 'string' || parseTimestamp(text)) {
      continue;
    }
    const { format, isPlanned, spanStart, row } = findInputRules(template, record, key);
    if (format === 'count') {
      writeRecord(edit, record, { [key]: parseCount(text) ?? text });
    } else if (format === 'time') {
      const values = spanStart && getWorksheetValues(edit.data, record.periodId, template.code);
      const time = resolveTypedTime(text, {
        typedAt: edit.now,
        period: getPeriod(edit.data, record.periodId),
        replacedTime: findReplacedTime(record, key),
        spanStart: values && parseTimestamp(values[resolveOperand(spanStart, row)]),
        isPlanned,
      });
      writeRecord(edit, record, { [key]: time ?? text });
    }
  }
}

function closeRevision(record: IncidentRecord): IncidentRecord {
  const { id, parentId, sequence, recordedAt, values } = record.revisions.at(-1)!;
  const revision = { id, parentId, sequence, recordedAt, values };
  return { ...record, revisions: [...record.revisions.slice(0, -1), revision] };
}

/**
 * Runs when the edited input loses the focus: resolves the text typed into `recordKeys`, links
 * names to the roster, and applies the consequences for a PAR round.
 */
export function completeEdit(
  edit: Edit,
  recordKeys: readonly RecordKey[],
  getTemplate: TemplateLookup,
): void {
  const readRecord = (key: RecordKey): IncidentRecord => findRecord(edit.data, key)!;
  const openRecords = recordKeys.map(readRecord).filter(hasOpenRevision);
  storeRecords(edit, openRecords.map(closeRevision));

  recordKeys.forEach(key => resolveTypedText(edit, key, getTemplate));
  for (const key of recordKeys) {
    if (key.collection === UNITS_COLLECTION) {
      completeUnitRow(edit, readRecord(key));
    } else if (ASSIGNMENT_COLLECTIONS.includes(key.collection)) {
      completeAssignmentRow(edit, readRecord(key));
    }
  }
  const roundIds = new Set(recordKeys.flatMap(key => findRoundId(key) ?? []));
  roundIds.forEach(roundId => completeRoundColumn(edit, roundId));
  const hasUnitRow = recordKeys.some(key => key.collection === UNITS_COLLECTION);
  const openRound = hasUnitRow && findOpenRound(edit.data);
  if (openRound) {
    removeErasedMembers(edit, openRound);
  }
}
