import {
  COUNT_COLUMN_IDS,
  getCountFieldId,
  getUnitName,
  getUnitNumbers,
  PRINTED_ROUND_COUNT,
  PRINTED_UNIT_COUNT,
  ROUNDS_TABLE_ID,
} from '../rollCall/parFields';
import type { FieldValues } from '../worksheet';
import type { ContinuationTable } from './continuationTables';
import { getText, hasValue } from './fieldValue';
import { getUsedRowCount } from './tableRows';

const UNIT_COLUMN_WEIGHT = 2;

function getBlockTable(blockIndex: number, values: FieldValues): ContinuationTable {
  const firstRound = blockIndex * PRINTED_ROUND_COUNT + 1;
  const rounds = Array.from({ length: PRINTED_ROUND_COUNT }, (_, index) => firstRound + index);
  const headings = rounds.flatMap(round => [`Round ${round} expected`, `Round ${round} counted`]);

  const rows = getUnitNumbers(values)
    .filter(unitNumber => blockIndex > 0 || unitNumber > PRINTED_UNIT_COUNT)
    .flatMap(unitNumber => {
      const counts = rounds.flatMap(round =>
        COUNT_COLUMN_IDS.map(id => getText(values, getCountFieldId(round, unitNumber, id))),
      );
      return counts.some(hasValue) ? [[getUnitName(values, unitNumber), ...counts]] : [];
    });

  return {
    title: `Roll call, rounds ${firstRound}–${firstRound + PRINTED_ROUND_COUNT - 1}`,
    headings: ['Unit', ...headings],
    columnWeights: [UNIT_COLUMN_WEIGHT, ...headings.map(() => 1)],
    rows,
  };
}

/** Returns the PAR counts that lie outside the printed grid, in blocks of five rounds. */
export function getRollCallTables(values: FieldValues): ContinuationTable[] {
  const roundCount = getUsedRowCount({ id: ROUNDS_TABLE_ID }, values);
  const blockCount = Math.ceil(roundCount / PRINTED_ROUND_COUNT);
  return Array.from({ length: blockCount }, (_, blockIndex) => getBlockTable(blockIndex, values));
}
