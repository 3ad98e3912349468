import { getCommanderName } from '../../src/domain/records/checklistRecords';
import { getCurrentTimestamp } from '../../src/domain/time/timestamp';
import { selectOfficers, selectTaskCheck } from '../../src/redux/checklists/selectors';
import {
  checkTask,
  markNotApplicable,
  relieveOfficer,
  saveOfficer,
  uncheckTask,
} from '../../src/redux/checklists/thunks';
import { exportChecklist, exportLogText } from '../../src/redux/share/thunks';
import { createScene, setClock } from '../records/scene';
import {
  correctEvent,
  getEvents,
  getPageTexts,
  getRunKey,
  logText,
  strikeOutEvent,
} from './timelineScene';

const TASK_ID = 'sizeUp';

let scene;

beforeEach(async () => {
  scene = await createScene({
    start: '2027-01-09T08:00:00.000-06:00',
    end: '2027-01-09T20:00:00.000-06:00',
    completedBy: 'Capt. Reyes',
  });
});

async function exportText(role = 'IC', options = {}) {
  return (await scene.dispatch(exportLogText(scene.periodId, role, options))).text;
}

/** Returns each "Completed by" line, and the time, action and note of each entry. */
async function exportLines(role?, options?) {
  return (await exportText(role, options))
    .split('\n')
    .filter(line => /^Completed by|\|/.test(line))
    .map(line => line.replace(/^2027-01-09 (\S+) \| \w+ \| (.+?) \| .*?\| /, '$1 $2 ').trim());
}

function logCheck(time) {
  setClock(time);
  scene.dispatch(checkTask(getRunKey(scene), TASK_ID));
}

function relieveAt(time, officerName, role = 'IC') {
  setClock(time);
  scene.dispatch(relieveOfficer(getRunKey(scene, role), { officerName }, getCurrentTimestamp()));
}

const logNote = text => logText(scene, text, 'IC', TASK_ID);
const getCheck = () => selectTaskCheck(scene.store.getState(), getRunKey(scene), TASK_ID);

it('gives three lines for a check, an uncheck and a check', async () => {
  logCheck('14:00');
  scene.dispatch(uncheckTask(getRunKey(scene), TASK_ID));
  logCheck('14:05');

  expect((await exportText()).match(/^.*\|.*$/gm)).toHaveLength(3);
});

describe('corrections', () => {
  it('keep five columns and the insertion order, with the marks in the note column', async () => {
    logText(scene, 'Second alarm');
    setClock('14:27');
    logText(scene, 'Wall bulging');

    correctEvent(scene, '14:27', '13:50');
    strikeOutEvent(scene, '14:00');

    expect((await exportText()).match(/^.*\|.*$/gm)).toEqual([
      '2027-01-09 14:00 | IC | note |  | (struck out 14:27) Second alarm',
      '2027-01-09 13:50 | IC | note |  | (entered 14:27) Wall bulging',
    ]);
  });

  it.each(['checklist', 'ics214'])('print in the %s PDF', async kind => {
    logCheck('14:27');
    correctEvent(scene, '14:27', '14:19');

    const [pageText] = getPageTexts(
      await scene.dispatch(exportChecklist(scene.periodId, 'IC', kind)),
    );

    expect(pageText).toContain('14:19 (entered 14:27)');
  });
});

describe('Not applicable', () => {
  beforeEach(() => scene.dispatch(markNotApplicable(getRunKey(scene), TASK_ID)));

  it('is logged with its time', async () => {
    expect(await exportLines()).toContain('14:00 not applicable');
  });

  it('prints on the form without a check mark', async () => {
    const file = await scene.dispatch(exportChecklist(scene.periodId, 'IC', 'checklist'));

    expect(getPageTexts(file)[0]).toContain('Not applicable 2027-01-09 14:00');
    expect(file.pages[0].elements.map(element => element.type)).not.toContain('checkMark');
  });
});

