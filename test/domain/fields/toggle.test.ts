import { getToggledValues } from '../../../src/domain/fields/input';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { getField } from '../../templates/getField';

function toggleField(code, fieldId, values) {
  const template = getWorksheetTemplate(code);
  return getToggledValues(template, getField(template, fieldId), values);
}

it('clears the other box of a one-of group', () => {
  const patch = toggleField('CW-F', 'sizeUp.basement.no', { 'sizeUp.basement.yes': true });

  expect(patch).toEqual({ 'sizeUp.basement.yes': false, 'sizeUp.basement.no': true });
});

it('clears a one-of group on a second tap', () => {
  const patch = toggleField('CW-F', 'sizeUp.basement.yes', { 'sizeUp.basement.yes': true });

  expect(patch).toEqual({ 'sizeUp.basement.yes': false });
});

it('leaves independent boxes checked', () => {
  const patch = toggleField('CW-F', 'sizeUp.hazards.vacant', { 'sizeUp.hazards.truss': true });

  expect(patch).toEqual({ 'sizeUp.hazards.vacant': true });
});

it('changes only the one-of group of the added row', () => {
  const values = { 'transportLog.1.category.red': true, 'transportLog.40.category.red': true };

  const patch = toggleField('CW-M', 'transportLog.40.category.green', values);

  expect(patch).toEqual({
    'transportLog.40.category.red': false,
    'transportLog.40.category.green': true,
  });
});
