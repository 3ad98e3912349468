import { act, screen } from '@testing-library/react-native';
import { MAX_STROKE_COUNT } from '../../../src/domain/sketch/stroke';
import { pressControl } from '../../support/renderApp';
import { createDot, getPadProps, renderSketch } from './sketchFixture';

it('warns when a stroke reaches the limit', async () => {
  await renderSketch(MAX_STROKE_COUNT - 1);

  await act(async () => getPadProps().onDraw([createDot(MAX_STROKE_COUNT)]));

  expect(screen.getByText('Limit of 5,000 strokes reached')).toBeOnTheScreen();
});

it('adds no stroke past the limit', async () => {
  await renderSketch(MAX_STROKE_COUNT);

  await act(async () => getPadProps().onDraw([createDot(MAX_STROKE_COUNT)]));

  expect(getPadProps().strokes).toHaveLength(MAX_STROKE_COUNT);
});

it('captures two pixels per PDF point on Done', async () => {
  const { captureView } = await renderSketch(1);
  const { width, height } = getPadProps().view.viewport.contentSize;

  await pressControl('Done');
  await screen.findByRole('tab', { name: 'Form' });

  expect(captureView.mock.calls[0][1]).toEqual({ width: width * 2, height: height * 2 });
});

it('closes when the capture never settles', async () => {
  const { captureView } = await renderSketch(1);
  captureView.mockReturnValue(new Promise(() => {}));

  await pressControl('Done');

  expect(await screen.findByRole('tab', { name: 'Form' })).toBeOnTheScreen();
});
