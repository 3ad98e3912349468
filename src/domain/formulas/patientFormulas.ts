import { type FieldValues, getText } from '../formModel/worksheet';
import { formatCount } from '../text/counts';
import { memoizeByIdentity } from '../utils/memoize';
import {
  TRIAGE_CATEGORIES,
  type FormulaResult,
  type PatientFormula,
  type TriageCategory,
} from './formula';
import {
  formatQuantity,
  isNegative,
  parseQuantity,
  subtractQuantity,
  sumQuantities,
  toQuantity,
  UNKNOWN_QUANTITY,
  type Quantity,
} from './quantity';
import { countDepartures, getDepartures, toLoggedResult } from './transportLog';

type CountRow = 'first' | 'current' | 'transported' | 'released';

const NEGATIVE_WARNING = 'More patients have left than were counted';

function readCount(values: FieldValues, row: CountRow, category: TriageCategory): Quantity {
  return parseQuantity(getText(values, `patients.${row}.${category}`));
}

function sumCategories(getCount: (category: TriageCategory) => Quantity): Quantity {
  return sumQuantities(TRIAGE_CATEGORIES.map(getCount));
}

function sumRow(values: FieldValues, row: CountRow): Quantity {
  return sumCategories(category => readCount(values, row, category));
}

/**
 * The Current row replaces the whole first row. It includes those who have left, so a total below
 * the first count means that its blank categories have not been recounted.
 */
function getLatestCount(values: FieldValues, category: TriageCategory): Quantity {
  const firstCount = readCount(values, 'first', category);
  const currentCount = readCount(values, 'current', category);
  const currentTotal = sumRow(values, 'current');
  if (currentCount || !currentTotal) {
    return currentCount ?? firstCount;
  }
  const isRecountIncomplete = currentTotal.amount < (sumRow(values, 'first')?.amount ?? 0);
  if (isRecountIncomplete || firstCount?.isPartial) {
    return UNKNOWN_QUANTITY;
  }
  return firstCount && toQuantity(0);
}

function countLogged(values: FieldValues, category: TriageCategory): Quantity {
  return countDepartures(values, departure => departure.category === category);
}

function countTransported(values: FieldValues, category: TriageCategory): Quantity {
  return readCount(values, 'transported', category) ?? countLogged(values, category);
}

function countOnScene(values: FieldValues, category: TriageCategory): Quantity {
  const leftCounts = [countTransported(values, category), readCount(values, 'released', category)];
  return subtractQuantity(getLatestCount(values, category), sumQuantities(leftCounts));
}

/** Returns the departures without a category that the typed Transported counts do not cover. */
function countUncategorized(values: FieldValues): number {
  const departures = getDepartures(values);
  const transported = sumCategories(category => countTransported(values, category));
  const uncoveredCount = Math.max(departures.length - (transported?.amount ?? 0), 0);
  return Math.min(departures.filter(departure => !departure.category).length, uncoveredCount);
}

type PatientTotals = Record<'counted' | 'transported' | 'onScene', Quantity>;

export const getPatientTotals = memoizeByIdentity((values: FieldValues): PatientTotals => {
  const uncategorizedCount = countUncategorized(values);
  const transported = sumCategories(category => countTransported(values, category));
  const onScene = sumCategories(category => countOnScene(values, category));
  return {
    counted: sumCategories(category => getLatestCount(values, category)),
    transported: transported && sumQuantities([transported, toQuantity(uncategorizedCount)]),
    onScene:
      uncategorizedCount > 0 ? subtractQuantity(onScene, toQuantity(uncategorizedCount)) : onScene,
  };
});

/**
 * Returns the first counts that plus or minus on `fieldId` starts from, keyed by the ids of the
 * Current row: those of every category that has not been recounted.
 */
export function getRecountStartValues(values: FieldValues, fieldId: string): FieldValues {
  if (!fieldId.startsWith('patients.current.') || getText(values, fieldId) !== '') {
    return {};
  }
  const isRowBlank = sumRow(values, 'current') === null;
  const entries = TRIAGE_CATEGORIES.filter(
    category => readCount(values, 'first', category) && !readCount(values, 'current', category),
  )
    .filter(category => isRowBlank || getLatestCount(values, category)?.isPartial)
    .map(category => [
      `patients.current.${category}`,
      getText(values, `patients.first.${category}`),
    ]);
  return Object.fromEntries(entries);
}

function getTransportedTotal(values: FieldValues): FormulaResult {
  const uncategorizedCount = countUncategorized(values);
  return {
    text: formatQuantity(getPatientTotals(values).transported),
    warning:
      uncategorizedCount > 0
        ? `Includes ${formatCount(uncategorizedCount, 'patient')} logged with no category`
        : undefined,
  };
}

export function evaluatePatientCount(formula: PatientFormula, values: FieldValues): FormulaResult {
  switch (formula.kind) {
    case 'patientsCounted':
      return {
        text: formatQuantity(sumRow(values, 'current') && getPatientTotals(values).counted),
      };
    case 'patientsTransported':
      return formula.category === 'total'
        ? getTransportedTotal(values)
        : toLoggedResult(countLogged(values, formula.category), [values]);
    case 'patientsOnScene': {
      const count =
        formula.category === 'total'
          ? getPatientTotals(values).onScene
          : countOnScene(values, formula.category);
      return {
        text: formatQuantity(count),
        warning: isNegative(count) ? NEGATIVE_WARNING : undefined,
      };
    }
  }
}
