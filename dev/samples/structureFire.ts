import type { FieldValues } from '../../src/domain/formModel/worksheet';
import { createTableValues, prefixValues, type SampleIncident } from './sampleIncident';
import { createCurve, createPolyline } from './sampleStrokes';

const commandWorksheet = {
  ...prefixValues('sizeUp', {
    address: '410 Dock Street',
    commandName: 'Dock Command',
    incidentCommander: 'Chief Okafor',
    channel: 'Tac 3',
    dispatched: '01:54',
    onScene: '02:00',
    walkaroundComplete: '02:04',
    occupancy: 'Furniture storage',
    stories: '1',
    dimensions: '120 × 60 ft',
    'basement.no': true,
    'construction.ordinary': true,
    'showing.fire': true,
    fireLocation: 'Floor 1, C/D corner',
    'occupants.out': true,
    wind: 'From W, 12',
    waterSource: 'Hydrant at Dock and 4th',
    exposures: 'Tire shop on side D, 20 ft',
    'hazards.truss': true,
  }),
  ...prefixValues('strategy', {
    'initial.offensive': true,
    declared: '02:04',
    'changedTo.defensive': true,
    changed: '02:38',
    parAfterChange: '02:40',
  }),
  ...createTableValues(
    'assignments',
    ['unit', 'crewCount', 'division', 'task', 'in', 'out', 'rehab'],
    [
      ['Engine 4', '4', 'Division A', 'Fire attack, 2½ in. line', '02:06', '02:37', true],
      ['Engine 9', '3', 'Division A', 'Backup line', '02:09', '02:38', true],
      ['Ladder 7', '4', 'Division C', 'Primary search', '02:08', '02:35', true],
      ['Rescue 1', '4', 'RIC', 'Stand by on side A', '02:27', '02:35'],
      ['Engine 12', '3', 'Division D', 'Protect the tire shop', '02:15'],
      ['Ladder 2', '4', 'Division D', 'Elevated master stream', '02:41'],
    ],
  ),
  ...prefixValues('benchmarks', {
    waterSupply: '02:05',
    twoOut: '02:06',
    ricInPlace: '02:11',
    waterOnFire: '02:08',
    primaryAllClear: '02:19',
    gasOff: '02:22',
    electricOff: '02:45',
  }),
  ...prefixValues('organization', {
    safetyOfficer: 'Capt. Peña',
    accountability: 'Lt. Haddad',
    ric: 'Rescue 1, side A',
    stagingLocation: 'Dock and 6th',
    rehabLocation: 'Bakery lot',
  }),
  ...createTableValues(
    'divisions',
    ['name', 'supervisor', 'channel'],
    [['Division D', 'Capt. Reyes', 'Tac 3']],
  ),
  ...prefixValues('requests', { secondAlarm: '02:27', ems: '02:03', gasUtility: '02:07' }),
  ...prefixValues('mayday.1', {
    received: '02:26',
    location: 'Side C, 20 ft in',
    unit: 'Ladder 7',
    name: 'FF O’Brien',
    assignment: 'Search',
    air: '2400',
    problem: 'Pinned by shelving after partial roof collapse',
  }),
  ...prefixValues('maydayActions', {
    acknowledged: '02:26',
    channelCleared: '02:26',
    ricDeployed: '02:27',
    parStarted: '02:28',
  }),
  ...prefixValues('maydayOutcome', { located: '02:30', removed: '02:35', cleared: '02:42' }),
  ...createTableValues(
    'eventLog',
    ['time', 'from', 'event'],
    [
      ['02:17', 'Engine 4', 'Fire in the truss space, making slow progress'],
      ['02:38', 'Command', 'All crews out. Defensive, collapse zone 60 ft'],
    ],
  ),
};

const COUNT_COLUMNS = ['expectedCount', 'countedCount'];
const fullCounts = ['4', '3', '4', '4', '3', '4'].map(count => [count, count]);

function createRoundValues(
  roundNumber: number,
  [calledAt, trigger, completedAt]: [string, string, string],
  counts: string[][],
): FieldValues {
  return prefixValues(`rounds.${roundNumber}`, {
    calledAt,
    trigger,
    ...createTableValues('units', COUNT_COLUMNS, counts),
    completedAt,
  });
}

