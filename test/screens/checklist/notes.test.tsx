import { screen } from '@testing-library/react-native';
import { checkTask, saveNote } from '../../../src/redux/checklists/thunks';
import { blurInput, pressControl, typeText } from '../../support/renderApp';
import { FIRST_TASK, renderChecklist } from './checklistFixture';

function renderTaskWithNote(text) {
  return renderChecklist(runKey => [
    checkTask(runKey, FIRST_TASK.id),
    saveNote(runKey, { entryId: 'note-1', taskId: FIRST_TASK.id, text }),
  ]);
}

it('stores a typed note as one entry on blur', async () => {
  const { readStoredRun } = await renderTaskWithNote('');

  await pressControl('Add note');
  await typeText('Note', 'S', 'Side', 'Side B');
  await blurInput('Note');

  expect((await readStoredRun()).log).toMatchObject([{ action: 'checked' }, { text: 'Side B' }]);
});

it('adds a new entry when a note is edited later', async () => {
  const { readStoredRun } = await renderTaskWithNote('Side B');

  await pressControl('Edit note');
  await typeText('Note', '', 'Side C');
  await pressControl('Done');

  expect((await readStoredRun()).log.map(entry => entry.text)).toEqual(['', 'Side B', 'Side C']);
});

it('names the limit when a paste exceeds it', async () => {
  await renderTaskWithNote('');

  await pressControl('Add note');
  await typeText('Note', 'x'.repeat(300));

  expect(screen.getByText('300/280')).toBeOnTheScreen();
  expect(screen.getByText(/A note holds 280 characters/)).toBeOnTheScreen();
});

it('hides the note of an unchecked task', async () => {
  await renderTaskWithNote('Side B');

  await pressControl(FIRST_TASK.text, 'checkbox');
  await pressControl('Uncheck');

  expect(await screen.findByRole('checkbox', { name: FIRST_TASK.text })).not.toBeChecked();
  expect(screen.queryByText('Side B')).toBeNull();
});
