import { selectPeriods } from '../../src/redux/incidents/selectors';
import {
  createIncident,
  deletePeriod,
  startNextPeriod,
  switchPeriod,
} from '../../src/redux/incidents/thunks';
import { flushChanges } from '../../src/redux/records/editThunks';
import { openPeriod } from '../../src/redux/records/loadThunks';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../fakes/faultyConnection';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { launchStore, NIGHT_PERIOD } from '../redux/support/storeFixture';
import {
  addPeriodToModel,
  applyEditToModel,
  createModel,
  readStoredModel,
} from './support/contentModel';
import { createEditThunk } from './support/randomEdits';

const FIRST_PERIOD_EDITS = [
  { action: 'type', fieldId: 'sizeUp.address', text: '400 Elm' },
  { action: 'count', count: 2 },
  { action: 'check', role: 'IC' },
  { action: 'draw', strokeCount: 3 },
  { action: 'type', fieldId: 'sizeUp.address', text: '400 Elm St' },
  { action: 'count', count: 3 },
  { action: 'callPar', count: 3 },
  { action: 'note', role: 'IC', text: 'Roof collapse on side C' },
];

const SECOND_PERIOD_EDITS = [
  { action: 'type', fieldId: 'eventLog.1.from', text: 'Engine 4' },
  { action: 'accountFor' },
  { action: 'callPar', count: 2 },
  { action: 'type', fieldId: 'eventLog.1.from', text: '' },
];

/** Runs a fixed sequence of actions. A rejected action is retried once, after `endFault`. */
async function runScenario(openConnection, endFault) {
  const runAction = action =>
    action().catch(() => {
      endFault();
      return action();
    });
  const repository = await runAction(() => openSqliteRepository(openConnection()));
  const { dispatch, getState, getSaveStatus } = await runAction(() => launchStore({ repository }));
  const runThunk = thunk => runAction(() => dispatch(thunk));
  const model = createModel();
  let editCount = 0;

  async function fillPeriod(periodId, editDescriptions) {
    addPeriodToModel(model);
    await runThunk(openPeriod(periodId));
    for (const description of editDescriptions) {
      applyEditToModel(model, model.currentIndex, description);
      dispatch(createEditThunk(periodId, description, ++editCount));
      if (editCount % 3 === 0) {
        await dispatch(flushChanges());
      }
    }
  }

  await runThunk(createIncident('fire', { name: 'Warehouse Fire', number: null }, NIGHT_PERIOD));
  const [firstPeriod] = selectPeriods(getState(), 'fire');
  await fillPeriod(firstPeriod.id, FIRST_PERIOD_EDITS);
  await runThunk(startNextPeriod('fire', 'op2', NIGHT_PERIOD));
  await runThunk(startNextPeriod('fire', 'op3', NIGHT_PERIOD));
  await runThunk(deletePeriod('op3'));
  await fillPeriod('op2', SECOND_PERIOD_EDITS);
  await runThunk(switchPeriod(firstPeriod.id));
  endFault();
  await dispatch(flushChanges());

  expect(getSaveStatus()).toBe('saved');
  // The open period is view state, so a failed write of it is not retried.
  const expectedModel = { ...model, currentIndex: expect.any(Number) };
  expect(await readStoredModel(repository, 'fire')).toEqual(expectedModel);
}

/** Resolves with whether the scenario reached call number `firstFailingCall`. */
async function runWithFault(firstFailingCall, failureCount, timing) {
  let callCount = 0;
  let remainingFailureCount = failureCount;
  let hasFailed = false;
  const shouldFail = () => {
    const isFailing = ++callCount >= firstFailingCall && remainingFailureCount-- > 0;
    hasFailed ||= isFailing;
    return isFailing;
  };
  const openConnection = () => injectFaults(openLibsqlConnection(), shouldFail, timing);
  await runScenario(openConnection, () => {
    remainingFailureCount = 0;
  }).catch(error => {
    throw new Error(`firstFailingCall ${firstFailingCall}: ${error.message}`);
  });
  return hasFailed;
}

it.each([
  ['fails once', 1, 'beforeCall'],
  ['and the one after it fail', 2, 'beforeCall'],
  ['and all later ones fail', Infinity, 'beforeCall'],
  ['takes effect but reports an error', 1, 'afterCall'],
])(
  'loses nothing when the Nth database call %s, for every N',
  async (_description, ...fault) => {
    let firstFailingCall = 1;

    while (await runWithFault(firstFailingCall, ...fault)) {
      firstFailingCall++;
    }

    expect(firstFailingCall).toBeGreaterThan(70);
  },
  120_000,
);
