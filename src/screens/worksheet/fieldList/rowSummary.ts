import type { Field, FieldRow, WorksheetCode } from '../../../domain/formModel/template';
import { hasValue } from '../../../domain/formModel/worksheet';
import { getTurnBackTime } from '../../../domain/formulas/timeFormulas';
import { STRUCK_OUT_KEY } from '../../../domain/records/timeHistory';
import { TURN_BACK_WARNING_MINUTES } from '../../../domain/status/deadlines';
import { MS_PER_MINUTE } from '../../../domain/time/duration';
import { getEpochMs, type Timestamp } from '../../../domain/time/timestamp';
import type { TriageColorName } from '../../../theme/colors';
import type { Tone } from '../../../theme/themes';
import { findTriageColorName } from './controls';
import type { FieldReader } from './FieldListContext';
import { SUMMARY_FORMATS } from './summaryFormats';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/;

export interface RowSummary {
  /** The row number, or a patient's tag number. */
  tileText: string;
  /** Names a patient's tag number for screen readers. */
  tagText?: string;
  title: string;
  detail: string;
  tone: Tone;
  triageColorName?: TriageColorName;
  warning?: string;
  /** When a hazmat entrant who is on air and not yet out must turn back. */
  turnBackAt?: Timestamp | null;
}

export interface TurnBackStatus {
  label: string;
  tone: Tone;
}

/** Returns the text of a field, or the labels of the checked boxes, on one line. */
export function getCellText(fields: Field[], reader: FieldReader): string {
  return fields
    .map(field => (reader.values[field.id] === true ? field.label : reader.getText(field)))
    .filter(hasValue)
    .join(', ')
    .replace(/\s+/g, ' ');
}

/** Returns the field of a column, or the check boxes of a group. */
export function getColumnFields(fields: Field[], columnId: string): Field[] {
  return fields.filter(
    ({ id, row, choiceGroup }) => (choiceGroup?.id ?? id) === `${row?.id}.${columnId}`,
  );
}

/** Capitalizes the first word of `format`, but never the user's text. */
function formatParts(format: string, readColumn: (columnId: string) => string): string {
  return format
    .split('|')
    .map(part => {
      const [prefix = '', columnId = '', suffix = ''] = part.split(PLACEHOLDER_PATTERN);
      return { prefix, text: readColumn(columnId), suffix };
    })
    .filter(({ text }) => text !== '')
    .map(({ prefix, text, suffix }, index) => {
      const casedPrefix = index === 0 ? prefix.charAt(0).toUpperCase() + prefix.slice(1) : prefix;
      return casedPrefix + text + suffix;
    })
    .join(' · ');
}

export function getRowSummary(
  templateCode: WorksheetCode,
  row: FieldRow,
  fields: Field[],
  reader: FieldReader,
): RowSummary {
  const [titleFormat = '', detailFormat = '', finishedColumnId = ''] =
    SUMMARY_FORMATS[templateCode][row.tableId ?? ''] ?? [];
  const readColumn = (columnId: string): string =>
    getCellText(getColumnFields(fields, columnId), reader);
  const filledFields = fields.filter(({ id }) => hasValue(reader.values[id]));
  const isFinished = readColumn(finishedColumnId) !== '';
  const warning = fields.map(reader.getWarning).find(Boolean) ?? undefined;
  const title = formatParts(titleFormat, readColumn);
  const defaultDetail = title ? row.label : getCellText(filledFields, reader) || 'Empty';
  const defaultTone = isFinished || filledFields.length === 0 ? 'neutral' : 'accent';
  const detail = formatParts(detailFormat, readColumn);
  const summary: RowSummary = {
    tileText: String(row.number),
    title: title || row.label,
    detail: detail || defaultDetail,
    tone: warning ? 'danger' : defaultTone,
    warning,
  };

  if (`${row.id}.${STRUCK_OUT_KEY}` in reader.values) {
    return { ...summary, detail: 'Declared by mistake', tone: 'neutral' };
  }
  if (row.tableId === 'transportLog') {
    const triageColorName = filledFields.map(({ id }) => findTriageColorName(id)).find(Boolean);
    const tagNumber = readColumn('tagNumber');
    const tagText = tagNumber && `Tag ${tagNumber}`;
    // A row number on the tile would be read as a tag number.
    return { ...summary, tileText: tagNumber || '–', tagText, triageColorName };
  }
  if (row.tableId === 'hospitals' && templateCode === 'CW-M' && detail) {
    return { ...summary, detail: `Open: ${detail}` };
  }
  if (row.tableId === 'entryLog' && isFinished) {
    const finishedFormat = 'off air {offAir}|{minutesOnAir} min on air';
    return { ...summary, detail: formatParts(finishedFormat, readColumn) };
  }
  if (row.tableId === 'entryLog' && readColumn('out') !== '') {
    return { ...summary, detail: formatParts('on air {onAir}|out {out}', readColumn) };
  }
  if (row.tableId === 'entryLog' && filledFields.length > 0) {
    const turnBackAt = getTurnBackTime(reader.values, row.number ?? 0);
    return { ...summary, detail: detail || 'Not on air', turnBackAt };
  }
  return summary;
}

/** Compares whole minutes, so that the label agrees with the displayed turn-back time. */
export function getTurnBackStatus(turnBackAt: Timestamp, nowMs: number): TurnBackStatus {
  const minutesLeft =
    Math.floor(getEpochMs(turnBackAt) / MS_PER_MINUTE) - Math.floor(nowMs / MS_PER_MINUTE);
  if (minutesLeft > 0) {
    const tone = minutesLeft <= TURN_BACK_WARNING_MINUTES ? 'warning' : 'accent';
    return { label: `${minutesLeft} min left`, tone };
  }
  return { label: minutesLeft === 0 ? 'Turn back' : `${-minutesLeft} min over`, tone: 'danger' };
}
