import { expect, test, type Page } from '@playwright/test';
import {
  createIncident,
  getButton,
  getInput,
  getVisibleText,
  goBack,
  loadSampleIncidents,
  openApp,
  openChecklist,
  openWorksheet,
  startNextPeriod,
} from './support/app';
import { addNumberedLogEntries, getTaskCheckbox, IC_TASKS, openLogRows } from './support/checklist';
import { getSectionChip } from './support/fieldList';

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

test.describe('acceptance 11: a deleted incident with several periods', () => {
  const INCIDENT_NAME = /^Cedar Creek/;

  async function deleteIncident(page: Page) {
    await getButton(page, INCIDENT_NAME).click();
    await getButton(page, 'More actions').click();
    await getButton(page, /^Delete incident/).click();
    await getButton(page, 'Delete').click();
    await getButton(page, 'New incident').waitFor();
  }

  test.beforeEach(({ page }) => loadSampleIncidents(page));

  test('leaves the list', async ({ page }) => {
    await deleteIncident(page);

    await expect(getButton(page, INCIDENT_NAME)).toBeHidden();
  });

  test('leaves the search results', async ({ page }) => {
    await searchText(page, 'levee');
    await getResult(page, 'Cedar Creek').first().waitFor();
    await goBack(page);

    await deleteIncident(page);

    await searchText(page, 'levee');
    await expect(getVisibleText(page, 'No matches')).toBeVisible();
  });
});

test.describe('a result in an earlier period', () => {
  test.beforeEach(async ({ page }) => {
    await createIncident(page);
    await enterAddress(page, '12 PEÑA Blvd');
    await startNextPeriod(page);
    await searchText(page, 'pena');
  });

  test('opens that period', async ({ page }) => {
    await getResult(page, '12 PEÑA Blvd').click();

    await expect(getInput(page, 'Address')).toHaveValue('12 PEÑA Blvd');
  });

  test('does not make that period current', async ({ page }) => {
    await getResult(page, '12 PEÑA Blvd').click();
    await getInput(page, 'Address').waitFor();

    await goBack(page);
    await getInput(page, 'Search').waitFor();
    await goBack(page);

    await expect(getButton(page, /^OP 2.*switch/i)).toBeVisible();
  });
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
  await addNumberedLogEntries(page, 24);
  await goBack(page);
  await searchText(page, 'event 12');

  await getResult(page, 'Event 12').click();

  await expect(logRows.filter({ hasText: 'Event 12' }).getByTestId('highlight')).toBeInViewport();
});
