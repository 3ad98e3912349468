import { expect, test } from '@playwright/test';
import {
  getButton,
  getInput,
  getVisibleText,
  goBack,
  openWorksheet,
  selectTab,
  startNextPeriod,
  switchPeriod,
} from './support/app';
import { getFieldCell, openCanvas } from './support/canvas';
import { setFault } from './support/device';
import { getFormPage, tapPageRect } from './support/formPage';
import { openRollCall, setParInterval } from './support/rollCall';

const addressCell = getFieldCell('sizeUp.address');

test('a worksheet opens in the mode last used', async ({ page }) => {
  await openCanvas(page);
  await selectTab(page, 'Field list');
  await goBack(page);

  await openWorksheet(page, 'CW-A');

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Field list');
});

test('the Field list opens at the field last edited on the page', async ({ page }) => {
  await openCanvas(page);
  await tapPageRect(page, getFieldCell('sizeUp.exposures'));
  await getButton(page, 'Done').click();

  await selectTab(page, 'Field list');

  await expect(getInput(page, 'Exposures')).toBeInViewport();
});

test('the Form opens at the page that the Field list has reached', async ({ page }) => {
  await openCanvas(page);
  await selectTab(page, 'Field list');
  await getButton(page, 'Requests').click();
  await expect(getInput(page, 'Second alarm')).toBeInViewport();

  await selectTab(page, 'Form');

  await expect(getFormPage(page)).toHaveAccessibleName(/page 2 of/);
});

test('a page that failed to load shows after "Try again"', async ({ page }) => {
  await openCanvas(page);
  await setFault(page, 'assetRead', true);
  await getButton(page, 'Next page').click();
  await expect(getVisibleText(page, 'Could not show this page')).toBeVisible();

  await setFault(page, 'assetRead', false);
  await getButton(page, 'Try again').click();

  await expect(getFormPage(page)).toContainText('Warehouse Fire');
});

test('the PAR clock closes an open editor and shows Roll call', async ({ page }) => {
  await openRollCall(page, []);
  await setParInterval(page, '30 min');
  await selectTab(page, 'Form');
  await tapPageRect(page, getFieldCell('units.1.unit', 'PAR'));
  await getButton(page, 'Done').waitFor();

  await getButton(page, /^PAR due/).click();

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Roll call');
});

test.describe('on a tablet in landscape', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('the page fills the screen', async ({ page }) => {
    const { x, y, width } = await openCanvas(page);

    expect([x, y, width]).toEqual([
      expect.closeTo(0, 1),
      expect.closeTo(0, 1),
      expect.closeTo(1180, 1),
    ]);
  });

  test('floating buttons replace the bars', async ({ page }) => {
    await openCanvas(page);

    for (const name of ['Back', 'Edit in OP', 'Mayday', 'Field list', 'Share', 'Next page']) {
      await expect(getButton(page, name)).toBeVisible();
    }
  });

  test('the period is named while a field is edited', async ({ page }) => {
    await openCanvas(page);

    await tapPageRect(page, addressCell);
    await getButton(page, 'Done').waitFor();

    await expect(getVisibleText(page, 'OP 1')).toBeVisible();
  });

  test('a failed save is shown', async ({ page }) => {
    await openCanvas(page);
    await setFault(page, 'databaseWrite', true);

    await tapPageRect(page, getFieldCell('sizeUp.basement.yes'));

    await expect(getVisibleText(page, 'Not saved')).toBeVisible();
  });

  test('an earlier period is shown', async ({ page }) => {
    await openCanvas(page);
    await goBack(page);
    await startNextPeriod(page);
    await switchPeriod(page, 1);

    await openWorksheet(page, 'CW-F');

    await expect(getFormPage(page)).toBeVisible();
    await expect(getVisibleText(page, 'Earlier period · OP 1')).toBeVisible();
  });
});
