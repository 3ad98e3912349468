import {
  EMPTY_UNIT_DRAFT,
  toUnitValues,
  validateUnit,
} from '../../../src/domain/rollCall/unitDraft';
import { getRollCallUnit } from '../../../src/domain/rollCall/units';

const values = { 'units.1.unit': 'Engine 4' };

function getNameError(name, listedValues, editedUnit?) {
  return validateUnit({ ...EMPTY_UNIT_DRAFT, name }, listedValues, editedUnit).name;
}

it('requires a name', () => {
  expect(getNameError('  ', values)).toBe('Enter the unit’s name');
});

it.each(['engine 4', ' ENGINE  4 ', 'Engine4', 'Engine\u00a04'])(
  'rejects "%s" as a duplicate',
  name => {
    expect(getNameError(name, values)).toBe('Engine 4 is already listed');
  },
);

it('points to reinstating when the duplicate was released', () => {
  expect(getNameError('Engine 4', { ...values, 'units.1.released': true })).toContain('Reinstate');
});

it('lets an edited unit keep its name', () => {
  expect(getNameError('ENGINE 4', values, getRollCallUnit(values, 1))).toBeUndefined();
});

it('rejects a unit past row 500', () => {
  expect(getNameError('Medic 2', { 'units.500.unit': 'Engine 4' })).toContain('500 units');
});

it('normalizes whitespace and full-width digits', () => {
  const normalizedDraft = { name: 'Engine 4', crew: '4', assignment: 'Roof', leader: 'Peña' };
  const rawDraft = {
    name: ' Engine   4 ',
    crew: ' ０４ ',
    assignment: 'Roof ',
    leader: ' Peña',
  };

  expect(toUnitValues(rawDraft, 1)).toEqual(toUnitValues(normalizedDraft, 1));
});
