import type { TriageCategory } from '../../../src/domain/formulas/formula';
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

const AS_OF = defineTime('asOf', 'As of');

const typedCells = [...TRIAGE_COLUMNS, TRIAGE_TOTAL, AS_OF];

const currentCells = [
  ...TRIAGE_COLUMNS,
  defineFormula('total', 'Total', { kind: 'patientsCounted' }),
  AS_OF,
];

const transportedCells = [
  // The transport log has no category for the dead.
  ...TRIAGE_COLUMNS.map((column): TextCell =>
    column.id === 'black'
      ? column
      : { ...column, defaultFormula: { kind: 'patientsTransported', category: column.id } },
  ),
  defineFormula('total', 'Total', { kind: 'patientsTransported', category: 'total' }),
  AS_OF,
];

const onSceneCells = [
  ...TRIAGE_COLUMNS.map(({ id, label }) =>
    defineFormula(id, label, { kind: 'patientsOnScene', category: id }),
  ),
  defineFormula('total', 'Total', { kind: 'patientsOnScene', category: 'total' }),
];

export const patients: SectionDefinition = {
  id: 'patients',
  title: 'Patient counts',
  prompt:
    'The current count replaces the whole first count, and includes those who have left in this period.',
  blocks: [
    defineMatrix('Patients', [
      { id: 'patients.first', label: 'First count', cells: typedCells },
      { id: 'patients.current', label: 'Current count', cells: currentCells },
      { id: 'patients.transported', label: 'Transported', cells: transportedCells },
      { id: 'patients.released', label: 'Released/refused', cells: typedCells },
      { id: 'patients.onScene', label: 'On scene', cells: onSceneCells },
    ]),
    [defineCount('uninjured', 'Uninjured'), defineCount('children', 'Children')],
  ],
};

function defineCapacityColumns(category: TriageCategory, headingGroup: string): TextCell[] {
  const [capacityId, sentId] = [`${category}Capacity`, `${category}Sent`];
  const columns = [
    defineCount(capacityId, 'Can take', { carriesOver: true }),
    defineCount(sentId, 'Sent', { defaultFormula: { kind: 'hospitalSent', category } }),
    defineFormula(`${category}Open`, 'Open', {
      kind: 'difference',
      minuend: `.${capacityId}`,
      subtrahend: `.${sentId}`,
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
  prompt: 'Can take and Sent are totals for the whole incident.',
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
