import { parseCount } from '../fields/count';
import { hasValue } from '../fields/fieldValue';
import { formatMinuteOfDay, parseMinuteOfDay, wrapToDay } from '../fields/timeOfDay';
import { UNKNOWN_TEXT } from './quantity';

/** Returns `HH:mm`, wrapped past midnight; blank until both inputs are entered. */
export function getTimeAfter(startText: string, minutesText: string): string {
  if (!hasValue(startText) || !hasValue(minutesText)) {
    return '';
  }
  const [start, minutes] = [parseMinuteOfDay(startText), parseCount(minutesText)];
  return start === null || minutes === null ? UNKNOWN_TEXT : formatMinuteOfDay(start + minutes);
}

/** An end that is earlier than the start is on the next day. */
export function getMinutesBetween(startText: string, endText: string): string {
  if (!hasValue(startText) || !hasValue(endText)) {
    return '';
  }
  const [start, end] = [parseMinuteOfDay(startText), parseMinuteOfDay(endText)];
  return start === null || end === null ? UNKNOWN_TEXT : String(wrapToDay(end - start));
}
