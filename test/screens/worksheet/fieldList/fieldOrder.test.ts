import { getEditableFields } from '../../../../src/domain/fields/templateFields';
import { WORKSHEET_CODES } from '../../../../src/domain/formModel/template';
import { findAdjacentField } from '../../../../src/screens/worksheet/fieldList/fieldOrder';
import { getWorksheetTemplate } from '../../../../src/templates/catalog';

function collectFields(template, firstField, step) {
  const fields = [];
  for (let field = firstField; field; field = findAdjacentField(template, field, step, {})) {
    fields.push(field);
  }
  return fields;
}

describe.each(WORKSHEET_CODES)('on an empty %s', templateCode => {
  const template = getWorksheetTemplate(templateCode);
  const editableFields = getEditableFields(template);
  const visitedFields = collectFields(template, editableFields[0], 1);
  const getIds = fields => fields.map(({ id }) => id);

  it('Next visits each editable field once, with one row of each table', () => {
    const expectedIds = getIds(editableFields.filter(({ row }) => (row?.number ?? 1) === 1))
      // A PAR round has counts only for its units.
      .filter(id => !id.includes('.units.'));

    expect(getIds(visitedFields).sort()).toEqual(expectedIds.sort());
  });

  it('Prev visits the same fields in reverse', () => {
    const reversedFields = collectFields(template, visitedFields.at(-1), -1);

    expect(getIds(reversedFields).reverse()).toEqual(getIds(visitedFields));
  });
});
