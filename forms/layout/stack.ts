import type { Rect } from '../../src/domain/formModel/geometry';
import { sumNumbers } from '../../src/domain/utils/arrays';
import type { PageElement } from './elements';
import { getRowRect } from './rects';

/** A part of a page whose height is known only once the whole page has been measured. */
export interface LayoutBox {
  minHeight: number;
  /** How many points it can grow past `minHeight` to fill the page. */
  maxStretch: number;
  draw: (rect: Rect) => PageElement[];
}

/** Stacks `boxes` from top to bottom. Each takes the same fraction of its `maxStretch`. */
export function stackBoxes(boxes: LayoutBox[]): LayoutBox {
  const minHeight = sumNumbers(boxes.map(box => box.minHeight));
  const maxStretch = sumNumbers(boxes.map(box => box.maxStretch));
  return {
    minHeight,
    maxStretch,
    draw: rect => {
      const stretchRatio = maxStretch > 0 ? (rect.h - minHeight) / maxStretch : 0;
      const heights = boxes.map(box => box.minHeight + box.maxStretch * stretchRatio);
      return boxes.flatMap((box, index) => box.draw(getRowRect(rect, heights, index)));
    },
  };
}
