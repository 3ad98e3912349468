import {
  getDisplayText,
  getFieldWarning,
  getSteppedValues,
} from '../../../src/domain/fields/displayText';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createTime } from '../../support/clock';
import { getField } from '../../templates/getField';

export const PERIOD = { start: createTime('08:00'), end: createTime('20:00') };

/** Returns the values of rows 1 to n of a table. Each of `rows` is keyed by column id. */
export function createRows(tableId, rows) {
  return Object.fromEntries(
    rows.flatMap((row, index) =>
      Object.entries(row).map(([columnId, value]) => [
        `${tableId}.${index + 1}.${columnId}`,
        value,
      ]),
    ),
  );
}

export function readText(code, fieldId, values, period = PERIOD) {
  const template = getWorksheetTemplate(code);
  return getDisplayText(template, getField(template, fieldId), values, period);
}

export function readWarning(code, fieldId, values, period = PERIOD) {
  const template = getWorksheetTemplate(code);
  return getFieldWarning(template, getField(template, fieldId), values, period);
}

export function stepCount(code, fieldId, values, step) {
  const template = getWorksheetTemplate(code);
  return getSteppedValues(template, getField(template, fieldId), values, PERIOD, step);
}
