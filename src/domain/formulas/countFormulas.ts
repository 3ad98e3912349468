import { getUsedRowNumbers } from '../fields/tableRows';
import { findField } from '../fields/templateFields';
import { getText, hasValue } from '../formModel/worksheet';
import { getNameKey } from '../text/names';
import {
  resolveOperand,
  type CountFormula,
  type Formula,
  type Operand,
  type RowSelection,
} from './formula';
import type { FormulaContext } from './periodContext';
import {
  isNegative,
  parseQuantity,
  subtractQuantity,
  sumQuantities,
  toQuantity,
  UNKNOWN_QUANTITY,
  type Quantity,
} from './quantity';
import { countLoggedSent } from './transportLog';

type FormulaOfKind<Kind extends Formula['kind']> = Extract<CountFormula, { kind: Kind }>;

function readOperand(operand: Operand, context: FormulaContext): Quantity {
  const fieldId = resolveOperand(operand, context.row);
  const typedCount = parseQuantity(getText(context.values, fieldId));
  if (typedCount) {
    return typedCount;
  }
  const field = findField(context.template, fieldId);
  const formula = field?.formula ?? field?.defaultFormula;
  return formula ? evaluateCount(formula, { ...context, row: field?.row }) : null;
}

/**
 * Returns the row ids of each selected item, or null when the table is empty. An item is one row,
 * or all rows that name the same unit in `distinctBy`. It is selected if any row matches `where`.
 */
function selectItems(
  selection: RowSelection,
  { values, period }: FormulaContext,
): string[][] | null {
  const { tableId, distinctBy, where: { filled = [], blank = [] } = {} } = selection;
  const items = new Map<string, string[]>();
  for (const rowNumber of getUsedRowNumbers(tableId, values)) {
    const rowId = `${tableId}.${rowNumber}`;
    const nameKey = distinctBy && getNameKey(getText(values, `${rowId}.${distinctBy}`));
    const key = nameKey ? period.unitIds?.[rowId] || nameKey : rowId;
    items.set(key, [...(items.get(key) ?? []), rowId]);
  }
  const isMatch = (rowId: string): boolean => {
    const isFilled = (columnId: string): boolean => hasValue(values[`${rowId}.${columnId}`]);
    return filled.every(isFilled) && !blank.some(isFilled);
  };
  return items.size > 0 ? [...items.values()].filter(rowIds => rowIds.some(isMatch)) : null;
}

/** Returns the sum of `columnIds` in the last of `rowIds` that has one. */
function getItemCount(rowIds: string[], columnIds: string[], context: FormulaContext): Quantity {
  const rowSums = rowIds.map(rowId =>
    sumQuantities(columnIds.map(columnId => readOperand(`${rowId}.${columnId}`, context))),
  );
  return rowSums.filter(Boolean).at(-1) ?? null;
}

function sumColumns(formula: FormulaOfKind<'columnSum'>, context: FormulaContext): Quantity {
  const items = selectItems(formula, context);
  if (!items?.length) {
    return items && toQuantity(0);
  }
  // An item that a filter selects (a team that is inside) has a size, even if none was entered.
  const blankCount = formula.where ? UNKNOWN_QUANTITY : null;
  const counts = items.map(
    rowIds => getItemCount(rowIds, formula.columnIds, context) ?? blankCount,
  );
  // A negative row counts as 0, so that a hospital over capacity does not lower the total.
  return sumQuantities(counts.map(count => (isNegative(count) ? toQuantity(0) : count)));
}

function countAnswers(formula: FormulaOfKind<'answerCount'>, context: FormulaContext): Quantity {
  const options = context.template.fields.filter(
    field => field.section === formula.sectionId && field.choiceGroup,
  );
  const answers = options.filter(field => context.values[field.id] === true);
  if (answers.length === 0) {
    return null;
  }
  return toQuantity(
    formula.optionId === null
      ? new Set(options.map(field => field.choiceGroup?.id)).size - answers.length
      : answers.filter(field => field.id.endsWith(`.${formula.optionId}`)).length,
  );
}

export function evaluateCount(formula: Formula, context: FormulaContext): Quantity {
  switch (formula.kind) {
    case 'sum':
      return sumQuantities(formula.operands.map(operand => readOperand(operand, context)));
    case 'difference':
      return subtractQuantity(
        readOperand(formula.minuend, context),
        readOperand(formula.subtrahend, context),
      );
    case 'columnSum':
      return sumColumns(formula, context);
    case 'rowCount': {
      const items = selectItems(formula, context);
      return items && toQuantity(items.length);
    }
    case 'answerCount':
      return countAnswers(formula, context);
    case 'hospitalSent':
      return countLoggedSent(context.values, context.period, context.row?.id, formula.category);
    default:
      throw new Error(`A formula of kind "${formula.kind}" cannot be the operand of a count`);
  }
}
