import { startAutosave } from '../../../src/redux/autosave';
import { selectIncident, selectPeriods } from '../../../src/redux/incidents/selectors';
import {
  createIncident,
  deleteIncident,
  deletePeriod,
  startNextPeriod,
  switchPeriod,
} from '../../../src/redux/incidents/thunks';
import { openPeriod } from '../../../src/redux/records/loadThunks';
import { selectIncidentData } from '../../../src/redux/records/selectors';
import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { injectFaults } from '../../fakes/faultyConnection';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { launchStore, NIGHT_PERIOD } from '../../redux/support/storeFixture';
import { createFakeSystemEvents } from '../../support/fakeServices';
import {
  addPeriodToModel,
  applyEditToModel,
  convertToModel,
  createModel,
  deletePeriodFromModel,
  readStoredModel,
} from './contentModel';
import { createEditThunk } from './randomEdits';

/** The real store on SQLite, beside a model of it. Each command updates both. */
export class ModeledApp {
  failingSql = null;
  connection = injectFaults(openLibsqlConnection(), sql => this.failingSql?.test(sql));
  systemEvents = createFakeSystemEvents();
  /** Keyed by incident id. */
  models = new Map();
  commandCount = 0;

  async launch() {
    this.repository = await openSqliteRepository(this.connection);
    this.store = await launchStore({ repository: this.repository });
    this.stopAutosave = startAutosave(this.store, this.systemEvents);
  }

  runCommand({ name, periodSelector, argument }) {
    this.commandCount += 1;
    const periods = [...this.models.keys()].flatMap(id => selectPeriods(this.store.getState(), id));
    const period = periods[periodSelector % periods.length];
    return period ? this[name](period, argument) : this.createIncident();
  }

  async createIncident() {
    const incidentId = `incident-${this.commandCount}`;
    this.models.set(incidentId, createModel());
    const thunk = createIncident(incidentId, { name: 'Fire', number: null }, NIGHT_PERIOD);
    await this.commitThunk(thunk, () => addPeriodToModel(this.models.get(incidentId)));
  }

  async deleteIncident({ incidentId }) {
    await this.commitThunk(deleteIncident(incidentId), () =>
      this.models.set(incidentId, createModel()),
    );
  }

  async startNextPeriod({ incidentId }) {
    const thunk = startNextPeriod(incidentId, `period-${this.commandCount}`, NIGHT_PERIOD);
    await this.commitThunk(thunk, () => addPeriodToModel(this.models.get(incidentId)));
  }

  /** The open period is view state, whose failed write is not retried, so faults skip this. */
  async switchPeriod({ id, incidentId, index }) {
    if (!this.failingSql) {
      await this.store.dispatch(switchPeriod(id));
      this.models.get(incidentId).currentIndex = index;
    }
  }

  async deletePeriod({ id, incidentId, index }) {
    const model = this.models.get(incidentId);
    if (model.periods.length > 1) {
      await this.commitThunk(deletePeriod(id), () => deletePeriodFromModel(model, index));
    }
  }

  async saveEdit({ id, incidentId, index }, description) {
    await this.store.dispatch(openPeriod(id));
    this.store.dispatch(createEditThunk(id, description, this.commandCount));
    applyEditToModel(this.models.get(incidentId), index, description);
  }

  /** What the screens show matches the model, whether or not it could be saved. */
  async openAllPeriods({ incidentId }) {
    const { dispatch, getState } = this.store;
    const incident = selectIncident(getState(), incidentId);
    await Promise.all(incident.periods.map(period => dispatch(openPeriod(period.id))));
    expect(convertToModel(incident, selectIncidentData(getState(), incidentId))).toEqual(
      this.models.get(incidentId),
    );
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

  /** Whenever "Saved" shows, the database matches the model, and so do the list's alerts. */
  async checkInvariants() {
    if (this.store.getSaveStatus() !== 'saved') {
      return;
    }
    for (const [incidentId, model] of this.models) {
      expect(await readStoredModel(this.repository, incidentId)).toEqual(model);
    }
    for (const { id, alerts } of await this.repository.listIncidents()) {
      expect(alerts.missingUnits[0]?.missingCount ?? 0).toBe(this.models.get(id).missingCount);
    }
  }

  /** A thunk may reject only because of an injected fault, and must then change nothing. */
  commitThunk(thunk, updateModel) {
    return this.store.dispatch(thunk).then(updateModel, error => {
      expect(error.message).toBe('disk I/O error');
    });
  }
}
