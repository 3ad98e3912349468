import { FORM_DEFINITIONS } from '../../forms/definitions';
import { compileForm } from '../../forms/output/compileForm';
import { validateTemplate } from '../../forms/output/validateTemplate';
import { defineFormula, defineTable, defineText } from '../../forms/schema';
import { defineForm } from './formFixture';

const address = defineText('address', 'Address');

function defineLog(id, printedRowCount) {
  return defineTable({ id, rowLabel: 'Entry', printedRowCount, columns: [address] });
}

it('rejects a duplicate field id', () => {
  const form = defineForm([address, defineText('address', 'Street')]);

  expect(() => compileForm(form)).toThrow('Duplicate id "scene.address"');
});

it('rejects a label that does not fit its cell', () => {
  const form = defineForm([
    defineText('note', 'A label too long for its cell', { span: 0.5 }),
    address,
  ]);

  expect(() => compileForm(form)).toThrow('Label "A label too long for its cell" does not fit');
});

it('rejects a label with a character that the font lacks', () => {
  const form = defineForm([defineText('fire', '火')]);

  expect(() => compileForm(form)).toThrow('has a character that Lato Bold lacks');
});

it('rejects a page that overflows', () => {
  const form = defineForm(defineLog('log', 40));

  expect(() => compileForm(form)).toThrow('Page 1 of CW-A overflows');
});

it('rejects a page that stays partly empty', () => {
  const form = { ...defineForm(), pages: [[{ id: 'scene', title: 'Scene', blocks: [[address]] }]] };

  expect(() => compileForm(form)).toThrow(/Page 1 of CW-A leaves \d+ pt empty/);
});

it('rejects two tables in one section', () => {
  const form = defineForm(defineLog('first', 2), defineLog('second', 2));

  expect(() => compileForm(form)).toThrow('Section "scene" has 2 tables');
});

it('rejects a formula that refers to an unknown field', () => {
  const total = defineFormula('total', 'Total', { kind: 'sum', operands: ['scene.missing'] });

  expect(() => compileForm(defineForm([total]))).toThrow('unknown field "scene.missing"');
});

it('rejects boxes that overlap', () => {
  const { template } = compileForm(defineForm([address]));
  const field = template.fields.find(({ id }) => id === 'scene.address');

  template.fields.push({ ...field, id: 'scene.copy', cell: { ...field.cell, x: 100 } });

  expect(() => validateTemplate(template)).toThrow('Box "scene.address" overlaps box "scene.copy"');
});

it('prints no text smaller than 7 pt on any form', () => {
  const elements = FORM_DEFINITIONS.flatMap(form => compileForm(form).pages.flat());

  const fontSizes = elements.filter(({ kind }) => kind === 'text').map(({ style }) => style.size);

  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(7);
});
