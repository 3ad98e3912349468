import { formatQuantity, sumQuantities } from '../formulas/quantity';
import type { IncidentData } from '../records/incidentData';
import { getAssignments } from '../roster/assignments';
import { getDivisions } from '../roster/divisions';
import {
  getArea,
  getPlacements,
  isStandbyArea,
  STANDBY_NAMES,
  type Area,
  type Placement,
} from '../roster/placements';
import { getOnSceneCrews, getUnits } from '../roster/units';
import { formatCount } from '../text/counts';
import { getUnitKey, removeDuplicateNames } from '../text/names';
import { groupItems } from '../utils/arrays';
import type { KindProfile } from './kinds';

/** The tiles under one heading of the Board. */
export interface BoardSection {
  key: string;
  area: Area;
  /** Blank for the units whose assignment names no division. */
  name: string;
  placements: Placement[];
}

/** In the order in which they follow the divisions. */
const AREA_NAMES: [Area, string][] = [
  ['ric', 'RIC'],
  ['staging', STANDBY_NAMES.staging],
  ['rehab', STANDBY_NAMES.rehab],
  ['released', 'Released'],
];

/** With more tasks, the destinations would not fit on a phone's screen. */
const MAX_ADDED_TASK_COUNT = 6;

/** Pads each number, so that "Division 2" sorts before "Division 10". */
function getSortKey(name: string): string {
  return getUnitKey(name).replace(/\d+/g, digits => digits.padStart(9, '0'));
}

/** Returns each division by name, then RIC, Staging, Rehab and Released. None is empty. */
export function getBoardSections(data: IncidentData): BoardSection[] {
  const placementsByArea = groupItems(getPlacements(data), ({ area }) => area);
  const divisionSections = Array.from(
    groupItems(placementsByArea.get('division') ?? [], ({ unit }) => getSortKey(unit.division)),
    ([sortKey, placements]): BoardSection => ({
      key: `division/${sortKey}`,
      area: 'division',
      name: placements[0]!.unit.division,
      placements,
    }),
  ).sort((first, second) => (first.key < second.key ? -1 : 1));
  const areaSections = AREA_NAMES.flatMap(([area, name]) => {
    const placements = placementsByArea.get(area);
    return placements ? { key: area, area, name, placements } : [];
  });
  return [...divisionSections, ...areaSections];
}

/** Returns text such as "9 units · 31 crew", or "9 units · 27 + ? crew" if a crew is unknown. */
export function getRosterSummary(data: IncidentData): string {
  const crews = getOnSceneCrews(getUnits(data));
  return crews.length > 0
    ? `${formatCount(crews.length, 'unit')} · ${formatQuantity(sumQuantities(crews))} crew`
    : 'No units';
}

/** Returns the kind's tasks, then the others that the incident has used most recently. */
export function getTaskChoices(data: IncidentData, { tasks }: KindProfile): string[] {
  const latestTasks = getAssignments(data)
    .map(({ task }) => task)
    .reverse();
  const addedTasks = removeDuplicateNames([...tasks, ...latestTasks]).slice(tasks.length);
  return [...tasks, ...addedTasks.slice(0, MAX_ADDED_TASK_COUNT).sort()];
}

/** Returns the kind's divisions, then every other that the incident has named. */
export function getDivisionChoices(data: IncidentData, { divisions }: KindProfile): string[] {
  return removeDuplicateNames([
    ...divisions,
    ...getAssignments(data).map(({ division }) => division),
    ...getDivisions(data).map(({ name }) => name),
  ]).filter(name => !isStandbyArea(getArea(name)));
}
