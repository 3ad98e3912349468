import { editSample, SAMPLE_TEXT } from '../../test/incidentFile/support/sampleFile';
import { captureSharedFile, getButton, getVisibleText, goBack } from '../support/app';
import { pressAndroidBack, setFault } from '../support/device';
import { receiveFile } from '../support/incidentFile';
import type { Scenario } from './scenario';

const TOAST_DURATION_MS = 5000;

/** The sample as another device would have filled it at the same time. */
const CONCURRENT_TEXT = editSample(({ root, incident, findRecord }) => {
  const { records } = incident.periods[0];
  function forkRecord(record, values, id = record.id) {
    const revisions = record.revisions.map(revision => ({ ...revision, id: `${revision.id}-b` }));
    Object.assign(record, { id, revisions, values: { ...record.values, ...values } });
  }
  Object.assign(root, { sentBy: 'Capt. Reyes', department: null });
  forkRecord(
    records.find(({ id }) => id.endsWith('stagingLocation')),
    { value: 'School lot on 5th' },
  );
  forkRecord(findRecord('CW-F/assignments'), { division: 'Roof' }, 'assignment-b');
  forkRecord(findRecord('CS-S/fields'), {}, 'procedures.escapeRoutes');
  forkRecord(findRecord('IC/log'), {}, 'check-b');
});

const BACKUP_TEXT = editSample(({ root, incident }) => {
  const periods = incident.periods.map(period => ({
    ...period,
    id: `flood-${period.index}`,
    records: [],
  }));
  root.incidents.push({
    ...incident,
    id: 'flood',
    name: 'Cedar Creek Flood',
    number: null,
    periods,
  });
});

export const visitIncidentFile: Scenario = async (page, inspectState) => {
  await receiveFile(page, SAMPLE_TEXT.slice(0, 900));
  await getVisibleText(page, 'The file is incomplete').waitFor();
  await inspectState('refused');
  await receiveFile(page, SAMPLE_TEXT);
  await getButton(page, 'Add incident').waitFor();
  await inspectState('new');
  await setFault(page, 'databaseWrite', true);
  await getButton(page, 'Add incident').click();
  await getVisibleText(page, /^Could not save/).waitFor();
  await inspectState('failure');
  await setFault(page, 'databaseWrite', false);
  await getButton(page, 'Add incident').click();
  await getButton(page, 'Next OP').waitFor();
  await page.clock.fastForward(TOAST_DURATION_MS);

  await receiveFile(page, CONCURRENT_TEXT);
  await getButton(page, 'Merge').waitFor();
  await inspectState('merge');
  await page.getByRole('radio', { name: /^Roof/ }).click();
  await inspectState('questions');
  await receiveFile(page, BACKUP_TEXT);
  await getButton(page, 'Restore backup').waitFor();
  await inspectState('restore');
  await receiveFile(page, SAMPLE_TEXT);
  await getVisibleText(page, 'Nothing new').waitFor();
  await inspectState('nothing-new');
  await getButton(page, 'Done').click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Send incident').click();
  await inspectState('send');
  await pressAndroidBack(page);
  await goBack(page);
  await getButton(page, 'More actions').click();
  await inspectState('menu');
  await getButton(page, /^Back up all incidents/).click();
  await inspectState('backup');
  await captureSharedFile(page, 'Save backup');
};
