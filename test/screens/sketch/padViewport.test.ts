import { applyPinch, getPadViewport, toAreaPoint } from '../../../src/screens/sketch/padViewport';

const areaSize = { width: 540, height: 270 };
const padSize = { width: 1080, height: 540 };
const initialZoom = { factor: 1, center: { x: 270, y: 135 } };

function pinchAt({ x, y }, startRadius, endRadius) {
  const getPoints = radius => [
    { x: x - radius, y },
    { x: x + radius, y },
  ];
  const viewport = getPadViewport(initialZoom, areaSize, padSize);
  return applyPinch(initialZoom, viewport, getPoints(startRadius), getPoints(endRadius));
}

it('centers the whole area in a portrait pad', () => {
  const viewport = getPadViewport(initialZoom, areaSize, { width: 270, height: 500 });

  expect(viewport).toEqual({ scale: 0.5, visibleRect: { x: 0, y: -365, w: 540, h: 1000 } });
});

it('keeps the point between the fingers fixed', () => {
  const focalPoint = { x: 300, y: 200 };

  const zoom = pinchAt(focalPoint, 50, 100);

  expect(toAreaPoint(focalPoint, getPadViewport(zoom, areaSize, padSize))).toEqual({
    x: 150,
    y: 100,
  });
});

it.each([
  [10, 200, 4],
  [200, 10, 1],
])('limits a pinch from radius %d to %d at zoom %d', (startRadius, endRadius, expectedFactor) => {
  expect(pinchAt({ x: 300, y: 200 }, startRadius, endRadius).factor).toBe(expectedFactor);
});

it('stops panning at the edges of the area', () => {
  const zoom = { factor: 2, center: { x: -900, y: 900 } };

  const { visibleRect } = getPadViewport(zoom, areaSize, padSize);

  expect(visibleRect).toEqual({ x: 0, y: 135, w: 270, h: 135 });
});
