import { screen } from '@testing-library/react-native';
import { checkTask, saveNote, uncheckTask } from '../../../src/redux/checklists/thunks';
import { blurInput, pressControl, typeText } from '../../support/renderApp';
import { FIRST_TASK, renderChecklist } from './checklistFixture';

const LOG_INPUT = 'Log an event or decision';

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

    const [checkRow, uncheckRow] = screen.getAllByRole('listitem');
    expect(checkRow).toHaveTextContent(/Checked, later corrected/);
    expect(uncheckRow).toHaveTextContent(/Correction/);
  });

  it('gives each time its UTC offset when the log holds several', async () => {
    await renderLog();

    for (const time of ['2027-11-07T01:50:00-05:00', '2027-11-07T01:10:00-06:00']) {
      jest.setSystemTime(Date.parse(time));
      await typeText(LOG_INPUT, 'Gas off');
      await blurInput(LOG_INPUT);
    }

    const [firstRow, secondRow] = screen.getAllByRole('listitem');
    expect(firstRow).toHaveTextContent(/01:50 UTC-05:00/);
    expect(secondRow).toHaveTextContent(/01:10 UTC-06:00/);
  });

  it('logs one entry when autocorrect changes the text as it is added', async () => {
    await renderLog();

    await typeText(LOG_INPUT, 'Second alram');
    await pressControl('Add to log');
    await typeText(LOG_INPUT, 'Second alarm');
    await blurInput(LOG_INPUT);

    expect(screen.getAllByRole('listitem')).toHaveLength(1);
  });

  it('moves the typed text from the input to the list on blur', async () => {
    await renderLog();

    await typeText(LOG_INPUT, 'Second', 'Second alarm');
    await blurInput(LOG_INPUT);

    expect(screen.getByRole('listitem')).toHaveTextContent(/Second alarm/);
    expect(screen.getByLabelText(LOG_INPUT)).toHaveDisplayValue('');
  });

  it('shows nothing for text that was typed and erased', async () => {
    await renderLog();

    await typeText(LOG_INPUT, 'Second', '');
    await blurInput(LOG_INPUT);

    expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  });

  it('refuses a paste past 20,000 characters with a message and keeps the earlier text', async () => {
    await renderLog();

    await typeText(LOG_INPUT, 'Second alarm', 'x'.repeat(20_001));

    expect(await screen.findByText(/at most 20,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText(LOG_INPUT)).toHaveDisplayValue('Second alarm');
  });

  it('shows entries before the latest 100 on request', async () => {
    const texts = Array.from({ length: 102 }, (_, index) => `Event ${index + 1}`);
    await renderLog(runKey =>
      texts.map(text => saveNote(runKey, { entryId: text, taskId: null, text })),
    );

    await pressControl('Show 2 earlier entries');

    expect(screen.getByText('Event 1')).toBeOnTheScreen();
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
