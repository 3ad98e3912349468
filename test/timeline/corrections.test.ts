import { canStrikeOut } from '../../src/domain/records/corrections';
import { getOpenMaydays } from '../../src/domain/records/maydays';
import { accountForUnit } from '../../src/domain/rollCall/roundEdits';
import { getCurrentTimestamp } from '../../src/domain/time/timestamp';
import { flushChanges } from '../../src/redux/records/editThunks';
import { createScene, setClock } from '../records/scene';
import {
  correctEvent,
  getEvents,
  getLines,
  logText,
  moveNamedUnit,
  restoreEvent,
  strikeOutEvent,
} from './timelineScene';

let scene;

beforeEach(async () => {
  scene = await createScene();
});

const readBoxText = fieldId => scene.readBox('CW-F', fieldId).text;
const stampField = fieldId => scene.setValues('CW-F', { [fieldId]: getCurrentTimestamp() });

describe('a log entry', () => {
  beforeEach(() => logText(scene, 'Wall bulging'));

  it('keeps the time it was entered through several corrections', () => {
    correctEvent(scene, '14:00', '13:55');
    correctEvent(scene, '13:55', '13:52');

    expect(getLines(scene)).toEqual(['13:52 Wall bulging (entered 14:00)']);
  });

  it('loses its mark when it is corrected back', () => {
    correctEvent(scene, '14:00', '13:55');
    correctEvent(scene, '13:55', '14:00');

    expect(getLines(scene)).toEqual(['14:00 Wall bulging']);
  });

  it('dates a mark of another day', () => {
    setClock('2027-01-10T09:00:00-06:00');

    strikeOutEvent(scene, '14:00');

    expect(getLines(scene)).toEqual(['14:00 Wall bulging (struck out 2027-01-10 09:00)']);
  });

  it('keeps both marks after a restart', async () => {
    correctEvent(scene, '14:00', '13:55');
    setClock('14:10');
    strikeOutEvent(scene, '13:55');

    await scene.dispatch(flushChanges());
    await scene.restart();

    expect(getLines(scene)).toEqual(['13:55 Wall bulging (entered 14:00) (struck out 14:10)']);
  });
});

describe('a stamp', () => {
  beforeEach(() => {
    stampField('benchmarks.gasOff');
    setClock('14:10');
  });

  it('shows a correction in its box', () => {
    correctEvent(scene, '14:00', '13:55');

    expect(readBoxText('benchmarks.gasOff')).toBe('13:55');
  });

  it('leaves the form when it is struck out', () => {
    strikeOutEvent(scene, '14:00');

    expect(scene.getValues('CW-F')).toEqual({});
  });

  it('stays on the timeline, struck out, beside a later stamp of the same box', () => {
    strikeOutEvent(scene, '14:00');

    stampField('benchmarks.gasOff');

    expect(getLines(scene)).toEqual(['14:00 Gas off (struck out 14:10)', '14:10 Gas off']);
  });

  it('is restored with its correction', () => {
    correctEvent(scene, '14:00', '13:55');
    strikeOutEvent(scene, '13:55');

    restoreEvent(scene, '13:55');

    expect(getLines(scene)).toEqual(['13:55 Gas off (entered 14:00)']);
  });

  it('strikes out the later stamp of its box when it is restored', () => {
    strikeOutEvent(scene, '14:00');
    stampField('benchmarks.gasOff');

    restoreEvent(scene, '14:00');

    expect(getLines(scene)).toEqual(['14:00 Gas off', '14:10 Gas off (struck out 14:10)']);
  });
});

