import fc from 'fast-check';
import { getExcerpt } from '../../../src/domain/search/excerpt';
import { parseQuery } from '../../../src/domain/search/query';
import { foldText } from '../../../src/domain/text/foldText';

const FILLER = 'crews are working on side A '.repeat(300);

function formatExcerpt(text, query) {
  return getExcerpt(text, parseQuery(query))
    .map(span => (span.isMatch ? `[${span.text}]` : span.text))
    .join('');
}

it.each([
  ['Partial roof collapse, side C', 'collapse', 'Partial roof [collapse], side C'],
  ['Roof over the roof deck', 'deck roof', '[Roof] over the [roof] [deck]'],
  ['José PEÑA', 'pena', 'José [PEÑA]'],
  ['Jose\u0301 Pen\u0303a', 'pen', 'Jose\u0301 [Pen\u0303]a'],
  ['Straße closed', 'closed', 'Straße [closed]'],
  ['Straße closed', 'stras', '[Straß]e closed'],
  ['🔥🔥 İzmir Ave', 'ave', '🔥🔥 İzmir [Ave]'],
  ['Capt. O’Brien', 'obrien', 'Capt. [O’Brien]'],
  ['(555) 867-5309', '555-867-5309', '([555]) [867]-[5309]'],
  ['14:30', '2:30 pm', '[14:30]'],
  ['Ladder', 'ladd dder', '[Ladder]'],
])('highlights %j for %j', (text, query, expected) => {
  expect(formatExcerpt(text, query)).toBe(expected);
});

it('puts a multiline value on one line', () => {
  expect(formatExcerpt('Side A\r\n\tSide C', 'side')).toBe('[Side] A [Side] C');
});

it('cuts a long value at spaces on both sides of the match', () => {
  expect(formatExcerpt(`${FILLER}roof collapse ${FILLER}`, 'collapse')).toBe(
    '…working on side A roof [collapse] crews are working on side A crews are working…',
  );
});

it('shows a match inside text that has no spaces', () => {
  const excerpt = formatExcerpt(`${'x'.repeat(500)}mayday${'x'.repeat(500)}`, 'mayday');

  expect(excerpt).toMatch(/^…x{24}\[mayday\]x{50}…$/);
});

it('shows the whole phrase in preference to an earlier single word', () => {
  const excerpt = formatExcerpt(`collapse zone ${FILLER}roof collapse`, 'roof collapse');

  expect(excerpt).toMatch(/\[roof\] \[collapse\]$/);
});

it('highlights characters that fold to the term, whatever precedes them', () => {
  const characters = fc.constantFrom(...'aZ éßİΣﬁ½…🔥한\n', 'e\u0301');

  fc.assert(
    fc.property(fc.string({ unit: characters, maxLength: 200, size: 'max' }), prefix => {
      const spans = getExcerpt(`${prefix}PEÑA${prefix}`, ['pena']);

      expect(spans.filter(span => span.isMatch).map(span => foldText(span.text))).toEqual(['pena']);
    }),
    { seed: 214 },
  );
});
