import { DEFAULT_DEPARTMENT, type Department } from '../../src/domain/settings/department';

/** Each is keyed by unit name. */
const FIRST_ALARM_CREWS = {
  'Engine 4': 4,
  'Engine 9': 3,
  'Engine 12': 3,
  'Engine 6': 4,
  'Ladder 7': 4,
  'Ladder 2': 4,
  'Rescue 1': 4,
  'Medic 3': 2,
};
const SECOND_ALARM_CREWS = {
  'Engine 2': 4,
  'Engine 11': 3,
  'Engine 15': 3,
  'Ladder 5': 4,
  'Squad 5': 3,
  'Battalion 1': 1,
  'Air 1': 1,
  'Medic 8': 2,
};

export const sampleDepartment: Department = {
  ...DEFAULT_DEPARTMENT,
  units: Object.entries({ ...FIRST_ALARM_CREWS, ...SECOND_ALARM_CREWS }).map(
    ([name, crewCount]) => ({ id: name, name, crewCount }),
  ),
  groups: [
    { id: 'first-alarm', name: 'First alarm', unitIds: Object.keys(FIRST_ALARM_CREWS) },
    { id: 'second-alarm', name: 'Second alarm', unitIds: Object.keys(SECOND_ALARM_CREWS) },
  ],
  hospitals: ['Alder General', 'St. Brigid', 'Lakeside'],
  parIntervalMinutes: 20,
  workPeriodMinutes: 20,
};
