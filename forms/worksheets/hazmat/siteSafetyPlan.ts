import {
  defineAnyOf,
  defineCheckbox,
  defineMatrix,
  defineMultiline,
  defineOneOf,
  defineRows,
  defineSignOffRow,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
} from '../../schema';

export const organization: SectionDefinition = {
  id: 'organization',
  title: 'Organization',
  carriesOver: true,
  blocks: defineRows(defineText, 3, {
    incidentCommander: 'Incident Commander',
    safetyOfficer: 'Safety Officer',
    groupSupervisor: 'Hazmat Group Supervisor',
    assistantSafetyOfficer: 'Assistant Safety Officer–Hazmat',
    entryLeader: 'Entry Leader',
    deconLeader: 'Decon Leader',
    accessControlLeader: 'Site Access Control Leader',
    technicalSpecialist: 'Technical reference specialist',
    refugeManager: 'Safe Refuge Area Manager',
    commandChannel: 'Command channel',
    tacticalChannel: 'Tactical channel',
    entryChannel: 'Entry channel',
  }),
};

export const properties: SectionDefinition = {
  id: 'properties',
  title: 'Properties',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'properties',
      rowLabel: 'Material',
      printedRowCount: 3,
      columns: [
        defineText('product', 'Product', { span: 2 }),
        defineText('idlh', 'IDLH', { span: 1.2 }),
        defineText('flashPoint', 'Flash point'),
        defineText('ignitionTemperature', 'Ignition temperature', { span: 1.25 }),
        defineText('lel', 'LEL %', { span: 0.8 }),
        defineText('uel', 'UEL %', { span: 0.8 }),
        defineText('vaporPressure', 'Vapor pressure', { span: 1.2 }),
        defineText('vaporDensity', 'Vapor density'),
        defineText('specificGravity', 'Specific gravity'),
        defineText('ph', 'pH', { span: 0.75 }),
        defineText('reactivity', 'Reactivity', { span: 1.7 }),
      ],
    }),
  ],
};

const ppeCells = [
  defineOneOf('level', 'Level', { a: 'A', b: 'B', c: 'C', d: 'D', turnouts: 'Turnouts/SCBA' }),
  defineText('material', 'Suit/glove material'),
];

export const ppe: SectionDefinition = {
  id: 'ppe',
  title: 'PPE and decon',
  carriesOver: true,
  blocks: [
    defineMatrix('Team', [
      { id: 'ppe.entry', label: 'Entry team', cells: ppeCells },
      { id: 'ppe.backup', label: 'Backup team', cells: ppeCells },
      { id: 'ppe.decon', label: 'Decon team', cells: ppeCells },
    ]),
    [
      defineAnyOf('deconType', 'Decon', {
        emergency: 'Emergency',
        mass: 'Mass',
        technical: 'Technical',
        dry: 'Dry',
      }),
      defineText('deconLocation', 'Decon location'),
    ],
    [
      defineText('deconSolution', 'Decon solution'),
      defineCheckbox('runoffContained', 'Runoff contained', { span: 4 }),
    ],
    [
      defineText('deconUnit', 'Decon team unit', { suggests: 'unit' }),
      defineText('deconMembers', 'Decon team members', { span: 8 }),
    ],
  ],
};

export const instruments: SectionDefinition = {
  id: 'instruments',
  title: 'Instruments',
  carriesOver: true,
  blocks: defineRows(defineText, 4, {
    flammability: 'Flammability',
    oxygen: 'Oxygen',
    toxicity: 'Toxicity',
    radiation: 'Radiation',
  }),
};

export const entryPlan: SectionDefinition = {
  id: 'entryPlan',
  title: 'Entry plan',
  carriesOver: true,
  blocks: [
    [defineMultiline('objectives', 'Objectives', 2)],
    [defineMultiline('actionLevels', 'Action levels and withdrawal criteria', 2)],
    [defineMultiline('emergencyProcedure', 'Emergency signal and rescue procedure', 2)],
    [defineText('departures', 'Departures from SOP')],
  ],
};

export const beforeEntry: SectionDefinition = {
  id: 'beforeEntry',
  title: 'Before entry',
  prompt: 'No entry without a partner, backup and decon. Enter the time confirmed.',
  blocks: defineRows(defineTime, 4, {
    zonesMarked: 'Zones marked',
    suitCompatibility: 'Suit compatibility checked',
    metersChecked: 'Meters checked',
    deconReady: 'Decon ready',
    backupReady: 'Backup ready',
    ambulancePresent: 'Ambulance present',
    radiosChecked: 'Radios checked',
    safetyBriefing: 'Safety briefing',
  }),
};

export const planReview: SectionDefinition = {
  id: 'planReview',
  title: 'Plan review',
  blocks: [
    defineSignOffRow({
      assistantSafetyOfficer: 'Assistant Safety Officer',
      groupSupervisor: 'Group Supervisor',
      incidentCommander: 'Incident Commander',
    }),
  ],
};
