import {
  defineCount,
  defineFormula,
  defineMatrix,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
  type TextCell,
} from '../../schema';
import { TRIAGE_COLUMNS, TRIAGE_TOTAL } from '../commonCells';

const countCells = [...TRIAGE_COLUMNS, TRIAGE_TOTAL, defineTime('asOf', 'As of')];

const onSceneCells = TRIAGE_COLUMNS.map(({ id, label }) =>
  defineFormula(id, label, {
    kind: 'difference',
    minuends: [`patients.current.${id}`, `patients.first.${id}`],
    subtrahends: [`patients.transported.${id}`, `patients.released.${id}`],
    negativeWarning: 'More patients have left than were counted',
  }),
);

export const patients: SectionDefinition = {
  id: 'patients',
  title: 'Patient counts',
  prompt: 'The current count replaces the first count and includes those who have left.',
  blocks: [
    defineMatrix('Patients', [
      { id: 'patients.first', label: 'First count', cells: countCells },
      { id: 'patients.current', label: 'Current count', cells: countCells },
      { id: 'patients.transported', label: 'Transported', cells: countCells },
      { id: 'patients.released', label: 'Released/refused', cells: countCells },
      { id: 'patients.onScene', label: 'On scene', cells: [...onSceneCells, TRIAGE_TOTAL] },
    ]),
    [defineCount('uninjured', 'Uninjured'), defineCount('children', 'Children')],
  ],
};

function defineCapacityColumns(category: string, headingGroup: string): TextCell[] {
  const [capacityId, sentId] = [`${category}Capacity`, `${category}Sent`];
  const columns = [
    defineCount(capacityId, 'Can take'),
    defineCount(sentId, 'Sent'),
    defineFormula(`${category}Open`, 'Open', {
      kind: 'difference',
      minuends: [`.${capacityId}`],
      subtrahends: [`.${sentId}`],
      negativeWarning: 'More sent than this hospital can take',
    }),
  ];
  return columns.map(column => ({
    ...column,
    label: `${headingGroup} ${column.label.toLowerCase()}`,
    heading: column.label,
    headingGroup,
    stripeColor: TRIAGE_COLUMNS.find(({ id }) => id === category)?.stripeColor,
  }));
}

const capacityColumns = [
  ...defineCapacityColumns('red', 'Red'),
  ...defineCapacityColumns('yellow', 'Yellow'),
  ...defineCapacityColumns('green', 'Green'),
];

const capacityTotals = capacityColumns.map(({ id, label }) => ({
  ...defineFormula(id, label, { kind: 'columnSum', tableId: 'hospitals', columnIds: [id] }),
  row: { id: 'hospitals.total', label: 'All hospitals' },
}));

export const hospitals: SectionDefinition = {
  id: 'hospitals',
  title: 'Hospitals',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'hospitals',
      rowLabel: 'Hospital',
      printedRowCount: 8,
      columns: [
        defineText('name', 'Name', { heading: 'Hospital', suggests: 'hospital' }),
        defineText('capability', 'Capability (trauma level, burn, pediatric)'),
        ...capacityColumns,
      ],
      footers: [{ caption: 'All hospitals', cells: capacityTotals }],
    }),
  ],
};
