import { loadImage } from '@napi-rs/canvas';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getErrorLines } from '../../../src/services/errorLog';
import { pressControl, pressSystemBack } from '../../support/renderApp';
import { createDot, getPadProps, renderSketch } from './sketchFixture';

let fixture;

/** Advances past the capture's delay, but neither to its timeout nor to the autosave debounce. */
function advancePastCaptureDelay() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

function querySketchScreen() {
  return screen.queryByRole('button', { name: 'Eraser' });
}

function queryWorksheetScreen() {
  return screen.queryByRole('tab', { name: 'Form' });
}

beforeEach(async () => {
  fixture = await renderSketch(0);
  await act(async () => getPadProps().onDraw([createDot(0)]));
});

it('stores a stroke that was drawn just before', async () => {
  await pressSystemBack(fixture);
  await advancePastCaptureDelay();

  expect(await fixture.readStoredDrawing()).toMatchObject({ strokes: [createDot(0)] });
});

it('stores a PNG of two pixels per PDF point', async () => {
  const { width, height } = getPadProps().view.viewport.contentSize;

  await pressSystemBack(fixture);
  await advancePastCaptureDelay();

  const { pngCache } = await fixture.readStoredDrawing();
  const image = await loadImage(fixture.files.cacheFiles.get(pngCache));
  expect([image.width, image.height]).toEqual([width * 2, height * 2]);
});

it('stays open until the capture finishes', async () => {
  let finishCapture;
  fixture.captureView.mockReturnValue(new Promise(resolve => (finishCapture = resolve)));

  await pressSystemBack(fixture);
  await advancePastCaptureDelay();
  expect(querySketchScreen()).toBeOnTheScreen();

  await act(async () => finishCapture(''));
  expect(queryWorksheetScreen()).toBeOnTheScreen();
});

it('closes only the sketch for a second press during the capture', async () => {
  await pressSystemBack(fixture);
  await pressSystemBack(fixture);
  await advancePastCaptureDelay();

  expect(queryWorksheetScreen()).toBeOnTheScreen();
});

it('closes when the capture never settles', async () => {
  fixture.captureView.mockReturnValue(new Promise(() => {}));

  await pressSystemBack(fixture);

  await waitFor(() => expect(queryWorksheetScreen()).toBeOnTheScreen());
});

describe('when the capture fails', () => {
  beforeEach(async () => {
    fixture.captureView.mockRejectedValue(new Error('Failed to snapshot view'));
    await pressSystemBack(fixture);
    await advancePastCaptureDelay();
  });

  it('closes without waiting for the timeout', () => {
    expect(queryWorksheetScreen()).toBeOnTheScreen();
  });

  it('logs the error', () => {
    expect(getErrorLines().at(-1)).toContain('captureSketch');
  });

  it('stores the strokes without a PNG', async () => {
    expect(await fixture.readStoredDrawing()).toEqual({ strokes: [createDot(0)], pngCache: null });
  });
});

describe('while the Clear confirmation is open', () => {
  beforeEach(() => pressControl('Clear'));

  it('closes only the confirmation', async () => {
    await pressSystemBack(fixture);
    await advancePastCaptureDelay();

    expect(screen.queryByText('Clear the sketch?')).toBeNull();
    expect(querySketchScreen()).toBeOnTheScreen();
  });

  it('leaves with the strokes intact on the second press', async () => {
    await pressSystemBack(fixture);
    await pressSystemBack(fixture);
    await advancePastCaptureDelay();

    expect(queryWorksheetScreen()).toBeOnTheScreen();
    expect(await fixture.readStoredDrawing()).toMatchObject({ strokes: [createDot(0)] });
  });
});
