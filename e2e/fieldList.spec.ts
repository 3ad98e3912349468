import { expect, test, type Locator, type Page } from '@playwright/test';
import { WORKSHEET_CODES } from '../src/domain/formModel/template';
import { getButton, getInput, goBack, openWorksheet, startNextPeriod } from './support/app';
import { pressAndroidBack, simulateKeyboard } from './support/device';
import { getFieldList, getSectionChip, openNewFieldList } from './support/fieldList';
import { simulateFontScale } from './support/fontScale';

/** iOS's largest text size. */
const MAX_SYSTEM_FONT_SCALE = 3.57;

/** Returns the text that extends past its control, or past the right edge of the list. */
function findOverflowingTexts(page: Page) {
  return getFieldList(page).evaluate(list =>
    [...list.querySelectorAll('div[dir="auto"]')].flatMap(text => {
      const container = text.closest('[data-testid="field-list-item"]') ?? list.firstElementChild!;
      const [inner, outer] = [text, container].map(element => element.getBoundingClientRect());
      const overflow = Math.max(
        outer.top - inner.top,
        inner.bottom - outer.bottom,
        inner.right - Math.min(outer.right, list.getBoundingClientRect().right),
      );
      return overflow > 1 ? text.textContent : [];
    }),
  );
}

/** Unlike `click`, it does not wait for the double-tap guard or follow the control. */
async function tapRepeatedly(page: Page, control: Locator, tapCount: number) {
  await control.hover();
  for (let index = 0; index < tapCount; index++) {
    await page.mouse.down();
    await page.mouse.up();
  }
}

test('Next keeps each input above the bar and the keyboard of a small phone', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await page.setViewportSize({ width: 320, height: 568 });
  await simulateKeyboard(page, 260);
  await getInput(page, 'Address').click();

  for (let index = 1; index <= 5; index++) {
    await getButton(page, 'Next').click();

    await expect(page.getByRole('textbox').nth(index)).toBeFocused();
    await expect(page.getByRole('textbox').nth(index)).toBeInViewport({ ratio: 1 });
  }
  const button = (await getButton(page, 'Next').boundingBox())!;
  expect(button.y + button.height).toBeLessThanOrEqual(568 - 260);
});

test('Next keeps each box of a group taller than the screen in view', async ({ page }) => {
  await openNewFieldList(page, 'CS-S');
  await getInput(page, 'Scene survey').click();
  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, 'Next').hover();

  for (let index = 0; index < 20; index++) {
    await page.mouse.down();
    await page.mouse.up();

    await expect(page.getByRole('checkbox').nth(index)).toBeInViewport({ ratio: 1 });
  }
});

test('the keyboard stays open when Next enters another section', async ({ page }) => {
  await openNewFieldList(page, 'CW-A');
  await simulateKeyboard(page, 336);
  await page.getByRole('textbox').last().click();
  await page.locator('#keyboard').waitFor();
  await page.locator('#keyboard').evaluate((keyboard: HTMLElement) => {
    const recordClosing = () => keyboard.hidden && keyboard.setAttribute('data-has-closed', '');
    new MutationObserver(recordClosing).observe(keyboard, { attributeFilter: ['hidden'] });
  });

  await getButton(page, 'Next').click();

  await expect(page.getByRole('textbox').first()).toBeFocused();
  await expect(page.locator('#keyboard')).not.toHaveAttribute('data-has-closed');
});

test('Next stays where it is when a check box closes the keyboard', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await simulateKeyboard(page, 336);
  await getInput(page, 'Dimensions').click();
  await expect
    .poll(async () => (await getButton(page, 'Next').boundingBox())?.y)
    .toBeLessThan(page.viewportSize()!.height - 336);
  const expectedBox = await getButton(page, 'Next').boundingBox();

  await getButton(page, 'Next').click();
  await page.locator('#keyboard').waitFor({ state: 'hidden' });

  await expect.poll(() => getButton(page, 'Next').boundingBox()).toEqual(expectedBox);
});

test('Android Back closes the bar and stays on the worksheet', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await getInput(page, 'Address').click();
  await expect(getButton(page, 'Done')).toBeVisible();

  await pressAndroidBack(page);

  await expect(getButton(page, 'Done')).toBeHidden();
  await expect(getInput(page, 'Address')).not.toBeFocused();
});

test('every section renders without overflow after a text-size change and a resize', async ({
  page,
}) => {
  test.slow();
  await openNewFieldList(page, 'CW-A');
  await simulateFontScale(page, MAX_SYSTEM_FONT_SCALE);
  await page.setViewportSize({ width: 320, height: 568 });
  const chips = page.getByRole('toolbar', { name: 'Sections' }).getByRole('button');

  for (const [index, templateCode] of WORKSHEET_CODES.entries()) {
    if (index > 0) {
      await goBack(page);
      await openWorksheet(page, templateCode);
    }
    await chips.first().waitFor();
    for (const chip of await chips.all()) {
      await chip.dispatchEvent('click');

      await expect(chip).toHaveAttribute('aria-pressed', 'true');
      await expect(page.getByTestId('field-list-item').first()).toBeVisible();
      expect(await findOverflowingTexts(page), templateCode).toEqual([]);
    }
  }
});

test('four quick taps on plus count four in an empty OP 2 that can copy from OP 1', async ({
  page,
}) => {
  await openNewFieldList(page, 'CW-M');
  await getInput(page, 'Location').fill('Route 9');
  await goBack(page);
  await startNextPeriod(page);
  await openWorksheet(page, 'CW-M');
  await getSectionChip(page, 'Patient counts').click();

  await tapRepeatedly(page, getButton(page, 'Increase First count, Immediate (Red)'), 4);

  await expect(getInput(page, 'First count, Immediate (Red)')).toHaveValue('4');
});

test.describe('in Patient counts', () => {
  const getRedCount = (page: Page) => getInput(page, 'First count, Immediate (Red)');
  const getYellowCount = (page: Page) => getInput(page, 'First count, Delayed (Yellow)');

  test.beforeEach(async ({ page }) => {
    await openNewFieldList(page, 'CW-M');
    await getSectionChip(page, 'Patient counts').click();
  });

  test('an input does not move when the editing bar opens or closes', async ({ page }) => {
    const expectedBox = await getRedCount(page).boundingBox();

    await getRedCount(page).click();
    await getButton(page, 'Done').waitFor();
    await expect.poll(() => getRedCount(page).boundingBox()).toEqual(expectedBox);

    await getButton(page, 'Done').click();
    await getButton(page, 'All sections').waitFor();
    await expect.poll(() => getRedCount(page).boundingBox()).toEqual(expectedBox);
  });

  test('a double tap on a count edits that count', async ({ page }) => {
    await tapRepeatedly(page, getRedCount(page), 2);

    await expect(getRedCount(page)).toBeFocused();
  });

  test('typing after Next replaces a filled count', async ({ page }) => {
    await getYellowCount(page).fill('12');
    await getRedCount(page).click();
    await getButton(page, 'Next').click();
    await expect(getYellowCount(page)).toBeFocused();

    await page.keyboard.type('95');

    await expect(getYellowCount(page)).toHaveValue('95');
  });

  test('a count box shows "unknown" and 125000 whole', async ({ page }) => {
    await getRedCount(page).fill('unknown');
    await getYellowCount(page).fill('125000');

    for (const input of [getRedCount(page), getYellowCount(page)]) {
      expect(await input.evaluate(box => box.scrollWidth - box.clientWidth)).toBe(0);
    }
  });
});
