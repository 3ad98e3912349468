import { getUsedRowNumbers } from '../fields/tableRows';
import { type FieldValues, getText, hasValue } from '../formModel/worksheet';
import { parseCount } from '../text/counts';
import { getNameKey } from '../text/names';
import { memoizeByIdentity } from '../utils/memoize';
import { TRIAGE_CATEGORIES, type FormulaResult, type TriageCategory } from './formula';
import type { PeriodContext } from './periodContext';
import {
  formatQuantity,
  parseQuantity,
  sumQuantities,
  toQuantity,
  type Quantity,
} from './quantity';

/** A row of the transport log that has a departure time. */
interface Departure {
  category: TriageCategory | undefined;
  destination: string;
  destinationKey: string;
}

interface HospitalBeds {
  name: string;
  /** Never negative. Null when the capacity or the number sent is unknown. */
  openCount: number | null;
}

export const getDepartures = memoizeByIdentity((values: FieldValues): Departure[] =>
  getUsedRowNumbers('transportLog', values)
    .map(rowNumber => `transportLog.${rowNumber}`)
    .filter(rowId => hasValue(values[`${rowId}.departed`]))
    .map(rowId => {
      const destination = getText(values, `${rowId}.destination`).trim();
      return {
        category: TRIAGE_CATEGORIES.find(category => values[`${rowId}.category.${category}`]),
        destination,
        destinationKey: getNameKey(destination),
      };
    }),
);

/** The count is blank, not 0, while the log has no departure: the log may not be in use. */
export function countDepartures(
  values: FieldValues,
  isCounted: (departure: Departure) => boolean,
): Quantity {
  const departures = getDepartures(values);
  return departures.length > 0 ? toQuantity(departures.filter(isCounted).length) : null;
}

/** A typed value that differs from `count` gets a warning only if `history` has a departure. */
export function toLoggedResult(count: Quantity, history: FieldValues[]): FormulaResult {
  const text = formatQuantity(count);
  const isLogged = text !== '' && history.some(values => getDepartures(values).length > 0);
  return { text, overrideWarning: isLogged ? `The transport log counts ${text}` : undefined };
}

/** Returns CW-M's values in each period up to the one that holds `values`, oldest first. */
export function getCasualtyHistory(values: FieldValues, period: PeriodContext): FieldValues[] {
  return [...(period.earlierCasualtyValues ?? []), values];
}

const getHospitalRows = memoizeByIdentity((values: FieldValues) =>
  getUsedRowNumbers('hospitals', values)
    .map(rowNumber => {
      const name = getText(values, `hospitals.${rowNumber}.name`).trim();
      return { id: `hospitals.${rowNumber}`, name, key: getNameKey(name) };
    })
    .filter(row => row.key !== ''),
);

/** A hospital that is listed twice is read from its first row. */
function findHospitalRowId(values: FieldValues, hospitalKey: string): string | undefined {
  return getHospitalRows(values).find(row => row.key === hospitalKey)?.id;
}

function getHospitalText(values: FieldValues, hospitalKey: string, columnId: string): string {
  const rowId = findHospitalRowId(values, hospitalKey);
  return rowId ? getText(values, `${rowId}.${columnId}`) : '';
}

function countDeparturesTo(
  values: FieldValues,
  hospitalKey: string,
  category: TriageCategory,
): Quantity {
  return countDepartures(
    values,
    departure => departure.category === category && departure.destinationKey === hospitalKey,
  );
}

/** A running total over `history`. A typed Sent replaces the total up to its period. */
function countSent(
  history: readonly FieldValues[],
  hospitalKey: string,
  category: TriageCategory,
): Quantity {
  return history.reduce<Quantity>((earlierCount, values) => {
    const typedCount = parseQuantity(getHospitalText(values, hospitalKey, `${category}Sent`));
    const loggedCount = countDeparturesTo(values, hospitalKey, category);
    return typedCount ?? sumQuantities([earlierCount, loggedCount]);
  }, null);
}

/** Returns the default of Sent in the row `rowId` of the Hospitals table. */
export function countLoggedSent(
  values: FieldValues,
  period: PeriodContext,
  rowId: string | undefined,
  category: TriageCategory,
): Quantity {
  const hospitalKey = getHospitalRows(values).find(row => row.id === rowId)?.key;
  if (!hospitalKey || findHospitalRowId(values, hospitalKey) !== rowId) {
    return null;
  }
  return sumQuantities([
    countSent(period.earlierCasualtyValues ?? [], hospitalKey, category),
    countDeparturesTo(values, hospitalKey, category),
  ]);
}

/**
 * Returns each hospital that the incident has listed or sent a patient to so far, in order of first
 * mention, with its open beds for `category`. Its capacity is the one entered last.
 */
export function getOpenBeds(
  values: FieldValues,
  period: PeriodContext,
  category: TriageCategory,
): HospitalBeds[] {
  const history = getCasualtyHistory(values, period);
  const names = new Map(history.flatMap(getHospitalRows).map(row => [row.key, row.name]));
  for (const { destination, destinationKey } of history.flatMap(getDepartures)) {
    if (destinationKey !== '' && !names.has(destinationKey)) {
      names.set(destinationKey, destination);
    }
  }
  return Array.from(names, ([key, name]) => {
    const capacityTexts = history.map(each => getHospitalText(each, key, `${category}Capacity`));
    const capacity = parseCount(capacityTexts.filter(hasValue).at(-1) ?? '');
    const sent = countSent(history, key, category);
    const isKnown = capacity !== null && !sent?.isPartial;
    return { name, openCount: isKnown ? Math.max(capacity - (sent?.amount ?? 0), 0) : null };
  });
}
