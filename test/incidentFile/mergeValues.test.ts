import { findRecord } from '../../src/domain/records/incidentData';
import { selectIncident } from '../../src/redux/incidents/selectors';
import { updateIncident, updatePeriod } from '../../src/redux/incidents/thunks';
import { selectDrawing } from '../../src/redux/worksheets/selectors';
import { setStrokes } from '../../src/redux/worksheets/thunks';
import { setClock } from '../records/scene';
import { createDevices, exportText, openText } from './support/devices';

const STAGING = 'organization.stagingLocation';
const GAS_OFF = 'benchmarks.gasOff';

async function createConflict(localValues, remoteValues, sharedValues = {}) {
  const [local, remote] = await createDevices(scene => scene.setValues('CW-F', sharedValues));
  local.setValues('CW-F', localValues);
  remote.setValues('CW-F', remoteValues);
  return [local, remote];
}

describe('work on one side', () => {
  it('merges without a question', async () => {
    const [local, remote] = await createConflict({ 'sizeUp.wind': 'NW' }, { [STAGING]: 'Dock' });

    const { questions } = await local.mergeFrom(remote);

    expect(questions).toEqual([]);
    expect(local.getValues('CW-F')).toEqual({ 'sizeUp.wind': 'NW', [STAGING]: 'Dock' });
  });

  it('is applied although its clock is a day behind', async () => {
    const [local, remote] = await createConflict({}, {}, { [STAGING]: 'Dock' });
    setClock('2027-01-08T14:00:00-06:00');
    remote.setValues('CW-F', { [STAGING]: 'School' });

    await local.mergeFrom(remote);

    expect(local.getValues('CW-F')[STAGING]).toBe('School');
  });

  it('includes clearing a value', async () => {
    const [local, remote] = await createConflict({}, { [STAGING]: '' }, { [STAGING]: 'Dock' });

    await local.mergeFrom(remote);

    expect(local.getValues('CW-F')).toEqual({});
  });

  it('persists across a restart', async () => {
    const [local, remote] = await createConflict({}, { [STAGING]: 'Dock' });
    await local.mergeFrom(remote);

    await local.restart();

    expect(local.getValues('CW-F')[STAGING]).toBe('Dock');
  });
});

describe('a value changed on both sides', () => {
  it.each([
    [
      { [STAGING]: 'Dock' },
      { [STAGING]: 'School' },
      'Staging location',
      ['Dock', 'School', 'Keep both'],
    ],
    [{ [GAS_OFF]: '1350' }, { [GAS_OFF]: '1355' }, 'Gas off', ['13:50', '13:55']],
    [{ 'sizeUp.basement.yes': true }, { 'sizeUp.basement.no': true }, 'Basement', ['Yes', 'No']],
  ])('formats the question for %j', async (localValues, remoteValues, name, labels) => {
    const [local, remote] = await createConflict(localValues, remoteValues);

    const { questions } = await local.mergeFrom(remote);

    expect(questions).toMatchObject([
      { title: `OP 1 · CW-F · ${name}`, options: labels.map(label => ({ label })) },
    ]);
  });

  it('keeps both texts by default', async () => {
    const [local, remote] = await createConflict({ [STAGING]: 'Dock' }, { [STAGING]: 'School' });

    await local.mergeFrom(remote);

    expect(local.getValues('CW-F')[STAGING].split(' / ').sort()).toEqual(['Dock', 'School']);
  });

  it('asks nothing when the values are equal', async () => {
    const [local, remote] = await createConflict({ [STAGING]: 'Dock' }, { [STAGING]: 'Dock' });

    expect((await local.mergeFrom(remote)).questions).toEqual([]);
  });

  it('keeps a rejected time in the revisions', async () => {
    const [local, remote] = await createConflict({ [GAS_OFF]: '1350' }, { [GAS_OFF]: '1355' });

    await local.mergeFrom(remote, 'remote');

    const key = { periodId: local.periodId, collection: 'CW-F/fields', id: GAS_OFF };
    const { values, revisions } = findRecord(local.data, key);
    expect(values.value).toContain('13:55');
    expect(revisions.map(revision => revision.values.value).join()).toContain('13:50');
  });

  it('omits rejected text from the next export', async () => {
    const [local, remote] = await createConflict({ [STAGING]: 'Dock' }, { [STAGING]: 'School' });

    await local.mergeFrom(remote, 'local');

    expect(await exportText(local.store)).not.toContain('School');
  });

  it('gives the answer to the other side without a second question', async () => {
    const [local, remote] = await createConflict({ [STAGING]: 'Dock' }, { [STAGING]: 'School' });
    await local.mergeFrom(remote, 'local');

    const { questions } = await remote.mergeFrom(local);

    expect(questions).toEqual([]);
    expect(remote.getValues('CW-F')[STAGING]).toBe('Dock');
  });

  it('asks about the incident name', async () => {
    const [local, remote] = await createDevices();
    await local.dispatch(updateIncident('fire', { name: 'Dock Fire' }));
    await remote.dispatch(updateIncident('fire', { name: 'Pier Fire', number: '27-1' }));

    await local.mergeFrom(remote, 'local');

    const incident = selectIncident(local.store.getState(), 'fire');
    expect(incident).toMatchObject({ name: 'Dock Fire', number: '27-1' });
  });

  it("never combines one side's start with an earlier end of the other", async () => {
    const [local, remote] = await createDevices();
    const [period] = local.data.periods;
    const [start, end] = ['2027-01-09T15:00:00.000-06:00', '2027-01-09T12:00:00.000-06:00'];
    await local.dispatch(updatePeriod(period.id, { ...period, start }));
    await remote.dispatch(updatePeriod(period.id, { ...period, end }));

    await local.mergeFrom(remote, 'remote');

    expect(local.data.periods[0]).toMatchObject({ start: period.start, end });
  });
});

