import { expect, test } from '@playwright/test';
import { getFieldName } from '../src/domain/fields/templateFields';
import { getWorksheetTemplate } from '../src/templates/catalog';
import {
  getButton,
  getInput,
  getWorksheetTile,
  goBack,
  openWorksheet,
  pickDateTime,
} from './support/app';
import { getFieldCell, openCanvas } from './support/canvas';
import { pressAndroidBack, simulateKeyboard } from './support/device';
import { getFormPage, tapPageRect } from './support/formPage';
import { drawStroke } from './support/sketch';

const addressCell = getFieldCell('sizeUp.address');

async function fillAddress(page, text) {
  await tapPageRect(page, addressCell);
  await getInput(page, 'Address').fill(text);
  await getButton(page, 'Done').click();
}

test('acceptance 3: the header of CW-A shows the start time set in Edit OP', async ({ page }) => {
  await openCanvas(page, 'CW-A');

  await getButton(page, 'Edit in OP').click();
  await pickDateTime(page, 'Start time', '06:30');
  await getButton(page, 'Save').click();

  await expect(getFormPage(page)).toContainText('2027-01-09 06:30');
  await expect(getFormPage(page)).not.toContainText('2027-01-09 08:00');
});

test('acceptance 4: Next follows field order, skips prefill and stops at the last field', async ({
  page,
}) => {
  test.slow();
  const fields = getWorksheetTemplate('CW-A')
    .fields.filter(({ type, formula }) => type !== 'prefill' && !formula)
    .sort((first, second) => first.order - second.order);
  await openCanvas(page, 'CW-A');
  await tapPageRect(page, fields[0].cell);

  for (const [index, field] of fields.entries()) {
    if (index > 0) {
      await getButton(page, 'Next').dispatchEvent('click');
    }
    if (field.type === 'drawing') {
      await expect(getButton(page, 'Open sketch')).toBeVisible();
    } else if (field.type === 'checkbox') {
      await expect(
        page.getByRole('switch', { name: getFieldName(field), exact: true }),
      ).toBeVisible();
    } else {
      await expect(getInput(page, getFieldName(field))).toBeFocused();
    }
  }

  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('typing continues after the text that a box already holds', async ({ page }) => {
  await openCanvas(page);
  await fillAddress(page, '410 Dock');

  await tapPageRect(page, addressCell);
  await expect(getInput(page, 'Address')).toBeFocused();
  await page.keyboard.type(' Street');

  await expect(getFormPage(page)).toContainText('410 Dock Street');
});

test('typing continues after the text of a multiline box', async ({ page }) => {
  await openCanvas(page, 'CW-A');
  await tapPageRect(page, getFieldCell('situation.summary', 'CW-A'));
  await getInput(page, 'Summary').fill('Levee overtopped\nWater');
  await getButton(page, 'Next').click();
  await getButton(page, 'Prev').click();
  await expect(getInput(page, 'Summary')).toBeFocused();

  await page.keyboard.type(' rising');

  await expect(getInput(page, 'Summary')).toHaveValue('Levee overtopped\nWater rising');
});

for (const [width, height, keyboardHeight] of [
  [320, 568, 253],
  [390, 844, 336],
  [1180, 820, 400],
]) {
  test(`the edited box and its buttons stay above the keyboard at ${width}×${height}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await openCanvas(page);
    await simulateKeyboard(page, keyboardHeight);

    await tapPageRect(page, getFieldCell('sizeUp.exposures'));

    await expect(async () => {
      const viewport = (await page.getByTestId('page-viewport').boundingBox())!;
      const box = (await page.getByTestId('page-selection').boundingBox())!;
      const doneButton = (await getButton(page, 'Done').boundingBox())!;
      expect(doneButton.y + doneButton.height).toBeLessThanOrEqual(height - keyboardHeight);
      expect(box.y).toBeGreaterThanOrEqual(viewport.y);
      expect(box.y + box.height).toBeLessThanOrEqual(viewport.y + viewport.height);
    }).toPass();
  });
}

test('Android Back closes the editor and leaves the worksheet open', async ({ page }) => {
  await openCanvas(page);
  await tapPageRect(page, addressCell);
  await expect(getInput(page, 'Address')).toBeFocused();

  await pressAndroidBack(page);

  await expect(getButton(page, 'Done')).toBeHidden();
  await expect(getFormPage(page)).toBeVisible();
});

test('a sketch opens from its area and then appears on the page', async ({ page }) => {
  await openCanvas(page);
  await getButton(page, 'Next page').click();

  await tapPageRect(page, getFieldCell('sketch.drawing'));
  await drawStroke(page, [
    [0.2, 0.2],
    [0.8, 0.8],
  ]);
  await getButton(page, 'Done').click();

  await expect(page.getByTestId('page-sketch').locator('path')).toBeVisible();
});

test('clearing every value returns the tile to "Not started"', async ({ page }) => {
  const checkboxCell = getFieldCell('sizeUp.basement.yes');
  await openCanvas(page);
  await tapPageRect(page, checkboxCell);
  await expect(page.getByTestId('page-check-mark')).toHaveCount(1);
  await fillAddress(page, '410 Dock Street');
  await goBack(page);
  await expect(getWorksheetTile(page, 'CW-F')).toContainText('In progress');

  await openWorksheet(page, 'CW-F');
  await tapPageRect(page, checkboxCell);
  await expect(page.getByTestId('page-check-mark')).toHaveCount(0);
  await fillAddress(page, ' ');
  await goBack(page);

  await expect(getWorksheetTile(page, 'CW-F')).toContainText('Not started');
});

test('typing replaces a time that the tapped box already holds', async ({ page }) => {
  await openCanvas(page);
  await tapPageRect(page, getFieldCell('sizeUp.onScene'));
  await getButton(page, 'Now').click();
  await getButton(page, 'Done').click();

  await tapPageRect(page, getFieldCell('sizeUp.onScene'));
  await expect(getInput(page, 'On scene')).toBeFocused();
  await page.keyboard.type('930');

  await expect(getInput(page, 'On scene')).toHaveValue('930');
});
