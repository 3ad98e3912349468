import { staffChecklists, staffWorksheets } from './floodStaff';
import {
  createTableValues,
  prefixValues,
  type SampleIncident,
  type SamplePeriod,
} from './sampleIncident';
import { createCurve, createPolyline } from './sampleStrokes';

const SITUATION_BY_PERIOD = [
  'Creek at 14.2 ft and rising. Water is entering the Mill District.',
  'Creek at 17.8 ft. Boat crews made 23 rescues. Water Street bridge is closed.',
  'Crest of 19.1 ft at 11:00. Seepage at the east levee is sandbagged.',
  'Creek at 18.0 ft and falling. No rescues overnight.',
  'Creek at 15.3 ft. Damage assessment has begun north of Water Street.',
  'Creek below flood stage. Re-entry is planned for the morning.',
];

const commandWorksheet = {
  ...prefixValues('sizeUp', {
    location: 'Cedar Creek, Mill District',
    nature: 'River flood',
    commandName: 'Cedar Command',
    'commandType.unified': true,
    commandPost: 'Station 3',
    staging: 'Fairgrounds',
  }),
  ...createTableValues(
    'objectives',
    ['objective', 'assignedTo'],
    [
      ['Evacuate and account for Mill District residents', 'Boat Group'],
      ['Hold the east levee', 'Levee Group'],
      ['Keep Route 9 open for ambulances', 'County Sheriff'],
    ],
  ),
  ...prefixValues('organization', {
    safetyOfficer: 'Capt. Peña',
    publicInformationOfficer: 'Mira Castellanos',
    liaisonOfficer: 'Tom Eriksen',
  }),
  ...createTableValues(
    'resources',
    ['resource', 'identifier', 'personnel', 'arrived', 'assignment'],
    [
      ['Swiftwater team', 'Boat 1', '4', true, 'Mill District, north'],
      ['Swiftwater team', 'Boat 2', '4', true, 'Mill District, south'],
      ['Hand crew', 'Crew 6', '18', true, 'East levee'],
    ],
  ),
};

const situationSketch = [
  createCurve('blue', '4,18 28,22 42,52 70,58 96,88'),
  createCurve('blue', '4,30 23,33 38,64 66,69 88,95'),
  createCurve('red', '44,20 70,14 82,36 68,52 47,44 44,20'),
  createPolyline('black', '20,90 60,8'),
];

function createPeriod(situation: string, periodIndex: number): SamplePeriod {
  const isDayShift = periodIndex % 2 === 0;
  return {
    completedBy: isDayShift ? 'Chief Varga' : 'Chief Okafor',
    lastEditTime: isDayShift ? '19:40' : '07:48',
    worksheets: {
      'CW-A': { ...commandWorksheet, 'situation.summary': situation },
      ...(isDayShift ? staffWorksheets : {}),
    },
    sketches: { 'CW-A': situationSketch },
    checklists: isDayShift ? staffChecklists : {},
  };
}

export const flood: SampleIncident = {
  id: 'sample-flood',
  name: 'Cedar Creek Flood',
  number: '27-000388',
  kind: 'other',
  daysAgo: 4,
  startTime: '08:00',
  periodHours: 12,
  periods: SITUATION_BY_PERIOD.map(createPeriod),
};
