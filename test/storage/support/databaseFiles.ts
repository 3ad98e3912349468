import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const temporaryDirectories = [];

afterEach(() => {
  temporaryDirectories.splice(0).forEach(directory => rmSync(directory, { recursive: true }));
});

/** Returns a path in a new directory that is deleted after the test. */
export function createDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'tailboard-'));
  temporaryDirectories.push(directory);
  return join(directory, 'tailboard.db');
}

export function findFilesContaining(databasePath, text) {
  const directory = dirname(databasePath);
  return readdirSync(directory).filter(name => readFileSync(join(directory, name)).includes(text));
}

/** Resolves with each table's row count, keyed by table name. */
export async function countRows(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const rowCounts = {};
  for (const { name } of tables) {
    rowCounts[name] = (await connection.getAllAsync(`SELECT 1 FROM ${name}`, [])).length;
  }
  return rowCounts;
}
