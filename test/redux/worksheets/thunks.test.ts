import { selectDrawing, selectWorksheetEntry } from '../../../src/redux/worksheets/selectors';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { setFieldValues, setSketchPng, setStrokes } from '../../../src/redux/worksheets/thunks';
import { OTHER_STROKE, STROKE } from '../../storage/support/builders';
import { createIncidentFixture } from '../../support/incidentFixture';

const strokes = [STROKE];
let services, store, periodId;

beforeEach(async () => {
  ({ services, store, periodId } = await createIncidentFixture());
});

afterEach(() => store.dispatch(flushChanges()));

function getDrawing() {
  return selectDrawing(store.getState(), periodId, 'CW-F', 'sketch');
}

it('writes nothing for a value that is already stored', async () => {
  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': '400 Elm St' }));
  await store.dispatch(flushChanges());

  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': '400 Elm St' }));

  expect(store.getSaveStatus()).toBe('saved');
});

it.each([
  ['CW-F', 'sizeUp.address', '400 Elm St'],
  ['CW-F', 'assignments.1.unit', 'E4'],
  ['CW-F', 'strategy.declared', '1400'],
  ['PAR', 'units.1.unit', 'E4'],
  ['PAR', 'rounds.1.calledAt', '1400'],
  ['PAR', 'setup.clockStartedAt', '1400'],
])('starts %s with %s and returns to notStarted when that is cleared', (code, fieldId, text) => {
  const statuses = [text, ' '].map(value => {
    store.dispatch(setFieldValues(periodId, code, { [fieldId]: value }));
    return selectWorksheetEntry(store.getState(), periodId, code).status;
  });

  expect(statuses).toEqual(['inProgress', 'notStarted']);
});

it('drops the PNG path after a later stroke', () => {
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', strokes));
  store.dispatch(setSketchPng(periodId, 'CW-F', 'sketch', getDrawing().strokes, 'sketch.png'));

  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', [...strokes, OTHER_STROKE]));

  expect(getDrawing().pngCache).toBeNull();
});

it('stores the PNG path of the current strokes', () => {
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', strokes));

  store.dispatch(setSketchPng(periodId, 'CW-F', 'sketch', getDrawing().strokes, 'sketch.png'));

  expect(getDrawing().pngCache).toBe('sketch.png');
});

it('drops the PNG path when a stroke was drawn during the capture', () => {
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', strokes));
  const capturedStrokes = getDrawing().strokes;
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', [...strokes, OTHER_STROKE]));

  store.dispatch(setSketchPng(periodId, 'CW-F', 'sketch', capturedStrokes, 'sketch.png'));

  expect(getDrawing().pngCache).toBeNull();
});

it('keeps the identity of a drawing when a field changes', () => {
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', strokes));
  const drawing = getDrawing();

  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': '400 Elm St' }));

  expect(getDrawing()).toBe(drawing);
});

it('deletes the cached PNG of a cleared sketch', async () => {
  const pngPath = 'sketches/incident-1/op1/CW-F-sketch/capture.png';
  await services.files.writeCacheFile(pngPath, '', 'base64');
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', strokes));
  store.dispatch(setSketchPng(periodId, 'CW-F', 'sketch', getDrawing().strokes, pngPath));

  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', []));

  expect(services.files.cacheFiles.size).toBe(0);
});
