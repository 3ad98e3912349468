import {
  checkTask,
  saveNote,
  saveOfficer,
  uncheckTask,
} from '../../../src/redux/checklists/thunks';
import { selectIncidentSummaries, selectPeriod } from '../../../src/redux/incidents/selectors';
import {
  createIncident,
  deletePeriod,
  startNextPeriod,
  updatePeriod,
} from '../../../src/redux/incidents/thunks';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { openPeriod } from '../../../src/redux/records/loadThunks';
import { readEntryDocuments } from '../../../src/redux/search/thunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { getChecklistTemplate } from '../../../src/templates/catalog';
import { createIncidentFixture } from '../../support/incidentFixture';
import { launchStore, NIGHT_PERIOD } from '../support/storeFixture';

const [task] = getChecklistTemplate('SOFR').tasks;

/** Starts with no entered text, so "Completed by" is cleared. */
async function createSearchFixture() {
  const fixture = await createIncidentFixture();
  const { dispatch, getState } = fixture.store;
  const { start, end } = selectPeriod(getState(), fixture.periodId);
  await dispatch(updatePeriod(fixture.periodId, { start, end, completedBy: null }));
  return {
    ...fixture,
    dispatch,
    runKey: { periodId: fixture.periodId, role: 'SOFR' },
    readDocuments: (incidentId = fixture.incidentId) => dispatch(readEntryDocuments(incidentId)),
    setAddress: async (text, periodId = fixture.periodId) => {
      await dispatch(openPeriod(periodId));
      dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.address': text }));
    },
  };
}

async function createNoteFixture() {
  const fixture = await createSearchFixture();
  fixture.dispatch(checkTask(fixture.runKey, task.id));
  fixture.dispatch(
    saveNote(fixture.runKey, { entryId: 'note-1', taskId: task.id, text: 'Side B' }),
  );
  return fixture;
}

async function createTwoIncidentFixture() {
  const fixture = await createSearchFixture();
  const flood = await fixture.dispatch(
    createIncident('flood', { name: 'Flood', number: null }, NIGHT_PERIOD),
  );
  await fixture.setAddress('River Road', flood.currentPeriodId);
  await fixture.setAddress('Dock Street');
  return fixture;
}

describe('worksheet values', () => {
  it('names the period, form and field of a value that is not flushed yet', async () => {
    const { setAddress, readDocuments } = await createSearchFixture();

    await setAddress('Dock Street');

    expect(await readDocuments()).toMatchObject([
      { text: 'Dock Street', location: 'CW-F · Address', period: { index: 1 } },
    ]);
  });

  it('includes a value that could not be saved', async () => {
    const { services, setAddress, readDocuments } = await createSearchFixture();
    services.repository.failWrites();

    await setAddress('Dock Street');

    expect(await readDocuments()).toMatchObject([{ text: 'Dock Street' }]);
  });

  it('includes a row added past the printed ones', async () => {
    const { dispatch, periodId, readDocuments } = await createSearchFixture();

    dispatch(setFieldValues(periodId, 'CW-F', { 'assignments.40.unit': 'Engine 40' }));

    expect(await readDocuments()).toMatchObject([{ location: 'CW-F · Assignment 40, Unit' }]);
  });

  it('indexes a stored timestamp as the time that the worksheet shows', async () => {
    const { dispatch, periodId, readDocuments } = await createSearchFixture();

    dispatch(setFieldValues(periodId, 'PAR', { 'rounds.7.calledAt': NIGHT_PERIOD.start }));

    expect(await readDocuments()).toMatchObject([{ text: '20:00', foldedText: '20:00' }]);
  });

  it('indexes no text for a check box', async () => {
    const { dispatch, periodId, readDocuments } = await createSearchFixture();

    dispatch(setFieldValues(periodId, 'CW-F', { 'sizeUp.basement.yes': true }));

    expect(await readDocuments()).toEqual([]);
  });
});

