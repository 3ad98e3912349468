import { getDisplayText, getFormulaWarning } from '../../../src/domain/fields/displayText';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { getField } from '../../templates/getField';

export function readText(code, fieldId, values) {
  const template = getWorksheetTemplate(code);
  return getDisplayText(template, getField(template, fieldId), values);
}

export function readWarning(code, fieldId, values) {
  const template = getWorksheetTemplate(code);
  return getFormulaWarning(template, getField(template, fieldId), values);
}
