import { getAttachedDocuments } from '../../domain/board/attachedTables';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../domain/formModel/template';
import type { IncidentSummary } from '../../domain/incident/incident';
import type { EnteredText } from '../../domain/records/periodContent';
import { getRunDocuments, getValueDocuments } from '../../domain/search/entryDocuments';
import { createDocument, type SearchDocument } from '../../domain/search/searchDocument';
import { getChecklistTemplate, getWorksheetTemplate } from '../../templates/catalog';
import { selectIncidentSummaries } from '../incidents/selectors';
import { flushChanges } from '../records/editThunks';
import { readEnteredText } from '../records/loadThunks';
import type { AppThunk } from '../store';

/** The JavaScript thread is blocked while it indexes a batch, and idle while the next is read. */
const MAX_BATCH_PERIOD_COUNT = 20;

function getPeriodDocuments(record: EnteredText): SearchDocument[] {
  const { period } = record;
  return [
    ...WORKSHEET_CODES.flatMap(code => getValueDocuments(getWorksheetTemplate(code), record)),
    ...WORKSHEET_CODES.flatMap(code => getAttachedDocuments(code, record, getWorksheetTemplate)),
    ...CHECKLIST_ROLES.flatMap(role => getRunDocuments(getChecklistTemplate(role), record)),
    ...(period.completedBy
      ? [createDocument(period.completedBy, 'Completed by', null, period)]
      : []),
  ];
}

/** Returns incident ids. An incident above MAX_BATCH_PERIOD_COUNT is a batch of its own. */
function splitIntoBatches(incidents: IncidentSummary[]): string[][] {
  const batches: { incidentIds: string[]; periodCount: number }[] = [];
  for (const { id, periodCount } of incidents) {
    const lastBatch = batches.at(-1);
    if (lastBatch && lastBatch.periodCount + periodCount <= MAX_BATCH_PERIOD_COUNT) {
      lastBatch.incidentIds.push(id);
      lastBatch.periodCount += periodCount;
    } else {
      batches.push({ incidentIds: [id], periodCount });
    }
  }
  return batches.map(batch => batch.incidentIds);
}

function readBatchDocuments(incidentIds: string[]): AppThunk<Promise<SearchDocument[]>> {
  return async dispatch => {
    const records = await dispatch(readEnteredText(incidentIds));
    const getRank = ({ period }: EnteredText): number => incidentIds.indexOf(period.incidentId);

    return records
      .sort((a, b) => getRank(a) - getRank(b) || b.period.index - a.period.index)
      .flatMap(getPeriodDocuments);
  };
}

/**
 * Indexes everything entered in one incident, or in all when `incidentId` is null. The last edited
 * incident comes first, and within an incident the latest period. `signal` stops further batches.
 */
export function readEntryDocuments(
  incidentId: string | null,
  signal?: AbortSignal,
): AppThunk<Promise<SearchDocument[]>> {
  return async (dispatch, getState) => {
    if (incidentId !== null) {
      return dispatch(readBatchDocuments([incidentId]));
    }
    // A pending edit changes the order of the incidents when it commits.
    await dispatch(flushChanges());
    const batchDocuments: SearchDocument[][] = [];
    for (const incidentIds of splitIntoBatches(selectIncidentSummaries(getState()))) {
      if (signal?.aborted) {
        break;
      }
      batchDocuments.push(await dispatch(readBatchDocuments(incidentIds)));
    }
    return batchDocuments.flat();
  };
}
