import { getIncidentAlerts } from '../../src/domain/records/incidentHeader';
import { getDueAtMs, getParClock } from '../../src/domain/rollCall/parClock';
import { MS_PER_DAY } from '../../src/domain/time/duration';
import { selectIncident, selectPeriods } from '../../src/redux/incidents/selectors';
import {
  closeIncident,
  deleteIncident,
  deletePeriod,
  startNextPeriod,
} from '../../src/redux/incidents/thunks';
import { selectDeletedItems } from '../../src/redux/recentlyDeleted/slice';
import {
  purgeDeletedItems,
  purgeExpiredItems,
  restoreDeletedItem,
} from '../../src/redux/recentlyDeleted/thunks';
import { openPeriod } from '../../src/redux/records/loadThunks';
import { NIGHT_PERIOD } from '../redux/support/storeFixture';
import { TEST_START_MS } from '../support/clock';
import { createScene } from './scene';

let scene;

function getDeletedItems() {
  return selectDeletedItems(scene.store.getState());
}

async function restoreItem(itemId) {
  await scene.dispatch(restoreDeletedItem(itemId));
  await scene.dispatch(openPeriod(scene.firstPeriodId));
}

async function startReplacementPeriod() {
  scene.periodId = 'replacement';
  await scene.dispatch(startNextPeriod('fire', scene.periodId, NIGHT_PERIOD));
}

beforeEach(async () => {
  scene = await createScene();
  scene.typeValues('CW-F', {
    'assignments.1.unit': 'L7',
    'assignments.1.crewCount': '4',
    'mayday.1.received': '1330',
  });
  scene.callRound({ L7: 3 });
});

it('restores a deleted incident whole after a restart', async () => {
  const expectedData = scene.data;
  await scene.dispatch(deleteIncident('fire'));
  await scene.restart();

  await restoreItem('fire');

  expect(scene.data).toEqual(expectedData);
});

it('erases the records with Delete now', async () => {
  await scene.dispatch(deleteIncident('fire'));

  await scene.dispatch(purgeDeletedItems(getDeletedItems()));

  expect(await scene.repository.readRecords([scene.periodId])).toEqual([]);
});

describe('a restored period', () => {
  beforeEach(() => scene.startNextPeriod());

  it.each(['CW-F', 'PAR'])('prints %s as before', async templateCode => {
    const expectedValues = scene.getValues(templateCode, scene.firstPeriodId);
    await scene.dispatch(deletePeriod(scene.firstPeriodId));

    await restoreItem(scene.firstPeriodId);

    expect(scene.getValues(templateCode, scene.firstPeriodId)).toEqual(expectedValues);
  });

  it('removes the rows that its deletion moved to another period', async () => {
    await scene.dispatch(deletePeriod(scene.firstPeriodId));

    await restoreItem(scene.firstPeriodId);

    expect(scene.getValues('CW-F')).toEqual({});
  });

  it('does not reopen a Mayday that was cleared meanwhile', async () => {
    await scene.dispatch(deletePeriod(scene.firstPeriodId));
    scene.typeValues('CW-F', { 'mayday.1.cleared': '1345' });

    await restoreItem(scene.firstPeriodId);

    expect(getIncidentAlerts(scene.data).openMaydayCount).toBe(0);
  });

  it('keeps a unit released that was released after the deletion', async () => {
    const deletedId = scene.periodId;
    scene.addUnits({ E4: 3 });
    await scene.dispatch(deletePeriod(deletedId));
    scene.periodId = scene.firstPeriodId;
    scene.updateUnit('E4', { released: true });

    await restoreItem(deletedId);

    expect(scene.getUnit('E4').isReleased).toBe(true);
  });

  it.each([
    ['as the latest period', async () => (scene.periodId = scene.firstPeriodId)],
    ['under a new number', startReplacementPeriod],
  ])('keeps a PAR interval that was set meanwhile, %s', async (_description, openOtherPeriod) => {
    const deletedId = scene.periodId;
    scene.setParInterval(30);
    await scene.dispatch(deletePeriod(deletedId));
    await openOtherPeriod();
    scene.setParInterval(10);

    await restoreItem(deletedId);

    expect(getParClock(scene.data).intervalMinutes).toBe(10);
  });

  it('prints its own PAR interval when a later period follows', async () => {
    scene.periodId = scene.firstPeriodId;
    scene.setParInterval(30);
    await scene.dispatch(deletePeriod(scene.firstPeriodId));
    scene.periodId = 'op-2';
    scene.setParInterval(10);

    await restoreItem(scene.firstPeriodId);

    expect(scene.getValues('PAR', scene.firstPeriodId)['setup.intervalMinutes']).toBe('30');
  });

  it('takes the next number when its own is in use', async () => {
    const deletedId = scene.periodId;
    await scene.dispatch(deletePeriod(deletedId));
    await startReplacementPeriod();

    await restoreItem(deletedId);

    expect(selectPeriods(scene.store.getState(), 'fire').at(-1)).toMatchObject({
      id: deletedId,
      index: 3,
    });
  });

  it('also restores its deleted incident', async () => {
    await scene.dispatch(deletePeriod(scene.periodId));
    await scene.dispatch(deleteIncident('fire'));

    await restoreItem(scene.periodId);

    expect(selectPeriods(scene.store.getState(), 'fire')).toHaveLength(2);
  });
});

it('orders a round that followed a restart after those of a restored period', async () => {
  scene = await createScene();
  scene.addUnits({ L7: 4 });
  scene.callRound({ L7: 4 });
  await scene.startNextPeriod();
  scene.typeValues('PAR', {
    'rounds.1.units.1.countedCount': '4',
    'rounds.2.units.1.countedCount': '4',
    'rounds.2.completedAt': '1400',
  });
  await scene.dispatch(deletePeriod('op-2'));
  scene.periodId = scene.firstPeriodId;
  await scene.restart();
  const { id } = scene.startRound();

  await restoreItem('op-2');

  expect(scene.getLatestRound().id).toBe(id);
});

it.each([
  ['keeps it for 29 days of daily use', Array.from({ length: 29 }, (_, index) => index + 1), 1],
  [
    'purges it on the 30th day of daily use',
    Array.from({ length: 30 }, (_, index) => index + 1),
    0,
  ],
  ['keeps it when the clock jumps a year ahead and stays', [365, 366, 380], 1],
  ['keeps it when the clock jumps ahead twice', [365, 1, 730, 2], 1],
  ['purges it 30 days after a launch that follows a long gap', [40, 70], 0],
  ['purges it 30 days after a clock that was ahead is corrected', [-365, -335], 0],
])('retention of a deleted incident: %s', async (_description, launchDays, expectedItemCount) => {
  await scene.dispatch(deleteIncident('fire'));

  for (const day of launchDays) {
    jest.setSystemTime(TEST_START_MS + day * MS_PER_DAY);
    await scene.restart();
    await scene.dispatch(purgeExpiredItems());
  }

  expect(getDeletedItems()).toHaveLength(expectedItemCount);
});

describe('Close incident', () => {
  it('records the time', async () => {
    await scene.dispatch(closeIncident('fire'));

    expect(selectIncident(scene.store.getState(), 'fire').closedAt).toBe(
      '2027-01-09T14:00:00.000-06:00',
    );
  });

  it('stops the PAR clock', async () => {
    scene.setParInterval(20);

    await scene.dispatch(closeIncident('fire'));

    expect(getDueAtMs(getParClock(scene.data))).toBeNull();
  });

  it('keeps a missing member on record', async () => {
    await scene.dispatch(closeIncident('fire'));

    expect(scene.getMissingHeadline()).toBe('1 missing');
  });
});
