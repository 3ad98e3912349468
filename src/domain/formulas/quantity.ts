import { parseCount } from '../text/counts';

export const UNKNOWN_TEXT = '?';

/** Null is blank. A partial quantity is `amount` plus entries that are not numbers. */
export type Quantity = { amount: number; isPartial: boolean } | null;

export const UNKNOWN_QUANTITY: Quantity = { amount: 0, isPartial: true };

export function toQuantity(amount: number): Quantity {
  return { amount, isPartial: false };
}

export function parseQuantity(text: string): Quantity {
  if (text.trim() === '') {
    return null;
  }
  const count = parseCount(text);
  return count === null ? UNKNOWN_QUANTITY : toQuantity(count);
}

/** A total of blanks is blank. */
export function sumQuantities(quantities: Quantity[]): Quantity {
  const terms = quantities.filter(quantity => quantity !== null);
  if (terms.length === 0) {
    return null;
  }
  return {
    amount: terms.reduce((total, term) => total + term.amount, 0),
    isPartial: terms.some(term => term.isPartial),
  };
}

export function isNegative(quantity: Quantity): boolean {
  return quantity !== null && quantity.amount < 0;
}

/** A blank `subtrahend` is 0. A blank `minuend` minus a nonzero `subtrahend` is unknown. */
export function subtractQuantity(minuend: Quantity, subtrahend: Quantity): Quantity {
  if (!minuend && !subtrahend?.amount && !subtrahend?.isPartial) {
    return null;
  }
  if (!minuend || minuend.isPartial || subtrahend?.isPartial) {
    return UNKNOWN_QUANTITY;
  }
  return toQuantity(minuend.amount - (subtrahend?.amount ?? 0));
}

/** Returns `17`, `17 + ?`, `?` or the empty string. */
export function formatQuantity(quantity: Quantity): string {
  if (!quantity) {
    return '';
  }
  if (!quantity.isPartial) {
    return String(quantity.amount);
  }
  return quantity.amount === 0 ? UNKNOWN_TEXT : `${quantity.amount} + ${UNKNOWN_TEXT}`;
}
