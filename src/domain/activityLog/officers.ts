import type { ActivityLogEntry, ChecklistRun, Officer, OfficerTerm } from '../formModel/checklist';
import type { ChecklistRole } from '../formModel/template';
import type { PeriodInput } from '../incident/incident';

/** Fixed, so that two devices that name the position's first officer edit the same record. */
export const FIRST_OFFICER_ID = 'first';

const UNNAMED_OFFICER: OfficerTerm = {
  id: FIRST_OFFICER_ID,
  officerName: null,
  homeAgency: null,
  startedAt: null,
};

/** Null unless `role` is IC. The IC defaults to `inheritedName`, or else to `completedBy`. */
export function getDefaultOfficerName(
  run: ChecklistRun | undefined,
  period: PeriodInput,
  role: ChecklistRole,
): string | null {
  return role === 'IC' ? (run?.inheritedName ?? period.completedBy) : null;
}

export function applyDefaultName(
  officers: readonly OfficerTerm[] | undefined,
  defaultName: string | null,
): OfficerTerm[] {
  const [first = UNNAMED_OFFICER, ...reliefs] = officers ?? [];
  return [{ ...first, officerName: first.officerName ?? defaultName }, ...reliefs];
}

/** Returns the period's officers in the order of relief, as they show and print. Never empty. */
export function getOfficers(
  run: ChecklistRun | undefined,
  period: PeriodInput,
  role: ChecklistRole,
): OfficerTerm[] {
  return applyDefaultName(run?.officers, getDefaultOfficerName(run, period, role));
}

/** Returns what the header of a checklist prints for all of its `officers`. */
export function joinOfficers(officers: readonly Officer[]): Officer {
  const joinValues = (key: keyof Officer): string =>
    [...new Set(officers.flatMap(officer => officer[key] ?? []))].join(', then ');
  return { officerName: joinValues('officerName'), homeAgency: joinValues('homeAgency') };
}

export function getEntryOfficerId(entry: ActivityLogEntry): string {
  return entry.officerId ?? FIRST_OFFICER_ID;
}
