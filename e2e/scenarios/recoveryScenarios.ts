import {
  captureSharedFile,
  getButton,
  getVisibleText,
  loadSampleIncidents,
  openWorksheet,
} from '../support/app';
import { queryRows, setFault } from '../support/device';
import type { Scenario } from './scenario';

export const visitRecovery: Scenario = async (page, inspectState) => {
  await loadSampleIncidents(page);
  // A stroke without points makes the page that shows it throw while rendering.
  await queryRows(
    page,
    `UPDATE records SET record_values = '{"stroke":{}}' WHERE collection LIKE '%/strokes/%'`,
  );
  await setFault(page, 'databaseRead', true);
  await getButton(page, /^Dock Street/).click();
  await inspectState('period-read-failure');
  await setFault(page, 'databaseRead', false);
  await getButton(page, 'Try again').click();
  await openWorksheet(page, 'CW-F');
  await getButton(page, 'Next page').click();
  await getButton(page, 'Back to incidents').waitFor();
  await inspectState('render-error');

  await queryRows(
    page,
    `UPDATE records SET record_values = 'damaged' WHERE collection LIKE '%/strokes/%';
     CREATE TABLE unexpected (id)`,
  );
  await page.reload();
  await getVisibleText(page, 'Saved records are damaged').waitFor();
  await inspectState('damaged-database');
  await getButton(page, 'Recover incidents').click();
  await getButton(page, /^Recovered 3 incidents/).waitFor();
  await inspectState('recovered');
  await getButton(page, /^Recovered 3 incidents/).click();
  await inspectState('recovery-report');
  await captureSharedFile(page, 'Share damaged file');
  await getButton(page, 'Delete damaged file').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('alertdialog').waitFor({ state: 'hidden' });

  await queryRows(page, 'PRAGMA user_version = 9999');
  await page.reload();
  await getVisibleText(page, 'Update Tailboard').waitFor();
  await inspectState('newer-database');
};
