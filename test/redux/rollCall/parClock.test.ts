import {
  getDueAtMs,
  getIntervalPatch,
  getStopClockPatch,
} from '../../../src/domain/rollCall/parClock';
import { deleteIncident, deletePeriod } from '../../../src/redux/incidents/thunks';
import { openPeriod } from '../../../src/redux/periodContent/thunks';
import { selectParClock, selectParValues } from '../../../src/redux/rollCall/selectors';
import { startRound, updatePar } from '../../../src/redux/rollCall/thunks';
import { createIncidentFixture } from '../../support/incidentFixture';
import { launchStore } from '../support/storeFixture';
import { openNextPeriod, relaunchInPeriod } from './periodFixture';

let fixture;

function toEpochMs(time: string) {
  return Date.parse(`2027-01-09T${time}:00-06:00`);
}

function setTime(time: string) {
  jest.setSystemTime(toEpochMs(time));
}

function getClock(store = fixture.store) {
  return selectParClock(store.getState(), fixture.incidentId);
}

function saveInterval(intervalMinutes: number, periodId = fixture.periodId) {
  fixture.store.dispatch(updatePar(periodId, () => getIntervalPatch(getClock(), intervalMinutes)));
}

function stopClock(periodId = fixture.periodId) {
  fixture.store.dispatch(updatePar(periodId, () => getStopClockPatch(getClock())));
}

function startRoundAt(time: string, periodId = fixture.periodId) {
  setTime(time);
  fixture.store.dispatch(startRound(periodId, 'Interval'));
}

beforeEach(async () => {
  setTime('14:00');
  fixture = await createIncidentFixture();
});

it('does not run after a round while no interval is set', () => {
  startRoundAt('14:05');

  expect(getDueAtMs(getClock())).toBeNull();
});

it('starts one round for two starts in a row', () => {
  startRoundAt('14:05');
  startRoundAt('14:05');

  expect(
    selectParValues(fixture.store.getState(), fixture.periodId)['rounds.2.calledAt'],
  ).toBeUndefined();
});

describe('with a 20-minute interval set at 14:00', () => {
  beforeEach(() => saveInterval(20));

  it('counts from that time before the first round', () => {
    expect(getDueAtMs(getClock())).toBe(toEpochMs('14:20'));
  });

  it('counts from the latest round', () => {
    startRoundAt('14:12');

    expect(getDueAtMs(getClock())).toBe(toEpochMs('14:32'));
  });

  it('counts from a round that is called after the device clock goes back', () => {
    startRoundAt('13:05');

    expect(getDueAtMs(getClock())).toBe(toEpochMs('13:25'));
  });

  it('ignores a mistyped time in an earlier round', () => {
    setTime('15:00');

    fixture.store.dispatch(
      updatePar(fixture.periodId, () => ({
        'rounds.1.calledAt': '2027-01-09T14:50:00.000-06:00',
        'rounds.2.calledAt': '2027-01-09T14:25:00.000-06:00',
      })),
    );

    expect(getDueAtMs(getClock())).toBe(toEpochMs('14:45'));
  });

  it('keeps its start when the interval changes', () => {
    setTime('14:25');

    saveInterval(15);

    expect(getDueAtMs(getClock())).toBe(toEpochMs('14:15'));
  });

  it('runs on in the next OP after a restart', async () => {
    const store = await relaunchInPeriod(fixture, await openNextPeriod(fixture));

    expect(getDueAtMs(getClock(store))).toBe(toEpochMs('14:20'));
  });

  it('is unknown after a restart until the earlier OP has been read', async () => {
    const nextPeriodId = await openNextPeriod(fixture);
    const store = await launchStore(fixture.services);

    await store.dispatch(openPeriod(nextPeriodId));

    expect(getClock(store)).toBeUndefined();
  });

  it('takes the interval of the latest OP that has one', async () => {
    saveInterval(30, await openNextPeriod(fixture));

    expect(getDueAtMs(getClock())).toBe(toEpochMs('14:30'));
  });

  it('ignores the rounds of a deleted OP', async () => {
    const nextPeriodId = await openNextPeriod(fixture);
    startRoundAt('14:12', nextPeriodId);

    await fixture.store.dispatch(deletePeriod(nextPeriodId));

    expect(getDueAtMs(getClock())).toBe(toEpochMs('14:20'));
  });

  it('keeps the interval of a deleted OP once a later OP has had a round', async () => {
    startRoundAt('14:12', await openNextPeriod(fixture));

    await fixture.store.dispatch(deletePeriod(fixture.periodId));

    expect(getDueAtMs(getClock())).toBe(toEpochMs('14:32'));
  });

  it('can be stopped from the next OP', async () => {
    stopClock(await openNextPeriod(fixture));

    expect(getDueAtMs(getClock())).toBeNull();
  });

  it('can be stopped after the device clock goes back', () => {
    setTime('13:00');

    stopClock();

    expect(getDueAtMs(getClock())).toBeNull();
  });

  it('runs again from a round that follows the stop', () => {
    stopClock();

    startRoundAt('15:00');

    expect(getDueAtMs(getClock())).toBe(toEpochMs('15:20'));
  });

  it('runs again from an interval that follows the stop', () => {
    stopClock();
    setTime('15:00');

    saveInterval(10);

    expect(getDueAtMs(getClock())).toBe(toEpochMs('15:10'));
  });

  it('keeps no summary of a deleted incident', async () => {
    const store = await relaunchInPeriod(fixture, await openNextPeriod(fixture));

    await store.dispatch(deleteIncident(fixture.incidentId));

    expect(store.getState().rollCall).toEqual({});
  });
});
