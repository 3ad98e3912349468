import type { LogAction } from '../formModel/checklist';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../formModel/template';
import {
  getLogCollection,
  parseCollection,
  ROUNDS_COLLECTION,
  STROKES,
  UNITS_COLLECTION,
} from '../records/collections';
import { getLiveRecords, getPeriodRecords, type IncidentData } from '../records/incidentData';
import { hasValues, type IncidentRecord, type RecordValue, type Revision } from '../records/record';
import { getAllRounds, getCalledUnitIds, isShortfall } from '../rollCall/rounds';
import { PEN_COLORS, type PenColor, type Stroke } from '../sketch/stroke';
import {
  checkUnique,
  checkValue,
  readKey,
  readList,
  readNonNegativeInteger,
  readNullable,
  readObject,
  readOption,
  readPositiveInteger,
  readString,
  readTimestamp,
  type Reader,
} from './jsonValues';

const FORM_CODES = [...WORKSHEET_CODES, ...CHECKLIST_ROLES];
const LOG_COLLECTIONS = CHECKLIST_ROLES.map(getLogCollection);
const LOG_ACTIONS: LogAction[] = ['checked', 'unchecked', 'notApplicable', 'note'];
const PEN_COLOR_NAMES = Object.keys(PEN_COLORS) as PenColor[];

/** In PDF points. */
const MAX_STROKE_WIDTH = 100;

/** Above a form's row limit, because the Board appends rows without one. */
const MAX_POSITION = 10_000;

function isNumberUpTo(value: unknown, maximum: number): value is number {
  return typeof value === 'number' && value >= 0 && value <= maximum;
}

function isPoint(value: unknown): boolean {
  const isPair = Array.isArray(value) && value.length === 2;
  return isPair && isNumberUpTo(value[0], 1) && isNumberUpTo(value[1], 1);
}

function readStroke(value: unknown, path: string): Stroke {
  const { id, color, width, points } = readObject(value, path);
  checkValue(isNumberUpTo(width, MAX_STROKE_WIDTH), 'stroke.width', 'a pen width');
  const hasPoints = Array.isArray(points) && points.length > 0 && points.every(isPoint);
  checkValue(hasPoints, 'stroke.points', 'pairs of fractions');
  return {
    id: readKey(id, 'stroke.id'),
    color: readOption(color, 'stroke.color', PEN_COLOR_NAMES),
    width,
    points,
  };
}

function readPlainValue(value: unknown, path: string): RecordValue {
  if (Array.isArray(value)) {
    return readList(value, path, readKey);
  }
  const isScalar =
    value === true || typeof value === 'string' || isNumberUpTo(value, Number.MAX_VALUE);
  checkValue(isScalar, path, 'a string, a count, true or a list of ids');
  return value;
}

function readChangedValue(value: unknown, path: string): RecordValue | null {
  return readNullable(value, path, readPlainValue);
}

function readValues<Value>(
  value: unknown,
  path: string,
  readValue: Reader<Value>,
): Record<string, Value> {
  const values = readObject(value, path);
  const result: Record<string, Value> = {};
  Object.keys(values).forEach(key => (result[readKey(key, path)] = readValue(values[key], path)));
  return result;
}

function readRevision(value: unknown, path: string): Revision {
  const revision = readObject(value, path);
  return {
    id: readKey(revision.id, 'revision.id'),
    parentId: readNullable(revision.parentId, 'revision.parentId', readKey),
    sequence: readNonNegativeInteger(revision.sequence, 'revision.sequence'),
    recordedAt: readTimestamp(revision.recordedAt, 'revision.recordedAt'),
    values: readValues(revision.values, 'revision.values', readChangedValue),
  };
}

export function readRevisions(value: unknown, path: string): Revision[] {
  const revisions = readList(value, path, readRevision);
  const ids = revisions.map(revision => revision.id);
  checkUnique(ids, 'revision.id');
  return revisions;
}

function readCollection(value: unknown, path: string): string {
  const collection = readString(value, path);
  const [formCode, ...names] = collection.split('/');
  readOption(formCode, path, FORM_CODES);
  checkValue(names.length === 1 || names.length === 2, path, 'two or three names');
  readList(names, path, readKey);
  return collection;
}

function checkLogEntry({ values }: IncidentRecord): void {
  readOption(values.action, 'log.action', LOG_ACTIONS);
  readTimestamp(values.at, 'log.at');
  readNullable(values.taskId ?? null, 'log.taskId', readKey);
}

export function readRecord(value: unknown, periodId: string): IncidentRecord {
  const fields = readObject(value, 'record');
  const collection = readCollection(fields.collection, 'record.collection');
  const readValue = parseCollection(collection).name === STROKES ? readStroke : readPlainValue;
  const record = {
    periodId,
    collection,
    id: readKey(fields.id, 'record.id'),
    sequence: readNonNegativeInteger(fields.sequence, 'record.sequence'),
    position: readNullable(fields.position, 'record.position', readPositiveInteger),
    values: readValues(fields.values, 'record.values', readValue),
    revisions: readRevisions(fields.revisions, 'record.revisions'),
  };
  checkValue((record.position ?? 0) <= MAX_POSITION, 'record.position', 'a row number');
  checkValue(record.revisions.length > 0, 'record.revisions', 'non-empty');
  if (LOG_COLLECTIONS.includes(collection) && hasValues(record)) {
    checkLogEntry(record);
  }
  return record;
}

/** The roll call looks up the unit of each member and of each shortfall. */
export function checkUnitReferences(data: IncidentData): void {
  const unitIds = new Set<unknown>(getLiveRecords(data, UNITS_COLLECTION).map(unit => unit.id));
  const memberIds = data.periods
    .flatMap(period => getPeriodRecords(data, period.id, ROUNDS_COLLECTION))
    .flatMap(getCalledUnitIds);
  const shortfalls = getAllRounds(data).flatMap(round => round.answers.filter(isShortfall));
  const referencedIds = [...memberIds, ...shortfalls.map(answer => answer.values.unitId)];
  const areAllKnown = referencedIds.every(id => unitIds.has(id));
  checkValue(areAllKnown, 'each unit of a round', 'on the roster');
}
