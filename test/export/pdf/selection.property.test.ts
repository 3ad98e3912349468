import fc from 'fast-check';
import { getEditableFields, isEditableField } from '../../../src/domain/fields/fieldLookup';
import { getTableRowFields } from '../../../src/domain/fields/tableRowFields';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../../src/domain/template';
import { createIncidentPackage, filterPackage } from '../../../src/export/incidentPackage';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { buildPackagePages } from '../support/buildSamplePdf';
import { createChecklistForm, createPeriod, INCIDENT } from '../support/sampleForms';

const PERIODS = [createPeriod(1), createPeriod(2)];

/** The text fields of the printed form, and of the first added row of each table. */
function getTextFieldIds(code) {
  const template = getWorksheetTemplate(code);
  const addedFields = template.tables
    .flatMap(table => getTableRowFields(template, table.id, table.printedRowCount + 1))
    .filter(isEditableField);
  return [...getEditableFields(template), ...addedFields]
    .filter(({ type }) => type === 'text' || type === 'multiline')
    .map(field => field.id);
}

const worksheetTarget = fc
  .constantFrom(...WORKSHEET_CODES)
  .chain(code => fc.constantFrom(...getTextFieldIds(code)).map(fieldId => ({ code, fieldId })));
const logTarget = fc.constantFrom(...CHECKLIST_ROLES).map(code => ({ code }));

const entry = fc.record({
  target: fc.oneof({ weight: 9, arbitrary: worksheetTarget }, { weight: 1, arbitrary: logTarget }),
  periodId: fc.constantFrom(...PERIODS.map(period => period.id)),
  prefix: fc.constantFrom('', 'approx. ', 'MCI-', '1500-', 'heavy smoke on side C '.repeat(6)),
  suffix: fc.constantFrom('', ' at 14:32', '/2000', ' psi'),
  digits: fc.stringMatching(/^\d{0,16}$/),
});

/** Each number starts with 7, its index and 7 again, so it is unique and unlike any printed one. */
const entries = fc.array(entry, { minLength: 40, maxLength: 80 }).map(items =>
  items
    .map(({ target, periodId, prefix, suffix, digits }, index) => {
      const number = `7${100 + index}7${digits}`;
      return { ...target, periodId, number, text: prefix + number + suffix };
    })
    .filter((item, index, all) => index === all.findIndex(other => isSameBox(item, other))),
);

const selection = fc.record({
  excludedPeriodIds: fc.constantFrom([], [], [PERIODS[0].id], [PERIODS[1].id]),
  excludedCodes: fc.subarray([...WORKSHEET_CODES, ...CHECKLIST_ROLES], { maxLength: 8 }),
});

function isSameBox(first, second) {
  return ['periodId', 'code', 'fieldId'].every(key => first[key] === second[key]);
}

function createPeriodRecord(period, allEntries) {
  const content = { worksheets: {}, checklists: {}, context: period };
  for (const { code, fieldId, text } of allEntries.filter(
    ({ periodId }) => periodId === period.id,
  )) {
    if (fieldId) {
      content.worksheets[code] ??= { status: 'inProgress', values: {}, drawings: {} };
      content.worksheets[code].values[fieldId] = text;
    } else {
      content.checklists[code] = createChecklistForm(code, [{ text }]).run;
    }
  }
  return { period, content };
}

async function expectOnlySelectedNumbers(allEntries, formSelection) {
  const records = PERIODS.map(period => createPeriodRecord(period, allEntries));
  const incidentPackage = filterPackage(createIncidentPackage(INCIDENT, records), formSelection);

  const pages = await buildPackagePages({ ...incidentPackage, omitsEmptyPages: true });

  const printedNumbers = new Set(pages.flatMap(page => page.text.match(/\d+/g)));
  const selectedEntries = allEntries.filter(
    ({ periodId, code }) =>
      !formSelection.excludedPeriodIds.includes(periodId) &&
      !formSelection.excludedCodes.includes(code),
  );
  expect(allEntries.filter(({ number }) => printedNumbers.has(number))).toEqual(selectedEntries);
}

it('prints every number of the selected forms whole, and none of the other forms', () =>
  fc.assert(fc.asyncProperty(entries, selection, expectOnlySelectedNumbers), {
    seed: 18,
    numRuns: 12,
    endOnFailure: true,
  }));
