import { parseCount } from '../text/counts';
import { foldSearchText } from '../text/foldText';
import { formatMinuteOfDay, parseMinuteOfDay } from '../time/timeOfDay';

export const MIN_QUERY_LENGTH = 2;

/** A word, or a time with its separate `am` or `pm`. */
const WORD_PATTERN = /\d[\d:.]* [ap]\.?m\.?(?!\S)|\S+/g;
const MERIDIEM_PATTERN = / ?(?=[ap])/;

/** A North American phone number or a part of one. It captures the digit groups. */
const PHONE_PATTERN = /^(?:\+?1[-.]?(?=.{10}))?\(?(\d{3})\)?[-.]?(\d{3})?[-.]?(\d{4})?$/;

/** The digit groups of a phone number are separate terms, so its punctuation does not matter. */
function splitWord(word: string): string[] {
  return PHONE_PATTERN.exec(word)?.slice(1).filter(Boolean) ?? [word];
}

/** Returns the folded terms of `query`, or none if it is shorter than MIN_QUERY_LENGTH. */
export function parseQuery(query: string): string[] {
  if (Array.from(query.trim().normalize('NFC')).length < MIN_QUERY_LENGTH) {
    return [];
  }
  const words = foldSearchText(query).replace(/\s+/g, ' ').match(WORD_PATTERN) ?? [];
  return words.flatMap(splitWord);
}

/** Adds the form in which a field shows the term: `2:30 pm` as `14:30`, `1,200` as `1200`. */
export function getSpellings(term: string): string[] {
  const spellings = new Set([term]);
  const minuteOfDay = parseMinuteOfDay(term);
  if (minuteOfDay !== null) {
    spellings.add(formatMinuteOfDay(minuteOfDay));
    spellings.add(term.replace(MERIDIEM_PATTERN, ''));
    spellings.add(term.replace(MERIDIEM_PATTERN, ' '));
  }
  if (term.includes(',')) {
    spellings.add(String(parseCount(term) ?? term));
  }
  return [...spellings];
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
