import { getEditableFields } from '../../src/domain/fields/templateFields';
import { buildNewsReleaseText, createNewsRelease } from '../../src/export/newsRelease';
import { layoutNewsRelease } from '../../src/export/pdf/layout/newsReleasePages';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import { buildDocumentBytes } from './support/buildSamplePdf';
import { readPdfPages } from './support/readPdf';
import { createFilledWorksheet, getTimestamp, INCIDENT } from './support/sampleForms';

const DRAFT_MARK = 'DRAFT: NOT APPROVED FOR RELEASE';
const APPROVAL = { 'statement.approvedBy': 'Battalion 2', 'statement.approved': getTimestamp(30) };

function buildText(values) {
  return buildNewsReleaseText(createNewsRelease(INCIDENT, values));
}

async function buildPages(values) {
  return readPdfPages(
    await buildDocumentBytes(layoutNewsRelease(createNewsRelease(INCIDENT, values))),
  );
}

it('holds exactly the public text fields of CS-P', () => {
  const fieldIds = getEditableFields(getWorksheetTemplate('CS-P'))
    .filter(field => field.type !== 'checkbox')
    .map(field => field.id);

  const text = buildText(Object.fromEntries(fieldIds.map(fieldId => [fieldId, `<${fieldId}>`])));

  expect(fieldIds.filter(fieldId => text.includes(`<${fieldId}>`))).toEqual([
    'setup.officer',
    'setup.mediaLine',
    'setup.publicLine',
    'setup.mediaArea',
    'setup.officialChannel',
    'facts.asOf',
    'facts.summary',
    'facts.agencies',
    'facts.injured',
    'facts.transported',
    'facts.dead',
    'facts.displaced',
    'instructions.area',
    'instructions.closures',
    'instructions.shelterSite',
    'instructions.languages',
    'keyMessages.first',
    'keyMessages.second',
    'keyMessages.third',
    'statement.text',
    'statement.nextUpdate',
  ]);
});

it('writes only the sections that have text', () => {
  const values = {
    ...APPROVAL,
    'facts.asOf': getTimestamp(20),
    'statement.text': 'Crews are on scene.',
    'instructions.action.avoid': true,
  };

  expect(buildText(values).split('\n\n')).toEqual([
    'NEWS RELEASE\nFOR IMMEDIATE RELEASE',
    'Warehouse Fire\nIncident: 27-000412 · As of: 2027-01-09 08:20',
    'Crews are on scene.',
    'WHAT THE PUBLIC SHOULD DO\nAvoid the area.\n',
  ]);
});

it.each(Object.keys(APPROVAL))('is a draft while %s is blank', fieldId => {
  expect(buildText({ ...APPROVAL, [fieldId]: ' ' })).toContain(DRAFT_MARK);
});

it('prints a worksheet with every box filled on one page', async () => {
  expect(await buildPages(createFilledWorksheet('CS-P').values)).toHaveLength(1);
});

describe('a draft that is too long for one page', () => {
  const values = { 'statement.text': 'Crews remain on scene. '.repeat(800) };

  it('prints whole', async () => {
    const pages = await buildPages(values);

    expect(pages.flatMap(page => page.text.match(/Crews/g))).toHaveLength(800);
  });

  it('has the draft mark on every page', async () => {
    const pages = await buildPages(values);

    expect(pages.filter(page => !page.text.includes(DRAFT_MARK))).toEqual([]);
  });
});
