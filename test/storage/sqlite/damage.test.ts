import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { DamagedDatabaseError, NewerDatabaseError } from '../../../src/storage/errors';
import { MIGRATIONS } from '../../../src/storage/migrations/migrations';
import { openDatabase } from '../../../src/storage/sqlite/openDatabase';
import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../../fakes/faultyConnection';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { buildFieldRecord, buildStrokeRecord, insertIncident, STROKE } from '../support/builders';
import { createDatabasePath } from '../support/databaseFiles';

const PAGE_SIZE = 4096;
const USER_VERSION_OFFSET = 60;
const ADDRESS = '400 Elm St';

/** Returns the bytes of a database in DELETE journal mode, so that a switch to WAL changes them. */
async function createDatabaseBytes(extraSql = '') {
  const connection = openLibsqlConnection();
  const repository = await openSqliteRepository(connection);
  await insertIncident(repository);
  await insertIncident(repository, 'flood');
  await repository.saveRecords(
    [buildFieldRecord('address', ADDRESS), buildStrokeRecord(STROKE)],
    {},
  );
  const copyPath = createDatabasePath();
  await connection.execAsync(`${extraSql} VACUUM INTO '${copyPath}'`);
  return readFileSync(copyPath);
}

function writeDatabaseFile(bytes) {
  const databasePath = createDatabasePath();
  writeFileSync(databasePath, bytes);
  return databasePath;
}

function overwritePage(bytes, pageContent) {
  const pageOffset = Math.floor(bytes.indexOf(pageContent) / PAGE_SIZE) * PAGE_SIZE;
  return bytes.fill(0xff, pageOffset, pageOffset + PAGE_SIZE);
}

function overwriteText(bytes, text) {
  return bytes.fill('x', bytes.indexOf(text), bytes.indexOf(text) + text.length);
}

function setVersion(bytes, version) {
  bytes.writeInt32BE(version, USER_VERSION_OFFSET);
  return bytes;
}

describe.each([
  ['an overwritten header', DamagedDatabaseError, bytes => bytes.fill(0xff, 0, 100)],
  ['a missing second half', DamagedDatabaseError, bytes => bytes.subarray(0, bytes.length / 2)],
  ['an overwritten table page', DamagedDatabaseError, bytes => overwritePage(bytes, ADDRESS)],
  ['an overwritten schema', DamagedDatabaseError, bytes => overwriteText(bytes, 'TABLE records')],
  ['an overwritten column name', DamagedDatabaseError, bytes => overwriteText(bytes, 'start_at')],
  ['tables but version 0', DamagedDatabaseError, bytes => setVersion(bytes, 0)],
  ['a newer version', NewerDatabaseError, bytes => setVersion(bytes, 99)],
  [
    'a newer version and unknown syntax',
    NewerDatabaseError,
    bytes => setVersion(overwriteText(bytes, 'TABLE records'), 99),
  ],
])('a file with %s', (_description, expectedError, modifyBytes) => {
  it(`is rejected with ${expectedError.name} and left byte for byte as it was`, async () => {
    const bytes = modifyBytes(await createDatabaseBytes());
    const databasePath = writeDatabaseFile(bytes);

    const opening = openSqliteRepository(openLibsqlConnection(databasePath));

    await expect(opening).rejects.toBeInstanceOf(expectedError);
    expect(readFileSync(databasePath).equals(bytes)).toBe(true);
    expect(existsSync(`${databasePath}-wal`)).toBe(false);
  });
});

it('does not report a mistake in a query as damage', async () => {
  const { runTask } = await openDatabase(openLibsqlConnection(), MIGRATIONS);

  const query = runTask(connection => connection.getAllAsync('SELECT title FROM incidents', []));

  await expect(query).rejects.toMatchObject({ message: 'no such column: title' });
});

it('does not report an I/O error at launch as damage', async () => {
  const opening = openSqliteRepository(injectFaults(openLibsqlConnection(), () => true));

  await expect(opening).rejects.not.toBeInstanceOf(DamagedDatabaseError);
});

describe.each([
  [
    'a page of a file that is too large to check at launch',
    async () =>
      overwritePage(
        await createDatabaseBytes(
          `INSERT INTO settings VALUES ('padding', hex(zeroblob(9000000)));`,
        ),
        ADDRESS,
      ),
  ],
  ['the content of a column', async () => overwriteText(await createDatabaseBytes(), '"points"')],
])('damage to %s', (_description, createDamagedBytes) => {
  let repository;

  beforeEach(async () => {
    const databasePath = writeDatabaseFile(await createDamagedBytes());
    repository = await openSqliteRepository(openLibsqlConnection(databasePath));
  });

  it('is reported by the read that finds it', async () => {
    const onDamage = jest.fn();
    repository.addDamageListener(onDamage);

    const read = repository.readStrokes('fire-op1');

    await expect(read).rejects.toBeInstanceOf(DamagedDatabaseError);
    expect(onDamage).toHaveBeenCalledTimes(1);
  });

  it('is reported to a listener that is added afterwards', async () => {
    await repository.readStrokes('fire-op1').catch(() => {});
    const onDamage = jest.fn();

    repository.addDamageListener(onDamage);

    expect(onDamage).toHaveBeenCalledTimes(1);
  });

  it('stops all writes once it is found', async () => {
    await repository.readStrokes('fire-op1').catch(() => {});

    await expect(insertIncident(repository, 'crash')).rejects.toBeInstanceOf(DamagedDatabaseError);
  });

  it('leaves an intact incident readable', async () => {
    await repository.readStrokes('fire-op1').catch(() => {});

    expect(await repository.readRecords(['flood-op1', 'flood-op2'])).toEqual([]);
  });
});
