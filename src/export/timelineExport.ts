import type { Incident, OperationalPeriod } from '../domain/incident/incident';
import { getTimeMarks } from '../domain/records/timeHistory';
import { formatDate, formatTime, getUtcOffset } from '../domain/time/timestamp';
import type { TimelineEvent } from '../domain/timeline/event';
import type { FormSelection, SelectableForm } from './formSelection';

export interface TimelineExport {
  incident: Incident;
  /** The selected periods. Never empty. */
  periods: readonly OperationalPeriod[];
  /** Oldest first. */
  events: readonly TimelineEvent[];
  /** Whether the sender left periods or forms out. */
  isPartial: boolean;
}

const CSV_HEADINGS = ['Date', 'Time', 'UTC offset', 'OP', 'Event', 'Source', 'Correction'];

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet evaluates a cell that starts with one of these, even within quotes. */
const FORMULA_START_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/**
 * Keeps the events of the selected periods and forms. If any form is excluded, so is each form
 * that is not among `offeredForms`, because the sender could not choose it.
 */
export function filterEvents(
  events: readonly TimelineEvent[],
  { excludedPeriodIds, excludedCodes }: FormSelection,
  offeredForms: readonly SelectableForm[],
): TimelineEvent[] {
  const offeredCodes = new Set(offeredForms.map(form => form.code));
  const isSelected = ({ formCodes }: TimelineEvent): boolean =>
    excludedCodes.length === 0 ||
    formCodes.length === 0 ||
    (formCodes.some(code => offeredCodes.has(code)) &&
      !formCodes.some(code => excludedCodes.includes(code)));
  return events.filter(event => !excludedPeriodIds.includes(event.periodId) && isSelected(event));
}

function formatCsvCell(text: string): string {
  const literalText = FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
  return `"${literalText.replace(/"/g, '""')}"`;
}

/** Returns RFC 4180 text with a heading row. */
export function buildTimelineCsv({ periods, events }: TimelineExport): string {
  const periodIndexes = new Map(periods.map(({ id, index }) => [id, index]));
  const rows = events.map(event => [
    formatDate(event.at),
    formatTime(event.at),
    `UTC${getUtcOffset(event.at)}`,
    String(periodIndexes.get(event.periodId)),
    event.struckOutAt ? `Struck out: ${event.text}` : event.text,
    event.source,
    getTimeMarks(event).join(', '),
  ]);
  const lines = [CSV_HEADINGS, ...rows].map(cells => `${cells.map(formatCsvCell).join(',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
