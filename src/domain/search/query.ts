import { parseCount } from '../fields/count';
import { formatMinuteOfDay, parseMinuteOfDay } from '../fields/timeOfDay';
import { foldText } from './foldText';

export const MIN_QUERY_LENGTH = 2;

/** Returns the folded words of `query`, or none if it is shorter than MIN_QUERY_LENGTH. */
export function parseQuery(query: string): string[] {
  if (Array.from(query.trim().normalize('NFC')).length < MIN_QUERY_LENGTH) {
    return [];
  }
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Adds the form in which a field stores the term: `0530` as `05:30`, `1,200` as `1200`. */
export function getSpellings(term: string): string[] {
  const minuteOfDay = parseMinuteOfDay(term);
  const timeText = minuteOfDay === null ? term : formatMinuteOfDay(minuteOfDay);
  const countText = term.includes(',') ? String(parseCount(term) ?? term) : term;
  return [...new Set([term, timeText, countText])];
}

/** Keeps the documents that contain every term. Terms are literal substrings, never patterns. */
export function filterDocuments<Document extends { foldedText: string }>(
  documents: readonly Document[],
  terms: readonly string[],
): readonly Document[] {
  let matches = documents;
  for (const term of terms) {
    const spellings = getSpellings(term);
    matches = matches.filter(
      // One spelling is the common case, and needs no inner loop per document.
      spellings.length === 1
        ? document => document.foldedText.includes(term)
        : document => spellings.some(spelling => document.foldedText.includes(spelling)),
    );
  }
  return matches;
}
