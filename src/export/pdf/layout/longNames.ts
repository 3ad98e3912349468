import { CONTINUATION_MARK } from '../../../domain/text/fitText';
import { toPrintableText } from '../../../domain/text/printableText';
import { FONT_METRICS } from '../../../templates/fontMetrics';
import { createFullTextTable, type Table } from '../tables/table';

/** A valid name exceeds this only when its characters print as code points. */
const MAX_PRINTED_LENGTH = 120;
const TRUNCATED_LENGTH = 40;
const PARTIAL_CODE_POINT_PATTERN = /\[[U+\dA-F]*$/;

function isLongName(name: string): boolean {
  return toPrintableText(name, FONT_METRICS).length > MAX_PRINTED_LENGTH;
}

/** Bounds the height of a header or footer cell, which cannot be split across pages. */
export function truncateName(name: string): string {
  if (!isLongName(name)) {
    return name;
  }
  const prefix = toPrintableText(name, FONT_METRICS).slice(0, TRUNCATED_LENGTH);
  return `${prefix.replace(PARTIAL_CODE_POINT_PATTERN, '')} ${CONTINUATION_MARK}`;
}

/** Holds one row for each name that `truncateName` shortens. */
export function createLongNameTable(namesByLabel: Record<string, string>): Table {
  const entries = Object.entries(namesByLabel).filter(([, name]) => isLongName(name));
  return createFullTextTable('Names in full', entries);
}
