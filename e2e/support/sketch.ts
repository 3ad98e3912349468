import type { Page } from '@playwright/test';
import { getButton, openWorksheet } from './app';

/** Goes from Incident Detail to the tactical sketch of CW-F. */
export async function openTacticalSketch(page: Page) {
  await openWorksheet(page, 'CW-F', 'Field list');
  await getButton(page, 'Tactical sketch').click();
  await getButton(page, /Open sketch/).click();
  await getSketchPad(page).waitFor();
}

export function getSketchPad(page: Page) {
  return page.getByRole('img', { name: /^Sketch pad/ });
}
