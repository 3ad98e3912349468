import { getEpochMs, type Timestamp } from './timestamp';

/** `updatedAt` never decreases, although a retried change can be older than a stored one. */
export function getLaterTimestamp(first: Timestamp, second: Timestamp): Timestamp {
  return getEpochMs(second) > getEpochMs(first) ? second : first;
}
