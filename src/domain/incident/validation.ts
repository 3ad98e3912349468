import { formatCount } from '../text/counts';
import { getEpochMs } from '../time/timestamp';
import type { IncidentInput, PeriodInput, PeriodRange } from './incident';

export const MAX_NAME_LENGTH = 120;
export const MAX_NUMBER_LENGTH = 40;
export const MAX_COMPLETED_BY_LENGTH = 80;

/** The incident's header as typed. */
export interface IncidentDraft {
  name: string;
  number: string;
}

/** An operational period as typed. */
export interface PeriodDraft extends PeriodRange {
  completedBy: string;
}

export type DraftErrors<Draft> = Partial<Record<keyof Draft, string>>;

/** Counts code points, so a character outside the basic plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Surrounding whitespace does not count, because it is not stored. */
export function getLengthError(subject: string, text: string, limit: number): string | undefined {
  return countCharacters(text.trim()) > limit
    ? `${subject} can have at most ${formatCount(limit, 'character')}`
    : undefined;
}

export function validateIncident(draft: IncidentDraft): DraftErrors<IncidentDraft> {
  return {
    name: draft.name.trim()
      ? getLengthError('The name', draft.name, MAX_NAME_LENGTH)
      : 'Enter an incident name',
    number: getLengthError('The number', draft.number, MAX_NUMBER_LENGTH),
  };
}

export function validatePeriod(draft: PeriodDraft): DraftErrors<PeriodDraft> {
  return {
    end: getEpochMs(draft.end) > getEpochMs(draft.start) ? undefined : 'End must be after start',
    completedBy: getLengthError('“Completed by”', draft.completedBy, MAX_COMPLETED_BY_LENGTH),
  };
}

export function hasErrors(errors: Record<string, string | undefined>): boolean {
  return Object.values(errors).some(error => error !== undefined);
}

export function toIncidentInput(draft: IncidentDraft): IncidentInput {
  return { name: draft.name.trim(), number: draft.number.trim() || null };
}

export function toPeriodInput(draft: PeriodDraft): PeriodInput {
  return { start: draft.start, end: draft.end, completedBy: draft.completedBy.trim() || null };
}

export function toPeriodDraft(period: PeriodInput): PeriodDraft {
  return { start: period.start, end: period.end, completedBy: period.completedBy ?? '' };
}
