import { statSync } from 'node:fs';
import { startMaintenance } from '../../src/redux/maintenance';
import { flushChanges } from '../../src/redux/records/editThunks';
import { setFieldValues } from '../../src/redux/worksheets/thunks';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { createDatabasePath, findFilesContaining } from '../storage/support/databaseFiles';
import { createFakeServices } from '../support/fakeServices';
import { createIncidentFixture } from '../support/incidentFixture';

let databasePath, services, store, periodId;

async function saveOwnerName(name) {
  store.dispatch(setFieldValues(periodId, 'CW-F', { 'closeout.releasedTo': name }));
  await store.dispatch(flushChanges());
}

async function setAppActivity(isActive) {
  services.systemEvents.emitAppActivity(isActive);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  databasePath = createDatabasePath();
  services = createFakeServices(await openSqliteRepository(openLibsqlConnection(databasePath)));
  ({ store, periodId } = await createIncidentFixture(services));
  startMaintenance(store, services.systemEvents);
  await saveOwnerName('Marisol Quintero');
});

it('leaves nothing in the WAL when the app leaves the foreground', async () => {
  await setAppActivity(false);

  expect(statSync(`${databasePath}-wal`).size).toBe(0);
});

it('leaves erased text in no file when the app leaves the foreground', async () => {
  await saveOwnerName('');

  await setAppActivity(false);

  expect(findFilesContaining(databasePath, 'Marisol Quintero')).toEqual([]);
});

it.each([
  [5, 1],
  [31, 0],
])(
  'after %d minutes in the background, the cached export count is %d',
  async (minuteCount, expectedCount) => {
    await services.files.writeCacheFile('exports/incident-1/package.pdf', '', 'utf8');
    await setAppActivity(false);
    jest.advanceTimersByTime(minuteCount * 60_000);

    await setAppActivity(true);

    expect(services.files.cacheFiles.size).toBe(expectedCount);
  },
);
