import type { BoardProps } from '../../components/useBoardEdits';
import { formatBoardTime } from '../../domain/board/benchmarks';
import type { BoardSection } from '../../domain/board/boardSections';
import type { IncidentData } from '../../domain/records/incidentData';
import { getMissingUnits } from '../../domain/rollCall/missingMembers';
import { formatLocation } from '../../domain/roster/assignments';
import { findDivision } from '../../domain/roster/divisions';
import { isStandbyArea, STANDBY_NAMES, type Placement } from '../../domain/roster/placements';
import { formatDuration, MS_PER_MINUTE } from '../../domain/time/duration';
import { getEpochMs, type Timestamp } from '../../domain/time/timestamp';

/** Holds only primitives, so that a move renders only the tiles that it changes. */
export interface TileContent {
  unitId: string;
  name: string;
  crewCount: number | null;
  caption: string;
  /** Null when the tile counts no minutes. */
  minutesText: string | null;
  /** False unless the unit is working and a work period is set. */
  isPastWorkPeriod: boolean;
  isMissing: boolean;
}

/** Holds only primitives, like TileContent. */
export interface HeadingContent extends Pick<BoardSection, 'area' | 'name'> {
  unitCount: number;
  /** A division's supervisor and channel. */
  details: string;
}

export function getHeadingContent(data: IncidentData, section: BoardSection): HeadingContent {
  const { area, name, placements } = section;
  const division = findDivision(data, name);
  const details = [division?.supervisor, division?.channel].filter(Boolean).join(' · ');
  return { area, name, unitCount: placements.length, details };
}

/** Minutes count from the time as it is shown, without its seconds. */
function getMinuteStartMs(time: Timestamp): number {
  return Math.floor(getEpochMs(time) / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Returns "0 min" for a time that lies ahead of the device clock. */
function formatMinutesSince(since: Timestamp, nowMs: number): string {
  return formatDuration(Math.max(0, Math.floor((nowMs - getMinuteStartMs(since)) / MS_PER_MINUTE)));
}

function getCaption(data: IncidentData, { unit, area, since }: Placement): string {
  const time = since && formatBoardTime(data, since);
  if (area === 'released') {
    return time ? `Released ${time}` : 'Released';
  }
  if (unit.task || !time) {
    return unit.task || 'No task';
  }
  return since === unit.record.values.arrivedAt ? `Arrived ${time}` : `Since ${time}`;
}

export function getTileContent(
  { incident, data }: BoardProps,
  placement: Placement,
  nowMs: number,
): TileContent {
  const { unit, area, since } = placement;
  const { workPeriodMinutes } = incident;
  const missingUnit = getMissingUnits(data).find(({ unitId }) => unitId === unit.id);
  const missingText = missingUnit?.missingCount
    ? `${missingUnit.missingCount} missing`
    : 'No answer';
  const workEndMs =
    area === 'division' && since && workPeriodMinutes
      ? getMinuteStartMs(since) + workPeriodMinutes * MS_PER_MINUTE
      : Infinity;
  return {
    unitId: unit.id,
    name: unit.name,
    crewCount: unit.crewCount,
    caption: missingUnit ? missingText : getCaption(data, placement),
    minutesText: since && area !== 'released' ? formatMinutesSince(since, nowMs) : null,
    isPastWorkPeriod: nowMs >= workEndMs,
    isMissing: missingUnit !== undefined,
  };
}

/** Returns text such as "Crew 4 · in Staging for 6 min". */
export function describePlacement({ unit, area, since }: Placement, nowMs: number): string {
  const crewText = `Crew ${unit.crewCount ?? 'unknown'}`;
  if (area === 'released') {
    return `${crewText} · released`;
  }
  const location = isStandbyArea(area)
    ? `in ${STANDBY_NAMES[area]}`
    : formatLocation(unit) || 'assigned';
  return `${crewText} · ${location}${since ? ` for ${formatMinutesSince(since, nowMs)}` : ''}`;
}
