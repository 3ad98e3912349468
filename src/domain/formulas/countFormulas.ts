import { findPrintedField } from '../fields/fieldLookup';
import { getText, hasValue } from '../fields/fieldValue';
import { getUsedRowNumbers } from '../fields/tableRows';
import type { FieldValues } from '../worksheet';
import {
  resolveOperand,
  type CountFormula,
  type Formula,
  type FormulaContext,
  type Operand,
  type RowFilter,
} from './formula';
import {
  parseQuantity,
  subtractQuantity,
  sumQuantities,
  toQuantity,
  type Quantity,
} from './quantity';

type FormulaOfKind<Kind extends Formula['kind']> = Extract<CountFormula, { kind: Kind }>;

function readOperand(operand: Operand, context: FormulaContext): Quantity {
  const fieldId = resolveOperand(operand, context.row);
  const field = findPrintedField(context.template, fieldId);
  return field?.formula
    ? evaluateCount(field.formula, { ...context, row: field.row })
    : parseQuantity(getText(context.values, fieldId));
}

function sumOperands(operands: Operand[], context: FormulaContext): Quantity {
  return sumQuantities(operands.map(operand => readOperand(operand, context)));
}

/** Returns the ids of the matching rows, or null when the table is empty. */
function selectRowIds(
  tableId: string,
  values: FieldValues,
  where: RowFilter = {},
): string[] | null {
  const { filled = [], blank = [] } = where;
  const rowIds = getUsedRowNumbers(tableId, values).map(rowNumber => `${tableId}.${rowNumber}`);
  if (rowIds.length === 0) {
    return null;
  }
  return rowIds.filter(rowId => {
    const isFilled = (columnId: string): boolean => hasValue(values[`${rowId}.${columnId}`]);
    return filled.every(isFilled) && !blank.some(isFilled);
  });
}

function sumColumns(formula: FormulaOfKind<'columnSum'>, context: FormulaContext): Quantity {
  const { tableId, columnIds, where } = formula;
  const { template, values } = context;
  const rowIds = selectRowIds(tableId, values, where);
  if (!rowIds?.length) {
    return rowIds && toQuantity(0);
  }
  const cellReaders = columnIds.map(columnId => {
    const cellFormula = findPrintedField(template, `${tableId}.1.${columnId}`)?.formula;
    return (id: string): Quantity =>
      cellFormula
        ? evaluateCount(cellFormula, { template, values, row: { id } })
        : parseQuantity(getText(values, `${id}.${columnId}`));
  });
  const rowTotals = rowIds.map(id => sumQuantities(cellReaders.map(readCell => readCell(id))));
  const total = sumQuantities(rowTotals);
  // A row that a filter selects (a team that is inside) has a size, even if none was entered.
  return total && where && rowTotals.includes(null) ? { ...total, isPartial: true } : total;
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
      return sumOperands(formula.operands, context);
    case 'difference': {
      const minuend = formula.minuends.map(operand => readOperand(operand, context)).find(Boolean);
      return subtractQuantity(minuend ?? null, sumOperands(formula.subtrahends, context));
    }
    case 'columnSum':
      return sumColumns(formula, context);
    case 'rowCount': {
      const rowIds = selectRowIds(formula.tableId, context.values, formula.where);
      return rowIds && toQuantity(rowIds.length);
    }
    case 'answerCount':
      return countAnswers(formula, context);
    default:
      throw new Error(`A formula of kind "${formula.kind}" cannot be the operand of a count`);
  }
}
