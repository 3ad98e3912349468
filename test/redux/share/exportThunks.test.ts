import { deleteIncident } from '../../../src/redux/incidents/thunks';
import {
  exportChecklist,
  exportLogText,
  exportWorksheet,
} from '../../../src/redux/share/exportThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { readPdfText } from '../../export/support/readPdf';
import { advanceTimersAutomatically } from '../../support/clock';
import { createIncidentFixture } from '../../support/incidentFixture';

const MONITOR = { signal: new AbortController().signal, onProgress: () => {} };

async function readExportedText({ store, services }, thunk) {
  const { file } = await store.dispatch(thunk);
  return readPdfText(services.files.cacheFiles.get(file.cachePath));
}

beforeAll(advanceTimersAutomatically);

it('exports a value that could not be saved', async () => {
  const fixture = await createIncidentFixture();
  const { store, services, periodId } = fixture;
  services.repository.failWrites();
  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': '410 Dock Street' }));

  const text = await readExportedText(fixture, exportWorksheet(periodId, 'CW-F', MONITOR));

  expect(text).toContain('410 Dock Street');
});

it.each(['checklist', 'ics214'])('exports the %s of an untouched checklist', async kind => {
  const fixture = await createIncidentFixture();

  const text = await readExportedText(
    fixture,
    exportChecklist(fixture.periodId, 'LNO', kind, MONITOR),
  );

  expect(text).toContain('Liaison Officer');
});

it('reports a failed write of the text log apart from that of a PDF', async () => {
  const { store, services, periodId } = await createIncidentFixture();
  services.files.writeCacheFile.mockRejectedValue(new Error('ENOENT'));

  const result = store.dispatch(exportLogText(periodId, 'IC'));

  await expect(result).rejects.toMatchObject({ stage: 'writeText' });
});

it('leaves no export behind when the incident is deleted', async () => {
  const { store, services, incidentId, periodId } = await createIncidentFixture();
  await store.dispatch(exportWorksheet(periodId, 'CW-F', MONITOR));
  await store.dispatch(exportLogText(periodId, 'IC'));
  expect(services.files.cacheFiles.size).toBe(2);

  await store.dispatch(deleteIncident(incidentId));

  expect(services.files.cacheFiles.size).toBe(0);
});
