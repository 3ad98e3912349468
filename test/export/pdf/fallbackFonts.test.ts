import { statSync } from 'node:fs';
import fallbackWidths from '../../../src/assets/forms/fallbackWidths.json';
import { FALLBACK_FONT_NAMES } from '../../../src/domain/text/fontMetrics';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createFakeFiles } from '../../support/fakeServices';
import { getField } from '../../templates/getField';
import { buildFormBytes, buildFormPages } from '../support/buildSamplePdf';
import { getItemsInBox, getTextInBox, renderDarkMask } from '../support/readPdf';
import { createWorksheetForm } from '../support/sampleForms';

const FIELD = getField(getWorksheetTemplate('CW-F'), 'sizeUp.address');

function createForm(text) {
  return createWorksheetForm('CW-F', { [FIELD.id]: text });
}

/** Counts the rendered shapes that are at least `gapWidth` pixels apart. */
async function countShapes(text, gapWidth) {
  const darkMask = await renderDarkMask(await buildFormBytes(createForm(text)), FIELD);
  const columns = darkMask[0].map((_, index) => (darkMask.some(row => row[index]) ? '#' : ' '));
  return columns
    .join('')
    .trim()
    .split(new RegExp(` {${gapWidth},}`)).length;
}

it.each(['王伟', 'כהן', '✓', '⚠'])('prints %s as text', async text => {
  expect(getTextInBox(await buildFormPages(createForm(text)), FIELD)).toBe(text);
});

it('draws a glyph for each character of each font', async () => {
  const characters = Array.from('₂≥→ễИ’王伟火災張あ✓⚠ש');

  expect(await countShapes(characters.join('    '), 10)).toBe(characters.length);
});

it('joins the letters of an Arabic name', async () => {
  expect(await countShapes('محمد', 1)).toBe(1);
});

it('prints the first word of a right-to-left entry at the right', async () => {
  const pages = await buildFormPages(createForm('דוד E4 כהן'));

  const items = getItemsInBox(pages, FIELD).sort((first, second) => first.x - second.x);
  expect(items.map(item => item.text.trim())).toEqual(['כהן', 'E4', 'דוד']);
});

it('keeps shaped Arabic text inside its box', async () => {
  const pages = await buildFormPages(createForm('محمد بن عبد الله الهاشمي '.repeat(8)));

  const rightEdges = getItemsInBox(pages, FIELD).map(({ x, width }) => x + width);
  expect(Math.max(...rightEdges)).toBeLessThan(FIELD.x + FIELD.w + 0.05);
});

it.each([
  ['Nguyễn', []],
  ['✓', ['DejaVuSans']],
  ['王伟', ['DroidSansFallback']],
])('reads only the fallback fonts that %s needs', async (text, expectedNames) => {
  const files = createFakeFiles();

  await buildFormBytes(createForm(text), files);

  const assetPaths = files.readAsset.mock.calls.flat();
  expect(FALLBACK_FONT_NAMES.filter(name => assetPaths.includes(`fonts/${name}.ttf`))).toEqual(
    expectedNames,
  );
});

it('exports a character of every range of the fallback fonts', async () => {
  const characters = Object.values(fallbackWidths)
    .flat()
    .map(([codePoint]) => String.fromCodePoint(codePoint));

  const pages = await buildFormPages(createForm(`${characters.join('')} end`));

  expect(pages.at(-1).text).toMatch(/end/);
});

it('bundles at most 6 MB of fallback fonts', () => {
  const sizes = FALLBACK_FONT_NAMES.map(name => statSync(`src/assets/fonts/${name}.ttf`).size);

  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(6e6);
});
