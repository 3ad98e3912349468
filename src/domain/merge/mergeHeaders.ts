import { getKindProfile } from '../board/kinds';
import type {
  Incident,
  IncidentKind,
  IncidentValues,
  OperationalPeriod,
  PeriodInput,
} from '../incident/incident';
import {
  MAX_COMPLETED_BY_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NUMBER_LENGTH,
} from '../incident/validation';
import {
  getIncidentValues,
  getPeriodIdentifiers,
  getPeriodValues,
} from '../records/incidentHeader';
import { formatDateTime, getEpochMs } from '../time/timestamp';
import { createId } from '../utils/id';
import {
  applyResolutions,
  askAboutConflict,
  mergeValues,
  type ConflictWording,
  type Resolutions,
  type RevisedValues,
} from './mergeValues';
import { mapSides, SIDES, type MergeContext, type Sides } from './questions';

const INCIDENT_WORDINGS: Record<keyof IncidentValues, Omit<ConflictWording, 'scope'>> = {
  name: { title: 'Incident name', maxTextLength: MAX_NAME_LENGTH },
  number: { title: 'Incident number', maxTextLength: MAX_NUMBER_LENGTH },
  kind: {
    title: 'Kind of incident',
    maxTextLength: 0,
    formatValue: kind => getKindProfile(kind as IncidentKind).label,
  },
  workPeriodMinutes: { title: 'Work period in minutes', maxTextLength: 0 },
  closedAt: { title: 'Incident closed', maxTextLength: 0 },
};

interface MergedPeriods {
  /** Ordered by index. Includes the omitted ones. */
  periods: OperationalPeriod[];
  /** The id in `periods` of each period of the file. */
  idsByRemoteId: ReadonlyMap<string, string>;
  /** The file's periods that stay deleted. */
  omittedIds: string[];
}

function buildHeader<Header>(
  { now }: MergeContext,
  localHeader: Header,
  union: RevisedValues,
  resolutions: Resolutions,
): Header {
  const { values, revisions } =
    Object.keys(resolutions).length > 0 ? applyResolutions(union, resolutions, now) : union;
  return { ...localHeader, ...values, revisions };
}

/** Leaves `periods` as they are on this device. */
export function mergeIncidentValues(context: MergeContext, incidents: Sides<Incident>): Incident {
  const union = mergeValues(
    mapSides(incidents, side => ({ ...side, values: { ...getIncidentValues(side) } })),
  );
  const entries = union.conflicts.map(conflict => {
    const wording = INCIDENT_WORDINGS[conflict.key as keyof IncidentValues];
    const scope = incidents.local.id;
    return [conflict.key, askAboutConflict(context, conflict, { ...wording, scope }).value];
  });
  return buildHeader(context, incidents.local, union, Object.fromEntries(entries));
}

function askAboutRange(context: MergeContext, periods: Sides<OperationalPeriod>): Resolutions {
  const answer = context.askQuestion({
    id: `${periods.local.id}/range`,
    topic: 'value',
    title: `OP ${periods.local.index} · Start and end`,
    options: SIDES.map(side => ({
      answer: side,
      label: `${formatDateTime(periods[side].start)} to ${formatDateTime(periods[side].end)}`,
      recordedAt: periods[side].revisions.at(-1)?.recordedAt,
    })),
    answer: 'local',
  });
  const { start, end } = answer === 'remote' ? periods.remote : periods.local;
  return { start, end };
}

/** Start and end are one question, because one side's start can lie after the other's end. */
function mergePeriod(context: MergeContext, periods: Sides<OperationalPeriod>): OperationalPeriod {
  const { local } = periods;
  const union = mergeValues(
    mapSides(periods, side => ({ ...side, values: { ...getPeriodValues(side) } })),
  );
  const { start, end }: PeriodInput = { ...local, ...union.values };
  const hasRangeConflict =
    union.conflicts.some(({ key }) => key !== 'completedBy') ||
    getEpochMs(end) <= getEpochMs(start);
  const resolutions = hasRangeConflict ? askAboutRange(context, periods) : {};
  const nameConflict = union.conflicts.find(({ key }) => key === 'completedBy');
  if (nameConflict) {
    const title = `OP ${local.index} · Completed by`;
    const wording = { scope: local.id, title, maxTextLength: MAX_COMPLETED_BY_LENGTH };
    resolutions.completedBy = askAboutConflict(context, nameConflict, wording).value;
  }
  return buildHeader(context, local, union, resolutions);
}

function shouldOmitPeriod(context: MergeContext, period: OperationalPeriod): boolean {
  const answer = context.askQuestion({
    id: `${period.id}/deleted`,
    topic: 'deletedPeriod',
    title: `OP ${period.index} · from ${formatDateTime(period.start)}`,
    options: [
      {
        answer: 'omit',
        label: 'Leave it deleted',
        description: 'Its units on scene and open alerts still come across',
      },
      { answer: 'restore', label: 'Bring it back', description: 'With the entries in this file' },
    ],
    answer: 'omit',
  });
  return answer === 'omit';
}

/** Pairs by id or a shared revision, and then by number. A period that is added gets a new id. */
export function mergePeriods(
  context: MergeContext,
  incidents: Sides<Incident>,
  deletedIds: ReadonlySet<string>,
): MergedPeriods {
  const unpairedPeriods = new Set(incidents.local.periods);
  const periods: OperationalPeriod[] = [];
  const omittedPeriods: OperationalPeriod[] = [];
  const idsByRemoteId = new Map<string, string>();

  function addPeriod(list: OperationalPeriod[], remote: OperationalPeriod, index: number): void {
    list.push({ ...remote, id: createId(), index });
    idsByRemoteId.set(remote.id, list.at(-1)!.id);
  }

  /** Returns whether a local period matched. */
  function pairPeriod(
    remote: OperationalPeriod,
    isMatch: (local: OperationalPeriod) => boolean,
  ): boolean {
    const local = [...unpairedPeriods].find(isMatch);
    if (local) {
      unpairedPeriods.delete(local);
      periods.push(mergePeriod(context, { local, remote }));
      idsByRemoteId.set(remote.id, local.id);
    }
    return local !== undefined;
  }

  for (const remote of incidents.remote.periods) {
    const identifiers = new Set(getPeriodIdentifiers(remote));
    pairPeriod(remote, local => getPeriodIdentifiers(local).some(id => identifiers.has(id)));
  }
  for (const remote of incidents.remote.periods.filter(({ id }) => !idsByRemoteId.has(id))) {
    const wasDeleted = getPeriodIdentifiers(remote).some(id => deletedIds.has(id));
    if (wasDeleted && shouldOmitPeriod(context, remote)) {
      addPeriod(omittedPeriods, remote, remote.index);
    } else if (!pairPeriod(remote, local => local.index === remote.index)) {
      const usedIndexes = [...periods, ...unpairedPeriods].map(period => period.index);
      const isIndexUsed = usedIndexes.includes(remote.index);
      addPeriod(periods, remote, isIndexUsed ? Math.max(...usedIndexes) + 1 : remote.index);
    }
  }
  return {
    periods: [...omittedPeriods, ...periods, ...unpairedPeriods].sort(
      (first, second) => first.index - second.index,
    ),
    idsByRemoteId,
    omittedIds: omittedPeriods.map(period => period.id),
  };
}
