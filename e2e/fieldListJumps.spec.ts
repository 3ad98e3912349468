import { expect, test, type Page } from '@playwright/test';
import { getButton, getInput, openWorksheet, selectTab } from './support/app';
import { simulateKeyboard } from './support/device';
import {
  getFieldList,
  getSectionChip,
  openNewFieldList,
  seedTransportLog,
} from './support/fieldList';
import { simulateFontScale } from './support/fontScale';
import { tapPageRect } from './support/formPage';
import fireTemplate from '../src/assets/forms/CW-F.json';

const CARD_PADDING = 16;

async function expectSectionAtTop(page: Page, title: string) {
  const list = getFieldList(page);
  const heading = list.getByRole('heading', { name: title, exact: true });
  await expect(async () => {
    expect((await heading.boundingBox())!.y - (await list.boundingBox())!.y).toBe(CARD_PADDING);
  }).toPass();
  await expect(getSectionChip(page, title)).toHaveAttribute('aria-pressed', 'true');
}

/** Waits for the new layout, before which the old position would still pass. */
async function rotateScreen(page: Page) {
  const getContentHeight = () => getFieldList(page).evaluate(list => list.scrollHeight);
  const previousHeight = await getContentHeight();
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await expect.poll(getContentHeight).not.toBe(previousHeight);
}

for (const fontScale of [1, 2]) {
  test.describe(`with 500 rows at ${fontScale * 100}% text size`, () => {
    test.beforeEach(async ({ page }) => {
      await seedTransportLog(page, 500);
      await simulateFontScale(page, fontScale);
    });

    test('a chip puts its section at the top', async ({ page }) => {
      await openWorksheet(page, 'CW-M');
      await getFieldList(page).hover();
      await page.mouse.wheel(0, 10_000_000);
      await expect(getInput(page, 'Patient 500, Departed')).toBeVisible();

      for (const title of ['Hospitals', 'Transport log', 'Declaration', 'Notifications']) {
        await getSectionChip(page, title).click();

        await expectSectionAtTop(page, title);
      }
    });

    test('a search result opens at its highlighted field', async ({ page }) => {
      await getButton(page, 'Search').click();
      await getInput(page, 'Search').fill('Ward437');

      await getButton(page, /Ward437/).click();

      const cell = page
        .getByTestId('field-list-cell')
        .filter({ has: page.getByTestId('highlight') });
      await expect(getInput(cell, 'Patient 437, Destination')).toBeInViewport({ ratio: 1 });
    });
  });
}

test('the selected chip follows the scroll', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');

  await getFieldList(page).hover();
  await page.mouse.wheel(0, 50_000);

  await expect(getSectionChip(page, 'Closeout')).toHaveAttribute('aria-pressed', 'true');
  await expect(getSectionChip(page, 'Closeout')).toBeInViewport({ ratio: 1 });
});

test('Mayday jumps to its section while another field is being edited', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await simulateKeyboard(page, 336);
  await getInput(page, 'Address').fill('410 Dock');

  await getButton(page, 'Mayday').click();

  await expectSectionAtTop(page, 'Mayday');
});

test('switching from Form opens at a field in a row that is not yet used', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await selectTab(page, 'Form');
  await tapPageRect(
    page,
    fireTemplate.fields.find(({ id }) => id === 'assignments.12.task')!,
  );
  await getButton(page, 'Done').click();

  await selectTab(page, 'Field list');

  await expect(getInput(page, 'Assignment 12, Task and location')).toBeInViewport({ ratio: 1 });
});

test('rotation keeps the position', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await getSectionChip(page, 'Requests').click();

  await rotateScreen(page);

  await expectSectionAtTop(page, 'Requests');
});

test('rotation keeps the focus at the end of a long table', async ({ page }) => {
  await seedTransportLog(page, 60);
  await openWorksheet(page, 'CW-M');
  await getFieldList(page).hover();
  await page.mouse.wheel(0, 10_000_000);
  await getInput(page, 'Patient 60, Destination').click();

  await rotateScreen(page);
  await rotateScreen(page);

  await expect(getInput(page, 'Patient 60, Destination')).toBeFocused();
});
