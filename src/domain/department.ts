import type { ChecklistRole } from './template';

export interface SavedUnit {
  id: string;
  name: string;
  /** The usual crew, or null when it is unknown. */
  crewCount: number | null;
}

/** Units that are dispatched together, such as "First alarm". */
export interface UnitGroup {
  id: string;
  name: string;
  unitIds: readonly string[];
}

/** What the user keeps from one incident to the next. Text that is not set is blank. */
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
