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
      defineTime('dispatched', 'Dispatched'),
      defineTime('onScene', 'On scene'),
      defineTime('commandEstablished', 'Command established'),
      defineText('commandName', 'Command name', { span: 3 }),
      defineOneOf('commandType', 'Command', { single: 'Single', unified: 'Unified' }, { span: 3 }),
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
      columns: [
        defineText('objective', 'Objective', { span: 3 }),
        defineText('assignedTo', 'Assigned to', { suggests: 'division' }),
        defineTime('met', 'Met'),
      ],
    }),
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
  'northArrow',
  'Show affected and threatened areas, divisions, command post, staging, access.',
);

const resources: SectionDefinition = {
  id: 'resources',
  title: 'Resources',
  blocks: [
    defineTable({
      id: 'resources',
      rowLabel: 'Resource',
      printedRowCount: 12,
      columns: [
        defineText('resource', 'Resource', { span: 3 }),
        defineText('identifier', 'Identifier', { span: 2, suggests: 'unit' }),
        defineCount('personnel', 'Personnel'),
        defineTime('ordered', 'Ordered'),
        defineTime('eta', 'ETA', { isPlanned: true }),
        defineCheckbox('arrived', 'Arrived'),
        defineText('assignment', 'Assignment/status', { span: 4, suggests: 'division' }),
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

export const allHazardsWorksheet: WorksheetDefinition = {
  code: 'CW-A',
  title: 'All Hazards Command Worksheet',
  shortTitle: 'All Hazards',
  pages: [
    [sizeUp, situation, objectives, organization, people],
    [sketch, resources],
    [actions, notifications, closeout],
  ],
};
