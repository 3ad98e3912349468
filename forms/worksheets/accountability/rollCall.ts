import { createTableRow } from '../../../src/domain/fields/tableRows';
import {
  COUNT_COLUMN_IDS,
  createCountField,
  PRINTED_ROUND_COUNT,
  PRINTED_UNIT_COUNT,
  ROUNDS_TABLE,
  ROUNDS_TABLE_ID,
  UNITS_TABLE_ID,
} from '../../../src/domain/rollCall/parFields';
import {
  defineCheckbox,
  defineCount,
  defineFormula,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
  type TextCell,
} from '../../schema';

const ROUND_NUMBERS = Array.from({ length: PRINTED_ROUND_COUNT }, (_, index) => index + 1);
const COUNT_HEADINGS = { expectedCount: 'Exp.', countedCount: 'Count' };
const TOTAL_LABELS = { expected: 'Expected', counted: 'Counted', unaccounted: 'Unaccounted' };

/** The grid prints a round's counts and totals beside the units, but they belong to the round. */
function assignToRound(cell: TextCell, roundNumber: number): TextCell {
  return { ...cell, section: ROUNDS_TABLE_ID, row: createTableRow(ROUNDS_TABLE, roundNumber) };
}

function defineUnitCounts(unitNumber: number): TextCell[] {
  return ROUND_NUMBERS.flatMap(roundNumber =>
    COUNT_COLUMN_IDS.map(columnId => {
      const { label, row } = createCountField({ roundNumber, unitNumber, columnId });
      const cell = defineCount(`${UNITS_TABLE_ID}.${unitNumber}.${columnId}`, label, {
        heading: COUNT_HEADINGS[columnId],
        headingGroup: row?.label,
      });
      return assignToRound(cell, roundNumber);
    }),
  );
}

function defineRoundTotals(totals: (keyof typeof TOTAL_LABELS)[]): TextCell[] {
  const cells = totals.map(total =>
    defineFormula(`${total}Total`, TOTAL_LABELS[total], { kind: 'roundTotal', total }),
  );
  return ROUND_NUMBERS.flatMap(roundNumber => cells.map(cell => assignToRound(cell, roundNumber)));
}

const unitsTable = defineTable({
  id: UNITS_TABLE_ID,
  rowLabel: 'Unit',
  printedRowCount: PRINTED_UNIT_COUNT,
  columns: [
    defineText('unit', 'Name', { span: 1.1, heading: 'Unit', suggests: 'unit' }),
    defineText('leader', 'Leader'),
    defineText('assignment', 'Assignment/location', { span: 1.5, suggests: 'division' }),
    defineCount('crewCount', 'Crew'),
    defineCheckbox('released', 'Released'),
  ],
  footers: [
    { caption: 'Total expected and counted', cells: defineRoundTotals(['expected', 'counted']) },
    { caption: 'Unaccounted', cells: defineRoundTotals(['unaccounted']), columnsPerCell: 2 },
  ],
  unitColumns: {
    name: ['unit'],
    leader: ['leader'],
    assignment: ['assignment'],
    crewCount: ['crewCount'],
  },
});

export const units: SectionDefinition = {
  id: UNITS_TABLE_ID,
  title: 'Units',
  prompt:
    'A unit that is expected but not counted is unaccounted for. Expect 0 of a unit that is away.',
  blocks: [
    {
      ...unitsTable,
      rows: unitsTable.rows.map((cells, index) => [...cells, ...defineUnitCounts(index + 1)]),
    },
  ],
};

export const rounds: SectionDefinition = {
  id: ROUNDS_TABLE_ID,
  title: 'Rounds',
  prompt:
    'Triggers: interval; Mayday or missing member; strategy change; evacuation; collapse, ' +
    'flashover or explosion; primary all clear; under control; Command’s request.',
  blocks: [
    defineTable({
      ...ROUNDS_TABLE,
      printedRowCount: PRINTED_ROUND_COUNT,
      columns: [
        defineTime('calledAt', 'Called'),
        defineText('trigger', 'Trigger'),
        defineTime('completedAt', 'Completed', { spanStart: '.calledAt' }),
        defineFormula('result', 'Result', { kind: 'roundResult' }, { span: 1 }),
      ],
    }),
  ],
};
