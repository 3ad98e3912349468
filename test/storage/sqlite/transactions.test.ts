import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../../fakes/faultyConnection';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { buildCheckChange, buildValuesChange, insertIncident } from '../support/builders';
import { readEntry, readRun } from '../support/repositories';

async function createFixture() {
  const shouldFail = jest.fn(_sql => false);
  const connection = openLibsqlConnection();
  const repository = await openSqliteRepository(injectFaults(connection, shouldFail));
  await insertIncident(repository);
  return { connection, repository, shouldFail };
}

it('stores no log entry when its check cannot be written', async () => {
  const { repository, shouldFail } = await createFixture();
  shouldFail.mockImplementation(sql => sql.includes('INTO task_checks'));

  await expect(repository.saveChanges([buildCheckChange(1, true)])).rejects.toThrow('I/O');

  expect(await readRun(repository)).toBeUndefined();
});

it('stores no entry when its first value cannot be written', async () => {
  const { connection, repository } = await createFixture();
  await connection.execAsync('PRAGMA max_page_count = 1');

  const saving = repository.saveChanges([buildValuesChange({ notes: 'x'.repeat(20_000) })]);

  await expect(saving).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await readEntry(repository)).toBeUndefined();
});

it('saves a field again in one database call', async () => {
  const { repository, shouldFail } = await createFixture();
  await repository.saveChanges([buildValuesChange({ unit: 'E' })]);
  shouldFail.mockClear();

  await repository.saveChanges([buildValuesChange({ unit: 'E1' })]);

  expect(shouldFail).toHaveBeenCalledTimes(1);
});

it('stores no view or trigger in the database file', async () => {
  const { connection } = await createFixture();

  const rows = await connection.getAllAsync('SELECT DISTINCT type FROM main.sqlite_schema', []);

  expect(rows.map(row => row.type).sort()).toEqual(['index', 'table']);
});

it('reads no uncommitted row after both the commit and the rollback have failed', async () => {
  const { repository, shouldFail } = await createFixture();
  shouldFail.mockImplementation(sql => sql === 'COMMIT' || sql === 'ROLLBACK');
  await expect(repository.saveChanges([buildCheckChange(1, true)])).rejects.toThrow('I/O');

  shouldFail.mockReturnValue(false);

  expect(await readRun(repository)).toBeUndefined();
});

it('keeps a field that is saved while a failing transaction is open', async () => {
  const { repository } = await createFixture();

  await Promise.allSettled([
    repository.saveChanges([buildCheckChange(1, true, { periodId: 'unknown' })]),
    repository.saveChanges([buildValuesChange({ unit: 'E1' })]),
  ]);

  expect((await readEntry(repository)).values).toEqual({ unit: 'E1' });
});

it('keeps the text after a pasted NUL character', async () => {
  const { repository } = await createFixture();

  await repository.saveChanges([buildValuesChange({ address: '400\0 Elm\0 St' })]);

  expect((await readEntry(repository)).values).toEqual({ address: '400 Elm St' });
});

it('lists incidents without reading their content', async () => {
  const { repository, shouldFail } = await createFixture();

  shouldFail.mockImplementation(sql => /field_values|drawings|_entries|_checks/.test(sql));

  expect(await repository.listIncidents()).toHaveLength(1);
});
