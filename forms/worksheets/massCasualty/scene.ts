import {
  defineAnyOf,
  defineCount,
  defineOneOf,
  definePhone,
  defineRows,
  defineSketchSection,
  defineText,
  defineTime,
  type SectionDefinition,
} from '../../schema';
import { WIND_CELLS } from '../commonCells';

const TRIAGE_METHODS = { start: 'START/JumpSTART', salt: 'SALT', other: 'Other' };
const HAZARDS = {
  contamination: 'Contamination',
  entrapment: 'Entrapment',
  fire: 'Fire',
  secondaryThreat: 'Secondary threat',
};

export const declaration: SectionDefinition = {
  id: 'declaration',
  title: 'Declaration',
  carriesOver: true,
  blocks: [
    [defineText('location', 'Location'), defineText('cause', 'Cause/injury types')],
    [
      defineCount('estimatedPatients', 'Estimated patients'),
      defineTime('declared', 'MCI declared'),
      defineText('level', 'Local MCI level', { span: 2 }),
      defineOneOf('method', 'Triage method', TRIAGE_METHODS, { span: 6 }),
    ],
    [defineAnyOf('hazards', 'Hazards', HAZARDS, { span: 8 }), ...WIND_CELLS],
    [
      defineText('commandChannel', 'Command channel'),
      defineText('medicalChannel', 'Medical channel'),
      definePhone('coordinationPhone', 'Hospital coordination center phone', { span: 4 }),
    ],
  ],
};

export const positions: SectionDefinition = {
  id: 'positions',
  title: 'Positions',
  carriesOver: true,
  blocks: defineRows(defineText, 3, {
    incidentCommander: 'Incident Commander',
    medicalDirector: 'Medical Branch Director/Group Supervisor',
    triage: 'Triage',
    treatment: 'Treatment',
    transportation: 'Transportation',
    communications: 'Medical communications',
    ambulanceStaging: 'Ambulance staging',
    morgue: 'Morgue',
    safety: 'Safety',
  }),
};

export const benchmarks: SectionDefinition = {
  id: 'benchmarks',
  title: 'Benchmarks',
  prompt: 'Enter the time reached.',
  blocks: defineRows(defineTime, 6, {
    hospitalsAlerted: 'Hospitals alerted',
    capacityReceived: 'Capacity received',
    triageStarted: 'Triage started',
    triageComplete: 'Triage complete',
    treatmentOpen: 'Treatment area open',
    extricationComplete: 'Extrication complete',
    firstTransport: 'First transport',
    lastRed: 'Last Red transported',
    lastPatient: 'Last patient transported',
    finalSweep: 'Final sweep',
    stoodDown: 'Hospitals stood down',
  }),
};

export const locations: SectionDefinition = {
  id: 'locations',
  title: 'Locations',
  carriesOver: true,
  blocks: [
    ...defineRows(defineText, 4, {
      commandPost: 'Command post',
      deconArea: 'Decon area',
      treatmentArea: 'Treatment area',
      loadingPoint: 'Loading point',
    }),
    ...defineRows(defineText, 3, {
      ambulanceStaging: 'Ambulance staging area',
      routeIn: 'Route in',
      routeOut: 'Route out',
      landingZone: 'Landing zone',
      morgue: 'Temporary morgue',
      familyArea: 'Family area',
    }),
  ],
};

export const sketch = defineSketchSection(
  'Site plan',
  { guide: 'northArrow', height: 358.25 },
  'Show treatment areas and one-way ambulance flow.',
);

export const notifications: SectionDefinition = {
  id: 'notifications',
  title: 'Notifications',
  prompt: 'Enter the time notified.',
  blocks: defineRows(defineTime, 4, {
    mutualAid: 'Mutual aid',
    supplies: 'MCI supplies',
    medicalDirector: 'Medical director',
    lawEnforcement: 'Law enforcement',
    medicalExaminer: 'Medical examiner',
    emergencyManagement: 'Emergency management',
    redCross: 'Red Cross',
    pio: 'PIO',
  }),
};
