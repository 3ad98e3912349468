import type { Page } from '@playwright/test';
import {
  getButton,
  getInput,
  goBack,
  openChecklist,
  openWorksheet,
  selectTab,
} from '../support/app';
import { getFieldCell } from '../support/canvas';
import { dismissKeyboard, setDeviceClock } from '../support/device';
import { getSectionChip } from '../support/fieldList';
import { tapPageRect, waitForFormPage } from '../support/formPage';
import { setParInterval, startRound } from '../support/rollCall';
import { openSampleIncident, type Scenario } from './scenario';

function getDialogButton(page: Page, name: string) {
  return getButton(page.getByRole('alertdialog'), name);
}

export const visitMayday: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await getButton(page, 'Mayday').click();
  await inspectState('unit');
  await getButton(page, 'Ladder 7').click();
  await setDeviceClock(page, '2027-01-09 03:04');
  await getInput(page, 'Location').fill('Floor 2, side C');
  await getInput(page, 'Name').fill('Lt. Novak');
  await getInput(page, 'Air psi').fill('1800');
  await getInput(page, 'Problem and needs').fill('Stairs collapsed; needs a ladder');
  await inspectState('keyboard');
  await dismissKeyboard(page);
  await getButton(page, 'Acknowledged').click();
  await getButton(page, 'Channel cleared').click();
  await inspectState('filled');
  await getButton(page, 'Another').click();
  await inspectState('second');
  await getButton(page, 'More actions').click();
  await getButton(page, /^Declared by mistake/).click();
  await inspectState('mistake');
  await getDialogButton(page, 'Strike out').click();
  await getButton(page, 'Clear Mayday').click();
  await inspectState('clear');
  await getDialogButton(page, 'Clear Mayday').click();
  await inspectState('cleared');
};

export const visitAlerts: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await openWorksheet(page, 'PAR', 'Roll call');
  await setParInterval(page, '30 min');
  await goBack(page);
  await inspectState('countdown');
  await getButton(page, /^PAR due/).click();
  await startRound(page);
  await getButton(page, 'Decrease Engine 12').click();
  await goBack(page);
  await setDeviceClock(page, '2027-01-09 03:35');
  await getButton(page, '+2').click();
  await inspectState('list');
  await getButton(page, 'Close').click();

  await getButton(page, /^Board,/).click();
  await inspectState('board');
  await goBack(page);
  await getButton(page, 'Search').click();
  await inspectState('search');
  await goBack(page);
  await getButton(page, 'More actions').click();
  await getButton(page, /^Edit incident/).click();
  await inspectState('editor');
  await getButton(page, 'Close').click();
  await openChecklist(page, 'Incident Commander');
  await selectTab(page, 'Log');
  await inspectState('log');
  await goBack(page);

  await openWorksheet(page, 'CW-F');
  await waitForFormPage(page);
  await inspectState('canvas');
  await tapPageRect(page, getFieldCell('sizeUp.address'));
  await getInput(page, 'Address').waitFor();
  await inspectState('canvas-keyboard');
  await getButton(page, 'Done').click();
  await selectTab(page, 'Field list');
  await getInput(page, 'Address').click();
  await inspectState('list-keyboard');
  await getButton(page, 'Done').click();
  await getSectionChip(page, 'Tactical sketch').click();
  await getButton(page, /Open sketch/).click();
  await inspectState('sketch');
};
