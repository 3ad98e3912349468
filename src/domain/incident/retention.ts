import { clamp } from '../formModel/geometry';
import { MS_PER_DAY } from '../time/duration';
import { getEpochMs } from '../time/timestamp';
import type { DeletedItem } from './incident';

export const RETENTION_DAY_COUNT = 30;

const RETENTION_MS = RETENTION_DAY_COUNT * MS_PER_DAY;

/** A longer interval between two checks is indistinguishable from a clock that was set forward. */
const MAX_TRUSTED_GAP_MS = 2 * MS_PER_DAY;

export interface Retention {
  checkedAtMs: number;
  /** Purge times, in epoch ms, that override `deletedAt` + RETENTION_MS. Keyed by item id. */
  postponements: Readonly<Record<string, number>>;
}

function getPurgeMs(item: DeletedItem, { postponements }: Retention): number {
  return postponements[item.id] ?? getEpochMs(item.deletedAt) + RETENTION_MS;
}

function findPostponement(
  item: DeletedItem,
  retention: Retention,
  nowMs: number,
): number | undefined {
  const deletedAtMs = getEpochMs(item.deletedAt);
  const ageMs = nowMs - deletedAtMs;
  const postponement = retention.postponements[item.id];
  if (ageMs < 0) {
    // The clock was ahead at the deletion.
    return postponement ?? nowMs + RETENTION_MS;
  }
  if (ageMs < RETENTION_MS) {
    return undefined;
  }
  const gapMs = nowMs - Math.max(retention.checkedAtMs, deletedAtMs);
  return (
    postponement ?? (gapMs > MAX_TRUSTED_GAP_MS ? deletedAtMs + RETENTION_MS + gapMs : undefined)
  );
}

/** An item that expires during a gap above MAX_TRUSTED_GAP_MS is postponed by that gap, once. */
export function checkRetention(
  items: readonly DeletedItem[],
  previous: Retention,
  nowMs: number,
): { retention: Retention; expiredItems: DeletedItem[] } {
  const entries = items.map(item => [item.id, findPostponement(item, previous, nowMs)]);
  const postponements = Object.fromEntries(entries.filter(([, purgeMs]) => purgeMs !== undefined));
  const retention = { checkedAtMs: nowMs, postponements };
  return { retention, expiredItems: items.filter(item => getPurgeMs(item, retention) <= nowMs) };
}

export function getRemainingDayCount(
  item: DeletedItem,
  retention: Retention,
  nowMs: number,
): number {
  const dayCount = Math.ceil((getPurgeMs(item, retention) - nowMs) / MS_PER_DAY);
  return clamp(dayCount, 1, RETENTION_DAY_COUNT);
}
