import fc from 'fast-check';
import { readFileSync, writeFileSync } from 'node:fs';
import { getMissingUnits } from '../../src/domain/rollCall/missingMembers';
import { getUnits } from '../../src/domain/roster/units';
import { flushChanges } from '../../src/redux/records/editThunks';
import { readIncidentPackage } from '../../src/redux/share/thunks';
import { EmptiedDatabaseError } from '../../src/storage/errors';
import { salvageDatabase } from '../../src/storage/salvage/salvageDatabase';
import { readSurvivingRecords } from '../../src/storage/salvage/survivingRecords';
import { createConnection } from '../../src/storage/sqlite/connection';
import { readRecords } from '../../src/storage/sqlite/records';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { createMemoryRepository } from '../fakes/memoryRepository';
import { createScene } from '../records/scene';
import { launchStore } from '../redux/support/storeFixture';
import { copyFixture } from './migrations/version1Support';
import { buildFieldRecord, buildStrokeRecord, insertIncident, STROKE } from './support/builders';
import { createTime } from '../support/clock';
import { createDatabasePath } from './support/databaseFiles';
import { readStoredData } from './support/repositories';

const PAGE_SIZE = 4096;
const INCIDENT_COUNT = 50;
const FIELD_COUNT = 20;

async function createDatabaseBytes(fillDatabase) {
  const connection = openLibsqlConnection();
  await fillDatabase(await openSqliteRepository(connection), connection);
  const copyPath = createDatabasePath();
  await connection.execAsync(`VACUUM INTO '${copyPath}'`);
  return readFileSync(copyPath);
}

function openBytes(bytes) {
  const databasePath = createDatabasePath();
  writeFileSync(databasePath, bytes);
  return openLibsqlConnection(databasePath);
}

