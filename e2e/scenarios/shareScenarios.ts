import { getButton, getVisibleText, goBack, openChecklist, openWorksheet } from '../support/app';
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
  await inspectState('package');
  const resumeAssetReads = await pauseAssetReads(page);
  await getButton(page, 'Share PDF').click();
  await inspectState('package-progress');
  await setFault(page, 'fileWrite', true);
  await resumeAssetReads();
  await getVisibleText(page, /^Could not create PDF/).waitFor();
  await inspectState('package-failure');
};
