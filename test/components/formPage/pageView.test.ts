import {
  isRectVisible,
  applyFocus,
  createPageView,
  createPageViewport,
  moveView,
  resizeView,
  stepZoom,
  toggleZoom,
  turnPage,
} from '../../../src/components/formPage/pageView';
import { getZoom } from '../../../src/components/zoomTransform';

const viewport = createPageViewport({ width: 390, height: 600 }, 8);
const keyboardViewport = { ...viewport, height: 120 };
const fitView = createPageView(viewport);
const center = { x: 195, y: 300 };
const rect = { page: 1, x: 400, y: 700, w: 90, h: 18 };

function isShown(view) {
  return isRectVisible(rect, view.transform, view.viewport);
}

describe('applyFocus', () => {
  it('zooms a small box until a 7 pt label measures 12 dp', () => {
    expect(applyFocus(fitView, { rect, mode: 'zoom' }).transform.scale * 7).toBeCloseTo(12);
  });

  it('zooms a full-width box only as far as it fits', () => {
    const view = applyFocus(fitView, { rect: { ...rect, x: 36, w: 540 }, mode: 'zoom' });

    expect(view.transform.scale * 540).toBeCloseTo(374);
  });

  it('does not zoom on a tablet', () => {
    const tabletView = createPageView(createPageViewport({ width: 820, height: 900 }, 8));

    expect(getZoom(applyFocus(tabletView, { rect, mode: 'zoom' }))).toBe(1);
  });

  it('turns to the page of the box', () => {
    expect(applyFocus(fitView, { rect: { ...rect, page: 3 }, mode: 'scroll' }).page).toBe(3);
  });

  it('keeps the zoom for a scroll request', () => {
    expect(getZoom(applyFocus(fitView, { rect, mode: 'scroll' }))).toBe(1);
  });

  it('does not move for a box that is already in view', () => {
    const view = applyFocus(fitView, { rect, mode: 'follow' });

    const nextView = applyFocus(view, { rect: { ...rect, y: 682 }, mode: 'follow' });

    expect(nextView.transform).toEqual(view.transform);
  });

  it('restores the earlier zoom when editing ends', () => {
    const firstView = applyFocus(fitView, { rect, mode: 'follow' });
    const secondView = applyFocus(firstView, { rect: { ...rect, y: 200 }, mode: 'follow' });

    expect(getZoom(applyFocus(secondView, null))).toBe(1);
  });
});

describe('resizeView', () => {
  const pannedTransform = { scale: 2, x: 0, y: 0 };

  it('keeps the edited box visible when the keyboard opens', () => {
    const view = applyFocus(fitView, { rect, mode: 'follow' });

    expect(isShown(resizeView(view, keyboardViewport))).toBe(true);
  });

  it('returns to the edited box after the user has panned away', () => {
    const view = moveView(
      applyFocus(fitView, { rect, mode: 'follow' }),
      pannedTransform,
      'gesture',
    );

    expect(isShown(resizeView(view, keyboardViewport))).toBe(true);
  });

  it('does not return to a search target after the user has panned away', () => {
    const view = moveView(applyFocus(fitView, { rect, mode: 'zoom' }), pannedTransform, 'gesture');

    expect(resizeView(view, keyboardViewport).transform).toEqual(pannedTransform);
  });

  it('keeps the zoom through a rotation', () => {
    const view = resizeView(
      stepZoom(fitView, 1),
      createPageViewport({ width: 844, height: 390 }, 0),
    );

    expect(getZoom(view)).toBe(2);
  });
});

describe('controls', () => {
  const zoomedView = toggleZoom(fitView, center);

  it('zooms in on a double tap at 1×', () => {
    expect(getZoom(zoomedView)).toBe(2.5);
  });

  it('returns to 1× on a double tap when zoomed', () => {
    expect(getZoom(toggleZoom(zoomedView, center))).toBe(1);
  });

  it.each([
    [1, 3],
    [-1, 2],
  ] as const)('steps by %i from 2.5× to %i×', (direction, expectedZoom) => {
    expect(getZoom(stepZoom(zoomedView, direction))).toBe(expectedZoom);
  });

  it('shows a new page from its top at 1×', () => {
    expect(turnPage(zoomedView, 2)).toMatchObject({ page: 2, transform: fitView.transform });
  });
});
