import type { WorksheetCode } from '../formModel/template';
import type { Drawing } from '../formModel/worksheet';
import type { Stroke } from '../sketch/stroke';
import { sumNumbers } from '../utils/arrays';
import { memoizeByArguments, memoizeByIdentity } from '../utils/memoize';
import { getCollection, getStrokesCollection, SKETCH_IMAGES } from './collections';
import { writeRecord, writeRecords, type Edit } from './edit';
import { getPeriodRecords, type IncidentData, type RecordList } from './incidentData';
import { readCount, readText } from './record';

interface DrawingKey {
  periodId: string;
  templateCode: WorksheetCode;
  fieldId: string;
}

function getStrokeRecords(data: IncidentData, key: DrawingKey): RecordList {
  return getPeriodRecords(data, key.periodId, getStrokesCollection(key.templateCode, key.fieldId));
}

const readStrokes = memoizeByIdentity(
  (records: RecordList) => records.map(record => record.values.stroke).filter(Boolean) as Stroke[],
);

/** Every edit and merge of a drawing increases this count, which invalidates the cached PNG. */
function countRevisions(records: RecordList): number {
  return sumNumbers(records.map(record => record.revisions.length));
}

const readDrawing = memoizeByArguments((records: RecordList, ...images: RecordList): Drawing => {
  const image = images.find(
    record => readCount(record, 'revisionCount') === countRevisions(records),
  );
  return { strokes: readStrokes(records), pngCache: readText(image, 'path') || null };
});

export function getDrawing(data: IncidentData, key: DrawingKey): Drawing {
  const images = getPeriodRecords(
    data,
    key.periodId,
    getCollection(key.templateCode, SKETCH_IMAGES),
  );
  return readDrawing(getStrokeRecords(data, key), ...images.filter(({ id }) => id === key.fieldId));
}

/** Writes only the added and the removed strokes. A restored stroke regains its drawing order. */
export function writeStrokes(edit: Edit, key: DrawingKey, strokes: readonly Stroke[]): void {
  const removedIds = new Set(readStrokes(getStrokeRecords(edit.data, key)).map(({ id }) => id));
  const addedStrokes = strokes.filter(stroke => !removedIds.has(stroke.id));
  strokes.forEach(stroke => removedIds.delete(stroke.id));
  writeRecords(
    edit,
    { periodId: key.periodId, collection: getStrokesCollection(key.templateCode, key.fieldId) },
    [
      ...addedStrokes.map(stroke => ({ id: stroke.id, values: { stroke } })),
      ...Array.from(removedIds, id => ({ id, values: { stroke: null } })),
    ],
  );
}

export function writeSketchImage(edit: Edit, key: DrawingKey, path: string): void {
  const { periodId, templateCode, fieldId } = key;
  writeRecord(
    edit,
    { periodId, collection: getCollection(templateCode, SKETCH_IMAGES), id: fieldId },
    { path, revisionCount: countRevisions(getStrokeRecords(edit.data, key)) },
  );
}
