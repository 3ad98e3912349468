import { getText } from '../fields/fieldValue';
import { evaluateCount } from './countFormulas';
import { resolveOperand, type Formula, type FormulaContext, type Operand } from './formula';
import { getNextParDueText } from '../rollCall/nextParDue';
import { formatQuantity } from './quantity';
import { getRoundResultText, getRoundTally } from '../rollCall/roundTally';
import { getMinutesBetween, getTimeAfter } from './timeFormulas';

export interface FormulaResult {
  text: string;
  warning?: string;
}

const ROUND_WARNING = 'Not everyone is accounted for';

export function evaluateFormula(formula: Formula, context: FormulaContext): FormulaResult {
  const { row, values } = context;
  const readText = (operand: Operand): string => getText(values, resolveOperand(operand, row));

  switch (formula.kind) {
    case 'timeAfter':
      return { text: getTimeAfter(readText(formula.start), readText(formula.minutes)) };
    case 'minutesBetween':
      return { text: getMinutesBetween(readText(formula.start), readText(formula.end)) };
    case 'nextParDue':
      return { text: getNextParDueText(values) };
    case 'roundTotal':
      return { text: formatQuantity(getRoundTally(values, row?.number ?? 0)[formula.total]) };
    case 'roundResult': {
      const tally = getRoundTally(values, row?.number ?? 0);
      const isIncomplete = tally.units.length > 0 && !tally.isAllAccountedFor;
      return { text: getRoundResultText(tally), warning: isIncomplete ? ROUND_WARNING : undefined };
    }
    case 'difference': {
      const quantity = evaluateCount(formula, context);
      const isNegative = quantity !== null && quantity.amount < 0;
      return {
        text: formatQuantity(quantity),
        warning: isNegative ? formula.negativeWarning : undefined,
      };
    }
    default:
      return { text: formatQuantity(evaluateCount(formula, context)) };
  }
}
