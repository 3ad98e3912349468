import { appendSample } from '../../../src/screens/sketch/strokeSampling';

const areaSize = { width: 400, height: 200 };

it('stores a sample as fractions of the area', () => {
  expect(appendSample([], { x: 100, y: 100 }, areaSize, 2)).toEqual([[0.25, 0.5]]);
});

it('starts no stroke outside the area', () => {
  expect(appendSample([], { x: 100, y: -5 }, areaSize, 2)).toEqual([]);
});

it('clamps a stroke that leaves the area to its edge', () => {
  expect(appendSample([[0.5, 0.5]], { x: 900, y: 100 }, areaSize, 2).at(-1)).toEqual([1, 0.5]);
});

it('skips a sample within minDistance of the last point', () => {
  expect(appendSample([[0.5, 0.5]], { x: 201, y: 100 }, areaSize, 2)).toHaveLength(1);
});
