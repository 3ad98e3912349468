import { getMemberGroups } from '../../src/domain/rollCall/memberGroups';
import { getMissingUnits, getMissingUnitsText } from '../../src/domain/rollCall/missingMembers';
import { accountForUnit, cancelRound } from '../../src/domain/rollCall/roundEdits';
import { selectIncidentSummaries } from '../../src/redux/incidents/selectors';
import { deletePeriod } from '../../src/redux/incidents/thunks';
import { flushChanges } from '../../src/redux/records/editThunks';
import { launchStore } from '../redux/support/storeFixture';
import { createScene, setClock } from './scene';

let scene;

beforeEach(async () => {
  scene = await createScene();
  scene.addUnits({ 'Engine 4': 3, 'Ladder 7': 4 });
  scene.typeValues('CW-F', {
    'assignments.1.unit': 'Ladder 7',
    'assignments.1.division': 'Division 2',
  });
});

function accountForLadder() {
  scene.saveEdit((edit, periodId) => accountForUnit(edit, periodId, scene.getUnit('Ladder 7').id));
}

it('counts a short answer as missing before its round finishes', () => {
  scene.startRound();

  scene.saveAnswers({ 'Ladder 7': 3 });

  expect(scene.getMissingHeadline()).toBe('1 missing');
});

it('raises no alert for an unanswered unit while its round is open', () => {
  scene.startRound();

  expect(scene.getMissingHeadline()).toBe('');
});

it('raises an alert for an unanswered unit when its round finishes', () => {
  scene.callRound({ 'Engine 4': 3 });

  expect(scene.getMissingHeadline()).toBe('1 unit not answered');
});

it('never completes a round with an unknown crew', () => {
  scene.addUnits({ 'Medic 3': null });
  scene.startRound();

  scene.saveAnswers({ 'Engine 4': 3, 'Ladder 7': 4, 'Medic 3': 2 });

  expect(scene.getLatestRound()).toMatchObject({ status: 'unconfirmed', isFinished: false });
});

it('does not offset a shortfall with the surplus of another unit', () => {
  scene.callRound({ 'Engine 4': 4, 'Ladder 7': 3 });

  expect(scene.readBox('PAR', 'rounds.1.unaccountedTotal').text).toBe('1');
});

it('orders rounds by when they were recorded, not by period', async () => {
  await scene.startNextPeriod();
  scene.callRound({ 'Engine 4': 3, 'Ladder 7': 4 });
  scene.periodId = scene.firstPeriodId;

  scene.callRound({ 'Engine 4': 3, 'Ladder 7': 2 });

  expect(scene.getMissingHeadline()).toBe('2 missing');
});

it('raises no alert for the first digit of a typed count', () => {
  scene.updateUnit('Engine 4', { crewCount: 12 });

  scene.typeValues('PAR', { 'rounds.1.units.1.countedCount': '12' });

  expect(scene.getLatestRound().answers.map(answer => answer.values.countedCount)).toEqual([12]);
});

it('raises an alert when Expected is retyped above the count', () => {
  scene.callRound({ 'Engine 4': 3, 'Ladder 7': 4 });

  scene.typeValues('PAR', { 'rounds.1.units.2.expectedCount': '5' });

  expect(scene.getMissingHeadline()).toBe('1 missing');
});

it.each(['rounds.2.units.3.expectedCount', 'units.3.crewCount'])(
  'clears an unanswered unit whose unknown crew is typed in %s after its count',
  fieldId => {
    scene.addUnits({ 'Medic 3': null });
    scene.callRound({ 'Engine 4': 3, 'Ladder 7': 4 });

    scene.typeValues('PAR', { 'rounds.2.units.3.countedCount': '2', [fieldId]: '2' });

    expect(scene.getMissingHeadline()).toBe('');
  },
);

it('withdraws the shortfall of a canceled round', () => {
  const { id } = scene.startRound();
  scene.saveAnswers({ 'Ladder 7': 3 });

  scene.saveEdit(edit => cancelRound(edit, id));

  expect(scene.getMissingHeadline()).toBe('');
});

it('keeps a shortfall when an earlier round is corrected to the full crew', () => {
  const firstRoundId = scene.callRound({ 'Engine 4': 3 });
  scene.callRound({ 'Engine 4': 3, 'Ladder 7': 3 });

  scene.saveAnswers({ 'Ladder 7': 4 }, firstRoundId);

  expect(scene.getMissingHeadline()).toBe('1 missing');
});

