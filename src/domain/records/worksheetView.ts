import type { WorksheetCode } from '../formModel/template';
import type { Drawing, FieldValues, WorksheetEntry, WorksheetStatus } from '../formModel/worksheet';
import { getParFormValues } from '../rollCall/parForm';
import { groupItems } from '../utils/arrays';
import { memoize, memoizeByArguments, memoizeByIdentity } from '../utils/memoize';
import { FIELDS, parseCollection, SKETCH_IMAGES, STRATEGIES, STROKES } from './collections';
import { getPeriodRecords, type IncidentData, type RecordList } from './incidentData';
import { compareBySequence, type Revision } from './record';
import { getBoxValues } from './rows';
import { getStrategyValues } from './strategies';
import { getDrawing } from './strokeRecords';

/** The PAR form's other collections reach it through `getParFormValues`. */
const PLAIN_PAR_COLLECTIONS = [FIELDS, 'unaccounted', 'roster'];

const NO_VALUES: FieldValues = {};

const groupCollectionsByForm = memoizeByIdentity((collections: IncidentData['collections']) =>
  groupItems(Object.keys(collections), collection => parseCollection(collection).formCode),
);

/** Returns the worksheet's records in the period, one list for each collection that has any. */
export function getWorksheetRecords(
  data: IncidentData,
  periodId: string,
  templateCode: WorksheetCode,
): RecordList[] {
  return (groupCollectionsByForm(data.collections).get(templateCode) ?? [])
    .map(collection => getPeriodRecords(data, periodId, collection))
    .filter(([record]) => record && parseCollection(record.collection).name !== SKETCH_IMAGES);
}

const getCollectionValues = memoizeByIdentity((records: RecordList): FieldValues => {
  const { formCode, name } = parseCollection(records[0]!.collection);
  if (name === STROKES || (formCode === 'PAR' && !PLAIN_PAR_COLLECTIONS.includes(name))) {
    return NO_VALUES;
  }
  return name === STRATEGIES
    ? getStrategyValues(records)
    : Object.assign({}, ...records.map(record => getBoxValues(record)));
});

const hasEntries = memoizeByIdentity((values: FieldValues) => Object.keys(values).length > 0);

/** Each part keeps its identity until its own records change. */
function getValueParts(data: IncidentData, periodId: string, code: WorksheetCode): FieldValues[] {
  return [
    ...getWorksheetRecords(data, periodId, code).map(records => getCollectionValues(records)),
    ...(code === 'PAR' ? getParFormValues(data, periodId) : []),
  ].filter(values => hasEntries(values));
}

/** Every field on screen selects its worksheet after each keystroke. */
function memoizeByWorksheet<Result>(
  compute: (data: IncidentData, periodId: string, templateCode: WorksheetCode) => Result,
): typeof compute {
  const getLookup = memoizeByIdentity((data: IncidentData) =>
    memoize((periodId: string) => memoize((code: WorksheetCode) => compute(data, periodId, code))),
  );
  return (data, periodId, templateCode) => getLookup(data)(periodId)(templateCode);
}

const mergeValues = memoizeByArguments((...parts: FieldValues[]): FieldValues =>
  Object.assign({}, ...parts),
);

/** Returns what each filled box shows. The result keeps its identity across edits elsewhere. */
export const getWorksheetValues = memoizeByWorksheet((...key) =>
  mergeValues(...getValueParts(...key)),
);

function getDrawings(
  data: IncidentData,
  periodId: string,
  templateCode: WorksheetCode,
): Record<string, Drawing> {
  const drawings = getWorksheetRecords(data, periodId, templateCode)
    .map(([record]) => parseCollection(record!.collection))
    .filter(({ name }) => name === STROKES)
    .map(
      ({ parentId: fieldId }) =>
        [fieldId, getDrawing(data, { periodId, templateCode, fieldId })] as const,
    );
  return Object.fromEntries(drawings.filter(([, drawing]) => drawing.strokes.length > 0));
}

function findLatestBySequence(revisions: Revision[]): Revision | null {
  return revisions.reduce<Revision | null>(
    (latest, revision) => (latest && compareBySequence(latest, revision) > 0 ? latest : revision),
    null,
  );
}

const findLatestRevision = memoizeByIdentity((records: RecordList) =>
  findLatestBySequence(
    records.map(record => record.revisions.at(-1)).filter(item => item !== undefined),
  ),
);

/** A worksheet is in progress exactly when it shows a value or a stroke. */
export const getWorksheetStatus = memoizeByWorksheet((...key): WorksheetStatus => {
  const hasContent =
    getValueParts(...key).length > 0 || Object.keys(getDrawings(...key)).length > 0;
  const revisions = getWorksheetRecords(...key).flatMap(
    records => findLatestRevision(records) ?? [],
  );
  return {
    status: hasContent ? 'inProgress' : 'notStarted',
    updatedAt: findLatestBySequence(revisions)?.recordedAt ?? null,
  };
});

export const getWorksheetEntry = memoizeByWorksheet((...key): WorksheetEntry => ({
  ...getWorksheetStatus(...key),
  values: getWorksheetValues(...key),
  drawings: getDrawings(...key),
}));
