import { waitFor } from '@testing-library/react-native';
import { flushChanges } from '../../../src/redux/periodContent/thunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp } from '../../support/renderApp';

export const EXPORT_TIMEOUT = { timeout: 30_000 };

/** Opens Incident Detail. `worksheets` holds the stored values by template code. */
export async function openIncident(worksheets = {}) {
  const { store, services, periodId } = await createIncidentFixture();
  for (const [templateCode, values] of Object.entries(worksheets)) {
    store.dispatch(setFieldValues(periodId, templateCode, values));
  }
  await store.dispatch(flushChanges());
  await renderApp(services);
  await pressControl(/^Warehouse Fire/);
  return services;
}

export async function waitForSharedFile({ shareFile, files }, shareCount = 1) {
  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(shareCount), EXPORT_TIMEOUT);
  const [file] = shareFile.mock.lastCall;
  return { ...file, bytes: files.cacheFiles.get(file.cachePath) };
}
