import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../../src/domain/formModel/template';
import { getFormTitle } from '../../../src/export/exportForm';
import { FULL_SELECTION } from '../../../src/export/formSelection';
import { filterPackage } from '../../../src/export/incidentPackage';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { buildPackageBytes, buildPackagePages, createPdfOptions } from '../support/buildSamplePdf';
import { readBookmarks, readLinkedPageNumbers } from '../support/readPdf';
import {
  createFilledChecklist,
  createFilledWorksheet,
  createPeriod,
  createWorksheetForm,
  INCIDENT,
} from '../support/sampleForms';

/** Takes the forms of each period. */
function createPackage(...periodForms) {
  const periods = periodForms.map((_, index) => createPeriod(index + 1));
  const forms = periods.flatMap((period, index) =>
    periodForms[index].map(form => ({ ...form, period })),
  );
  return { incident: INCIDENT, periods, forms };
}

it('gives a cover alone when nothing is filled', async () => {
  expect(await buildPackagePages(createPackage([]))).toHaveLength(1);
});

it('lists the incident and the generation time on the cover', async () => {
  const [cover] = await buildPackagePages(createPackage([], []));

  expect(cover.text).toContain(
    'Warehouse Fire Incident number 27-000412 Generated 2027-01-09 18:00',
  );
});

it('lists each period on the cover', async () => {
  const [cover] = await buildPackagePages(createPackage([], []));

  expect(cover.text).toContain('OP 1 2027-01-09 08:00 2027-01-09 20:00 Battalion 2');
  expect(cover.text).toContain('OP 2 2027-01-09 20:00 2027-01-10 08:00 Battalion 2');
});

it('lists all of 60 periods', async () => {
  const pages = await buildPackagePages(createPackage(...Array(60).fill([])));

  const listedPeriods = pages.flatMap(page => page.text.match(/OP \d+/g));
  expect(listedPeriods).toEqual(Array.from({ length: 60 }, (_, index) => `OP ${index + 1}`));
});

it('prints the same worksheet of two periods each with its own text', async () => {
  const [firstForm, secondForm] = ['Dock Street', 'Pier Road'].map(address =>
    createWorksheetForm('CW-F', { 'sizeUp.address': address }),
  );

  const pages = await buildPackagePages(createPackage([firstForm], [secondForm]));

  const findPages = address => pages.map(page => page.text).filter(text => text.includes(address));
  expect(findPages('Dock Street')).toEqual([expect.stringContaining('2027-01-09 08:00')]);
  expect(findPages('Pier Road')).toEqual([expect.stringContaining('2027-01-10 08:00')]);
});

it('links each row of the contents to the first page of its form', async () => {
  const forms = [createWorksheetForm('CW-F'), createWorksheetForm('PAR')];

  const bytes = await buildPackageBytes(createPackage(forms));

  expect(await readLinkedPageNumbers(bytes, 1)).toEqual([
    2,
    2 + getWorksheetTemplate('CW-F').pages,
  ]);
});

it('has a bookmark for each period, and under it one for each form', async () => {
  const [fireForm, parForm] = [createWorksheetForm('CW-F'), createWorksheetForm('PAR')];
  const parPageNumber = 2 + getWorksheetTemplate('CW-F').pages;
  const lastPageNumber = parPageNumber + getWorksheetTemplate('PAR').pages;

  const bytes = await buildPackageBytes(createPackage([fireForm, parForm], [parForm]));

  expect(await readBookmarks(bytes)).toEqual([
    ['Cover', 1],
    [
      expect.stringMatching(/^OP 1 /),
      2,
      [getFormTitle(fireForm), 2],
      [getFormTitle(parForm), parPageNumber],
    ],
    [expect.stringMatching(/^OP 2 /), lastPageNumber, [getFormTitle(parForm), lastPageNumber]],
  ]);
});

describe('a selection of forms', () => {
  const fullPackage = createPackage([createWorksheetForm('CW-F'), createWorksheetForm('CW-L')], []);

  it('does not call the whole package partial', async () => {
    const [cover] = await buildPackagePages(filterPackage(fullPackage, FULL_SELECTION));

    expect(cover.text).not.toMatch(/partial/i);
  });

  it.each([
    [{ excludedCodes: ['CW-L'] }, '1 of 2 forms, from 2 of 2 operational periods'],
    [{ excludedPeriodIds: ['period-2'] }, '2 of 2 forms, from 1 of 2 operational periods'],
  ])('says on the cover that the package with %j is partial', async (exclusions, expectedText) => {
    const [cover] = await buildPackagePages(
      filterPackage(fullPackage, { ...FULL_SELECTION, ...exclusions }),
    );

    expect(cover.text).toContain(`This package is partial: it holds ${expectedText}.`);
  });
});

// The transport log of CW-M also fills totals on its first page.
it.each(WORKSHEET_CODES.filter(code => code !== 'CW-M'))(
  'leaves out the pages of %s that have no entries',
  async code => {
    const lastField = getWorksheetTemplate(code).fields.findLast(
      field => field.type === 'text' && !field.formula,
    );
    const form = createWorksheetForm(code, { [lastField.id]: 'xq' });

    const pages = await buildPackagePages({ ...createPackage([form]), omitsEmptyPages: true });

    expect(pages.map(page => page.text.includes('xq'))).toEqual([false, true]);
  },
);

describe('all 14 forms in three periods, with a cover of two pages', () => {
  const forms = [
    ...WORKSHEET_CODES.map(createFilledWorksheet),
    ...CHECKLIST_ROLES.map(createFilledChecklist),
  ];
  let pageTexts;

  beforeAll(async () => {
    const pages = await buildPackagePages(createPackage(forms, forms, forms));
    pageTexts = pages.map(page => page.text);
  });

  it('numbers every page', () => {
    const pageNumbers = pageTexts.map(text => /Package page (\d+ of \d+)$/.exec(text)[1]);

    expect(pageNumbers).toEqual(pageTexts.map((_, index) => `${index + 1} of ${pageTexts.length}`));
  });

  it.each(forms.map(getFormTitle))('lists the first pages of %s in the contents', title => {
    const [, ...textsAfterTitle] = pageTexts.slice(0, 2).join(' ').split(title);
    const listedPageNumbers = textsAfterTitle.map(text => parseInt(text, 10));

    const firstPageNumbers = pageTexts.flatMap((text, index) =>
      text.includes(`${title} Page 1 of`) ? [index + 1] : [],
    );
    expect(firstPageNumbers).toHaveLength(3);
    expect(listedPageNumbers).toEqual(firstPageNumbers);
  });
});

it('stops before reading any asset when it is canceled at its first step', async () => {
  const controller = new AbortController();
  const options = { ...createPdfOptions(), signal: controller.signal };
  options.onProgress.mockImplementation(() => controller.abort());

  const result = buildPackageBytes(createPackage([createWorksheetForm('CW-F')]), options);

  await expect(result).rejects.toThrow('aborted');
  expect(options.files.readAsset).not.toHaveBeenCalled();
});
