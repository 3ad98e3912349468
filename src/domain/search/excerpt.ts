import { foldText } from './foldText';

export interface ExcerptSpan {
  text: string;
  isMatch: boolean;
}

/** `end` is exclusive. */
interface Range {
  start: number;
  end: number;
}

interface FoldedCharacters {
  foldedText: string;
  /** For each code unit of `foldedText`, the index of the character that produced it. */
  sourceIndexes: number[];
}

const EXCERPT_LENGTH = 80;
const LEADING_CONTEXT_LENGTH = 24;
const ELLIPSIS: ExcerptSpan = { text: '…', isMatch: false };

/** A code point with its combining marks, so that a highlight never splits an accented letter. */
const CHARACTER_PATTERN = /.\p{M}*/gu;

function foldCharacters(characters: readonly string[]): FoldedCharacters {
  let foldedText = '';
  const sourceIndexes: number[] = [];
  characters.forEach((character, index) => {
    foldedText += foldText(character);
    while (sourceIndexes.length < foldedText.length) {
      sourceIndexes.push(index);
    }
  });
  return { foldedText, sourceIndexes };
}

function findRanges({ foldedText, sourceIndexes }: FoldedCharacters, term: string): Range[] {
  const ranges: Range[] = [];
  let offset = foldedText.indexOf(term);
  while (offset !== -1) {
    const start = sourceIndexes[offset] ?? 0;
    const lastIndex = sourceIndexes[offset + term.length - 1] ?? start;
    ranges.push({ start, end: lastIndex + 1 });
    offset = foldedText.indexOf(term, offset + term.length);
  }
  return ranges;
}

/** Prefers the terms as one phrase, then the longest term, which is the most specific. */
function findAnchorRange(folded: FoldedCharacters, terms: readonly string[]): Range {
  const candidates = [terms.join(' '), ...terms].sort((a, b) => b.length - a.length);
  const anchorTerm = candidates.find(candidate => folded.foldedText.includes(candidate));
  const [anchorRange] = anchorTerm ? findRanges(folded, anchorTerm) : [];
  return anchorRange ?? { start: 0, end: 0 };
}

/** Returns about EXCERPT_LENGTH characters around `anchor`, cut at spaces where there are any. */
function getExcerptRange(characters: readonly string[], anchor: Range): Range {
  const latestStart = characters.length - EXCERPT_LENGTH;
  const start = Math.max(0, Math.min(anchor.start - LEADING_CONTEXT_LENGTH, latestStart));
  const end = Math.min(characters.length, Math.max(start + EXCERPT_LENGTH, anchor.end));

  const wordStart = characters.indexOf(' ', start - 1) + 1;
  const wordEnd = characters.lastIndexOf(' ', end);
  return {
    start: start > 0 && wordStart > 0 && wordStart <= anchor.start ? wordStart : start,
    end: end < characters.length && wordEnd >= anchor.end ? wordEnd : end,
  };
}

/** Returns the part of `text` around its best match, on one line, split into matches and the rest. */
export function getExcerpt(text: string, terms: readonly string[]): ExcerptSpan[] {
  const characters = text.trim().replace(/\s+/g, ' ').match(CHARACTER_PATTERN) ?? [];
  const folded = foldCharacters(characters);
  const { start, end } = getExcerptRange(characters, findAnchorRange(folded, terms));
  const matchRanges = terms
    .flatMap(term => findRanges(folded, term))
    .filter(range => range.start < end && range.end > start);

  const spans: ExcerptSpan[] = [];
  characters.slice(start, end).forEach((character, offset) => {
    const index = start + offset;
    const isMatch = matchRanges.some(range => range.start <= index && index < range.end);
    const lastSpan = spans.at(-1);
    if (lastSpan?.isMatch === isMatch) {
      lastSpan.text += character;
    } else {
      spans.push({ text: character, isMatch });
    }
  });
  return [
    ...(start > 0 ? [ELLIPSIS] : []),
    ...spans,
    ...(end < characters.length ? [ELLIPSIS] : []),
  ];
}
