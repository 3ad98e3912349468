import { expect, test } from '@playwright/test';
import { getVisibleText, openApp } from './support/app';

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
