import type { Page } from '@playwright/test';
import { createIncident, getButton, openApp, openWorksheet, waitUntilSaved } from './app';
import { queryRows } from './device';

export function getFieldList(page: Page) {
  return page.getByTestId('field-list');
}

/** In a wide window it is a row of the rail, whose name ends with how much is filled. */
export function getSectionChip(page: Page, title: string) {
  return getButton(page.getByRole('toolbar', { name: 'Sections' }), new RegExp(`^${title}(,|$)`));
}

/** The line that expands and collapses a row. `rowLabel` is "Patient 12". */
export function getTableRow(page: Page, rowLabel: string) {
  return getButton(page, new RegExp(`(^|, )${rowLabel}(,|$)`)).and(page.locator('[aria-expanded]'));
}

/** `name` is the total's label and value: "Total patients, 60". */
export function getTotal(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** Goes from a fresh install to the Field list of a new incident's worksheet. */
export async function openNewFieldList(page: Page, templateCode: string) {
  await openApp(page);
  await createIncident(page);
  await openWorksheet(page, templateCode, 'Field list');
  await getFieldList(page).waitFor();
}

/** Stores a full CW-M transport log, with tags T1 and up, and restarts on Incident Detail. */
export async function seedTransportLog(page: Page, patientCount: number) {
  await openNewFieldList(page, 'CW-M');
  await page.getByRole('textbox').first().fill('Route 9');
  await waitUntilSaved(page);
  await queryRows(
    page,
    `WITH RECURSIVE patients (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM patients WHERE n < ${patientCount})
     INSERT INTO records (period_id, collection, id, sequence, position, record_values, revisions)
     SELECT periods.id, 'CW-M/transportLog', 'patient-' || n, 100 + n, n,
       json_object('tagNumber', 'T' || n, 'category', json_array('green'), 'age', '34', 'sex', 'F',
         'injury', 'Fracture', 'unit', 'Medic 3', 'destination', 'Ward' || n,
         'departed', '2027-01-09T14:30:00.000-06:00'),
       '[]'
     FROM operational_periods AS periods, patients`,
  );
  await openApp(page);
  await getButton(page, /^Warehouse Fire/).click();
}
