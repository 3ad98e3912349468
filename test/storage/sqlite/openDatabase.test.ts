import { openDatabase } from '../../../src/storage/sqlite/openDatabase';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { countRows, createDatabasePath } from '../support/databaseFiles';

const CREATE_TABLE = { script: 'CREATE TABLE units (name TEXT);' };
const INSERT_ROW = { script: "INSERT INTO units VALUES ('Engine 1');" };

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
  ['secure_delete', 1],
  ['user_version', 2],
])('sets %s to %s', async (pragmaName, expectedValue) => {
  const connection = openLibsqlConnection(createDatabasePath());

  await openDatabase(connection, [CREATE_TABLE, INSERT_ROW]);

  const rows = await connection.getAllAsync(`PRAGMA ${pragmaName}`, []);
  expect(rows).toEqual([{ [pragmaName]: expectedValue }]);
});

it('runs each migration once', async () => {
  const connection = openLibsqlConnection();
  await openDatabase(connection, [CREATE_TABLE]);

  await openDatabase(connection, [CREATE_TABLE, INSERT_ROW]);
  await openDatabase(connection, [CREATE_TABLE, INSERT_ROW]);

  expect(await countRows(connection)).toEqual({ units: 1 });
});

it('rolls a failed migration back together with its version number', async () => {
  const connection = openLibsqlConnection();
  await openDatabase(connection, [CREATE_TABLE]);
  const failingMigration = { script: 'DROP TABLE missing;' };

  await expect(
    openDatabase(connection, [CREATE_TABLE, INSERT_ROW, failingMigration]),
  ).rejects.toBeDefined();

  expect(await countRows(connection)).toEqual({ units: 0 });
  expect(await connection.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
});
