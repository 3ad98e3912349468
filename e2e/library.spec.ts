import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { captureSharedFile, getButton, getInput, openApp, selectTab } from './support/app';
import { expectZoom, getFormPage, waitForFormPage } from './support/formPage';

test.beforeEach(({ page }) => openApp(page));

test('a row shares its blank PDF', async ({ page }) => {
  await getButton(page, 'Blank library').click();

  const { bytes } = await captureSharedFile(page, 'Share Fire/Structural');

  expect(bytes.equals(await readFile('src/assets/forms/CW-F.pdf'))).toBe(true);
});

test('a checklist has a preview that zooms', async ({ page }) => {
  await getButton(page, 'Blank library').click();
  await selectTab(page, 'Checklists');
  await getButton(page, /^Safety Officer, SOFR/).click();
  const fitBox = await waitForFormPage(page);

  await getButton(page, 'Zoom in').click();

  await expectZoom(page, fitBox.width, 2);
});

test('with no incident, a search result is highlighted in the blank preview', async ({ page }) => {
  await getButton(page, 'Search').click();
  await getInput(page, 'Search').fill('backup ric');

  await getButton(page, /Backup RIC/)
    .first()
    .click();

  await expect(getFormPage(page)).toHaveAccessibleName(/^Fire\/Structural.*page 3 of/);
  await expect(page.getByTestId('highlight')).toBeInViewport({ ratio: 0.99 });
});

test('a preview shares its blank PDF', async ({ page }) => {
  await getButton(page, 'Blank library').click();
  await getButton(page, /^Mass Casualty, CW-M/).click();

  const { bytes } = await captureSharedFile(page, 'Share blank PDF');

  expect(bytes.equals(await readFile('src/assets/forms/CW-M.pdf'))).toBe(true);
});
