import { PAPER_COLORS } from '../../../domain/formModel/paper';
import { formatTimeMarks } from '../../../domain/records/timeHistory';
import { formatCount } from '../../../domain/text/counts';
import { formatDateTime, getUtcOffset, type Timestamp } from '../../../domain/time/timestamp';
import { formatDateTimeRelativeTo, hasMixedOffsets } from '../../../domain/time/timeText';
import type { TimelineEvent } from '../../../domain/timeline/event';
import type { TimelineExport } from '../../timelineExport';
import type { PageLayout } from '../pageLayout';
import { createBodyRow, type Column, type Table } from '../tables/table';
import { createRow, type TableRow } from '../tables/tableRow';
import { layoutReport } from './reportPages';

const EVENT_COLUMNS: Column[] = [
  { heading: 'Date/Time', weight: 9 },
  { heading: 'Event', weight: 30 },
  { heading: 'Source', weight: 12.5 },
];

const TIMELINE_COLUMNS: Column[] = [...EVENT_COLUMNS, { heading: 'OP', weight: 2.5 }];

function getEventColor({ struckOutAt, tone }: TimelineEvent): string {
  if (struckOutAt) {
    return PAPER_COLORS.label;
  }
  return tone === 'danger' ? PAPER_COLORS.warning : PAPER_COLORS.entry;
}

/** Words mark a correction and a strike-out, so both show in black and white. */
function getEventTexts(event: TimelineEvent, showsOffset: boolean): string[] {
  const offsetSuffix = showsOffset ? ` UTC${getUtcOffset(event.at)}` : '';
  return [
    [formatDateTime(event.at) + offsetSuffix, ...formatTimeMarks(event)].join('\n'),
    event.struckOutAt ? `Struck out: ${event.text}` : event.text,
    event.source,
  ];
}

/** Printed after a worksheet, whose boxes show neither original nor struck-out times. */
export function createCorrectionTables(events: readonly TimelineEvent[]): Table[] {
  const showsOffset = hasMixedOffsets(events);
  const rows = events.map(event => createBodyRow(EVENT_COLUMNS, getEventTexts(event, showsOffset)));
  return rows.length > 0
    ? [{ title: 'Corrected and struck-out times', columns: EVENT_COLUMNS, rows }]
    : [];
}

export function layoutTimeline(timeline: TimelineExport, generatedAt: Timestamp): PageLayout[] {
  const { incident, periods, events, isPartial } = timeline;
  const periodIndexes = new Map(periods.map(({ id, index }) => [id, index]));
  const showsOffset = hasMixedOffsets(events);
  const headerRow = createRow('shaded', [
    { label: 'Incident name', text: incident.name, weight: 5 },
    { label: 'Incident number', text: incident.number ?? '', weight: 3 },
    {
      label: 'Generated',
      text: formatDateTimeRelativeTo(generatedAt, periods.at(-1)!.start),
      weight: 2,
    },
  ]);

  function createEventRow(event: TimelineEvent): TableRow {
    const texts = [...getEventTexts(event, showsOffset), String(periodIndexes.get(event.periodId))];
    return createBodyRow(TIMELINE_COLUMNS, texts, { color: getEventColor(event) });
  }

  return layoutReport({
    badge: 'LOG',
    title: 'Incident Timeline',
    notice: isPartial ? 'Partial: chosen forms and periods only' : undefined,
    getHeaderRows: () => [headerRow],
    tables: [
      {
        title: `${formatCount(events.length, 'event')}, oldest first`,
        columns: TIMELINE_COLUMNS,
        rows: events.map(createEventRow),
      },
    ],
  });
}
