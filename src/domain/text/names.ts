import { getLengthError } from '../incident/validation';
import { groupItems } from '../utils/arrays';
import { foldText } from './foldText';

const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu;

/** For a name that is entered on the Board or in My department. */
const MAX_NAME_LENGTH = 80;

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

/** Names with the same key are one unit: "E4", "e-4" and "E 4". */
export function getUnitKey(name: string): string {
  return getNameKey(name) || name.trim();
}

/** Whether one name may abbreviate the other, as "E4" does "Engine 4", or equals it. */
export function areUnitNamesSimilar(firstName: string, secondName: string): boolean {
  const [firstKey, secondKey] = [getUnitKey(firstName), getUnitKey(secondName)];
  const [, firstWord = '', firstNumber] = /^(\D+)(\d.*)$/.exec(firstKey) ?? [];
  const [, secondWord = '', secondNumber] = /^(\D+)(\d.*)$/.exec(secondKey) ?? [];
  const isAbbreviated = firstWord.startsWith(secondWord) || secondWord.startsWith(firstWord);
  return (
    firstKey === secondKey ||
    (firstNumber !== undefined && firstNumber === secondNumber && isAbbreviated)
  );
}

/** Keeps the first spelling of each name, and no blank one. */
export function removeDuplicateNames(names: readonly string[]): string[] {
  const spellingsByKey = groupItems([...new Set(names)].filter(Boolean), getUnitKey);
  return Array.from(spellingsByKey.values(), spellings => spellings[0]!);
}

/** Like `removeDuplicateNames`, but trims each name and omits one with no letter or digit. */
export function getDistinctNames(names: readonly string[]): string[] {
  return removeDuplicateNames(names)
    .filter(name => getNameKey(name) !== '')
    .map(name => name.trim());
}

export function collapseSpaces(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Splits a typed or pasted list at commas, semicolons, tabs and line breaks. */
export function parseNameList(text: string): string[] {
  return removeDuplicateNames(text.split(/[,;\t\r\n]/).map(collapseSpaces));
}

export function getNameLengthError(...names: string[]): string | undefined {
  return names.map(name => getLengthError('A name', name, MAX_NAME_LENGTH)).find(Boolean);
}
