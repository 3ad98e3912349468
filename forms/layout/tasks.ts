import type { Rect } from '../../src/domain/formModel/geometry';
import { CELL_PADDING, PAPER_COLORS } from '../../src/domain/formModel/paper';
import type { TaskDefinition, TasksBlock } from '../schema';
import { drawCheckboxSquare } from './checkboxes';
import { fillRoundedRect, strokeRect, type PageElement } from './elements';
import type { SectionScope } from './fieldIdentity';
import { drawHeading, HEADING_HEIGHT } from './gridHeading';
import { drawLabel } from './labels';
import { getColumnRect, insetRect } from './rects';
import { stackBoxes, type LayoutBox } from './stack';
import { TEXT_STYLES } from './textStyles';

const HEADINGS = ['Done', 'Task', 'Date and time'];
const COLUMN_WIDTHS = [30, 394, 116];
const ROW_HEIGHT = 22;
const ROW_STRETCH = 12;
const BOX_SIZE = 12;
const TAG_WIDTH = 42;
const TAG_HEIGHT = 12;

function drawRecurringTag(textRect: Rect): PageElement[] {
  const x = textRect.x + textRect.w - TAG_WIDTH;
  const y = textRect.y + (textRect.h - TAG_HEIGHT) / 2;
  const tagRect = { x, y, w: TAG_WIDTH, h: TAG_HEIGHT };
  return [
    fillRoundedRect(tagRect, 3, PAPER_COLORS.band),
    ...drawLabel('Recurring', tagRect, TEXT_STYLES.label, 'center'),
  ];
}

function drawTask(task: TaskDefinition, section: SectionScope, cell: Rect): PageElement[] {
  const { id, text, isRecurring = false } = task;
  const boxCell = getColumnRect(cell, COLUMN_WIDTHS, 0);
  const textCell = getColumnRect(cell, COLUMN_WIDTHS, 1);
  const timeCell = getColumnRect(cell, COLUMN_WIDTHS, 2);
  const box = insetRect(boxCell, (boxCell.w - BOX_SIZE) / 2, (boxCell.h - BOX_SIZE) / 2);
  const textRect = insetRect(textCell, CELL_PADDING);
  const timeBox = insetRect(timeCell, CELL_PADDING, 1);
  return [
    ...[boxCell, textCell, timeCell].map(rect => strokeRect(rect)),
    drawCheckboxSquare(box),
    ...drawLabel(
      text,
      { ...textRect, w: textRect.w - (isRecurring ? TAG_WIDTH : 0) },
      TEXT_STYLES.task,
    ),
    ...(isRecurring ? drawRecurringTag(textRect) : []),
    { kind: 'task', task: { id, section: section.id, text, isRecurring, ...box, cell, timeBox } },
  ];
}

export function layoutTasks({ tasks }: TasksBlock, section: SectionScope): LayoutBox {
  const heading: LayoutBox = {
    minHeight: HEADING_HEIGHT,
    maxStretch: 0,
    draw: rect =>
      HEADINGS.flatMap((text, index) =>
        drawHeading(text, getColumnRect(rect, COLUMN_WIDTHS, index), index === 0),
      ),
  };
  const rows = tasks.map((task): LayoutBox => ({
    minHeight: ROW_HEIGHT,
    maxStretch: ROW_STRETCH,
    draw: rect => drawTask(task, section, rect),
  }));
  return stackBoxes([heading, ...rows]);
}
