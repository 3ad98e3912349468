import { expect, test, type Page } from '@playwright/test';
import {
  createIncident,
  getButton,
  getInput,
  getVisibleText,
  goBack,
  openApp,
  openChecklist,
  openWorksheet,
  startNextPeriod,
} from './support/app';
import { addLogEntry, addNote, getTaskCheckbox, IC_TASKS, openLogRows } from './support/checklist';
import { queryRows } from './support/device';
import { getSectionChip } from './support/fieldList';
import { drawStroke, openTacticalSketch } from './support/sketch';

const lastTask = IC_TASKS.at(-1)!;

async function enterAddress(page: Page, text: string) {
  await openWorksheet(page, 'CW-F', 'Field list');
  await getInput(page, 'Address').fill(text);
  await goBack(page);
  await getButton(page, 'Next OP').waitFor();
}

async function searchText(page: Page, query: string) {
  await getButton(page, 'Search').click();
  await getInput(page, 'Search').fill(query);
}

function getResult(page: Page, text: string) {
  return page.getByRole('button').filter({ hasText: text });
}

/** Leaves a row in every table beneath the current period. */
async function fillPeriod(page: Page) {
  await enterAddress(page, 'Zeppelin hangar');
  await openTacticalSketch(page);
  await drawStroke(page, [
    [0.1, 0.2],
    [0.8, 0.2],
  ]);
  await getButton(page, 'Done').click();
  await getButton(page, 'Share').waitFor();
  await goBack(page);
  await openChecklist(page, 'Incident Commander');
  await getTaskCheckbox(page, lastTask).click();
  await addNote(page, 'Zeppelin');
  await goBack(page);
}

async function countRowsPerTable(page: Page) {
  const tables = await queryRows(
    page,
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'settings'",
  );
  return Promise.all(
    tables.map(async ({ name }) => (await queryRows(page, `SELECT 1 FROM ${name}`)).length),
  );
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 9: a result opens CW-F at its field', async ({ page }) => {
  await createIncident(page);
  await openWorksheet(page, 'CW-F', 'Field list');
  await getSectionChip(page, 'Closeout').click();
  await getInput(page, 'Released to').fill('roof collapse');
  await goBack(page);

  await searchText(page, 'collapse');
  await getResult(page, 'OP 1 · CW-F · Released to').click();

  await expect(page.getByTestId('highlight')).toBeInViewport();
  await expect(getInput(page, 'Released to')).toBeInViewport();
  await expect(getInput(page, 'Released to')).toHaveValue('roof collapse');
});

test('acceptance 11: a deleted incident leaves the list, search and the database', async ({
  page,
}) => {
  await createIncident(page);
  await fillPeriod(page);
  await startNextPeriod(page);
  await fillPeriod(page);
  await searchText(page, 'zeppelin');
  await expect(getResult(page, 'Zeppelin')).toHaveCount(4);
  expect(await countRowsPerTable(page)).not.toContain(0);
  await goBack(page);

  await getButton(page, 'More actions').click();
  await getButton(page, /^Delete incident/).click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No incidents yet')).toBeVisible();
  await searchText(page, 'zeppelin');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  expect(Math.max(...(await countRowsPerTable(page)))).toBe(0);
});

test('a result opens its own period without making it current', async ({ page }) => {
  await createIncident(page);
  await enterAddress(page, '12 PEÑA Blvd');
  await startNextPeriod(page);
  await searchText(page, 'pena');

  await getResult(page, '12 PEÑA Blvd').click();

  await expect(getInput(page, 'Address')).toHaveValue('12 PEÑA Blvd');
  await goBack(page);
  await getInput(page, 'Search').waitFor();
  await goBack(page);
  await expect(getButton(page, /^OP 2.*switch/i)).toBeVisible();
});

test('results are fresh after returning from an edit', async ({ page }) => {
  await createIncident(page);
  await enterAddress(page, 'Zeppelin hangar');
  await searchText(page, 'zeppelin');

  await getResult(page, 'Zeppelin hangar').click();
  await getInput(page, 'Address').fill('Zeppelin museum');
  await goBack(page);

  await expect(getResult(page, 'Zeppelin')).toContainText(['Zeppelin museum']);
});

test('from home, "All incidents" widens the scope past the last edited one', async ({ page }) => {
  await createIncident(page);
  await enterAddress(page, 'Zeppelin hangar');
  await goBack(page);
  await createIncident(page, { name: 'River Flood' });
  await goBack(page);
  await searchText(page, 'zeppelin');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();

  await getButton(page, 'All incidents').click();

  await expect(getResult(page, 'Zeppelin hangar')).toContainText('Warehouse Fire');
});

test('a task result scrolls to the task and highlights it', async ({ page }) => {
  await createIncident(page);
  await searchText(page, lastTask.text);

  await getResult(page, 'Incident Commander').click();

  await expect(getTaskCheckbox(page, lastTask)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('highlight')).toBeInViewport();
});

test('a log result scrolls to the entry and highlights it', async ({ page }) => {
  await createIncident(page);
  await openChecklist(page, 'Incident Commander');
  const logRows = await openLogRows(page);
  for (let eventNumber = 1; eventNumber <= 24; eventNumber++) {
    await addLogEntry(page, `Event ${eventNumber}`);
  }
  await goBack(page);
  await searchText(page, 'event 12');

  await getResult(page, 'Event 12').click();

  await expect(logRows.filter({ hasText: 'Event 12' }).getByTestId('highlight')).toBeInViewport();
});
