import {
  getButton,
  getInput,
  getVisibleText,
  goBack,
  openChecklist,
  selectTab,
  startNextPeriod,
  switchPeriod,
} from '../support/app';
import { LOG_INPUT } from '../support/checklist';
import { dismissKeyboard, setFault } from '../support/device';
import { waitForFormPage } from '../support/formPage';
import { openSampleIncident, type Scenario } from './scenario';

export const visitChecklist: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await openChecklist(page, 'Incident Commander');
  await inspectState('list');
  await page.getByRole('checkbox').first().click();
  await inspectState('uncheck-confirmation');
  await getButton(page, 'Uncheck').click();
  await getButton(page, 'Edit note').click();
  await inspectState('note-keyboard');
  await dismissKeyboard(page);
  await getButton(page, 'Done').click();
  await selectTab(page, 'Log');
  await inspectState('log');
  await getInput(page, LOG_INPUT).fill('Command transferred to Battalion 4');
  await inspectState('log-keyboard');
  await dismissKeyboard(page);
  await selectTab(page, 'Form');
  await waitForFormPage(page);
  await inspectState('form');
  await goBack(page);

  await startNextPeriod(page);
  await switchPeriod(page, 1);
  await openChecklist(page, 'Liaison Officer');
  await selectTab(page, 'Log');
  await inspectState('empty-log-earlier-period');
  await selectTab(page, 'List');
  await setFault(page, 'databaseWrite', true);
  await page.getByRole('checkbox').first().click();
  await getVisibleText(page, 'Not saved').waitFor();
  await inspectState('not-saved');
};
