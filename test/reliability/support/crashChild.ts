import { writeSync } from 'node:fs';
import { selectLatestPeriod, selectPeriods } from '../../../src/redux/incidents/selectors';
import { createIncident, deletePeriod, startNextPeriod } from '../../../src/redux/incidents/thunks';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { openPeriod } from '../../../src/redux/records/loadThunks';
import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../../fakes/faultyConnection';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { launchStore, NIGHT_PERIOD } from '../../redux/support/storeFixture';
import { generateSteps, INCIDENT_ID } from './crashSteps';
import { createEditThunk } from './randomEdits';

/** Synchronous, so that the line is in the pipe before the next step starts. */
function reportSavedStepCount(stepCount) {
  writeSync(process.stdout.fd, `${stepCount}\n`);
}

/** Kills this process in place of database call number `killCallNumber`. */
function openConnection(databasePath, killCallNumber) {
  let callCount = 0;
  return injectFaults(openLibsqlConnection(databasePath), () => {
    if (++callCount === killCallNumber) {
      process.kill(process.pid, 'SIGKILL');
    }
    return false;
  });
}

async function runStep({ dispatch, getState }, step, stepIndex) {
  switch (step.type) {
    case 'createIncident':
      return dispatch(createIncident(INCIDENT_ID, { name: 'Fire', number: null }, NIGHT_PERIOD));
    case 'startNextPeriod':
      return dispatch(startNextPeriod(INCIDENT_ID, `period-${stepIndex}`, NIGHT_PERIOD));
    case 'deleteFirstPeriod':
      return dispatch(deletePeriod(selectPeriods(getState(), INCIDENT_ID)[0].id));
    case 'edit': {
      const periodId = selectLatestPeriod(getState(), INCIDENT_ID).id;
      await dispatch(openPeriod(periodId));
      dispatch(createEditThunk(periodId, step.description, stepIndex));
      return step.awaitsFlush && dispatch(flushChanges());
    }
  }
}

async function runUntilKilled({ databasePath, seed, killCallNumber }) {
  const steps = generateSteps(seed);
  reportSavedStepCount(0);
  const repository = await openSqliteRepository(openConnection(databasePath, killCallNumber));
  const store = await launchStore({ repository });
  for (const [stepIndex, step] of steps.entries()) {
    await runStep(store, step, stepIndex);
    if (store.getSaveStatus() === 'saved') {
      reportSavedStepCount(stepIndex + 1);
    }
  }
  // An open stdin prevents a clean exit, and closes if the test process dies.
  process.stdin.resume();
}

runUntilKilled(JSON.parse(process.argv[2]));
