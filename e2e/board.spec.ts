import { expect, test } from '@playwright/test';
import { readPdfText } from '../test/export/support/readPdf';
import {
  captureSharedFile,
  getButton,
  getInput,
  goBack,
  loadSampleIncidents,
  openApp,
  tapWithoutScrolling,
} from './support/app';
import { addGroup, getUnitTile, sendUnit, showPanel } from './support/board';
import { setDeviceClock, setSafeAreaInsets } from './support/device';
import { getUnitRow } from './support/rollCall';

const FIRST_ALARM_NAMES = [
  'Engine 4',
  'Engine 9',
  'Engine 12',
  'Engine 6',
  'Ladder 7',
  'Ladder 2',
  'Rescue 1',
  'Medic 3',
];

/** The samples include a department with two groups of 8 units. */
async function startFireWithDepartment(page) {
  await loadSampleIncidents(page);
  await getButton(page, 'Fire').click();
}

test.beforeEach(async ({ page }) => {
  await setSafeAreaInsets(page, { top: 47, bottom: 34 });
  await setDeviceClock(page, '2027-01-09 14:00');
  await openApp(page);
});

test('launch to a first benchmark takes 3 taps on an empty install', async ({ page }) => {
  await tapWithoutScrolling([
    getButton(page, 'Fire'),
    page.getByRole('tab', { name: 'Benchmarks' }),
    getButton(page, 'Water on fire'),
  ]);

  await expect(getButton(page, /^Water on fire, 14:0\d$/)).toBeVisible();
});

test('adding a saved group of 8 units takes 3 taps', async ({ page }) => {
  await startFireWithDepartment(page);

  await tapWithoutScrolling([
    getButton(page, 'Add units'),
    getButton(page, 'First alarm'),
    getButton(page, 'Add 8 units'),
  ]);

  await expect(page.getByText('8 available')).toBeVisible();
});

test('assigning a unit with task and time takes 3 taps', async ({ page }) => {
  await startFireWithDepartment(page);
  await addGroup(page, 'First alarm');

  await tapWithoutScrolling([
    getUnitTile(page, 'Medic 3'),
    getButton(page, 'Overhaul'),
    getButton(page, 'Side D'),
  ]);

  await expect(getButton(page, /^Side D/)).toBeVisible();
  await expect(getUnitTile(page, 'Medic 3')).toHaveText(/Overhaul[01] min/);
});

test('a double tap stamps a benchmark and opens nothing', async ({ page }) => {
  await getButton(page, 'Fire').click();
  await showPanel(page, 'Benchmarks');

  await getButton(page, 'Water supply').dblclick();

  await expect(getButton(page, /^Water supply, 14:0\d$/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('entries made only on the Board print on CW-F and PAR', async ({ page }) => {
  await startFireWithDepartment(page);
  await getButton(page, 'Strategy').click();
  await getButton(page, 'Offensive').click();
  await addGroup(page, 'First alarm');
  await setDeviceClock(page, '2027-01-09 14:05');
  await sendUnit(page, 'Engine 4', 'Division 1', 'Fire attack');
  await getButton(page, /^Division 1/).click();
  await getInput(page, 'Supervisor').fill('Capt. Reyes');
  await getButton(page, 'Save').click();
  await showPanel(page, 'Benchmarks');
  await setDeviceClock(page, '2027-01-09 14:09');
  await getButton(page, 'Water on fire').click();
  await getButton(page, 'Start PAR').click();
  await getButton(page, 'Interval').click();
  for (const name of FIRST_ALARM_NAMES) {
    await getUnitRow(page, name).click();
  }
  await goBack(page);
  await goBack(page);

  await getButton(page, 'Share package').click();
  const text = await readPdfText((await captureSharedFile(page, 'Share PDF')).bytes);

  expect(text).toMatch(/Engine 4\s+4\s+Division 1\s+Fire attack\s+14:05/);
  expect(text).toMatch(/14:09[\s\S]+Division 1\s+Capt\. Reyes/);
  expect(text).toMatch(/Engine 4\s+Division 1, Fire attack\s+4/);
  expect(text).toMatch(/28\s+28\s+0/);
});

test('a tablet shows 16 units beside the benchmarks and the timeline', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await setSafeAreaInsets(page, { top: 24, bottom: 20 });
  await startFireWithDepartment(page);
  await addGroup(page, 'First alarm');
  await addGroup(page, 'Second alarm');

  const destinations = [
    'Division 1',
    'Division 1',
    'Division 2',
    'Division 2',
    'Roof',
    'RIC',
    'Rehab',
  ];
  for (const [index, destination] of destinations.entries()) {
    await sendUnit(page, FIRST_ALARM_NAMES[index], destination);
  }

  const tiles = getUnitTile(page, '\\w+ \\d+');
  await expect(tiles).toHaveCount(16);
  await expect(tiles.first()).toBeInViewport({ ratio: 1 });
  await expect(tiles.last()).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Water on fire')).toBeInViewport();
  await expect(getButton(page, /^Rescue 1 to Rehab/)).toBeInViewport();
});
