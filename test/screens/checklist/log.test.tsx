import { act, fireEvent, screen } from '@testing-library/react-native';
import { IDLE_TIMEOUT_MS, LOG_INPUT_LABEL } from '../../../src/components/log/useLogDraft';
import { checkTask, saveNote, uncheckTask } from '../../../src/redux/checklists/thunks';
import { setClock } from '../../records/scene';
import { blurInput, pressControl, typeText } from '../../support/renderApp';
import { FIRST_TASK, getLogRows, renderChecklist } from './checklistFixture';

async function renderLog(getSeedThunks?) {
  const fixture = await renderChecklist(getSeedThunks);
  await pressControl('Log', 'tab');
  return fixture;
}

describe('entries', () => {
  it('marks an uncheck as a correction and keeps the check', async () => {
    await renderLog(runKey => [
      checkTask(runKey, FIRST_TASK.id),
      uncheckTask(runKey, FIRST_TASK.id),
    ]);

    const [checkRow, uncheckRow] = getLogRows();
    expect(checkRow).toHaveTextContent(/Checked, later corrected/);
    expect(uncheckRow).toHaveTextContent(/Correction/);
  });

  it('gives each time its UTC offset when the log holds several', async () => {
    await renderLog();

    for (const time of ['2027-11-07T01:50:00-05:00', '2027-11-07T01:10:00-06:00']) {
      jest.setSystemTime(Date.parse(time));
      await typeText(LOG_INPUT_LABEL, 'Gas off');
      await blurInput(LOG_INPUT_LABEL);
    }

    const [firstRow, secondRow] = getLogRows();
    expect(firstRow).toHaveTextContent(/01:50 UTC-05:00/);
    expect(secondRow).toHaveTextContent(/01:10 UTC-06:00/);
  });

  it('logs one entry when autocorrect changes the text as it is added', async () => {
    await renderLog();

    await typeText(LOG_INPUT_LABEL, 'Second alram');
    await pressControl('Add to log');
    await typeText(LOG_INPUT_LABEL, 'Second alarm');
    await blurInput(LOG_INPUT_LABEL);

    expect(getLogRows()).toHaveLength(1);
  });

  it('moves the typed text from the input to the list on blur', async () => {
    await renderLog();

    await typeText(LOG_INPUT_LABEL, 'Second', 'Second alarm');
    await blurInput(LOG_INPUT_LABEL);

    expect(getLogRows()[0]).toHaveTextContent(/Second alarm/);
    expect(screen.getByLabelText(LOG_INPUT_LABEL)).toHaveDisplayValue('');
  });

  it('shows nothing for text that was typed and erased', async () => {
    await renderLog();

    await typeText(LOG_INPUT_LABEL, 'Second', '');
    await blurInput(LOG_INPUT_LABEL);

    expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  });

  it('refuses a paste past 20,000 characters with a message and keeps the earlier text', async () => {
    await renderLog();

    await typeText(LOG_INPUT_LABEL, 'Second alarm', 'x'.repeat(20_001));

    expect(await screen.findByText(/at most 20,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText(LOG_INPUT_LABEL)).toHaveDisplayValue('Second alarm');
  });

  it('shows entries before the latest 100 on request', async () => {
    const texts = Array.from({ length: 102 }, (_, index) => `Event ${index + 1}`);
    await renderLog(runKey =>
      texts.map(text => saveNote(runKey, { entryId: text, taskId: null, text })),
    );

    fireEvent.press(screen.getByText('Show 2 earlier entries'));

    expect(screen.getByText('Event 1')).toBeOnTheScreen();
  });
});

describe('an idle entry', () => {
  let readStoredRun;

  beforeEach(async () => {
    ({ readStoredRun } = await renderLog());
    await typeText(LOG_INPUT_LABEL, 'Evacuation ordered');
  });

  it('moves from the input to the list after the timeout', async () => {
    await act(() => jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS));

    expect(getLogRows()[0]).toHaveTextContent(/^14:00.*Evacuation ordered$/);
    expect(screen.getByLabelText(LOG_INPUT_LABEL)).toHaveDisplayValue('');
  });

  it.each([
    ['replaced', 'Roof collapsed'],
    ['extended', 'Evacuation ordered Roof collapsed'],
  ])('keeps its text when it is %s after a sleep that stopped the timer', async (_name, text) => {
    setClock('14:30');

    await typeText(LOG_INPUT_LABEL, text);
    await blurInput(LOG_INPUT_LABEL);

    const { log } = await readStoredRun();
    expect(log.map(entry => `${entry.at.slice(11, 16)} ${entry.text.trim()}`)).toEqual([
      '14:00 Evacuation ordered',
      '14:30 Roof collapsed',
    ]);
  });
});

describe('times', () => {
  it('logs at the time that the text starts with', async () => {
    await renderLog();

    await typeText(LOG_INPUT_LABEL, '0911 water on the fire');
    await pressControl('Log at 09:11');

    expect(getLogRows()[0]).toHaveTextContent('09:11Entry · entered 14:00water on the fire');
  });

  it('strikes out a line and restores it', async () => {
    await renderLog(runKey => [checkTask(runKey, FIRST_TASK.id)]);

    await pressControl(/^14:00/);
    await pressControl('Strike out');
    await pressControl(/struck out 14:00/);
    await pressControl('Restore');

    expect(getLogRows()[0]).toHaveTextContent(`14:00Checked${FIRST_TASK.text}`);
  });
});

describe('officer', () => {
  it('defaults the name to "completed by"', async () => {
    await renderLog();

    await pressControl(/^Name and home agency/);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Battalion 2');
  });

  it('stores the home agency and leaves officerName null', async () => {
    const { readStoredRun } = await renderLog();

    await pressControl(/^Name and home agency/);
    await typeText('Home agency', ' Harbor Fire ');
    await blurInput('Home agency');

    expect(await readStoredRun()).toMatchObject({ officerName: null, homeAgency: 'Harbor Fire' });
  });

  it('names the limit for a name that is too long', async () => {
    await renderLog();

    await pressControl(/^Name and home agency/);
    await typeText('Name', 'x'.repeat(81));

    expect(screen.getByText(/Name can have at most 80 characters/)).toBeOnTheScreen();
  });
});

describe('a home agency over the limit', () => {
  let readStoredRun;

  beforeEach(async () => {
    ({ readStoredRun } = await renderLog());
    await pressControl(/^Name and home agency/);
    await typeText('Home agency', 'x'.repeat(80), 'x'.repeat(81));
  });

  it('disables Done', () => {
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('is not stored truncated', async () => {
    await blurInput('Home agency');

    expect((await readStoredRun())?.homeAgency).toBeFalsy();
  });

  it('is discarded only after a confirmation', async () => {
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
