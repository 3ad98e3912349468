import fc from 'fast-check';
import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../../fakes/faultyConnection';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import {
  buildDeletedIncident,
  buildDeletedPeriod,
  buildFieldRecord,
  buildStrokeRecord,
  insertIncident,
  STROKE,
} from '../support/builders';
import { countRows, createDatabasePath, findFilesContaining } from '../support/databaseFiles';

const PRIVATE_TEXT = 'Marisol Quintero';

async function deleteAndPurge(repository, buildItem) {
  const item = buildItem((await repository.listIncidents()).find(({ id }) => id === 'fire'));
  await repository.markDeleted(item);
  await repository.purgeDeletedItems([item.id]);
}

async function createFixture() {
  const databasePath = createDatabasePath();
  const shouldFail = jest.fn(_sql => false);
  const connection = injectFaults(openLibsqlConnection(databasePath), shouldFail);
  const repository = await openSqliteRepository(connection);
  await insertIncident(repository);
  await repository.saveRecords(
    [
      buildFieldRecord('patient', PRIVATE_TEXT),
      buildFieldRecord('notes', PRIVATE_TEXT.repeat(1000)),
      buildStrokeRecord(STROKE),
    ],
    {},
  );
  return { databasePath, connection, repository, shouldFail };
}

it('leaves zero rows in every table after the only incident is purged', async () => {
  const { connection, repository } = await createFixture();

  await deleteAndPurge(repository, buildDeletedIncident);

  expect(new Set(Object.values(await countRows(connection)))).toEqual(new Set([0]));
});

it("leaves a purged incident's name and text in no database file", async () => {
  const { databasePath, repository } = await createFixture();
  expect(findFilesContaining(databasePath, PRIVATE_TEXT)).toEqual(['tailboard.db-wal']);

  await deleteAndPurge(repository, buildDeletedIncident);

  expect(findFilesContaining(databasePath, PRIVATE_TEXT)).toEqual([]);
  expect(findFilesContaining(databasePath, 'Warehouse Fire')).toEqual([]);
});

it("leaves a purged period's text in no database file", async () => {
  const { databasePath, repository } = await createFixture();

  await deleteAndPurge(repository, buildDeletedPeriod);

  expect(findFilesContaining(databasePath, PRIVATE_TEXT)).toEqual([]);
});

it("leaves no copy of purged text that shared pages with another incident's", async () => {
  const databasePath = createDatabasePath();
  const repository = await openSqliteRepository(openLibsqlConnection(databasePath));
  await insertIncident(repository);
  await insertIncident(repository, 'flood');
  // Resized rows move between pages. `secure_delete` alone can leave a copy behind.
  const revisions = fc.tuple(fc.nat(300), fc.integer({ min: 1, max: 17 }));
  const records = fc
    .sample(revisions, { seed: 10, numRuns: 1500, unbiased: true })
    .map(([sequence, repeatCount]) =>
      sequence % 4 === 0
        ? buildFieldRecord(`field${sequence}`, PRIVATE_TEXT.repeat(repeatCount))
        : buildFieldRecord(`field${sequence}`, 'River gauge read'.repeat(repeatCount), {
            periodId: 'flood-op1',
          }),
    );
  await repository.saveRecords(records, {});

  await deleteAndPurge(repository, buildDeletedIncident);

  expect(findFilesContaining(databasePath, PRIVATE_TEXT)).toEqual([]);
});

it('finishes an interrupted erasure at the next launch', async () => {
  const { databasePath, connection, repository, shouldFail } = await createFixture();
  shouldFail.mockImplementation(sql => /VACUUM|wal_checkpoint/.test(sql));
  await deleteAndPurge(repository, buildDeletedIncident);
  expect(findFilesContaining(databasePath, PRIVATE_TEXT)).not.toEqual([]);

  shouldFail.mockReturnValue(false);
  await openSqliteRepository(connection);

  expect(findFilesContaining(databasePath, PRIVATE_TEXT)).toEqual([]);
});
