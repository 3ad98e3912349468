import { writeExportFile } from '../../../src/export/exportFile';
import { deleteIncident } from '../../../src/redux/incidents/thunks';
import { exportChecklist, exportLogText, exportWorksheet } from '../../../src/redux/share/thunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { readPdfText } from '../../export/support/readPdf';
import { advanceTimersAutomatically } from '../../support/clock';
import { createIncidentFixture } from '../../support/incidentFixture';

const MONITOR = { signal: new AbortController().signal, onProgress: () => {} };

async function writeExport({ store, services }, thunk) {
  return writeExportFile(await store.dispatch(thunk), services.files, MONITOR);
}

async function readExportedText(fixture, thunk) {
  const { sharedFile } = await writeExport(fixture, thunk);
  return readPdfText(fixture.services.files.cacheFiles.get(sharedFile.cachePath));
}

beforeAll(advanceTimersAutomatically);

it('exports a value that could not be saved', async () => {
  const fixture = await createIncidentFixture();
  const { store, services, periodId } = fixture;
  services.repository.failWrites();
  store.dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': '410 Dock Street' }));

  const text = await readExportedText(fixture, exportWorksheet(periodId, 'CW-F'));

  expect(text).toContain('410 Dock Street');
});

it.each(['checklist', 'ics214'])('exports the %s of an untouched checklist', async kind => {
  const fixture = await createIncidentFixture();

  const text = await readExportedText(fixture, exportChecklist(fixture.periodId, 'LNO', kind));

  expect(text).toContain('Liaison Officer');
});

it('rejects with stage writeText when the text log cannot be written', async () => {
  const { store, services, periodId } = await createIncidentFixture();
  services.files.writeCacheFile.mockRejectedValue(new Error('ENOENT'));

  const result = writeExport({ store, services }, exportLogText(periodId, 'IC'));

  await expect(result).rejects.toMatchObject({ stage: 'writeText' });
});

it('deletes the cached exports with their incident', async () => {
  const { store, services, incidentId, periodId } = await createIncidentFixture();
  await writeExport({ store, services }, exportWorksheet(periodId, 'CW-F'));
  await writeExport({ store, services }, exportLogText(periodId, 'IC'));
  expect(services.files.cacheFiles.size).toBe(2);

  await store.dispatch(deleteIncident(incidentId));

  expect(services.files.cacheFiles.size).toBe(0);
});
