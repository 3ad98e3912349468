import { evaluateCount } from './countFormulas';
import type { Formula, FormulaResult } from './formula';
import { evaluatePatientCount } from './patientFormulas';
import type { FormulaContext } from './periodContext';
import { formatQuantity, isNegative } from './quantity';
import { evaluateRollCall } from './rollCallFormulas';
import { evaluateTime } from './timeFormulas';
import { getCasualtyHistory, toLoggedResult } from './transportLog';

export function evaluateFormula(formula: Formula, context: FormulaContext): FormulaResult {
  const { values } = context;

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
    case 'roundTotal':
    case 'roundResult':
      return evaluateRollCall(formula, context);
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
