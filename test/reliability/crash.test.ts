import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as setRealTimeout } from 'node:timers';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../fakes/faultyConnection';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { createDatabasePath } from '../storage/support/databaseFiles';
import {
  copyFixture,
  findChangedCells,
  migrateFirstIncident,
  readVersion1Cells,
} from '../storage/migrations/version1Support';
import {
  addPeriodToModel,
  applyEditToModel,
  createModel,
  deletePeriodFromModel,
  readStoredModel,
} from './support/contentModel';
import { generateSteps, INCIDENT_ID, STEP_COUNT } from './support/crashSteps';

const ROUND_COUNT = Number(process.env.CRASH_ROUND_COUNT ?? 20);
/** Inside the project, where Node finds the packages. The pid separates concurrent runs. */
const CHILD_PATH = join(__dirname, `../../build/test/crashChild-${process.pid}.cjs`);

/** Every call of the migration, the incident's creation and the first edits. */
const killCallNumbers = Array.from({ length: 40 }, (_, index) => index + 1);

/** Step count 0 is reported before the database is created, so some kills hit the migration. */
const killStepCount = fc.oneof(
  { weight: 1, arbitrary: fc.constant(0) },
  { weight: 9, arbitrary: fc.nat(STEP_COUNT / 2) },
);
const timedRounds = fc.sample(
  fc.record({ seed: fc.nat(), killStepCount, killDelayMs: fc.nat(30) }),
  {
    seed: 1,
    numRuns: ROUND_COUNT,
    unbiased: true,
  },
);

beforeAll(() => {
  buildSync({
    entryPoints: [join(__dirname, 'support/crashChild.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    outfile: CHILD_PATH,
  });
});

afterAll(() => rmSync(CHILD_PATH));

/** Resolves with the number of steps that the child had reported as saved. */
async function runChildUntilKilled(databasePath, round) {
  const isKilledByParent = 'killStepCount' in round;
  const child = spawn(process.execPath, [CHILD_PATH, JSON.stringify({ databasePath, ...round })], {
    stdio: [isKilledByParent ? 'pipe' : 'ignore', 'pipe', 'inherit'],
  });
  let savedStepCount = 0;
  let killTimer;
  createInterface({ input: child.stdout }).on('line', line => {
    savedStepCount = Number(line);
    if (isKilledByParent && savedStepCount >= round.killStepCount) {
      killTimer ??= setRealTimeout(() => child.kill('SIGKILL'), round.killDelayMs);
    }
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return savedStepCount;
}

/** The element at index N is the expected database content after N steps. */
function getExpectedStates(steps) {
  const states = [createModel()];
  for (const step of steps) {
    const model = structuredClone(states.at(-1));
    if (step.type === 'edit') {
      applyEditToModel(model, model.currentIndex, step.description);
    } else if (step.type === 'deleteFirstPeriod') {
      deletePeriodFromModel(model, model.periods[0].index);
    } else {
      addPeriodToModel(model);
    }
    states.push(model);
  }
  return states;
}

/**
 * Equality with the model after a whole number of steps also rules out a round without its answer,
 * half of a patch, and a value without its revision.
 */
async function expectRecoveryAfterKill(round) {
  const databasePath = createDatabasePath();

  const savedStepCount = await runChildUntilKilled(databasePath, round);

  const connection = openLibsqlConnection(databasePath);
  const storedState = await readStoredModel(await openSqliteRepository(connection), INCIDENT_ID);
  const integrityRows = await connection.getAllAsync('PRAGMA integrity_check', []);
  await connection.closeAsync();
  expect(integrityRows).toEqual([{ integrity_check: 'ok' }]);
  expect(getExpectedStates(generateSteps(round.seed)).slice(savedStepCount)).toContainEqual(
    storedState,
  );
}

describe('keeps every saved step and no partial one after SIGKILL', () => {
  it.each(killCallNumbers)('before database call %d', killCallNumber =>
    expectRecoveryAfterKill({ seed: 1, killCallNumber }),
  );

  // Only a signal from another process can interrupt SQLite itself. Its moment depends on
  // scheduling, but the assertion must hold at every moment, so any failure is a defect.
  it.each(timedRounds)(
    '$killDelayMs ms after step $killStepCount (seed $seed)',
    expectRecoveryAfterKill,
  );
});

it('opens a version 1 database whole after SIGKILL before each call of its migration', async () => {
  const cells = await readVersion1Cells(openLibsqlConnection(copyFixture('version1.db')));
  const countCall = jest.fn(() => false);
  await openSqliteRepository(
    injectFaults(openLibsqlConnection(copyFixture('version1.db')), countCall),
  );
  expect(countCall.mock.calls.length).toBeGreaterThan(30);

  for (let killCallNumber = 1; killCallNumber <= countCall.mock.calls.length; killCallNumber++) {
    const databasePath = copyFixture('version1.db');
    await runChildUntilKilled(databasePath, { seed: 1, killCallNumber });

    const { data } = await migrateFirstIncident(openLibsqlConnection(databasePath));

    expect([killCallNumber, findChangedCells(cells, data)]).toEqual([killCallNumber, []]);
  }
}, 300_000);
