import fc from 'fast-check';
import { getEditableFields } from '../../../src/domain/fields/templateFields';
import { PAGE_BODY } from '../../../src/domain/formModel/paper';
import { WORKSHEET_CODES } from '../../../src/domain/formModel/template';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { buildFormPages } from '../support/buildSamplePdf';
import { getItemsInBox } from '../support/readPdf';
import { createWorksheetForm } from '../support/sampleForms';

const TOLERANCE = 0.05;

const TEXT_FIELDS = WORKSHEET_CODES.flatMap(code =>
  getEditableFields(getWorksheetTemplate(code)).filter(
    field => field.type === 'text' || field.type === 'multiline',
  ),
);
const MULTILINE_FIELDS = TEXT_FIELDS.filter(field => field.type === 'multiline');
const NARROWEST_FIELD = TEXT_FIELDS.reduce((a, b) => (b.w < a.w ? b : a));

const LONGEST_TEXT = Array.from({ length: 4000 }, (_, index) => `${1000 + index} `).join('');
const LONG_WORD = 'Wxyz₂'.repeat(40);

const character = fc.constantFrom(...'aeilmstAMW0189.,-/()\\%&<>|“’₂≥→ễñИж');
const word = fc.oneof(
  { weight: 20, arbitrary: fc.string({ unit: character, minLength: 1, maxLength: 12 }) },
  { weight: 1, arbitrary: fc.string({ unit: character, minLength: 200, maxLength: 200 }) },
);
const separator = fc.constantFrom(' ', ' ', ' ', ' ', '   ', '\t', '\n', '\r\n', '\n\n');
const enteredText = fc
  .constantFrom(2, 10, 60, 600)
  .chain(maxLength => fc.array(fc.tuple(word, separator), { minLength: 1, maxLength, size: 'max' }))
  .map(parts => parts.flat().join(''));
const textField = fc.oneof(fc.constantFrom(...TEXT_FIELDS), fc.constantFrom(...MULTILINE_FIELDS));

function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

/** Returns the items of a Continuation page that lie in its column of continued text. */
function getContinuedItems({ items }) {
  const heading = items.find(item => item.text.startsWith('Full text'));
  return items.filter(item => item.baseline > heading.baseline && item.x >= heading.x);
}

async function expectTextPrinted(field, text) {
  const pages = await buildFormPages(createWorksheetForm(field.templateCode, { [field.id]: text }));

  const boxItems = getItemsInBox(pages, field);
  const continuationPages = pages.slice(getWorksheetTemplate(field.templateCode).pages);
  const continuedItems = continuationPages.flatMap(getContinuedItems);
  const [boxText, continuedText] = [boxItems, continuedItems].map(items =>
    removeWhitespace(items.map(item => item.text).join('')),
  );

  expect(boxText.endsWith('(cont.)')).toBe(continuedText !== '');
  expect(continuedText || boxText).toBe(removeWhitespace(text));
  expect(boxItems.filter(item => !isLegibleWithin(item, field))).toEqual([]);
  expect(continuedItems.filter(item => !isLegibleWithin(item, PAGE_BODY))).toEqual([]);
}

function isLegibleWithin({ fontSize, x, width, baseline }, box) {
  return fontSize >= 7 && x + width <= box.x + box.w + TOLERANCE && baseline <= box.y + box.h;
}

describe('every entered character prints in order, at 7 pt or more, in its box or whole after it', () => {
  it('holds for random text in random fields', () =>
    fc.assert(fc.asyncProperty(textField, enteredText, expectTextPrinted), {
      seed: 214,
      numRuns: 60,
    }));

  it.each([
    ['20,000 characters in a multiline box', MULTILINE_FIELDS[0], LONGEST_TEXT],
    ['20,000 characters in the narrowest box', NARROWEST_FIELD, LONGEST_TEXT],
    ['a 200-character word in a multiline box', MULTILINE_FIELDS[0], LONG_WORD],
    ['a 200-character word in the narrowest box', NARROWEST_FIELD, LONG_WORD],
  ])('holds for %s', (_description, field, text) => expectTextPrinted(field, text));
});
