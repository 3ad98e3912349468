import {
  defineCheckbox,
  defineCount,
  defineFormula,
  defineMatrix,
  defineMultiline,
  defineOneOf,
  defineRows,
  defineSketchSection,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
  type WorksheetDefinition,
} from '../schema';
import { WEATHER_ROW } from './commonCells';

const sizeUp: SectionDefinition = {
  id: 'sizeUp',
  title: 'Size-up',
  carriesOver: true,
  blocks: [
    [defineText('location', 'Location'), defineText('nature', 'Nature of incident')],
    [
      defineText('startDate', 'Incident start date', { span: 2 }),
      defineTime('dispatched', 'Dispatched', { span: 1.25 }),
      defineTime('onScene', 'On scene', { span: 1.25 }),
      defineTime('commandEstablished', 'Command established'),
      defineText('commandName', 'Command name', { span: 3 }),
      defineOneOf(
        'commandType',
        'Command',
        { single: 'Single', unified: 'Unified' },
        { span: 2.5 },
      ),
    ],
    [defineText('commandPost', 'Command post'), defineText('staging', 'Staging')],
    WEATHER_ROW,
    [
      defineText('commandChannel', 'Command channel'),
      defineText('tacticalChannels', 'Tactical channels'),
    ],
  ],
};

const situation: SectionDefinition = {
  id: 'situation',
  title: 'Situation',
  carriesOver: true,
  blocks: [
    [defineMultiline('summary', 'Summary', 2, { carriesOver: false })],
    [defineMultiline('hazards', 'Responder hazards and precautions', 2)],
    [
      defineOneOf('safetyPlanRequired', 'Site safety plan required', { yes: 'Yes', no: 'No' }),
      defineText('safetyPlanLocation', 'Site safety plan location', { span: 8 }),
    ],
  ],
};

const objectives: SectionDefinition = {
  id: 'objectives',
  title: 'Objectives',
  prompt: 'Life safety, incident stabilization, property and environment',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'objectives',
      rowLabel: 'Objective',
      printedRowCount: 4,
      carriesUntil: '.met',
      columns: [
        defineText('objective', 'Objective', { span: 3 }),
        defineText('assignedTo', 'Assigned to', { suggests: 'division' }),
        defineTime('met', 'Met'),
      ],
    }),
    [defineMultiline('emphasis', 'Command emphasis for this period', 2, { carriesOver: false })],
  ],
};

const organization: SectionDefinition = {
  id: 'organization',
  title: 'Organization',
  carriesOver: true,
  blocks: defineRows(defineText, 3, {
    incidentCommander: 'Incident Commander(s)',
    safetyOfficer: 'Safety Officer',
    publicInformationOfficer: 'Public Information Officer',
    liaisonOfficer: 'Liaison Officer',
    operationsChief: 'Operations Section Chief',
    planningChief: 'Planning Section Chief',
    logisticsChief: 'Logistics Section Chief',
    financeChief: 'Finance/Administration Section Chief',
    stagingManager: 'Staging Area Manager',
  }),
};

const peopleCounts = [
  defineCount('injured', 'Injured'),
  defineCount('dead', 'Confirmed dead'),
  defineCount('missing', 'Missing'),
  defineCount('trapped', 'Trapped'),
  defineCount('evacuated', 'Evacuated'),
  defineCount('sheltering', 'Sheltering in place'),
];

const people: SectionDefinition = {
  id: 'people',
  title: 'People affected',
  prompt: 'Categories overlap, so there is no total.',
  blocks: [
    defineMatrix('Group', [
      { id: 'people.public', label: 'Public', cells: peopleCounts },
      { id: 'people.responders', label: 'Responders', cells: peopleCounts },
    ]),
  ],
};

const sketch = defineSketchSection(
  'Situation sketch',
  { guide: 'northArrow', height: 332.75 },
  'Show affected and threatened areas, divisions, command post, staging, access.',
);

const resources: SectionDefinition = {
  id: 'resources',
  title: 'Resources',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'resources',
      rowLabel: 'Resource',
      printedRowCount: 12,
      carriesUntil: '.released',
      columns: [
        defineText('resource', 'Resource', { span: 3 }),
        defineText('identifier', 'Identifier', { span: 2, suggests: 'unit' }),
        defineCount('personnel', 'Personnel', { carriesOver: true }),
        defineTime('ordered', 'Ordered', { carriesOver: true }),
        defineTime('eta', 'ETA', { isPlanned: true, carriesOver: true }),
        defineCheckbox('arrived', 'Arrived', { carriesOver: true }),
        defineText('assignment', 'Assignment/status', { span: 4, suggests: 'division' }),
        defineTime('released', 'Released'),
      ],
      unitColumns: {
        name: ['resource', 'identifier'],
        assignment: ['assignment'],
        crewCount: ['personnel'],
      },
    }),
  ],
  totals: [
    defineFormula('arrivedTotal', 'Resources arrived', {
      kind: 'rowCount',
      tableId: 'resources',
      where: { filled: ['arrived'] },
    }),
    defineFormula('personnelTotal', 'Personnel arrived', {
      kind: 'columnSum',
      tableId: 'resources',
      columnIds: ['personnel'],
      where: { filled: ['arrived'] },
    }),
  ],
};

const actions: SectionDefinition = {
  id: 'actions',
  title: 'Current and planned actions',
  blocks: [
    defineTable({
      id: 'actions',
      rowLabel: 'Action',
      printedRowCount: 16,
      columns: [defineTime('time', 'Time'), defineText('action', 'Action')],
    }),
  ],
};

const notifications: SectionDefinition = {
  id: 'notifications',
  title: 'Notifications',
  prompt: 'Enter the time notified.',
  blocks: defineRows(defineTime, 4, {
    agencyExecutive: 'Agency executive',
    emergencyManagement: 'Emergency management/EOC',
    lawEnforcement: 'Law enforcement',
    fireEms: 'Fire/EMS',
    utilities: 'Utilities',
    publicWorks: 'Public works',
    publicHealth: 'Public health',
    redCross: 'Red Cross',
  }),
};

const closeout: SectionDefinition = {
  id: 'closeout',
  title: 'Transfer and closeout',
  blocks: [
    [
      defineText('commandPassedTo', 'Command passed to', { span: 8 }),
      defineTime('briefed', 'Briefed'),
      defineTime('announced', 'Announced'),
    ],
    [defineMultiline('openIssues', 'Next-period emphasis and open issues', 3)],
    [
      defineTime('demobilizationBegan', 'Demobilization began'),
      defineText('releasedTo', 'Scene released to', { span: 8 }),
      defineTime('commandTerminated', 'Command terminated'),
    ],
  ],
};

const preparer: SectionDefinition = {
  id: 'preparer',
  title: 'Prepared by',
  blocks: [
    [
      defineText('name', 'Name', { span: 3 }),
      defineText('position', 'Position/title', { span: 3 }),
      defineText('signature', 'Signature'),
      defineTime('signed', 'Signed'),
    ],
  ],
};

export const allHazardsWorksheet: WorksheetDefinition = {
  code: 'CW-A',
  title: 'All Hazards Command Worksheet',
  shortTitle: 'All Hazards',
  pages: [
    [sizeUp, situation, objectives, organization, people],
    [sketch, resources],
    [actions, notifications, closeout, preparer],
  ],
};
