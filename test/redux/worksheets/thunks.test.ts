import { selectDrawing, selectWorksheetEntry } from '../../../src/redux/periodContent/selectors';
import { flushChanges } from '../../../src/redux/records/editThunks';
import {
  openWorksheet,
  setFieldValues,
  setSketchPng,
  setStrokes,
} from '../../../src/redux/worksheets/thunks';
import { OTHER_STROKE, STROKE } from '../../storage/support/builders';
import { createIncidentFixture } from '../../support/incidentFixture';

const strokes = [STROKE];
let store, periodId;

beforeEach(async () => {
  ({ store, periodId } = await createIncidentFixture());
});

afterEach(() => store.dispatch(flushChanges()));

function getDrawing() {
  return selectDrawing(store.getState(), periodId, 'CW-F', 'sketch');
}

it('creates an entry with status notStarted when a worksheet first opens', () => {
  store.dispatch(openWorksheet(periodId, 'CW-F'));

  expect(selectWorksheetEntry(store.getState(), periodId, 'CW-F').status).toBe('notStarted');
});

it('writes nothing when a worksheet opens again', async () => {
  store.dispatch(openWorksheet(periodId, 'CW-F'));
  await store.dispatch(flushChanges());

  store.dispatch(openWorksheet(periodId, 'CW-F'));

  expect(store.getSaveStatus()).toBe('saved');
});

it('ignores a patch without fields', () => {
  store.dispatch(setFieldValues(periodId, 'CW-F', {}));

  expect(selectWorksheetEntry(store.getState(), periodId, 'CW-F')).toBeUndefined();
});

it('stores the PNG path of the current strokes', () => {
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', strokes));

  store.dispatch(setSketchPng(periodId, 'CW-F', 'sketch', strokes, 'sketch.png'));

  expect(getDrawing().pngCache).toBe('sketch.png');
});

it('drops the PNG path when a stroke was drawn during the capture', () => {
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', strokes));
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', [...strokes, OTHER_STROKE]));

  store.dispatch(setSketchPng(periodId, 'CW-F', 'sketch', strokes, 'sketch.png'));

  expect(getDrawing().pngCache).toBeNull();
});

it('keeps the identity of a drawing when a field changes', () => {
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch', strokes));
  const drawing = getDrawing();

  store.dispatch(setFieldValues(periodId, 'CW-F', { address: '400 Elm St' }));

  expect(getDrawing()).toBe(drawing);
});
