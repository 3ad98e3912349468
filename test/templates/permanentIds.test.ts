import permanentIds from '../../forms/permanentIds.json';
import { findPrintedField, getEditableFields } from '../../src/domain/fields/templateFields';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../src/domain/formModel/template';
import { getFormTemplate } from '../../src/templates/catalog';

describe.each([...WORKSHEET_CODES, ...CHECKLIST_ROLES])('form %s', formCode => {
  const template = getFormTemplate(formCode);
  const listedIds = permanentIds[formCode];
  const currentIds = (template.tasks ?? getEditableFields(template)).map(({ id }) =>
    id.replace(/\.\d+\./g, '.N.'),
  );

  it('keeps every id that stored values may be keyed by', () => {
    const removedIds = listedIds.filter(id => !currentIds.includes(id));

    expect(removedIds).toEqual([]);
  });

  it('has every id listed in forms/permanentIds.json', () => {
    const unlistedIds = currentIds.filter(id => !listedIds.includes(id));

    expect([...new Set(unlistedIds)]).toEqual([]);
  });
});

it.each([
  ['CW-A', 332.75],
  ['CW-F', 224],
  ['CW-H', 376.5],
  ['CW-L', 351],
  ['CW-M', 358.25],
  ['CS-S', 355.75],
])(
  'keeps the proportions of the %s sketch, which stored strokes are relative to',
  (code, height) => {
    const sketch = findPrintedField(getFormTemplate(code), 'sketch.drawing');

    expect(sketch).toMatchObject({ w: 540, h: height });
  },
);
