import { getButton, getInput, openWorksheet } from '../support/app';
import { setDeviceClock } from '../support/device';
import { getSectionChip, getTableRow } from '../support/fieldList';
import { openSampleIncident, type Scenario } from './scenario';

export const visitFieldList: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Route 9');
  await openWorksheet(page, 'CW-M', 'Field list');
  await inspectState('filled');
  await getInput(page, 'Location').click();
  await inspectState('keyboard');
  await getButton(page, 'Done').click();
  for (const title of ['Patient counts', 'Hospitals', 'Benchmarks', 'Site plan', 'Transport log']) {
    await getSectionChip(page, title).click();
    await inspectState(title.toLowerCase().replace(' ', '-'));
  }
  await getTableRow(page, 'Patient 2').click();
  await getInput(page, 'Patient 2, Unit').click();
  await inspectState('suggestions');
  await getButton(page, 'Done').click();
  await getButton(page, 'Send a patient').click();
  await getButton(page, 'Red').click();
  await inspectState('send-patient');
  await getButton(page, 'Close').click();
  // A wide window has the section rail instead.
  if (await getButton(page, 'All sections').isVisible()) {
    await getButton(page, 'All sections').click();
    await inspectState('all-sections');
  }
};

export const visitEntryLog: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await openWorksheet(page, 'CW-H', 'Field list');
  await getSectionChip(page, 'Entry log').click();
  await inspectState('empty');
  for (const [index, name] of ['Okafor', 'Lindqvist'].entries()) {
    const rowLabel = `Entrant ${index + 1}`;
    await getButton(page, 'Add row, Entrant').click();
    await getInput(page, `${rowLabel}, Name`).fill(name);
    await getInput(page, `${rowLabel}, Allowed minutes`).fill(String(20 + index * 4));
    await getButton(page, 'Done').click();
    await getButton(page, `Now, ${rowLabel}, On air`).click();
  }
  await getInput(page, 'Entrant 2, In').fill('soon');
  await getInput(page, 'Entrant 2, On air').click();
  await inspectState('time');
  await getButton(page, 'Done').click();
  await getSectionChip(page, 'Air monitoring').click();
  await setDeviceClock(page, '2027-01-09 03:22');
  await getSectionChip(page, 'Entry log').click();
  await inspectState('turn-back');
};
