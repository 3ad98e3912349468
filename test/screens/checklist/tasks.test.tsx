import { fireEvent, screen } from '@testing-library/react-native';
import { checkTask, markNotApplicable } from '../../../src/redux/checklists/thunks';
import { getChecklistTemplate } from '../../../src/templates/catalog';
import { layOutLazyList, pressControl, typeText } from '../../support/renderApp';
import { FIRST_TASK, renderChecklist } from './checklistFixture';

const { sections, tasks } = getChecklistTemplate('IC');

const getProgress = () => screen.getByRole('progressbar', { name: 'Tasks checked' });

const mountAllSections = () => sections.forEach(() => layOutLazyList({ contentHeight: 600 }));

describe('Not applicable', () => {
  it('leaves the task out of the total and shows its time', async () => {
    await renderChecklist();

    fireEvent.press(screen.getAllByRole('button', { name: 'Not applicable' })[0]);

    expect(await screen.findByText('Not applicable · 2027-01-09 14:00')).toBeOnTheScreen();
    expect(getProgress()).toHaveTextContent(`0/${tasks.length - 1}`);
  });

  it('is withdrawn after a confirmation, without a check', async () => {
    await renderChecklist(runKey => [markNotApplicable(runKey, FIRST_TASK.id)]);

    await pressControl(FIRST_TASK.text, 'checkbox');
    await pressControl('It applies');

    expect(getProgress()).toHaveTextContent(`0/${tasks.length}`);
  });
});

it('undoes only the last occurrence of a recurring task', async () => {
  const { id } = tasks.find(task => task.isRecurring);
  await renderChecklist(runKey => [1, 2, 3].map(() => checkTask(runKey, id)));
  mountAllSections();

  await pressControl('Undo last');

  expect(screen.getByText('Logged 2 times')).toBeOnTheScreen();
});

describe("the correction of a check's time", () => {
  beforeEach(async () => {
    await renderChecklist(runKey => [checkTask(runKey, FIRST_TASK.id)]);
    await pressControl('2027-01-09 14:00');
  });

  it('moves it back 5 minutes in two further taps', async () => {
    await pressControl('−5 min');
    await pressControl('Use 13:55');

    expect(screen.getByText('2027-01-09 13:55 (entered 14:00)')).toBeOnTheScreen();
  });

  it('takes a typed date and time', async () => {
    await typeText('Date', '1/8/2027');
    await typeText('Time', '11:40 pm');
    await pressControl('Use 23:40');

    expect(screen.getByText('2027-01-08 23:40 (entered 2027-01-09 14:00)')).toBeOnTheScreen();
  });

  it('warns of a time in the future', async () => {
    await pressControl('+1 min');

    expect(screen.getByRole('alert')).toHaveTextContent('This time is in the future.');
  });

  it.each([
    ['Time', '2575', 'Enter a time such as 14:30.'],
    ['Date', '2027-02-30', 'Enter a date such as 2027-01-09.'],
  ])('refuses an invalid %s', async (label, text, expectedMessage) => {
    await typeText(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: /^Use/ })).toBeDisabled();
  });

  it('unchecks the task when its check is struck out', async () => {
    await pressControl('Strike out');

    expect(screen.getByRole('checkbox', { name: FIRST_TASK.text })).not.toBeChecked();
  });
});
