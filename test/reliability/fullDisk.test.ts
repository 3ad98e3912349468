import { selectIsDatabaseDamaged } from '../../src/redux/database/slice';
import { deleteIncident } from '../../src/redux/incidents/thunks';
import { purgeDeletedItems } from '../../src/redux/recentlyDeleted/thunks';
import { flushChanges } from '../../src/redux/records/editThunks';
import { openPeriod, readPeriodContent } from '../../src/redux/records/loadThunks';
import { setFieldValues } from '../../src/redux/worksheets/thunks';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { launchStore } from '../redux/support/storeFixture';
import { buildFieldRecord, insertIncident } from '../storage/support/builders';
import { createDatabasePath } from '../storage/support/databaseFiles';
import { readEntry } from '../storage/support/repositories';

const LONG_TEXT = 'Crews withdrawn. '.repeat(1000);
const expectedValues = { 'sizeUp.exposures': LONG_TEXT, 'sizeUp.address': '400 Elm St' };
let connection, repository, store;

beforeEach(async () => {
  connection = openLibsqlConnection(createDatabasePath());
  repository = await openSqliteRepository(connection);
  await insertIncident(repository);
  await insertIncident(repository, 'flood');
  await repository.saveRecords(
    [buildFieldRecord('notes', LONG_TEXT, { periodId: 'flood-op1' })],
    {},
  );
  store = await launchStore({ repository });
  await store.dispatch(openPeriod('fire-op1'));
  // SQLite raises a limit below the current size to the current size.
  await connection.execAsync('VACUUM; PRAGMA max_page_count = 1');

  store.dispatch(setFieldValues('fire-op1', 'CW-F', { 'sizeUp.exposures': LONG_TEXT }));
  store.dispatch(setFieldValues('fire-op1', 'CW-F', { 'sizeUp.address': '400 Elm St' }));
  await store.dispatch(flushChanges());
});

it('reports "notSaved"', () => {
  expect(store.getSaveStatus()).toBe('notSaved');
});

it('does not report damage', () => {
  expect(selectIsDatabaseDamaged(store.getState())).toBe(false);
});

it("rejects with SQLite's own error, not that of the redundant rollback", async () => {
  const write = repository.saveRecords([buildFieldRecord('notes', LONG_TEXT)], {});

  await expect(write).rejects.toMatchObject({ message: 'database or disk is full' });
});

it('stores the change that fits', async () => {
  expect((await readEntry(repository)).values).toEqual({ 'sizeUp.address': '400 Elm St' });
});

it('exports the change that does not fit', async () => {
  const content = await store.dispatch(readPeriodContent('fire-op1'));

  expect(content.worksheets['CW-F'].values).toEqual(expectedValues);
});

it('stores everything once space is available', async () => {
  await connection.execAsync('PRAGMA max_page_count = 100000');

  await store.dispatch(flushChanges());

  expect((await readEntry(repository)).values).toEqual(expectedValues);
});

it('stores everything once an old incident is erased', async () => {
  await store.dispatch(deleteIncident('flood'));
  await store.dispatch(purgeDeletedItems(await repository.listDeletedItems()));

  await store.dispatch(flushChanges());

  expect((await readEntry(repository)).values).toEqual(expectedValues);
});
