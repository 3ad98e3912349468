import fc from 'fast-check';
import { IncidentFileError } from '../../src/domain/incidentFile/incidentFile';
import { readIncidentFile } from '../../src/domain/incidentFile/readFile';
import { getMemberGroups } from '../../src/domain/rollCall/memberGroups';
import { getRounds } from '../../src/domain/rollCall/rounds';
import { getPlacements } from '../../src/domain/roster/placements';
import { layoutForm } from '../../src/export/pdf/layout/layoutForm';
import { selectIncidentSummaries } from '../../src/redux/incidents/selectors';
import { loadIncidentData } from '../../src/redux/records/loadThunks';
import { callPar } from '../../src/redux/rollCall/thunks';
import { readEntryDocuments } from '../../src/redux/search/thunks';
import { readIncidentPackage } from '../../src/redux/share/thunks';
import { selectTimeline } from '../../src/redux/timeline/selectors';
import { createMemoryRepository } from '../fakes/memoryRepository';
import { launchStore } from '../redux/support/storeFixture';
import { exportText, importText } from './support/devices';
import { SAMPLE_TEXT } from './support/sampleFile';

jest.setTimeout(600_000);

const RUN_OPTIONS = {
  seed: 1,
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 300),
  endOnFailure: true,
  includeErrorInReport: true,
  unbiased: true,
};

/** Returns the container and key of every value beneath `container`. */
function listSlots(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    { container, key },
    ...(typeof value === 'object' && value !== null ? listSlots(value) : []),
  ]);
}

const SAMPLE_SLOTS = listSlots(JSON.parse(SAMPLE_TEXT));
const EDGE_VALUES = [
  null,
  true,
  false,
  0,
  -1,
  1.5,
  501,
  1e300,
  '',
  'x',
  '__proto__',
  'toString',
  [],
  ['x'],
  {},
];

/** A value or key from elsewhere in the file often passes validation, and so gets imported. */
const mutation = fc.record({
  slotIndex: fc.nat(SAMPLE_SLOTS.length - 1),
  type: fc.constantFrom('replace', 'replace', 'delete', 'rename'),
  value: fc.oneof(
    fc.constantFrom(...EDGE_VALUES),
    fc.constantFrom(...SAMPLE_SLOTS.map(({ container, key }) => container[key])),
  ),
  newKey: fc.constantFrom(...new Set(SAMPLE_SLOTS.map(({ key }) => key))),
});

function applyMutations(text, mutations) {
  const root = JSON.parse(text);
  const slots = listSlots(root);
  for (const { slotIndex, type, value, newKey } of mutations) {
    const { container, key } = slots[slotIndex];
    if (type === 'replace') {
      container[key] = value;
    } else if (Array.isArray(container)) {
      container.splice(Number(key), 1);
    } else {
      Object.assign(container, type === 'rename' && { [newKey]: container[key] });
      delete container[key];
    }
  }
  return JSON.stringify(root);
}

function generateMutatedText(text) {
  return fc.array(mutation, { minLength: 1, maxLength: 2 }).map(list => applyMutations(text, list));
}

/** Computes what the screens and exports do, calls a PAR, and reads the incident's own file. */
async function exerciseIncident(store, { id, latestPeriod, createdAt }) {
  const data = await store.dispatch(loadIncidentData(id));
  getPlacements(data);
  getRounds(data).forEach(round => getMemberGroups(data, round));
  selectTimeline(store.getState(), id);
  await store.dispatch(readEntryDocuments(id));
  const { forms } = await store.dispatch(readIncidentPackage(id));
  forms.forEach(form => layoutForm(form, createdAt));
  store.dispatch(callPar(latestPeriod.id, 'Interval'));
  await readIncidentFile(await exportText(store, id));
}

/** Resolves with the distinct outcomes. Any error but a refusal of the file fails the test. */
async function collectOutcomes(textArbitrary, storedText?) {
  const outcomes = new Set();
  const property = fc.asyncProperty(textArbitrary, async text => {
    const store = await launchStore({ repository: createMemoryRepository() });
    await (storedText && importText(store, storedText));
    const error = await importText(store, text).catch(caughtError => caughtError);
    if (error && !(error instanceof IncidentFileError)) {
      throw error;
    }
    outcomes.add(error ? 'refused' : 'imported');
    for (const incident of error ? [] : selectIncidentSummaries(store.getState())) {
      await exerciseIncident(store, incident);
    }
  });
  await fc.assert(property, RUN_OPTIONS);
  return [...outcomes].sort();
}

it('imports or refuses a file with altered values', async () => {
  expect(await collectOutcomes(generateMutatedText(SAMPLE_TEXT))).toEqual(['imported', 'refused']);
});

it('merges or refuses an altered file whose every revision is new', async () => {
  const concurrentText = JSON.stringify(JSON.parse(SAMPLE_TEXT), (_key, value) =>
    value?.recordedAt ? { ...value, id: `${value.id}-b` } : value,
  );

  const outcomes = await collectOutcomes(generateMutatedText(concurrentText), SAMPLE_TEXT);

  expect(outcomes).toEqual(['imported', 'refused']);
});

it('imports or refuses a file with altered characters', async () => {
  const alteredText = fc
    .tuple(fc.nat(SAMPLE_TEXT.length), fc.string({ maxLength: 2 }))
    .map(([index, text]) => SAMPLE_TEXT.slice(0, index) + text + SAMPLE_TEXT.slice(index + 1));

  expect(await collectOutcomes(alteredText)).toEqual(['imported', 'refused']);
});
