import { resolveTypedTime, type TypedTimeContext } from '../fields/typedTime';
import type { Timestamp } from '../timestamp';

const LEADING_TIME_PATTERN =
  /^\s*(\d{1,2}(?:[:.]?\d{2})?(?: ?[ap]\.?m\.?| ?h(?:rs?)?)?)[,:;–—-]?\s+[–—-]?\s*(\S[\s\S]*)$/i;

/** Splits "0911 water on the fire". Returns null unless `text` is a time followed by more text. */
export function splitLeadingTime(
  text: string,
  context: TypedTimeContext,
): { at: Timestamp; text: string } | null {
  const [, timeText, remainingText] = LEADING_TIME_PATTERN.exec(text) ?? [];
  const at = timeText && resolveTypedTime(timeText, context);
  return at && remainingText ? { at, text: remainingText } : null;
}
