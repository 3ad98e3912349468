import { CONTINUATION_MARK } from '../../../domain/text/fitText';
import { toPrintableText } from '../../../domain/text/printableText';
import { FONT_METRICS } from '../../../templates/fontMetrics';
import { TEXT_STYLES } from '../tables/styles';
import { createBodyRow, type Column, type Table } from '../tables/table';

/** A valid name exceeds this only when its characters print as code points. */
const MAX_PRINTED_LENGTH = 120;
const PARTIAL_CODE_POINT_PATTERN = /\[[U+\dA-F]*$/;

const NAME_COLUMNS: Column[] = [
  { heading: 'Field', weight: 1, style: TEXT_STYLES.rowHeading },
  { heading: `Full text of the box marked “${CONTINUATION_MARK}”`, weight: 3.5 },
];

function isLongName(name: string): boolean {
  return toPrintableText(name, FONT_METRICS).length > MAX_PRINTED_LENGTH;
}

/** Bounds the height of a header or footer cell, which cannot be split across pages. */
export function truncateName(name: string): string {
  if (!isLongName(name)) {
    return name;
  }
  const prefix = toPrintableText(name, FONT_METRICS).slice(0, MAX_PRINTED_LENGTH);
  return `${prefix.replace(PARTIAL_CODE_POINT_PATTERN, '')} ${CONTINUATION_MARK}`;
}

/** Holds one row for each name that `truncateName` shortens. */
export function createLongNameTable(namesByLabel: Record<string, string>): Table {
  const rows = Object.entries(namesByLabel)
    .filter(([, name]) => isLongName(name))
    .map(texts => createBodyRow(NAME_COLUMNS, texts));
  return { title: 'Names in full', columns: NAME_COLUMNS, rows };
}
