import { getBoardSections } from '../../../src/domain/board/boardSections';
import { moveUnit } from '../../../src/domain/roster/moves';
import { findPlacement } from '../../../src/domain/roster/placements';
import { formatTime } from '../../../src/domain/time/timestamp';
import { saveUndoableEdit } from '../../../src/redux/board/thunks';
import { setClock } from '../scene';

/** Runs `writeEdit` at `time` as a tap on the Board does. Returns the thunk that undoes it. */
export function saveBoardEdit(scene, time, writeEdit, templateCode = 'CW-F') {
  const { periodId } = scene;
  setClock(time);
  return scene.dispatch(
    saveUndoableEdit(periodId, edit => writeEdit(edit, { periodId, templateCode })),
  );
}

/** `location` is a destination, optionally followed by a comma and a task. */
export function sendUnit(scene, time, unitName, location, templateCode?) {
  const [destination, task] = location.split(', ');
  const move = { unitId: scene.getUnit(unitName).id, destination, task };
  return saveBoardEdit(scene, time, (edit, target) => moveUnit(edit, target, move), templateCode);
}

/** Returns the heading that the unit is under, and its time there: "Rehab 14:20". */
export function getPlacementText(scene, unitName) {
  const placement = findPlacement(scene.data, scene.getUnit(unitName).id);
  const { name } = getBoardSections(scene.data).find(({ placements }) =>
    placements.includes(placement),
  );
  return placement.since ? `${name} ${formatTime(placement.since)}` : name;
}

export function readRow(scene, templateCode, rowId, columnIds) {
  return columnIds.map(columnId => scene.readBox(templateCode, `${rowId}.${columnId}`).text);
}
