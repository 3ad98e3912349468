import { findDirectHit, findNearestHit } from '../../../src/components/formPage/hitTest';

const upper = { page: 1, cell: { x: 100, y: 100, w: 100, h: 18 } };
const lower = { page: 1, cell: { x: 100, y: 140, w: 100, h: 18 } };
const items = [upper, lower];

function createTap(x, y, page = 1) {
  return { x, y, page, tolerance: 20 };
}

it('hits the cell under the tap', () => {
  expect(findDirectHit(items, createTap(150, 150))).toBe(lower);
});

it('has no direct hit just outside a cell', () => {
  expect(findDirectHit(items, createTap(150, 139))).toBeUndefined();
});

it('ignores the cells of other pages', () => {
  expect(findNearestHit(items, createTap(150, 150, 2))).toBeUndefined();
});

it('gives a near miss to the closer of two cells', () => {
  expect(findNearestHit(items, createTap(150, 131))).toBe(lower);
});

it('measures the tolerance diagonally from a corner', () => {
  expect(findNearestHit(items, createTap(85, 85))).toBeUndefined();
});
