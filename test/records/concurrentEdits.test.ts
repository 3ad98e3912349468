import { getOpenMaydays } from '../../src/domain/records/maydays';
import { getDueAtMs, getParClock } from '../../src/domain/rollCall/parClock';
import { exportDepartment } from '../../src/redux/incidentFile/exportThunks';
import { importFile } from '../../src/redux/incidentFile/importThunks';
import { selectIncidentWithStatus } from '../../src/redux/incidents/selectors';
import {
  closeIncident,
  deleteIncident,
  deletePeriod,
  startNextPeriod,
} from '../../src/redux/incidents/thunks';
import { addMayday } from '../../src/redux/mayday/thunks';
import { restoreDeletedItem } from '../../src/redux/recentlyDeleted/thunks';
import { flushChanges } from '../../src/redux/records/editThunks';
import { loadIncidentData, openPeriod } from '../../src/redux/records/loadThunks';
import { selectDepartment } from '../../src/redux/settings/slice';
import { changeDepartment } from '../../src/redux/settings/thunks';
import { selectDrawing } from '../../src/redux/worksheets/selectors';
import { setStrokes, typeFieldText } from '../../src/redux/worksheets/thunks';
import { createDevices, exportText, MONITOR, openText } from '../incidentFile/support/devices';
import { launchStore, NIGHT_PERIOD } from '../redux/support/storeFixture';
import { STROKE } from '../storage/support/builders';
import { createTime } from '../support/clock';

const SKETCH_FIELD_ID = 'sketch.drawing';

let local, remote;

/** Runs `thunk`, and calls `makeEdit` once its first call of `methodName` is in flight. */
async function editDuringCommit(methodName, thunk, makeEdit) {
  const commit = local.repository[methodName];
  jest.spyOn(local.repository, methodName).mockImplementationOnce((...commitArguments) => {
    const result = commit(...commitArguments);
    makeEdit();
    return result;
  });
  await local.dispatch(thunk);
  await local.dispatch(flushChanges());
}

async function editDuringImport(makeEdit) {
  const file = await openText(local.store, await exportText(remote.store));
  await editDuringCommit('importIncidents', importFile(file, MONITOR), makeEdit);
}

function getIncident() {
  return selectIncidentWithStatus(local.store.getState(), 'fire');
}

beforeEach(async () => {
  [local, remote] = await createDevices(async scene => {
    await scene.startNextPeriod();
    scene.addUnits({ E4: 4 });
    scene.setValues('CW-F', { 'mayday.1.received': createTime('13:30') });
  });
});

describe.each([
  ['in the store', () => local.dispatch(openPeriod(local.firstPeriodId))],
  [
    'after a restart',
    () => {
      local.periodId = local.firstPeriodId;
      return local.restart();
    },
  ],
])('%s', (_description, readBack) => {
  describe('Delete OP', () => {
    async function editDuringDeletion(makeEdit) {
      await editDuringCommit('markDeleted', deletePeriod(local.periodId), makeEdit);
      await readBack();
    }

    it('keeps a crew that was changed during its commit', async () => {
      await editDuringDeletion(() => local.updateUnit('E4', { crewCount: 5 }));

      expect(local.getUnit('E4').crewCount).toBe(5);
    });

    it('keeps a shortfall that was recorded during its commit', async () => {
      await editDuringDeletion(() => local.callRound({ E4: 3 }));

      expect(local.getMissingHeadline()).toBe('1 missing');
    });

    it('lists a Mayday that was declared during its commit', async () => {
      await editDuringDeletion(() => local.dispatch(addMayday('fire')));

      expect(getIncident().alerts.openMaydayCount).toBe(2);
    });

    it('does not reopen a Mayday that was cleared during its commit', async () => {
      await editDuringDeletion(() => local.setValues('CW-F', { 'mayday.1.cleared': '1345' }));

      expect(getOpenMaydays(local.data)).toEqual([]);
    });

    it('moves no row onto one that was typed during its commit', async () => {
      await editDuringDeletion(() =>
        local.dispatch(typeFieldText(local.firstPeriodId, 'CW-F', 'mayday.1.received', '1350')),
      );

      expect(local.getValues('CW-F', local.firstPeriodId)).toEqual({
        'mayday.1.received': createTime('13:50'),
        'mayday.2.received': createTime('13:30'),
      });
    });

    it('is not overwritten by the retry of an earlier change', async () => {
      const deletedId = local.periodId;
      local.repository.failRecords(record => record.periodId === local.firstPeriodId);
      local.periodId = local.firstPeriodId;
      local.addUnits({ L7: 3 });
      local.periodId = deletedId;
      local.updateUnit('L7', { crewCount: 5 });

      await local.dispatch(deletePeriod(deletedId));
      local.repository.stopFailing();
      await local.dispatch(flushChanges());
      await readBack();

      expect(local.getUnit('L7').crewCount).toBe(5);
    });
  });

  describe('restoring a period', () => {
    let restoredId;

    async function editDuringRestoration(makeEdit) {
      restoredId = local.periodId;
      await local.deletePeriod();
      await editDuringCommit('saveIncident', restoreDeletedItem(restoredId), makeEdit);
      await readBack();
    }

    it('keeps a crew that was changed during its commit', async () => {
      await editDuringRestoration(() => local.updateUnit('E4', { crewCount: 5 }));

      expect(local.getUnit('E4').crewCount).toBe(5);
    });

    it('takes a row back with what was typed in it during its commit', async () => {
      await editDuringRestoration(() =>
        local.dispatch(typeFieldText(local.periodId, 'CW-F', 'mayday.1.location', 'Basement')),
      );
      await local.dispatch(openPeriod(restoredId));

      expect([local.getValues('CW-F'), local.getValues('CW-F', restoredId)]).toEqual([
        {},
        { 'mayday.1.received': createTime('13:30'), 'mayday.1.location': 'Basement' },
      ]);
    });
  });

  describe('an import', () => {
    it('keeps both changes of a unit that was edited during its commit', async () => {
      remote.updateUnit('E4', { leader: 'Lt. Marsh' });

      await editDuringImport(() => local.updateUnit('E4', { crewCount: 5 }));
      await readBack();

      expect(local.getUnit('E4')).toMatchObject({ leader: 'Lt. Marsh', crewCount: 5 });
    });

    it('keeps both texts of a box that was typed in during its commit', async () => {
      remote.setValues('CW-F', { 'sizeUp.wind': 'NW' });

      await editDuringImport(() => local.setValues('CW-F', { 'sizeUp.wind': 'Gusting' }));
      await readBack();
      await local.openLatestPeriod();

      expect(local.getValues('CW-F')['sizeUp.wind'].split(' / ').sort()).toEqual(['Gusting', 'NW']);
    });

    it("adds the file's period once although an edit was made during its commit", async () => {
      await remote.startNextPeriod();

      await editDuringImport(() => local.updateUnit('E4', { crewCount: 5 }));
      await readBack();

      expect(getIncident().periods.map(period => period.index)).toEqual([1, 2, 3]);
    });

    it("keeps the file's sketch in a period that is not open", async () => {
      await remote.dispatch(openPeriod(remote.firstPeriodId));
      remote.dispatch(setStrokes(remote.firstPeriodId, 'CW-F', SKETCH_FIELD_ID, [STROKE]));

      await editDuringImport(() => local.updateUnit('E4', { crewCount: 5 }));
      await readBack();

      const state = local.store.getState();
      const { strokes } = selectDrawing(state, local.firstPeriodId, 'CW-F', SKETCH_FIELD_ID);
      expect(strokes).toEqual([STROKE]);
    });

    it('does not close the incident over a Mayday that was declared during its commit', async () => {
      await remote.dispatch(closeIncident('fire'));

      await editDuringImport(() => local.dispatch(addMayday('fire')));
      await readBack();

      expect(getIncident()).toMatchObject({ closedAt: null, alerts: { openMaydayCount: 2 } });
    });
  });

  it('Next OP keeps a shortfall that was recorded during its commit', async () => {
    await editDuringCommit('saveIncident', startNextPeriod('fire', 'op-3', NIGHT_PERIOD), () =>
      local.callRound({ E4: 3 }),
    );
    await readBack();

    expect(getIncident().alerts.missingUnits).toMatchObject([{ name: 'E4' }]);
  });
});

