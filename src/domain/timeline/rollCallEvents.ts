import { ACCOUNTINGS_COLLECTION, CLOCK_COLLECTION, UNITS_COLLECTION } from '../records/collections';
import { getCollectionRecords, type Collection, type IncidentData } from '../records/incidentData';
import { readText, readTime, type IncidentRecord } from '../records/record';
import { getAllRounds, type Round } from '../rollCall/rounds';
import { getMemberStatusText, getResultText, getRoundTitle } from '../rollCall/roundText';
import { memoizeByArguments, memoizeByIdentity } from '../utils/memoize';
import {
  readCollectionEvents,
  readTimeEvents,
  type EventDescription,
  type TimelineEvent,
} from './event';
import { findUnitName } from './unitEvents';

const PAR_EVENT = { category: 'par', source: 'Roll call', formCodes: ['PAR'] } as const;

/** "Ladder 7, 1 missing; Engine 4, not answered". A unit is unanswered only once its round ends. */
function describeUnaccounted({ members, isFinished }: Round): string {
  return members
    .filter(({ status }) => status === 'short' || (isFinished && status !== 'accounted'))
    .map(member => `${member.name}, ${getMemberStatusText(member).toLowerCase()}`)
    .join('; ');
}

function describeResult(round: Round): Pick<EventDescription, 'text' | 'tone'> {
  if (round.status === 'accounted') {
    return { text: `PAR: all ${round.counted?.amount} accounted for`, tone: 'success' };
  }
  const unaccountedText = describeUnaccounted(round);
  return unaccountedText
    ? { text: `PAR: ${unaccountedText}`, tone: 'danger' }
    : { text: `PAR: ${getResultText(round).toLowerCase()}` };
}

function readCanceledRoundEvents(round: Round): TimelineEvent[] {
  const withdrawnText = describeUnaccounted(round);
  const description = { ...PAR_EVENT, source: 'Canceled round' };
  return [
    ...readTimeEvents(round.record, 'calledAt', () => ({ ...description, text: 'PAR called' })),
    ...readTimeEvents(round.record, 'canceledAt', () => ({
      ...description,
      text: withdrawnText ? `PAR canceled, withdrawing: ${withdrawnText}` : 'PAR canceled',
      tone: withdrawnText ? 'danger' : undefined,
    })),
  ];
}

const readRoundEvents = memoizeByIdentity((round: Round): TimelineEvent[] => {
  const { record } = round;
  if (record.values.canceledAt) {
    return readCanceledRoundEvents(round);
  }
  // A round without a completion time has only its call to show a result or a missing member.
  const isResultAtCall =
    !readTime(record, 'completedAt') && (round.isFinished || round.status === 'short');
  return ['calledAt', 'completedAt'].flatMap(key =>
    readTimeEvents(record, key, () => ({
      ...PAR_EVENT,
      source: getRoundTitle(round),
      formTarget: { templateCode: 'PAR', targetFieldId: `rounds.${round.roundNumber}.${key}` },
      ...(key === 'completedAt' || isResultAtCall ? describeResult(round) : { text: 'PAR called' }),
    })),
  );
});

const getAccountingEvents = memoizeByArguments(
  (periods: IncidentData['periods'], accountings: Collection, units: Collection) => {
    function readAccounting(record: IncidentRecord): TimelineEvent[] {
      const title = `${findUnitName(periods, units, record)} accounted for`;
      const text = [title, readText(record, 'note').trim()].filter(Boolean).join(': ');
      return readTimeEvents(record, 'at', () => ({ ...PAR_EVENT, text, tone: 'success' }));
    }
    // An accounting without a unit is written by the deletion of a period, not by the user.
    return readCollectionEvents(periods, accountings, records =>
      records.filter(record => record.values.unitId).flatMap(readAccounting),
    );
  },
);

const getClockEvents = memoizeByArguments((periods: IncidentData['periods'], clock: Collection) =>
  readCollectionEvents(periods, clock, records =>
    records.flatMap(record => [
      ...readTimeEvents(record, 'startedAt', () => ({ ...PAR_EVENT, text: 'PAR clock started' })),
      ...readTimeEvents(record, 'stoppedAt', () => ({ ...PAR_EVENT, text: 'PAR clock stopped' })),
    ]),
  ),
);

/** Returns the rounds, each "Accounted for", and the starts and stops of the PAR clock. */
export function getRollCallEvents(data: IncidentData): TimelineEvent[] {
  const [accountings, units, clock] = [
    ACCOUNTINGS_COLLECTION,
    UNITS_COLLECTION,
    CLOCK_COLLECTION,
  ].map(name => getCollectionRecords(data, name));
  return getAllRounds(data)
    .flatMap(round => readRoundEvents(round))
    .concat(
      getAccountingEvents(data.periods, accountings!, units!),
      getClockEvents(data.periods, clock!),
    );
}
