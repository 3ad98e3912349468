import { getUsedRowCount } from '../../../src/domain/fields/tableRows';
import {
  findField,
  getFieldName,
  getTableRowFields,
} from '../../../src/domain/fields/templateFields';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { getField } from '../../templates/getField';

const fireTemplate = getWorksheetTemplate('CW-F');
const parTemplate = getWorksheetTemplate('PAR');

it('counts rows up to the last one that has a value', () => {
  const values = { 'assignments.17.unit': 'Engine 4', 'assignments.2.unit': 'Ladder 7' };

  expect(getUsedRowCount({ id: 'assignments' }, values)).toBe(17);
});

it('does not count a row of whitespace and cleared boxes', () => {
  const values = { 'assignments.3.unit': '  ', 'assignments.3.rehab': false };

  expect(getUsedRowCount({ id: 'assignments' }, values)).toBe(0);
});

it('names a field of an added row by its row and column', () => {
  const field = getField(fireTemplate, 'assignments.40.crewCount');

  expect(getFieldName(field)).toBe('Assignment 40, Crew');
});

it('gives a field of an added row no position on the page', () => {
  expect(getField(fireTemplate, 'assignments.40.unit')).not.toHaveProperty('page');
});

it.each(['assignments.501.unit', 'assignments.0.unit', 'assignments.20.color', 'unknown.1.unit'])(
  'finds no field for %s',
  fieldId => {
    expect(findField(fireTemplate, fieldId)).toBeUndefined();
  },
);

it('lists the counts of each unit, by name, in an added PAR round', () => {
  const values = { 'units.1.unit': 'Engine 4', 'units.20.unit': 'Medic 2' };

  const fields = getTableRowFields(parTemplate, 'rounds', 7, values);

  expect(fields.map(field => field.label)).toEqual([
    'Called',
    'Trigger',
    'Completed',
    'Engine 4 expected',
    'Engine 4 counted',
    'Medic 2 expected',
    'Medic 2 counted',
    'Expected',
    'Counted',
    'Unaccounted',
    'Result',
  ]);
});

it('finds the count of an added unit in an added PAR round', () => {
  const field = getField(parTemplate, 'rounds.6.units.19.countedCount');

  expect(getFieldName(field)).toBe('Round 6, Unit 19 counted');
});
