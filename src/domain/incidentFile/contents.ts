import { CHECKLIST_ROLES, WORKSHEET_CODES, type FormCode } from '../formModel/template';
import { getUnseenRevisions } from '../merge/mergeValues';
import { DIVISIONS, MAYDAYS, parseCollection, STRATEGIES, STROKES } from '../records/collections';
import {
  formatRecordKey,
  hasValues,
  type IncidentRecord,
  indexRecordsByKey,
} from '../records/record';
import { getBoxValues } from '../records/rows';
import { ASSIGNMENT_COLLECTIONS } from '../roster/assignments';
import { formatCount } from '../text/counts';
import { groupItems } from '../utils/arrays';
import type { IncidentSnapshot } from './incidentFile';

/** The number of entries that a set of records has for one form, or for the Board. */
export interface ContentSummary {
  source: FormCode | 'board';
  periodNumbers: number[];
  /** "34 entries, 1 sketch". */
  countText: string;
}

/** In the order in which they are listed. */
const PLURALS = {
  unit: 'units',
  move: 'moves',
  PAR: 'PARs',
  Mayday: 'Maydays',
  check: 'checks',
  'log line': 'log lines',
  entry: 'entries',
  sketch: 'sketches',
  'cleared entry': 'cleared entries',
};

type Noun = keyof typeof PLURALS;

/** Items with the same noun and id count once. */
interface CountedItem {
  source: ContentSummary['source'];
  noun: Noun;
  id: string;
  periodId: string;
}

const PAR_NOUNS = new Map<string, Noun>([
  ['units', 'unit'],
  ['standbys', 'move'],
  ['rounds', 'PAR'],
  ['answers', 'PAR'],
  ['accountings', 'entry'],
  ['clock', 'entry'],
  ['sameUnits', 'entry'],
]);

const COMMAND_NOUNS = new Map<string, Noun>([
  [MAYDAYS, 'Mayday'],
  [DIVISIONS, 'entry'],
  [STRATEGIES, 'entry'],
]);

function findBoardNoun(collection: string): Noun | undefined {
  const { formCode, name } = parseCollection(collection);
  const nouns = formCode === 'PAR' ? PAR_NOUNS : COMMAND_NOUNS;
  return ASSIGNMENT_COLLECTIONS.includes(collection) ? 'move' : nouns.get(name);
}

function getCountedItems(record: IncidentRecord): CountedItem[] {
  const { periodId, collection, id, values } = record;
  const { formCode: source, name, parentId } = parseCollection(collection);
  const boardNoun = findBoardNoun(collection);
  if (boardNoun) {
    return [{ source: 'board', noun: boardNoun, id: parentId || id, periodId }];
  }
  if (name === STROKES) {
    return [{ source, noun: 'sketch', id: periodId + parentId, periodId }];
  }
  if (name === 'log' && values.action) {
    return [{ source, noun: values.action === 'checked' ? 'check' : 'log line', id, periodId }];
  }
  if (!hasValues(record)) {
    return [{ source, noun: 'cleared entry', id: periodId + id, periodId }];
  }
  const fieldIds = Object.keys(getBoxValues(record));
  return fieldIds.map(fieldId => ({ source, noun: 'entry', id: periodId + fieldId, periodId }));
}

function formatCounts(items: CountedItem[]): string {
  const itemsByNoun = groupItems(items, item => item.noun as string);
  return Object.entries(PLURALS)
    .flatMap(([noun, plural]) => {
      const count = new Set(itemsByNoun.get(noun)?.map(item => item.id)).size;
      return count > 0 ? formatCount(count, noun, plural) : [];
    })
    .join(', ');
}

/** Returns the forms in package order, and then the Board. */
function summarizeContents({ incident, records }: IncidentSnapshot): ContentSummary[] {
  const itemsBySource = groupItems(records.flatMap(getCountedItems), item => item.source);
  return [...WORKSHEET_CODES, ...CHECKLIST_ROLES, 'board' as const]
    .filter(source => itemsBySource.has(source))
    .map(source => {
      const items = itemsBySource.get(source)!;
      const periodIds = new Set(items.map(item => item.periodId));
      const periods = incident.periods.filter(({ id }) => periodIds.has(id));
      const periodNumbers = periods.map(period => period.index);
      return { source, periodNumbers, countText: formatCounts(items) };
    });
}

/** Leaves out the cleared records, which matter only to a merge. */
export function summarizeEntries({ incident, records }: IncidentSnapshot): ContentSummary[] {
  return summarizeContents({ incident, records: records.filter(hasValues) });
}

/** Counts only the values that `changes` alters in `local`, and no row that merely moves. */
export function summarizeChanges(
  changes: IncidentSnapshot,
  local: IncidentSnapshot,
): ContentSummary[] {
  const localRecords = indexRecordsByKey(local.records);
  const records = changes.records.flatMap(record => {
    const seenRevisions = localRecords.get(formatRecordKey(record))?.revisions ?? [];
    const changedKeys = getUnseenRevisions(record.revisions, seenRevisions).flatMap(revision =>
      Object.keys(revision.values),
    );
    const entries = Object.entries(record.values).filter(([key]) => changedKeys.includes(key));
    return changedKeys.length > 0 ? { ...record, values: Object.fromEntries(entries) } : [];
  });
  return summarizeContents({ ...changes, records });
}
