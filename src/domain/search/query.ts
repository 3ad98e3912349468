import { foldText } from './foldText';

export const MIN_QUERY_LENGTH = 2;

/** Returns the folded words of `query`, or none if it is shorter than MIN_QUERY_LENGTH. */
export function parseQuery(query: string): string[] {
  if (Array.from(query.trim().normalize('NFC')).length < MIN_QUERY_LENGTH) {
    return [];
  }
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Keeps the documents that contain every term. Terms are literal substrings, never patterns. */
export function filterDocuments<Document extends { foldedText: string }>(
  documents: readonly Document[],
  terms: readonly string[],
): readonly Document[] {
  let matches = documents;
  for (const term of terms) {
    matches = matches.filter(document => document.foldedText.includes(term));
  }
  return matches;
}
