import { correctTime, restoreTime, strikeOutTime } from '../../src/domain/records/corrections';
import { formatTimeMarks } from '../../src/domain/records/timeHistory';
import { moveUnit } from '../../src/domain/roster/moves';
import { formatTime } from '../../src/domain/time/timestamp';
import { createId } from '../../src/domain/utils/id';
import { saveNote } from '../../src/redux/checklists/thunks';
import { flushChanges } from '../../src/redux/records/editThunks';
import { selectTimeline } from '../../src/redux/timeline/selectors';

/** Oldest first, without the starts of periods. */
export function getEvents(scene) {
  return selectTimeline(scene.store.getState(), 'fire').filter(
    event => event.id !== event.periodId,
  );
}

/** Returns lines such as "14:19 Gas off (entered 14:27)". */
export function getLines(scene) {
  return getEvents(scene).map(event =>
    [formatTime(event.at), event.text, ...formatTimeMarks(event)].join(' '),
  );
}

/** `linePrefix` is the start of one of `getLines`. */
function getTimeTarget(scene, linePrefix) {
  const index = getLines(scene).findIndex(line => line.startsWith(linePrefix));
  return getEvents(scene)[index].timeTarget;
}

/** `time` is `HH:mm` on the first day of the tests. */
export function correctEvent(scene, linePrefix, time) {
  const target = getTimeTarget(scene, linePrefix);
  scene.saveEdit(edit => correctTime(edit, target, `2027-01-09T${time}:00.000-06:00`));
}

export function strikeOutEvent(scene, linePrefix) {
  scene.saveEdit(edit => strikeOutTime(edit, getTimeTarget(scene, linePrefix)));
}

export function restoreEvent(scene, linePrefix) {
  scene.saveEdit(edit => restoreTime(edit, getTimeTarget(scene, linePrefix)));
}

export function getRunKey(scene, role = 'IC') {
  return { periodId: scene.periodId, role };
}

export function logText(scene, text, role = 'IC', taskId = null) {
  scene.dispatch(saveNote(getRunKey(scene, role), { entryId: createId(), taskId, text }));
  scene.dispatch(flushChanges());
}

export function moveNamedUnit(scene, unitName, destination, task?) {
  const move = { unitId: scene.getUnit(unitName).id, destination, task };
  scene.saveEdit((edit, periodId) => moveUnit(edit, { periodId, templateCode: 'CW-F' }, move));
}

/** Returns the text that each page of an ExportFile draws. */
export function getPageTexts({ pages }) {
  return pages.map(page => page.elements.flatMap(element => element.line?.text ?? []).join(' '));
}
