import { getEpochMs, MS_PER_MINUTE, type Timestamp } from './timestamp';

/** `updatedAt` never decreases, although a retried change can be older than a stored one. */
export function getLaterTimestamp(first: Timestamp, second: Timestamp): Timestamp {
  return getEpochMs(second) > getEpochMs(first) ? second : first;
}

export function isSameMinute(first: Timestamp, second: Timestamp): boolean {
  return (
    Math.floor(getEpochMs(first) / MS_PER_MINUTE) === Math.floor(getEpochMs(second) / MS_PER_MINUTE)
  );
}
