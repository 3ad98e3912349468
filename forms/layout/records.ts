import { PAGE_BODY, PAPER_COLORS } from '../../src/domain/formModel/paper';
import type { RecordsBlock, RowBlock } from '../schema';
import { strokeRect } from './elements';
import type { SectionScope } from './fieldIdentity';
import { drawCaption } from './grid';
import { ROW_NUMBER_WIDTH } from './gridColumns';
import { layoutLabeledRow } from './labeledRow';
import { stackBoxes, type LayoutBox } from './stack';

const LINES_WIDTH = PAGE_BODY.w - ROW_NUMBER_WIDTH;

/** A heavier rule shows which lines belong to one record. */
const RECORD_RULE_WIDTH = 1.1;

function layoutRecord(lines: RowBlock[], rowNumber: number, section: SectionScope): LayoutBox {
  const linesBox = stackBoxes(lines.map(line => layoutLabeledRow(line, section, LINES_WIDTH)));
  return {
    ...linesBox,
    draw: rect => [
      ...drawCaption(
        { kind: 'caption', style: 'rowNumber', label: String(rowNumber) },
        { ...rect, w: ROW_NUMBER_WIDTH },
      ),
      ...linesBox.draw({ ...rect, x: rect.x + ROW_NUMBER_WIDTH, w: LINES_WIDTH }),
      strokeRect(rect, PAPER_COLORS.rule, RECORD_RULE_WIDTH),
    ],
  };
}

export function layoutRecords({ records }: RecordsBlock, section: SectionScope): LayoutBox {
  return stackBoxes(records.map((lines, index) => layoutRecord(lines, index + 1, section)));
}
