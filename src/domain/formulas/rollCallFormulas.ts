import { type FieldValues, getText } from '../formModel/worksheet';
import { INTERVAL_ERROR, parseInterval } from '../rollCall/parClock';
import {
  ALL_ACCOUNTED_TEXT,
  COUNTDOWN_START_ID,
  getRoundFieldId,
  PAR_SETUP_IDS,
} from '../rollCall/parFields';
import type { Formula, FormulaResult } from './formula';
import type { FormulaContext } from './periodContext';
import { UNKNOWN_TEXT } from './quantity';
import { getTimeAfter } from './timeFormulas';

type RollCallFormula = Extract<Formula, { kind: 'nextParDue' | 'roundTotal' | 'roundResult' }>;

const ROUND_WARNING = 'Not everyone is accounted for';

function evaluateNextDue(values: FieldValues): FormulaResult {
  const intervalText = getText(values, PAR_SETUP_IDS.intervalMinutes);
  return intervalText && parseInterval(intervalText) === null
    ? { text: UNKNOWN_TEXT, warning: INTERVAL_ERROR }
    : { text: getTimeAfter(getText(values, COUNTDOWN_START_ID), intervalText) };
}

/** A round's totals depend on its members, so `getParFormValues` puts them in `values`. */
export function evaluateRollCall(
  formula: RollCallFormula,
  { row, values }: FormulaContext,
): FormulaResult {
  const roundNumber = row?.number ?? 0;
  switch (formula.kind) {
    case 'nextParDue':
      return evaluateNextDue(values);
    case 'roundTotal':
      return { text: getText(values, getRoundFieldId(roundNumber, `${formula.total}Total`)) };
    case 'roundResult': {
      const text = getText(values, getRoundFieldId(roundNumber, 'result'));
      return { text, warning: text && text !== ALL_ACCOUNTED_TEXT ? ROUND_WARNING : undefined };
    }
  }
}
