import { getButton, goBack, openWorksheet, startNextPeriod } from '../support/app';
import { dismissKeyboard, setDeviceClock } from '../support/device';
import { getUnitRow } from '../support/rollCall';
import { openSampleIncident, type Scenario } from './scenario';

export const visitRollCall: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await openWorksheet(page, 'PAR', 'Roll call');
  await getButton(page, /^Set a PAR interval/).click();
  await inspectState('interval');
  await getButton(page, '30 min').click();
  await inspectState('units');
  await getButton(page, 'Start PAR').click();
  await inspectState('reason');
  await getButton(page, 'Interval').click();
  await getUnitRow(page, 'Engine 4').click();
  await getButton(page, 'Decrease Engine 9').click();
  await inspectState('round');
  await getButton(page, 'Finish').click();
  await inspectState('finish-confirmation');
  await getButton(page, 'Finish PAR').click();
  await inspectState('result');
  await goBack(page);

  await startNextPeriod(page);
  await setDeviceClock(page, '2027-01-09 03:36');
  await getButton(page, /^PAR overdue/).waitFor();
  await inspectState('overdue');
  await getButton(page, /^PAR overdue/).click();
  await inspectState('empty');
  await getButton(page, 'Add unit').click();
  await dismissKeyboard(page);
  await getButton(page, 'Save').click();
  await inspectState('unit-invalid');
};
