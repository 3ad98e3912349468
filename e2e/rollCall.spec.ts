import { expect, test } from '@playwright/test';
import { readPdfText } from '../test/export/support/readPdf';
import {
  captureSharedFile,
  getButton,
  getVisibleText,
  getWorksheetTile,
  goBack,
  openApp,
  openWorksheet,
  scrollUntilMounted,
  selectTab,
  startNextPeriod,
  waitUntilSaved,
} from './support/app';
import {
  addUnit,
  getRoundStatus,
  getUnitRow,
  openRollCall,
  setParInterval,
  startRound,
} from './support/rollCall';

test('a PAR of 8 listed units is completed in 12 taps from Incident Detail', async ({ page }) => {
  const unitNames = Array.from({ length: 8 }, (_, index) => `Engine ${index + 1}`);
  await openRollCall(page, unitNames);
  // The worst case: the worksheet opens in another mode, and no clock offers a shortcut.
  await selectTab(page, 'Form');
  await goBack(page);
  const tapTargets = [
    getWorksheetTile(page, 'PAR'),
    page.getByRole('tab', { name: 'Roll call' }),
    getButton(page, 'Start PAR'),
    getButton(page, 'Interval'),
    ...unitNames.map(name => getUnitRow(page, name)),
  ];

  for (const target of tapTargets) {
    await target.click();
  }

  await waitUntilSaved(page);
  await openApp(page);
  await getButton(page, /^Warehouse Fire/).click();
  await openWorksheet(page, 'PAR');
  await expect(getButton(page, /^All accounted for.*8 of 8 units/)).toBeVisible();
});

test('the last unit of a round of 60 can be scrolled to and answered', async ({ page }) => {
  const unitNames = Array.from({ length: 60 }, (_, index) => `Engine ${index + 1}`);
  await openRollCall(page, unitNames);
  await startRound(page);

  await scrollUntilMounted(getUnitRow(page, 'Engine 60'));
  await getUnitRow(page, 'Engine 60').click();

  await expect(getRoundStatus(page)).toContainText('1 of 60');
});

test('twelve rounds all appear in the PDF', async ({ page }) => {
  await openRollCall(page, ['Engine 4']);
  for (let roundNumber = 1; roundNumber <= 12; roundNumber += 1) {
    await startRound(page);
    await getUnitRow(page, 'Engine 4').click();
  }

  await getButton(page, 'Share').click();
  const text = await readPdfText((await captureSharedFile(page, 'Completed PDF')).bytes);

  expect(text.match(/All accounted for/g)).toHaveLength(12);
  expect(text).toContain('Round 12 counted');
});

test('a double tap confirms a unit and does nothing more', async ({ page }) => {
  await openRollCall(page, ['Engine 4', 'Ladder 7']);
  await startRound(page);

  await getUnitRow(page, 'Engine 4').dblclick();

  await expect(getUnitRow(page, 'Engine 4')).toContainText('Accounted for');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a wrong confirmation is corrected from the row’s menu', async ({ page }) => {
  await openRollCall(page, ['Engine 4', 'Ladder 7']);
  await startRound(page);
  await getUnitRow(page, 'Engine 4').click();

  await getUnitRow(page, 'Engine 4').click();
  await getButton(page, 'Mark as not answered').click();

  await expect(getRoundStatus(page)).toContainText('2 not answered');
});

test('no control moves while units answer and the PAR becomes overdue', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.clock.install();
  await openRollCall(page, ['Engine 4', 'Ladder 7']);
  await setParInterval(page, '10 min');
  await startRound(page);
  const controls = [
    getUnitRow(page, 'Ladder 7'),
    getButton(page, 'Decrease Ladder 7'),
    getButton(page, /^(Finish|Done)$/),
  ];
  const getBoxes = () => Promise.all(controls.map(control => control.boundingBox()));
  // Playwright scrolls the list while the closing sheet blocks touches, so measure after that.
  await getButton(page, 'Finish').hover();
  const expectedBoxes = await getBoxes();

  await getButton(page, 'Decrease Engine 4').click();
  await page.clock.fastForward('23:59:00');
  await expect(getButton(page, '+2')).toBeVisible();
  expect(await getBoxes()).toEqual(expectedBoxes);

  await getButton(page, 'Increase Engine 4').click();
  await expect(getRoundStatus(page)).toContainText('1 not answered');
  expect(await getBoxes()).toEqual(expectedBoxes);
});

test('a round finished with units short and unanswered names them', async ({ page }) => {
  await openRollCall(page, ['Engine 4', 'Ladder 7']);
  await startRound(page, 'Evacuation');
  await getButton(page, 'Decrease Engine 4').click();

  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish PAR').click();

  await expect(getButton(page, /^1 missing, 1 unit not answered Engine/)).toContainText(
    'Engine 4: 1 missing Ladder 7: not answered',
  );
});

test('a unit that arrives during a round is called in it', async ({ page }) => {
  await openRollCall(page, ['Engine 4']);
  await startRound(page);

  await addUnit(page, 'Medic 2');
  await getUnitRow(page, 'Engine 4').click();

  await expect(getRoundStatus(page)).toContainText('1 not answered');
});

test('a unit without a crew size is confirmed by choosing one', async ({ page }) => {
  await openRollCall(page, ['Engine 4']);
  await addUnit(page, 'Medic 2', '');
  await startRound(page);

  await getUnitRow(page, 'Medic 2').click();
  await getButton(page, '2').click();

  await expect(getButton(page, 'Medic 2, Accounted for, 2 of 2')).toBeVisible();
});

test('a released unit is left out of a round that its reinstatement does not change', async ({
  page,
}) => {
  await openRollCall(page, ['Engine 4', 'Ladder 7']);
  await getUnitRow(page, 'Ladder 7').click();
  await getButton(page, 'Release unit').click();
  await startRound(page);
  await getUnitRow(page, 'Engine 4').click();

  await getUnitRow(page, 'Ladder 7').click();
  await getButton(page, 'Reinstate unit').click();

  await expect(getVisibleText(page, '2 on scene · 8 personnel')).toBeVisible();
  await expect(getButton(page, /^All accounted for.*1 of 1 unit/)).toBeVisible();
});

test('the roster carries on in the next OP', async ({ page }) => {
  await openRollCall(page, ['Engine 4', 'Ladder 7']);
  await goBack(page);
  await startNextPeriod(page);
  await openWorksheet(page, 'PAR');

  await expect(getVisibleText(page, '2 on scene · 8 personnel')).toBeVisible();
});

test('a missing member stays in view after Next OP, and leads back to the round', async ({
  page,
}) => {
  await openRollCall(page, ['Engine 4']);
  await startRound(page);
  await getButton(page, 'Decrease Engine 4').click();
  await goBack(page);
  await startNextPeriod(page);

  await getButton(page, /^1 missing.*Engine 4/).click();

  await expect(getRoundStatus(page)).toContainText('1 missing');
});