describe('additions on both sides', () => {
  it('keeps every row, each at its own position', async () => {
    const [local, remote] = await createConflict(
      { 'search.1.area': 'Attic', 'search.2.area': 'Basement' },
      { 'search.1.area': 'Garage' },
    );

    await local.mergeFrom(remote);

    const areas = [1, 2, 3].map(position => local.getValues('CW-F')[`search.${position}.area`]);
    expect(areas.sort()).toEqual(['Attic', 'Basement', 'Garage']);
  });

  it('reports a table that would exceed the row limit', async () => {
    const [local, remote] = await createConflict(
      { 'search.500.area': 'A' },
      { 'search.500.area': 'B' },
    );

    const { plans } = await openText(local.store, await exportText(remote.store));

    expect(plans[0].exceedsRowLimit).toBe(true);
  });

  it('keeps every log line', async () => {
    const [local, remote] = await createDevices();
    local.addLogLine('Gas off');
    remote.addLogLine('Wall bulging');

    await local.mergeFrom(remote);

    expect(local.getLogLines().sort()).toEqual(['Gas off', 'Wall bulging']);
  });

  it('keeps every stroke', async () => {
    const [local, remote] = await createDevices();
    for (const [id, device] of Object.entries({ local, remote })) {
      const stroke = { id, color: 'red', width: 2, points: [[0.5, 0.5]] };
      device.dispatch(setStrokes(device.periodId, 'CW-F', 'sketch.drawing', [stroke]));
    }

    await local.mergeFrom(remote);

    const drawing = selectDrawing(local.store.getState(), local.periodId, 'CW-F', 'sketch.drawing');
    expect(drawing.strokes.map(stroke => stroke.id)).toEqual(['local', 'remote']);
  });

  it('pairs periods by number', async () => {
    const [local, remote] = await createDevices();
    await local.startNextPeriod();
    await remote.startNextPeriod();
    remote.setValues('CW-F', { [STAGING]: 'Dock' });

    await local.mergeFrom(remote);

    expect(local.data.periods).toHaveLength(2);
    expect(local.getValues('CW-F')[STAGING]).toBe('Dock');
  });
});

describe('a file with nothing new', () => {
  it('changes nothing the second time', async () => {
    const [local, remote] = await createConflict(
      { [STAGING]: 'Dock', 'search.1.area': 'Attic' },
      { [STAGING]: 'School', 'search.1.area': 'Garage' },
    );
    await local.mergeFrom(remote);

    expect(await local.mergeFrom(remote)).toMatchObject({ changes: null, questions: [] });
  });

  it('does not restore a value that was cleared after it was made', async () => {
    const [local, remote] = await createConflict({ [STAGING]: '' }, {}, { [STAGING]: 'Dock' });

    expect(await local.mergeFrom(remote)).toMatchObject({ changes: null, questions: [] });
  });
});
