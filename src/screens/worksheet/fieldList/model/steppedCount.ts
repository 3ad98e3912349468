import { parseCount } from '../../../../domain/fields/count';
import { hasValue } from '../../../../domain/fields/fieldValue';

/**
 * Returns the text after a tap on minus or plus. Minus turns a blank into 0. The result is null
 * below zero and for text such as "~12", which a tap must not replace.
 */
export function getSteppedCount(text: string, step: 1 | -1): string | null {
  if (!hasValue(text)) {
    return String(Math.max(step, 0));
  }
  const count = parseCount(text);
  return count === null || count + step < 0 ? null : String(count + step);
}
