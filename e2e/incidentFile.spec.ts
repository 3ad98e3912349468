import { expect, test, type Page } from '@playwright/test';
import {
  createIncident,
  getButton,
  getInput,
  getVisibleText,
  goBack,
  openApp,
  openWorksheet,
} from './support/app';
import { dismissKeyboard } from './support/device';
import { pickIncidentFile, receiveFile, sendIncident } from './support/incidentFile';

async function typeAddress(page: Page, address: string) {
  await openWorksheet(page, 'CW-F', 'Field list');
  await getInput(page, 'Address').fill(address);
}

test('a second device takes the incident, and its work merges into an open worksheet', async ({
  page,
  browser,
}) => {
  const staffPage = await (await browser.newContext()).newPage();
  await Promise.all([openApp(page), openApp(staffPage)]);
  await createIncident(page);
  const commanderFile = await sendIncident(page);
  expect(commanderFile.fileName).toBe('warehouse-fire_27-000412.tailboard');

  await pickIncidentFile(staffPage, commanderFile.bytes);
  await getButton(staffPage, 'Add incident').click();
  await typeAddress(staffPage, 'School lot on 5th');
  await dismissKeyboard(staffPage);
  await goBack(staffPage);
  const staffFile = await sendIncident(staffPage);
  await staffPage.context().close();

  await typeAddress(page, 'Dock and 4th');
  await receiveFile(page, staffFile.bytes);
  await page.getByRole('radio', { name: /^School lot on 5th/ }).click();
  await getButton(page, 'Merge').click();
  await getButton(page, 'Next OP').waitFor();
  await openWorksheet(page, 'CW-F');
  await expect(getInput(page, 'Address')).toHaveValue('School lot on 5th');

  await receiveFile(page, staffFile.bytes);
  await expect(getVisibleText(page, 'Nothing new')).toBeVisible();
});