describe('a change of status', () => {
  beforeEach(() => scene.setValues('CW-L', { 'threat.status.inCustody': true }));

  it('can be corrected without changing the form', () => {
    correctEvent(scene, '14:00', '13:52');

    expect(getLines(scene)).toEqual(['13:52 Suspect status: In custody (entered 14:00)']);
    expect(scene.getValues('CW-L')).toEqual({ 'threat.status.inCustody': true });
  });

  it('returns the form to the earlier status when it is struck out', () => {
    setClock('14:05');
    scene.setValues('CW-L', { 'threat.status.fled': true });

    strikeOutEvent(scene, '14:05');

    expect(scene.getValues('CW-L')).toEqual({ 'threat.status.inCustody': true });
    expect(getLines(scene)).toEqual([
      '14:00 Suspect status: In custody',
      '14:05 Suspect status: Fled (struck out 14:05)',
    ]);
  });

  it('is checked again when it is restored', () => {
    strikeOutEvent(scene, '14:00');

    restoreEvent(scene, '14:00');

    expect(scene.getValues('CW-L')).toEqual({ 'threat.status.inCustody': true });
    expect(getLines(scene)).toEqual(['14:00 Suspect status: In custody']);
  });
});

describe('a move', () => {
  beforeEach(() => {
    scene.addUnits({ E4: 4, L7: 3 });
    moveNamedUnit(scene, 'E4', 'Division 1');
    setClock('14:20');
    moveNamedUnit(scene, 'E4', 'Roof');
    setClock('14:25');
  });

  it('also changes the Out of the previous assignment when it is corrected', () => {
    correctEvent(scene, '14:20', '14:15');

    expect(['assignments.1.out', 'assignments.2.in'].map(readBoxText)).toEqual(['14:15', '14:15']);
  });

  it('leaves the unit in its earlier assignment when it is struck out', () => {
    strikeOutEvent(scene, '14:20');

    expect(scene.getUnit('E4').division).toBe('Division 1');
  });

  it('leaves the form when it is struck out', () => {
    strikeOutEvent(scene, '14:20');

    expect(Object.values(scene.getValues('CW-F'))).not.toContain('Roof');
  });

  it('restores the form as it was', () => {
    const values = scene.getValues('CW-F');
    strikeOutEvent(scene, '14:20');

    restoreEvent(scene, '14:20');

    expect(scene.getValues('CW-F')).toEqual(values);
  });

  it('is restored to a new row when its position is in use', () => {
    strikeOutEvent(scene, '14:20');
    moveNamedUnit(scene, 'L7', 'Division 2');

    restoreEvent(scene, '14:20');

    expect(['assignments.2.unit', 'assignments.3.unit'].map(readBoxText)).toEqual(['L7', 'E4']);
  });

  it('does not undo a later move of the unit when it is restored', () => {
    strikeOutEvent(scene, '14:20');
    moveNamedUnit(scene, 'E4', 'Rehab');

    restoreEvent(scene, '14:20');

    expect(getLines(scene).slice(-2)).toEqual(['14:20 E4 to Roof', '14:25 E4 to Rehab']);
  });
});

describe('accountability', () => {
  beforeEach(() => {
    scene.addUnits({ L7: 4 });
    moveNamedUnit(scene, 'L7', 'Division 2');
    scene.callRound({ L7: 3 });
  });

  it('keeps a member missing when every event that allows it is struck out', () => {
    const events = getEvents(scene).filter(event => canStrikeOut(event.timeTarget));

    events.forEach(event => strikeOutEvent(scene, `14:00 ${event.text}`));

    expect(events).toHaveLength(2);
    expect(scene.getMissingHeadline()).toBe('1 missing');
  });

  it('shows the member missing again when "Accounted for" is struck out', () => {
    setClock('14:10');
    scene.saveEdit((edit, periodId) => accountForUnit(edit, periodId, scene.getUnit('L7').id));

    strikeOutEvent(scene, '14:10');

    expect(scene.getMissingHeadline()).toBe('1 missing');
  });

  it.each(['mayday.1.cleared', 'maydayOutcome.cleared'])(
    'reopens a Mayday when %s is struck out',
    fieldId => {
      stampField('mayday.1.received');
      setClock('14:10');
      stampField(fieldId);

      strikeOutEvent(scene, '14:10');

      expect(getOpenMaydays(scene.data)).toHaveLength(1);
    },
  );
});
