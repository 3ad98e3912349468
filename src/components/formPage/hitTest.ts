import type { PageRect, Point, Rect } from '../../domain/formModel/geometry';

/** A tap on the page, in PDF points. */
export interface PageTap extends Point {
  page: number;
  /** The greatest distance that counts as a near miss at the current zoom. */
  tolerance: number;
}

/** A field or a task. */
interface HitItem {
  page: number;
  cell: Rect;
}

export function getCellRect({ page, cell }: HitItem): PageRect {
  return { ...cell, page };
}

function getDistance({ x, y }: Point, rect: Rect): number {
  return Math.hypot(
    Math.max(rect.x - x, 0, x - rect.x - rect.w),
    Math.max(rect.y - y, 0, y - rect.y - rect.h),
  );
}

/** Returns the item whose cell is closest to the tap, if that is within `tap.tolerance`. */
export function findNearestHit<Item extends HitItem>(
  items: readonly Item[],
  tap: PageTap,
): Item | undefined {
  return items
    .filter(item => item.page === tap.page && getDistance(tap, item.cell) <= tap.tolerance)
    .sort((first, second) => getDistance(tap, first.cell) - getDistance(tap, second.cell))[0];
}

export function findDirectHit<Item extends HitItem>(
  items: readonly Item[],
  tap: PageTap,
): Item | undefined {
  return findNearestHit(items, { ...tap, tolerance: 0 });
}
