import { getCurrentTimestamp } from '../../src/domain/time/timestamp';
import { updateIncident } from '../../src/redux/incidents/thunks';
import { addMayday } from '../../src/redux/mayday/thunks';
import { flushChanges } from '../../src/redux/records/editThunks';
import { selectStatusItems } from '../../src/redux/status/alarms';
import { createScene, setClock } from '../records/scene';
import { setSystemTimeZone } from '../support/timeZone';

let scene;

beforeEach(async () => {
  scene = await createScene();
  scene.addUnits({ 'Engine 4': 4, 'Ladder 7': 4 });
});

const getItems = () => selectStatusItems(scene.store.getState(), 'fire', Date.now());
const getTitles = () => getItems().map(item => item.title);

function addEntrant(allowedMinutes, name = 'Okafor') {
  scene.setValues('CW-H', {
    'entryLog.1.name': name,
    'entryLog.1.onAir': getCurrentTimestamp(),
    'entryLog.1.allowedMinutes': String(allowedMinutes),
  });
}

it('has only the elapsed time for an incident without clocks or alerts', () => {
  expect(getTitles()).toEqual(['6 h elapsed']);
});

it('orders a Mayday, a missing member, a turn-back and an overdue PAR', () => {
  scene.setParInterval(10);
  addEntrant(20);
  scene.callRound({ 'Engine 4': 4, 'Ladder 7': 3 });
  scene.dispatch(addMayday('fire'));

  setClock('14:22');

  expect(getTitles()).toEqual([
    'Mayday 1 · 22:00',
    '1 missing',
    'Okafor: turn back',
    'PAR overdue by 12 min',
    '6 h 22 min elapsed',
  ]);
});

it('orders running countdowns by their deadlines', () => {
  addEntrant(30);
  scene.setParInterval(20);

  expect(getTitles()).toEqual(['PAR due in 20 min', 'Turn back in 30 min', '6 h elapsed']);
});

it('has no clock or alert for a closed incident', async () => {
  scene.setParInterval(10);
  scene.dispatch(addMayday('fire'));

  await scene.dispatch(updateIncident('fire', { closedAt: getCurrentTimestamp() }));

  expect(getItems()).toMatchObject([{ title: 'Incident closed', detail: '2027-01-09 14:00' }]);
});

describe('the roll call', () => {
  it('names a missing member’s unit and assignment', () => {
    scene.updateUnit('Ladder 7', { assignment: 'Division 2' });

    scene.callRound({ 'Engine 4': 4, 'Ladder 7': 3 });

    expect(getItems()[0]).toMatchObject({ title: '1 missing', detail: 'Ladder 7 · Division 2' });
  });

  it('keeps tone danger when the next round starts', () => {
    scene.callRound({ 'Engine 4': 4, 'Ladder 7': 3 });

    scene.startRound();

    expect(getItems()[0]).toMatchObject({ title: '1 missing', tone: 'danger' });
  });

  it('has tone warning while a round is open', () => {
    scene.startRound();
    scene.saveAnswers({ 'Engine 4': 4 });

    expect(getItems()[0]).toMatchObject({ tone: 'warning', detail: '1 of 2 units answered' });
  });

  it('has tone warning after a round with an unknown crew', () => {
    scene.addUnits({ 'County 31': null });

    scene.callRound({ 'Engine 4': 4, 'Ladder 7': 4, 'County 31': 3 });

    expect(getItems()[0]).toMatchObject({ tone: 'warning', title: 'PAR: 1 unconfirmed' });
  });

  it('has no item after a round with all accounted for', () => {
    scene.callRound({ 'Engine 4': 4, 'Ladder 7': 4 });

    expect(getTitles()).toEqual(['6 h elapsed']);
  });
});

describe('the PAR clock', () => {
  it.each([
    ['14:08', 'PAR due in 12 min', 'accent'],
    ['14:19', 'PAR due in 1 min', 'warning'],
    ['14:20', 'PAR overdue', 'danger'],
  ])('at %s reads "%s" with tone %s', (time, title, tone) => {
    scene.setParInterval(20);

    setClock(time);

    expect(getItems()[0]).toMatchObject({ title, tone });
  });

  it('asks for a PAR when a typed interval has no time to count from', () => {
    scene.typeValues('PAR', { 'setup.intervalMinutes': '20' });

    expect(getItems()[0]).toMatchObject({ title: 'Call a PAR', detail: 'to start its clock' });
  });

  it('asks for a PAR when the device clock goes back past its start', () => {
    scene.setParInterval(20);

    setClock('13:00');

    expect(getItems()[0]).toMatchObject({ title: 'Call a PAR', detail: 'to reset its clock' });
  });
});

describe('a hazmat entrant', () => {
  it.each([
    ['14:08', 'Turn back in 12 min', 'Okafor · at 14:20', 'accent'],
    ['14:15', 'Turn back in 5 min', 'Okafor · at 14:20', 'warning'],
    ['14:20', 'Okafor: turn back', 'Due now', 'danger'],
    ['14:27', 'Okafor: turn back', '7 min overdue', 'danger'],
  ])('at %s reads "%s, %s" with tone %s', (time, title, detail, tone) => {
    addEntrant(20);

    setClock(time);

    expect(getItems()[0]).toMatchObject({ title, detail, tone });
  });

  it('is named by its row when its name is blank', () => {
    addEntrant(20, '');

    setClock('14:21');

    expect(getTitles()[0]).toBe('Entrant 1: turn back');
  });

  it.each(['out', 'offAir'])('has no countdown once %s is entered', columnId => {
    addEntrant(20);

    scene.typeValues('CW-H', { [`entryLog.1.${columnId}`]: '1400' });

    expect(getTitles()).toEqual(['6 h elapsed']);
  });
});

it.each([
  ['a restart', () => scene.restart()],
  ['Next OP', () => scene.startNextPeriod()],
  ['a time zone change', () => setSystemTimeZone('Asia/Kolkata')],
])('keeps every timer across %s', async (_description, applyChange) => {
  scene.setParInterval(20);
  addEntrant(30);
  scene.dispatch(addMayday('fire'));
  await scene.dispatch(flushChanges());

  await applyChange();
  setClock('14:08');

  expect(getTitles()).toEqual([
    'Mayday 1 · 8:00',
    'PAR due in 12 min',
    'Turn back in 22 min',
    '6 h 8 min elapsed',
  ]);
});
