import type { FieldValue, FieldValues } from '../formModel/worksheet';
import { createId } from '../utils/id';
import { getCollection, STRATEGIES } from './collections';
import { isChangedBy, writeRecord, type Edit } from './edit';
import { getPeriodRecords, type RecordList } from './incidentData';
import { readIds, readText, type IncidentRecord } from './record';
import { getBoxValues, isRowFilled, type TableKey } from './rows';

/**
 * A strategy has a `mode`, `['offensive']` or `['defensive']`, and a time `at`. CW-F has boxes for
 * the one at position 1 and for the latest change.
 */
const INITIAL_BOXES = { groupId: 'strategy.initial', timeId: 'strategy.declared', position: 1 };
const CHANGE_BOXES = { groupId: 'strategy.changedTo', timeId: 'strategy.changed', position: 2 };

type StrategyBoxes = typeof INITIAL_BOXES;

function findShownStrategy(
  strategies: RecordList,
  boxes: StrategyBoxes,
): IncidentRecord | undefined {
  return strategies
    .filter(({ position }) => (position === 1 ? INITIAL_BOXES : CHANGE_BOXES) === boxes)
    .at(-1);
}

function getStrategyBoxValues(strategies: RecordList): FieldValues {
  const values: Record<string, FieldValue> = {};
  for (const boxes of [INITIAL_BOXES, CHANGE_BOXES]) {
    const strategy = findShownStrategy(strategies, boxes);
    readIds(strategy, 'mode').forEach(mode => (values[`${boxes.groupId}.${mode}`] = true));
    if (strategy?.values.at) {
      values[boxes.timeId] = readText(strategy, 'at');
    }
  }
  return values;
}

/** Where the boxes cannot show every strategy, all are also the rows of an attached table. */
export function getStrategyValues(records: RecordList): FieldValues {
  const strategies = records.filter(isRowFilled);
  const hasBoxes = records[0]?.collection === getCollection('CW-F', STRATEGIES);
  const changeCount = strategies.filter(({ position }) => position !== 1).length;
  const attachedRows = hasBoxes && changeCount <= 1 ? [] : strategies;
  return Object.assign(
    {},
    hasBoxes && getStrategyBoxValues(strategies),
    ...attachedRows.map(row => getBoxValues(row)),
  );
}

function findBoxes(fieldId: string): StrategyBoxes | undefined {
  return [INITIAL_BOXES, CHANGE_BOXES].find(
    ({ groupId, timeId }) => fieldId === timeId || fieldId.startsWith(`${groupId}.`),
  );
}

export function isStrategyField(fieldId: string): boolean {
  return findBoxes(fieldId) !== undefined;
}

export function writeStrategyField(
  edit: Edit,
  table: TableKey,
  fieldId: string,
  value: FieldValue,
): void {
  const boxes = findBoxes(fieldId)!;
  const strategy = findShownStrategy(
    getPeriodRecords(edit.data, table.periodId, table.collection).filter(
      record => isRowFilled(record) || isChangedBy(edit, record),
    ),
    boxes,
  );
  const key = { ...table, id: strategy?.id ?? createId() };
  const position = strategy?.position ?? boxes.position;
  const mode = fieldId.slice(boxes.groupId.length + 1);
  if (fieldId === boxes.timeId) {
    writeRecord(edit, key, { at: value }, position);
  } else if (value || readIds(strategy, 'mode').includes(mode)) {
    writeRecord(edit, key, { mode: value ? [mode] : null }, position);
  }
}
