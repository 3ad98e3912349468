import { CHECKLIST_ROLES, WORKSHEET_CODES } from '../../domain/formModel/template';
import type { IncidentSummary } from '../../domain/incident/incident';
import { getIncidentDocument } from '../../domain/search/incidentDocument';
import { filterDocuments } from '../../domain/search/query';
import type { SearchDocument } from '../../domain/search/searchDocument';
import {
  getChecklistDocument,
  getTaskDocuments,
  getWorksheetDocuments,
} from '../../domain/search/templateDocuments';
import { memoizeByIdentity } from '../../domain/utils/memoize';
import { getChecklistTemplate, getWorksheetTemplate } from '../../templates/catalog';

/** In the shape that SectionList takes. `key` is also the heading. */
export interface ResultSection {
  key: string;
  data: readonly SearchDocument[];
}

const getCachedIncidentDocument = memoizeByIdentity(getIncidentDocument);

let templateSections: ResultSection[] | undefined;

function buildTemplateSections(): ResultSection[] {
  const checklists = CHECKLIST_ROLES.map(getChecklistTemplate);
  return [
    { key: 'Worksheets', data: getWorksheetDocuments(WORKSHEET_CODES.map(getWorksheetTemplate)) },
    { key: 'Checklists', data: checklists.map(getChecklistDocument) },
    { key: 'Checklist tasks', data: checklists.flatMap(getTaskDocuments) },
  ];
}

/** Returns the matches grouped by type, without empty groups. */
export function findResultSections(
  entryDocuments: readonly SearchDocument[],
  terms: readonly string[],
  incidents: readonly IncidentSummary[] = [],
): ResultSection[] {
  if (terms.length === 0) {
    return [];
  }
  // The bundled forms never change, so they are indexed once, at the first query.
  templateSections ??= buildTemplateSections();
  return [
    { key: 'Incidents', data: incidents.map(getCachedIncidentDocument) },
    { key: 'Your entries', data: entryDocuments },
    ...templateSections,
  ]
    .map(({ key, data }) => ({ key, data: filterDocuments(data, terms) }))
    .filter(section => section.data.length > 0);
}
