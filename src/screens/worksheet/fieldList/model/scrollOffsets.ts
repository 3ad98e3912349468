import { clamp } from '../../../../domain/geometry';
import { sizes, spacing } from '../../../../theme/metrics';
import type { ListCell } from './listLayout';

/** How far down the viewport a jump may place its cell in order to show the card's title. */
const CONTEXT_FRACTION = 0.35;

/** Where a title and the item do not both fit, the item wins. */
function keepItemVisible(offset: number, cell: ListCell, viewportHeight: number): number {
  const endOffset = cell.contentEnd + spacing.xs - viewportHeight;
  const isSingleLine = cell.item.kind === 'input' && cell.item.field.type === 'text';
  // In a viewport shorter than the item, a single-line input matters more than its label.
  return Math.max(offset, isSingleLine ? endOffset : Math.min(endOffset, cell.offset));
}

/** Returns the scroll offset that shows `cell` near the top, under its card's title if that fits. */
export function getJumpOffset(cell: ListCell, viewportHeight: number): number {
  const contextOffset = Math.round(cell.offset - viewportHeight * CONTEXT_FRACTION);
  const offset = clamp(contextOffset, cell.cardOffset, cell.titleOffset);
  return keepItemVisible(offset, cell, viewportHeight);
}

/** Returns the offset nearest to `currentOffset` that shows `cell` and some of what follows. */
export function getRevealOffset(
  cell: ListCell,
  viewportHeight: number,
  currentOffset: number,
): number {
  const lookaheadOffset = cell.contentEnd + sizes.mainButton + spacing.sm - viewportHeight;
  const offset = clamp(currentOffset, lookaheadOffset, cell.titleOffset);
  return keepItemVisible(offset, cell, viewportHeight);
}
