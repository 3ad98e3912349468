import {
  defineAnyOf,
  defineCheckbox,
  defineCount,
  defineFormula,
  defineMultiline,
  defineOneOf,
  definePhone,
  defineRows,
  defineSignOffRow,
  defineSketchSection,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
  type WorksheetDefinition,
} from '../schema';

const INJURY_KINDS = { injury: 'Injury', exposure: 'Exposure', nearMiss: 'Near miss' };
const INJURY_TOTALS = { injury: 'Injuries', exposure: 'Exposures', nearMiss: 'Near misses' };

const setup: SectionDefinition = {
  id: 'setup',
  title: 'Setup',
  carriesOver: true,
  blocks: [
    [
      defineText('officer', 'Safety Officer'),
      definePhone('phone', 'Phone'),
      defineText('channel', 'Channel', { span: 2 }),
      defineText('assistants', 'Assistants/areas'),
    ],
    [
      defineText('weather', 'Weather', { span: 8, carriesOver: false }),
      defineText('heatIndex', 'Heat index/wind chill', { span: 2, carriesOver: false }),
      defineTime('sceneSurvey', 'Scene survey'),
    ],
  ],
};

const hazards: SectionDefinition = {
  id: 'hazards',
  title: 'Hazards',
  carriesOver: true,
  blocks: [
    [
      defineAnyOf('present', 'Present or likely', {
        collapse: 'Collapse',
        fireSpread: 'Fire spread',
        idlh: 'IDLH atmosphere',
        hazmat: 'Hazmat',
        electrical: 'Electrical',
        gas: 'Gas',
        batteries: 'Batteries',
        traffic: 'Traffic',
        falls: 'Falls',
        confinedSpace: 'Confined space',
        trench: 'Trench',
        water: 'Water',
        violence: 'Violence',
        explosives: 'Explosives',
        biological: 'Biological',
        heatCold: 'Heat/cold',
        lightning: 'Lightning',
        darkness: 'Darkness',
        machinery: 'Aircraft or machinery',
        fatigue: 'Fatigue',
      }),
    ],
  ],
};

const analysis: SectionDefinition = {
  id: 'analysis',
  title: 'Safety analysis',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'analysis',
      rowLabel: 'Risk',
      printedRowCount: 6,
      columns: [
        defineMultiline('area', 'Incident area', 2),
        defineMultiline('hazards', 'Hazards/risks', 2, { span: 2 }),
        defineMultiline('mitigations', 'Mitigations', 2, { span: 2 }),
        defineText('assignedTo', 'Assigned to', { suggests: 'division' }),
        defineTime('inPlace', 'In place', { carriesOver: true }),
      ],
    }),
  ],
  totals: [
    defineFormula('openTotal', 'Open', {
      kind: 'rowCount',
      tableId: 'analysis',
      where: { blank: ['inPlace'] },
    }),
  ],
};

const controls: SectionDefinition = {
  id: 'controls',
  title: 'Controls confirmed',
  prompt: 'Enter the time confirmed.',
  blocks: defineRows(defineTime, 6, {
    accountability: 'Accountability',
    ric: 'RIC/backup',
    controlZones: 'Control zones',
    collapseZone: 'Collapse zone',
    ppe: 'PPE/SCBA',
    utilities: 'Utilities',
    trafficBlocking: 'Traffic blocking',
    secondExit: 'Second exit',
    rehab: 'Rehab',
    emsStandby: 'EMS standby',
    decon: 'Decon',
    lighting: 'Lighting',
  }),
};

const procedures: SectionDefinition = {
  id: 'procedures',
  title: 'Emergency procedures',
  carriesOver: true,
  blocks: [
    [
      defineText('evacuationSignal', 'Evacuation signal'),
      defineText('escapeRoutes', 'Escape routes'),
      defineText('assemblyPoint', 'Assembly point'),
    ],
    [
      defineText('requiredPpe', 'Required PPE'),
      defineOneOf('planRequired', 'Site safety plan required', { yes: 'Yes', no: 'No' }),
      defineText('planLocation', 'Plan location'),
    ],
  ],
};

