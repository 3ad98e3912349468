import { sizes, spacing } from '../../../../theme/metrics';
import { getHeightCacheKey, getItemHeight } from './itemHeight';
import { getItemFields, type ListCard, type ListItem } from './listItem';
import type { TextFrame } from './textSize';

/** Above and below every item. */
export const ITEM_PADDING = spacing.xs;

/** Above the first and below the last item of a card, border included. */
export const CARD_PADDING = spacing.lg;

export const CARD_GAP = spacing.md;

/** An item and its position, in dp from the top of the list. */
export interface ListCell {
  item: ListItem;
  index: number;
  sectionId: string;
  isFirst: boolean;
  isLast: boolean;
  offset: number;
  height: number;
  cardOffset: number;
  /** The offset of the titles directly above the item, or else of the item. */
  titleOffset: number;
  /** Excludes the card's bottom padding and gap. */
  contentEnd: number;
}

export interface ListLayout {
  cells: ListCell[];
  height: number;
  frame: TextFrame;
}

/** Returns the space inside a card: the column less its gutter, border and padding on each side. */
export function getCardFrame(listWidth: number, fontScale: number): TextFrame {
  return {
    width: Math.min(listWidth, sizes.column) - 2 * (spacing.lg + 1 + spacing.lg),
    fontScale,
  };
}

export function createListLayout(cards: ListCard[], frame: TextFrame): ListLayout {
  const heightCache = new Map<string, number>();
  const cells: ListCell[] = [];
  let offset = 0;

  for (const { sectionId, items } of cards) {
    const cardOffset = offset;
    let titleOffset = offset;
    items.forEach((item, itemIndex) => {
      const cacheKey = getHeightCacheKey(item);
      const itemHeight = heightCache.get(cacheKey) ?? getItemHeight(item, frame);
      heightCache.set(cacheKey, itemHeight);

      const isFirst = itemIndex === 0;
      const isLast = itemIndex === items.length - 1;
      const cardPadding = item.kind === 'addRow' ? 0 : CARD_PADDING;
      const contentEnd = offset + (isFirst ? cardPadding : ITEM_PADDING) + itemHeight;
      const end = contentEnd + (isLast ? cardPadding + CARD_GAP : ITEM_PADDING);
      const height = end - offset;
      const index = cells.length;
      cells.push({
        item,
        index,
        sectionId,
        isFirst,
        isLast,
        offset,
        height,
        cardOffset,
        titleOffset,
        contentEnd,
      });

      offset = end;
      if (getItemFields(item).length > 0) {
        titleOffset = end;
      }
    });
  }
  return { cells, height: offset, frame };
}
