import { expect, test, type Page } from '@playwright/test';
import {
  createIncident,
  getButton,
  getInput,
  getVisibleText,
  goBack,
  openApp,
  startNextPeriod,
} from './support/app';
import { queryRows, simulateKeyboard } from './support/device';

async function swipeRow(page: Page, name: RegExp) {
  const row = getButton(page, name);
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

async function createTwoIncidents(page: Page) {
  for (const name of ['Warehouse Fire', 'Cedar Creek Flood']) {
    await createIncident(page, { name });
    await goBack(page);
  }
}

test.beforeEach(({ page }) => openApp(page));

test('a blank name gets a message', async ({ page }) => {
  await getButton(page, 'New incident').click();
  await getInput(page, 'Incident number').fill('27-000412');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Enter an incident name');
  await expect(getInput(page, 'Incident number')).toHaveValue('27-000412');
});

test('a 121-character name gets a message and is not truncated', async ({ page }) => {
  const name = 'a'.repeat(121);
  await getButton(page, 'New incident').click();
  await getInput(page, 'Incident name').fill(name);

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('The name can have at most 120 characters');
  await expect(getInput(page, 'Incident name')).toHaveValue(name);
  expect(await queryRows(page, 'SELECT id FROM incidents')).toEqual([]);
});

test('a double tap on Save creates one incident', async ({ page }) => {
  await getButton(page, 'New incident').click();
  await getInput(page, 'Incident name').fill('Warehouse Fire');

  await getButton(page, 'Save').dblclick();

  await getButton(page, 'Next OP').waitFor();
  expect(await queryRows(page, 'SELECT name FROM incidents')).toEqual([{ name: 'Warehouse Fire' }]);
});

test('the last field stays in view when the keyboard opens', async ({ page }) => {
  await getButton(page, 'New incident').click();
  await simulateKeyboard(page, 336);

  await getInput(page, 'Completed by').click();

  await expect(getInput(page, 'Completed by')).toBeInViewport({ ratio: 1 });
});

test('editing an incident moves it to the top of the list', async ({ page }) => {
  await createTwoIncidents(page);

  await getButton(page, /^Warehouse Fire/).click();
  await startNextPeriod(page);
  await goBack(page);

  await expect(getButton(page, / · \d+ OPs?/)).toHaveText([/^Warehouse/, /^Cedar Creek/]);
});

test('opening an incident does not reorder the list', async ({ page }) => {
  await createTwoIncidents(page);

  await getButton(page, /^Warehouse Fire/).click();
  await goBack(page);

  await expect(getButton(page, / · \d+ OPs?/)).toHaveText([/^Cedar Creek/, /^Warehouse/]);
});

test('the delete confirmation names the incident and its period count', async ({ page }) => {
  await createIncident(page);
  await startNextPeriod(page);
  await goBack(page);

  await swipeRow(page, /^Warehouse Fire/);
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('alertdialog', { name: 'Delete Warehouse Fire?' })).toContainText(
    '2 operational periods',
  );
});

test('swipe to delete removes only the swiped incident', async ({ page }) => {
  await createTwoIncidents(page);

  await swipeRow(page, /^Warehouse Fire/);
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect(getButton(page, / · \d+ OPs?/)).toHaveText([/^Cedar Creek/]);
});

test('deleting from Incident Detail returns to the list', async ({ page }) => {
  await createIncident(page);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete incident').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No incidents yet')).toBeVisible();
});
