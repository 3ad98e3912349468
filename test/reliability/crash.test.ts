import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { createDatabasePath } from '../storage/support/databaseFiles';
import { applyEditToModel, readStoredPeriods } from './support/contentModel';
import { generateSteps, INCIDENT_ID, STEP_COUNT } from './support/crashSteps';

const ROUND_COUNT = Number(process.env.CRASH_ROUND_COUNT ?? 20);
const CHILD_PATH = join(__dirname, '../../build/test/crashChild.cjs');

/** Step count 0 is reported before the database is created, so some kills hit the migration. */
const killStepCount = fc.oneof(
  { weight: 1, arbitrary: fc.constant(0) },
  { weight: 9, arbitrary: fc.nat(STEP_COUNT / 2) },
);
const rounds = fc.sample(fc.record({ seed: fc.nat(), killStepCount, killDelayMs: fc.nat(30) }), {
  seed: 1,
  numRuns: ROUND_COUNT,
  unbiased: true,
});

beforeAll(() => {
  buildSync({
    entryPoints: [join(__dirname, 'support/crashChild.ts')],
    bundle: true,
    packages: 'external',
    platform: 'node',
    outfile: CHILD_PATH,
  });
});

/** Resolves with the number of steps that the child had reported as saved. */
async function runAndKillChild(databasePath, round) {
  const child = spawn(process.execPath, [CHILD_PATH, databasePath, String(round.seed)], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  let savedStepCount = 0;
  let killTimer;
  createInterface({ input: child.stdout }).on('line', line => {
    savedStepCount = Number(line);
    if (savedStepCount >= round.killStepCount) {
      killTimer ??= setTimeout(() => child.kill('SIGKILL'), round.killDelayMs);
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

// Equality with the model after a whole number of steps also rules out a check without its log
// entry, half of a patch, and a status that disagrees with the values.
it.each(rounds)(
  'keeps every saved step and no partial one after SIGKILL (seed $seed)',
  async round => {
    const databasePath = createDatabasePath();

    const savedStepCount = await runAndKillChild(databasePath, round);

    const connection = openLibsqlConnection(databasePath);
    const storedState = await readStoredPeriods(
      await openSqliteRepository(connection),
      INCIDENT_ID,
    );
    const integrityRows = await connection.getAllAsync('PRAGMA integrity_check', []);
    await connection.closeAsync();
    expect(integrityRows).toEqual([{ integrity_check: 'ok' }]);
    expect(getExpectedStates(generateSteps(round.seed)).slice(savedStepCount)).toContainEqual(
      storedState,
    );
  },
);
