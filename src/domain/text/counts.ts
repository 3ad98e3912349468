const PLAIN_COUNT_PATTERN = /^\d{1,9}$/;

/** Digits, optionally grouped in thousands. `2 3` and `1,5` are not counts. */
const COUNT_PATTERN = /^(\d{1,9}|\d{1,3}([, ]\d{3}){1,2})$/;

/** `toLocaleString` would build a formatter on each call, and selectors call it per keystroke. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Returns null when `text` is blank or not a whole number. */
export function parseCount(text: string): number | null {
  // Totals parse every cell on each keystroke, and nearly all cells hold plain digits.
  if (PLAIN_COUNT_PATTERN.test(text)) {
    return Number(text);
  }
  // NFKC maps full-width digits and no-break spaces to ASCII.
  const asciiText = text.normalize('NFKC').trim();
  return COUNT_PATTERN.test(asciiText) ? Number(asciiText.replace(/[, ]/g, '')) : null;
}

export function formatNumber(count: number): string {
  return NUMBER_FORMAT.format(count);
}

/** "1 OP", "5,000 strokes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
