import type {
  Incident,
  IncidentAlerts,
  IncidentInput,
  IncidentSummary,
  IncidentValues,
  MissingUnit,
  OperationalPeriod,
  PeriodInput,
} from '../incident/incident';
import { getMissingUnits } from '../rollCall/missingMembers';
import type { Timestamp } from '../time/timestamp';
import { createId } from '../utils/id';
import { memoizeByArguments } from '../utils/memoize';
import type { IncidentData, RecordList } from './incidentData';
import { getOpenMaydays } from './maydays';
import type { RecordPatch, Revision } from './record';
import { addRevision, getChangedValues } from './revisions';

export const NO_ALERTS: IncidentAlerts = { openMaydayCount: 0, missingUnits: [] };

/** An incident or period counts its own revisions, because it is edited without its records. */
function reviseHeader(
  revisions: readonly Revision[],
  values: RecordPatch,
  patch: RecordPatch,
  now: Timestamp,
): readonly Revision[] {
  const changedValues = getChangedValues(values, patch);
  const stamp = {
    id: createId(),
    sequence: (revisions.at(-1)?.sequence ?? 0) + 1,
    recordedAt: now,
  };
  return Object.keys(changedValues).length > 0
    ? addRevision(revisions, stamp, changedValues)
    : revisions;
}

export function getIncidentValues(incident: IncidentValues): IncidentValues {
  const { name, number, kind, workPeriodMinutes, closedAt } = incident;
  return { name, number, kind, workPeriodMinutes, closedAt };
}

export function getPeriodValues({ start, end, completedBy }: PeriodInput): PeriodInput {
  return { start, end, completedBy };
}

/** A period can have another id on another device, but then shares a revision with it. */
export function getPeriodIdentifiers({ id, revisions }: OperationalPeriod): string[] {
  return [id, ...revisions.map(revision => revision.id)];
}

export function buildIncident(
  input: IncidentInput & Partial<IncidentValues> & { id: string },
  firstPeriod: PeriodInput & { id: string },
  now: Timestamp,
): Incident {
  const values = getIncidentValues({
    kind: null,
    workPeriodMinutes: null,
    closedAt: null,
    ...input,
  });
  const incident = {
    ...values,
    id: input.id,
    createdAt: now,
    updatedAt: now,
    alerts: NO_ALERTS,
    currentPeriodId: firstPeriod.id,
    periods: [],
    revisions: reviseHeader([], {}, { ...values }, now),
  };
  return appendPeriod(incident, firstPeriod, now);
}

export function reviseIncident(
  incident: Incident,
  patch: Partial<IncidentValues>,
  now: Timestamp,
): Incident {
  const revisions = reviseHeader(
    incident.revisions,
    { ...getIncidentValues(incident) },
    patch,
    now,
  );
  return { ...incident, ...patch, revisions, updatedAt: now };
}

/** The new period becomes the current one. */
export function appendPeriod(
  incident: Incident,
  input: PeriodInput & { id: string },
  now: Timestamp,
): Incident {
  const values = getPeriodValues(input);
  const period = {
    ...values,
    id: input.id,
    incidentId: incident.id,
    index: (incident.periods.at(-1)?.index ?? 0) + 1,
    createdAt: now,
    updatedAt: now,
    revisions: reviseHeader([], {}, { ...values }, now),
  };
  const periods = [...incident.periods, period];
  return { ...incident, periods, currentPeriodId: period.id, updatedAt: now };
}

export function revisePeriod(
  incident: Incident,
  period: OperationalPeriod,
  input: PeriodInput,
  now: Timestamp,
): Incident {
  const values = getPeriodValues(input);
  const revisions = reviseHeader(
    period.revisions,
    { ...getPeriodValues(period) },
    { ...values },
    now,
  );
  const revisedPeriod = { ...period, ...values, revisions, updatedAt: now };
  const periods = incident.periods.map(item => (item.id === period.id ? revisedPeriod : item));
  return { ...incident, periods, updatedAt: now };
}

/** The latest remaining period replaces a removed current one. */
export function removePeriod(incident: Incident, periodId: string, now: Timestamp): Incident {
  const periods = incident.periods.filter(period => period.id !== periodId);
  const currentPeriod = periods.find(({ id }) => id === incident.currentPeriodId) ?? periods.at(-1);
  if (!currentPeriod) {
    throw new Error(`Period "${periodId}" is the only period of incident "${incident.id}"`);
  }
  return { ...incident, periods, currentPeriodId: currentPeriod.id, updatedAt: now };
}

/** If another period now has the `index` of `period`, it gets the next unused one. */
export function reinsertPeriod(
  incident: Incident,
  period: OperationalPeriod,
  now: Timestamp,
): Incident {
  const isIndexUsed = incident.periods.some(({ index }) => index === period.index);
  const index = isIndexUsed ? incident.periods.at(-1)!.index + 1 : period.index;
  const periods = [...incident.periods, { ...period, index }].sort(
    (first, second) => first.index - second.index,
  );
  return { ...incident, periods, updatedAt: now };
}

export function summarizeIncident(incident: Incident): IncidentSummary {
  const { periods, currentPeriodId } = incident;
  const latestPeriod = periods.at(-1)!;
  const currentPeriod = periods.find(period => period.id === currentPeriodId) ?? latestPeriod;
  return { ...incident, periodCount: periods.length, currentPeriod, latestPeriod };
}

const toAlerts = memoizeByArguments(
  (missingUnits: readonly MissingUnit[], ...openMaydays: RecordList): IncidentAlerts =>
    missingUnits.length + openMaydays.length === 0
      ? NO_ALERTS
      : { missingUnits, openMaydayCount: openMaydays.length },
);

/** Returns the open Maydays and missing units. The result keeps its identity across other edits. */
export function getIncidentAlerts(data: IncidentData): IncidentAlerts {
  return toAlerts(getMissingUnits(data), ...getOpenMaydays(data));
}
