/** `toLocaleString` would build a formatter on each call, and selectors call it per keystroke. */
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(count: number): string {
  return NUMBER_FORMAT.format(count);
}

/** "1 OP", "5,000 strokes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