const parWorksheet = {
  ...prefixValues('setup', { officer: 'Lt. Haddad', channel: 'Tac 3', ric: 'Rescue 1, side A' }),
  ...createTableValues(
    'units',
    ['unit', 'leader', 'crewCount'],
    [
      ['Engine 4', 'Capt. Lindqvist', '4'],
      ['Engine 9', 'Lt. Marsh', '3'],
      ['Ladder 7', 'Lt. Nguyễn', '4'],
      ['Rescue 1', 'Capt. Abara', '4'],
      ['Engine 12', 'Lt. Sorrel', '3'],
      ['Ladder 2', 'Capt. Whitlock', '4'],
    ],
  ),
  ...createRoundValues(1, ['02:20', 'Interval', '02:21'], fullCounts),
  ...createRoundValues(2, ['02:28', 'Mayday', '02:30'], fullCounts.with(2, ['4', '3'])),
  ...createRoundValues(3, ['02:40', 'Strategy change', '02:42'], fullCounts),
};

const tacticalSketch = [
  createPolyline('black', '27,26 73,26 73,74 27,74 27,26'),
  createPolyline('black', '55,26 55,54 73,54'),
  createPolyline('black', '81,22 95,22 95,56 81,56 81,22'),
  createCurve('red', '64,50 60,49 60,40 62,34 63,42 65,28 66,40 68,37 69,49 64,50'),
  createPolyline('black', '8,84 17,84 17,93 8,93 8,84'),
  createCurve('blue', '17,88 38,88 42,66 43,45 53,43'),
  createPolyline('blue', '50,38 53,43 50,49'),
  createPolyline('black', '80,82 91,82 91,92 80,92 80,82'),
  createCurve('blue', '85,82 84,68 76,60'),
  createPolyline('blue', '79,58 76,60 77,68'),
];

export const structureFire: SampleIncident = {
  id: 'sample-fire',
  name: 'Dock Street Fire',
  number: '27-000412',
  kind: 'fire',
  workPeriodMinutes: 30,
  daysAgo: 0,
  startTime: '02:00',
  periodHours: 12,
  periods: [
    {
      completedBy: 'Battalion 2',
      lastEditTime: '02:45',
      worksheets: { 'CW-F': commandWorksheet, PAR: parWorksheet },
      boardUnits: [
        {
          name: 'Engine 2',
          crewCount: 4,
          arrivalTime: '02:43',
          moves: [['02:45', 'Side C', 'Master stream']],
        },
        { name: 'Squad 5', crewCount: 3, arrivalTime: '02:43', moves: [['02:44', 'RIC']] },
        { name: 'Medic 8', crewCount: 2, arrivalTime: '02:45' },
      ],
      sketches: { 'CW-F': tacticalSketch },
      checklists: {
        IC: {
          officerName: 'Chief Ada Okafor',
          homeAgency: 'Port Alder Fire Department',
          events: [
            ['02:00', 'getBriefing'],
            ['02:02', 'sizeUp', 'Heavy smoke on side C. No one reported inside.'],
            ['02:02', 'announceCommand'],
            ['02:03', 'setCommandPost'],
            ['02:05', 'startAccountability'],
            ['02:06', 'assignResources'],
            ['02:10', 'assignSafetyOfficer'],
            ['02:20', 'callPar'],
            ['02:26', null, 'Mayday from Ladder 7. RIC deployed, second alarm requested.'],
            ['02:28', 'callPar'],
            ['02:35', null, 'FF O’Brien removed, conscious, to Medic 3.'],
            ['02:40', 'callPar'],
          ],
        },
        SOFR: {
          officerName: 'Capt. Luis Peña',
          homeAgency: 'Port Alder Fire Department',
          events: [
            ['02:11', 'getBriefing'],
            ['02:15', 'surveyScene'],
            ['02:16', 'confirmRic'],
            ['02:41', 'markZones', 'Collapse zone taped at 60 ft'],
          ],
        },
      },
    },
  ],
};
