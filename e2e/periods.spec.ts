import { expect, test, type Page } from '@playwright/test';
import {
  createIncident,
  getButton,
  getVisibleText,
  getWorksheetTile,
  goBack,
  openApp,
  openWorksheet,
  pickDateTime,
  startNextPeriod,
  switchPeriod,
} from './support/app';
import { pressAndroidBack, queryRows } from './support/device';

function getSwitcher(page: Page) {
  return getButton(page, /switch period$/);
}

async function chooseAction(page: Page, label: string) {
  await getButton(page, 'More actions').click();
  await getButton(page, label).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createIncident(page);
});

test('acceptance 2: Next OP starts empty and keeps the previous period', async ({ page }) => {
  const firstInput = page.getByRole('textbox').first();
  await openWorksheet(page, 'CW-F', 'Field list');
  await firstInput.fill('410 Dock Street');
  await goBack(page);

  await startNextPeriod(page);

  await expect(getSwitcher(page)).toHaveAccessibleName(
    /^OP 2, 2027-01-09 20:00 – 2027-01-10 08:00/,
  );
  await expect(getButton(page, /Not started$/)).toHaveCount(10);
  await switchPeriod(page, 1);
  await expect(getWorksheetTile(page, 'CW-F')).toContainText('Has entries');
  await openWorksheet(page, 'CW-F', 'Field list');
  await expect(firstInput).toHaveValue('410 Dock Street');
});

test('acceptance 12: an end before the start blocks Next OP', async ({ page }) => {
  await getButton(page, 'Next OP').click();

  await pickDateTime(page, 'End date', '2027-01-09');

  await expect(page.getByRole('alert')).toHaveText('End must be after start');
  await expect(getButton(page, 'Start OP 2')).toBeDisabled();
});

test('an overlap shows a warning and can be saved', async ({ page }) => {
  await getButton(page, 'Next OP').click();

  await pickDateTime(page, 'Start time', '19:00');

  await expect(page.getByRole('alert')).toContainText('Overlaps OP 1');
  await getButton(page, 'Start OP 2').click();
  await expect(getSwitcher(page)).toHaveAccessibleName(/^OP 2, 2027-01-09 19:00/);
});

test('double taps on Next OP and Start create one period', async ({ page }) => {
  await getButton(page, 'Next OP').dblclick();
  await getButton(page, 'Start OP 2').dblclick();

  await expect(getSwitcher(page)).toHaveAccessibleName(/^OP 2/);
  expect(await queryRows(page, 'SELECT id FROM operational_periods')).toHaveLength(2);
});

test('Edit OP changes one bound without moving the other', async ({ page }) => {
  await chooseAction(page, 'Edit OP');

  await pickDateTime(page, 'Start time', '07:30');
  await getButton(page, 'Save').click();

  await expect(getSwitcher(page)).toHaveAccessibleName(/^OP 1, 2027-01-09 07:30 – 20:00/);
});

test('deleting the current period opens the latest one under its own number', async ({ page }) => {
  await startNextPeriod(page);
  await startNextPeriod(page);
  await switchPeriod(page, 2);

  await chooseAction(page, 'Delete OP');
  await getButton(page, 'Delete').click();

  await expect(getSwitcher(page)).toHaveAccessibleName(/^OP 3/);
});

test('the chosen period is still current after a restart', async ({ page }) => {
  await startNextPeriod(page);
  await switchPeriod(page, 1);

  await openApp(page);
  await getButton(page, /^Warehouse Fire/).click();

  await expect(getVisibleText(page, 'Earlier period')).toBeVisible();
});

test('Android Back closes the sheet and stays on Incident Detail', async ({ page }) => {
  await getButton(page, 'Next OP').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await pressAndroidBack(page);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getSwitcher(page)).toBeVisible();
});
