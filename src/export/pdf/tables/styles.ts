import { BAND_HEIGHT, PAPER_COLORS, SECTION_GAP } from '../../../domain/formModel/paper';
import type { TextStyle } from '../pageLayout';

/** These match the bundled forms, so that generated pages read as part of the same set. */
export const TEXT_STYLES = {
  headline: { fontWeight: 'black', fontSize: 24, color: PAPER_COLORS.heading },
  title: { fontWeight: 'black', fontSize: 14, color: PAPER_COLORS.text },
  badge: { fontWeight: 'black', fontSize: 12, color: PAPER_COLORS.page, align: 'center' },
  band: { fontWeight: 'black', fontSize: 8, letterSpacing: 0.4, color: PAPER_COLORS.heading },
  rowHeading: { fontWeight: 'bold', fontSize: 8.5, color: PAPER_COLORS.heading },
  notice: { fontWeight: 'bold', fontSize: 8, color: PAPER_COLORS.warning, align: 'right' },
  label: { fontWeight: 'bold', fontSize: 7, color: PAPER_COLORS.label },
  entry: { fontWeight: 'regular', fontSize: 9, color: PAPER_COLORS.entry },
  largeEntry: { fontWeight: 'regular', fontSize: 10, color: PAPER_COLORS.entry },
  pageNumber: { fontWeight: 'regular', fontSize: 7.5, color: PAPER_COLORS.label, align: 'right' },
  footer: { fontWeight: 'regular', fontSize: 7, color: PAPER_COLORS.label },
} satisfies Record<string, TextStyle>;

/** Lengths are PDF points. */
export interface RowStyle {
  /** With one line of text. */
  height: number;
  /** Of the first line, from the top of the row. */
  baseline: number;
  lineHeight: number;
  textStyle: TextStyle;
  fillColor?: string;
}

const LABELED_ROW = { height: 26, baseline: 21, lineHeight: 12, textStyle: TEXT_STYLES.largeEntry };

export const ROW_STYLES = {
  band: {
    height: BAND_HEIGHT,
    baseline: 11,
    lineHeight: 10,
    textStyle: TEXT_STYLES.band,
    fillColor: PAPER_COLORS.band,
  },
  group: {
    height: 16,
    baseline: 11,
    lineHeight: 10,
    textStyle: TEXT_STYLES.rowHeading,
    fillColor: PAPER_COLORS.shade,
  },
  headings: {
    height: 13,
    baseline: 9,
    lineHeight: 8,
    textStyle: TEXT_STYLES.label,
    fillColor: PAPER_COLORS.shade,
  },
  body: { height: 18, baseline: 12.2, lineHeight: 11, textStyle: TEXT_STYLES.entry },
  fact: { height: 23, baseline: 19, lineHeight: 11, textStyle: TEXT_STYLES.entry },
  labeled: LABELED_ROW,
  shaded: { ...LABELED_ROW, fillColor: PAPER_COLORS.shade },
  headline: {
    height: 54,
    baseline: 39,
    lineHeight: 28,
    textStyle: TEXT_STYLES.headline,
    fillColor: PAPER_COLORS.shade,
  },
  gap: { height: SECTION_GAP, baseline: 0, lineHeight: 0, textStyle: TEXT_STYLES.entry },
} satisfies Record<string, RowStyle>;
