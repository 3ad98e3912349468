import { isEditableField } from '../../../src/domain/fields/fieldLookup';
import { getTableRowFields } from '../../../src/domain/fields/tableRowFields';
import { WORKSHEET_CODES } from '../../../src/domain/template';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { getField } from '../../templates/getField';
import { buildFormBytes, buildFormPages } from '../support/buildSamplePdf';
import { getTextInBox, renderDarkMask } from '../support/readPdf';
import { createFilledWorksheet, createWorksheetForm, INCIDENT } from '../support/sampleForms';

const CODES_WITH_TABLES = WORKSHEET_CODES.filter(code => getWorksheetTemplate(code).tables.length);

const template = getWorksheetTemplate('CW-F');
const addressField = getField(template, 'sizeUp.address');

function createFireForm(values) {
  return createWorksheetForm('CW-F', values);
}

async function countDarkPixels(values, box) {
  const darkMask = await renderDarkMask(await buildFormBytes(createFireForm(values)), box);
  return darkMask.flat().filter(Boolean).length;
}

it.each(WORKSHEET_CODES)('prints %s on its template, with the header on every page', async code => {
  const { title, pages: pageCount } = getWorksheetTemplate(code);

  const pages = await buildFormPages(createFilledWorksheet(code));

  expect(pages).toHaveLength(pageCount);
  for (const { text } of pages) {
    expect(text).toContain(title);
    expect(text).toContain(
      'Warehouse Fire 27-000412 2027-01-09 08:00 2027-01-09 20:00 Battalion 2',
    );
  }
});

it.each([
  ['symbols and Vietnamese', 'H₂S ≥ 10 → Nguyễn', 'H₂S ≥ 10 → Nguyễn'],
  ['decomposed accents', 'Nguyễn'.normalize('NFD'), 'Nguyễn'],
  ['smart quotes', '“O’Brien’s”', '“O’Brien’s”'],
  ['tabs and CRLF', 'Dock\t3\r\nrear', 'Dock 3 rear'],
  ['characters that Lato lacks as code points', '火 🔥', '[U+706B] [U+1F525]'],
  ['PDF syntax as text', ') Tj \\ <00> ET', ') Tj \\ <00> ET'],
])('prints %s', async (_description, enteredText, expectedText) => {
  const pages = await buildFormPages(createFireForm({ [addressField.id]: enteredText }));

  expect(getTextInBox(pages, addressField)).toBe(expectedText);
});

it('draws a glyph for each non-ASCII character', async () => {
  const characters = ['₂', '≥', '→', 'ễ', 'И', '’'];
  const bytes = await buildFormBytes(
    createFireForm({ [addressField.id]: characters.join('    ') }),
  );

  const darkMask = await renderDarkMask(bytes, addressField);

  const columns = darkMask[0]
    .map((_, index) => (darkMask.some(row => row[index]) ? '#' : ' '))
    .join('');
  expect(columns.trim().split(/ {10,}/)).toHaveLength(characters.length);
});

it('draws a mark in a checked box', async () => {
  const field = getField(template, 'sizeUp.basement.yes');

  const checkedPixelCount = await countDarkPixels({ [field.id]: true }, field);

  expect(checkedPixelCount).toBeGreaterThan((await countDarkPixels({}, field)) + 20);
});

it('prints a total that includes added rows', async () => {
  const values = { 'assignments.1.crewCount': '4', 'assignments.40.crewCount': '3' };

  const pages = await buildFormPages(createFireForm(values));

  expect(getTextInBox(pages, getField(template, 'assignments.personnelTotal'))).toBe('7');
});

describe('text longer than its box', () => {
  const form = createFireForm({ [addressField.id]: `${'Dock Street '.repeat(40)}rear gate` });

  it('says in the box that it continues', async () => {
    expect(getTextInBox(await buildFormPages(form), addressField)).toMatch(/\(cont\.\)$/);
  });

  it('continues after the worksheet under its section and field', async () => {
    const pages = await buildFormPages(form);

    expect(pages[template.pages].text).toMatch(/Continuation.*SIZE-UP.*Address.*rear gate$/);
  });
});

describe('a transport log of 100 patients', () => {
  const tags = Array.from({ length: 100 }, (_, index) => `T-${index + 1}`);
  const entries = tags.map((tag, index) => [`transportLog.${index + 1}.tagNumber`, tag]);
  const form = createWorksheetForm('CW-M', Object.fromEntries(entries));

  it('prints every row once, in order', async () => {
    const pages = await buildFormPages(form);

    expect(pages.flatMap(page => page.text.match(/T-\d+/g) ?? [])).toEqual(tags);
  });

  it('notes the added rows on the form', async () => {
    const pages = await buildFormPages(form);

    expect(pages.map(page => page.text).join()).toMatch(/\+\d+ rows on Continuation page/);
  });

  it('repeats the table header on a further page', async () => {
    const pages = await buildFormPages(form);

    expect(pages.at(-1).text).toMatch(/\(CONTINUED\) No\. Tag/);
  });
});

it.each(CODES_WITH_TABLES)('prints every text field of an added row of %s', async code => {
  const worksheet = getWorksheetTemplate(code);
  const entries = worksheet.tables
    .flatMap(table => getTableRowFields(worksheet, table.id, table.printedRowCount + 1))
    .filter(field => isEditableField(field) && field.type !== 'checkbox')
    .map((field, index) => [field.id, `v${index}`]);

  const pages = await buildFormPages(createWorksheetForm(code, Object.fromEntries(entries)));

  const printedValues = pages.flatMap(page => page.text.match(/\bv\d+/g) ?? []);
  expect(printedValues.sort()).toEqual(entries.map(([, value]) => value).sort());
});

it('prints the widest incident name whole', async () => {
  const name = 'W'.repeat(120);

  const pages = await buildFormPages({ ...createFireForm({}), incident: { ...INCIDENT, name } });

  expect(pages.at(-1).text.replaceAll(' ', '')).toContain(name);
});
