/** `toLocaleString` would build a formatter on each call, and selectors call it per keystroke. */
const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** "1 OP", "5,000 strokes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
