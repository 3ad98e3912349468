import {
  compareBySequence,
  type RecordPatch,
  type RecordValue,
  type Revision,
} from '../records/record';
import { addRevision, areValuesEqual } from '../records/revisions';
import { parseTimestamp, type Timestamp } from '../time/timestamp';
import { formatTimeRelativeTo } from '../time/timeText';
import { createId } from '../utils/id';
import {
  getOtherSide,
  mapSides,
  SIDES,
  type MergeContext,
  type Side,
  type Sides,
} from './questions';

/** A record, or the header of an incident or a period. */
export interface RevisedValues {
  values: RecordPatch;
  revisions: readonly Revision[];
}

/** One side's value of a key, and the latest revision that changed it. */
interface KeyState {
  value: RecordValue | null;
  revision: Revision;
}

/** Each side changed `key` without seeing the other's change, and the values differ. */
export interface Conflict extends Sides<KeyState> {
  key: string;
}

export type Resolutions = Record<string, RecordValue | null>;

export interface ConflictWording {
  /** Conflicts with the same scope, key and revisions are one question. */
  scope: string;
  title: string;
  /** Keep both is offered if the joined text is no longer than this. */
  maxTextLength: number;
  /** Returns undefined for a value that needs no special wording. */
  formatValue?: (value: RecordValue) => string | undefined;
}

export function getUnseenRevisions(
  revisions: readonly Revision[],
  seenRevisions: readonly Revision[],
): Revision[] {
  const seenIds = new Set(seenRevisions.map(revision => revision.id));
  return revisions.filter(revision => !seenIds.has(revision.id));
}

/** Returns the side that has every revision of the other, or null when neither has. */
export function findDescendantSide({ local, remote }: Sides<readonly Revision[]>): Side | null {
  if (getUnseenRevisions(remote, local).length === 0) {
    return 'local';
  }
  return getUnseenRevisions(local, remote).length === 0 ? 'remote' : null;
}

/** Merges key by key. A conflicting key keeps its local value until `applyResolutions`. */
export function mergeValues(
  sides: Sides<RevisedValues>,
): RevisedValues & { conflicts: Conflict[] } {
  const { local, remote } = sides;
  const revisions = getUnseenRevisions(remote.revisions, local.revisions)
    .concat(local.revisions)
    .sort(compareBySequence);
  // Key order is the order of a round's members, so every device must derive the same one.
  const keys = new Set([...revisions, local, remote].flatMap(({ values }) => Object.keys(values)));
  const values: Resolutions = {};
  const conflicts: Conflict[] = [];
  for (const key of keys) {
    const histories = mapSides(sides, side => side.revisions.filter(item => key in item.values));
    const descendantSide = findDescendantSide(histories);
    values[key] = sides[descendantSide ?? 'local'].values[key] ?? null;
    if (!descendantSide && !areValuesEqual(local.values[key], remote.values[key])) {
      conflicts.push({
        key,
        local: { value: local.values[key] ?? null, revision: histories.local.at(-1)! },
        remote: { value: remote.values[key] ?? null, revision: histories.remote.at(-1)! },
      });
    }
  }
  return { values, revisions, conflicts };
}

/** Adds a revision even where a value stays, so that the other side has no conflict. */
export function applyResolutions(
  { values, revisions }: RevisedValues,
  resolutions: Resolutions,
  now: Timestamp,
): RevisedValues {
  const sequence = (revisions.at(-1)?.sequence ?? 0) + 1;
  return {
    values: { ...values, ...resolutions },
    revisions: addRevision(revisions, { id: createId(), sequence, recordedAt: now }, resolutions),
  };
}

/** Compares by sequence and id, so that the result does not depend on either device's clock. */
export function getEarlierSide({ local, remote }: Sides<{ revision: Revision }>): Side {
  return compareBySequence(local.revision, remote.revision) < 0 ? 'local' : 'remote';
}

/** Returns the earlier side's value, and then the other's. */
export function getOrderedValues(conflict: Conflict): (RecordValue | null)[] {
  const earlierSide = getEarlierSide(conflict);
  return [conflict[earlierSide].value, conflict[getOtherSide(earlierSide)].value];
}

/** Appends the lines, or the parts between slashes, that `firstText` lacks. */
export function joinTexts(firstText: string, secondText: string): string {
  const separator = (firstText + secondText).includes('\n') ? '\n' : ' / ';
  const firstParts = new Set(firstText.split(separator));
  const addedParts = secondText.split(separator).filter(part => !firstParts.has(part));
  return [firstText, ...addedParts].filter(Boolean).join(separator);
}

function isFreeText(value: RecordValue | null | undefined): value is string {
  return typeof value === 'string' && !parseTimestamp(value);
}

function formatPlainValue(value: RecordValue, now: Timestamp): string {
  const timestamp = parseTimestamp(value);
  if (timestamp) {
    return formatTimeRelativeTo(timestamp, now);
  }
  return value === true ? 'Checked' : String(value);
}

/** The default answer loses no text, because the history keeps none. */
export function askAboutConflict(
  { now, askQuestion }: MergeContext,
  conflict: Conflict,
  { scope, title, maxTextLength, formatValue }: ConflictWording,
): { value: RecordValue | null; side: Side } {
  const [first, second] = getOrderedValues(conflict);
  const joinedText = isFreeText(first) && isFreeText(second) ? joinTexts(first, second) : null;
  const canKeepBoth = joinedText !== null && joinedText.length <= maxTextLength;
  const filledSide = conflict.local.value === null ? 'remote' : 'local';
  const sideOptions = SIDES.map(side => {
    const { value, revision } = conflict[side];
    const label = value === null ? 'Blank' : (formatValue?.(value) ?? formatPlainValue(value, now));
    return { answer: side, label, recordedAt: revision.recordedAt };
  });
  const answer = askQuestion({
    id: [scope, conflict.key, conflict.local.revision.id, conflict.remote.revision.id].join('/'),
    topic: 'value',
    title,
    options: canKeepBoth ? [...sideOptions, { answer: 'both', label: 'Keep both' }] : sideOptions,
    answer: canKeepBoth ? 'both' : filledSide,
  });
  const side = answer === 'remote' ? 'remote' : 'local';
  return { value: answer === 'both' ? joinedText : conflict[side].value, side };
}
