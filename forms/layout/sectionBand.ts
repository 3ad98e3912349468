import type { Rect } from '../../src/domain/formModel/geometry';
import {
  BAND_HEIGHT,
  CELL_PADDING,
  PAGE_BODY,
  PAPER_COLORS,
} from '../../src/domain/formModel/paper';
import { sumNumbers } from '../../src/domain/utils/arrays';
import type { SectionDefinition, TableDefinition, TextCell } from '../schema';
import { drawShadedCell, strokeRect, type PageElement } from './elements';
import { drawLabel, measureLabel, measureLabelHeight } from './labels';
import { getColumnRect, insetRect } from './rects';
import { stackBoxes, type LayoutBox } from './stack';
import { drawTextField } from './textField';
import { TEXT_STYLES } from './textStyles';

const OVERFLOW_NOTE_WIDTH = 108;
const OVERFLOW_NOTE_HEIGHT = 9;
const TOTAL_BOX_WIDTH = 40;

const BAND_COLORS = { fill: PAPER_COLORS.band, title: PAPER_COLORS.heading };
const EMERGENCY_BAND_COLORS = { fill: '#FDE3E1', title: PAPER_COLORS.warning };

/** The band has room for the overflow note of one table. */
function findTable({ id, blocks }: SectionDefinition): TableDefinition | undefined {
  const tables = blocks.flatMap(block => ('table' in block && block.table ? [block.table] : []));
  if (tables.length > 1) {
    throw new Error(`Section "${id}" has ${tables.length} tables; the limit is 1`);
  }
  return tables[0];
}

function measureTotal({ label }: TextCell): number {
  return measureLabel(label, TEXT_STYLES.label) + 3 * CELL_PADDING + TOTAL_BOX_WIDTH;
}

function drawTotal(total: TextCell, section: SectionDefinition, rect: Rect): PageElement[] {
  const labelRect = insetRect({ ...rect, w: rect.w - TOTAL_BOX_WIDTH }, CELL_PADDING);
  const cellRect = { ...rect, x: rect.x + rect.w - TOTAL_BOX_WIDTH, w: TOTAL_BOX_WIDTH };
  return [
    ...drawLabel(total.label, labelRect, TEXT_STYLES.label, 'right'),
    ...drawTextField(total, section, { cellRect, valueRect: cellRect, align: 'center' }),
  ];
}

function layoutPromptRow(prompt: string): LayoutBox {
  const textWidth = PAGE_BODY.w - 2 * CELL_PADDING;
  return {
    minHeight: measureLabelHeight(prompt, textWidth, TEXT_STYLES.prompt) + CELL_PADDING,
    maxStretch: 0,
    draw: rect => [
      strokeRect(rect),
      ...drawLabel(prompt, insetRect(rect, CELL_PADDING), TEXT_STYLES.prompt),
    ],
  };
}

/**
 * From left to right, the band holds the title, a table's overflow note, the prompt and the totals.
 * A prompt that does not fit gets a row of its own.
 */
export function layoutSectionBand(section: SectionDefinition, printedTitle: string): LayoutBox {
  const { prompt = '', totals = [] } = section;
  const table = findTable(section);
  const colors = section.isEmergency ? EMERGENCY_BAND_COLORS : BAND_COLORS;
  const titleWidth = measureLabel(printedTitle, TEXT_STYLES.sectionTitle) + 3 * CELL_PADDING;
  const noteWidth = table ? OVERFLOW_NOTE_WIDTH : 0;
  const totalWidths = totals.map(measureTotal);
  const promptWidth = PAGE_BODY.w - sumNumbers([titleWidth, noteWidth, ...totalWidths]);
  if (promptWidth < 0) {
    throw new Error(`The title and totals of section "${section.id}" do not fit its band`);
  }
  const isPromptInBand = measureLabel(prompt, TEXT_STYLES.prompt) + 2 * CELL_PADDING < promptWidth;
  const widths = [titleWidth, noteWidth, promptWidth, ...totalWidths];

  const drawBand = (rect: Rect): PageElement[] => {
    const titleRect = insetRect(getColumnRect(rect, widths, 0), CELL_PADDING);
    const overflowNote = insetRect(
      getColumnRect(rect, widths, 1),
      0,
      (rect.h - OVERFLOW_NOTE_HEIGHT) / 2,
    );
    const promptRect = insetRect(getColumnRect(rect, widths, 2), CELL_PADDING);
    return [
      ...drawShadedCell(rect, colors.fill),
      ...drawLabel(printedTitle, titleRect, { ...TEXT_STYLES.sectionTitle, color: colors.title }),
      ...(table
        ? [{ kind: 'table', table: { ...table, section: section.id }, overflowNote } as const]
        : []),
      ...(isPromptInBand ? drawLabel(prompt, promptRect, TEXT_STYLES.prompt, 'right') : []),
      ...totals.flatMap((total, index) =>
        drawTotal(total, section, getColumnRect(rect, widths, 3 + index)),
      ),
    ];
  };

  const band = { minHeight: BAND_HEIGHT, maxStretch: 0, draw: drawBand };
  return prompt && !isPromptInBand ? stackBoxes([band, layoutPromptRow(prompt)]) : band;
}
