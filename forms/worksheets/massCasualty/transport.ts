import {
  defineCount,
  defineFormula,
  defineOneOf,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
  type TextCell,
} from '../../schema';

const VEHICLE_KINDS = { als: 'ALS', bls: 'BLS', air: 'Air', bus: 'Bus' };
const CATEGORIES = { red: 'Red', yellow: 'Yellow', green: 'Green', gray: 'Gray' };

export const transportResources: SectionDefinition = {
  id: 'transportResources',
  title: 'Transport resources',
  prompt: 'Available means staged and not yet committed.',
  carriesOver: true,
  blocks: [
    Object.entries(VEHICLE_KINDS).map(([id, label]) =>
      defineCount(`${id}Requested`, `${label} requested`),
    ),
    defineTable({
      id: 'vehicles',
      rowLabel: 'Vehicle',
      printedRowCount: 20,
      carriesUntil: '.committed',
      columns: [
        defineText('unit', 'Unit', { span: 2, suggests: 'unit' }),
        defineOneOf('kind', 'Kind', VEHICLE_KINDS, { span: 2 }),
        defineTime('staged', 'Staged', { span: 1, carriesOver: true }),
        defineTime('committed', 'Committed', { span: 1, spanStart: '.staged' }),
      ],
      unitColumns: { name: ['unit'] },
    }),
  ],
  totals: [
    defineFormula('availableTotal', 'Available', {
      kind: 'rowCount',
      tableId: 'vehicles',
      where: { filled: ['staged'], blank: ['committed'] },
      distinctBy: 'unit',
    }),
  ],
};

function definePatientCount(id: string, label: string, filled: string[]): TextCell {
  return defineFormula(`${id}Logged`, `${label} patients`, {
    kind: 'rowCount',
    tableId: 'transportLog',
    where: { filled },
  });
}

export const transportLog: SectionDefinition = {
  id: 'transportLog',
  title: 'Transport log',
  prompt: 'One patient per row, no names. A departure counts as Transported and Sent.',
  blocks: [
    defineTable({
      id: 'transportLog',
      rowLabel: 'Patient',
      printedRowCount: 32,
      columns: [
        defineText('tagNumber', 'Tag number', { span: 2.1 }),
        defineOneOf('category', 'Category', CATEGORIES),
        defineText('age', 'Age'),
        defineText('sex', 'Sex', { span: 1.5 }),
        defineText('injury', 'Main injury', { span: 2.9 }),
        defineText('unit', 'Unit', { span: 1.8, suggests: 'unit' }),
        defineText('destination', 'Destination', { span: 2.6, suggests: 'hospital' }),
        defineTime('departed', 'Departed'),
      ],
    }),
    [
      ...Object.entries(CATEGORIES).map(([id, label]) =>
        definePatientCount(id, label, [`category.${id}`]),
      ),
      definePatientCount('total', 'Total', []),
    ],
  ],
};
