import moment from 'moment';
import { type FieldValues, getText, hasValue } from '../formModel/worksheet';
import { parseCount } from '../text/counts';
import { toDeviceTime } from '../time/deviceZone';
import { MS_PER_MINUTE } from '../time/duration';
import {
  getEpochMinute,
  hasDeviceOffset,
  parseTimestamp,
  type Timestamp,
  toTimestamp,
} from '../time/timestamp';
import { resolveOperand, type FormulaResult, type Operand, type TimeFormula } from './formula';
import type { FormulaContext } from './periodContext';
import { UNKNOWN_TEXT } from './quantity';

/** The minutes between two marks of the incident clock. */
export const CLOCK_MARK_MINUTES = 10;

/**
 * The result follows a DST transition of the device's time zone if `start` has that zone's offset.
 * A `start` that was recorded in another zone keeps its offset.
 */
function addMinutes(start: Timestamp, minutes: number): Timestamp {
  const endMs = (getEpochMinute(start) + minutes) * MS_PER_MINUTE;
  const recordedStart = moment.parseZone(start);
  return toTimestamp(
    hasDeviceOffset(start)
      ? toDeviceTime(endMs)
      : recordedStart.startOf('minute').add(minutes, 'minutes'),
  );
}

/** Returns a Timestamp, `?` when an input does not parse, or blank until both are entered. */
export function getTimeAfter(startText: string, minutesText: string): string {
  if (!hasValue(startText) || !hasValue(minutesText)) {
    return '';
  }
  const [start, minutes] = [parseTimestamp(startText), parseCount(minutesText)];
  return start === null || minutes === null ? UNKNOWN_TEXT : addMinutes(start, minutes);
}

/** Returns when the entrant in row `rowNumber` of CW-H's entry log must turn back, if known. */
export function getTurnBackTime(values: FieldValues, rowNumber: number): Timestamp | null {
  const onAir = getText(values, `entryLog.${rowNumber}.onAir`);
  const allowedMinutes = getText(values, `entryLog.${rowNumber}.allowedMinutes`);
  return parseTimestamp(getTimeAfter(onAir, allowedMinutes));
}

export function getMinutesBetween(startText: string, endText: string): FormulaResult {
  if (!hasValue(startText) || !hasValue(endText)) {
    return { text: '' };
  }
  const [start, end] = [parseTimestamp(startText), parseTimestamp(endText)];
  if (start === null || end === null) {
    return { text: UNKNOWN_TEXT };
  }
  const minutes = getEpochMinute(end) - getEpochMinute(start);
  return minutes < 0
    ? { text: UNKNOWN_TEXT, warning: 'The end time is before the start time' }
    : { text: String(minutes) };
}

function getIncidentClockStart({ values, period }: FormulaContext): Timestamp {
  return (
    parseTimestamp(values['sizeUp.onScene']) ??
    parseTimestamp(values['sizeUp.dispatched']) ??
    period.start
  );
}

/** Each round belongs to its nearest mark. Of several, the mark shows the one nearest to it. */
function findRoundAtMark(markMinutes: number, context: FormulaContext): Timestamp | undefined {
  const { roundTimes = [] } = context.period;
  const startMinute = getEpochMinute(getIncidentClockStart(context));
  const getElapsedMinutes = (time: Timestamp): number => getEpochMinute(time) - startMinute;
  const getDistance = (time: Timestamp): number => Math.abs(getElapsedMinutes(time) - markMinutes);
  const getNearestMark = (time: Timestamp): number =>
    Math.max(Math.round(getElapsedMinutes(time) / CLOCK_MARK_MINUTES), 1) * CLOCK_MARK_MINUTES;

  return roundTimes
    .filter(time => getElapsedMinutes(time) >= 0 && getNearestMark(time) === markMinutes)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

export function evaluateTime(formula: TimeFormula, context: FormulaContext): FormulaResult {
  const readText = (operand: Operand): string =>
    getText(context.values, resolveOperand(operand, context.row));

  switch (formula.kind) {
    case 'timeAfter':
      return { text: getTimeAfter(readText(formula.start), readText(formula.minutes)) };
    case 'minutesBetween':
      return getMinutesBetween(readText(formula.start), readText(formula.end));
    case 'roundAtMark':
      return { text: findRoundAtMark(formula.elapsedMinutes, context) ?? '' };
  }
}