const message: SectionDefinition = {
  id: 'message',
  title: 'Safety message',
  carriesOver: true,
  blocks: [[defineMultiline('text', 'Message', 4)]],
};

const medicalPlan: SectionDefinition = {
  id: 'medicalPlan',
  title: 'Responder medical plan',
  prompt: 'For responders, not for public casualties',
  carriesOver: true,
  blocks: [
    [
      defineText('aidStation', 'Aid station'),
      defineText('ambulance', 'Ambulance/location'),
      defineOneOf('careLevel', 'Level of care', { als: 'ALS', bls: 'BLS' }),
    ],
    [
      defineText('landingZone', 'Landing zone'),
      defineText('injuryReporting', 'Injury reporting procedure', { span: 8 }),
    ],
    defineTable({
      id: 'hospitals',
      rowLabel: 'Hospital',
      printedRowCount: 2,
      columns: [
        defineText('name', 'Name', { span: 4, heading: 'Hospital', suggests: 'hospital' }),
        definePhone('phone', 'Phone'),
        defineCount('travelMinutes', 'Travel minutes', { carriesOver: true }),
        defineText('traumaLevel', 'Trauma level'),
        defineCheckbox('burnCenter', 'Burn center', { carriesOver: true }),
        defineCheckbox('helipad', 'Helipad', { carriesOver: true }),
      ],
    }),
  ],
};

const sketch = defineSketchSection(
  'Site plan',
  { guide: 'none', height: 355.75 },
  'Show hazards, no-entry zones, escape routes, rehab.',
);

const monitoring: SectionDefinition = {
  id: 'monitoring',
  title: 'Monitoring',
  blocks: [
    defineTable({
      id: 'monitoring',
      rowLabel: 'Reading',
      printedRowCount: 8,
      columns: [
        defineTime('time', 'Time'),
        defineText('location', 'Location'),
        defineText('reading', 'Reading/unit'),
        defineText('action', 'Action', { span: 2 }),
      ],
    }),
  ],
};

const stoppages: SectionDefinition = {
  id: 'stoppages',
  title: 'Operations stopped or altered',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'stoppages',
      rowLabel: 'Operation',
      printedRowCount: 6,
      carriesUntil: '.resumed',
      columns: [
        defineTime('time', 'Time', { carriesOver: true }),
        defineText('condition', 'Unsafe act/condition'),
        defineText('correction', 'Correction'),
        defineTime('commanderTold', 'IC told'),
        defineTime('resumed', 'Resumed'),
      ],
    }),
  ],
};

const injuries: SectionDefinition = {
  id: 'injuries',
  title: 'Injuries and near misses',
  blocks: [
    defineTable({
      id: 'injuries',
      rowLabel: 'Report',
      printedRowCount: 6,
      columns: [
        defineTime('time', 'Time'),
        defineText('unit', 'Unit', { suggests: 'unit' }),
        defineOneOf('kind', 'Kind', INJURY_KINDS),
        defineText('description', 'Description', { span: 2.6 }),
        defineText('disposition', 'Disposition', { span: 1.6 }),
      ],
    }),
  ],
  totals: Object.entries(INJURY_TOTALS).map(([id, label]) =>
    defineFormula(`${id}Total`, label, {
      kind: 'rowCount',
      tableId: 'injuries',
      where: { filled: [`kind.${id}`] },
    }),
  ),
};

const review: SectionDefinition = {
  id: 'review',
  title: 'Review',
  blocks: [
    defineSignOffRow({
      safetyOfficer: 'Safety Officer',
      operationsChief: 'Operations Section Chief',
    }),
  ],
};

export const safetyWorksheet: WorksheetDefinition = {
  code: 'CS-S',
  title: 'Safety Officer Worksheet',
  shortTitle: 'Safety Officer',
  pages: [
    [setup, hazards, analysis, controls, procedures],
    [message, medicalPlan, sketch],
    [monitoring, stoppages, injuries, review],
  ],
};
