import { findNextMaydayField } from '../../../src/domain/fields/maydayFields';
import { getWorksheetTemplate } from '../../../src/templates/catalog';

const template = getWorksheetTemplate('CW-F');

function fillFields(idPrefix) {
  const fields = template.fields.filter(field => field.id.startsWith(idPrefix));
  return Object.fromEntries(fields.map(field => [field.id, 'entered']));
}

it('starts the second Mayday once the first is complete', () => {
  expect(findNextMaydayField(template, fillFields('mayday.1.')).id).toBe('mayday.2.received');
});

it('goes to the last free-text field when every printed row is full', () => {
  expect(findNextMaydayField(template, fillFields('mayday.')).id).toBe('mayday.3.problem');
});
