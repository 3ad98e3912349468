import type { Page } from '@playwright/test';
import { getButton } from './app';

/** A row of the timeline can also start with the unit's name. */
export function getUnitTile(page: Page, unitName: string) {
  return getButton(page, new RegExp(`^${unitName} crew`));
}

export async function addGroup(page: Page, groupName: string) {
  await getButton(page, 'Add units').click();
  await getButton(page, groupName).click();
  await getButton(page, /^Add \d+ units$/).click();
}

export async function sendUnit(page: Page, unitName: string, destination: string, task?: string) {
  await getUnitTile(page, unitName).click();
  if (task) {
    await getButton(page.getByRole('dialog'), task).click();
  }
  await getButton(page.getByRole('dialog'), destination).click();
}

/** A tablet shows every panel at once, and has no tabs. */
export async function showPanel(page: Page, name: string) {
  const tab = page.getByRole('tab', { name, exact: true });
  await page.getByRole('heading', { name: 'Board', exact: true }).waitFor();
  if (await tab.isVisible()) {
    await tab.click();
  }
}

/** The timeline has a filter chip of the same name. */
export function getLogButton(page: Page) {
  return getButton(page, 'Log').and(page.locator(':not([aria-pressed])'));
}
