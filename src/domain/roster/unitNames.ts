import { foldText } from '../search/foldText';

const SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/gu;

/**
 * Names with the same key are one unit: "E4", "e-4" and "E 4". A separator counts only between
 * digits, so "Engine 1-1" is not "Engine 11".
 */
export function getUnitKey(name: string): string {
  const key = foldText(name)
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(/(\d) (?=\d)/g, '$1-')
    .replace(/ /g, '');
  return key || name.trim();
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
