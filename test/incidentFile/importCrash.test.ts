import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { countRows, createDatabasePath } from '../storage/support/databaseFiles';
import { SAMPLE_FILE_PATH, SAMPLE_TEXT } from './support/sampleFile';

/** Inside the project, where Node finds the packages. The pid separates concurrent runs. */
const CHILD_PATH = join(__dirname, `../../build/test/importChild-${process.pid}.cjs`);
const MAX_CALL_COUNT = 30;

beforeAll(() => {
  buildSync({
    entryPoints: [join(__dirname, 'support/importChild.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    outfile: CHILD_PATH,
  });
});

afterAll(() => rmSync(CHILD_PATH));

/** Resolves with what the next launch finds. */
async function killImport(killCallNumber) {
  const databasePath = createDatabasePath();
  const options = JSON.stringify({ databasePath, filePath: SAMPLE_FILE_PATH, killCallNumber });
  expect(spawnSync(process.execPath, [CHILD_PATH, options]).signal).toBe('SIGKILL');

  const connection = openLibsqlConnection(databasePath);
  const settings = await (await openSqliteRepository(connection)).getSettings();
  const { incidents, operational_periods: periods, records } = await countRows(connection);
  await connection.closeAsync();
  return { incidents, periods, records, hasDepartment: 'department' in settings };
}

it('stores nothing when killed at any database call, and everything after the last', async () => {
  const recordCount = JSON.parse(SAMPLE_TEXT).incidents[0].periods.flatMap(
    ({ records }) => records,
  ).length;
  const results = [];

  while (!results.at(-1)?.incidents && results.length < MAX_CALL_COUNT) {
    results.push(await killImport(results.length + 1));
  }

  expect(results.pop()).toEqual({
    incidents: 1,
    periods: 2,
    records: recordCount,
    hasDepartment: true,
  });
  expect(results.length).toBeGreaterThan(5);
  expect(results).toEqual(
    results.map(() => ({ incidents: 0, periods: 0, records: 0, hasDepartment: false })),
  );
});
