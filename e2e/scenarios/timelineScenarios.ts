import { getButton, getInput, openChecklist, selectTab } from '../support/app';
import { getLogButton } from '../support/board';
import { LOG_INPUT } from '../support/checklist';
import { dismissKeyboard } from '../support/device';
import { waitForFormPage } from '../support/formPage';
import { openSampleIncident, type Scenario } from './scenario';

export const visitTimeline: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await getButton(page, /^Timeline,/).click();
  await getLogButton(page).click();
  await getInput(page, LOG_INPUT).fill('0252 Side C wall is bulging; collapse zone set');
  await inspectState('log-sheet');
  await getButton(page, 'Log at 02:52').click();

  await getButton(page, /correct the time of Medic 8/).click();
  await getButton(page, '−5 min').click();
  await inspectState('correction');
  await getInput(page, 'Time').fill('0330');
  await inspectState('future-time');
  await dismissKeyboard(page);
  await getButton(page, 'Strike out').click();
  await inspectState('list');
  await getButton(page, /^Medic 8 arrived/).click();
  await inspectState('struck-out');
  await getButton(page, 'Restore').click();
  await getButton(page, 'Share').click();
  await inspectState('share');
};

export const visitRelief: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Transfer of command').click();
  await getButton(page, 'Transfer command').click();
  await inspectState('transfer-invalid');
  await getInput(page, 'Who takes over').fill('Deputy Chief Wu');
  await dismissKeyboard(page);
  await getButton(page, 'Transfer command').click();
  await inspectState('transferred');
  await getButton(page, 'Done').click();

  await openChecklist(page, 'Incident Commander');
  await getButton(page, 'Not applicable').first().click();
  await getButton(page, 'Not applicable').nth(1).scrollIntoViewIfNeeded();
  await inspectState('not-applicable');
  await selectTab(page, 'Log');
  await inspectState('log');
  await getButton(page, /^Name and home agency/).click();
  await inspectState('officers');
  await getButton(page, 'Done').click();
  await selectTab(page, 'Form');
  await waitForFormPage(page);
  await inspectState('form');
  await getButton(page, 'Share').click();
  await inspectState('share');
};
