import { expect, test } from '@playwright/test';
import { getButton, getVisibleText, openApp } from './support/app';
import { getFieldList, getSectionChip, openNewFieldList } from './support/fieldList';
import { getSketchPad } from './support/sketch';

test('shows the app alone at phone width', async ({ page }) => {
  await page.goto('/');

  await expect(getVisibleText(page, 'No incidents yet')).toBeVisible();
});

test('loads the sample incidents from the frame of a wide window', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/');
  await app.getByText('No incidents yet').waitFor();

  await page.getByText('Load sample incidents').click();

  await expect(app.getByText('Dock Street Fire')).toBeVisible();
});

test('tells a second tab that the database is in use', async ({ page, context }) => {
  await openApp(page);

  const secondPage = await context.newPage();
  await secondPage.goto('/app.html');

  await expect(secondPage.getByText('open in another tab')).toBeVisible();
});

test('a covered list still reports its scroll offset', async ({ page }) => {
  const getScrollOffset = () => getFieldList(page).evaluate(list => list.scrollTop);
  await openNewFieldList(page, 'CW-F');
  await getSectionChip(page, 'Tactical sketch').click();
  await getButton(page, /^Open sketch/).hover();
  const expectedOffset = await getScrollOffset();

  await getButton(page, /^Open sketch/).click();
  await getSketchPad(page).waitFor();

  expect(await getScrollOffset()).toBe(expectedOffset);
});

test('says that it is starting until the app has loaded', async ({ page }) => {
  await page.route(/\.(js|tsx)$/, route => route.abort());

  await page.goto('/app.html');

  await expect(page.getByRole('status')).toHaveText('Starting Tailboard…');
});
