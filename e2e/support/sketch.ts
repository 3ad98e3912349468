import type { Page } from '@playwright/test';
import { createIncident, getButton, openApp, openWorksheet } from './app';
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
export async function replaceSketchStrokes(page: Page, strokeCount: number) {
  const idPrefix = `seed-${strokeCount}-`;
  const strokes = Array.from({ length: strokeCount }, (_stroke, strokeIndex) => ({
    id: `${idPrefix}${strokeIndex}`,
    color: ['black', 'red', 'blue'][Math.floor(strokeIndex / 25) % 3],
    width: 1,
    points: Array.from({ length: 20 }, (_point, pointIndex) => [
      (((strokeIndex * 37) % 980) + pointIndex) / 1000,
      (((strokeIndex * 53) % 991) + (pointIndex % 5)) / 1000,
    ]),
  }));
  const strokeRecords = "records WHERE collection LIKE '%/strokes/%'";
  await queryRows(
    page,
    `INSERT INTO records (period_id, collection, id, sequence, record_values, revisions)
     SELECT period_id, collection, value ->> 'id', key, json_object('stroke', json(value)), revisions
     FROM (SELECT * FROM ${strokeRecords} GROUP BY period_id, collection),
       json_each('${JSON.stringify(strokes)}')`,
  );
  await queryRows(page, `DELETE FROM ${strokeRecords} AND id NOT LIKE '${idPrefix}%'`);
}

/** `points` are fractions of the sketch pad's width and height. */
export async function drawStroke(page: Page, points: number[][]) {
  const pad = (await getSketchPad(page).boundingBox())!;
  const [firstPoint, ...laterPoints] = points.map(([x, y]) => ({
    x: pad.x + x * pad.width,
    y: pad.y + y * pad.height,
  }));
  await page.mouse.move(firstPoint.x, firstPoint.y);
  await page.mouse.down();
  for (const { x, y } of laterPoints) {
    await page.mouse.move(x, y, { steps: 4 });
  }
  await page.mouse.up();
}

export function drawHorizontalLine(page: Page, y: number) {
  return drawStroke(page, [
    [0.2, y],
    [0.8, y],
  ]);
}

export async function openNewSketch(page: Page) {
  await openApp(page);
  await createIncident(page);
  await openTacticalSketch(page);
}

export async function closeSketch(page: Page) {
  await getButton(page, 'Done').click();
  await getSketchPad(page).waitFor({ state: 'hidden' });
}
