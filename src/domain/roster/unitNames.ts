import { getNameKey } from '../nameKey';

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
