import { answerRollCall, startRound } from '../../../src/domain/rollCall/roundEdits';
import { moveUnit } from '../../../src/domain/roster/moves';
import { addUnit } from '../../../src/domain/roster/unitEdits';
import { getUnits } from '../../../src/domain/roster/units';
import { startNextPeriod } from '../../../src/redux/incidents/thunks';
import { saveEdit } from '../../../src/redux/records/editThunks';
import { openPeriod } from '../../../src/redux/records/loadThunks';
import { exportBriefing, readIncidentPackage } from '../../../src/redux/share/thunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { createIncidentFixture } from '../../support/incidentFixture';
import { buildDocumentBytes } from './buildSamplePdf';
import { readPdfPages } from './readPdf';
import { createPeriod } from './sampleForms';

/** The incident fixture, with functions that write to its latest period and read its briefing. */
export async function createBriefingFixture() {
  const fixture = await createIncidentFixture();
  const { store, incidentId } = fixture;
  let { periodId } = fixture;
  const runEdit = writeEdit => store.dispatch(saveEdit(periodId, writeEdit));

  return {
    store,
    incidentId,
    getPeriodId: () => periodId,
    fillForm: (code, values) => store.dispatch(setFieldValues(periodId, code, values)),

    /** Each unit has a crew of 4. */
    assignUnit: (name, destination, task = '') =>
      runEdit(edit => {
        const unitId = addUnit(edit, periodId, { unit: name, crewCount: 4 });
        moveUnit(edit, { periodId, templateCode: 'CW-F' }, { unitId, destination, task });
      }),

    answerForAllUnits: countedCount =>
      runEdit(edit => {
        const roundId = startRound(edit, periodId, { calledAt: edit.now });
        getUnits(edit.data).forEach(({ id }) => answerRollCall(edit, roundId, id, countedCount));
      }),

    async startSecondPeriod() {
      periodId = 'period-2';
      await store.dispatch(startNextPeriod(incidentId, periodId, createPeriod(2)));
      await store.dispatch(openPeriod(periodId));
    },

    async readBriefing(excludedCodes = []) {
      const fullPackage = await store.dispatch(readIncidentPackage(incidentId));
      const layout = await store.dispatch(exportBriefing(fullPackage, excludedCodes));
      const bytes = await buildDocumentBytes(layout);
      const pages = await readPdfPages(bytes);
      return { bytes, pages, text: pages.map(page => page.text).join('\n') };
    },
  };
}
