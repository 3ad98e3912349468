import { screen } from '@testing-library/react-native';
import { getDrawing } from '../../../src/domain/records/strokeRecords';
import { createIncidentData } from '../../../src/domain/records/incidentData';
import { selectPeriods } from '../../../src/redux/incidents/selectors';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { setStrokes } from '../../../src/redux/worksheets/thunks';
import SketchPad from '../../../src/screens/sketch/components/SketchPad';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp } from '../../support/renderApp';
import { tapField } from '../worksheet/renderWorksheet';

export function createDot(index: number) {
  return { id: `dot-${index}`, color: 'red', width: 2, points: [[0.5, 0.5]] };
}

/** Starts the app and opens the CW-F sketch, which holds `strokeCount` dots and no PNG. */
export async function renderSketch(strokeCount: number) {
  const { services, store, incidentId, periodId } = await createIncidentFixture();
  const strokes = Array.from({ length: strokeCount }, (_stroke, index) => createDot(index));
  store.dispatch(setStrokes(periodId, 'CW-F', 'sketch.drawing', strokes));
  await store.dispatch(flushChanges());
  await renderApp(services);
  await pressControl(/^Warehouse Fire/);
  await pressControl(/, CW-F,/);
  await screen.findByRole('img', { busy: false });
  await tapField('sketch.drawing');
  await screen.findByRole('button', { name: 'Eraser' });

  async function readStoredDrawing() {
    const records = [
      ...(await services.repository.readRecords([periodId])),
      ...(await services.repository.readStrokes(periodId)),
    ];
    const data = createIncidentData(selectPeriods(store.getState(), incidentId), records);
    return getDrawing(data, { periodId, templateCode: 'CW-F', fieldId: 'sketch.drawing' });
  }

  return { ...services, readStoredDrawing };
}

/** Gestures do not run under Jest, so the tests use the pad's props. */
export function getPadProps() {
  return screen.UNSAFE_getByType(SketchPad).props;
}
