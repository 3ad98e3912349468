import { expect, test, type Page } from '@playwright/test';
import { getButton, getInput, openWorksheet, selectTab } from './support/app';
import { getFieldCell } from './support/canvas';
import {
  getFieldList,
  getSectionChip,
  getTableRow,
  getTotal,
  openNewFieldList,
  seedTransportLog,
} from './support/fieldList';
import { simulateFontScale } from './support/fontScale';
import { tapPageRect } from './support/formPage';

/** Waits for the new layout, before which the old position would still pass. */
async function rotateScreen(page: Page) {
  const getListWidth = () => getFieldList(page).evaluate(list => list.clientWidth);
  const previousWidth = await getListWidth();
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await expect.poll(getListWidth).not.toBe(previousWidth);
}

async function openTransportLog(page: Page, patientCount: number) {
  await seedTransportLog(page, patientCount);
  await openWorksheet(page, 'CW-M');
  await getSectionChip(page, 'Transport log').click();
}

test('the totals and Add row of a 36-patient log need no scrolling', async ({ page }) => {
  await openTransportLog(page, 36);

  await expect(getTotal(page, 'Total patients, 36')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Add row, Patient')).toBeInViewport({ ratio: 1 });
});

test('a search result in row 437 opens at its highlighted field at 200% text', async ({ page }) => {
  await seedTransportLog(page, 500);
  await simulateFontScale(page, 2);
  await getButton(page, 'Search').click();
  await getInput(page, 'Search').fill('Ward437');

  await getButton(page, /Ward437/).click();

  const item = page.getByTestId('field-list-item').filter({ has: page.getByTestId('highlight') });
  await expect(getInput(item, 'Patient 437, Destination')).toBeInViewport({ ratio: 1 });
});

test('a section chosen in All sections brings its chip into view', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');

  await getButton(page, 'All sections').click();
  await getButton(page, 'Closeout, Empty').click();

  await expect(getSectionChip(page, 'Closeout')).toBeInViewport({ ratio: 1 });
});

test('switching from Form opens at a field in a row that is not yet used', async ({ page }) => {
  await openNewFieldList(page, 'CW-F');
  await selectTab(page, 'Form');
  await tapPageRect(page, getFieldCell('assignments.12.task'));
  await getButton(page, 'Done').click();

  await selectTab(page, 'Field list');

  await expect(getInput(page, 'Assignment 12, Task and location')).toBeInViewport({ ratio: 1 });
});

test('rotation keeps the edited input of a long table focused and in view', async ({ page }) => {
  await openTransportLog(page, 20);
  await getTableRow(page, 'Patient 20').click();
  await getInput(page, 'Patient 20, Destination').click();

  await rotateScreen(page);

  await expect(getInput(page, 'Patient 20, Destination')).toBeFocused();
  await expect(getInput(page, 'Patient 20, Destination')).toBeInViewport({ ratio: 1 });
});

test('a tablet shows 12 rows at once, under column headings', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });

  await openTransportLog(page, 12);

  await expect(getFieldList(page).getByText('Destination')).toBeInViewport();
  await expect(getTableRow(page, 'Patient 12')).toBeInViewport();
});
