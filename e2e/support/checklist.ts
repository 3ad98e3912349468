import { expect, type Page } from '@playwright/test';
import type { ChecklistTask } from '../../src/domain/formModel/template';
import { getChecklistTemplate } from '../../src/templates/catalog';
import {
  captureSharedFile,
  createIncident,
  getButton,
  getInput,
  openApp,
  openChecklist,
  selectTab,
} from './app';
import { setDeviceClock } from './device';

export const IC_TASKS = getChecklistTemplate('IC').tasks;

export const LOG_INPUT = 'Log an event or decision';

/** Goes from a fresh install to the Incident Commander checklist of a new incident. */
export async function startCommanderChecklist(page: Page) {
  await setDeviceClock(page, '2027-01-09 08:00');
  await openApp(page);
  await createIncident(page);
  await openChecklist(page, 'Incident Commander');
}

export function getTaskCheckbox(page: Page, task: ChecklistTask) {
  return page.getByRole('checkbox', { name: task.text, exact: true });
}

export async function uncheckTask(page: Page, task: ChecklistTask) {
  await getTaskCheckbox(page, task).click();
  await getButton(page, 'Uncheck').click();
  await expect(getTaskCheckbox(page, task)).not.toBeChecked();
}

export async function addNote(page: Page, text: string) {
  await getButton(page, 'Add note').click();
  await getInput(page, 'Note').pressSequentially(text);
  await getButton(page, 'Done').click();
}

export async function addLogEntry(page: Page, text: string) {
  await getInput(page, LOG_INPUT).fill(text);
  await getButton(page, 'Add to log').click();
}

/** Logs "Event 1" and up. Each finishes by blur, because repeated taps wait for the double-tap guard. */
export async function addNumberedLogEntries(page: Page, entryCount: number) {
  for (let entryNumber = 1; entryNumber <= entryCount; entryNumber++) {
    await getInput(page, LOG_INPUT).fill(`Event ${entryNumber}`);
    await getInput(page, LOG_INPUT).blur();
  }
}

export async function openLogRows(page: Page) {
  await selectTab(page, 'Log');
  return page.getByRole('listitem');
}

/** Shares the 214 text and returns its entry lines. */
export async function shareLogLines(page: Page) {
  await getButton(page, 'Share').click();
  const { bytes } = await captureSharedFile(page, /^214 log \(text\)/);
  return bytes
    .toString()
    .split(/\r?\n/)
    .filter(line => line.includes('|'));
}
