import type { Field } from '../../../../domain/template';
import { sizes, spacing } from '../../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../../theme/typography';
import { getChoicesLayout, getInputLayout } from './controlLayout';
import type { ListItem } from './listItem';
import { getLineHeight, getTextHeight, narrowFrame, type TextFrame } from './textSize';

export const EDIT_BUTTON_WIDTH = 96;

/** How far a table row's borderless button extends into the padding above and below it. */
export const ROW_BUTTON_OVERHANG = spacing.xs;

/** Holds "123 + ?" at the default text size. */
const TOTAL_VALUE_WIDTH = 64;

const LONGEST_ROUND_RESULT = '10 missing, 10 units not answered, 10 units unconfirmed';

/**
 * Returns the height of an item's content. The list sets this height on the item and measures
 * nothing, so it knows the exact offset of every item, rendered or not.
 */
export function getItemHeight(item: ListItem, frame: TextFrame): number {
  switch (item.kind) {
    case 'header': {
      const titleHeight = getTextHeight(item.title, 'heading', {
        width: frame.width - EDIT_BUTTON_WIDTH - spacing.sm,
        fontScale: Math.min(frame.fontScale, MAX_BAR_FONT_SCALE),
      });
      return (
        Math.max(sizes.touchTarget, titleHeight) +
        spacing.xs +
        getTextHeight(item.prompt, 'caption', frame)
      );
    }
    case 'sectionTitle': {
      const promptHeight = item.prompt
        ? spacing.xs + getTextHeight(item.prompt, 'caption', frame)
        : 0;
      return getTextHeight(item.title, 'heading', frame) + promptHeight;
    }
    case 'matrixRowTitle':
      return spacing.xs + getTextHeight(item.title, 'subheading', frame);
    case 'tableRowTitle': {
      const titleFrame = narrowFrame(frame, sizes.touchTarget);
      return Math.max(
        sizes.touchTarget - 2 * ROW_BUTTON_OVERHANG,
        getTextHeight(item.title, 'subheading', titleFrame),
      );
    }
    case 'addRow':
      return Math.max(sizes.mainButton, getButtonHeight(frame));
    case 'choices':
      return getChoicesLayout(item.label, item.fields, frame).height;
    case 'input':
      return getInputLayout(item.field, item.inputKind, frame).height;
    case 'total':
      return Math.max(sizes.touchTarget, getTotalTextHeight(item.field, frame) + 2 * spacing.xs);
    case 'sketch':
      return Math.ceil((frame.width * item.field.h) / item.field.w) + getButtonHeight(frame);
  }
}

/** Items with equal keys have equal heights, so a table's rows are computed once, not 500 times. */
export function getHeightCacheKey(item: ListItem): string {
  switch (item.kind) {
    case 'tableRowTitle':
      // Lato's digits share one width.
      return `${item.tableId}:${item.title.length}`;
    case 'choices':
      return getColumnKey(item.key, item.fields[0]);
    case 'input':
    case 'total':
      return getColumnKey(item.key, item.field);
    default:
      return item.key;
  }
}

function getColumnKey(fieldId: string, field: Field | undefined): string {
  return field?.row?.tableId
    ? `${field.row.tableId}:${fieldId.slice(field.row.id.length)}`
    : fieldId;
}

function getButtonHeight({ fontScale }: TextFrame): number {
  return Math.max(sizes.touchTarget, getLineHeight('heading', fontScale) + 2 * spacing.sm);
}

/** Reserves room for the longest result or the warning, so that typing never moves the list. */
function getTotalTextHeight({ label, formula }: Field, frame: TextFrame): number {
  const innerFrame = narrowFrame(frame, 2 * spacing.md);
  if (formula?.kind === 'roundResult') {
    return (
      getTextHeight(label, 'body', innerFrame) +
      getTextHeight(LONGEST_ROUND_RESULT, 'subheading', innerFrame)
    );
  }
  const labelFrame = narrowFrame(innerFrame, TOTAL_VALUE_WIDTH * frame.fontScale);
  const warning = formula?.kind === 'difference' ? formula.negativeWarning : '';
  return getTextHeight(label, 'body', labelFrame) + getTextHeight(warning, 'caption', innerFrame);
}
