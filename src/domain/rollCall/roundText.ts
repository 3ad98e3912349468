import { UNKNOWN_TEXT } from '../formulas/quantity';
import { formatCount } from '../text/counts';
import { formatDuration, MS_PER_MINUTE } from '../time/duration';
import { formatTime, getEpochMs, parseTimestamp } from '../time/timestamp';
import { sumNumbers } from '../utils/arrays';
import { ALL_ACCOUNTED_TEXT } from './parFields';
import { STATUSES_BY_SEVERITY, type MemberStatus, type Round, type RoundMember } from './rounds';

const NO_UNITS_TEXT = 'No units called';

/** With more lines, a dialog's buttons would not fit on a small screen. */
const MAX_NAMED_UNIT_COUNT = 4;

type MemberCounts = Pick<RoundMember, 'status' | 'expectedCount' | 'countedCount'>;

/** Negative for a surplus. */
function getMissingCount({ expectedCount, countedCount }: MemberCounts): number {
  return (expectedCount ?? 0) - (countedCount ?? 0);
}

function selectMembers({ members }: Round, status: MemberStatus): RoundMember[] {
  return members.filter(member => member.status === status);
}

export function getMemberStatusText(member: MemberCounts): string {
  const missingCount = getMissingCount(member);
  switch (member.status) {
    case 'accounted':
      return missingCount < 0 ? `${-missingCount} extra` : 'Accounted for';
    case 'short':
      return `${missingCount} missing`;
    case 'unanswered':
      return 'Not answered';
    case 'unconfirmed':
      return 'Unconfirmed';
  }
}

export function getHeadCountText(member: MemberCounts): string {
  const expectedText = member.expectedCount ?? UNKNOWN_TEXT;
  return member.status === 'unanswered'
    ? `crew of ${expectedText}`
    : `${member.countedCount ?? UNKNOWN_TEXT} of ${expectedText}`;
}

/** "All accounted for", "2 missing, 1 unit not answered". */
export function getResultText(round: Round): string {
  if (round.status === 'accounted') {
    return ALL_ACCOUNTED_TEXT;
  }
  const missingCount = sumNumbers(selectMembers(round, 'short').map(getMissingCount));
  const unansweredCount = selectMembers(round, 'unanswered').length;
  const unconfirmedCount = selectMembers(round, 'unconfirmed').length;
  const parts = [
    missingCount > 0 && `${missingCount} missing`,
    unansweredCount > 0 && `${formatCount(unansweredCount, 'unit')} not answered`,
    unconfirmedCount > 0 && `${formatCount(unconfirmedCount, 'unit')} unconfirmed`,
  ];
  return parts.filter(Boolean).join(', ') || NO_UNITS_TEXT;
}

/** Names only the round's most severe status, so that it fits on one line. */
export function getRoundHeadline(round: Round): string {
  const members = selectMembers(round, round.status);
  switch (round.status) {
    case 'accounted':
      return ALL_ACCOUNTED_TEXT;
    case 'short':
      return `${sumNumbers(members.map(getMissingCount))} missing`;
    case 'unanswered':
      return `${members.length} not answered`;
    case 'unconfirmed':
      return members.length > 0 ? `${members.length} unconfirmed` : NO_UNITS_TEXT;
  }
}

export function getAnsweredText({ members }: Round): string {
  const answeredCount = members.filter(member => member.status !== 'unanswered').length;
  return `${answeredCount} of ${formatCount(members.length, 'unit')} answered`;
}

/** Returns lines such as "Ladder 7: 1 missing", short units first; blank if there are none. */
export function getUnaccountedText(round: Round): string {
  const lines = STATUSES_BY_SEVERITY.filter(status => status !== 'accounted')
    .flatMap(status => selectMembers(round, status))
    .map(member => `${member.name}: ${getMemberStatusText(member).toLowerCase()}`);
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
