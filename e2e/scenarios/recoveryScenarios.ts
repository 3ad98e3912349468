import {
  captureSharedFile,
  getButton,
  getVisibleText,
  goBack,
  loadSampleIncidents,
  openWorksheet,
  startNextPeriod,
} from '../support/app';
import { queryRows, setFault } from '../support/device';
import { openSampleIncident, type Scenario } from './scenario';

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

export const visitDamagedPeriod: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await getButton(page, 'Mayday').click();
  await getButton(page, 'Another').waitFor();
  await goBack(page);
  await startNextPeriod(page);
  await queryRows(page, `UPDATE records SET record_values = 'x' WHERE collection = 'CW-F/mayday'`);
  await page.reload();
  await getButton(page, 'Go back').click();
  await getButton(page, /^Dock Street/).click();
  await getButton(page, /^\+\d$/).click();
  await getButton(page, /^OP 1 is damaged/).waitFor();
  await inspectState('alerts');
  await getButton(page.getByRole('dialog'), /^Mayday/).click();
  await getButton(page, 'Another').waitFor();
  await inspectState('recovered-mayday');
  await goBack(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Send incident').click();
  await getVisibleText(page, 'This file is not complete').waitFor();
  await inspectState('send');
  await getButton(page, 'Close').click();
  await goBack(page);
  await getButton(page, 'More actions').click();
  await getButton(page, /^Back up all incidents/).click();
  await captureSharedFile(page, 'Save backup');
  await getVisibleText(page, 'This file is not complete').waitFor();
  await inspectState('backup');
};