describe('after a round with Ladder 7 at 3 of 4', () => {
  beforeEach(() => {
    scene.callRound({ 'Engine 4': 3, 'Ladder 7': 3 });
  });

  it.each([
    ['the next round starts', () => scene.startRound()],
    ['the same count in the next round', () => scene.callRound({ 'Engine 4': 3, 'Ladder 7': 3 })],
    ['a rename', () => scene.updateUnit('Ladder 7', { unit: 'Truck 7' })],
    [
      'its name is erased',
      () => scene.typeValues('PAR', { 'units.2.unit': '', 'units.2.crewCount': '' }),
    ],
    ['its count is erased', () => scene.typeValues('PAR', { 'rounds.1.units.2.countedCount': '' })],
    [
      'Expected is lowered',
      () => scene.typeValues('PAR', { 'rounds.1.units.2.expectedCount': '3' }),
    ],
    ['the clock is set back', () => setClock('09:00')],
    [
      'Next OP and a PAR of the others',
      async () => {
        await scene.startNextPeriod();
        scene.callRound({ 'Engine 4': 3 });
      },
    ],
    [
      'its release and a PAR of the others',
      () => {
        scene.updateUnit('Ladder 7', { released: true });
        scene.callRound({ 'Engine 4': 3 });
      },
    ],
    [
      'a smaller crew answers in full',
      () => {
        scene.updateUnit('Ladder 7', { crewCount: 3 });
        scene.callRound({ 'Engine 4': 3, 'Ladder 7': 3 });
      },
    ],
    [
      'its period is deleted',
      async () => {
        await scene.startNextPeriod();
        await scene.dispatch(deletePeriod(scene.firstPeriodId));
      },
    ],
  ])('still has 1 missing after %s and a restart', async (_description, runAction) => {
    await runAction();
    await scene.dispatch(flushChanges());

    await scene.restart();

    expect(getMissingUnits(scene.data)).toMatchObject([{ name: 'Ladder 7', missingCount: 1 }]);
  });

  it('names the unit and where it was assigned', () => {
    expect(getMissingUnitsText(getMissingUnits(scene.data))).toBe('Ladder 7 · Division 2');
  });

  it('gives the incident list the alert without reading a record', async () => {
    await scene.dispatch(flushChanges());

    const store = await launchStore({ repository: scene.repository });

    expect(selectIncidentSummaries(store.getState())[0].alerts.missingUnits).toMatchObject([
      { name: 'Ladder 7', location: 'Division 2', missingCount: 1 },
    ]);
  });

  it('calls the short crew first in the next round', () => {
    const [firstGroup] = getMemberGroups(scene.data, scene.startRound());

    expect(firstGroup.members).toMatchObject([{ name: 'Ladder 7', wasShort: true }]);
  });

  it('expects the earlier crew of a unit that was since reduced', () => {
    scene.updateUnit('Ladder 7', { crewCount: 3 });

    scene.callRound({ 'Engine 4': 3, 'Ladder 7': 3 });

    expect(scene.readBox('PAR', 'rounds.2.result').text).toBe('1 missing');
  });

  it('follows a lower count in a later round', () => {
    scene.callRound({ 'Engine 4': 3, 'Ladder 7': 1 });

    expect(scene.getMissingHeadline()).toBe('3 missing');
  });

  it('clears the alert with a full count', () => {
    scene.callRound({ 'Engine 4': 3, 'Ladder 7': 4 });

    expect(scene.getMissingHeadline()).toBe('');
  });

  it('restores the alert when a mistaken full count is marked as not answered', () => {
    scene.startRound();
    scene.saveAnswers({ 'Ladder 7': 4 });

    scene.saveAnswers({ 'Ladder 7': null });

    expect(scene.getMissingHeadline()).toBe('1 missing');
  });

  it('stays cleared when a full count is raised', () => {
    scene.startRound();
    scene.saveAnswers({ 'Ladder 7': 4 });

    scene.saveAnswers({ 'Ladder 7': 5 });

    expect(scene.getMissingHeadline()).toBe('');
  });

  it('clears the alert with "Accounted for"', () => {
    accountForLadder();

    expect(scene.getMissingHeadline()).toBe('');
  });

  it('keeps the result of the round after "Accounted for"', () => {
    accountForLadder();

    expect(scene.readBox('PAR', 'rounds.1.result').text).toBe('1 missing');
  });

  it('raises a new alert for a short answer after "Accounted for"', () => {
    accountForLadder();

    scene.callRound({ 'Engine 4': 3, 'Ladder 7': 2 });

    expect(scene.getMissingHeadline()).toBe('2 missing');
  });

  it('stays cleared when the period in which the member was found is deleted', async () => {
    await scene.startNextPeriod();
    accountForLadder();

    await scene.dispatch(deletePeriod(scene.periodId));

    expect(scene.getMissingHeadline()).toBe('');
  });
});
