import type { Rect } from '../../src/domain/formModel/geometry';
import { CELL_PADDING, PAPER_COLORS } from '../../src/domain/formModel/paper';
import type { ChoiceGroup } from '../../src/domain/formModel/template';
import { sumNumbers } from '../../src/domain/utils/arrays';
import type { CheckboxCell, ChoiceCell } from '../schema';
import { strokeRect, type PageElement, type PathElement } from './elements';
import { getFieldIdentity, type SectionScope } from './fieldIdentity';
import { drawLabel, measureLabel } from './labels';
import { getColumnRect, getRowRect } from './rects';
import { TEXT_STYLES } from './textStyles';

const BOX_SIZE = 9;
const BOX_STROKE_WIDTH = 0.8;
const CAPTION_OFFSET = CELL_PADDING + BOX_SIZE + 3;
const MIN_OPTION_GAP = 4;
const MAX_EXTRA_OPTION_GAP = 12;

export function drawCheckboxSquare(box: Rect): PathElement {
  return strokeRect(box, PAPER_COLORS.label, BOX_STROKE_WIDTH);
}

function drawBox(
  cell: CheckboxCell,
  section: SectionScope,
  rect: Rect,
  choiceGroup?: ChoiceGroup,
): PageElement[] {
  const box = {
    x: rect.x + (cell.caption ? CELL_PADDING : (rect.w - BOX_SIZE) / 2),
    y: rect.y + (rect.h - BOX_SIZE) / 2,
    w: BOX_SIZE,
    h: BOX_SIZE,
  };
  const captionRect = { ...rect, x: rect.x + CAPTION_OFFSET, w: rect.w - CAPTION_OFFSET - 2 };
  const identity = getFieldIdentity(cell, section);
  return [
    drawCheckboxSquare(box),
    ...(cell.caption ? drawLabel(cell.caption, captionRect, TEXT_STYLES.option) : []),
    { kind: 'field', field: { ...identity, type: 'checkbox', choiceGroup, ...box, cell: rect } },
  ];
}

export function drawCheckbox(cell: CheckboxCell, section: SectionScope, rect: Rect): PageElement[] {
  if (!cell.groupId) {
    return drawBox(cell, section, rect);
  }
  const { id } = getFieldIdentity({ ...cell, id: cell.groupId }, section);
  const option = { ...cell, id: `${cell.groupId}.${cell.id}` };
  return drawBox(option, section, rect, { id, label: '', isExclusive: true });
}

function measureOptions(cell: ChoiceCell): number[] {
  return Object.values(cell.options).map(
    label => CAPTION_OFFSET + measureLabel(label, TEXT_STYLES.option) + MIN_OPTION_GAP,
  );
}

/** The width of all options on one line. */
export function measureChoiceWidth(cell: ChoiceCell): number {
  return sumNumbers(measureOptions(cell));
}

/** Options that do not fit one line are set in equal columns. */
export function countChoiceLines(cell: ChoiceCell, width: number): number {
  const optionWidths = measureOptions(cell);
  const columnCount = Math.max(Math.floor(width / Math.max(...optionWidths)), 1);
  return sumNumbers(optionWidths) <= width ? 1 : Math.ceil(optionWidths.length / columnCount);
}

function getOptionRect(cell: ChoiceCell, rect: Rect, index: number): Rect {
  const optionWidths = measureOptions(cell);
  const lineCount = countChoiceLines(cell, rect.w);
  if (lineCount === 1) {
    const freeWidth = rect.w - sumNumbers(optionWidths);
    const extraGap = Math.min(Math.floor(freeWidth / optionWidths.length), MAX_EXTRA_OPTION_GAP);
    const widths = optionWidths.map(width => width + extraGap);
    return getColumnRect({ ...rect, w: sumNumbers(widths) }, widths, index);
  }
  const columnCount = Math.ceil(optionWidths.length / lineCount);
  const lineRect = getRowRect(rect, Array(lineCount).fill(1), Math.floor(index / columnCount));
  return getColumnRect(lineRect, Array(columnCount).fill(1), index % columnCount);
}

export function drawChoice(cell: ChoiceCell, section: SectionScope, rect: Rect): PageElement[] {
  const { id, label, carriesOver = false } = getFieldIdentity(cell, section);
  const choiceGroup = { id, label, isExclusive: cell.isExclusive };
  return Object.entries(cell.options).flatMap(([optionId, optionLabel], index) => {
    const option: CheckboxCell = {
      kind: 'checkbox',
      id: `${cell.id}.${optionId}`,
      label: optionLabel,
      caption: optionLabel,
      row: cell.row,
      carriesOver,
      carriesUntil: cell.carriesUntil,
    };
    return drawBox(option, section, getOptionRect(cell, rect, index), choiceGroup);
  });
}