describe('checklist text', () => {
  it('targets the task for the note that it shows', async () => {
    const { readDocuments } = await createNoteFixture();

    expect(await readDocuments()).toMatchObject([{ target: { targetTaskId: task.id } }]);
  });

  it('targets the log for the note of an unchecked task', async () => {
    const { dispatch, runKey, readDocuments } = await createNoteFixture();

    dispatch(uncheckTask(runKey, task.id));

    expect(await readDocuments()).toMatchObject([{ target: { targetLogEntryId: 'note-1' } }]);
  });

  it('says that an edited note was later corrected', async () => {
    const { dispatch, runKey, readDocuments } = await createNoteFixture();

    dispatch(saveNote(runKey, { entryId: 'note-2', taskId: task.id, text: 'Side C' }));

    const [originalNote] = await readDocuments();
    expect(originalNote.location).toContain('later corrected');
  });

  it('includes the name and home agency of the officer', async () => {
    const { dispatch, runKey, readDocuments } = await createSearchFixture();

    dispatch(saveOfficer(runKey, { officerName: 'M. Peña', homeAgency: 'Harbor Fire' }));

    expect(await readDocuments()).toMatchObject([{ text: 'M. Peña, Harbor Fire' }]);
  });
});

describe('scope', () => {
  it('covers every period of the incident, latest first', async () => {
    const { dispatch, incidentId, setAddress, readDocuments } = await createSearchFixture();
    await dispatch(startNextPeriod(incidentId, 'period-2', NIGHT_PERIOD));

    await setAddress('Dock Street');
    await setAddress('Pier 4', 'period-2');

    expect(await readDocuments()).toMatchObject([{ text: 'Pier 4' }, { text: 'Dock Street' }]);
  });

  it('excludes a deleted period', async () => {
    const { dispatch, incidentId, setAddress, readDocuments } = await createSearchFixture();
    await dispatch(startNextPeriod(incidentId, 'period-2', NIGHT_PERIOD));
    await setAddress('Pier 4', 'period-2');

    await dispatch(deletePeriod('period-2'));

    expect(await readDocuments()).toEqual([]);
  });

  it('excludes other incidents', async () => {
    const { readDocuments } = await createTwoIncidentFixture();

    expect(await readDocuments()).toMatchObject([{ text: 'Dock Street' }]);
  });

  it('covers every incident when incidentId is null', async () => {
    const { readDocuments } = await createTwoIncidentFixture();

    expect(await readDocuments(null)).toHaveLength(2);
  });
});

describe('all of 45 incidents', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createSearchFixture();
    await fixture.setAddress(fixture.incidentId);
    for (let index = 1; index < 45; index++) {
      jest.setSystemTime(Date.now() + 60_000);
      const incident = await fixture.dispatch(
        createIncident(`flood-${index}`, { name: 'Flood', number: null }, NIGHT_PERIOD),
      );
      await fixture.setAddress(incident.id, incident.currentPeriodId);
    }
    await fixture.dispatch(flushChanges());
  });

  it('are read in batches of at most 20 periods', async () => {
    const { dispatch } = await launchStore(fixture.services);
    const readValues = jest.spyOn(fixture.services.repository, 'readValues');

    await dispatch(readEntryDocuments(null));

    expect(readValues.mock.calls.map(([periodIds]) => periodIds.length)).toEqual([20, 20, 5]);
  });

  it('are not indexed once the signal is aborted', async () => {
    const controller = new AbortController();

    const documents = fixture.dispatch(readEntryDocuments(null, controller.signal));
    controller.abort();

    expect(await documents).toEqual([]);
  });

  it('are indexed in the order of the incident list', async () => {
    const expectedIds = selectIncidentSummaries(fixture.store.getState()).map(({ id }) => id);

    const documents = await fixture.readDocuments(null);

    expect(documents.map(document => document.text)).toEqual(expectedIds);
  });
});
