import { waitFor } from '@testing-library/react-native';
import { startNextPeriod } from '../../../src/redux/incidents/thunks';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { readPdfText } from '../../export/support/readPdf';
import { createPeriod } from '../../export/support/sampleForms';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp } from '../../support/renderApp';

/** Opens Incident Detail. `worksheets` holds the values of OP 1 by template code. */
export async function openIncident(worksheets = {}, { hasSecondPeriod = false } = {}) {
  const { store, services, incidentId, periodId } = await createIncidentFixture();
  for (const [templateCode, values] of Object.entries(worksheets)) {
    store.dispatch(setFieldValues(periodId, templateCode, values));
  }
  if (hasSecondPeriod) {
    await store.dispatch(startNextPeriod(incidentId, 'period-2', createPeriod(2)));
  }
  await store.dispatch(flushChanges());
  await renderApp(services);
  await pressControl(/^Warehouse Fire/);
  return services;
}

export async function waitForSharedFile({ shareFile, files }, shareCount = 1) {
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(shareCount));
  const [file] = shareFile.mock.lastCall;
  const content = files.cacheFiles.get(file.cachePath);
  const text = file.mimeType === 'application/pdf' ? await readPdfText(content) : String(content);
  return { ...file, text };
}
