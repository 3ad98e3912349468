import { findPrintedField, getEditableFields } from '../../../../src/domain/fields/templateFields';
import { WORKSHEET_CODES } from '../../../../src/domain/formModel/template';
import { findFieldHit } from '../../../../src/screens/worksheet/canvas/useCanvasTaps';
import { getWorksheetTemplate } from '../../../../src/templates/catalog';

const fireTemplate = getWorksheetTemplate('CW-F');

function createCenterTap({ page, cell }) {
  return { page, x: cell.x + cell.w / 2, y: cell.y + cell.h / 2, tolerance: 30 };
}

it.each([
  ['sizeUp.address', 'edit'],
  ['sizeUp.basement.yes', 'toggle'],
  ['sketch.drawing', 'openSketch'],
  ['header.1.opStart', 'editPeriod'],
  ['assignments.personnelTotal', 'explainFormula'],
])('maps a direct hit on %s to %s', (fieldId, action) => {
  const field = findPrintedField(fireTemplate, fieldId)!;

  expect(findFieldHit(fireTemplate, createCenterTap(field))).toEqual({ field, action });
});

it('selects a check box on a near miss without toggling it', () => {
  const field = findPrintedField(fireTemplate, 'assignments.3.rehab')!;
  const tap = { ...createCenterTap(field), x: field.cell.x + field.cell.w + 10 };

  expect(findFieldHit(fireTemplate, tap)).toEqual({ field, action: 'edit' });
});

it.each(WORKSHEET_CODES)('reaches every editable field of %s by a tap', templateCode => {
  const template = getWorksheetTemplate(templateCode);
  const fields = getEditableFields(template);

  const hitIds = fields.map(field => findFieldHit(template, createCenterTap(field))?.field.id);

  expect(hitIds).toEqual(fields.map(({ id }) => id));
});
