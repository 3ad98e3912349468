import { parseCount } from '../fields/count';
import { hasValue } from '../fields/fieldValue';
import { formatTimeOfDay, parseTimeOfDay, wrapToDay } from '../fields/timeOfDay';
import { UNKNOWN_TEXT } from './quantity';

/** Returns `HH:mm`, wrapped past midnight; blank until both inputs are entered. */
export function getTimeAfter(startText: string, minutesText: string): string {
  if (!hasValue(startText) || !hasValue(minutesText)) {
    return '';
  }
  const [start, minutes] = [parseTimeOfDay(startText), parseCount(minutesText)];
  return start === null || minutes === null ? UNKNOWN_TEXT : formatTimeOfDay(start + minutes);
}

/** An end that is earlier than the start is on the next day. */
export function getMinutesBetween(startText: string, endText: string): string {
  if (!hasValue(startText) || !hasValue(endText)) {
    return '';
  }
  const [start, end] = [parseTimeOfDay(startText), parseTimeOfDay(endText)];
  return start === null || end === null ? UNKNOWN_TEXT : String(wrapToDay(end - start));
}
