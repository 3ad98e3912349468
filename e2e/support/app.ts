import { readFile } from 'node:fs/promises';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { dismissKeyboard } from './device';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getInput(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Screens beneath the top one stay in the document, hidden. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openApp(page: Page) {
  await page.goto('/app.html');
  await getButton(page, 'New incident').waitFor({ timeout: 60_000 });
}

/** `label` is "Start date", "Start time", "End date" or "End time". */
export async function pickDateTime(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label}`)).click();
  const picker = page.getByLabel(`${label} picker`);
  await picker.fill(value);
  await picker.press('Enter');
}

async function submitIncidentForm(page: Page, { name, number, completedBy }) {
  await getButton(page, 'New incident').click();
  await getInput(page, 'Incident name').fill(name);
  await getInput(page, 'Incident number').fill(number);
  await pickDateTime(page, 'Start date', '2027-01-09');
  await pickDateTime(page, 'Start time', '08:00');
  await pickDateTime(page, 'End date', '2027-01-09');
  await pickDateTime(page, 'End time', '20:00');
  await getInput(page, 'Completed by').fill(completedBy);
  await dismissKeyboard(page);
  await getButton(page, 'Save').click();
}

async function openSeededIncident(page: Page, { name, number, completedBy }) {
  const period = {
    start: '2027-01-09T08:00:00.000-06:00',
    end: '2027-01-09T20:00:00.000-06:00',
    completedBy,
  };
  await page.evaluate(args => window.previewControls.seedIncident(args.input, args.period), {
    input: { name, number },
    period,
  });
  await page.getByRole('button').filter({ hasText: name }).click();
}

/**
 * Goes from Incidents to Incident Detail. OP 1 runs from 2027-01-09 08:00 to 20:00. A test titled
 * "acceptance" fills in the form; any other test seeds the incident, which is faster.
 */
export async function createIncident(
  page: Page,
  { name = 'Warehouse Fire', number = '27-000412', completedBy = 'Battalion 2' } = {},
) {
  if (test.info().titlePath.some(title => title.startsWith('acceptance'))) {
    await submitIncidentForm(page, { name, number, completedBy });
  } else {
    await openSeededIncident(page, { name, number, completedBy });
  }
  await getButton(page, 'Next OP').waitFor();
}

export function getWorksheetTile(page: Page, templateCode: string) {
  return getButton(page, new RegExp(`, ${templateCode},`));
}

/** In landscape, the Form view has buttons in place of its tabs. "Log" is also a button of the strip. */
export async function selectTab(page: Page, name: string) {
  const tab = page.getByRole('tab', { name, exact: true });
  await (name === 'Log' ? tab : tab.or(getButton(page, name))).click();
}

export async function openWorksheet(page: Page, templateCode: string, tabName?: string) {
  await selectTab(page, 'Worksheets');
  await getWorksheetTile(page, templateCode).click();
  if (tabName) {
    await selectTab(page, tabName);
  }
}

export async function openChecklist(page: Page, positionTitle: string) {
  await selectTab(page, 'Checklists');
  await getButton(page, new RegExp(`^${positionTitle},`)).click();
}

/** Waits until the screen has closed, which it does only after its last write or capture. */
export async function goBack(page: Page) {
  const backButton = (await getButton(page, 'Back').elementHandle())!;
  await backButton.click();
  await backButton.waitForElementState('hidden');
}

export async function startNextPeriod(page: Page) {
  await getButton(page, 'Next OP').click();
  await getButton(page, /^Start OP \d+$/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function switchPeriod(page: Page, periodIndex: number) {
  await getButton(page, /^OP \d+.*switch/i).click();
  await getButton(page.getByRole('dialog'), new RegExp(`^OP ${periodIndex}\\b`)).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function waitUntilSaved(page: Page) {
  await expect(getVisibleText(page, 'Saved')).toBeVisible();
}

/** Clicks the button and returns the file that the app hands to the share sheet. */
export async function captureSharedFile(page: Page, buttonName: string | RegExp) {
  const downloadEvent = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function loadSampleIncidents(page: Page) {
  await page.evaluate(() => window.previewControls.loadSampleIncidents());
  await getButton(page, /^Dock Street Fire/).waitFor();
}

/** Fails if a control is not wholly in view, because Playwright would scroll to it. */
export async function tapWithoutScrolling(controls: Locator[]) {
  for (const control of controls) {
    await expect(control).toBeInViewport({ ratio: 1 });
    await control.click();
  }
}

/** Scrolls the visible LazyScrollView down until it has mounted `control`. */
export async function scrollUntilMounted(control: Locator) {
  const list = control.page().getByTestId('lazy-scroll-view').filter({ visible: true });
  await expect(async () => {
    await list.evaluate(element => (element.scrollTop = element.scrollHeight));
    expect(await control.count()).toBe(1);
  }).toPass({ intervals: [50] });
}
