import { copySections, getCopyableSections, undoCopy } from '../../src/domain/records/copyForward';
import { strikeOutTime } from '../../src/domain/records/corrections';
import { getPeriodRecords } from '../../src/domain/records/incidentData';
import { selectDrawing, selectFieldValues } from '../../src/redux/worksheets/selectors';
import { saveEdit } from '../../src/redux/records/editThunks';
import { selectIncidentData } from '../../src/redux/records/selectors';
import { setFieldValues, setStrokes } from '../../src/redux/worksheets/thunks';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import { createPeriodsFixture } from '../redux/copyForward/periodsFixture';
import { createRows } from '../domain/formulas/readFormula';
import { createTime } from '../support/clock';

const TIME = createTime('09:00');
const ADDRESS = { 'sizeUp.address': '410 Dock Street' };
const EVACUATION = {
  'protectiveActions.evacuate': true,
  'protectiveActions.evacuationArea': 'East of the yard',
  'protectiveActions.evacuationOrdered': TIME,
};
const LIFTED = { 'protectiveActions.evacuationLifted': createTime('11:00') };

/** The returned functions act on the last period of `periodValues`. */
async function createCopyFixture(code, periodValues) {
  const fixture = await createPeriodsFixture(code, periodValues);
  const { store, latestPeriodId: periodId } = fixture;
  const runEdit = writeEdit => store.dispatch(saveEdit(periodId, writeEdit));
  const getSections = edit => getCopyableSections(edit.data, periodId, getWorksheetTemplate(code));
  return {
    ...fixture,
    copyAll: () => runEdit(edit => copySections(edit, periodId, getSections(edit))),
    undoAll: copies => runEdit(edit => undoCopy(edit, periodId, copies)),
    setValues: values => store.dispatch(setFieldValues(periodId, code, values)),
    getValues: () => selectFieldValues(store.getState(), periodId, code),
  };
}

async function getValuesAfterCopy(code, periodValues) {
  const { copyAll, getValues } = await createCopyFixture(code, periodValues);
  copyAll();
  return getValues();
}

describe('what carries over', () => {
  it.each([
    ['an active evacuation order', 'CW-H', EVACUATION],
    [
      'a resource on scene',
      'CW-A',
      createRows('resources', [
        { resource: 'Dozer', personnel: '2', ordered: TIME, arrived: true },
      ]),
    ],
    ['an open request', 'CS-L', createRows('requests', [{ time: TIME, request: 'Cots' }])],
    ['a mitigated risk', 'CS-S', createRows('analysis', [{ area: 'Roof', inPlace: TIME }])],
    ['a choice in a row', 'CW-L', createRows('perimeter', [{ unit: '12', 'ring.inner': true }])],
    ['a choice', 'CW-F', { 'sizeUp.basement.yes': true, 'sizeUp.hazards.truss': true }],
  ])('copies %s with its state', async (_, code, values) => {
    expect(await getValuesAfterCopy(code, [values, {}])).toEqual(values);
  });

  it.each([
    ['a lifted evacuation', 'CW-H', { ...EVACUATION, ...LIFTED }],
    ['a met objective', 'CW-A', createRows('objectives', [{ objective: 'Search', met: TIME }])],
    [
      'a released resource',
      'CW-A',
      { 'resources.40.resource': 'Dozer', 'resources.40.released': TIME },
    ],
    ['a closed request', 'CS-L', createRows('requests', [{ request: 'Cots', closed: 'yes' }])],
    ['an event and a reading', 'CW-F', { 'sizeUp.onScene': TIME, 'sizeUp.wind': 'NW 10' }],
    ['a division, which the incident keeps', 'CW-F', { 'divisions.1.name': 'Roof' }],
    ['a unit and the PAR interval', 'PAR', { 'units.1.unit': 'E4', 'setup.intervalMinutes': '20' }],
  ])('leaves out %s', async (_, code, values) => {
    expect(await getValuesAfterCopy(code, [values, {}])).toEqual({});
  });
});

it('leaves out a row that was struck out', async () => {
  const requests = createRows('requests', [{ time: TIME, request: 'Cots' }]);
  const { store, periodId, copyAll, getValues } = await createCopyFixture('CS-L', [requests, {}]);
  store.dispatch(
    saveEdit(periodId, edit => {
      const [recordKey] = getPeriodRecords(edit.data, periodId, 'CS-L/requests');
      strikeOutTime(edit, { recordKey, valueKey: 'time' });
    }),
  );

  copyAll();

  expect(getValues()).toEqual({});
});

