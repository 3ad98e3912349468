import { expect, test } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  goBack,
  openApp,
  openWorksheet,
  startNextPeriod,
  switchPeriod,
  waitUntilSaved,
} from './support/app';
import { openRollCall, setParInterval } from './support/rollCall';

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime('2027-01-09T23:50:00-06:00');
  await openRollCall(page, []);
  await setParInterval(page, '30 min');
  await waitUntilSaved(page);
  await goBack(page);
});

test('the countdown is correct after Next OP, a restart and midnight', async ({ page }) => {
  await startNextPeriod(page);
  await page.clock.setFixedTime('2027-01-10T00:08:00-06:00');

  await openApp(page);
  await getButton(page, /^Warehouse Fire/).click();

  await expect(getButton(page, /^PAR due in 12 min/)).toBeVisible();
});

test('the clock is overdue at the same time a day later', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-10T23:50:00-06:00');

  await expect(getButton(page, /^PAR overdue by 23 h 30 min/)).toBeVisible();
});

test('a tap in an earlier OP opens the roll call of the latest OP', async ({ page }) => {
  await startNextPeriod(page);
  await switchPeriod(page, 1);
  await openWorksheet(page, 'PAR');

  await getButton(page, /^PAR due in 30 min/).click();

  await expect(getButton(page, /^PAR every 30 min/)).toBeVisible();
  await expect(getVisibleText(page, 'Earlier period')).toBeHidden();
});

test('Back returns to the worksheet on which the clock was tapped', async ({ page }) => {
  await openWorksheet(page, 'CW-F', 'Field list');
  await getButton(page, /^PAR due in 30 min/).click();
  await getButton(page, 'Start PAR').waitFor();

  await goBack(page);

  await expect(page.getByRole('heading', { name: 'Fire/Structural' })).toBeVisible();
});

test('Stop PAR clock removes the countdown', async ({ page }) => {
  await getButton(page, /^PAR due in 30 min/).click();
  await getButton(page, /^PAR every 30 min.*make no sound/).click();

  await getButton(page, 'Stop PAR clock').click();

  await expect(getButton(page, /^Clock stopped/)).toBeVisible();
  await expect(getVisibleText(page, /PAR due/)).toHaveCount(0);
});

test('an overdue PAR vibrates on the incident list after a restart', async ({ page }) => {
  await openApp(page);

  await page.clock.setFixedTime('2027-01-10T00:20:00-06:00');

  await expect(page.getByRole('alert')).toHaveText('PAR overdue · Warehouse Fire');
  expect(await page.evaluate(() => window.previewControls.getVibrationCount())).toBe(1);
});

test('a red alert moves no control of the Board', async ({ page }) => {
  await getButton(page, /^Board,/).click();
  const tabList = page.getByRole('tablist', { name: 'Board' });
  const expectedBox = await tabList.boundingBox();

  await page.clock.setFixedTime('2027-01-10T00:20:00-06:00');
  await getButton(page, /^PAR overdue/).waitFor();

  expect(await tabList.boundingBox()).toEqual(expectedBox);
});
