import { expect, test, type Page } from '@playwright/test';
import {
  getButton,
  getInput,
  getWorksheetTile,
  goBack,
  openApp,
  openWorksheet,
  startNextPeriod,
  switchPeriod,
  waitUntilSaved,
} from './support/app';
import { getFieldList, getSectionChip, openNewFieldList } from './support/fieldList';
import { drawStroke } from './support/sketch';

async function addStroke(page: Page) {
  await getSectionChip(page, 'Tactical sketch').click();
  await getButton(page, /^Open sketch/).click();
  await drawStroke(page, [
    [0.1, 0.2],
    [0.8, 0.6],
  ]);
  await getButton(page, 'Done').click();
  await getFieldList(page).waitFor();
}

async function expectStrokeCount(page: Page, strokeCount: number) {
  await getSectionChip(page, 'Tactical sketch').click();
  await expect(getButton(page, new RegExp(`^Open sketch.*, ${strokeCount} stroke`))).toBeVisible();
}

async function copyToNextPeriod(page: Page) {
  await startNextPeriod(page);
  await openWorksheet(page, 'CW-F');
  await getButton(page, 'Copy from OP 1').click();
  await getButton(page, 'Copy 2 sections').click();
  await expect(getInput(page, 'Address')).toHaveValue('410 Dock Street');
}

/** Restarts first, so that what shows is what the database holds. */
async function reopenFirstPeriod(page: Page) {
  await waitUntilSaved(page);
  await openApp(page);
  await getButton(page, /^Warehouse Fire/).click();
  await switchPeriod(page, 1);
  await openWorksheet(page, 'CW-F');
}

test.beforeEach(async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await getInput(page, 'Address').fill('410 Dock Street');
  await getButton(page, 'Done').click();
  await addStroke(page);
  await goBack(page);
});

test('Next OP carries standing information over when its box is checked', async ({ page }) => {
  await getButton(page, 'Next OP').click();
  await page.getByRole('checkbox', { name: /^Carry over standing information/ }).click();
  await getButton(page, 'Start OP 2').click();
  await openWorksheet(page, 'CW-F');

  await expect(getButton(page, 'Copy from OP 1')).toBeVisible();
  await expect(getInput(page, 'Address')).toHaveValue('410 Dock Street');
  await expectStrokeCount(page, 1);
});

test('editing a copy leaves the earlier OP unchanged', async ({ page }) => {
  await copyToNextPeriod(page);
  await getInput(page, 'Address').fill('412 Dock Street');
  await getButton(page, 'Done').click();
  await addStroke(page);
  await expectStrokeCount(page, 2);

  await reopenFirstPeriod(page);

  await expect(getInput(page, 'Address')).toHaveValue('410 Dock Street');
  await expectStrokeCount(page, 1);
});

test('Undo returns the worksheet to Not started', async ({ page }) => {
  await copyToNextPeriod(page);

  await getButton(page, 'Undo').click();
  await goBack(page);

  await expect(getWorksheetTile(page, 'CW-F')).toContainText('Not started');
});

test('the first entry in a later OP does not move the list', async ({ page }) => {
  await startNextPeriod(page);
  await openWorksheet(page, 'CW-F');
  const checkbox = page.getByRole('checkbox', { name: '360 not possible' });
  await checkbox.click({ trial: true });
  const boxBefore = await checkbox.boundingBox();

  await checkbox.click();
  await waitUntilSaved(page);

  expect(await checkbox.boundingBox()).toEqual(boxBefore);
});
