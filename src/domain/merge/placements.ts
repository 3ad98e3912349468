import type { BoardTarget } from '../board/kinds';
import { UNITS_COLLECTION } from '../records/collections';
import { writeRecord, type Edit } from '../records/edit';
import { getAllRecords, getLiveRecords, type IncidentData } from '../records/incidentData';
import { compareBySequence, readText, type Revision } from '../records/record';
import { formatLocation, getAssignments } from '../roster/assignments';
import { moveUnit, releaseUnit } from '../roster/moves';
import {
  findPlacement,
  getStandbys,
  isStandbyArea,
  STANDBY_NAMES,
  type Placement,
} from '../roster/placements';
import { getReleaseValues, updateUnit } from '../roster/unitEdits';
import { getUnits } from '../roster/units';
import { getUnitKey } from '../text/names';
import { getEarlierSide } from './mergeValues';
import { SIDES, type MergeContext, type Sides } from './questions';
import { getCanonicalUnitIds } from './sameUnits';

/** A revision that changed where a unit is. */
interface MoveRevision {
  unitId: string;
  revision: Revision;
}

interface LatestMove {
  revision: Revision;
  placement: Placement;
}

/** Oldest first. A corrected Out is not a move, so only the first Out of a row counts. */
function getMoveRevisions(data: IncidentData): MoveRevision[] {
  const moves = [
    ...getAssignments(data).flatMap(({ unitId, record: { revisions } }) => [
      { unitId, revision: revisions[0] },
      { unitId, revision: revisions.find(({ values }) => 'out' in values) },
    ]),
    ...getStandbys(data).map(record => ({
      unitId: readText(record, 'unitId'),
      revision: record.revisions[0],
    })),
    ...getLiveRecords(data, UNITS_COLLECTION).flatMap(({ id: unitId, revisions }) =>
      revisions
        .filter(({ values }) => 'released' in values)
        .map(revision => ({ unitId, revision })),
    ),
  ];
  return moves
    .filter((move): move is MoveRevision => move.revision !== undefined)
    .sort((first, second) => compareBySequence(first.revision, second.revision));
}

/** Returns each unit's latest move in `data` that `otherData` lacks, keyed by canonical unit id. */
function getUnseenMoves(
  data: IncidentData,
  otherData: IncidentData,
  canonicalIds: ReadonlyMap<string, string>,
): Map<string, LatestMove> {
  const seenIds = new Set(
    getAllRecords(otherData).flatMap(record => record.revisions.map(revision => revision.id)),
  );
  const latestMoves = new Map(
    getMoveRevisions(data).map(move => [canonicalIds.get(move.unitId) ?? move.unitId, move]),
  );
  const unseenMoves = new Map<string, LatestMove>();
  latestMoves.forEach(({ unitId, revision }, canonicalId) => {
    const placement = !seenIds.has(revision.id) && findPlacement(data, unitId);
    if (placement) {
      unseenMoves.set(canonicalId, { revision, placement });
    }
  });
  return unseenMoves;
}

function formatPlacement({ unit, area }: Placement): string {
  if (area === 'released') {
    return 'Released';
  }
  return isStandbyArea(area) ? STANDBY_NAMES[area] : formatLocation(unit) || 'Assigned';
}

function isSamePlacement(first: Placement, second: Placement): boolean {
  return getUnitKey(formatPlacement(first)) === getUnitKey(formatPlacement(second));
}

/** The assignment that was not chosen stays on its form, and ends now. */
function applyPlacement(edit: Edit, target: BoardTarget, unitId: string, chosen: Placement): void {
  const { unit, area } = chosen;
  getAssignments(edit.data)
    .filter(assignment => assignment.isOpen && assignment.unitId === unitId)
    .filter(({ record }) => record.id !== unit.assignment?.record.id)
    .forEach(({ record }) => writeRecord(edit, record, { out: edit.now, rehab: area === 'rehab' }));
  if (area === 'released') {
    releaseUnit(edit, target.periodId, unitId);
    return;
  }
  if (findPlacement(edit.data, unitId)!.unit.isReleased) {
    updateUnit(edit, target.periodId, unitId, getReleaseValues(edit, false));
  }
  if (!isSamePlacement(findPlacement(edit.data, unitId)!, chosen)) {
    const destination = isStandbyArea(area) ? STANDBY_NAMES[area] : unit.division;
    moveUnit(edit, target, { unitId, destination, task: unit.task });
  }
}

/** Asks where each unit is that both sides moved. By default it stays on scene, so PARs call it. */
export function mergePlacements(
  edit: Edit,
  sides: Sides<IncidentData>,
  context: MergeContext,
  target: BoardTarget,
): void {
  const canonicalIds = getCanonicalUnitIds(edit.data);
  const localMoves = getUnseenMoves(sides.local, sides.remote, canonicalIds);
  const remoteMoves = getUnseenMoves(sides.remote, sides.local, canonicalIds);
  for (const { id, name } of getUnits(edit.data)) {
    const [local, remote] = [localMoves.get(id), remoteMoves.get(id)];
    if (!local || !remote) {
      continue;
    }
    const moves = { local, remote };
    const answer = isSamePlacement(local.placement, remote.placement)
      ? getEarlierSide(moves)
      : context.askQuestion({
          id: `${id}/${local.revision.id}/${remote.revision.id}`,
          topic: 'placement',
          title: `Where is ${name} now?`,
          options: SIDES.map(side => ({
            answer: side,
            label: formatPlacement(moves[side].placement),
            recordedAt: moves[side].revision.recordedAt,
          })),
          answer: local.placement.area === 'released' ? 'remote' : 'local',
        });
    applyPlacement(edit, target, id, (answer === 'remote' ? remote : local).placement);
  }
}
