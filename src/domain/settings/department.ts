import type { ChecklistRole } from '../formModel/template';
import type { Arrival } from '../roster/arrivals';
import { getUnitKey } from '../text/names';
import { createId } from '../utils/id';

export interface SavedUnit {
  id: string;
  name: string;
  /** The default crew size, or null when it is unknown. */
  crewCount: number | null;
}

/** Units that are dispatched together, such as "First alarm". */
export interface UnitGroup {
  id: string;
  name: string;
  unitIds: readonly string[];
}

/** The settings that all incidents share. Text that is not set is blank. */
export interface Department {
  userName: string;
  position: ChecklistRole;
  agency: string;
  units: readonly SavedUnit[];
  groups: readonly UnitGroup[];
  hospitals: readonly string[];
  parIntervalMinutes: number | null;
  workPeriodMinutes: number | null;
}

export const DEFAULT_DEPARTMENT: Department = {
  userName: '',
  position: 'IC',
  agency: '',
  units: [],
  groups: [],
  hospitals: [],
  parIntervalMinutes: null,
  workPeriodMinutes: null,
};

export function findByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const key = getUnitKey(name);
  return items.find(item => getUnitKey(item.name) === key);
}

/** Saves each new name. A saved unit's `crewCount` is updated only if it is null. */
export function addSavedUnits(department: Department, arrivals: readonly Arrival[]): Department {
  const knownUnits = department.units.map(unit => ({
    ...unit,
    crewCount: unit.crewCount ?? findByName(arrivals, unit.name)?.crewCount ?? null,
  }));
  const newUnits = arrivals
    .filter(({ name }) => !findByName(knownUnits, name))
    .map(({ name, crewCount }) => ({ id: createId(), name, crewCount }));
  return { ...department, units: [...knownUnits, ...newUnits] };
}

/** Also removes `unitId` from every group. */
export function removeSavedUnit(department: Department, unitId: string): Department {
  return {
    ...department,
    units: department.units.filter(({ id }) => id !== unitId),
    groups: department.groups.map(group => ({
      ...group,
      unitIds: group.unitIds.filter(id => id !== unitId),
    })),
  };
}
