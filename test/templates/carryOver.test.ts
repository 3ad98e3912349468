import { WORKSHEET_CODES } from '../../src/domain/formModel/template';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import { getField } from './getField';

it('carries no total over to the next period', () => {
  const carriedFields = WORKSHEET_CODES.flatMap(code => getWorksheetTemplate(code).fields).filter(
    field => field.carriesOver,
  );

  expect(carriedFields.filter(field => field.formula ?? field.defaultFormula)).toEqual([]);
});

it.each([
  ['CW-A', 'objectives.1.objective'],
  ['CW-A', 'objectives.9.objective'],
  ['CW-A', 'organization.safetyOfficer'],
  ['CW-A', 'resources.1.arrived'],
  ['CW-F', 'sizeUp.stories'],
  ['CW-M', 'hospitals.1.redCapacity'],
  ['CS-P', 'instructions.action.evacuate'],
  ['CS-S', 'analysis.1.inPlace'],
  ['CW-F', 'sketch.drawing'],
  ['CS-L', 'agencies.1.phone'],
  ['CS-S', 'hazards.present.collapse'],
  ['PAR', 'roster.1.members'],
])('carries %s %s over', (code, fieldId) => {
  expect(getField(getWorksheetTemplate(code), fieldId).carriesOver).toBe(true);
});

it.each([
  ['CW-A', 'sizeUp.windFrom'],
  ['CW-F', 'sizeUp.showing.fire'],
  ['CW-F', 'sizeUp.onScene'],
  ['CW-F', 'eventLog.1.event'],
  ['CW-H', 'protectiveActions.decontaminated'],
  ['CW-H', 'ppe.runoffContained'],
  ['CW-L', 'threat.status.active'],
  ['CW-M', 'hospitals.1.redSent'],
  ['PAR', 'rounds.1.trigger'],
  ['PAR', 'rounds.1.units.1.countedCount'],
])('does not carry the event or reading %s %s over', (code, fieldId) => {
  expect(getField(getWorksheetTemplate(code), fieldId).carriesOver).toBeUndefined();
});
