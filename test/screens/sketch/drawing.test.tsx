import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';
import SketchPad from '../../../src/screens/sketch/components/SketchPad';
import { pressControl } from '../../support/renderApp';
import { getPadProps, renderSketch } from './sketchFixture';

function layOutPad(width, height) {
  fireEvent(screen.getByTestId('sketch-pad'), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

/** The paper spans the pad's width of 360 dp, is centered on y = 400, and does not reach y = 10. */
async function renderPad() {
  const fixture = await renderSketch(0);
  layOutPad(360, 800);
  return fixture;
}

function emitTouch(handlerName, [x, y] = [0, 0]) {
  const { gesture } = screen.UNSAFE_getByType(SketchPad).findByType(GestureDetector).props;
  const event = { changedTouches: [{ id: 1, x, y }], pointerType: PointerType.TOUCH };
  act(() => gesture.handlers[handlerName](event));
}

function startStroke(firstPoint, ...laterPoints) {
  emitTouch('onTouchesDown', firstPoint);
  laterPoints.forEach(point => emitTouch('onTouchesMove', point));
}

function drawStroke(...points) {
  startStroke(...points);
  emitTouch('onTouchesUp');
}

afterEach(() => jest.restoreAllMocks());

it('stores a stroke in progress when the app becomes inactive', async () => {
  const { systemEvents, readStoredDrawing } = await renderPad();
  startStroke([100, 400], [200, 400]);

  await act(async () => systemEvents.emitAppActivity(false));

  expect((await readStoredDrawing()).strokes).toHaveLength(1);
});

it('ends and keeps a stroke in progress when the pad changes width', async () => {
  await renderPad();
  startStroke([100, 400], [200, 400]);

  layOutPad(640, 300);
  emitTouch('onTouchesMove', [300, 100]);

  expect(getPadProps().strokes.map(({ points }) => points.length)).toEqual([2]);
});

it('skips a sample within 2 dp of the previous one', async () => {
  await renderPad();

  drawStroke([100, 400], [101, 400]);

  expect(getPadProps().strokes[0].points).toHaveLength(1);
});

it('erases nothing along the edge while the finger is off the paper', async () => {
  await renderPad();
  drawStroke([180, 400], [180, 10]);
  await pressControl('Eraser');

  drawStroke([40, 400], [40, 10], [320, 10]);

  expect(getPadProps().strokes).toHaveLength(1);
});

it('undoes both strokes of a touch that left the paper and returned', async () => {
  await renderPad();
  drawStroke([40, 400], [40, 10], [320, 10], [320, 400]);
  expect(getPadProps().strokes).toHaveLength(2);

  await pressControl('Undo');

  expect(getPadProps().strokes).toEqual([]);
});

it('sizes the layer of a stroke in progress to that stroke', async () => {
  await renderPad();

  startStroke([100, 400], [150, 400]);

  expect(screen.getByTestId('live-stroke')).toHaveStyle({
    left: 96,
    top: 384,
    width: 64,
    height: 32,
  });
});

it("keeps the pad out of Android's Back gesture area", async () => {
  await renderPad();

  jest.replaceProperty(Platform, 'OS', 'android');
  layOutPad(326, 800);

  const container = screen.UNSAFE_getByType(SketchPad).parent;
  expect(StyleSheet.flatten(container.props.style).marginHorizontal).toBeGreaterThanOrEqual(30);
});