describe('the source period', () => {
  it('is the latest one that has the section', async () => {
    const first = { ...ADDRESS, 'organization.safetyOfficer': 'Diaz' };
    const second = { 'sizeUp.wind': 'NW 10', 'organization.safetyOfficer': 'Okafor' };

    expect(await getValuesAfterCopy('CW-F', [first, second, {}])).toEqual({
      ...ADDRESS,
      'organization.safetyOfficer': 'Okafor',
    });
  });

  it('is not an older one when the latest has met every objective', async () => {
    const open = { 'objectives.1.objective': 'Search' };
    const met = { ...open, 'objectives.1.met': TIME };

    expect(await getValuesAfterCopy('CW-A', [open, met, {}])).toEqual({});
  });

  it('is not an older one when the latest records only that an order was lifted', async () => {
    expect(await getValuesAfterCopy('CW-H', [EVACUATION, LIFTED, {}])).toEqual({});
  });
});

describe('filling', () => {
  it.each([
    [ADDRESS, { 'sizeUp.address': '412' }],
    [{ 'sizeUp.basement.yes': true }, { 'sizeUp.basement.no': true }],
  ])('does not copy %j over %j', async (source, destination) => {
    expect(await getValuesAfterCopy('CW-F', [source, destination])).toEqual(destination);
  });

  it('appends rows in order after those that the table has', async () => {
    const source = { 'hospitals.20.name': 'Valley', 'hospitals.1.name': 'Lakeside' };

    expect(await getValuesAfterCopy('CW-M', [source, { 'hospitals.1.name': 'Mercy' }])).toEqual(
      createRows('hospitals', [{ name: 'Mercy' }, { name: 'Lakeside' }, { name: 'Valley' }]),
    );
  });

  it('leaves out a row that was typed again', async () => {
    const source = createRows('hospitals', [{ name: 'St. Anne', capability: 'Burn' }]);
    const destination = { 'hospitals.1.name': 'st anne' };

    expect(await getValuesAfterCopy('CW-M', [source, destination])).toEqual(destination);
  });

  it('does not copy a row again after it was edited', async () => {
    const fixture = await createCopyFixture('CW-M', [{ 'hospitals.1.name': 'Valley' }, {}]);
    fixture.copyAll();
    fixture.setValues({ 'hospitals.1.name': 'Valley East' });

    fixture.copyAll();

    expect(fixture.getValues()).toEqual({ 'hospitals.1.name': 'Valley East' });
  });

  it('keeps the record id of a row', async () => {
    const fixture = await createCopyFixture('CW-M', [{ 'hospitals.1.name': 'Valley' }, {}]);

    const [copy] = fixture.copyAll();

    const data = selectIncidentData(fixture.store.getState(), fixture.incidentId);
    expect(getPeriodRecords(data, fixture.periodId, 'CW-M/hospitals')).toMatchObject([
      { id: copy.id },
    ]);
  });
});

describe('undoing', () => {
  const objectives = createRows('objectives', [{ objective: 'Search' }, { objective: 'Shore up' }]);

  it('keeps the whole of a copied row that was edited, and clears the others', async () => {
    const { copyAll, undoAll, setValues, getValues } = await createCopyFixture('CW-A', [
      objectives,
      {},
    ]);
    const copies = copyAll();
    setValues({ 'objectives.2.met': TIME });

    undoAll(copies);

    expect(getValues()).toEqual({ 'objectives.2.objective': 'Shore up', 'objectives.2.met': TIME });
  });

  it('allows the same copy again', async () => {
    const { copyAll, undoAll, getValues } = await createCopyFixture('CW-A', [objectives, {}]);
    undoAll(copyAll());

    copyAll();

    expect(getValues()).toEqual(objectives);
  });

  it('keeps the strokes drawn since', async () => {
    const { store, periodId, latestPeriodId, copyAll, undoAll } = await createCopyFixture('CW-F', [
      {},
      {},
    ]);
    const [copied, drawn] = ['a', 'b'].map(id => ({
      id,
      color: 'red',
      width: 2,
      points: [[0.5, 0.5]],
    }));
    store.dispatch(setStrokes(periodId, 'CW-F', 'sketch.drawing', [copied]));
    const copies = copyAll();
    store.dispatch(setStrokes(latestPeriodId, 'CW-F', 'sketch.drawing', [copied, drawn]));

    undoAll(copies);

    const { strokes } = selectDrawing(store.getState(), latestPeriodId, 'CW-F', 'sketch.drawing');
    expect(strokes).toEqual([drawn]);
  });
});
