import { expect, test, type Page } from '@playwright/test';
import {
  getButton,
  getInput,
  getVisibleText,
  getWorksheetTile,
  goBack,
  openApp,
  openWorksheet,
  waitUntilSaved,
} from './support/app';
import { launchPersistentBrowser, queryRows, setFault } from './support/device';
import { openNewFieldList } from './support/fieldList';

const ADDRESS = '410 Dock Street';

function readStoredText(page: Page) {
  return queryRows(
    page,
    `SELECT period_index AS periodIndex, record_values ->> 'value' AS text FROM records
     JOIN operational_periods ON operational_periods.id = period_id`,
  );
}

/** Stops the app's clock first, so later taps follow within 0 ms and no debounce can expire. */
async function typeWithClockPaused(page: Page) {
  await page.clock.install({ time: '2027-01-09T09:00-06:00' });
  await openNewFieldList(page, 'CW-F');
  await getInput(page, 'Address').click();
  await page.clock.pauseAt('2027-01-09T10:00-06:00');
  await page.keyboard.type(ADDRESS);
}

test('acceptance 1: typed text survives a force-quit', async ({}, testInfo) => {
  const firstLaunch = await launchPersistentBrowser(testInfo);
  await openNewFieldList(firstLaunch.page, 'CW-F');
  await getInput(firstLaunch.page, 'Address').pressSequentially(ADDRESS);
  await waitUntilSaved(firstLaunch.page);

  await firstLaunch.killBrowser();
  const { page, closeBrowser } = await launchPersistentBrowser(testInfo);
  await openApp(page);
  await getButton(page, /^Warehouse Fire/).click();

  await expect(getWorksheetTile(page, 'CW-F')).toContainText('In progress');
  await openWorksheet(page, 'CW-F');
  await expect(getInput(page, 'Address')).toHaveValue(ADDRESS);
  await closeBrowser();
});

test('text followed at once by Back is stored whole', async ({ page }) => {
  await typeWithClockPaused(page);

  await goBack(page);

  await expect.poll(() => readStoredText(page)).toEqual([{ periodIndex: 1, text: ADDRESS }]);
});

test('text followed at once by Next OP is stored in the period it was typed in', async ({
  page,
}) => {
  await typeWithClockPaused(page);

  await goBack(page);
  await getButton(page, 'Next OP').click();
  await getButton(page, 'Start OP 2').dispatchEvent('click');

  await expect(getButton(page, /^OP 2.*switch/i)).toBeVisible();
  expect(await readStoredText(page)).toEqual([{ periodIndex: 1, text: ADDRESS }]);
});

test.describe('with every write failing', () => {
  test.beforeEach(async ({ page }) => {
    await openNewFieldList(page, 'CW-F');
    await setFault(page, 'databaseWrite', true);
    await getInput(page, 'Address').fill(ADDRESS);
    await expect(getVisibleText(page, 'Not saved')).toBeVisible();
  });

  test('a value survives leaving and reopening the worksheet', async ({ page }) => {
    await goBack(page);
    await openWorksheet(page, 'CW-F');

    await expect(getInput(page, 'Address')).toHaveValue(ADDRESS);
    expect(await readStoredText(page)).toEqual([]);
  });

  test('a value is stored once writes work again', async ({ page }) => {
    await setFault(page, 'databaseWrite', false);

    await waitUntilSaved(page);
    expect(await readStoredText(page)).toEqual([{ periodIndex: 1, text: ADDRESS }]);
  });
});
