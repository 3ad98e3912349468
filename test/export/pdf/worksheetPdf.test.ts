import { getTableRowFields, isEditableField } from '../../../src/domain/fields/templateFields';
import { WORKSHEET_CODES } from '../../../src/domain/formModel/template';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createScene } from '../../records/scene';
import { getField } from '../../templates/getField';
import { buildFormBytes, buildFormPages } from '../support/buildSamplePdf';
import {
  getItemsInBox,
  getTextInBox,
  readPdfPages,
  renderDarkMask,
  renderPixels,
} from '../support/readPdf';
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
  ['a character that no font has as its code point', '🔥', '[U+1F525]'],
  ['PDF syntax as text', ') Tj \\ <00> ET', ') Tj \\ <00> ET'],
])('prints %s', async (_description, enteredText, expectedText) => {
  const pages = await buildFormPages(createFireForm({ [addressField.id]: enteredText }));

  expect(getTextInBox(pages, addressField)).toBe(expectedText);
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

it.each([
  ['PAR', 'unaccounted.1.air', '1500-2000'],
  ['CW-M', 'transportLog.1.tagNumber', 'MCI-0012345'],
  ['CW-M', 'transportLog.1.sex', 'Female'],
])('prints %s field %s with "%s" on one line', async (code, fieldId, text) => {
  const pages = await buildFormPages(createWorksheetForm(code, { [fieldId]: text }));

  const items = getItemsInBox(pages, getField(getWorksheetTemplate(code), fieldId));
  expect(items.map(item => item.text)).toEqual([text]);
});

describe('an air pressure that is longer than its box', () => {
  const field = getField(getWorksheetTemplate('PAR'), 'unaccounted.1.air');
  const form = createWorksheetForm('PAR', { [field.id]: 'approx. 1500 at 14:32' });

  it('ends in the box after a whole number', async () => {
    expect(getTextInBox(await buildFormPages(form), field)).toBe('approx. 1500 (cont.)');
  });

  it('is repeated whole on the Continuation page', async () => {
    expect((await buildFormPages(form)).at(-1).text).toContain('approx. 1500 at 14:32');
  });
});

it('repeats a number that is too wide for its column of an added row', async () => {
  const number = '1234567890'.repeat(6);

  const pages = await buildFormPages(
    createWorksheetForm('CW-M', { 'transportLog.99.age': number }),
  );

  expect(pages.at(-1).text).toContain(`No. 99, Age ${number}`);
});

it.each([1, 6])('prints a shortfall in PAR round %d in red', async round => {
  const scene = await createScene();
  scene.addUnits({ E4: 4 });
  for (let number = 1; number <= round; number++) {
    scene.callRound({ E4: number === round ? 3 : 4 });
  }

  const bytes = await buildFormBytes(createWorksheetForm('PAR', scene.getValues('PAR')));

  const [box] = (await readPdfPages(bytes)).flatMap(({ items }, pageIndex) =>
    items
      .filter(item => item.text.includes('1 missing'))
      .map(({ x, baseline, width }) => ({
        page: pageIndex + 1,
        x,
        y: baseline - 7,
        w: width,
        h: 7,
      })),
  );
  const pixels = (await renderPixels(bytes, box)).flat();
  expect(pixels.some(([red, , blue]) => red > blue + 100)).toBe(true);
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
