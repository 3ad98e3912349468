import { clamp } from '../../../../domain/geometry';
import { sizes, spacing } from '../../../../theme/metrics';
import { findFieldCell } from './cellLookup';
import { getChoicesLayout, getInputLineCount } from './controlLayout';
import type { ListCell, ListLayout } from './listLayout';

/** How far down the viewport a jump may place its field in order to show the card's title. */
const CONTEXT_FRACTION = 0.35;

type FieldBounds = Pick<ListCell, 'item' | 'offset' | 'contentEnd' | 'titleOffset' | 'cardOffset'>;

/** A group of check boxes can be taller than the viewport, so a box's bounds are its own line. */
export function findFieldBounds(
  layout: ListLayout,
  fieldId: string | undefined,
): FieldBounds | undefined {
  const cell = findFieldCell(layout.cells, fieldId);
  if (cell?.item.kind !== 'choices') {
    return cell;
  }
  const { label, fields } = cell.item;
  const { columnCount, choiceHeight } = getChoicesLayout(label, fields, layout.frame);
  const lineIndex = Math.floor(fields.findIndex(({ id }) => id === fieldId) / columnCount);
  const offset =
    cell.contentEnd - (Math.ceil(fields.length / columnCount) - lineIndex) * choiceHeight;
  const titleOffset = lineIndex === 0 ? cell.titleOffset : offset;
  return { ...cell, offset, titleOffset, contentEnd: offset + choiceHeight };
}

/** Where a title and the field do not both fit, the field wins. */
function keepFieldVisible(offset: number, bounds: FieldBounds, viewportHeight: number): number {
  const { item } = bounds;
  const endOffset = bounds.contentEnd + spacing.xs - viewportHeight;
  const isSingleLine = item.kind === 'input' && getInputLineCount(item.inputKind) === 1;
  // In a viewport shorter than the item, a single-line input matters more than its label.
  return Math.max(offset, isSingleLine ? endOffset : Math.min(endOffset, bounds.offset));
}

/** Returns the scroll offset that shows a field near the top, under its card's title if that fits. */
export function getJumpOffset(bounds: FieldBounds, viewportHeight: number): number {
  const contextOffset = Math.round(bounds.offset - viewportHeight * CONTEXT_FRACTION);
  const offset = clamp(contextOffset, bounds.cardOffset, bounds.titleOffset);
  return keepFieldVisible(offset, bounds, viewportHeight);
}

/** Returns the offset nearest to `currentOffset` that shows a field and some of what follows. */
export function getRevealOffset(
  bounds: FieldBounds,
  viewportHeight: number,
  currentOffset: number,
): number {
  const lookaheadOffset = bounds.contentEnd + sizes.mainButton + spacing.sm - viewportHeight;
  const offset = clamp(currentOffset, lookaheadOffset, bounds.titleOffset);
  return keepFieldVisible(offset, bounds, viewportHeight);
}