function zeroPage(bytes, pageIndex) {
  return Buffer.from(bytes).fill(0, pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
}

function zeroPageContaining(bytes, text) {
  return zeroPage(bytes, Math.floor(bytes.indexOf(text) / PAGE_SIZE));
}

async function salvageBytes(bytes, unsavedRecords = []) {
  const repository = createMemoryRepository();
  const connection = openBytes(bytes);
  const result = await salvageDatabase(connection, repository, unsavedRecords);
  await connection.closeAsync();
  return { ...result, repository };
}

describe('a database of 50 incidents', () => {
  let bytes;

  beforeAll(async () => {
    bytes = await createDatabaseBytes(async repository => {
      for (let index = 0; index < INCIDENT_COUNT; index++) {
        await insertIncident(repository, `incident${index}`, `Fire number ${index}`);
        const records = Array.from({ length: FIELD_COUNT }, (_, fieldIndex) =>
          buildFieldRecord(`field${fieldIndex}`, `Entry ${fieldIndex} of ${index}.`, {
            periodId: `incident${index}-op1`,
          }),
        );
        await repository.saveRecords(records, {});
      }
    });
  });

  /** Counts the incidents that have their name and every entry. */
  async function countWholeIncidents(repository) {
    const store = await launchStore({ repository });
    const incidents = Object.values(store.getState().incidents.summaries).filter(({ name }) =>
      name.startsWith('Fire'),
    );
    const lists = await Promise.all(
      incidents.map(({ periods }) => repository.readRecords(periods.map(({ id }) => id))),
    );
    return lists.filter(records => records.length === FIELD_COUNT).length;
  }

  describe('in 100 trials with one zeroed page', () => {
    const trials = [];

    beforeAll(async () => {
      const pageIndexes = fc.sample(fc.nat(bytes.length / PAGE_SIZE - 1), {
        seed: 1,
        numRuns: 100,
        unbiased: true,
      });
      for (const pageIndex of pageIndexes) {
        const { repository, gaps } = await salvageBytes(zeroPage(bytes, pageIndex));
        trials.push({ pageIndex, gaps, wholeCount: await countWholeIncidents(repository) });
      }
    });

    it('recovers a median of at least 48 incidents', () => {
      const wholeCounts = trials.map(trial => trial.wholeCount);

      expect(wholeCounts.sort((first, second) => first - second)[49]).toBeGreaterThanOrEqual(48);
    });

    it('reports a gap whenever an incident is incomplete', () => {
      const incompleteTrials = trials.filter(trial => trial.wholeCount < INCIDENT_COUNT);

      expect(incompleteTrials.filter(trial => trial.gaps.length === 0)).toEqual([]);
    });
  });

  it('names the form that lost entries', async () => {
    const { gaps } = await salvageBytes(zeroPageContaining(bytes, 'Entry 10 of 7.'));

    expect(gaps).toContain('Fire number 7 · OP 1 · Fire/Structural');
  });

  it('keeps the entries of an incident whose own row is lost', async () => {
    const { repository } = await salvageBytes(zeroPageContaining(bytes, 'Fire number 7'));

    const incident = (await repository.listIncidents()).find(({ id }) => id === 'incident7');

    expect([incident.name, (await repository.readRecords(['incident7-op1'])).length]).toEqual([
      'Recovered incident',
      FIELD_COUNT,
    ]);
  });

  it("reads a period's records although their index page is lost", async () => {
    // Only the index stores a key with no values after it.
    const keyOffset = bytes.toString('latin1').search(/incident7-op1CW-F\/fieldsfield10[^{]/);
    const damagedBytes = zeroPage(bytes, Math.floor(keyOffset / PAGE_SIZE));
    const connection = createConnection(openBytes(damagedBytes));
    await expect(readRecords(connection, ['incident7-op1'])).rejects.toMatchObject({
      message: expect.stringContaining('malformed'),
    });

    expect(await readSurvivingRecords(connection, 'incident7-op1')).toHaveLength(FIELD_COUNT);
  });

  it('recovers from a file that lost its last third', async () => {
    const pageCount = Math.floor((bytes.length / PAGE_SIZE) * (2 / 3));

    const { repository } = await salvageBytes(bytes.subarray(0, pageCount * PAGE_SIZE));

    expect(await countWholeIncidents(repository)).toBeGreaterThan(20);
  });

  it('reports a file without a header as a gap', async () => {
    expect(await salvageBytes(zeroPage(bytes, 0))).toMatchObject({
      incidentCount: 0,
      gaps: [expect.any(String)],
    });
  });

  it('adds the entries that could not be saved', async () => {
    const unsavedRecord = buildFieldRecord('field0', 'Typed after the damage', {
      periodId: 'incident3-op1',
    });

    const { repository } = await salvageBytes(bytes, [unsavedRecord]);

    expect(await repository.readRecords(['incident3-op1'])).toContainEqual(unsavedRecord);
  });
});

it('keeps a deleted incident in Recently deleted', async () => {
  const bytes = await createDatabaseBytes(async repository => {
    await repository.markDeleted({
      id: 'fire',
      incident: await insertIncident(repository),
      deletedAt: createTime('10:00'),
    });
  });

  const { repository } = await salvageBytes(bytes);

  expect(await repository.listDeletedItems()).toMatchObject([{ id: 'fire' }]);
});

it('keeps a missing member whose unit and answer are unreadable', async () => {
  const scene = await createScene();
  scene.addUnits({ 'Ladder 7': 4 });
  scene.callRound({ 'Ladder 7': 3 });
  await scene.dispatch(flushChanges());
  const [incident] = await scene.repository.listIncidents();
  const bytes = await createDatabaseBytes(async (repository, connection) => {
    await repository.saveIncident(incident, await scene.repository.readRecords([scene.periodId]));
    await connection.execAsync(
      "UPDATE records SET record_values = 'x' WHERE collection != 'PAR/rounds'",
    );
  });

  const data = await readStoredData((await salvageBytes(bytes)).repository, incident);

  expect([getUnits(data), getMissingUnits(data)]).toMatchObject([
    [{ crewCount: 4 }],
    [{ name: 'Ladder 7' }],
  ]);
});

it('copies a damaged version 1 database period by period', async () => {
  const bytes = zeroPageContaining(readFileSync(copyFixture('version1.db')), 'Command transferred');

  expect(await salvageBytes(bytes)).toMatchObject({
    incidentCount: 2,
    gaps: ['Warehouse Fire · OP 1'],
  });
});

it('does not open a database that was emptied as a new one', async () => {
  const opening = openSqliteRepository(openBytes(Buffer.alloc(0)), { wasInUse: true });

  await expect(opening).rejects.toBeInstanceOf(EmptiedDatabaseError);
});

describe('the package of a damaged incident', () => {
  async function readPackage(damageSql) {
    const connection = openLibsqlConnection();
    const repository = await openSqliteRepository(connection);
    await insertIncident(repository);
    const address = buildFieldRecord('sizeUp.address', '400 Elm St');
    await repository.saveRecords(
      [address, { ...address, periodId: 'fire-op2' }, buildStrokeRecord(STROKE)],
      {},
    );
    await connection.execAsync(`UPDATE records SET record_values = 'x' WHERE ${damageSql}`);
    const { forms, unreadableParts } = await (
      await launchStore({ repository })
    ).dispatch(readIncidentPackage('fire'));
    return { periodIndexes: forms.map(form => form.period.index), unreadableParts };
  }

  it('has every form and names an unreadable sketch', async () => {
    expect(await readPackage("id = 'stroke-1'")).toEqual({
      periodIndexes: [1, 2],
      unreadableParts: ['the sketches of OP 1'],
    });
  });

  it('has the other periods and names an unreadable one', async () => {
    expect(await readPackage("period_id = 'fire-op2'")).toEqual({
      periodIndexes: [1],
      unreadableParts: ['entries of OP 2'],
    });
  });
});
