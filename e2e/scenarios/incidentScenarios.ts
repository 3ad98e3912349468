import {
  createIncident,
  getButton,
  getInput,
  getVisibleText,
  goBack,
  loadSampleIncidents,
  openApp,
  openWorksheet,
  pickDateTime,
  selectTab,
} from '../support/app';
import { dismissKeyboard, pressAndroidBack, setFault } from '../support/device';
import { openSampleIncident, type Scenario } from './scenario';

const LONGEST_NAME = 'Interstate 95 Northbound Tanker Rollover and Brush Fire '
  .repeat(3)
  .slice(0, 120);

export const visitIncidentList: Scenario = async (page, inspectState) => {
  await inspectState('empty');
  await getButton(page, 'New incident').click();
  await getInput(page, 'Incident name').click();
  await inspectState('editor-keyboard');
  await dismissKeyboard(page);
  await getButton(page, 'Save').click();
  await inspectState('editor-invalid');
  await getInput(page, 'Incident name').fill('Warehouse Fire');
  await setFault(page, 'databaseWrite', true);
  await dismissKeyboard(page);
  await getButton(page, 'Save').click();
  await getVisibleText(page, /^Could not save/).waitFor();
  await inspectState('editor-failure');
  await setFault(page, 'databaseWrite', false);
  await getButton(page, 'Close').click();
  await inspectState('editor-discard');
  await getButton(page, 'Discard').click();

  await loadSampleIncidents(page);
  await inspectState('filled');
  await getButton(page, /^Cedar Creek/).hover({ position: { x: 240, y: 40 } });
  await page.mouse.down();
  await page.mouse.move(20, (await getButton(page, /^Cedar Creek/).boundingBox())!.y + 40, {
    steps: 8,
  });
  await page.mouse.up();
  await inspectState('swiped');
  await getButton(page, /^Delete/).click();
  await inspectState('delete-confirmation');
};

export const visitIncidentDetail: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await inspectState('worksheets');
  await selectTab(page, 'Checklists');
  await inspectState('checklists');
  await getButton(page, 'Next OP').click();
  await pickDateTime(page, 'Start time', '13:00');
  await inspectState('next-period-warning');
  await pickDateTime(page, 'End date', '2027-01-09');
  await inspectState('next-period-invalid');
  await pickDateTime(page, 'End date', '2027-01-10');
  await getInput(page, 'Completed by').click();
  await inspectState('next-period-keyboard');
  await dismissKeyboard(page);
  await getButton(page, 'Start OP 2').click();
  await getButton(page, /^OP 2.*switch/i).click();
  await inspectState('period-switcher');
  await getButton(page, /^OP 1/).click();
  await inspectState('earlier-period');
  await getButton(page, 'More actions').click();
  await inspectState('menu');
  await getButton(page, /^Delete OP/).click();
  await inspectState('delete-period-confirmation');
};

export const visitRestoredDraft: Scenario = async (page, inspectState) => {
  await getButton(page, 'New incident').click();
  await getInput(page, 'Incident name').fill('Dock Street Warehouse Fire');
  // The read is queued after the draft's write.
  await page.evaluate(() => window.previewControls.readStoredIncidents());
  await openApp(page);
  await getButton(page, 'New incident').click();
  await inspectState('editor');
  await getInput(page, 'Completed by').fill('Battalion Chief Maria Okafor');
  await getButton(page, 'Save').click();
  await getButton(page, 'Next OP').waitFor();
  await inspectState('saved');
};

export const visitLongestText: Scenario = async (page, inspectState) => {
  await createIncident(page, {
    name: LONGEST_NAME,
    number: '2027-000412-'.repeat(4).slice(0, 40),
    completedBy: 'Battalion Chief Maximiliana Featherstonehaugh '.repeat(2).slice(0, 80),
  });
  await inspectState('detail');
  await getButton(page, 'Share package').click();
  await getButton(page, 'Share PDF').waitFor();
  await inspectState('empty-package');
  await pressAndroidBack(page);
  await openWorksheet(page, 'CW-L', 'Field list');
  await inspectState('field-list');
  await goBack(page);
  await getButton(page, 'More actions').click();
  await inspectState('menu');
  await getButton(page, /^Delete incident/).click();
  await inspectState('delete-confirmation');
  await getButton(page, 'Cancel').click();
  await goBack(page);
  await inspectState('list');
  await getButton(page, 'Search').click();
  await inspectState('search');
};
