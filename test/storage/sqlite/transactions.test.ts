import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../../fakes/faultyConnection';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { buildFieldRecord, insertIncident } from '../support/builders';

const address = buildFieldRecord('sizeUp.address', '400 Elm St');

let repository, incident, shouldFail;

beforeEach(async () => {
  shouldFail = jest.fn(_sql => false);
  repository = await openSqliteRepository(injectFaults(openLibsqlConnection(), shouldFail));
  incident = await insertIncident(repository);
});

it("stores no record when its incident's status cannot be written", async () => {
  shouldFail.mockImplementation(sql => sql.startsWith('UPDATE incidents'));

  await expect(repository.saveRecords([address], { fire: incident })).rejects.toThrow('I/O');

  expect(await repository.readRecords(['fire-op1', 'fire-op2'])).toEqual([]);
});

it('reads no uncommitted row after both the commit and the rollback have failed', async () => {
  shouldFail.mockImplementation(sql => sql === 'COMMIT' || sql === 'ROLLBACK');
  await expect(repository.saveRecords([address], {})).rejects.toThrow('I/O');

  shouldFail.mockReturnValue(false);

  expect(await repository.readRecords(['fire-op1', 'fire-op2'])).toEqual([]);
});

it('keeps a record that is saved while a failing transaction is open', async () => {
  await Promise.allSettled([
    repository.saveRecords([{ ...address, periodId: 'unknown' }], {}),
    repository.saveRecords([address], {}),
  ]);

  expect(await repository.readRecords(['fire-op1', 'fire-op2'])).toEqual([address]);
});

it("keeps the text after a NUL character pasted into an incident's name", async () => {
  await repository.saveIncident({ ...incident, name: 'Dock\0 Street' });

  expect(await repository.listIncidents()).toMatchObject([{ name: 'Dock Street' }]);
});

it('lists incidents without reading a record', async () => {
  shouldFail.mockImplementation(sql => sql.includes('records'));

  expect(await repository.listIncidents()).toHaveLength(1);
});
