import { findField } from '../../src/domain/fields/templateFields';
import { getMissingHeadline, getMissingUnits } from '../../src/domain/rollCall/missingMembers';
import { setParInterval } from '../../src/domain/rollCall/parClock';
import { closeRound } from '../../src/domain/rollCall/roundEdits';
import { findOpenRound, getRounds } from '../../src/domain/rollCall/rounds';
import { addUnit, updateUnit } from '../../src/domain/roster/unitEdits';
import { findUnitByName, getUnits } from '../../src/domain/roster/units';
import {
  selectDisplayText,
  selectFieldValues,
  selectFieldWarning,
} from '../../src/redux/worksheets/selectors';
import { createIncident, startNextPeriod } from '../../src/redux/incidents/thunks';
import { flushChanges, saveEdit } from '../../src/redux/records/editThunks';
import { openPeriod } from '../../src/redux/records/loadThunks';
import { selectIncidentData } from '../../src/redux/records/selectors';
import { callPar, saveAnswer } from '../../src/redux/rollCall/thunks';
import { setFieldValues, typeFieldText } from '../../src/redux/worksheets/thunks';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import { createMemoryRepository } from '../fakes/memoryRepository';
import { launchStore, NIGHT_PERIOD } from '../redux/support/storeFixture';

export const DAY_PERIOD = {
  start: '2027-01-09T08:00:00.000-06:00',
  end: '2027-01-09T20:00:00.000-06:00',
  completedBy: null,
};

/** `time` is `HH:mm` on the first day of the tests, or a full timestamp. */
export function setClock(time) {
  jest.setSystemTime(Date.parse(time.length > 5 ? time : `2027-01-09T${time}:00-06:00`));
}

/** One incident in the real store, driven through the thunks that screens call. */
export class Scene {
  repository = createMemoryRepository();
  store;
  /** The period that the methods work in. */
  periodId;
  firstPeriodId;

  get data() {
    return selectIncidentData(this.store.getState(), 'fire');
  }

  dispatch(thunk) {
    return this.store.dispatch(thunk);
  }

  saveEdit(writeEdit) {
    return this.dispatch(saveEdit(this.periodId, edit => writeEdit(edit, this.periodId)));
  }

  /** Keeps only what the repository holds, as a kill does. */
  async restart() {
    this.store = await launchStore({ repository: this.repository });
    await this.dispatch(openPeriod(this.periodId));
  }

  async startNextPeriod() {
    this.periodId = `op-${this.data.periods.length + 1}`;
    await this.dispatch(startNextPeriod('fire', this.periodId, NIGHT_PERIOD));
    await this.dispatch(openPeriod(this.periodId));
  }

  /** Replaces each box's text one character at a time, then leaves the box. */
  typeValues(templateCode, values) {
    for (const [fieldId, text] of Object.entries(values)) {
      for (let length = Math.min(1, text.length); length <= text.length; length++) {
        this.dispatch(typeFieldText(this.periodId, templateCode, fieldId, text.slice(0, length)));
      }
      this.dispatch(flushChanges());
    }
  }

  setValues(templateCode, values) {
    this.dispatch(setFieldValues(this.periodId, templateCode, values));
  }

  getValues(templateCode, periodId = this.periodId) {
    return selectFieldValues(this.store.getState(), periodId, templateCode);
  }

  /** Returns the text and the warning that the box shows and prints. */
  readBox(templateCode, fieldId) {
    const template = getWorksheetTemplate(templateCode);
    const selectorArguments = [
      this.store.getState(),
      this.periodId,
      template,
      findField(template, fieldId),
    ];
    return {
      text: selectDisplayText(...selectorArguments),
      warning: selectFieldWarning(...selectorArguments),
    };
  }

  /** `crewCounts` is keyed by unit name. */
  addUnits(crewCounts) {
    for (const [unit, crewCount] of Object.entries(crewCounts)) {
      this.saveEdit((edit, periodId) =>
        addUnit(edit, periodId, { unit, crewCount, arrivedAt: edit.now }),
      );
    }
  }

  getUnit(name) {
    return findUnitByName(getUnits(this.data), name);
  }

  getUnitNames() {
    return getUnits(this.data).map(unit => unit.name);
  }

  updateUnit(name, patch) {
    this.saveEdit((edit, periodId) => updateUnit(edit, periodId, this.getUnit(name).id, patch));
  }

  setParInterval(intervalMinutes) {
    this.saveEdit((edit, periodId) => setParInterval(edit, periodId, intervalMinutes));
  }

  getLatestRound() {
    return getRounds(this.data).at(-1);
  }

  startRound() {
    this.dispatch(callPar(this.periodId, 'Interval'));
    return findOpenRound(this.data);
  }

  /** `counts` is keyed by unit name. */
  saveAnswers(counts, roundId = this.getLatestRound().id) {
    for (const [name, count] of Object.entries(counts)) {
      this.dispatch(
        saveAnswer({ periodId: this.periodId, roundId, unitId: this.getUnit(name).id }, count),
      );
    }
  }

  /** Starts, answers and finishes a round. */
  callRound(counts) {
    const { id } = this.startRound();
    this.saveAnswers(counts);
    this.saveEdit(edit => closeRound(edit, id, edit.now));
    return id;
  }

  getMissingHeadline() {
    return getMissingHeadline(getMissingUnits(this.data));
  }
}

export async function createScene(period = DAY_PERIOD, repository?) {
  const scene = new Scene();
  scene.repository = repository ?? scene.repository;
  scene.store = await launchStore({ repository: scene.repository });
  const incident = await scene.dispatch(
    createIncident('fire', { name: 'Warehouse Fire', number: null }, period),
  );
  scene.periodId = scene.firstPeriodId = incident.currentPeriodId;
  await scene.dispatch(openPeriod(scene.periodId));
  return scene;
}
