import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as setRealTimeout } from 'node:timers';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { createDatabasePath } from '../storage/support/databaseFiles';
import { applyEditToModel, readStoredPeriods } from './support/contentModel';
import { generateSteps, INCIDENT_ID, STEP_COUNT } from './support/crashSteps';

const ROUND_COUNT = Number(process.env.CRASH_ROUND_COUNT ?? 20);
/** Inside the project, where Node finds the packages. The pid separates concurrent runs. */
const CHILD_PATH = join(__dirname, `../../build/test/crashChild-${process.pid}.cjs`);

/** The first calls open and migrate the database. */
const killCallNumber = fc.oneof(
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 10 }) },
  { weight: 9, arbitrary: fc.integer({ min: 1, max: STEP_COUNT }) },
);

/** Step count 0 is reported before the database is created, so some kills hit the migration. */
const killStepCount = fc.oneof(
  { weight: 1, arbitrary: fc.constant(0) },
  { weight: 9, arbitrary: fc.nat(STEP_COUNT / 2) },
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

function generateRounds(killArbitraries) {
  const round = fc.record({ seed: fc.nat(), ...killArbitraries });
  return fc.sample(round, { seed: 1, numRuns: ROUND_COUNT, unbiased: true });
}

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
  const states = [[]];
  for (const step of steps) {
    const periods = states.at(-1).map(period => ({ ...period, model: { ...period.model } }));
    if (step.type === 'edit') {
      applyEditToModel(periods.at(-1).model, step.edit);
    } else if (step.type === 'deleteFirstPeriod') {
      periods.shift();
    } else {
      periods.push({ index: (periods.at(-1)?.index ?? 0) + 1, model: {} });
    }
    states.push(periods.map(period => ({ ...period, isCurrent: period === periods.at(-1) })));
  }
  return states;
}

/**
 * Equality with the model after a whole number of steps also rules out a check without its log
 * entry, half of a patch, and a status that disagrees with the values.
 */
async function expectRecoveryAfterKill(round) {
  const databasePath = createDatabasePath();

  const savedStepCount = await runChildUntilKilled(databasePath, round);

  const connection = openLibsqlConnection(databasePath);
  const storedState = await readStoredPeriods(await openSqliteRepository(connection), INCIDENT_ID);
  const integrityRows = await connection.getAllAsync('PRAGMA integrity_check', []);
  await connection.closeAsync();
  expect(integrityRows).toEqual([{ integrity_check: 'ok' }]);
  expect(getExpectedStates(generateSteps(round.seed)).slice(savedStepCount)).toContainEqual(
    storedState,
  );
}

describe('keeps every saved step and no partial one after SIGKILL', () => {
  it.each(generateRounds({ killCallNumber }))(
    'before database call $killCallNumber (seed $seed)',
    expectRecoveryAfterKill,
  );

  // Only a signal from another process can interrupt SQLite itself. Its moment depends on
  // scheduling, but the assertion must hold at every moment, so any failure is a defect.
  it.each(generateRounds({ killStepCount, killDelayMs: fc.nat(30) }))(
    '$killDelayMs ms after step $killStepCount (seed $seed)',
    expectRecoveryAfterKill,
  );
});
