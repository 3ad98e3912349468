import { addLogEntry, getChecklistRun } from '../../../src/domain/records/checklistRecords';
import { moveUnit } from '../../../src/domain/roster/moves';
import { exportIncidentFile } from '../../../src/redux/incidentFile/exportThunks';
import { importFile, openFile, planImport } from '../../../src/redux/incidentFile/importThunks';
import { selectLatestPeriod } from '../../../src/redux/incidents/selectors';
import { deletePeriod, startNextPeriod } from '../../../src/redux/incidents/thunks';
import { openPeriod } from '../../../src/redux/records/loadThunks';
import { createId } from '../../../src/domain/utils/id';
import { createScene, Scene } from '../../records/scene';
import { launchStore, NIGHT_PERIOD } from '../../redux/support/storeFixture';
import { advanceTimersAutomatically } from '../../support/clock';
import { createFakeIncomingFile } from '../../support/fakeServices';

// Reading and importing yield through timers.
beforeAll(advanceTimersAutomatically);

export const MONITOR = { signal: new AbortController().signal, onProgress: () => {} };

export function openText(store, text) {
  return store.dispatch(openFile(createFakeIncomingFile(text), MONITOR));
}

export async function importText(store, text) {
  await store.dispatch(importFile(await openText(store, text), MONITOR));
}

export async function exportText(store, incidentId = 'fire') {
  return (await store.dispatch(exportIncidentFile(incidentId))).text;
}

/** A Scene that exchanges its incident with others. */
class Device extends Scene {
  async openLatestPeriod() {
    this.periodId = selectLatestPeriod(this.store.getState(), 'fire').id;
    await this.dispatch(openPeriod(this.periodId));
  }

  async startNextPeriod() {
    await this.dispatch(startNextPeriod('fire', createId(), NIGHT_PERIOD));
    await this.openLatestPeriod();
  }

  async deletePeriod(periodId = this.periodId) {
    await this.dispatch(deletePeriod(periodId));
    await this.openLatestPeriod();
  }

  /** `getAnswer` receives each question; undefined keeps its default. Resolves with the plan. */
  async mergeText(text, getAnswer = _question => undefined) {
    const file = await openText(this.store, text);
    let [plan] = file.plans;
    const answers = {};
    for (let question; (question = plan.questions.find(({ id }) => !(id in answers)));) {
      answers[question.id] = getAnswer(question);
      plan = planImport(this.store.getState(), plan, answers);
    }
    await this.dispatch(importFile({ ...file, plans: [plan] }, MONITOR));
    await this.openLatestPeriod();
    return plan;
  }

  /** Gives `answer` to each question that offers it. */
  async mergeFrom(sender, answer?) {
    return this.mergeText(await exportText(sender.store), () => answer);
  }

  moveUnit(name, destination) {
    const move = { unitId: this.getUnit(name).id, destination };
    this.saveEdit((edit, periodId) => moveUnit(edit, { periodId, templateCode: 'CW-F' }, move));
  }

  addLogLine(text) {
    const entry = { taskId: null, action: 'note', text };
    this.saveEdit((edit, periodId) => addLogEntry(edit, { periodId, role: 'IC' }, entry));
  }

  getLogLines() {
    const run = getChecklistRun(this.data, { periodId: this.periodId, role: 'IC' });
    return run.log.map(entry => entry.text);
  }
}

export async function createDevice(text) {
  const device = new Device();
  device.store = await launchStore({ repository: device.repository });
  await device.mergeText(text);
  device.firstPeriodId = device.data.periods[0].id;
  return device;
}

/** Returns devices that each start from the file of a scene that `prepareScene` has filled. */
export async function createDevices(prepareScene = _scene => {}, deviceCount = 2) {
  const scene = await createScene();
  await prepareScene(scene);
  const text = await exportText(scene.store);
  const devices = [];
  while (devices.length < deviceCount) {
    devices.push(await createDevice(text));
  }
  return devices;
}
