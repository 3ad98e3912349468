import { isTimeField } from '../../../domain/fields/input';
import { findPrintedField } from '../../../domain/fields/templateFields';
import type { Field, WorksheetTemplate } from '../../../domain/formModel/template';
import type { TriageColorName } from '../../../theme/colors';

/** On a phone, two `short` controls share a line. A `full` one has its own line on a tablet too. */
export type ControlWidth = 'short' | 'regular' | 'full';

interface InputControl {
  width: ControlWidth;
  /** Whether the label is beside the input, where both fit, instead of above it. */
  isInline: boolean;
  minLineCount: number;
  accessory: 'stepper' | 'now' | null;
}

/** In PDF points. */
const MAX_SHORT_COLUMN_WIDTH = 135;
const MIN_LONG_COLUMN_WIDTH = 300;
const MIN_LONG_FIELD_WIDTH = 500;

/** Pressures and minutes are not counted one at a time. */
const MEASUREMENT_ID_PATTERN = /(Pressure|Minutes|\.air)$/;
const TRIAGE_ID_PATTERN = /\.(red|yellow|green|gray|black)(Capacity|Sent|Open|Logged)?$/;

/** In PDF points. An added row has no position, so a column's width is read from row 1. */
export function getPrintedWidth(template: WorksheetTemplate, { id, row }: Field): number {
  const printedId = row?.tableId ? id.replace(row.id, `${row.tableId}.1`) : id;
  return findPrintedField(template, printedId)?.w ?? 0;
}

export function getInputControl(template: WorksheetTemplate, field: Field): InputControl {
  const isColumn = field.row?.tableId !== undefined && !field.printedSection;
  const printedWidth = getPrintedWidth(template, field);
  const singleLine = { isInline: false, minLineCount: 1, accessory: null };

  if (isTimeField(field)) {
    const width = isColumn ? 'short' : 'regular';
    return { ...singleLine, width, isInline: !isColumn, accessory: 'now' };
  }
  if (field.format === 'count' && !(isColumn && MEASUREMENT_ID_PATTERN.test(field.id))) {
    return { ...singleLine, width: 'regular', isInline: true, accessory: 'stepper' };
  }
  if (field.type === 'multiline') {
    return { ...singleLine, width: 'full', minLineCount: 4 };
  }
  if (printedWidth >= (field.row ? MIN_LONG_COLUMN_WIDTH : MIN_LONG_FIELD_WIDTH)) {
    return { ...singleLine, width: 'full', minLineCount: 3 };
  }
  const isShort = isColumn && printedWidth <= MAX_SHORT_COLUMN_WIDTH;
  return { ...singleLine, width: isShort ? 'short' : 'regular' };
}

/** A hospital's open beds stay in line with the steppers above them. */
export function getTotalWidth(template: WorksheetTemplate, field: Field): ControlWidth {
  const isShort =
    field.row?.tableId !== undefined &&
    !findTriageColorName(field.id) &&
    getPrintedWidth(template, field) <= MAX_SHORT_COLUMN_WIDTH;
  return isShort ? 'short' : 'regular';
}

export function findTriageColorName(fieldId: string): TriageColorName | undefined {
  return TRIAGE_ID_PATTERN.exec(fieldId)?.[1] as TriageColorName | undefined;
}

export function getLongestWordLength(text: string): number {
  return Math.max(...text.split(' ').map(word => word.length));
}
