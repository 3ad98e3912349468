import { expect, test, type Page } from '@playwright/test';
import fireTemplate from '../src/assets/forms/CW-F.json';
import {
  countImages,
  findHorizontalStrokes,
  readPdfPages,
  readPdfText,
} from '../test/export/support/readPdf';
import {
  captureSharedFile,
  getButton,
  getInput,
  getVisibleText,
  goBack,
  openChecklist,
  openWorksheet,
  selectTab,
  waitUntilSaved,
} from './support/app';
import { deleteCachePath, setFault } from './support/device';
import { openNewFieldList } from './support/fieldList';
import { drawHorizontalLine, openNewSketch } from './support/sketch';

const SKETCH_AREA = fireTemplate.fields.find(field => field.type === 'drawing')!;

async function shareWorksheet(page: Page, optionName: string) {
  await getButton(page, 'Share').click();
  return (await captureSharedFile(page, optionName)).bytes;
}

test('acceptance 5: a sketch with one of two strokes undone prints one stroke', async ({
  page,
}) => {
  await openNewSketch(page);

  await drawHorizontalLine(page, 0.15);
  await drawHorizontalLine(page, 0.6);
  await getButton(page, 'Undo').click();
  await getButton(page, 'Done').click();
  const pdf = await shareWorksheet(page, 'Completed PDF');

  expect(await findHorizontalStrokes(pdf, SKETCH_AREA)).toEqual([expect.closeTo(0.15, 1)]);
  expect(await countImages(pdf, SKETCH_AREA.page)).toBe(1);
});

test('acceptance 8: the package holds the cover, CW-F and SOFR, and no PAR', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await getInput(page, 'Address').fill('410 Dock Street');
  await goBack(page);
  await openWorksheet(page, 'PAR');
  await goBack(page);
  await openChecklist(page, 'Safety Officer');
  await page.getByRole('checkbox').first().click();
  await goBack(page);

  await getButton(page, 'Share package').click();
  const { fileName, bytes } = await captureSharedFile(page, 'Share PDF');

  const pages = await readPdfPages(bytes);
  const formCodes = pages.map(({ items }) => items[0].text);
  expect([...new Set(formCodes)]).toEqual(['COVER', 'CW-F', 'SOFR']);
  expect(pages[1].text).toContain('410 Dock Street');
  expect(fileName).toBe('warehouse-fire_27-000412_package.pdf');
});

test('acceptance 10: filling and sharing work without a network', async ({ page, baseURL }) => {
  // The preview's own origin stands for the files that are bundled with the app.
  const isExternal = (url: string) => new URL(url).origin !== new URL(baseURL!).origin;
  const externalRequests: string[] = [];
  const pageErrors: Error[] = [];
  await page.context().route(
    url => isExternal(url.href),
    route => {
      externalRequests.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );
  page.on('pageerror', error => pageErrors.push(error));

  await openNewFieldList(page, 'CW-F');
  await getInput(page, 'Address').fill('410 Dock Street');
  await waitUntilSaved(page);
  await goBack(page);
  await openWorksheet(page, 'PAR');
  const text = await readPdfText(await shareWorksheet(page, 'Blank PDF'));

  expect(text).toContain('Personnel Accountability Report');
  expect({ externalRequests, pageErrors }).toEqual({ externalRequests: [], pageErrors: [] });
});

test('a blank PDF holds nothing of the incident', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await getInput(page, 'Address').fill('410 Dock Street');

  const text = await readPdfText(await shareWorksheet(page, 'Blank PDF'));

  expect(text).not.toMatch(/Warehouse Fire|Dock Street/);
});

test('text typed just before Share is in the PDF', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');

  await getInput(page, 'Address').pressSequentially('H₂S ≥ 10 → Nguyễn');
  const pdf = await shareWorksheet(page, 'Completed PDF');

  expect(await readPdfText(pdf)).toContain('H₂S ≥ 10 → Nguyễn');
});

test('a name in Chinese shows on the page view and prints in the PDF', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await getInput(page, 'Address').fill('王伟');
  await getButton(page, 'Done').click();

  await selectTab(page, 'Form');

  await expect(getVisibleText(page, '王伟')).toBeVisible();
  expect(await readPdfText(await shareWorksheet(page, 'Completed PDF'))).toContain('王伟');
});

test('a sketch prints after the cache directory is emptied', async ({ page }) => {
  await openNewSketch(page);
  await drawHorizontalLine(page, 0.15);
  await getButton(page, 'Done').click();
  await getButton(page, 'Share').waitFor();

  await deleteCachePath(page, 'sketches');
  const pdf = await shareWorksheet(page, 'Completed PDF');

  expect(await findHorizontalStrokes(pdf, SKETCH_AREA)).toEqual([expect.closeTo(0.15, 1)]);
  expect(await countImages(pdf, SKETCH_AREA.page)).toBe(0);
});

test('a share that failed on full storage works once space is free', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await getInput(page, 'Address').fill('410 Dock Street');
  await setFault(page, 'fileWrite', true);
  await getButton(page, 'Share').click();
  await getButton(page, 'Completed PDF').click();
  await expect(page.getByText('Could not create PDF — free up space and retry')).toBeVisible();

  await setFault(page, 'fileWrite', false);
  const { bytes } = await captureSharedFile(page, 'Completed PDF');

  expect(await readPdfText(bytes)).toContain('410 Dock Street');
});
