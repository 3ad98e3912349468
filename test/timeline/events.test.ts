import { declareStrategy, stampParAfterChange } from '../../src/domain/board/strategy';
import { copySections, getCopyableSections } from '../../src/domain/records/copyForward';
import { appendRow } from '../../src/domain/records/rows';
import { accountForUnit, cancelRound } from '../../src/domain/rollCall/roundEdits';
import { releaseUnit } from '../../src/domain/roster/moves';
import { getCurrentTimestamp } from '../../src/domain/time/timestamp';
import { checkTask } from '../../src/redux/checklists/thunks';
import { deletePeriod, updateIncident } from '../../src/redux/incidents/thunks';
import { selectTimeline, selectTimelineEventCount } from '../../src/redux/timeline/selectors';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import { createScene, setClock } from '../records/scene';
import { getEvents, getLines, getRunKey, logText, moveNamedUnit } from './timelineScene';

let scene;

beforeEach(async () => {
  scene = await createScene();
});

async function carryToNextPeriod(templateCode) {
  await scene.startNextPeriod();
  const sections = getCopyableSections(
    scene.data,
    scene.periodId,
    getWorksheetTemplate(templateCode),
  );
  scene.saveEdit((edit, periodId) => copySections(edit, periodId, sections));
}

describe('the whole incident', () => {
  it('lists the start of each period', async () => {
    await scene.startNextPeriod();

    const events = selectTimeline(scene.store.getState(), 'fire');

    expect(events.map(event => event.text)).toEqual(['OP 1 starts', 'OP 2 starts']);
  });

  it('counts as many events as it lists', () => {
    logText(scene, 'Roof sagging');
    scene.addUnits({ E4: 4 });

    expect(selectTimelineEventCount(scene.store.getState(), 'fire')).toBe(3);
  });

  it('merges the logs of the positions', () => {
    scene.dispatch(checkTask(getRunKey(scene), 'sizeUp'));
    logText(scene, 'Side C wall is bulging', 'SOFR');

    expect(getEvents(scene)).toMatchObject([
      { text: 'Checked: Size up the scene', source: 'Incident Commander' },
      { text: 'Side C wall is bulging', source: 'Safety Officer' },
    ]);
  });

  it('drops the events of a deleted period', async () => {
    await scene.startNextPeriod();
    logText(scene, 'Overhaul');

    await scene.dispatch(deletePeriod(scene.periodId));

    expect(getLines(scene)).toEqual([]);
  });

  it('lists a closing and a reopening', async () => {
    await scene.dispatch(updateIncident('fire', { closedAt: getCurrentTimestamp() }));
    setClock('14:30');
    await scene.dispatch(updateIncident('fire', { closedAt: null }));

    expect(getLines(scene)).toEqual(['14:00 Incident closed', '14:30 Incident reopened']);
  });
});

describe('worksheets', () => {
  it('describes a time with the values of its row', () => {
    scene.setValues('CW-M', {
      'transportLog.1.tagNumber': '107',
      'transportLog.1.category.red': true,
      'transportLog.1.destination': 'St. Anne',
      'transportLog.1.departed': '1352',
    });

    expect(getLines(scene)).toEqual(['13:52 Patient 107, Red, departed for St. Anne']);
  });

  it('does not expand a placeholder in user text', () => {
    scene.setValues('CW-F', { 'eventLog.1.time': '1350', 'eventLog.1.event': '[{from}] $&' });

    expect(getLines(scene)).toEqual(['13:50 [{from}] $&']);
  });

  it('omits a planned time', () => {
    scene.setValues('CW-A', { 'resources.1.resource': 'Dozer', 'resources.1.eta': '1500' });

    expect(getLines(scene)).toEqual([]);
  });

  it('omits a time that was cleared', () => {
    scene.typeValues('CW-F', { 'benchmarks.gasOff': '1350' });
    scene.typeValues('CW-F', { 'benchmarks.gasOff': '' });

    expect(getLines(scene)).toEqual([]);
  });

  it("lists each change of a suspect's status", () => {
    scene.setValues('CW-L', { 'threat.status.active': true });
    setClock('14:12');
    scene.setValues('CW-L', { 'threat.status.active': false, 'threat.status.inCustody': true });

    expect(getLines(scene)).toEqual([
      '14:00 Suspect status: Active',
      '14:12 Suspect status: In custody',
    ]);
  });

  it('lists a status once when a later period repeats it', async () => {
    scene.setValues('CW-L', { 'threat.status.barricaded': true });
    await scene.startNextPeriod();

    scene.setValues('CW-L', { 'threat.status.barricaded': true });

    expect(getLines(scene)).toHaveLength(1);
  });

  it('lists a Mayday of a worksheet that has no Mayday table', () => {
    scene.saveEdit((edit, periodId) =>
      appendRow(edit, { periodId, collection: 'CW-H/mayday' }, { received: edit.now, unit: 'HM1' }),
    );

    expect(getEvents(scene)).toMatchObject([
      { text: 'Mayday 1 received, HM1', formCodes: ['CW-H'] },
    ]);
  });

  describe('a row carried to the next period', () => {
    beforeEach(async () => {
      scene.setValues('CS-L', { 'agencies.1.name': 'Red Cross', 'agencies.1.checkedIn': '1330' });
      await carryToNextPeriod('CS-L');
    });

    it('is one event, of its first period', () => {
      expect(scene.getValues('CS-L')).toHaveProperty(['agencies.1.checkedIn']);
      expect(getEvents(scene)).toMatchObject([{ periodId: scene.firstPeriodId }]);
    });

    it('stays one event when its time is retyped there', () => {
      scene.typeValues('CS-L', { 'agencies.1.checkedIn': '1335' });

      expect(getLines(scene)).toEqual(['13:35 Red Cross checked in (was 13:30)']);
    });
  });
});

