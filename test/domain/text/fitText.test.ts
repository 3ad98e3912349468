import fc from 'fast-check';
import characterWidths from '../../../src/assets/forms/characterWidths.json';
import { WORKSHEET_CODES } from '../../../src/domain/formModel/template';
import { fitText } from '../../../src/domain/text/fitText';
import { measureText } from '../../../src/domain/text/fontMetrics';
import { toPrintableText } from '../../../src/domain/text/printableText';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { FONT_METRICS } from '../../../src/templates/fontMetrics';

const box = { x: 40, y: 100, w: 80, h: 16 };

it('draws short text at 10 pt from the left edge', () => {
  const fitted = fitText('Engine 4', box, FONT_METRICS);

  expect(fitted).toMatchObject({
    fontSize: 10,
    lines: [{ text: 'Engine 4', x: 40 }],
    remainder: '',
  });
});

it('shrinks text before it returns a remainder', () => {
  const fitted = fitText('Partial roof collapse on side C', box, FONT_METRICS);

  expect(fitted).toMatchObject({ fontSize: 7, remainder: '', continuationMark: null });
});

it('shrinks a number instead of splitting it across lines', () => {
  const fitted = fitText('1234567890123456', { ...box, h: 40 }, FONT_METRICS);

  expect(fitted.lines.map(line => line.text)).toEqual(['1234567890123456']);
});

it('shrinks a range instead of breaking it after its hyphen', () => {
  const fitted = fitText('1500-2000', { ...box, w: 40, h: 40 }, FONT_METRICS);

  expect(fitted.lines.map(line => line.text)).toEqual(['1500-2000']);
});

it('returns a word that is wider than the box as the remainder', () => {
  const fitted = fitText('12345678901234567890123456', { ...box, h: 90 }, FONT_METRICS);

  expect(fitted.remainder).toBe('12345678901234567890123456');
});

it('marks the box when text continues', () => {
  const fitted = fitText('Heavy smoke. '.repeat(20), box, FONT_METRICS);

  expect(fitted.continuationMark).toMatchObject({
    text: '(cont.)',
    baseline: fitted.lines[1].baseline,
  });
});

it('centers text in a centered box', () => {
  const [line] = fitText('12', { ...box, align: 'center' }, FONT_METRICS).lines;

  expect(line.x + measureText('12', 10, FONT_METRICS) / 2).toBeCloseTo(80);
});

it('starts a multiline box at its top', () => {
  const [line] = fitText('Note', { ...box, h: 90, type: 'multiline' }, FONT_METRICS).lines;

  expect(line.baseline).toBeLessThan(box.y + 10);
});

describe('for any text in any box of the worksheets', () => {
  const TOLERANCE = 1e-6;
  const textFields = WORKSHEET_CODES.flatMap(code => getWorksheetTemplate(code).fields).filter(
    ({ type }) => type !== 'checkbox' && type !== 'drawing',
  );
  const fragment = fc.oneof(
    fc.lorem({ maxCount: 12 }),
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.string({ unit: fc.constantFrom(...Object.keys(characterWidths), ...'王伟שלוםمحمد') }),
    fc.constantFrom(' ', '   ', '\n', '\n\n', '\r\n', '\t', 'W'.repeat(200)),
  );
  const anyText = fc.array(fragment, { maxLength: 12 }).map(fragments => fragments.join(''));

  function assertForAnyText(assertion) {
    const property = fc.property(anyText, fc.constantFrom(...textFields), (text, field) => {
      assertion({ text, field, ...fitText(text, field, FONT_METRICS) });
    });
    fc.assert(property, { seed: 214, numRuns: 500, examples: [['smoke '.repeat(3333), box]] });
  }

  it('keeps every character, in order', () => {
    assertForAnyText(({ text, lines, remainder }) => {
      const output = lines.map(line => line.text).join('') + remainder;

      expect(output.replace(/[\s\u200E\u200F]/g, '')).toBe(
        toPrintableText(text, FONT_METRICS).replace(/\s/g, ''),
      );
    });
  });

  it('uses at least 7 pt', () => {
    assertForAnyText(({ fontSize }) => expect(fontSize).toBeGreaterThanOrEqual(7));
  });

  it('stays within the box', () => {
    assertForAnyText(({ field, lines, continuationMark, fontSize }) => {
      for (const { text, x, baseline } of [...lines, continuationMark].filter(Boolean)) {
        const right = x + measureText(text, fontSize, FONT_METRICS);
        expect(x).toBeGreaterThan(field.x - TOLERANCE);
        expect(right).toBeLessThan(field.x + field.w + TOLERANCE);
        expect(baseline - 0.8 * fontSize).toBeGreaterThan(field.y);
        expect(baseline + 0.2 * fontSize).toBeLessThan(field.y + field.h);
      }
    });
  });

  it('ends the last line before the continuation mark', () => {
    assertForAnyText(({ lines, remainder, continuationMark, fontSize }) => {
      fc.pre(remainder !== '');
      const { text, x } = lines.at(-1);

      expect(x + measureText(text, fontSize, FONT_METRICS)).toBeLessThan(continuationMark.x);
    });
  });
});
