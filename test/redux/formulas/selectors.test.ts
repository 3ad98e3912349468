import { getDisplayText } from '../../../src/domain/fields/displayText';
import { selectDisplayText } from '../../../src/redux/formulas/selectors';
import { readIncidentPackage } from '../../../src/redux/share/thunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createRows, createTime } from '../../domain/formulas/readFormula';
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
