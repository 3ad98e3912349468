import {
  defineAnyOf,
  defineCount,
  defineFormula,
  defineOneOf,
  defineRows,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
} from '../../schema';
import { YES_NO_UNKNOWN } from '../commonCells';

const THREAT_STATES = {
  active: 'Active',
  barricaded: 'Barricaded',
  hostages: 'Hostages',
  fled: 'Fled',
  inCustody: 'In custody',
  down: 'Incapacitated or dead',
  unknown: 'Unknown',
};
const THREAT_HAZARDS = { explosives: 'Suspected explosives', fire: 'Fire', armor: 'Body armor' };

export const threat: SectionDefinition = {
  id: 'threat',
  title: 'Threat',
  prompt: 'Stop the threat, treat and evacuate the injured, then search.',
  carriesOver: true,
  blocks: [
    [
      defineText('location', 'Location', { span: 7 }),
      defineText('siteType', 'Site type', { span: 3 }),
      defineTime('firstCall', 'First call'),
    ],
    [
      defineOneOf('status', 'Status', THREAT_STATES, { span: 10, carriesOver: false }),
      defineTime('statusAsOf', 'As of'),
    ],
    [
      defineCount('suspectsReported', 'Suspects reported', { span: 1.75 }),
      defineCount('suspectsConfirmed', 'Suspects confirmed', { span: 1.75 }),
      defineOneOf('accessToVictims', 'Suspect has access to victims', YES_NO_UNKNOWN, {
        span: 3.5,
        carriesOver: false,
      }),
      defineAnyOf('hazards', 'Hazards', THREAT_HAZARDS, { span: 5 }),
    ],
    defineTable({
      id: 'suspects',
      rowLabel: 'Suspect',
      printedRowCount: 2,
      columns: [
        defineText('description', 'Description', { span: 1.8, heading: 'Suspect description' }),
        defineText('weapons', 'Weapons'),
        defineText('lastLocation', 'Last location', { carriesOver: false }),
        defineTime('seen', 'Seen'),
        defineText('vehicle', 'Vehicle/direction'),
      ],
    }),
  ],
};

export const command: SectionDefinition = {
  id: 'command',
  title: 'Command',
  carriesOver: true,
  blocks: defineRows(defineText, 4, {
    initialCommander: 'Initial IC',
    unifiedLaw: 'Unified Command: Law',
    unifiedFire: 'Unified Command: Fire',
    unifiedEms: 'Unified Command: EMS',
    tacticalSupervisor: 'Tactical supervisor',
    perimeterSupervisor: 'Perimeter supervisor',
    medicalSupervisor: 'Medical supervisor',
    stagingManager: 'Staging Area Manager',
    investigations: 'Intelligence/Investigations',
    leadPio: 'Lead PIO',
    lawChannel: 'Law channel',
    fireEmsChannel: 'Fire/EMS channel',
  }),
};

export const locations: SectionDefinition = {
  id: 'locations',
  title: 'Locations',
  carriesOver: true,
  blocks: defineRows(defineText, 3, {
    hotZone: 'Hot zone',
    warmZone: 'Warm zone',
    coldZone: 'Cold zone',
    commandPost: 'Command post',
    staging: 'Staging',
    safeApproach: 'Safe approach',
    firstCollectionPoint: 'Casualty collection point 1',
    secondCollectionPoint: 'Casualty collection point 2',
    exchangePoint: 'Ambulance exchange point',
    ambulanceRoute: 'Ambulance route',
    landingZone: 'Landing zone',
    mediaArea: 'Media area',
  }),
};

export const benchmarks: SectionDefinition = {
  id: 'benchmarks',
  title: 'Benchmarks',
  prompt: 'Enter the time reached.',
  blocks: defineRows(defineTime, 4, {
    firstOfficer: 'First officer arrived',
    commandEstablished: 'Command established',
    firstEntry: 'First entry',
    threatStopped: 'Threat stopped/contained',
    unifiedCommand: 'Unified Command',
    warmZoneDeclared: 'Warm zone declared',
    ccpEstablished: 'CCP established',
    firstRtf: 'First RTF in',
    firstTransport: 'First patient transported',
    lastTransport: 'Last patient transported',
    secondarySearch: 'Secondary search done',
    sceneSecured: 'Scene secured',
  }),
};

export const teams: SectionDefinition = {
  id: 'teams',
  title: 'Teams',
  prompt: 'Rescue task forces (RTF) work in the warm zone.',
  blocks: [
    defineTable({
      id: 'teams',
      rowLabel: 'Team',
      printedRowCount: 11,
      columns: [
        defineText('name', 'Name', { heading: 'Team', suggests: 'unit' }),
        defineOneOf('kind', 'Kind', { contact: 'Contact', rtf: 'RTF', other: 'Other' }),
        defineText('leader', 'Leader'),
        defineCount('officers', 'Officers'),
        defineCount('fireEms', 'Fire/EMS'),
        defineText('area', 'Area', { span: 1.2, suggests: 'division' }),
        defineText('task', 'Task', { span: 1.2 }),
        defineTime('in', 'In'),
        defineTime('out', 'Out', { spanStart: '.in' }),
      ],
      unitColumns: {
        name: ['name'],
        leader: ['leader'],
        assignment: ['area', 'task'],
        crewCount: ['officers', 'fireEms'],
      },
    }),
  ],
  totals: [
    defineFormula('insideTotal', 'Personnel inside', {
      kind: 'columnSum',
      tableId: 'teams',
      columnIds: ['officers', 'fireEms'],
      where: { filled: ['in'], blank: ['out'] },
      distinctBy: 'name',
    }),
  ],
};
