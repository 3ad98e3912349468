import {
  getContinuationTables,
  getOverflowNote,
} from '../../../src/domain/fields/continuationTables';
import { getTableRowFields } from '../../../src/domain/fields/templateFields';
import { WORKSHEET_CODES } from '../../../src/domain/formModel/template';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createTime } from '../../support/clock';
import { PERIOD } from '../formulas/readFormula';

const fireTemplate = getWorksheetTemplate('CW-F');
const parTemplate = getWorksheetTemplate('PAR');
const assignmentsTable = fireTemplate.tables.find(table => table.id === 'assignments');

function getTables(template, values) {
  return getContinuationTables(template, values, PERIOD);
}

it('has no table while every used row is printed', () => {
  expect(getTables(fireTemplate, { 'assignments.14.unit': 'Engine 4' })).toEqual([]);
});

it('prints an added row under its number and the column headings', () => {
  const values = { 'assignments.16.unit': 'Engine 4', 'assignments.16.rehab': true };

  expect(getTables(fireTemplate, values)).toMatchObject([
    {
      title: 'Assignments',
      headings: [
        'No.',
        'Unit',
        'Crew',
        'Division/Group',
        'Task and location',
        'In',
        'Out',
        'Rehab',
      ],
      rows: [['16', 'Engine 4', '', '', '', '', '', 'Yes']],
    },
  ]);
});

it('prints the times of added Maydays as a grid with one column per Mayday', () => {
  const values = { 'mayday.4.name': 'Reyes', 'mayday.5.located': createTime('09:12') };

  const [maydays, outcome] = getTables(fireTemplate, values);

  expect(maydays.headings).not.toContain('Located');
  expect(outcome.headings).toEqual(['', 'Mayday 4', 'Mayday 5']);
  expect(outcome.rows).toContainEqual(['Located', '', '09:12']);
});

it('prints a choice group as one column', () => {
  const values = { 'transportLog.33.category.yellow': true };

  const [{ headings, rows }] = getTables(getWorksheetTemplate('CW-M'), values);

  expect(rows[0][headings.indexOf('Category')]).toBe('Yellow');
});

it.each(WORKSHEET_CODES)('prints every text value of the added rows of %s', code => {
  const template = getWorksheetTemplate(code);
  const fieldIds = template.tables
    .flatMap(table => getTableRowFields(template, table.id, 50, { 'units.50.unit': 'Engine 4' }))
    .filter(field => field.type !== 'checkbox' && !field.formula)
    .map(field => field.id);

  const tables = getTables(template, Object.fromEntries(fieldIds.map(id => [id, id])));

  expect(tables.flatMap(table => table.rows.flat())).toEqual(expect.arrayContaining(fieldIds));
});

it('continues twelve PAR rounds in blocks of five', () => {
  const counts = Array.from({ length: 12 }, (_, index) => [
    `rounds.${index + 1}.units.1.countedCount`,
    '4',
  ]);

  const tables = getTables(parTemplate, Object.fromEntries(counts));

  expect(tables.map(table => table.title)).toEqual([
    'Roll call, rounds 6–10',
    'Roll call, rounds 11–15',
    'Rounds',
  ]);
});

it('prints the counts of an added unit in a printed PAR round', () => {
  const values = {
    'rounds.1.units.1.expectedCount': '4',
    'units.19.unit': 'Medic 2',
    'rounds.1.units.19.expectedCount': '2',
  };

  const [, rollCall] = getTables(parTemplate, values);

  expect(rollCall.rows).toEqual([['Medic 2', '2', ...Array(9).fill('')]]);
});

it('gives the count of added rows in the overflow note', () => {
  const values = { 'assignments.15.unit': 'Engine 4', 'assignments.18.unit': 'Ladder 7' };

  expect(getOverflowNote(assignmentsTable, values)).toBe('+2 rows on Continuation page');
});

it('has no note while every used row is printed', () => {
  expect(getOverflowNote(assignmentsTable, { 'assignments.14.unit': 'Engine 4' })).toBeNull();
});
