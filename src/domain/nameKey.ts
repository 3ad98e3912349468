import { foldText } from './search/foldText';

const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~]+/g;
const DIGIT_PATTERN = /\d/;

/**
 * Returns the same key for names that differ only in case, accents, spaces or punctuation. A
 * separator between digits is significant: `Engine 1-1` is not `Engine 11`.
 */
export function getNameKey(name: string): string {
  const text = foldText(name);
  return text.replace(SEPARATOR_PATTERN, (separator, index: number) => {
    const neighbors = [text.charAt(index - 1), text.charAt(index + separator.length)];
    return neighbors.every(character => DIGIT_PATTERN.test(character)) ? ' ' : '';
  });
}
