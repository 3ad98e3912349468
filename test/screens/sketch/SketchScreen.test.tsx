import { act, screen } from '@testing-library/react-native';
import { MAX_STROKE_COUNT } from '../../../src/domain/sketch/stroke';
import { flushChanges } from '../../../src/redux/periodContent/thunks';
import { setStrokes } from '../../../src/redux/worksheets/thunks';
import SketchPad from '../../../src/screens/sketch/components/SketchPad';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp } from '../../support/renderApp';
import { tapField } from '../worksheet/renderWorksheet';

const DOT = { color: 'red', width: 2, points: [[0.5, 0.5]] };

async function renderSketch(strokeCount: number) {
  const { services, store, periodId } = await createIncidentFixture();
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch.drawing', Array(strokeCount).fill(DOT)));
  await store.dispatch(flushChanges());
  await renderApp(services);
  await pressControl(/^Warehouse Fire/);
  await pressControl(/, CW-F,/);
  await screen.findByRole('img', { busy: false });
  await tapField('sketch.drawing');
  await screen.findByRole('button', { name: 'Eraser' });
  return services;
}

/** Gestures do not run under Jest, so the tests use the pad's props. */
function getPadProps() {
  return screen.UNSAFE_getByType(SketchPad).props;
}

it('warns when a stroke reaches the limit', async () => {
  await renderSketch(MAX_STROKE_COUNT - 1);

  await act(async () => getPadProps().onStroke(DOT));

  expect(screen.getByText('Limit of 5,000 strokes reached')).toBeOnTheScreen();
});

it('adds no stroke past the limit', async () => {
  await renderSketch(MAX_STROKE_COUNT);

  await act(async () => getPadProps().onStroke(DOT));

  expect(getPadProps().strokes).toHaveLength(MAX_STROKE_COUNT);
});

it('captures two pixels per PDF point on Done', async () => {
  const { captureView } = await renderSketch(1);
  const { width, height } = getPadProps().areaSize;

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
