import { expect, test, type Page } from '@playwright/test';
import { readPdfText } from '../test/export/support/readPdf';
import { openSampleIncident } from './scenarios/scenario';
import {
  captureSharedFile,
  getButton,
  getInput,
  getVisibleText,
  openApp,
  openWorksheet,
} from './support/app';
import { getLogButton } from './support/board';
import { LOG_INPUT } from './support/checklist';
import { setDeviceClock } from './support/device';

test.beforeEach(async ({ page }) => {
  await setDeviceClock(page, '2027-01-09 03:00');
  await openApp(page);
  await openSampleIncident(page, 'Dock Street');
});

function getTimeButtons(page: Page) {
  return getButton(page, /correct the time of/);
}

test('Log returns to the field that had the focus', async ({ page }) => {
  await openWorksheet(page, 'CW-F', 'Field list');
  await getInput(page, 'Address').click();

  await getButton(page, 'Log').click();
  await expect(getInput(page, LOG_INPUT)).toBeFocused();
  await page.keyboard.type('Gas company on scene');
  await getButton(page, 'Add to log').click();

  await expect(getInput(page, 'Address')).toBeFocused();
});

test('a transfer of command shows on Incident Detail', async ({ page }) => {
  await getButton(page, 'More actions').click();
  await getButton(page, 'Transfer of command').click();

  await getInput(page, 'Who takes over').fill('Deputy Chief Wu');
  await getButton(page, 'Transfer command').click();
  await getButton(page, 'Done').click();

  await expect(getVisibleText(page, 'Command: Deputy Chief Wu')).toBeVisible();
});

test("the package's timeline has only the events of the chosen forms", async ({ page }) => {
  await getButton(page, 'Share package').click();

  await page.getByRole('checkbox', { name: /^Safety Officer checklist/ }).click();
  await page.getByRole('checkbox', { name: /^Timeline/ }).click();
  const { bytes } = await captureSharedFile(page, 'Share PDF');

  const text = await readPdfText(bytes);
  expect(text).toContain('Mayday 1 received');
  expect(text).not.toContain('Collapse zone taped');
});

test.describe('on the timeline', () => {
  test.beforeEach(({ page }) => getButton(page, /^Timeline,/).click());

  test('an entry moves to the position that is chosen while it is typed', async ({ page }) => {
    await getLogButton(page).click();
    await getInput(page, LOG_INPUT).fill('Wall bulging');

    await getButton(page, 'SOFR').click();
    await page.keyboard.type(' on side C');
    await getButton(page, 'Add to log').click();

    await expect(getButton(page, /^Wall bulging/)).toHaveText([
      'Wall bulging on side CSafety Officer',
    ]);
  });

  test('three taps move a time back 5 minutes', async ({ page }) => {
    await getButton(page, '02:45, correct the time of Medic 8 arrived').click();
    await getButton(page, '−5 min').click();
    await getButton(page, 'Use 02:40').click();

    await expect(getButton(page, '02:40, correct the time of Medic 8 arrived')).toBeAttached();
  });

  test('a row opens its worksheet at the box', async ({ page }) => {
    await getButton(page, 'Worksheets').click();

    await getButton(page, /CW-F · Benchmarks/)
      .first()
      .click();

    await expect(page.getByRole('heading', { name: 'Fire/Structural' })).toBeVisible();
  });

  test('Share gives a CSV, oldest first', async ({ page }) => {
    const newestTime = await getTimeButtons(page).first().innerText();
    await getButton(page, 'Share').click();

    const { bytes } = await captureSharedFile(page, 'Share CSV');

    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(bytes.toString().trim().split('\r\n').at(-1)).toContain(newestTime);
  });
});
