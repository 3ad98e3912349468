import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  findPrintedField,
  getEditableFields,
  getFieldName,
} from '../../src/domain/fields/templateFields';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../src/domain/formModel/template';
import { fitText } from '../../src/domain/text/fitText';
import {
  getChecklistTemplate,
  getFormSummary,
  getFormTemplate,
  getWorksheetTemplate,
} from '../../src/templates/catalog';
import { FONT_METRICS } from '../../src/templates/fontMetrics';

function isReadAfter(field, previous) {
  if (field.page !== previous.page) {
    return field.page > previous.page;
  }
  const isBelow = field.cell.y >= previous.cell.y + previous.cell.h;
  const isAbove = field.cell.y + field.cell.h <= previous.cell.y;
  return isBelow || (!isAbove && field.cell.x > previous.cell.x);
}

describe.each(WORKSHEET_CODES)('worksheet %s', code => {
  const template = getWorksheetTemplate(code);
  const editableFields = getEditableFields(template);

  it('visits every field that takes input exactly once', () => {
    const inputIds = template.fields
      .filter(field => !field.prefillKey && !field.formula)
      .map(field => field.id);

    expect(editableFields.map(field => field.id)).toEqual([...new Set(inputIds)]);
  });

  it('visits fields from left to right, top to bottom and page by page', () => {
    const misplacedFields = editableFields.filter(
      (field, index) => index > 0 && !isReadAfter(field, editableFields[index - 1]),
    );

    expect(misplacedFields).toEqual([]);
  });

  it('gives each field of a section its own accessible name', () => {
    const names = editableFields.map(field => `${field.section}: ${getFieldName(field)}`);

    expect(names).toEqual([...new Set(names)]);
  });

  it('has room for 10 pt text in every text box', () => {
    const undersizedFields = template.fields.filter(
      field => field.type !== 'checkbox' && fitText('120', field, FONT_METRICS).fontSize < 10,
    );

    expect(undersizedFields).toEqual([]);
  });

  it('has room for the longest overflow note of every table', () => {
    const undersizedTables = template.tables.filter(
      table =>
        fitText('+498 rows on Continuation page', table.overflowNote, FONT_METRICS).remainder,
    );

    expect(undersizedTables).toEqual([]);
  });
});

it.each([
  ['PAR', 'unaccounted.1.air', '1500-2000'],
  ['CW-F', 'mayday.1.air', '1500-2000'],
  ['CW-M', 'transportLog.1.tagNumber', 'MCI-0012345'],
  ['CW-M', 'transportLog.1.sex', 'Unknown'],
  ['CW-M', 'transportLog.1.age', 'Adult'],
])('fits %s %s with "%s" on one line', (code, fieldId, text) => {
  const field = findPrintedField(getWorksheetTemplate(code), fieldId);

  expect(fitText(text, field, FONT_METRICS).lines).toMatchObject([{ text }]);
});

describe.each([...WORKSHEET_CODES, ...CHECKLIST_ROLES])('form %s', formCode => {
  const template = getFormTemplate(formCode);

  it('bundles its whole PDF and one PDF per page', () => {
    const bundledAssets = [template.pdfAsset, ...template.pageAssets].filter(assetPath =>
      existsSync(path.join(__dirname, '../../src/assets', assetPath)),
    );

    expect(bundledAssets).toHaveLength(template.pages + 1);
  });

  it('prefills the incident name on every page', () => {
    const nameFields = template.fields.filter(field => field.prefillKey === 'incidentName');

    expect(nameFields.map(field => field.page)).toEqual(
      template.pageAssets.map((_, index) => index + 1),
    );
  });
});

it.each(CHECKLIST_ROLES)('summarizes checklist %s as its template has it', role => {
  const { title, shortTitle, pages, tasks } = getChecklistTemplate(role);

  expect(getFormSummary(role)).toEqual({ title, shortTitle, pages, taskCount: tasks.length });
});
