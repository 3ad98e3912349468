import { selectPeriods } from '../../src/redux/incidents/selectors';
import {
  createIncident,
  deletePeriod,
  startNextPeriod,
  switchPeriod,
} from '../../src/redux/incidents/thunks';
import { flushChanges, saveEdit } from '../../src/redux/records/editThunks';
import { openPeriod } from '../../src/redux/records/loadThunks';
import { openWorksheet } from '../../src/redux/worksheets/thunks';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../fakes/faultyConnection';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { launchStore, NIGHT_PERIOD } from '../redux/support/storeFixture';
import { applyEditToModel, readStoredPeriods } from './support/contentModel';
import { buildEdit } from './support/randomEdits';

const FIRST_PERIOD_EDITS = [
  { action: 'type', templateCode: 'CW-F', values: { address: '400 Elm' } },
  { action: 'type', templateCode: 'CW-F', values: { offensive: true, defensive: false } },
  { action: 'checked', role: 'IC', taskId: 'sizeUp' },
  { action: 'draw', templateCode: 'CW-F', strokeCount: 3 },
  { action: 'type', templateCode: 'CW-F', values: { address: '400 Elm St' } },
  { action: 'unchecked', role: 'IC', taskId: 'sizeUp' },
  { action: 'type', templateCode: 'CW-F', values: { offensive: false, defensive: true } },
  { action: 'note', role: 'IC', text: 'Roof collapse on side C' },
];

const SECOND_PERIOD_EDITS = [
  { action: 'type', templateCode: 'PAR', values: { unit: 'Engine 4' } },
  { action: 'checked', role: 'SOFR', taskId: 'briefing' },
  { action: 'type', templateCode: 'PAR', values: { unit: '' } },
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
  let sequence = 0;

  async function fillPeriod(periodId, editDescriptions) {
    const model = {};
    await runThunk(openPeriod(periodId));
    dispatch(openWorksheet(periodId, 'CW-F'));
    for (const description of editDescriptions) {
      const edit = buildEdit(description, ++sequence);
      applyEditToModel(model, edit);
      dispatch(saveEdit(periodId, edit));
      if (sequence % 3 === 0) {
        await dispatch(flushChanges());
      }
    }
    return model;
  }

  await runThunk(createIncident('fire', { name: 'Warehouse Fire', number: null }, NIGHT_PERIOD));
  const [firstPeriod] = selectPeriods(getState(), 'fire');
  const firstModel = await fillPeriod(firstPeriod.id, FIRST_PERIOD_EDITS);
  await runThunk(startNextPeriod('fire', 'op2', NIGHT_PERIOD));
  await runThunk(startNextPeriod('fire', 'op3', NIGHT_PERIOD));
  await runThunk(deletePeriod('op3'));
  const secondModel = await fillPeriod('op2', SECOND_PERIOD_EDITS);
  await runThunk(switchPeriod(firstPeriod.id));
  endFault();
  await dispatch(flushChanges());

  expect(getSaveStatus()).toBe('saved');
  expect(await readStoredPeriods(repository, 'fire')).toEqual([
    { index: 1, isCurrent: true, model: firstModel },
    { index: 2, isCurrent: false, model: secondModel },
  ]);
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
])('loses nothing when the Nth database call %s, for every N', async (_description, ...fault) => {
  let firstFailingCall = 1;

  while (await runWithFault(firstFailingCall, ...fault)) {
    firstFailingCall++;
  }

  expect(firstFailingCall).toBeGreaterThan(100);
});
