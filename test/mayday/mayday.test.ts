import { getAttachedTables } from '../../src/domain/board/attachedTables';
import { getTableRowFields } from '../../src/domain/fields/templateFields';
import { strikeOutTime } from '../../src/domain/records/corrections';
import {
  findMayday,
  getMaydayTitle,
  getOpenMaydays,
  MAYDAY_ACTION_LABELS,
  MAYDAY_OUTCOME_LABELS,
  setMaydayUnit,
  stampMayday,
  updateMayday,
} from '../../src/domain/records/maydays';
import { formatTimer } from '../../src/domain/time/duration';
import { describeSensitiveContent } from '../../src/export/formSelection';
import { updateIncident } from '../../src/redux/incidents/thunks';
import { addMayday, findOrAddMayday } from '../../src/redux/mayday/thunks';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import { createScene, setClock } from '../records/scene';
import { launchStore } from '../redux/support/storeFixture';

let scene;

beforeEach(async () => {
  scene = await createScene();
});

const declareMayday = () => scene.dispatch(addMayday('fire'));
const getOpenTitles = () => getOpenMaydays(scene.data).map(getMaydayTitle);
const getBoxText = fieldId => scene.readBox('CW-F', fieldId).text;

function stampAt(time, maydayId, valueKey) {
  setClock(time);
  scene.saveEdit(edit => stampMayday(edit, maydayId, valueKey));
}

function chooseUnit(maydayId, unitName) {
  scene.saveEdit(edit => setMaydayUnit(edit, maydayId, scene.getUnit(unitName)));
}

function strikeOutMayday(maydayId) {
  const recordKey = findMayday(scene.data, maydayId);
  scene.saveEdit(edit => strikeOutTime(edit, { recordKey, valueKey: 'received' }));
}

describe('findOrAddMayday', () => {
  const tapMayday = () => scene.dispatch(findOrAddMayday('fire'));

  it('writes to CW-F when the incident has no kind', async () => {
    await tapMayday();

    expect(getBoxText('mayday.1.received')).toBe('14:00');
  });

  it("writes to the command worksheet of the incident's kind", async () => {
    await scene.dispatch(updateIncident('fire', { kind: 'hazmat' }));

    await tapMayday();

    expect(Object.keys(scene.getValues('CW-H'))).toEqual(['mayday.1.received']);
  });

  it('writes to the latest period', async () => {
    await scene.startNextPeriod();

    await tapMayday();

    expect(getOpenMaydays(scene.data)).toMatchObject([{ periodId: 'op-2' }]);
  });

  it('returns the latest open Mayday', async () => {
    declareMayday();
    const secondId = declareMayday();

    expect(await tapMayday()).toBe(secondId);
  });

  it('adds the next Mayday once the first is cleared', async () => {
    stampAt('14:10', declareMayday(), 'cleared');

    await tapMayday();

    expect(getOpenTitles()).toEqual(['Mayday 2']);
  });

  it('uses the time of the call when the records are not loaded', async () => {
    scene.store = await launchStore({ repository: scene.repository });

    const result = tapMayday();
    setClock('14:05');
    await result;

    expect(getBoxText('mayday.1.received')).toBe('14:00');
  });

  it('adds one Mayday for two calls while the records load', async () => {
    scene.store = await launchStore({ repository: scene.repository });

    await Promise.all([tapMayday(), tapMayday()]);

    expect(getOpenTitles()).toEqual(['Mayday 1']);
  });
});

describe('two overlapping Maydays', () => {
  it('keep separate times', () => {
    const [firstId, secondId] = [declareMayday(), declareMayday()];

    stampAt('14:02', firstId, 'ricDeployed');
    stampAt('14:06', secondId, 'ricDeployed');

    expect([1, 2].map(row => getBoxText(`mayday.${row}.ricDeployed`))).toEqual(['14:02', '14:06']);
  });

  it('are cleared separately', () => {
    const firstId = declareMayday();
    declareMayday();

    stampAt('14:10', firstId, 'cleared');

    expect(getOpenTitles()).toEqual(['Mayday 2']);
  });

  it('keep distinct numbers across Next OP', async () => {
    const firstId = declareMayday();
    await scene.startNextPeriod();

    declareMayday();
    stampAt('20:05', firstId, 'located');

    expect(getOpenTitles()).toEqual(['Mayday 1', 'Mayday 2']);
  });

  it('keep distinct numbers across a change of kind', async () => {
    declareMayday();
    await scene.dispatch(updateIncident('fire', { kind: 'police' }));

    declareMayday();

    expect(getOpenTitles()).toEqual(['Mayday 1', 'Mayday 2']);
  });
});

