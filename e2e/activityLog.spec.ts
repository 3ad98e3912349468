import { expect, test } from '@playwright/test';
import { getButton, getInput, openApp, openChecklist, waitUntilSaved } from './support/app';
import {
  addLogEntry,
  addNote,
  addNumberedLogEntries,
  getTaskCheckbox,
  IC_TASKS,
  LOG_INPUT,
  openLogRows,
  shareLogLines,
  startCommanderChecklist,
} from './support/checklist';
import { launchPersistentBrowser, setDeviceClock, simulateKeyboard } from './support/device';

const firstTask = IC_TASKS[0]!;

test('a typed three-line note with "|" and Cyrillic is one five-column line', async ({ page }) => {
  await startCommanderChecklist(page);
  await getTaskCheckbox(page, firstTask).click();

  await addNote(page, 'Side A | B\nИванов\nall clear');

  const [, ...noteLines] = await shareLogLines(page);
  expect(noteLines.map(line => line.split(' | '))).toEqual([
    [expect.any(String), 'IC', 'note', firstTask.text, 'Side A / B Иванов all clear'],
  ]);
});

test('typing after "Edit note" appends to the note', async ({ page }) => {
  await startCommanderChecklist(page);
  await getTaskCheckbox(page, firstTask).click();
  await addNote(page, 'Side B');

  await getButton(page, 'Edit note').click();
  await expect(getInput(page, 'Note')).toBeFocused();
  await page.keyboard.type(' and C');

  await expect(getInput(page, 'Note')).toHaveValue('Side B and C');
});

test('a free-text entry takes the time at which typing began', async ({ page }) => {
  await startCommanderChecklist(page);
  const logRows = await openLogRows(page);

  await setDeviceClock(page, '2027-01-09 09:00');
  await getInput(page, LOG_INPUT).fill('Command');
  await setDeviceClock(page, '2027-01-09 09:01');
  await addLogEntry(page, 'Command transferred to Battalion 4');

  await expect(logRows).toHaveText([/^09:00.*Command transferred to Battalion 4$/]);
});

test('text typed after erasing everything takes a new time', async ({ page }) => {
  await startCommanderChecklist(page);
  const logRows = await openLogRows(page);
  await getInput(page, LOG_INPUT).fill('Command');
  await getInput(page, LOG_INPUT).clear();

  await setDeviceClock(page, '2027-01-09 09:30');
  await addLogEntry(page, 'Second alarm');

  await expect(logRows).toHaveText([/^09:30.*Second alarm$/]);
});

test('text being typed survives a force-quit', async () => {
  const firstLaunch = await launchPersistentBrowser(test.info());
  await startCommanderChecklist(firstLaunch.page);
  await openLogRows(firstLaunch.page);
  await getInput(firstLaunch.page, LOG_INPUT).fill('Command transferred to Batt');
  await waitUntilSaved(firstLaunch.page);

  await firstLaunch.killBrowser();
  const { page, closeBrowser } = await launchPersistentBrowser(test.info());
  await openApp(page);
  await getButton(page, /^Warehouse Fire/).click();
  await openChecklist(page, 'Incident Commander');

  await expect(await openLogRows(page)).toHaveText([/Command transferred to Batt$/]);
  await closeBrowser();
});

test('an entry typed beside the list continues after a tablet is rotated', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await startCommanderChecklist(page);
  await getInput(page, LOG_INPUT).fill('Command transferred');

  await page.setViewportSize({ width: 820, height: 1180 });
  await page.keyboard.type(' to Battalion 4');
  await getButton(page, 'Add to log').click();

  await expect(await openLogRows(page)).toHaveText([/Command transferred to Battalion 4$/]);
});

test('the input and the latest entry stay above the keyboard', async ({ page }) => {
  await startCommanderChecklist(page);
  await simulateKeyboard(page, 336);
  const logRows = await openLogRows(page);
  await addNumberedLogEntries(page, 8);

  await getInput(page, LOG_INPUT).fill('Second alarm');

  await expect(async () => {
    const { y, height } = (await getInput(page, LOG_INPUT).boundingBox())!;
    expect(y + height).toBeLessThanOrEqual(page.viewportSize()!.height - 336);
  }).toPass();
  await expect(logRows.nth(7)).toBeInViewport({ ratio: 1 });
});
