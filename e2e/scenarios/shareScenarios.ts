import {
  getButton,
  getVisibleText,
  goBack,
  openChecklist,
  openWorksheet,
  switchPeriod,
} from '../support/app';
import { pauseAssetReads, pressAndroidBack, setFault } from '../support/device';
import { openSampleIncident, type Scenario } from './scenario';

export const visitShareSheets: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await openWorksheet(page, 'CW-F');
  await getButton(page, 'Share').click();
  await inspectState('worksheet');
  await pressAndroidBack(page);
  await goBack(page);
  await openChecklist(page, 'Incident Commander');
  await getButton(page, 'Share').click();
  await inspectState('checklist');
  await pressAndroidBack(page);
  await goBack(page);

  await getButton(page, 'Share package').click();
  await getButton(page, 'Share PDF').waitFor();
  await inspectState('package');
  const resumeAssetReads = await pauseAssetReads(page);
  await getButton(page, 'Share PDF').click();
  await inspectState('package-progress');
  await setFault(page, 'fileWrite', true);
  await resumeAssetReads();
  await getVisibleText(page, /^Could not create PDF/).waitFor();
  await inspectState('package-failure');
};

export const visitShareChoices: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Cedar Creek');
  await openWorksheet(page, 'CS-P');
  await getButton(page, 'Share').click();
  await inspectState('public-information');
  await getButton(page, 'News release').click();
  await inspectState('empty-news-release');
  await pressAndroidBack(page);
  await goBack(page);

  await switchPeriod(page, 5);
  await openWorksheet(page, 'CS-P');
  await getButton(page, 'Share').click();
  await getButton(page, 'News release').click();
  await inspectState('news-release');
  await pressAndroidBack(page);
  await goBack(page);

  await getButton(page, 'Share package').click();
  await page.getByRole('checkbox', { name: /^Public Information Officer worksheet/ }).click();
  await page.getByRole('checkbox', { name: 'OP 1', exact: true }).click();
  await inspectState('partial-package');
  await pressAndroidBack(page);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Share briefing').click();
  await getButton(page, 'Share PDF').waitFor();
  await inspectState('briefing');
};
