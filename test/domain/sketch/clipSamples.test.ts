import { clipSamples } from '../../../src/domain/sketch/clipSamples';

const areaSize = { width: 400, height: 200 };
const wholeArea = { x: -50, y: -50, w: 500, h: 300 };

/** Takes and returns points as in an SVG polyline: "10,20 30,40". */
function clipPolyline(polyline, visibleRect = wholeArea) {
  const samples = polyline
    .split(' ')
    .map(pair => pair.split(',').map(Number))
    .map(([x, y]) => ({ x, y }));
  return clipSamples(samples, areaSize, visibleRect).map(points => points.join(' '));
}

it('stores a sample as fractions of the area', () => {
  expect(clipPolyline('100,100')).toEqual(['0.25,0.5']);
});

it('returns no stroke for a touch that stays outside the area', () => {
  expect(clipPolyline('100,-5 300,-5')).toEqual([]);
});

it('ends the stroke where the touch leaves the area', () => {
  expect(clipPolyline('200,100 420,100 420,180')).toEqual(['0.5,0.5 1,0.5']);
});

it('starts another stroke where the touch returns', () => {
  expect(clipPolyline('200,100 420,100 420,150 200,150')).toEqual([
    '0.5,0.5 1,0.5',
    '1,0.75 0.5,0.75',
  ]);
});

it('keeps a line that crosses the whole area between two samples', () => {
  expect(clipPolyline('-10,100 410,100')).toEqual(['0,0.5 1,0.5']);
});

it('ends the stroke at the edge of a zoomed pad', () => {
  expect(clipPolyline('100,50 100,180', { x: 0, y: 0, w: 200, h: 100 })).toEqual([
    '0.25,0.25 0.25,0.5',
  ]);
});
