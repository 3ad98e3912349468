import { clamp } from '../../../../domain/geometry';
import type { Field } from '../../../../domain/template';
import { sizes, spacing } from '../../../../theme/metrics';
import type { InputKind } from './listItem';
import {
  getLineCount,
  getLineHeight,
  getTextHeight,
  hasSplitWord,
  narrowFrame,
  type TextFrame,
} from './textSize';

/** Above and below a label that has its own line. */
export const LABEL_MARGIN = 6;

/** The widths of a control that sits beside its label, at the default text size. */
const CONTROL_WIDTH = 168;
const MIN_CONTROL_WIDTHS: Partial<Record<InputKind, number>> = {
  shortText: 136,
  time: 136,
  count: 160,
};
const MIN_LABEL_WIDTH = 110;

const LINE_COUNTS: Partial<Record<InputKind, number>> = { longText: 3, multiline: 4 };
const INPUT_PADDING_AND_BORDER = 2 * (spacing.md + 1);

/** A check box mark and the gap on each side of its label. */
const CHOICE_MARK_WIDTH = sizes.checkbox + 2 * spacing.sm;
const CHOICE_COLUMN_COUNTS = [5, 4, 3, 2];

interface InputLayout {
  /** Null when the label is above the control, which then takes the full width. */
  controlWidth: number | null;
  inputHeight: number;
  height: number;
}

interface ChoicesLayout {
  columnCount: number;
  choiceHeight: number;
  height: number;
}

function getStackedLabelHeight(label: string, frame: TextFrame): number {
  return label === '' ? 0 : getTextHeight(label, 'label', frame) + 2 * LABEL_MARGIN;
}

export function getInputLineCount(inputKind: InputKind): number {
  return LINE_COUNTS[inputKind] ?? 1;
}

export function getInputLayout(field: Field, inputKind: InputKind, frame: TextFrame): InputLayout {
  const { width, fontScale } = frame;
  const textHeight = getInputLineCount(inputKind) * getLineHeight('bodyStrong', fontScale);
  const inputHeight = Math.max(sizes.touchTarget, textHeight + INPUT_PADDING_AND_BORDER);

  const controlScale = Math.max(fontScale, 1);
  const freeWidth = width - spacing.sm - MIN_LABEL_WIDTH * fontScale;
  const controlWidth = clamp(width / 2, CONTROL_WIDTH * controlScale, freeWidth);
  const labelFrame = narrowFrame(frame, controlWidth + spacing.sm);
  const minControlWidth = MIN_CONTROL_WIDTHS[inputKind];
  const isInline =
    minControlWidth !== undefined &&
    controlWidth >= minControlWidth * controlScale &&
    !hasSplitWord(field.label, 'body', labelFrame);

  if (isInline) {
    const labelHeight = getTextHeight(field.label, 'body', labelFrame);
    return { controlWidth, inputHeight, height: Math.max(inputHeight, labelHeight) };
  }
  const height = getStackedLabelHeight(field.label, frame) + inputHeight;
  return { controlWidth: null, inputHeight, height };
}

/**
 * Uses the most columns in which every option fits on one line. Independent boxes, which come in
 * long lists, may also take two lines in two columns.
 */
export function getChoicesLayout(label: string, fields: Field[], frame: TextFrame): ChoicesLayout {
  const getOptionFrame = (columnCount: number): TextFrame => ({
    ...frame,
    width: frame.width / columnCount - CHOICE_MARK_WIDTH,
  });
  const canFitOption = (field: Field, columnCount: number): boolean =>
    !hasSplitWord(field.label, 'body', getOptionFrame(columnCount)) &&
    getLineCount(field.label, 'body', getOptionFrame(columnCount)) <=
      (columnCount === 2 && !field.choiceGroup?.isExclusive ? 2 : 1);

  const columnCount =
    CHOICE_COLUMN_COUNTS.find(
      count => count <= fields.length && fields.every(field => canFitOption(field, count)),
    ) ?? 1;
  const choiceHeight = Math.max(
    sizes.touchTarget,
    ...fields.map(
      field => getTextHeight(field.label, 'body', getOptionFrame(columnCount)) + spacing.sm,
    ),
  );
  const rowCount = Math.ceil(fields.length / columnCount);
  return {
    // Four options make two rows of two, not three and one.
    columnCount: Math.ceil(fields.length / rowCount),
    choiceHeight,
    height: getStackedLabelHeight(label, frame) + rowCount * choiceHeight,
  };
}
