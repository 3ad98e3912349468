import type { Officer } from '../checklist';
import type { PeriodInput } from '../incident';

/** Follows the period's `completedBy` until the officer enters a name. */
export function getOfficerName(officer: Officer | undefined, period: PeriodInput): string {
  return officer?.officerName ?? period.completedBy ?? '';
}
