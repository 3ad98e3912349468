import { mergeStrokes } from '../../../src/domain/sketch/mergeStrokes';
import { getStrokePath } from '../../../src/domain/sketch/stroke';

const areaSize = { width: 200, height: 100 };

function createStroke(color, ...points) {
  return { color, width: 2, points };
}

it('draws a single point as a dot', () => {
  expect(getStrokePath(createStroke('red', [0.5, 0.5]), areaSize)).toBe('M100 50l0.01 0');
});

it('curves through the midpoints and ends on the last point', () => {
  const stroke = createStroke('red', [0, 0], [0.5, 1], [1, 0]);

  expect(getStrokePath(stroke, areaSize)).toBe('M0 0Q100 100 150 50L200 0');
});

it('merges only consecutive strokes of one style, which preserves the paint order', () => {
  const strokes = ['red', 'red', 'blue', 'red'].map(color => createStroke(color, [0, 0]));

  expect(mergeStrokes(strokes, areaSize)).toMatchObject([
    { color: 'red', strokeCount: 2 },
    { color: 'blue', strokeCount: 1 },
    { color: 'red', strokeCount: 1 },
  ]);
});
