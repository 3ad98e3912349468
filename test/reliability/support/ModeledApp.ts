import { startAutosave } from '../../../src/redux/autosave';
import {
  createIncident,
  deleteIncident,
  deletePeriod,
  loadPeriods,
  startNextPeriod,
  switchPeriod,
} from '../../../src/redux/incidents/thunks';
import { selectPeriodContent } from '../../../src/redux/periodContent/selectors';
import { saveEdit } from '../../../src/redux/records/editThunks';
import { openPeriod, readPeriodContent } from '../../../src/redux/records/loadThunks';
import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../../fakes/faultyConnection';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { launchStore, NIGHT_PERIOD } from '../../redux/support/storeFixture';
import { createFakeSystemEvents } from '../../support/fakeServices';
import { applyEditToModel, convertToModel, readStoredPeriods } from './contentModel';
import { buildEdit } from './randomEdits';

/** The real store on SQLite, beside a model of it. Each command updates both. */
export class ModeledApp {
  failingSql = null;
  connection = injectFaults(openLibsqlConnection(), sql => this.failingSql?.test(sql));
  systemEvents = createFakeSystemEvents();
  /** The model: one `{ id, incidentId, index, isCurrent, model }` per period, oldest first. */
  periods = [];
  incidentIds = [];
  sequence = 0;

  async launch() {
    this.repository = await openSqliteRepository(this.connection);
    this.store = await launchStore({ repository: this.repository });
    this.stopAutosave = startAutosave(this.store, this.systemEvents);
  }

  async runCommand({ name, periodSelector, argument }) {
    const period = this.periods[periodSelector % this.periods.length];
    if (!period) {
      return this.createIncident();
    }
    await this.store.dispatch(loadPeriods(period.incidentId));
    return this[name](period, argument);
  }

  async createIncident() {
    const incidentId = `incident-${++this.sequence}`;
    this.incidentIds.push(incidentId);
    const thunk = createIncident(incidentId, { name: 'Fire', number: null }, NIGHT_PERIOD);
    await this.commitThunk(thunk, incident => this.addPeriod(incidentId, incident.currentPeriodId));
  }

  async deleteIncident({ incidentId }) {
    await this.commitThunk(deleteIncident(incidentId), () => {
      this.periods = this.periods.filter(period => period.incidentId !== incidentId);
    });
  }

  async startNextPeriod({ incidentId }) {
    const periodId = `period-${++this.sequence}`;
    const thunk = startNextPeriod(incidentId, periodId, NIGHT_PERIOD);
    await this.commitThunk(thunk, () => this.addPeriod(incidentId, periodId));
  }

  async switchPeriod(period) {
    await this.commitThunk(switchPeriod(period.id), () => this.setCurrentPeriod(period));
  }

  async deletePeriod(period) {
    if (this.getPeriods(period.incidentId).length === 1) {
      return;
    }
    await this.commitThunk(deletePeriod(period.id), () => {
      this.periods = this.periods.filter(otherPeriod => otherPeriod !== period);
      if (period.isCurrent) {
        this.setCurrentPeriod(this.getPeriods(period.incidentId).at(-1));
      }
    });
  }

  async openPeriod(period) {
    await this.store.dispatch(openPeriod(period.id));
  }

  saveEdit(period, description) {
    const edit = buildEdit(description, ++this.sequence);
    this.store.dispatch(saveEdit(period.id, edit));
    applyEditToModel(period.model, edit);
  }

  async exportPeriod(period) {
    const content = await this.store.dispatch(readPeriodContent(period.id));
    expect(convertToModel(content)).toEqual(period.model);
  }

  async advanceTime(_period, durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  setClockBack() {
    jest.setSystemTime(Date.now() - 3_600_000);
  }

  setFailingSql(_period, pattern) {
    this.failingSql = pattern;
  }

  async enterBackground() {
    this.systemEvents.emitAppActivity(false);
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Writes work again, the app leaves the foreground, and the system kills it. */
  async restart() {
    this.failingSql = null;
    await this.enterBackground();
    this.stopAutosave();
    jest.clearAllTimers();
    await this.launch();
  }

  /** Open periods always match the model, and so does the database whenever "Saved" shows. */
  async checkInvariants() {
    const state = this.store.getState();
    for (const { id, model } of this.periods.filter(period =>
      selectPeriodContent(state, period.id),
    )) {
      expect(convertToModel(selectPeriodContent(state, id))).toEqual(model);
    }
    if (this.store.getSaveStatus() !== 'saved') {
      return;
    }
    for (const incidentId of this.incidentIds) {
      expect(await readStoredPeriods(this.repository, incidentId)).toEqual(
        this.getPeriods(incidentId).map(({ index, isCurrent, model }) => ({
          index,
          isCurrent,
          model,
        })),
      );
    }
  }

  /** A thunk may reject only because of an injected fault, and must then change nothing. */
  commitThunk(thunk, updateModel) {
    return this.store.dispatch(thunk).then(updateModel, error => {
      expect(error.message).toBe('disk I/O error');
    });
  }

  getPeriods(incidentId) {
    return this.periods.filter(period => period.incidentId === incidentId);
  }

  addPeriod(incidentId, id) {
    const index = (this.getPeriods(incidentId).at(-1)?.index ?? 0) + 1;
    this.periods.push({ id, incidentId, index, model: {} });
    this.setCurrentPeriod({ id, incidentId });
  }

  setCurrentPeriod({ id, incidentId }) {
    for (const period of this.getPeriods(incidentId)) {
      period.isCurrent = period.id === id;
    }
  }
}
