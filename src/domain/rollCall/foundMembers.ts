import type { MissingUnit } from '../incident/incident';
import { getCollection } from '../records/collections';
import { getPeriodRecords, type IncidentData } from '../records/incidentData';
import {
  getChangeSequence,
  hasOpenRevision,
  type IncidentRecord,
  readText,
  readTime,
} from '../records/record';
import { getUnit } from '../roster/units';
import { areUnitNamesSimilar } from '../text/names';
import type { Timestamp } from '../time/timestamp';
import { getMissingUnits, getOpenShortfalls } from './missingMembers';

interface FoundMember {
  unit: MissingUnit;
  /** Undefined when Found holds text that is not a time. */
  at: Timestamp | undefined;
  note: string;
  /** The sequence of the edit that completed the row. */
  sequence: number;
}

/** A row that names no unit can only mean the one unit that has a member missing. */
function findNamedUnit(data: IncidentData, row: IncidentRecord): MissingUnit | undefined {
  const units = getMissingUnits(data);
  const typedName = readText(row, 'unit').trim();
  if (typedName === '') {
    return units.length === 1 ? units[0] : undefined;
  }
  return units.find(({ unitId, name }) =>
    [name, getUnit(data, unitId).name].some(unitName => areUnitNamesSimilar(unitName, typedName)),
  );
}

/** Returns the latest Unaccounted personnel row with Found entered after an open shortfall. */
export function findFoundMember(data: IncidentData, periodId: string): FoundMember | undefined {
  const members = getPeriodRecords(data, periodId, getCollection('PAR', 'unaccounted'))
    .filter(row => row.values.found && !hasOpenRevision(row))
    .flatMap(row => {
      const unit = findNamedUnit(data, row);
      const sequence = getChangeSequence(row, ['found', 'unit']);
      const isFoundSince = getOpenShortfalls(data).some(
        shortfall =>
          shortfall.unitId === unit?.unitId && shortfall.round.record.sequence < sequence,
      );
      const note = `Found ${readText(row, 'name')}`.trim();
      return unit && isFoundSince
        ? { unit, at: readTime(row, 'found') ?? undefined, note, sequence }
        : [];
    });
  return members.sort((first, second) => first.sequence - second.sequence).at(-1);
}
