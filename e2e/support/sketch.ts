import type { Page } from '@playwright/test';
import { getButton, openWorksheet } from './app';
import { queryRows } from './device';
import { getSectionChip } from './fieldList';

export function getSketchPad(page: Page) {
  return page.getByRole('img', { name: /^Sketch pad/ });
}

/** Starts on Incident Detail. */
export async function openSketch(page: Page, templateCode: string, sectionTitle: string) {
  await openWorksheet(page, templateCode, 'Field list');
  await getSectionChip(page, sectionTitle).click();
  await getButton(page, /Open sketch/).click();
  await getSketchPad(page).waitFor();
}

export function openTacticalSketch(page: Page) {
  return openSketch(page, 'CW-F', 'Tactical sketch');
}

/** Gives every stored sketch `strokeCount` wavy strokes of 20 points. */
export function replaceSketchStrokes(page: Page, strokeCount: number) {
  const strokes = Array.from({ length: strokeCount }, (_stroke, strokeIndex) => ({
    color: ['black', 'red', 'blue'][Math.floor(strokeIndex / 25) % 3],
    width: 1,
    points: Array.from({ length: 20 }, (_point, pointIndex) => [
      (((strokeIndex * 37) % 980) + pointIndex) / 1000,
      (((strokeIndex * 53) % 991) + (pointIndex % 5)) / 1000,
    ]),
  }));
  return queryRows(page, `UPDATE drawings SET strokes = '${JSON.stringify(strokes)}'`);
}
