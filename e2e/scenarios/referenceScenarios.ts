import {
  getButton,
  getInput,
  getVisibleText,
  goBack,
  loadSampleIncidents,
  selectTab,
} from '../support/app';
import { waitForFormPage } from '../support/formPage';
import type { Scenario } from './scenario';

export const visitSearch: Scenario = async (page, inspectState) => {
  await loadSampleIncidents(page);
  await getButton(page, 'Search').click();
  await getInput(page, 'Search').fill('c');
  await inspectState('short-query');
  await getInput(page, 'Search').fill('zeppelin');
  await getVisibleText(page, 'No matches').waitFor();
  await inspectState('no-matches');
  await getInput(page, 'Search').fill('collapse');
  await getInput(page, 'Search').blur();
  await inspectState('results');
  await getInput(page, 'Search').fill('27-000');
  await getInput(page, 'Search').blur();
  await inspectState('incidents');
  await getInput(page, 'Search').fill('er');
  await inspectState('hundreds-of-results');
  await getInput(page, 'Search').fill('battalion 5');
  await getInput(page, 'Search').blur();
  await inspectState('completed-by');
};

export const visitLibraryAndAbout: Scenario = async (page, inspectState) => {
  await getButton(page, 'Blank library').click();
  await inspectState('worksheets');
  await selectTab(page, 'Checklists');
  await inspectState('checklists');
  await getButton(page, /^Safety Officer, SOFR/).click();
  await waitForFormPage(page);
  await inspectState('preview');
  await goBack(page);
  await goBack(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'About').click();
  await inspectState('about');
  await getButton(page, 'Open-source licenses').click();
  await page.getByText('Lato', { exact: true }).scrollIntoViewIfNeeded();
  await inspectState('about-licenses');
};
