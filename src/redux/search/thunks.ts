import type { PeriodRecord } from '../../domain/periodContent';
import { getRunDocuments } from '../../domain/search/runDocuments';
import type { SearchDocument } from '../../domain/search/searchDocument';
import { getValueDocuments } from '../../domain/search/valueDocuments';
import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../domain/template';
import { getChecklistTemplate, getWorksheetTemplate } from '../../templates/catalog';
import { selectIncidentSummaries } from '../incidents/selectors';
import { readEnteredText } from '../periodContent/thunks';
import type { AppThunk } from '../store';

function getPeriodDocuments(record: PeriodRecord): SearchDocument[] {
  return [
    ...WORKSHEET_CODES.flatMap(code => getValueDocuments(getWorksheetTemplate(code), record)),
    ...CHECKLIST_ROLES.flatMap(role => getRunDocuments(getChecklistTemplate(role), record)),
  ];
}

/**
 * Indexes everything entered in one incident, or in all when `incidentId` is null. The last edited
 * incident comes first, and within an incident the latest period.
 */
export function readEntryDocuments(incidentId: string | null): AppThunk<Promise<SearchDocument[]>> {
  return async (dispatch, getState) => {
    const records = await dispatch(readEnteredText(incidentId));
    const ranks = new Map(selectIncidentSummaries(getState()).map(({ id }, rank) => [id, rank]));
    const getRank = ({ period }: PeriodRecord): number => ranks.get(period.incidentId) ?? 0;

    return [...records]
      .sort((a, b) => getRank(a) - getRank(b) || b.period.index - a.period.index)
      .flatMap(getPeriodDocuments);
  };
}
