import { getButton, goBack } from '../support/app';
import { openSampleIncident, type Scenario } from './scenario';

export const visitClosing: Scenario = async (page, inspectState) => {
  await openSampleIncident(page, 'Dock Street');
  await getButton(page, /^Mayday/).click();
  await getButton(page, 'Another').waitFor();
  await goBack(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Close incident').click();
  await inspectState('open-mayday');
  await getButton(page, 'Close anyway').click();
  await getButton(page, 'Reopen incident').waitFor();
  await inspectState('closed');
  await getButton(page, 'Close').click();
  await goBack(page);

  await getButton(page, /^Cedar Creek/).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete OP').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete incident').click();
  await getButton(page, 'Delete').click();
  await getButton(page, /^Recently deleted/).waitFor();
  await inspectState('list');

  await getButton(page, /^Recently deleted/).click();
  await inspectState('recently-deleted');
  await getButton(page, /^Delete now, OP/).click();
  await inspectState('erase-confirmation');
  await getButton(page, 'Delete now').click();
  await getButton(page, /^Restore, Cedar/).click();
  await getButton(page, 'Back to incidents').waitFor();
  await inspectState('recently-deleted-empty');
};
