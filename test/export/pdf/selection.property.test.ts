import fc from 'fast-check';
import {
  findField,
  getEditableFields,
  getTableRowFields,
  isEditableField,
} from '../../../src/domain/fields/templateFields';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../../src/domain/formModel/template';
import { createIncidentPackage, filterPackage } from '../../../src/export/incidentPackage';
import { saveNote } from '../../../src/redux/checklists/thunks';
import { readIncidentPackage } from '../../../src/redux/share/thunks';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createBriefingFixture } from '../support/briefingFixture';
import { buildPackagePages } from '../support/buildSamplePdf';
import { createChecklistForm, createPeriod, getTimestamp, INCIDENT } from '../support/sampleForms';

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
/** These rows reach other forms, the Board and the alerts, so a leak is most likely there. */
const rosterTarget = fc.constantFrom(
  ...['CW-F', 'CW-H', 'CW-L', 'PAR'].flatMap(code =>
    getTextFieldIds(code)
      .filter(fieldId => /^(assignments|teams|divisions|mayday|entryLog|units)\.1\./.test(fieldId))
      .filter(fieldId => !findField(getWorksheetTemplate(code), fieldId).format)
      .map(fieldId => ({ code, fieldId })),
  ),
);
const logTarget = fc.constantFrom(...CHECKLIST_ROLES).map(code => ({ code }));

const entry = fc.record({
  target: fc.oneof(
    { weight: 9, arbitrary: worksheetTarget },
    { weight: 6, arbitrary: rosterTarget },
    { weight: 1, arbitrary: logTarget },
  ),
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

/** Enters the text through the store, and fills the first time of its row to create an event. */
function storeEntry(fixture, { code, fieldId, text, number }) {
  if (!fieldId) {
    const runKey = { periodId: fixture.getPeriodId(), role: code };
    fixture.store.dispatch(saveNote(runKey, { entryId: number, taskId: null, text }));
    return;
  }
  const template = getWorksheetTemplate(code);
  const { row } = findField(template, fieldId);
  const rowFields = row?.tableId ? getTableRowFields(template, row.tableId, row.number) : [];
  const timeField = rowFields.find(field => field.format === 'time');
  fixture.fillForm(code, {
    ...(timeField && { [timeField.id]: getTimestamp(60) }),
    [fieldId]: text,
  });
}

async function expectNoExcludedNumber(allEntries, { excludedCodes }) {
  const fixture = await createBriefingFixture();
  const getEntries = period => allEntries.filter(({ periodId }) => periodId === period.id);
  getEntries(PERIODS[0]).forEach(item => storeEntry(fixture, item));
  await fixture.startSecondPeriod();
  getEntries(PERIODS[1]).forEach(item => storeEntry(fixture, item));
  const fullPackage = await fixture.store.dispatch(readIncidentPackage(fixture.incidentId));
  const { forms, events } = filterPackage(fullPackage, { excludedPeriodIds: [], excludedCodes });

  const { text } = await fixture.readBriefing(excludedCodes);

  // A unit that was typed on one form also shows on the PAR form.
  const selectedText = JSON.stringify(forms.map(form => form.values ?? form.run));
  const sharedText = [text, ...events.map(event => `${event.text} ${event.source}`)].join(' ');
  const sharedEntries = allEntries.filter(({ number }) => sharedText.includes(number));
  expect(sharedEntries).not.toEqual([]);
  expect(sharedEntries.filter(({ number }) => !selectedText.includes(number))).toEqual([]);
}

it('puts no number that only an excluded form holds in the briefing or the timeline', () =>
  fc.assert(fc.asyncProperty(entries, selection, expectNoExcludedNumber), {
    seed: 18,
    numRuns: 24,
    endOnFailure: true,
  }));
