import { getUnitSuggestions } from '../../../src/domain/rollCall/suggestions';

function createUnit(name: string, details = {}) {
  return { name, leader: '', assignment: '', crewCount: null, ...details };
}

it('offers once a unit whose names differ in case and spacing', () => {
  const sources = [
    { label: 'CW-F', units: [createUnit('Engine 4'), createUnit('ENGINE4')] },
    { label: 'OP 1 PAR', units: [createUnit('engine  4')] },
  ];

  expect(getUnitSuggestions(sources, []).map(unit => unit.name)).toEqual(['Engine 4']);
});

it('leaves out a unit that is already listed', () => {
  const sources = [{ label: 'CW-F', units: [createUnit('Engine 4')] }];

  expect(getUnitSuggestions(sources, [createUnit('engine4')])).toEqual([]);
});

it('takes the later assignment of a reassigned unit and keeps its crew', () => {
  const units = [
    createUnit('Engine 4', { assignment: 'Attack', crewCount: 4 }),
    createUnit('Engine 4', { assignment: 'Rehab' }),
  ];

  expect(getUnitSuggestions([{ label: 'CW-F', units }], [])).toMatchObject([
    { assignment: 'Rehab', crewCount: 4 },
  ]);
});

it('lets a later source fill only the blanks', () => {
  const sources = [
    { label: 'CW-F', units: [createUnit('Engine 4', { crewCount: 3 })] },
    { label: 'OP 1 PAR', units: [createUnit('Engine 4', { crewCount: 4, leader: 'Peña' })] },
  ];

  expect(getUnitSuggestions(sources, [])).toMatchObject([{ crewCount: 3, leader: 'Peña' }]);
});
