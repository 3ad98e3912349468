import { expect, test } from '@playwright/test';
import { WORKSHEET_CODES } from '../src/domain/template';
import { getButton, getInput } from './support/app';
import { pressAndroidBack, simulateKeyboard } from './support/device';
import { getFieldList, getSectionChip, getTotal, openNewFieldList } from './support/fieldList';
import { simulateFontScale } from './support/fontScale';

test('a 60-patient transport log can be entered and totals correctly', async ({ page }) => {
  test.slow();
  const categories = ['Red', 'Yellow', 'Yellow', 'Green', 'Green', 'Green'];
  await openNewFieldList(page, 'CW-M');
  await getSectionChip(page, 'Transport log').click();
  await getInput(page, 'Patient 1, Tag number').click();

  for (let number = 1; number <= 60; number++) {
    await expect(getInput(page, `Patient ${number}, Tag number`)).toBeFocused();
    await page.keyboard.insertText(`T${number}`);
    await page.getByLabel(`Patient ${number}, Category, ${categories[number % 6]}`).click();
    await getInput(page, `Patient ${number}, Departed`).fill('1430');
    await page.keyboard.press('Enter');
  }
  await getButton(page, 'Done').click();

  await expect(getTotal(page, 'Red patients, 10')).toBeVisible();
  await expect(getTotal(page, 'Yellow patients, 20')).toBeVisible();
  await expect(getTotal(page, 'Green patients, 30')).toBeVisible();
  await expect(getTotal(page, 'Total patients, 60')).toBeVisible();
});

test('Next keeps each input above the bar and the keyboard of a small phone', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await page.setViewportSize({ width: 320, height: 568 });
  await simulateKeyboard(page, 260);
  await getInput(page, 'Address').click();

  for (const name of ['Command name', 'Incident Commander', 'Channel', 'Dispatched', 'On scene']) {
    await getButton(page, 'Next').click();

    await expect(getInput(page, name)).toBeFocused();
    await expect(getInput(page, name)).toBeInViewport({ ratio: 1 });
  }
  const button = (await getButton(page, 'Next').boundingBox())!;
  expect(button.y + button.height).toBeLessThanOrEqual(568 - 260);
});

test('Next keeps each box of a group taller than the screen in view', async ({ page }) => {
  await openNewFieldList(page, 'CS-S');
  await getInput(page, 'Scene survey').click();
  await page.setViewportSize({ width: 320, height: 568 });

  for (let index = 0; index < 20; index++) {
    await getButton(page, 'Next').click();

    await expect(page.getByRole('checkbox').nth(index)).toBeInViewport({ ratio: 1 });
  }
});

test('Android Back closes the bar and stays on the worksheet', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await getInput(page, 'Address').click();
  await expect(getButton(page, 'Done')).toBeVisible();

  await pressAndroidBack(page);

  await expect(getButton(page, 'Done')).toBeHidden();
  await expect(getInput(page, 'Address')).not.toBeFocused();
});

for (const templateCode of WORKSHEET_CODES) {
  test(`${templateCode} text fits the computed item heights at 200% on a small phone`, async ({
    page,
  }) => {
    await openNewFieldList(page, templateCode);
    await simulateFontScale(page, 2);
    // Tall enough for the list to render every item.
    await page.setViewportSize({ width: 320, height: 16_000 });
    const cells = getFieldList(page).getByTestId('field-list-cell');
    const unrenderedRanges = getFieldList(page).locator('> div > div:empty');
    await expect(unrenderedRanges).toHaveCount(0, {
      timeout: 60_000,
    });

    const overflowingTexts = await cells.evaluateAll(elements =>
      elements.flatMap(cell => {
        const { top, bottom, right } = cell.getBoundingClientRect();
        const parts = [...cell.querySelectorAll('[dir="auto"]')].map(part =>
          part.getBoundingClientRect(),
        );
        return parts.some(part => part.top < top || part.bottom > bottom || part.right > right)
          ? cell.textContent
          : [];
      }),
    );

    expect(await cells.count()).toBeGreaterThan(40);
    expect(overflowingTexts).toEqual([]);
  });
}

test('Next stays where it is when a check box closes the keyboard', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await simulateKeyboard(page, 336);
  await getInput(page, 'Address').click();
  await expect
    .poll(async () => (await getButton(page, 'Next').boundingBox())?.y)
    .toBeLessThan(page.viewportSize()!.height - 336);
  const expectedBox = await getButton(page, 'Next').boundingBox();

  while (await page.getByRole('switch').isHidden()) {
    await getButton(page, 'Next').click();
  }
  await page.locator('#keyboard').waitFor({ state: 'hidden' });

  await expect.poll(() => getButton(page, 'Next').boundingBox()).toEqual(expectedBox);
});
