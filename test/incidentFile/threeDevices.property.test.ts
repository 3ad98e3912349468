import fc from 'fast-check';
import { getAllRecords } from '../../src/domain/records/incidentData';
import { getOpenMaydays } from '../../src/domain/records/maydays';
import { getMissingUnits, getOpenShortfalls } from '../../src/domain/rollCall/missingMembers';
import { getPlacements } from '../../src/domain/roster/placements';
import { MS_PER_HOUR } from '../../src/domain/time/duration';
import { readPeriodContent } from '../../src/redux/records/loadThunks';
import { TEST_START_MS } from '../support/clock';
import { createDevices, exportText } from './support/devices';
import { RANDOM_EDITS } from './support/randomEdits';

jest.setTimeout(600_000);

const RUN_OPTIONS = {
  seed: 1,
  numRuns: Number(process.env.MERGE_RUN_COUNT ?? 20),
  endOnFailure: true,
};

const CLOCK_SKEWS_MS = [0, -26 * MS_PER_HOUR, 3 * MS_PER_HOUR];
const ALL_EDIT_NAMES = Object.keys(RANDOM_EDITS);
const ADDITIVE_EDIT_NAMES = ALL_EDIT_NAMES.filter(name => name !== 'deletePeriod');
const FREQUENT_STEP_NAMES = [
  'answerRollCall',
  'moveUnit',
  'exportFile',
  'importFile',
  'importFile',
];

const systemRandom = Math.random;
afterEach(() => (Math.random = systemRandom));

/** Ids come from Math.random and break ties, so a run repeats only if they are seeded too. */
function seedRandom(seed) {
  let state = seed;
  Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function generateRun(editNames) {
  const step = fc.record({
    name: fc.oneof(fc.constantFrom(...editNames), fc.constantFrom(...FREQUENT_STEP_NAMES)),
    deviceIndex: fc.nat(2),
    number: fc.nat(9999),
  });
  const steps = fc.array(step, { minLength: 70, maxLength: 70 });
  return fc.noBias(fc.record({ idSeed: fc.integer({ min: 1, max: 1e9 }), steps }));
}

function getAlertIds({ data }) {
  return [...getOpenShortfalls(data), ...getOpenMaydays(data)].map(alert => alert.id);
}

async function readVisibleState(device) {
  const { data } = device;
  return {
    periods: data.periods.map(({ index, start, end }) => ({ index, start, end })),
    contents: await Promise.all(
      data.periods.map(({ id }) => device.dispatch(readPeriodContent(id))),
    ),
    units: getPlacements(data).map(({ unit, area }) => [
      unit.name,
      unit.crewCount,
      unit.division,
      area,
    ]),
    missingUnits: getMissingUnits(data),
    recordCount: getAllRecords(data).filter(({ values }) => !values.stroke).length,
  };
}

class Simulation {
  devices = [];
  /** Every file that was sent. Any of them can arrive anywhere, late or twice. */
  files = [];
  /** The entries that no user has typed over, or rejected in an answer. */
  tokens = new Set();
  /** The shortfalls and Maydays that a user has seen and closed, on any device. */
  closedAlertIds = new Set();

  async exportFile(device) {
    this.files.push({ text: await exportText(device.store), alertIds: getAlertIds(device) });
    return this.files.at(-1);
  }

  pickAnswer({ options }) {
    const chosen = options[Math.floor(Math.random() * options.length)];
    const rejectedTokens = options
      .flatMap(option => option.label.split(' / '))
      .filter(token => chosen.answer !== 'both' && !chosen.label.includes(token));
    rejectedTokens.forEach(token => this.tokens.delete(token));
    return chosen.answer;
  }

  /** Answers at random, and checks that no alert of either side is hidden. */
  async importFile(device, file) {
    const alertIds = [...getAlertIds(device), ...file.alertIds];
    await device.mergeText(file.text, question => this.pickAnswer(question));

    const expectedIds = alertIds.filter(id => !this.closedAlertIds.has(id));
    expect(getAlertIds(device)).toEqual(expect.arrayContaining(expectedIds));
  }

  async runStep({ name, deviceIndex, number }, stepIndex) {
    const device = this.devices[deviceIndex];
    jest.setSystemTime(TEST_START_MS + CLOCK_SKEWS_MS[deviceIndex] + stepIndex * 60_000);
    if (name === 'exportFile' || (name === 'importFile' && this.files.length === 0)) {
      await this.exportFile(device);
    } else if (name === 'importFile') {
      await this.importFile(device, this.files.at(-1 - (number % Math.min(this.files.length, 4))));
    } else {
      const alertIds = getAlertIds(device);
      await RANDOM_EDITS[name](device, {
        number,
        token: `token${stepIndex}x`,
        tokens: this.tokens,
      });
      const closedIds = alertIds.filter(id => !getAlertIds(device).includes(id));
      closedIds.forEach(id => this.closedAlertIds.add(id));
    }
  }

  /** Passes a file around the ring until each device has the work of all. */
  async exchangeAll() {
    for (const senderIndex of [0, 1, 2, 0]) {
      const file = await this.exportFile(this.devices[senderIndex]);
      await this.importFile(this.devices[(senderIndex + 1) % 3], file);
    }
  }
}

function checkRuns(editNames, checkSimulation) {
  const property = fc.asyncProperty(generateRun(editNames), async ({ idSeed, steps }) => {
    seedRandom(idSeed);
    const simulation = new Simulation();
    simulation.devices = await createDevices(scene => {
      scene.addUnits({ E4: 4, L7: 3 });
      scene.startRound();
    }, 3);
    for (const [stepIndex, step] of steps.entries()) {
      await simulation.runStep(step, stepIndex);
    }
    await simulation.exchangeAll();
    await checkSimulation(simulation);
  });
  return fc.assert(property, { ...RUN_OPTIONS, includeErrorInReport: true });
}

it('converges on three devices', () =>
  checkRuns(ADDITIVE_EDIT_NAMES, async ({ devices }) => {
    const [first, second, third] = await Promise.all(devices.map(readVisibleState));

    expect(second).toEqual(first);
    expect(third).toEqual(first);
  }));

it('loses no entry on any device', () =>
  checkRuns(ADDITIVE_EDIT_NAMES, async ({ devices, tokens }) => {
    for (const device of devices) {
      const visibleText = JSON.stringify(await readVisibleState(device));

      expect([...tokens].filter(token => !visibleText.includes(token))).toEqual([]);
    }
  }));

it('is not changed by importing any earlier file again', () =>
  checkRuns(ADDITIVE_EDIT_NAMES, async ({ devices, files }) => {
    for (const { text } of files) {
      const { changes, questions } = await devices[0].mergeText(text);

      expect({ changes, questions }).toEqual({ changes: null, questions: [] });
    }
  }));

it('shows every unclosed alert on every device although periods are deleted', () =>
  checkRuns([...ALL_EDIT_NAMES, 'startNextPeriod', 'deletePeriod'], simulation => {
    const { devices, files, closedAlertIds } = simulation;
    // The last file reaches only one device.
    const sentIds = files.slice(0, -1).flatMap(file => file.alertIds);
    const expectedIds = sentIds.filter(id => !closedAlertIds.has(id));

    for (const device of devices) {
      expect(getAlertIds(device)).toEqual(expect.arrayContaining(expectedIds));
    }
  }));
