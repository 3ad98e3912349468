import { parseTimestamp } from '../fields/input';
import { UNKNOWN_TEXT } from '../formulas/quantity';
import { getRoundResultText } from './roundTally';
import { formatDuration } from '../periods';
import { formatCount } from '../plural';
import { sumNumbers } from '../sumNumbers';
import { formatTime, getEpochMs, MS_PER_MINUTE } from '../timestamp';
import { STATUSES_BY_SEVERITY, type Round, type RoundUnit } from './rounds';

const NO_UNITS_TEXT = 'No units called';

/** More lines would push a dialog's buttons off a small screen. */
const MAX_NAMED_UNIT_COUNT = 4;

/** Negative for a surplus. */
function getShortfall({ expectedCount, countedCount }: RoundUnit): number {
  return (expectedCount ?? 0) - (countedCount ?? 0);
}

export function getUnitStatusText(unit: RoundUnit): string {
  const shortfall = getShortfall(unit);
  switch (unit.status) {
    case 'accounted':
      return shortfall < 0 ? `${-shortfall} extra` : 'Accounted for';
    case 'short':
      return `${shortfall} missing`;
    case 'silent':
      return 'Not answered';
    case 'unconfirmed':
      return 'Unconfirmed';
  }
}

export function getHeadCountText(unit: RoundUnit): string {
  const expectedText = unit.expectedCount ?? UNKNOWN_TEXT;
  return unit.status === 'silent'
    ? `crew of ${expectedText}`
    : `${unit.countedCount ?? UNKNOWN_TEXT} of ${expectedText}`;
}

export function getResultText({ tally }: Round): string {
  return getRoundResultText(tally) || NO_UNITS_TEXT;
}

/** Names only the round's most severe status, so that it fits on one line. */
export function getRoundHeadline({ status, units }: Round): string {
  const matchingUnits = units.filter(unit => unit.status === status);
  switch (status) {
    case 'accounted':
      return 'All accounted for';
    case 'short':
      return `${sumNumbers(matchingUnits.map(getShortfall))} missing`;
    case 'silent':
      return `${matchingUnits.length} not answered`;
    case 'unconfirmed':
      return units.length > 0 ? `${matchingUnits.length} unconfirmed` : NO_UNITS_TEXT;
  }
}

export function getAnsweredText({ units }: Round): string {
  const answeredCount = units.filter(unit => unit.status !== 'silent').length;
  return `${answeredCount} of ${formatCount(units.length, 'unit')} answered`;
}

/** Returns lines such as "Ladder 7: 1 missing", short units first; blank if there are none. */
export function getUnaccountedText({ units }: Round): string {
  const lines = STATUSES_BY_SEVERITY.filter(status => status !== 'accounted')
    .flatMap(status => units.filter(unit => unit.status === status))
    .map(unit => `${unit.name}: ${getUnitStatusText(unit).toLowerCase()}`);
  const omittedCount = lines.length - MAX_NAMED_UNIT_COUNT;
  const shownLines =
    omittedCount > 1
      ? [...lines.slice(0, MAX_NAMED_UNIT_COUNT), `and ${omittedCount} more units`]
      : lines;
  return shownLines.join('\n');
}

export function getRoundTitle({ roundNumber, trigger }: Round): string {
  return trigger ? `Round ${roundNumber} · ${trigger}` : `Round ${roundNumber}`;
}

function formatTypedTime(text: string): string {
  const timestamp = parseTimestamp(text);
  return timestamp ? formatTime(timestamp) : text;
}

export function getCalledText({ calledAt }: Round): string {
  return calledAt ? `Called ${formatTypedTime(calledAt)}` : 'No call time';
}

export function getRoundTimesText(round: Round): string {
  const completedText = round.completedAt && `, completed ${formatTypedTime(round.completedAt)}`;
  return getCalledText(round) + completedText;
}

/** Blank in the round's first minute, and without a timestamp. */
export function getAgeText({ calledAt }: Round, nowMs: number): string {
  const timestamp = parseTimestamp(calledAt);
  const ageMinutes = timestamp ? Math.floor((nowMs - getEpochMs(timestamp)) / MS_PER_MINUTE) : 0;
  return ageMinutes > 0 ? `${formatDuration(ageMinutes)} ago` : '';
}
