import fc from 'fast-check';
import { createPageViewport } from '../../src/components/formPage/pageView';
import {
  createAnchor,
  getFitTransform,
  getVisibleRect,
  panContent,
  toContentPoint,
  zoomContent,
} from '../../src/components/zoomTransform';

// At this width, 1× is 0.5 dp per point and the page measures 306 by 396 dp.
const viewport = createPageViewport({ width: 322, height: 300 }, 8);
const fitTransform = getFitTransform(viewport);
const centerAnchor = createAnchor({ x: 161, y: 150 }, fitTransform);

it('fits the page between the margins at 1×', () => {
  expect(fitTransform).toEqual({ scale: 0.5, x: 8, y: 8 });
});

it('inverts a viewport point to PDF points', () => {
  expect(toContentPoint({ x: 100, y: 50 }, { scale: 2, x: -300, y: -150 })).toEqual({
    x: 200,
    y: 100,
  });
});

it('reports the part of the page that the viewport shows', () => {
  expect(getVisibleRect({ scale: 2, x: -300, y: -150 }, viewport)).toEqual({
    x: 150,
    y: 75,
    w: 161,
    h: 150,
  });
});

describe('zoomContent', () => {
  it('keeps the page point under the fingers in position', () => {
    const focalPoint = { x: 208, y: 108 };

    const transform = zoomContent(createAnchor(focalPoint, fitTransform), 1.5, viewport);

    expect(toContentPoint(focalPoint, transform)).toEqual({ x: 400, y: 200 });
  });

  it('stops at 4×', () => {
    expect(zoomContent(centerAnchor, 10, viewport).scale).toBe(2);
  });

  it('stops at 1×', () => {
    expect(zoomContent(centerAnchor, 0.1, viewport)).toEqual(fitTransform);
  });
});

describe('panContent', () => {
  const zoomedTransform = { scale: 1, x: -100, y: -100 };

  it('moves the page with the finger', () => {
    expect(panContent(zoomedTransform, { x: 30, y: -40 }, viewport)).toEqual({
      scale: 1,
      x: -70,
      y: -140,
    });
  });

  it('stops at the bottom right margin', () => {
    const { x, y } = panContent(zoomedTransform, { x: -5000, y: -5000 }, viewport);

    expect({ right: x + 612, bottom: y + 792 }).toEqual({ right: 314, bottom: 292 });
  });

  it('keeps a page that fits in the viewport centered', () => {
    const tallViewport = { ...viewport, height: 600 };

    expect(panContent(fitTransform, { x: 50, y: -50 }, tallViewport)).toEqual({
      scale: 0.5,
      x: 8,
      y: 102,
    });
  });
});

it('never shows more than the margin beside the page after any gestures', () => {
  const point = fc.record({
    x: fc.integer({ min: -900, max: 900 }),
    y: fc.integer({ min: -900, max: 900 }),
  });
  const gesture = fc.record({
    factor: fc.double({ min: 0.1, max: 8, noNaN: true }),
    focalPoint: point,
    delta: point,
  });

  fc.assert(
    fc.property(fc.array(gesture), gestures => {
      const { x, y, scale } = gestures.reduce(
        (transform, { factor, focalPoint, delta }) =>
          zoomContent(
            createAnchor(focalPoint, panContent(transform, delta, viewport)),
            transform.scale * factor,
            viewport,
          ),
        fitTransform,
      );

      const gaps = [x, y, viewport.width - x - 612 * scale, viewport.height - y - 792 * scale];
      expect(Math.max(...gaps)).toBeLessThan(viewport.margin + 0.001);
    }),
    { seed: 1 },
  );
});
