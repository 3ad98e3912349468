import type { Page } from '@playwright/test';
import { createIncident, getButton, getInput, openApp, openWorksheet } from './app';

/** The unit's row, in a round or in the unit list. */
export function getUnitRow(page: Page, unitName: string) {
  return getButton(page, new RegExp(`^${unitName}\\b`));
}

export function getRoundStatus(page: Page) {
  return page.getByRole('status').filter({ hasText: 'answered' });
}

export async function addUnit(page: Page, name: string, crew = '4') {
  await getButton(page, 'Add unit').click();
  await getInput(page, 'Unit').fill(name);
  await getInput(page, 'Crew').fill(crew);
  await getButton(page, 'Save').click();
}

/** Creates an incident and lists each unit with a crew of 4. */
export async function openRollCall(page: Page, unitNames: string[]) {
  await openApp(page);
  await createIncident(page);
  await openWorksheet(page, 'PAR', 'Roll call');
  await page.evaluate(names => window.previewControls.seedUnits(names, 4), unitNames);
}

export async function startRound(page: Page, trigger = 'Interval') {
  await getButton(page, 'Start PAR').click();
  await getButton(page, trigger).click();
}

export async function setParInterval(page: Page, intervalLabel: string) {
  await getButton(page, /^Set a PAR interval/).click();
  await getButton(page, intervalLabel).click();
}
