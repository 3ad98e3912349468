import { createIncident, getButton, getInput, goBack, loadSampleIncidents } from '../support/app';
import { getUnitTile, sendUnit, showPanel } from '../support/board';
import { dismissKeyboard, pressAndroidBack } from '../support/device';
import { openSampleIncident, type Scenario } from './scenario';

export const visitNewBoard: Scenario = async (page, inspectState) => {
  await createIncident(page);
  await getButton(page, /^Board,/).click();
  await inspectState('kind');
  await getButton(page, 'Hazmat').click();
  await inspectState('empty');
  await getButton(page, 'Add units').click();
  await getInput(page, 'Units, separated by commas').fill(
    'Hazmat 1; Engine 4, E4\nPort Alder Regional Decontamination Task Force 12',
  );
  await inspectState('typed-units');
  await dismissKeyboard(page);
  await getButton(page, 'Add 4 units').click();
  await inspectState('same-unit');
  await getButton(page, 'Same unit').click();
  await getUnitTile(page, 'Hazmat 1').click();
  await inspectState('unknown-crew');
  await getButton(page, 'Other… destination').click();
  await dismissKeyboard(page);
  await getButton(page, 'Send').click();
  await inspectState('destination-invalid');
  await pressAndroidBack(page);
  await getButton(page, 'Entry').click();
  await sendUnit(page, 'Engine 4', 'Release');
  await inspectState('undo');
};

export const visitBoard: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await getButton(page, /^Board,/).click();
  await getButton(page, /^Elapsed/).click();
  await inspectState('timers');
  await getButton(page, /^Set a PAR interval/).click();
  await getButton(page, '30 min').click();
  await inspectState('units');
  await getButton(page, 'Add units').click();
  await getButton(page, 'Second alarm').click();
  await inspectState('add-units');
  await getInput(page, 'Others, separated by commas').fill('County 31, County 44, County 52');
  await dismissKeyboard(page);
  await getButton(page, 'Add 8 units').click();
  await getUnitTile(page, 'Engine 12').click();
  await getButton(page, 'Ventilation').click();
  await inspectState('move');
  await getButton(page, 'Crew, leader and history').click();
  await inspectState('history');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').click();

  await showPanel(page, 'Benchmarks');
  await inspectState('benchmarks');
  await getButton(page, 'Defensive').click();
  await inspectState('strategy');
  await getButton(page, 'Close').click();
  await getButton(page, 'Building evacuation ordered').click();
  await inspectState('par-offer');
  await getButton(page, 'Start PAR').click();
  await getButton(page, 'Decrease Engine 12').click();
  await goBack(page);
  await showPanel(page, 'Units');
  await inspectState('missing');
  await goBack(page);
  await goBack(page);
  await inspectState('missing-in-list');
};

export const visitDepartment: Scenario = async (page, inspectState) => {
  async function openDepartment() {
    await getButton(page, 'More actions').click();
    await getButton(page, /^My department/).click();
  }

  await openDepartment();
  await inspectState('empty');
  await loadSampleIncidents(page);
  await openDepartment();
  await getButton(page, /^First alarm/).scrollIntoViewIfNeeded();
  await inspectState('filled');
  await getButton(page, /^First alarm/).click();
  await inspectState('group');
};
