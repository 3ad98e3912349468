import { getAllRecords } from '../../src/domain/records/incidentData';
import { getIncidentAlerts } from '../../src/domain/records/incidentHeader';
import { selectDrawing } from '../../src/redux/worksheets/selectors';
import { flushChanges } from '../../src/redux/records/editThunks';
import { setStrokes, typeFieldText } from '../../src/redux/worksheets/thunks';
import { createScene } from './scene';

let scene;

function getOnlyRecord() {
  const records = getAllRecords(scene.data);
  expect(records).toHaveLength(1);
  return records[0];
}

function getHistory() {
  return getOnlyRecord().revisions.map(revision => revision.values.value);
}

beforeEach(async () => {
  scene = await createScene();
});

it('records one revision for each focus of an input, each the child of the one before', () => {
  scene.typeValues('CW-F', { 'sizeUp.address': '400 Elm' });
  scene.typeValues('CW-F', { 'sizeUp.address': '410 Elm' });

  const { revisions } = getOnlyRecord();

  expect(revisions.map(revision => revision.parentId)).toEqual([null, revisions[0].id]);
});

it('keeps a replaced time', () => {
  scene.typeValues('CW-F', { 'benchmarks.gasOff': '1306' });

  scene.typeValues('CW-F', { 'benchmarks.gasOff': '1316' });

  expect(getHistory()).toEqual(['2027-01-09T13:06:00.000-06:00', '2027-01-09T13:16:00.000-06:00']);
});

it('keeps a cleared count', () => {
  scene.typeValues('CW-F', { 'closeout.displaced': '1,200' });

  scene.typeValues('CW-F', { 'closeout.displaced': '' });

  expect(getHistory()).toEqual([1200, null]);
});

it('keeps a replaced choice', () => {
  scene.setValues('CW-F', { 'sizeUp.basement.yes': true });

  scene.setValues('CW-F', { 'sizeUp.basement.no': true });

  expect(getHistory()).toEqual([['sizeUp.basement.yes'], ['sizeUp.basement.no']]);
});

it.each(['Marisol Quintero', '867530911'])('does not store the erased text "%s"', async text => {
  scene.typeValues('CW-F', { 'closeout.releasedTo': text });

  scene.typeValues('CW-F', { 'closeout.releasedTo': '' });
  await scene.dispatch(flushChanges());

  expect(JSON.stringify(await scene.repository.readRecords([scene.periodId]))).not.toContain(text);
});

it.each([
  ['benchmarks.gasOff', 'approx 14:35'],
  ['assignments.1.crewCount', 'unk'],
])('keeps text that does not parse in %s', (fieldId, text) => {
  scene.typeValues('CW-F', { [fieldId]: text });

  expect(scene.getValues('CW-F')).toEqual({ [fieldId]: text });
});

it('resolves a typed time when typing moves to another box', () => {
  scene.dispatch(typeFieldText(scene.periodId, 'CW-F', 'benchmarks.gasOff', '1306'));

  scene.dispatch(typeFieldText(scene.periodId, 'CW-F', 'sizeUp.address', '4'));

  expect(scene.readBox('CW-F', 'benchmarks.gasOff').text).toBe('13:06');
});

describe('a table row', () => {
  beforeEach(() => scene.typeValues('CW-F', { 'eventLog.2.event': 'Roof sagging' }));

  it('keeps its id when its text is erased and retyped in one focus', () => {
    const { id } = getOnlyRecord();

    scene.dispatch(typeFieldText(scene.periodId, 'CW-F', 'eventLog.2.event', ''));
    scene.typeValues('CW-F', { 'eventLog.2.event': 'Roof down' });

    expect(getOnlyRecord()).toMatchObject({ id, position: 2, values: { event: 'Roof down' } });
  });

  it('gets a new id when it is cleared and filled later', () => {
    scene.typeValues('CW-F', { 'eventLog.2.event': '' });

    scene.typeValues('CW-F', { 'eventLog.2.event': 'Gas off' });

    expect(getAllRecords(scene.data).map(record => record.values)).toEqual([
      {},
      { event: 'Gas off' },
    ]);
  });
});

describe('strokes', () => {
  const [first, second, third] = ['a', 'b', 'c'].map(id => ({
    id,
    color: 'red',
    width: 2,
    points: [[0.5, 0.5]],
  }));

  function saveStrokes(strokes) {
    scene.dispatch(setStrokes(scene.periodId, 'CW-F', 'sketch.drawing', strokes));
    return scene.dispatch(flushChanges());
  }

  it('writes only the added stroke', async () => {
    await saveStrokes([first, second]);
    const saveRecords = jest.spyOn(scene.repository, 'saveRecords');

    await saveStrokes([first, second, third]);

    expect(saveRecords.mock.calls.map(([records]) => records.map(({ id }) => id))).toEqual([['c']]);
  });

  it('restores an erased stroke in its drawing order', async () => {
    await saveStrokes([first, second, third]);
    await saveStrokes([first, third]);

    await saveStrokes([first, second, third]);
    await scene.restart();

    const { strokes } = selectDrawing(
      scene.store.getState(),
      scene.periodId,
      'CW-F',
      'sketch.drawing',
    );
    expect(strokes).toEqual([first, second, third]);
  });
});

describe('Maydays', () => {
  beforeEach(() =>
    scene.typeValues('CW-F', { 'mayday.1.received': '1310', 'mayday.2.received': '1330' }),
  );

  it.each([
    ['the cleared time of one Mayday closes only that one', { 'mayday.1.cleared': '1340' }, 1],
    [
      'the cleared time in the All column closes those received before it',
      { 'maydayOutcome.cleared': '1320' },
      1,
    ],
    [
      'the cleared time in the All column can close every one',
      { 'maydayOutcome.cleared': '1340' },
      0,
    ],
    [
      'the cleared time in the All column closes none recorded later',
      { 'maydayOutcome.cleared': '1340', 'mayday.3.received': '1335' },
      1,
    ],
  ])('%s', (_description, values, expectedOpenCount) => {
    scene.typeValues('CW-F', values);

    expect(getIncidentAlerts(scene.data).openMaydayCount).toBe(expectedOpenCount);
  });
});
