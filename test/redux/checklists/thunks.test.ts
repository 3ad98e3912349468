import { groupLinesByDay } from '../../../src/domain/activityLog/logDays';
import { getLogLines } from '../../../src/domain/activityLog/logLines';
import { formatCheckTime } from '../../../src/domain/activityLog/tasks';
import { formatTime } from '../../../src/domain/time/timestamp';
import {
  checkTask,
  saveNote,
  saveOfficer,
  uncheckTask,
} from '../../../src/redux/checklists/thunks';
import { startNextPeriod } from '../../../src/redux/incidents/thunks';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { openPeriod } from '../../../src/redux/records/loadThunks';
import { readStoredContent } from '../../storage/support/repositories';
import { createIncidentFixture } from '../../support/incidentFixture';
import { NIGHT_PERIOD } from '../support/storeFixture';

const taskId = 'manage.par';

async function createRunFixture() {
  const { services, store, incidentId, periodId } = await createIncidentFixture();

  async function readStoredRun(storedPeriodId = periodId) {
    await store.dispatch(flushChanges());
    return (await readStoredContent(services.repository, storedPeriodId)).checklists.IC;
  }

  return { dispatch: store.dispatch, incidentId, runKey: { periodId, role: 'IC' }, readStoredRun };
}

function setClock(localTime) {
  jest.setSystemTime(new Date(localTime));
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-09T14:00')));

describe('checks', () => {
  it('gives the check and its log entry the time of the tap', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();

    dispatch(checkTask(runKey, taskId));

    const run = await readStoredRun();
    expect(formatCheckTime(run, taskId)).toBe('2027-01-09 14:00');
    expect(run.log).toMatchObject([{ action: 'checked', at: run.checks[taskId].checkedAt }]);
  });

  it('keeps the order of the taps when the clock goes back', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();

    dispatch(checkTask(runKey, taskId));
    setClock('2027-01-09T13:00');
    dispatch(checkTask(runKey, 'manage.rehab'));

    const { log } = await readStoredRun();
    expect(log.map(entry => formatTime(entry.at))).toEqual(['14:00', '13:00']);
  });

  it('gives checks on either side of midnight two dates', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();

    setClock('2027-01-09T23:56');
    dispatch(checkTask(runKey, taskId));
    setClock('2027-01-10T00:05');
    dispatch(checkTask(runKey, 'manage.rehab'));

    const days = groupLinesByDay(getLogLines((await readStoredRun()).log));
    expect(days.map(day => day.date)).toEqual(['2027-01-09', '2027-01-10']);
  });

  it('shows the latest time and the count after a repeat', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();

    dispatch(checkTask(runKey, taskId));
    setClock('2027-01-09T14:20');
    dispatch(checkTask(runKey, taskId));

    expect(formatCheckTime(await readStoredRun(), taskId)).toBe('2027-01-09 14:20 (×2)');
  });

  it('clears the time on an uncheck', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();

    dispatch(checkTask(runKey, taskId));
    dispatch(uncheckTask(runKey, taskId));

    expect((await readStoredRun()).checks[taskId]).toMatchObject({
      checked: false,
      checkedAt: null,
    });
  });

  it('restarts the count after an uncheck', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();

    dispatch(checkTask(runKey, taskId));
    dispatch(uncheckTask(runKey, taskId));
    dispatch(checkTask(runKey, taskId));

    expect(formatCheckTime(await readStoredRun(), taskId)).toBe('2027-01-09 14:00');
  });

  it('keeps a separate log for each period', async () => {
    const { dispatch, incidentId, runKey, readStoredRun } = await createRunFixture();
    dispatch(checkTask(runKey, taskId));
    const earlierRun = await readStoredRun();

    await dispatch(startNextPeriod(incidentId, 'period-2', NIGHT_PERIOD));
    await dispatch(openPeriod('period-2'));
    dispatch(checkTask({ ...runKey, periodId: 'period-2' }, 'manage.rehab'));

    expect((await readStoredRun('period-2')).log).toMatchObject([{ taskId: 'manage.rehab' }]);
    expect(await readStoredRun()).toEqual(earlierRun);
  });
});

describe('notes', () => {
  it('stores the keystrokes as one entry with the time of the first', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();

    dispatch(saveNote(runKey, { entryId: 'entry-1', taskId: null, text: 'S' }));
    setClock('2027-01-09T14:03');
    dispatch(saveNote(runKey, { entryId: 'entry-1', taskId: null, text: 'Second alarm' }));

    const { log } = await readStoredRun();
    expect(log.map(entry => [formatTime(entry.at), entry.text])).toEqual([
      ['14:00', 'Second alarm'],
    ]);
  });

  it('inserts no entry for whitespace', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();

    dispatch(saveNote(runKey, { entryId: 'entry-1', taskId: null, text: ' ' }));

    expect(await readStoredRun()).toBeUndefined();
  });

  it('keeps 280 characters of a longer note on the task', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();
    dispatch(checkTask(runKey, taskId));

    dispatch(saveNote(runKey, { entryId: 'entry-1', taskId, text: 'x'.repeat(400) }));

    expect((await readStoredRun()).checks[taskId].note).toHaveLength(280);
  });

  it('keeps the whole of a longer note in the log', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();
    dispatch(checkTask(runKey, taskId));

    dispatch(saveNote(runKey, { entryId: 'entry-1', taskId, text: 'x'.repeat(400) }));

    expect((await readStoredRun()).log[1].text).toHaveLength(400);
  });

  it('starts without a note when an unchecked task is checked again', async () => {
    const { dispatch, runKey, readStoredRun } = await createRunFixture();
    dispatch(checkTask(runKey, taskId));
    dispatch(saveNote(runKey, { entryId: 'entry-1', taskId, text: 'Side C' }));

    dispatch(uncheckTask(runKey, taskId));
    dispatch(checkTask(runKey, taskId));

    expect((await readStoredRun()).checks[taskId].note).toBeNull();
  });
});

it('changes one officer property without clearing the other', async () => {
  const { dispatch, runKey, readStoredRun } = await createRunFixture();

  dispatch(saveOfficer(runKey, { officerName: 'R. Okafor' }));
  dispatch(saveOfficer(runKey, { homeAgency: 'Harbor Fire' }));

  expect(await readStoredRun()).toMatchObject({
    officerName: 'R. Okafor',
    homeAgency: 'Harbor Fire',
  });
});
