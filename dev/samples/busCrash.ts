import moment from 'moment';
import type { FieldValues } from '../../src/domain/formModel/worksheet';
import { createTableValues, prefixValues, type SampleIncident } from './sampleIncident';
import { createCurve, createPolyline } from './sampleStrokes';

const PATIENT_GROUPS = [
  {
    category: 'red',
    patientCount: 6,
    destination: 'Alder General',
    injuries: ['Head injury', 'Chest trauma', 'Pelvic fracture'],
    units: ['Medic 1', 'Medic 3', 'Medic 5', 'Air 1'],
  },
  {
    category: 'yellow',
    patientCount: 12,
    destination: 'St. Brigid',
    injuries: ['Leg fracture', 'Back pain', 'Deep laceration', 'Arm fracture'],
    units: ['Ambulance 21', 'Ambulance 22', 'Ambulance 24'],
  },
  {
    category: 'green',
    patientCount: 22,
    destination: 'Lakeside',
    injuries: ['Abrasions', 'Sprained wrist', 'Bruising', 'Neck pain', 'Glass cuts'],
    units: ['Transit bus 8'],
  },
];

const patients = PATIENT_GROUPS.flatMap(
  ({ category, patientCount, destination, injuries, units }) =>
    Array.from({ length: patientCount }, (_, index) => ({
      [`category.${category}`]: true,
      injury: injuries[index % injuries.length]!,
      unit: units[index % units.length]!,
      destination,
    })),
);

const transportLog: FieldValues = Object.assign(
  {},
  ...patients.map((patient, index) =>
    prefixValues(`transportLog.${index + 1}`, {
      ...patient,
      tagNumber: `0${4101 + index}`,
      age: String(17 + ((index * 23) % 58)),
      sex: index % 3 === 0 ? 'M' : 'F',
      departed: moment('16:32', 'HH:mm')
        .add(index * 2, 'minutes')
        .format('HH:mm'),
    }),
  ),
);

const commandWorksheet = {
  ...prefixValues('declaration', {
    location: 'Route 9 northbound, mile 41',
    cause: 'Coach rollover; blunt trauma',
    estimatedPatients: '40',
    declared: '16:12',
    level: 'Level 2',
    'method.start': true,
    'hazards.entrapment': true,
    commandChannel: 'Tac 1',
    medicalChannel: 'Med 4',
    coordinationPhone: '555-0142',
  }),
  ...prefixValues('positions', {
    incidentCommander: 'Chief Varga',
    triage: 'Medic 1',
    treatment: 'Lt. Imani',
    transportation: 'EMS 10',
  }),
  ...prefixValues('patients.first', { red: '5', yellow: '10', green: '23', asOf: '16:20' }),
  ...prefixValues('patients.current', { red: '6', yellow: '12', green: '22', asOf: '16:45' }),
  ...prefixValues('patients.transported', { red: '6', yellow: '12', green: '22', asOf: '17:50' }),
  ...createTableValues(
    'hospitals',
    [
      'name',
      'capability',
      'redCapacity',
      'redSent',
      'yellowCapacity',
      'yellowSent',
      'greenCapacity',
      'greenSent',
    ],
    [
      ['Alder General', 'Level I, burn', '8', '6', '6', '0', '5', '0'],
      ['St. Brigid', 'Level III', '2', '0', '14', '12', '10', '0'],
      ['Lakeside', 'Community', '0', '0', '4', '0', '25', '22'],
    ],
  ),
  ...prefixValues('benchmarks', {
    hospitalsAlerted: '16:14',
    triageStarted: '16:13',
    triageComplete: '16:24',
    firstTransport: '16:32',
    lastRed: '16:42',
    lastPatient: '17:50',
  }),
  ...prefixValues('locations', {
    commandPost: 'Median crossover',
    treatmentArea: 'Northbound lanes',
    routeIn: 'Exit 40',
    routeOut: 'Exit 42',
  }),
  ...transportLog,
};

const sitePlan = [
  createCurve('black', '3,42 50,39 97,42'),
  createCurve('black', '3,72 50,69 97,72'),
  createPolyline('red', '22,22 44,32 41,44 19,34 22,22'),
  createPolyline('black', '56,46 80,46 80,57 56,57 56,46'),
  createCurve('blue', '8,64 50,62 92,64'),
  createPolyline('blue', '89,60 92,64 89,68'),
];

export const busCrash: SampleIncident = {
  id: 'sample-bus-crash',
  name: 'Route 9 Bus Crash',
  number: '27-000301',
  kind: 'massCasualty',
  daysAgo: 6,
  startTime: '16:00',
  periodHours: 4,
  periods: [
    {
      completedBy: 'Battalion 5',
      lastEditTime: '18:05',
      worksheets: { 'CW-M': commandWorksheet },
      boardUnits: [
        {
          name: 'Engine 15',
          crewCount: 3,
          arrivalTime: '16:02',
          moves: [
            ['16:03', 'Triage'],
            ['16:31', 'Treatment', 'Red patients'],
          ],
        },
        {
          name: 'Rescue 1',
          crewCount: 4,
          arrivalTime: '16:09',
          moves: [
            ['16:10', 'Extrication'],
            ['16:52', 'Rehab'],
          ],
        },
        {
          name: 'Engine 11',
          crewCount: 3,
          arrivalTime: '16:12',
          moves: [['16:14', 'Transport', 'Loading']],
        },
      ],
      sketches: { 'CW-M': sitePlan },
    },
  ],
};
