import {
  getCountdown,
  getDueAtMs,
  getParClock,
  parseInterval,
  stopParClock,
} from '../../src/domain/rollCall/parClock';
import { deletePeriod } from '../../src/redux/incidents/thunks';
import { selectSuggestedText } from '../../src/redux/worksheets/selectors';
import { typeFieldText } from '../../src/redux/worksheets/thunks';
import { createScene, setClock } from './scene';

let scene;

function getCountdownText() {
  const dueAtMs = getDueAtMs(getParClock(scene.data));
  return dueAtMs && getCountdown(dueAtMs, Date.now()).text;
}

beforeEach(async () => {
  scene = await createScene();
  scene.addUnits({ E4: 3 });
  scene.setParInterval(20);
});

it.each([
  ['0', null],
  ['1', 1],
  ['1,440', 1440],
  ['1441', null],
])('parses the interval "%s" as %s', (text, expected) => {
  expect(parseInterval(text)).toBe(expected);
});

it('warns of an interval past the limit on the form', () => {
  scene.typeValues('PAR', { 'setup.intervalMinutes': '2000' });

  expect(scene.readBox('PAR', 'setup.nextDue')).toEqual({
    text: '?',
    warning: 'Enter whole minutes, 1 to 1,440',
  });
});

it('counts from the latest round', () => {
  setClock('14:10');

  scene.callRound({ E4: 3 });

  expect(scene.readBox('PAR', 'setup.nextDue').text).toBe('14:30');
});

it('stays overdue when the interval changes', () => {
  setClock('14:40');

  scene.setParInterval(30);

  expect(getCountdownText()).toBe('PAR overdue by 10 min');
});

it('runs again after a round that the device clock dates before the stop', () => {
  setClock('15:00');
  scene.saveEdit(stopParClock);
  setClock('14:45');
  scene.callRound({ E4: 3 });

  setClock('14:56');

  expect(getCountdownText()).toBe('PAR due in 9 min');
});

it('resolves a call time that was still being typed at a restart', async () => {
  scene.callRound({ E4: 3 });
  setClock('14:35');
  scene.dispatch(typeFieldText(scene.periodId, 'PAR', 'rounds.1.calledAt', '1430'));
  await jest.advanceTimersByTimeAsync(500);

  await scene.restart();

  expect(scene.readBox('PAR', 'setup.nextDue').text).toBe('14:50');
});

describe('when a stopped clock is restarted', () => {
  beforeEach(() => {
    setClock('14:05');
    scene.saveEdit(stopParClock);
    setClock('15:00');
    scene.setParInterval(20);
  });

  it('counts from now', () => {
    expect(getCountdownText()).toBe('PAR due in 20 min');
  });

  it('keeps the stop on the form', () => {
    expect(scene.readBox('PAR', 'setup.clockStoppedAt').text).toBe('14:05');
  });
});

describe('in the next period', () => {
  beforeEach(() => scene.startNextPeriod());

  it('keeps running', () => {
    expect(getCountdownText()).toBe('PAR due in 20 min');
  });

  it('starts editing the blank Interval box from the running interval', () => {
    expect(
      selectSuggestedText(scene.store.getState(), scene.periodId, 'PAR', 'setup.intervalMinutes'),
    ).toBe('20');
  });

  it('prints the running interval once a round is called', () => {
    scene.callRound({ E4: 3 });

    expect(scene.readBox('PAR', 'setup.intervalMinutes').text).toBe('20');
  });

  it('keeps running when the period that started it is deleted', async () => {
    await scene.dispatch(deletePeriod(scene.firstPeriodId));

    expect(getCountdownText()).toBe('PAR due in 20 min');
  });

  it('stays stopped when the period that stopped it is deleted', async () => {
    scene.saveEdit(stopParClock);

    await scene.dispatch(deletePeriod(scene.periodId));

    expect(getCountdownText()).toBeNull();
  });
});