describe('strategy', () => {
  const declareMode = (templateCode, mode) =>
    scene.saveEdit((edit, periodId) => declareStrategy(edit, { periodId, templateCode }, mode));

  it.each(['CW-F', 'CW-H'])('lists each declaration on %s once', templateCode => {
    declareMode(templateCode, 'offensive');
    setClock('14:20');
    declareMode(templateCode, 'defensive');

    expect(getLines(scene)).toEqual([
      '14:00 Strategy declared: offensive',
      '14:20 Strategy changed to defensive',
    ]);
  });

  it('dates a strategy without a time by its check', () => {
    scene.setValues('CW-F', { 'strategy.initial.offensive': true });

    expect(getLines(scene)).toEqual(['14:00 Strategy declared: offensive']);
  });

  it('lists the PAR after a change once', () => {
    declareMode('CW-F', 'offensive');
    declareMode('CW-F', 'defensive');
    setClock('14:21');

    scene.startRound();
    scene.saveEdit(stampParAfterChange);

    expect(getLines(scene).slice(2)).toEqual(['14:21 PAR called']);
  });
});

describe('units', () => {
  beforeEach(() => {
    scene.addUnits({ E4: 4 });
    setClock('14:02');
    moveNamedUnit(scene, 'E4', 'Division 1', 'Fire attack');
    setClock('14:20');
  });

  it('lists an arrival and a move', () => {
    expect(getLines(scene)).toEqual(['14:00 E4 arrived', '14:02 E4 to Division 1, Fire attack']);
  });

  it.each([
    ['Division 2', '14:20 E4 to Division 2'],
    ['Rehab', '14:20 E4 to Rehab'],
    ['Staging', '14:20 E4 out of Division 1'],
  ])('lists a further move to %s as one event', (destination, expectedLine) => {
    moveNamedUnit(scene, 'E4', destination);

    expect(getLines(scene).slice(2)).toEqual([expectedLine]);
  });

  it('lists a move from Rehab to Staging', () => {
    moveNamedUnit(scene, 'E4', 'Rehab');
    setClock('14:40');

    moveNamedUnit(scene, 'E4', 'Staging');

    expect(getLines(scene).at(-1)).toBe('14:40 E4 to Staging');
  });

  it('lists a release from an assignment as one event', () => {
    scene.saveEdit((edit, periodId) => releaseUnit(edit, periodId, scene.getUnit('E4').id));

    expect(getLines(scene).slice(2)).toEqual(['14:20 E4 released']);
  });
});

describe('roll call', () => {
  const getLastEvent = () => getEvents(scene).at(-1);

  beforeEach(() => scene.addUnits({ E4: 3, L7: 4 }));

  it('gives the total of a complete round', () => {
    scene.callRound({ E4: 3, L7: 4 });

    expect(getLastEvent()).toMatchObject({
      text: 'PAR: all 7 accounted for',
      source: 'Round 1 · Interval',
      tone: 'success',
    });
  });

  it('names the units that a round did not account for', () => {
    scene.callRound({ L7: 3 });

    expect(getLastEvent()).toMatchObject({
      text: 'PAR: E4, not answered; L7, 1 missing',
      tone: 'danger',
    });
  });

  it('shows a missing member before the round ends', () => {
    scene.startRound();

    scene.saveAnswers({ L7: 3 });

    expect(getLastEvent().text).toBe('PAR: L7, 1 missing');
  });

  it('names the shortfall that a canceled round withdrew', () => {
    const roundId = scene.callRound({ E4: 3, L7: 3 });

    scene.saveEdit(edit => cancelRound(edit, roundId));

    expect(getLastEvent().text).toBe('PAR canceled, withdrawing: L7, 1 missing');
  });

  it('lists an "Accounted for" with its note', () => {
    scene.callRound({ E4: 3, L7: 3 });

    scene.saveEdit((edit, periodId) =>
      accountForUnit(edit, periodId, scene.getUnit('L7').id, { note: 'In rehab' }),
    );

    expect(getLastEvent().text).toBe('L7 accounted for: In rehab');
  });

  it('names a member who is missing when the incident closes', async () => {
    scene.callRound({ E4: 3, L7: 3 });

    await scene.dispatch(updateIncident('fire', { closedAt: getCurrentTimestamp() }));

    expect(getLastEvent().text).toBe('Closed with 1 missing: L7');
  });
});
