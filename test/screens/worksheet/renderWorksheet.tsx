import { act, screen } from '@testing-library/react-native';
import FormPageViewer from '../../../src/components/formPage/FormPageViewer';
import { findPrintedField } from '../../../src/domain/fields/templateFields';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp } from '../../support/renderApp';

/** Starts the app and opens a worksheet that holds `values`, in its Form view. */
export async function renderWorksheet(templateCode, values = {}) {
  const { services, store, periodId } = await createIncidentFixture();
  store.dispatch(setFieldValues(periodId, templateCode, values));
  await store.dispatch(flushChanges());
  await renderApp(services);
  await pressControl(/^Warehouse Fire/);
  await pressControl(new RegExp(`, ${templateCode},`));
  await screen.findByRole('img', { name: /page 1/, busy: false });
  return services;
}

/** Gestures do not run under Jest, so this enters at the viewer's hit test. */
export async function tapPage({ page, x, y, w, h }) {
  const { findTapTarget } = screen.UNSAFE_getByType(FormPageViewer).props;
  await act(async () =>
    findTapTarget({ page, x: x + w / 2, y: y + h / 2, tolerance: 0 }).activate(),
  );
}

export function tapField(fieldId) {
  const { page, cell } = findPrintedField(
    screen.UNSAFE_getByType(FormPageViewer).props.template,
    fieldId,
  )!;
  return tapPage({ page, ...cell });
}
