import { MAX_FILE_BYTE_COUNT } from '../../src/domain/incidentFile/incidentFile';
import { readIncidentFile } from '../../src/domain/incidentFile/readFile';
import { openFile } from '../../src/redux/incidentFile/importThunks';
import { createMemoryRepository } from '../fakes/memoryRepository';
import { launchStore } from '../redux/support/storeFixture';
import { createFakeIncomingFile } from '../support/fakeServices';
import { MONITOR, openText } from './support/devices';
import { editSample, SAMPLE_TEXT } from './support/sampleFile';

const createStore = () => launchStore({ repository: createMemoryRepository() });

it('reads a file that was re-saved with a byte-order mark, indentation and CRLF', async () => {
  const store = await createStore();
  const text = `\uFEFF${JSON.stringify(JSON.parse(SAMPLE_TEXT), null, 2).replace(/\n/g, '\r\n')}`;

  expect(await openText(store, text)).toEqual(await openText(store, SAMPLE_TEXT));
});

it('does not count brackets inside text as nesting', async () => {
  const name = `\\"${'['.repeat(50)}\\`;

  const { snapshots } = await readIncidentFile(
    editSample(({ incident }) => (incident.name = name)),
  );

  expect(snapshots[0].incident.name).toBe(name);
});

it('drops the path of a cached image', async () => {
  const text = editSample(({ findRecord }) =>
    Object.assign(findRecord('CW-F/search'), {
      collection: 'CW-F/sketchImages',
      values: { path: '../outside.png' },
    }),
  );

  expect(JSON.stringify(await readIncidentFile(text))).not.toContain('outside.png');
});

it.each([
  ['an empty file', '', 'truncated'],
  ['a PDF', '%PDF-1.7', 'foreign'],
  ['other JSON', '{"format":"geojson"}', 'foreign'],
  ['a newer version', editSample(({ root }) => (root.version = 2)), 'newer'],
  ['deep nesting', `{"format":"tailboard","a":${'['.repeat(100_000)}`, 'tooDeep'],
  ['a missing comma', SAMPLE_TEXT.replace(',', ' '), 'invalid'],
  ['a __proto__ key', SAMPLE_TEXT.replace('"area":', '"__proto__":'), 'invalid'],
])('refuses %s', async (_name, text, reason) => {
  await expect(readIncidentFile(text)).rejects.toMatchObject({ reason });
});

it('refuses a file as truncated wherever it is cut after its signature', async () => {
  const reasons = new Set();

  for (let length = 21; length < SAMPLE_TEXT.trimEnd().length; length += 37) {
    reasons.add(await readIncidentFile(SAMPLE_TEXT.slice(0, length)).catch(error => error.reason));
  }

  expect([...reasons]).toEqual(['truncated']);
});

it.each([
  ['a path as an incident id', ({ incident }) => (incident.id = '../exports')],
  ['a path as a period id', ({ incident }) => (incident.periods[0].id = 'a/b')],
  ['an inherited name as an id', ({ incident }) => (incident.id = 'constructor')],
  ['an incident without a period', ({ incident }) => (incident.periods = [])],
  ['two periods with one number', ({ incident }) => (incident.periods[1].index = 1)],
  ['a member of no unit', ({ findRecord }) => (findRecord('PAR/rounds').values['x.name'] = 'E9')],
  [
    'a stroke without points',
    ({ findRecord }) => (findRecord('CW-F/strokes').values.stroke.points = []),
  ],
  ['a log entry without a time', ({ findRecord }) => delete findRecord('IC/log').values.at],
])('refuses %s as invalid', async (_name, editRoot) => {
  await expect(readIncidentFile(editSample(editRoot))).rejects.toMatchObject({ reason: 'invalid' });
});

it('refuses and discards an oversized file without reading it', async () => {
  const file = { ...createFakeIncomingFile(''), byteCount: MAX_FILE_BYTE_COUNT + 1 };

  const result = (await createStore()).dispatch(openFile(file, MONITOR));

  await expect(result).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
  expect(file.discard).toHaveBeenCalled();
});
