import fc from 'fast-check';
import { eraseStrokesPairwise } from '../../../bench/sketch/baselineEraser';
import { eraseStrokes } from '../../../src/domain/sketch/eraseStrokes';

const areaSize = { width: 500, height: 250 };

function createStroke(width, ...points) {
  return { color: 'black', width, points };
}

const line = createStroke(2, [0.1, 0.5], [0.9, 0.5]);
const dot = createStroke(2, [0.2, 0.2]);

it('removes a stroke that the eraser crosses between two samples', () => {
  const eraser = createStroke(10, [0.5, 0.1], [0.5, 0.9]);

  expect(eraseStrokes([line, dot], eraser, areaSize)).toEqual([dot]);
});

it('removes a stroke that is tapped between its points', () => {
  expect(eraseStrokes([line, dot], createStroke(10, [0.5, 0.52]), areaSize)).toEqual([dot]);
});

it('removes a tapped dot', () => {
  expect(eraseStrokes([line, dot], createStroke(10, [0.205, 0.2]), areaSize)).toEqual([line]);
});

it('keeps a stroke just beyond the radius of the eraser', () => {
  const eraser = createStroke(10, [0.1, 0.53], [0.9, 0.53]);

  expect(eraseStrokes([line], eraser, areaSize)).toEqual([line]);
});

it('removes the same strokes as a test of every pair of segments', () => {
  const fraction = fc.nat(1000).map(value => value / 1000);
  const stroke = fc
    .array(fc.tuple(fraction, fraction), { minLength: 1 })
    .map(points => createStroke(4.1, ...points));

  fc.assert(
    fc.property(fc.array(stroke), stroke, (strokes, eraser) => {
      expect(eraseStrokes(strokes, eraser, areaSize)).toEqual(
        eraseStrokesPairwise(strokes, eraser, areaSize),
      );
    }),
    { seed: 1 },
  );
});
