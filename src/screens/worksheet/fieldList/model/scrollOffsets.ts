import { clamp } from '../../../../domain/geometry';
import { sizes, spacing } from '../../../../theme/metrics';
import { findFieldCell } from './cellLookup';
import { getChoicesLayout, getInputLayout } from './controlLayout';
import type { ListCell, ListLayout } from './listLayout';

/** How far down the viewport a jump may place its field in order to show the card's title. */
const CONTEXT_FRACTION = 0.35;

type FieldBounds = Pick<ListCell, 'offset' | 'contentEnd' | 'titleOffset' | 'cardOffset'>;

/** An item can be taller than the viewport, so the bounds are those of the input or the one box. */
export function findFieldBounds(
  layout: ListLayout,
  fieldId: string | undefined,
): FieldBounds | undefined {
  const cell = findFieldCell(layout.cells, fieldId);
  if (cell?.item.kind === 'input') {
    const { inputHeight } = getInputLayout(cell.item.field, cell.item.inputKind, layout.frame);
    return { ...cell, offset: cell.contentEnd - inputHeight };
  }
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

/** Where its titles and the field do not both fit, the field wins. */
function keepFieldVisible(offset: number, bounds: FieldBounds, viewportHeight: number): number {
  const endOffset = bounds.contentEnd + spacing.xs - viewportHeight;
  return Math.max(offset, Math.min(endOffset, bounds.offset));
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
