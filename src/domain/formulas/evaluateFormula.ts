import { evaluateCount } from './countFormulas';
import type { Formula, FormulaContext, FormulaResult } from './formula';
import { evaluatePatientCount } from './patientFormulas';
import { getNextParDueText } from '../rollCall/nextParDue';
import { formatQuantity, isNegative } from './quantity';
import { getRoundResultText, getRoundTally } from '../rollCall/roundTally';
import { evaluateTime } from './timeFormulas';
import { getCasualtyHistory, toLoggedResult } from './transportLog';

const ROUND_WARNING = 'Not everyone is accounted for';

export function evaluateFormula(formula: Formula, context: FormulaContext): FormulaResult {
  const { row, values } = context;

  switch (formula.kind) {
    case 'timeAfter':
    case 'minutesBetween':
    case 'roundAtMark':
      return evaluateTime(formula, context);
    case 'patientsCounted':
    case 'patientsTransported':
    case 'patientsOnScene':
      return evaluatePatientCount(formula, values);
    case 'hospitalSent':
      return toLoggedResult(
        evaluateCount(formula, context),
        getCasualtyHistory(values, context.period),
      );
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
      return {
        text: formatQuantity(quantity),
        warning: isNegative(quantity) ? formula.negativeWarning : undefined,
      };
    }
    default:
      return { text: formatQuantity(evaluateCount(formula, context)) };
  }
}
