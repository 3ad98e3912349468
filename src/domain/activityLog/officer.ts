import type { ChecklistRun } from '../checklist';
import type { OperationalPeriod } from '../incident';

/** Follows the period's `completedBy` until the officer enters a name. */
export function getOfficerName(run: ChecklistRun | undefined, period: OperationalPeriod): string {
  return run?.officerName ?? period.completedBy ?? '';
}
