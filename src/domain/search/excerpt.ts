import { foldSearchText } from '../text/foldText';
import { memoize } from '../utils/memoize';
import { getSpellings } from './query';

interface ExcerptSpan {
  text: string;
  isMatch: boolean;
}

const EXCERPT_LENGTH = 80;
const LEADING_CONTEXT_LENGTH = 24;
const ELLIPSIS: ExcerptSpan = { text: '…', isMatch: false };

/** A code point with its combining marks, so that a highlight never splits an accented letter. */
const CHARACTER_PATTERN = /.\p{M}*/gu;

/** A chunk is longer than an excerpt, so an excerpt never reaches past a neighboring chunk. */
const CHUNK_PATTERN = /.{1,200}/gu;

/** A range of segment indexes. `end` is exclusive. */
interface SegmentRange {
  start: number;
  end: number;
}

/** Folding changes lengths, so the offsets map a match in `foldedText` back to its segments. */
interface FoldedSegments {
  foldedText: string;
  endOffsets: number[];
}

/** Each keystroke folds every character of each visible result. */
const foldCharacter = memoize(foldSearchText);

function foldSegments(segments: readonly string[]): FoldedSegments {
  let foldedText = '';
  const endOffsets: number[] = [];
  for (const segment of segments) {
    foldedText += segment.length === 1 ? foldCharacter(segment) : foldSearchText(segment);
    endOffsets.push(foldedText.length);
  }
  return { foldedText, endOffsets };
}

function toSegmentRange(
  { endOffsets }: FoldedSegments,
  offset: number,
  term: string,
): SegmentRange {
  return {
    start: endOffsets.findIndex(endOffset => endOffset > offset),
    end: endOffsets.findIndex(endOffset => endOffset >= offset + term.length) + 1,
  };
}

function findMatchRanges(folded: FoldedSegments, term: string): SegmentRange[] {
  const ranges: SegmentRange[] = [];
  let offset = folded.foldedText.indexOf(term);
  while (offset !== -1) {
    ranges.push(toSegmentRange(folded, offset, term));
    offset = folded.foldedText.indexOf(term, offset + term.length);
  }
  return ranges;
}

/** Prefers the terms as one phrase, then the longest term, which is the most specific. */
function findBestMatchRange(folded: FoldedSegments, terms: readonly string[]): SegmentRange {
  const candidates = [terms.join(' '), ...terms].sort((a, b) => b.length - a.length);
  const term = candidates.find(candidate => folded.foldedText.includes(candidate)) ?? '';
  return toSegmentRange(folded, folded.foldedText.indexOf(term), term);
}

/** Drops all but the chunks around the best match: a long value is slow to fold by character. */
function narrowText(text: string, terms: readonly string[]): string {
  const chunks = text.match(CHUNK_PATTERN) ?? [];
  const { start, end } = findBestMatchRange(foldSegments(chunks), terms);
  return chunks.slice(Math.max(0, start - 1), end + 1).join('');
}

/** Returns about EXCERPT_LENGTH characters around `match`, cut at spaces where there are any. */
function getExcerptRange(characters: readonly string[], match: SegmentRange): SegmentRange {
  const latestStart = characters.length - EXCERPT_LENGTH;
  const start = Math.max(0, Math.min(match.start - LEADING_CONTEXT_LENGTH, latestStart));
  const end = Math.min(characters.length, Math.max(start + EXCERPT_LENGTH, match.end));

  const wordStart = characters.indexOf(' ', start - 1) + 1;
  const wordEnd = characters.lastIndexOf(' ', end);
  return {
    start: start > 0 && wordStart > 0 && wordStart <= match.start ? wordStart : start,
    end: end < characters.length && wordEnd >= match.end ? wordEnd : end,
  };
}

function splitIntoSpans(characters: readonly string[], terms: readonly string[]): ExcerptSpan[] {
  const folded = foldSegments(characters);
  const matchFlags = characters.map(() => false);
  for (const { start, end } of terms.flatMap(term => findMatchRanges(folded, term))) {
    matchFlags.fill(true, start, end);
  }

  const spans: ExcerptSpan[] = [];
  let spanStart = 0;
  matchFlags.forEach((isMatch, index) => {
    if (isMatch !== matchFlags[index + 1]) {
      spans.push({ text: characters.slice(spanStart, index + 1).join(''), isMatch });
      spanStart = index + 1;
    }
  });
  return spans;
}

/** Returns the part of `text` around its best match, on one line, with every match marked. */
export function getExcerpt(text: string, queryTerms: readonly string[]): ExcerptSpan[] {
  const terms = queryTerms.flatMap(getSpellings);
  const line = text.trim().replace(/\s+/g, ' ');
  if (line.length <= EXCERPT_LENGTH) {
    return splitIntoSpans(line.match(CHARACTER_PATTERN) ?? [], terms);
  }

  const characters = narrowText(line, terms).match(CHARACTER_PATTERN) ?? [];
  const bestMatch = findBestMatchRange(foldSegments(characters), terms);
  const { start, end } = getExcerptRange(characters, bestMatch);
  return [
    ...(start > 0 ? [ELLIPSIS] : []),
    ...splitIntoSpans(characters.slice(start, end), terms),
    ...(end < characters.length ? [ELLIPSIS] : []),
  ];
}
