import { FIELD_VALUE_KEY, FIELDS, getCollection, STRATEGIES } from '../records/collections';
import { writeRecord, type Edit } from '../records/edit';
import { findRecord, getCommandRecordLists, type IncidentData } from '../records/incidentData';
import {
  compareBySequence,
  getChangeSequence,
  readIds,
  type IncidentRecord,
} from '../records/record';
import { appendRow, isRowFilled } from '../records/rows';
import type { BoardTarget } from './kinds';

export const STRATEGY_NAMES = { offensive: 'Offensive', defensive: 'Defensive' } as const;

export type StrategyMode = keyof typeof STRATEGY_NAMES;

export const STRATEGY_MODES = Object.keys(STRATEGY_NAMES) as StrategyMode[];

const HAZMAT_MODE_GROUP_ID = 'protectiveActions.mode';
const PAR_AFTER_CHANGE_FIELD_ID = 'strategy.parAfterChange';

/** "Changed to" can be filled before "Initial", so a table's rows are ordered by position. */
function findCurrentStrategy(data: IncidentData): IncidentRecord | undefined {
  const strategies = getCommandRecordLists(data, STRATEGIES)
    .flat()
    .filter(record => record.values.mode && isRowFilled(record))
    .sort(compareBySequence);
  const latest = data.periods
    .flatMap(({ id }) => strategies.filter(({ periodId }) => periodId === id))
    .at(-1);
  return strategies
    .filter(
      record => record.periodId === latest?.periodId && record.collection === latest.collection,
    )
    .sort((first, second) => first.position! - second.position!)
    .at(-1);
}

export function getStrategyMode(data: IncidentData): StrategyMode | null {
  const modes = readIds(findCurrentStrategy(data), 'mode');
  return STRATEGY_MODES.find(mode => modes.includes(mode)) ?? null;
}

/** Does nothing if `mode` is the current strategy. */
export function declareStrategy(edit: Edit, target: BoardTarget, mode: StrategyMode): void {
  const { periodId, templateCode } = target;
  if (mode === getStrategyMode(edit.data)) {
    return;
  }
  const table = { periodId, collection: getCollection(templateCode, STRATEGIES) };
  appendRow(edit, table, { mode: [mode], at: edit.now });
  if (templateCode === 'CW-H') {
    const key = { periodId, collection: getCollection('CW-H', FIELDS), id: HAZMAT_MODE_GROUP_ID };
    writeRecord(edit, key, { [FIELD_VALUE_KEY]: [`${HAZMAT_MODE_GROUP_ID}.${mode}`] });
  }
}

/** Fills CW-F's "PAR after change" at the first PAR since the change that the form shows. */
export function stampParAfterChange(edit: Edit, periodId: string): void {
  const strategy = findCurrentStrategy(edit.data);
  const isShownChange =
    strategy?.periodId === periodId &&
    strategy.collection === getCollection('CW-F', STRATEGIES) &&
    strategy.position !== 1;
  const key = {
    periodId,
    collection: getCollection('CW-F', FIELDS),
    id: PAR_AFTER_CHANGE_FIELD_ID,
  };
  const stamp = findRecord(edit.data, key);
  const stampSequence = stamp ? getChangeSequence(stamp, [FIELD_VALUE_KEY]) : 0;
  if (isShownChange && stampSequence < strategy.sequence) {
    writeRecord(edit, key, { [FIELD_VALUE_KEY]: edit.now });
  }
}