describe('stampMayday', () => {
  it('never overwrites a time', () => {
    const maydayId = declareMayday();
    stampAt('14:01', maydayId, 'acknowledged');

    stampAt('14:09', maydayId, 'acknowledged');

    expect(getBoxText('mayday.1.acknowledged')).toBe('14:01');
  });

  it('leaves the form of an earlier period unchanged', async () => {
    const maydayId = declareMayday();
    const expectedValues = scene.getValues('CW-F');
    await scene.startNextPeriod();

    stampAt('20:05', maydayId, 'cleared');

    expect(scene.getValues('CW-F', scene.firstPeriodId)).toEqual(expectedValues);
  });

  it('uses the next row when the later period has filled its position', async () => {
    const maydayId = declareMayday();
    await scene.startNextPeriod();
    scene.typeValues('CW-F', { 'mayday.1.name': 'Diaz' });

    stampAt('20:05', maydayId, 'located');

    expect([1, 2].map(row => getBoxText(`mayday.${row}.located`))).toEqual(['', '20:05']);
  });

  it('has a tile for each action and outcome that CW-F prints', () => {
    const columnIds = getTableRowFields(getWorksheetTemplate('CW-F'), 'mayday', 1)
      .filter(field => field.printedSection)
      .map(field => field.id.split('.')[2]);

    const tileKeys = Object.keys({ ...MAYDAY_ACTION_LABELS, ...MAYDAY_OUTCOME_LABELS });

    expect([...tileKeys, 'cleared'].sort()).toEqual(columnIds.sort());
  });
});

describe('setMaydayUnit', () => {
  beforeEach(() =>
    scene.typeValues('CW-F', {
      'assignments.1.unit': 'Ladder 7',
      'assignments.1.division': 'Division 2',
      'assignments.1.task': 'Search',
      'assignments.2.unit': 'Engine 4',
      'assignments.2.division': 'Roof',
    }),
  );

  it("fills in the unit's assignment", () => {
    chooseUnit(declareMayday(), 'Ladder 7');

    expect(getBoxText('mayday.1.assignment')).toBe('Division 2, Search');
  });

  it('fills in an assignment that has ended', () => {
    scene.typeValues('CW-F', { 'assignments.2.out': '1355' });

    chooseUnit(declareMayday(), 'Engine 4');

    expect(getBoxText('mayday.1.assignment')).toBe('Roof');
  });

  it('replaces the assignment of a unit that was chosen in error', () => {
    const maydayId = declareMayday();
    chooseUnit(maydayId, 'Ladder 7');

    chooseUnit(maydayId, 'Engine 4');

    expect(getBoxText('mayday.1.assignment')).toBe('Roof');
  });

  it('keeps an assignment that the user typed', () => {
    const maydayId = declareMayday();
    scene.saveEdit(edit => updateMayday(edit, maydayId, { assignment: 'Basement' }));

    chooseUnit(maydayId, 'Ladder 7');

    expect(getBoxText('mayday.1.assignment')).toBe('Basement');
  });
});

describe('a Mayday declared by mistake', () => {
  it('prints its mark before the text of its Problem box', () => {
    const maydayId = declareMayday();
    scene.typeValues('CW-F', { 'mayday.1.problem': 'Open mic' });
    setClock('14:01');

    strikeOutMayday(maydayId);

    expect(getBoxText('mayday.1.problem')).toBe('DECLARED BY MISTAKE, struck out 14:01. Open mic');
  });

  it('prints its mark in an attached table', async () => {
    await scene.dispatch(updateIncident('fire', { kind: 'hazmat' }));
    strikeOutMayday(declareMayday());

    const [period] = scene.data.periods;
    const [table] = getAttachedTables(
      'CW-H',
      scene.getValues('CW-H'),
      period,
      getWorksheetTemplate,
    );

    expect(table.rows[0]).toContain('DECLARED BY MISTAKE, struck out 14:00.');
  });

  it('keeps its number', () => {
    strikeOutMayday(declareMayday());

    declareMayday();

    expect(getOpenTitles()).toEqual(['Mayday 2']);
  });

  it('leaves no mark once its boxes are cleared', () => {
    strikeOutMayday(declareMayday());

    scene.setValues('CW-F', { 'mayday.1.received': '' });

    expect(scene.getValues('CW-F')).toEqual({});
  });
});

it('marks any command worksheet with a Mayday as sensitive', () => {
  const values = { 'mayday.1.name': 'Diaz' };

  expect(describeSensitiveContent({ code: 'CW-M', values })).toBe(
    'patient details and Mayday details',
  );
});

it.each([
  [-5000, '0:00'],
  [222_900, '3:42'],
  [3_723_000, '1:02:03'],
])('formats a timer of %i ms as %s', (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});
