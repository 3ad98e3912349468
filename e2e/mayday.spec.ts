import { expect, test, type Page } from '@playwright/test';
import { openSampleIncident } from './scenarios/scenario';
import {
  getButton,
  getInput,
  getVisibleText,
  goBack,
  openApp,
  openChecklist,
  openWorksheet,
  selectTab,
  tapWithoutScrolling,
  waitUntilSaved,
} from './support/app';
import { sendUnit } from './support/board';
import { getFieldCell } from './support/canvas';
import { simulateKeyboard } from './support/device';
import { getSectionChip } from './support/fieldList';
import { tapPageRect, waitForFormPage } from './support/formPage';

/** Each goes from Incident Detail to one screen of the incident. */
const SCREEN_OPENERS: Record<string, (page: Page) => Promise<unknown>> = {
  'Incident Detail': async () => {},
  'the Board': page => getButton(page, /^Board,/).click(),
  'the roll call': page => openWorksheet(page, 'PAR', 'Roll call'),
  Search: page => getButton(page, 'Search').click(),
  'Edit incident': async page => {
    await getButton(page, 'More actions').click();
    await getButton(page, /^Edit incident/).click();
    await getInput(page, 'Incident name').fill('Unsaved name');
  },
  'a Form view with the keyboard open': async page => {
    await openWorksheet(page, 'CW-F');
    await waitForFormPage(page);
    await tapPageRect(page, getFieldCell('sizeUp.address'));
    await getInput(page, 'Address').waitFor();
  },
  'a Field list with the keyboard open': async page => {
    await openWorksheet(page, 'CS-P', 'Field list');
    await page.getByRole('textbox').first().click();
  },
  'a checklist Log with the keyboard open': async page => {
    await openChecklist(page, 'Safety Officer');
    await selectTab(page, 'Log');
    await page.getByRole('textbox').click();
  },
  'a sketch': async page => {
    await openWorksheet(page, 'CW-F', 'Field list');
    await getSectionChip(page, 'Tactical sketch').click();
    await getButton(page, /Open sketch/).click();
    await getButton(page, 'Eraser').waitFor();
  },
};

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime('2027-01-09T03:00:00-06:00');
  await openApp(page);
  await openSampleIncident(page, 'Dock Street');
});

test('a Mayday with its unit and last assignment takes 2 taps', async ({ page }) => {
  await getButton(page, /^Board,/).click();
  await sendUnit(page, 'Ladder 7', 'Division 2', 'Search');

  await tapWithoutScrolling([getButton(page, 'Mayday'), getButton(page, 'Ladder 7')]);

  await expect(getVisibleText(page, 'Received 03:00')).toBeVisible();
  await expect(getButton(page, 'Ladder 7 Crew 4 · in at 03:00')).toBeVisible();
  await expect(getInput(page, 'Assignment')).toHaveValue('Division 2, Search');
});

test('a Mayday keeps its text and its timer across a restart', async ({ page }) => {
  await getButton(page, 'Mayday').click();
  await getInput(page, 'Location').pressSequentially('Floor 2');
  await waitUntilSaved(page);
  await page.clock.setFixedTime('2027-01-09T03:03:42-06:00');

  await openApp(page);
  await getButton(page, /^Dock Street/).click();
  await getButton(page, 'Mayday').click();

  await expect(getButton(page, '3:42 Received 03:00')).toBeVisible();
  await expect(getInput(page, 'Location')).toHaveValue('Floor 2');
});

for (const { keyboardHeight, ...viewport } of [
  { width: 320, height: 568, keyboardHeight: 253 },
  { width: 844, height: 390, keyboardHeight: 209 },
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    for (const [screenName, openScreen] of Object.entries(SCREEN_OPENERS)) {
      test(`one tap on ${screenName} declares a Mayday that then shows there`, async ({ page }) => {
        await simulateKeyboard(page, keyboardHeight);
        await openScreen(page);

        await tapWithoutScrolling([getButton(page, 'Mayday')]);
        await getVisibleText(page, 'Received 03:00').waitFor();
        await goBack(page);

        await expect(getButton(page, /^Mayday \d · 0:00/)).toBeInViewport({ ratio: 1 });
      });
    }
  });
}