describe('a task that is logged again', () => {
  beforeEach(() => {
    logCheck('14:00');
    logNote('LEL 0%');
    logCheck('14:20');
  });

  it('starts without a note', () => {
    expect(getCheck().note).toBeNull();
  });

  it('logs a second reading that equals the first', async () => {
    logNote('LEL 0%');

    expect((await exportLines()).filter(line => line.includes('note'))).toEqual([
      '14:00 note LEL 0%',
      '14:20 note LEL 0%',
    ]);
  });

  it('keeps the first reading when the second is cleared', async () => {
    logNote('LEL 5%');
    logNote('');

    expect(await exportLines()).toContain('14:00 note LEL 0%');
  });

  it('returns to the earlier time and note when the last occurrence is struck out', () => {
    logNote('LEL 5%');

    strikeOutEvent(scene, '14:20 Logged again');

    expect(getCheck()).toMatchObject({
      checkedAt: '2027-01-09T14:00:00.000-06:00',
      note: 'LEL 0%',
    });
  });

  it('strikes out the note of an occurrence with it', async () => {
    strikeOutEvent(scene, '14:00 Checked');

    expect((await exportLines()).slice(1)).toEqual([
      '14:00 checked (struck out 14:20)',
      '14:00 note (struck out 14:20) LEL 0%',
      '14:20 checked',
    ]);
  });
});

describe('officers', () => {
  it('defaults only the IC to "Completed by"', async () => {
    expect([await exportLines('IC'), await exportLines('SOFR')]).toEqual([
      ['Completed by: Capt. Reyes'],
      ['Completed by:'],
    ]);
  });

  describe('after a transfer of command', () => {
    beforeEach(() => {
      logText(scene, 'Before');
      relieveAt('14:12', 'Batalion 2');
      logText(scene, 'After');
    });

    it('keeps each line with its officer', async () => {
      expect(await exportLines()).toEqual([
        'Completed by: Capt. Reyes',
        '14:00 note Before',
        'Completed by: Batalion 2',
        '14:12 note After',
      ]);
    });

    it('prints an ICS 214 for each officer', async () => {
      const file = await scene.dispatch(exportChecklist(scene.periodId, 'IC', 'ics214'));

      expect(
        getPageTexts(file).map(text => [...new Set(text.match(/Reyes|Batalion|Before|After/g))]),
      ).toEqual([
        ['Reyes', 'Before'],
        ['Batalion', 'After'],
      ]);
    });

    it('lists the transfer on the timeline', () => {
      expect(getEvents(scene)[1]).toMatchObject({
        text: 'Command to Batalion 2',
        source: 'From Capt. Reyes',
      });
    });

    it('corrects a misspelled name without a further relief', () => {
      const { id } = selectOfficers(scene.store.getState(), getRunKey(scene)).at(-1);

      scene.dispatch(saveOfficer(getRunKey(scene), { officerName: 'Battalion 2' }, id));

      const officers = selectOfficers(scene.store.getState(), getRunKey(scene));
      expect(officers.map(officer => officer.officerName)).toEqual(['Capt. Reyes', 'Battalion 2']);
    });

    it('keeps the commander in the next period', async () => {
      await scene.startNextPeriod();

      expect(getCommanderName(scene.data)).toBe('Batalion 2');
      expect(await exportLines()).toEqual(['Completed by: Batalion 2']);
    });

    it('assigns the lines to the earlier officer when the transfer is struck out', async () => {
      strikeOutEvent(scene, '14:12 Command');

      expect(await exportLines()).toEqual([
        'Completed by: Capt. Reyes',
        '14:00 note Before',
        '14:12 note After',
      ]);
    });
  });
});

describe('command events', () => {
  beforeEach(() => {
    scene.setValues('CW-F', { 'benchmarks.gasOff': '1350', 'benchmarks.fireOut': '1420' });
    scene.setValues('CW-M', { 'transportLog.1.departed': '1355' });
    logText(scene, 'Own entry');
    logText(scene, 'Entry of another position', 'SOFR');
    relieveAt('14:12', 'Battalion 2');
  });

  it('are left out by default', async () => {
    expect(await exportText()).not.toContain('Gas off');
  });

  it('join the log of the officer who had command, without patients or other logs', async () => {
    expect(await exportLines('IC', { includesCommandEvents: true })).toEqual([
      'Completed by: Capt. Reyes',
      '08:00 note OP 1 starts',
      '13:50 note Gas off',
      '14:00 note Own entry',
      'Completed by: Battalion 2',
      '14:12 note Command to Battalion 2',
      '14:20 note Fire out',
    ]);
  });
});
