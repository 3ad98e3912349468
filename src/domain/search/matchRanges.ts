import { foldText } from './foldText';

/** A range of segment indexes. `end` is exclusive. */
export interface SegmentRange {
  start: number;
  end: number;
}

/** Folding changes lengths, so the offsets map a match in `foldedText` back to its segments. */
interface FoldedSegments {
  foldedText: string;
  endOffsets: number[];
}

export function foldSegments(segments: readonly string[]): FoldedSegments {
  let foldedText = '';
  const endOffsets: number[] = [];
  for (const segment of segments) {
    foldedText += foldText(segment);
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

export function findMatchRanges(folded: FoldedSegments, term: string): SegmentRange[] {
  const ranges: SegmentRange[] = [];
  let offset = folded.foldedText.indexOf(term);
  while (offset !== -1) {
    ranges.push(toSegmentRange(folded, offset, term));
    offset = folded.foldedText.indexOf(term, offset + term.length);
  }
  return ranges;
}

/** Prefers the terms as one phrase, then the longest term, which is the most specific. */
export function findBestMatchRange(folded: FoldedSegments, terms: readonly string[]): SegmentRange {
  const candidates = [terms.join(' '), ...terms].sort((a, b) => b.length - a.length);
  const term = candidates.find(candidate => folded.foldedText.includes(candidate)) ?? '';
  return toSegmentRange(folded, folded.foldedText.indexOf(term), term);
}
