import { startNextPeriodWithCopy } from '../../../src/redux/copyForward/thunks';
import { selectPeriods } from '../../../src/redux/incidents/selectors';
import { selectDrawing, selectFieldValues } from '../../../src/redux/worksheets/selectors';
import { setFieldValues, setSketchPng, setStrokes } from '../../../src/redux/worksheets/thunks';
import { createPeriodsFixture, restartApp } from './periodsFixture';
import { NIGHT_PERIOD } from '../support/storeFixture';

const RESOURCE = { 'resources.1.resource': 'Dozer' };
const REQUEST = { 'requests.1.request': 'Cots' };

function startPeriod({ store, incidentId }) {
  return store.dispatch(startNextPeriodWithCopy(incidentId, 'next-period', NIGHT_PERIOD));
}

it('stores the carried values of every worksheet in the new period', async () => {
  const fixture = await createPeriodsFixture('CW-A', [RESOURCE]);
  fixture.store.dispatch(setFieldValues(fixture.periodId, 'CS-L', REQUEST));

  await startPeriod(fixture);

  const { store } = await restartApp(fixture);
  expect(selectFieldValues(store.getState(), 'next-period', 'CW-A')).toEqual(RESOURCE);
  expect(selectFieldValues(store.getState(), 'next-period', 'CS-L')).toEqual(REQUEST);
});

it('copies a row once when it is called twice', async () => {
  const fixture = await createPeriodsFixture('CW-A', [RESOURCE]);

  await startPeriod(fixture);
  await startPeriod(fixture);

  expect(selectFieldValues(fixture.store.getState(), 'next-period', 'CW-A')).toEqual(RESOURCE);
});

it('copies a sketch from a period that is not loaded, without its PNG', async () => {
  const fixture = await createPeriodsFixture('CW-F', [{}, {}]);
  const strokes = [{ id: 'stroke-1', color: 'red', width: 2, points: [[0.5, 0.5]] }];
  const sketchKey = [fixture.periodId, 'CW-F', 'sketch.drawing'];
  fixture.store.dispatch(setStrokes(...sketchKey, strokes));
  const storedStrokes = selectDrawing(fixture.store.getState(), ...sketchKey).strokes;
  fixture.store.dispatch(setSketchPng(...sketchKey, storedStrokes, 'op1.png'));
  const restarted = await restartApp(fixture);

  await startPeriod(restarted);

  const drawing = selectDrawing(
    restarted.store.getState(),
    'next-period',
    'CW-F',
    'sketch.drawing',
  );
  expect(drawing).toEqual({ strokes, pngCache: null });
});

it('starts no period when the earlier ones cannot be read', async () => {
  const fixture = await restartApp(await createPeriodsFixture('CW-A', [RESOURCE, {}]));
  fixture.services.repository.failReads();

  await expect(startPeriod(fixture)).rejects.toThrow();

  expect(selectPeriods(fixture.store.getState(), fixture.incidentId)).toHaveLength(2);
});
