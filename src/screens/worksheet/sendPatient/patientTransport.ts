import { getUsedRowCount, getUsedRowNumbers } from '../../../domain/fields/tableRows';
import { type FieldValues, getText, hasValue } from '../../../domain/formModel/worksheet';
import type { PeriodContext } from '../../../domain/formulas/periodContext';
import { getCasualtyHistory, getOpenBeds } from '../../../domain/formulas/transportLog';
import { getDistinctNames, getNameKey } from '../../../domain/text/names';
import type { Timestamp } from '../../../domain/time/timestamp';
import { groupItems } from '../../../domain/utils/arrays';

/** The id of both the section and its table in CW-M. */
export const TRANSPORT_LOG_ID = 'transportLog';
const HOSPITALS_TABLE_ID = 'hospitals';
const VEHICLES_TABLE_ID = 'vehicles';

const NON_TRANSPORT_UNIT_PATTERN = /^(engine|ladder|truck|tower|battalion|e|l|t|bc)\W*\d/i;

export const CATEGORY_LABELS = { red: 'Red', yellow: 'Yellow', green: 'Green', gray: 'Gray' };

export type PatientCategory = keyof typeof CATEGORY_LABELS;

export const PATIENT_CATEGORIES = Object.keys(CATEGORY_LABELS) as PatientCategory[];

export interface Departure {
  tagNumber: string;
  category: PatientCategory;
  unit: string;
  destination: string;
  departedAt: Timestamp;
}

export interface HospitalOption {
  name: string;
  /** "2 Red open", "Full for Red" or "Beds unknown". */
  bedsText: string;
  isFull: boolean;
}

export function getNextPatientNumber(values: FieldValues): number {
  return getUsedRowCount({ id: TRANSPORT_LOG_ID }, values) + 1;
}

function getRowIds(tableId: string, values: FieldValues): string[] {
  return getUsedRowNumbers(tableId, values).map(rowNumber => `${tableId}.${rowNumber}`);
}

/**
 * Returns the listed vehicles, or else those of `defaultNames` that can transport, and then the
 * log's other units. Sending a patient never reorders them.
 */
export function getTransportUnitNames(
  values: FieldValues,
  period: PeriodContext,
  defaultNames: readonly string[],
): string[] {
  const getNames = (tableId: string): string[] =>
    getCasualtyHistory(values, period).flatMap(periodValues =>
      getRowIds(tableId, periodValues).map(rowId => getText(periodValues, `${rowId}.unit`)),
    );
  const vehicleNames = getNames(VEHICLES_TABLE_ID);
  const listedNames =
    vehicleNames.length > 0
      ? vehicleNames
      : defaultNames.filter(name => !NON_TRANSPORT_UNIT_PATTERN.test(name));
  return getDistinctNames([...listedNames, ...getNames(TRANSPORT_LOG_ID)]);
}

function formatBeds(openCount: number | null, category: PatientCategory | null): string {
  if (openCount === null) {
    return 'Beds unknown';
  }
  if (!category) {
    return openCount > 0 ? `${openCount} open` : 'Full';
  }
  const label = CATEGORY_LABELS[category];
  return openCount > 0 ? `${openCount} ${label} open` : `Full for ${label}`;
}

/**
 * Without a `category`, a hospital shows the sum of its known open beds. `defaultNames` are offered
 * while the Hospitals table is empty.
 */
export function getHospitalOptions(
  values: FieldValues,
  period: PeriodContext,
  category: PatientCategory | null,
  defaultNames: readonly string[],
): HospitalOption[] {
  const beds = (category ? [category] : PATIENT_CATEGORIES).flatMap(countedCategory =>
    getOpenBeds(values, period, countedCategory),
  );
  const bedsByKey = groupItems(beds, ({ name }) => getNameKey(name));
  const hasHospitals = getCasualtyHistory(values, period).some(
    periodValues => getRowIds(HOSPITALS_TABLE_ID, periodValues).length > 0,
  );
  const names = [...(hasHospitals ? [] : defaultNames), ...beds.map(({ name }) => name)];

  return getDistinctNames(names).map(name => {
    const counts =
      bedsByKey.get(getNameKey(name))?.flatMap(({ openCount }) => openCount ?? []) ?? [];
    const openCount = counts.length > 0 ? counts.reduce((sum, count) => sum + count) : null;
    return { name, bedsText: formatBeds(openCount, category), isFull: openCount === 0 };
  });
}

/** Returns the values of a new log row, and the Committed time of its vehicle if that is blank. */
export function getDepartureValues(values: FieldValues, departure: Departure): FieldValues {
  const { tagNumber, category, unit, destination, departedAt } = departure;
  const rowId = `${TRANSPORT_LOG_ID}.${getNextPatientNumber(values)}`;
  const vehicleRowId = getRowIds(VEHICLES_TABLE_ID, values).find(
    id =>
      hasValue(unit) &&
      getNameKey(getText(values, `${id}.unit`)) === getNameKey(unit) &&
      !hasValue(values[`${id}.committed`]),
  );
  return {
    [`${rowId}.tagNumber`]: tagNumber.trim(),
    [`${rowId}.category.${category}`]: true,
    [`${rowId}.unit`]: unit.trim(),
    [`${rowId}.destination`]: destination.trim(),
    [`${rowId}.departed`]: departedAt,
    ...(vehicleRowId && { [`${vehicleRowId}.committed`]: departedAt }),
  };
}
