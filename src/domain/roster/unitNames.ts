import { groupItems } from '../groupItems';
import { getLengthError } from '../incidentValidation';
import { getNameKey } from '../nameKey';

/** For a name that is entered on the Board or in My department. */
const MAX_NAME_LENGTH = 80;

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
