import { getVisibleRect, getZoom, toContentPoint } from '../../../src/components/zoomTransform';
import { createPadView, pinchPad, resizePad, zoomPad } from '../../../src/screens/sketch/padView';

const areaSize = { width: 540, height: 270 };
const portraitSize = { width: 270, height: 500 };
const fitView = createPadView(areaSize, { width: 1080, height: 540 });
const focalPoint = { x: 300, y: 200 };

function pinchFitView(startRadius, endRadius) {
  const getPoints = radius =>
    [-radius, radius].map(dx => ({ ...focalPoint, x: focalPoint.x + dx }));
  return pinchPad(fitView, getPoints(startRadius), getPoints(endRadius));
}

it('centers the whole area in a portrait pad', () => {
  expect(createPadView(areaSize, portraitSize).transform).toEqual({ scale: 0.5, x: 0, y: 182.5 });
});

it('centers the whole area in a wide pad', () => {
  expect(createPadView(areaSize, { width: 740, height: 270 }).transform).toEqual({
    scale: 1,
    x: 100,
    y: 0,
  });
});

it('keeps the point between the fingers fixed', () => {
  expect(toContentPoint(focalPoint, pinchFitView(50, 100).transform)).toEqual({ x: 150, y: 100 });
});

it.each([
  [10, 200, 4],
  [200, 10, 1],
])('limits a pinch from radius %d to %d at zoom %d', (startRadius, endRadius, expectedZoom) => {
  expect(getZoom(pinchFitView(startRadius, endRadius))).toBe(expectedZoom);
});

it('stops panning at the edges of the area', () => {
  const endPoint = { x: -5000, y: -5000 };

  const view = pinchPad(zoomPad(fitView, 2), [focalPoint, focalPoint], [endPoint, endPoint]);

  expect(getVisibleRect(view.transform, view.viewport)).toEqual({ x: 270, y: 135, w: 270, h: 135 });
});

it('keeps the zoom through a rotation', () => {
  expect(getZoom(resizePad(zoomPad(fitView, 2), portraitSize))).toBe(2);
});
