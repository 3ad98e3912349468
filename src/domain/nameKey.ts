import { foldText } from './search/foldText';

const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu;

/**
 * Returns the same key for names that differ only in case, accents, spaces or punctuation. A
 * separator counts only between digits, so "Engine 1-1" is not "Engine 11".
 */
export function getNameKey(name: string): string {
  return foldText(name)
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(/(\d) (?=\d)/g, '$1-')
    .replace(/ /g, '');
}

/** Returns the first spelling of each name that is not blank, trimmed and in order. */
export function getDistinctNames(names: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of new Set(names)) {
    const key = getNameKey(name);
    if (key !== '' && !namesByKey.has(key)) {
      namesByKey.set(key, name.trim());
    }
  }
  return [...namesByKey.values()];
}