describe('an import', () => {
  it('shows its new period in an incident that was opened during its commit', async () => {
    await remote.startNextPeriod();
    remote.callRound({ E4: 3 });
    local.store = await launchStore(local);
    let loading;

    await editDuringImport(() => (loading = local.dispatch(loadIncidentData('fire'))));
    await loading;

    expect(local.getMissingHeadline()).toBe('1 missing');
  });

  it('lists its shortfall for an incident that was opened during its commit', async () => {
    remote.callRound({ E4: 3 });
    local.store = await launchStore(local);
    const file = await openText(local.store, await exportText(remote.store));
    const { importIncidents } = local.repository;
    jest.spyOn(local.repository, 'importIncidents').mockImplementationOnce(async (...values) => {
      await importIncidents(...values);
      await local.dispatch(loadIncidentData('fire'));
    });

    await local.dispatch(importFile(file, MONITOR));

    expect(getIncident().alerts.missingUnits).toMatchObject([{ name: 'E4' }]);
  });

  it('keeps a change of My department that was made during its commit', async () => {
    await remote.dispatch(changeDepartment(values => ({ ...values, hospitals: ['Mercy'] })));
    const file = await openText(local.store, remote.dispatch(exportDepartment()).text);

    await editDuringCommit('importIncidents', importFile(file, MONITOR), () =>
      local.dispatch(changeDepartment(values => ({ ...values, agency: 'Elm FD' }))),
    );

    expect(selectDepartment(local.store.getState())).toMatchObject({
      hospitals: ['Mercy'],
      agency: 'Elm FD',
    });
  });
});

describe('Close incident', () => {
  it.each([
    ['Mayday', () => local.dispatch(addMayday('fire'))],
    ['shortfall', () => local.callRound({ E4: 3 })],
  ])('leaves the incident open for a %s during its commit', async (_description, makeEdit) => {
    await editDuringCommit('saveIncident', closeIncident('fire'), makeEdit);

    expect(getIncident().closedAt).toBeNull();
  });

  it('stops a PAR clock that was started during its commit', async () => {
    await editDuringCommit('saveIncident', closeIncident('fire'), () => local.setParInterval(20));

    expect(getDueAtMs(getParClock(local.data))).toBeNull();
  });
});

it('lists a Mayday that was declared while its incident was deleted, once restored', async () => {
  await editDuringCommit('markDeleted', deleteIncident('fire'), () =>
    local.dispatch(addMayday('fire')),
  );

  await local.dispatch(restoreDeletedItem('fire'));

  expect(getIncident().alerts.openMaydayCount).toBe(2);
});
