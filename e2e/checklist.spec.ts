import { expect, test } from '@playwright/test';
import {
  getButton,
  getInput,
  getVisibleText,
  goBack,
  openChecklist,
  scrollUntilMounted,
  selectTab,
  startNextPeriod,
  switchPeriod,
} from './support/app';
import {
  getTaskCheckbox,
  IC_TASKS,
  openLogRows,
  shareLogLines,
  startCommanderChecklist,
  uncheckTask,
} from './support/checklist';
import { setDeviceClock, simulateKeyboard } from './support/device';
import { getScreenCenter, tapPageRect } from './support/formPage';

const firstTask = IC_TASKS[0]!;
const secondTask = IC_TASKS[1]!;
const recurringTask = IC_TASKS.find(task => task.isRecurring)!;

test.beforeEach(({ page }) => startCommanderChecklist(page));

test('acceptance 6: check, uncheck and check show the latest time and log three lines', async ({
  page,
}) => {
  await setDeviceClock(page, '2027-01-09 08:06');
  await getTaskCheckbox(page, firstTask).click();
  await setDeviceClock(page, '2027-01-09 08:10');
  await uncheckTask(page, firstTask);
  await setDeviceClock(page, '2027-01-09 08:15');
  await getTaskCheckbox(page, firstTask).click();

  await expect(getVisibleText(page, '2027-01-09 08:15')).toBeVisible();
  expect(await shareLogLines(page)).toEqual([
    `2027-01-09 08:06 | IC | checked | ${firstTask.text} | [Checked, later corrected]`,
    `2027-01-09 08:10 | IC | unchecked | ${firstTask.text} | [Correction. Unchecked]`,
    `2027-01-09 08:15 | IC | checked | ${firstTask.text} | `,
  ]);
});

test('acceptance 7: the Form view marks the box of a task checked in the list', async ({
  page,
}) => {
  await getTaskCheckbox(page, firstTask).click();

  await selectTab(page, 'Form');
  const boxCenter = await getScreenCenter(page, firstTask);
  const mark = (await page.getByTestId('page-check-mark').boundingBox())!;
  expect(mark.x + mark.width / 2).toBeCloseTo(boxCenter.x, 0);
  expect(mark.y + mark.height / 2).toBeCloseTo(boxCenter.y, 0);
});

test('acceptance 7: a tap in the Form view updates the count in the list', async ({ page }) => {
  await getTaskCheckbox(page, firstTask).click();
  await selectTab(page, 'Form');

  await tapPageRect(page, secondTask);
  await selectTab(page, 'List');

  await expect(getTaskCheckbox(page, secondTask)).toBeChecked();
  await expect(page.getByRole('progressbar')).toHaveText(`2/${IC_TASKS.length}`);
});

test('canceling the confirmation keeps the check and logs nothing', async ({ page }) => {
  await getTaskCheckbox(page, firstTask).click();

  await getTaskCheckbox(page, firstTask).click();
  await getButton(page, 'Cancel').click();

  await expect(await openLogRows(page)).toHaveText([/Checked/]);
});

test('the Form view asks before it unchecks', async ({ page }) => {
  await selectTab(page, 'Form');
  await tapPageRect(page, firstTask);
  await page.clock.runFor(1000);

  await tapPageRect(page, firstTask);

  await expect(page.getByRole('alertdialog')).toContainText(firstTask.text);
});

test('"Log again" shows the latest time and the count', async ({ page }) => {
  await scrollUntilMounted(getTaskCheckbox(page, recurringTask));
  await getTaskCheckbox(page, recurringTask).click();

  await setDeviceClock(page, '2027-01-09 09:20');
  await getButton(page, 'Log again').click();

  await expect(getVisibleText(page, '2027-01-09 09:20')).toBeVisible();
  await expect(getVisibleText(page, 'Logged 2 times')).toBeVisible();
});

test.describe('a double tap logs one check', () => {
  test('in the List view', async ({ page }) => {
    await getTaskCheckbox(page, firstTask).dblclick();

    await expect(await openLogRows(page)).toHaveText([/Checked/]);
  });

  test('in the Form view', async ({ page }) => {
    await selectTab(page, 'Form');

    await tapPageRect(page, firstTask, 2);

    await expect(await openLogRows(page)).toHaveText([/Checked/]);
  });

  test('on "Log again", after the clock has gone back', async ({ page }) => {
    await scrollUntilMounted(getTaskCheckbox(page, recurringTask));
    await getTaskCheckbox(page, recurringTask).click();

    await setDeviceClock(page, '2027-01-09 07:00');
    await getButton(page, 'Log again').dblclick();

    await expect(await openLogRows(page)).toHaveText([/Checked/, /Logged again/]);
  });
});

test('a double tap on "Uncheck" does not check the task beneath the dialog', async ({ page }) => {
  await getTaskCheckbox(page, firstTask).click();
  await getTaskCheckbox(page, firstTask).click();

  await getButton(page, 'Uncheck').dblclick({ delay: 30 });

  await expect(await openLogRows(page)).toHaveText([/Checked/, /Unchecked/]);
});

test('Next OP starts an empty checklist', async ({ page }) => {
  await getTaskCheckbox(page, firstTask).click();
  await goBack(page);

  await startNextPeriod(page);
  await openChecklist(page, 'Incident Commander');

  await expect(page.getByRole('progressbar')).toHaveText(`0/${IC_TASKS.length}`);
});

test('an earlier period keeps its log and says that it is earlier', async ({ page }) => {
  await getTaskCheckbox(page, firstTask).click();
  await goBack(page);
  await startNextPeriod(page);

  await switchPeriod(page, 1);
  await openChecklist(page, 'Incident Commander');

  await expect(getButton(page, 'Go to OP 2')).toBeVisible();
  await expect(await openLogRows(page)).toContainText([firstTask.text]);
});

test('the note and its Done button stay above the keyboard on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await simulateKeyboard(page, 253);
  await getTaskCheckbox(page, firstTask).click();

  await getButton(page, 'Add note').click();

  await expect(getInput(page, 'Note')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const { y, height } = (await getButton(page, 'Done').boundingBox())!;
    expect(y + height).toBeLessThanOrEqual(568 - 253);
  }).toPass();
});
