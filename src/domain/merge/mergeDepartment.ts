import { addSavedUnits, findByName, type Department, type UnitGroup } from '../settings/department';
import { removeDuplicateNames } from '../text/names';
import { createId } from '../utils/id';
import type { Sides } from './questions';

/** `merged` already has the units of `remote`, under ids of its own. */
function mergeGroups(merged: Department, remote: Department): UnitGroup[] {
  const getUnitIds = (group: UnitGroup | undefined): string[] =>
    (group?.unitIds ?? [])
      .flatMap(unitId => remote.units.find(({ id }) => id === unitId) ?? [])
      .map(unit => findByName(merged.units, unit.name)!.id);

  const addedGroups = remote.groups
    .filter(({ name }) => !findByName(merged.groups, name))
    .map(({ name }) => ({ id: createId(), name, unitIds: [] }));
  return [...merged.groups, ...addedGroups].map(group => {
    const addedIds = getUnitIds(findByName(remote.groups, group.name));
    return { ...group, unitIds: [...new Set([...group.unitIds, ...addedIds])] };
  });
}

/** Adds the values that `local` lacks, matching items by name. Returns null if there are none. */
export function mergeDepartment({ local, remote }: Sides<Department>): Department | null {
  const withUnits = addSavedUnits(local, remote.units);
  const { userName, position } = local.userName === '' && remote.userName !== '' ? remote : local;
  const merged = {
    ...withUnits,
    userName,
    position,
    agency: local.agency || remote.agency,
    groups: mergeGroups(withUnits, remote),
    hospitals: removeDuplicateNames([...local.hospitals, ...remote.hospitals]),
    parIntervalMinutes: local.parIntervalMinutes ?? remote.parIntervalMinutes,
    workPeriodMinutes: local.workPeriodMinutes ?? remote.workPeriodMinutes,
  };
  return JSON.stringify(merged) === JSON.stringify(local) ? null : merged;
}
