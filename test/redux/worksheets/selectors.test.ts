import { getDisplayText } from '../../../src/domain/fields/displayText';
import { appendRow } from '../../../src/domain/records/rows';
import { addUnit } from '../../../src/domain/roster/unitEdits';
import { selectDisplayText } from '../../../src/redux/worksheets/selectors';
import { saveEdit } from '../../../src/redux/records/editThunks';
import { readIncidentPackage } from '../../../src/redux/share/thunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createRows } from '../../domain/formulas/readFormula';
import { createTime } from '../../support/clock';
import { getField } from '../../templates/getField';
import { createPeriodsFixture } from '../copyForward/periodsFixture';

/** Returns the field's text in each period, on screen and in the package. */
async function readTexts({ store, incidentId }, code, fieldId) {
  const template = getWorksheetTemplate(code);
  const field = getField(template, fieldId);
  const incidentPackage = await store.dispatch(readIncidentPackage(incidentId));
  const forms = incidentPackage.forms.filter(form => form.code === code);
  return {
    shown: forms.map(form => selectDisplayText(store.getState(), form.period.id, template, field)),
    printed: forms.map(form => getDisplayText(template, field, form.values, form.periodContext)),
  };
}

it('counts earlier periods, and no later one, in a hospital’s Sent', async () => {
  const patient = { 'category.red': true, destination: 'Valley', departed: createTime('09:00') };
  const values = { 'hospitals.1.name': 'Valley', ...createRows('transportLog', [patient]) };
  const fixture = await createPeriodsFixture('CW-M', [values, values]);

  const texts = await readTexts(fixture, 'CW-M', 'hospitals.1.redSent');

  expect(texts).toEqual({ shown: ['1', '2'], printed: ['1', '2'] });
});

it('fills the incident clock from a PAR round', async () => {
  const fixture = await createPeriodsFixture('CW-F', [{ 'sizeUp.onScene': '1330' }]);
  const round = { 'units.1.unit': 'E4', 'rounds.1.calledAt': '1351' };
  fixture.store.dispatch(setFieldValues(fixture.periodId, 'PAR', round));

  const texts = await readTexts(fixture, 'CW-F', 'clock.par.after20');

  expect(texts).toEqual({ shown: ['13:51'], printed: ['13:51'] });
});

it('counts two roster units that share a name in Personnel listed', async () => {
  const fixture = await createPeriodsFixture('CW-F', [{}]);
  const { store, periodId } = fixture;
  const unit = { unit: 'E4', crewCount: 4 };
  const assignNewUnit = saveEdit(periodId, edit => {
    const unitId = addUnit(edit, periodId, unit);
    appendRow(edit, { periodId, collection: 'CW-F/assignments' }, { ...unit, unitId });
  });
  store.dispatch(assignNewUnit);
  store.dispatch(assignNewUnit);

  const texts = await readTexts(fixture, 'CW-F', 'assignments.personnelTotal');

  expect(texts).toEqual({ shown: ['8'], printed: ['8'] });
});

it('counts a unit typed in two assignments once in Personnel listed', async () => {
  const rows = ['E4', 'e-4'].map(unit => ({ unit, crewCount: '4' }));
  const fixture = await createPeriodsFixture('CW-F', [createRows('assignments', rows)]);

  const texts = await readTexts(fixture, 'CW-F', 'assignments.personnelTotal');

  expect(texts).toEqual({ shown: ['4'], printed: ['4'] });
});
