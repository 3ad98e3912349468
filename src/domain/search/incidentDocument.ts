import moment from 'moment';
import type { IncidentSummary } from '../incident/incident';
import { foldSearchText } from '../text/foldText';
import { formatDate } from '../time/timestamp';
import type { SearchDocument } from './searchDocument';

/** The spellings in which a query can give a date. */
const DATE_SPELLINGS_FORMAT = 'YYYY-MM-DD M/D/YYYY M/D/YY MM/DD/YYYY MM/DD/YY MMMM';

/** Matches the incident's name, its number, and the start date of any of its periods. */
export function getIncidentDocument(incident: IncidentSummary): SearchDocument {
  const { id: incidentId, name, number, periods } = incident;
  const dates = [...new Set(periods.map(({ start }) => formatDate(start)))];
  const dateRange = [...new Set([dates[0], dates.at(-1)])].join(' – ');
  const dateSpellings = dates.map(date => moment.utc(date).format(DATE_SPELLINGS_FORMAT));
  return {
    text: name,
    foldedText: foldSearchText([name, number, ...dateSpellings].join(' ')),
    location: `${number ?? 'No number'} · ${dateRange}`,
    target: { incidentId },
  };
}
