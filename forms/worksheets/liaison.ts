import {
  defineCheckbox,
  defineCount,
  defineFormula,
  defineMultiline,
  defineOneOf,
  definePhone,
  defineRecords,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
  type WorksheetDefinition,
} from '../schema';

const AGENCY_KINDS = { assisting: 'Assisting', cooperating: 'Cooperating' };

const setup: SectionDefinition = {
  id: 'setup',
  title: 'Setup',
  carriesOver: true,
  blocks: [
    [
      defineText('officer', 'Liaison Officer'),
      definePhone('phone', 'Phone', { span: 4 }),
      defineText('channel', 'Channel'),
    ],
    [
      defineText('meetingPoint', 'Representatives’ meeting point'),
      defineText('eocContact', 'EOC contact'),
      definePhone('eocPhone', 'EOC phone', { span: 4 }),
    ],
  ],
};

const agencies: SectionDefinition = {
  id: 'agencies',
  title: 'Agencies',
  prompt:
    'An assisting agency contributes tactical resources. A cooperating agency gives other support.',
  carriesOver: true,
  blocks: [
    defineRecords({
      id: 'agencies',
      rowLabel: 'Agency',
      printedRowCount: 10,
      lines: [
        [
          defineText('name', 'Name', { span: 3, heading: 'Agency', suggests: 'agency' }),
          defineOneOf('kind', 'Kind', AGENCY_KINDS, { span: 3 }),
          defineText('representative', 'Representative', { span: 2.5 }),
          definePhone('phone', 'Phone', { span: 2.2 }),
          defineText('channel', 'Channel', { span: 1.3 }),
        ],
        [
          defineText('resources', 'Resources/services', { span: 3.4 }),
          defineText('condition', 'Resource condition', { span: 1.8 }),
          defineCount('personnel', 'Personnel', { span: 1, carriesOver: true }),
          defineText('limitations', 'Limitations', { span: 2.3 }),
          defineCheckbox('canCommit', 'Can commit agency', { span: 2.2, carriesOver: true }),
          defineTime('checkedIn', 'Checked in', { span: 1.3, carriesOver: true }),
        ],
      ],
    }),
  ],
  totals: [
    ...Object.entries(AGENCY_KINDS).map(([id, label]) =>
      defineFormula(`${id}Total`, label, {
        kind: 'rowCount',
        tableId: 'agencies',
        where: { filled: [`kind.${id}`] },
        distinctBy: 'name',
      }),
    ),
    defineFormula('personnelTotal', 'Personnel', {
      kind: 'columnSum',
      tableId: 'agencies',
      columnIds: ['personnel'],
    }),
  ],
};

const stakeholders: SectionDefinition = {
  id: 'stakeholders',
  title: 'Officials and stakeholders',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'stakeholders',
      rowLabel: 'Stakeholder',
      printedRowCount: 7,
      columns: [
        defineText('name', 'Organization/name'),
        definePhone('phone', 'Phone'),
        defineText('concern', 'Concern', { span: 1.5 }),
        defineTime('lastUpdated', 'Last updated', { carriesOver: true }),
        defineTime('nextDue', 'Next due', { isPlanned: true, carriesOver: true }),
      ],
    }),
  ],
};

const requests: SectionDefinition = {
  id: 'requests',
  title: 'Requests and issues',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'requests',
      rowLabel: 'Request',
      printedRowCount: 10,
      carriesUntil: '.closed',
      columns: [
        defineTime('time', 'Time', { carriesOver: true }),
        defineText('agency', 'Agency', { suggests: 'agency' }),
        defineText('request', 'Request/issue', { span: 2.2 }),
        defineText('referredTo', 'Referred to'),
        defineText('outcome', 'Outcome', { span: 1.5 }),
        defineTime('closed', 'Closed'),
      ],
    }),
  ],
  totals: [
    defineFormula('openTotal', 'Open', {
      kind: 'rowCount',
      tableId: 'requests',
      where: { blank: ['closed'] },
    }),
  ],
};

const briefings: SectionDefinition = {
  id: 'briefings',
  title: 'Briefings and visits',
  blocks: [
    defineTable({
      id: 'briefings',
      rowLabel: 'Briefing',
      printedRowCount: 5,
      columns: [
        defineTime('time', 'Time'),
        defineText('location', 'Location'),
        defineText('attendees', 'Attendees', { span: 1.5 }),
        defineText('followUp', 'Follow-up', { span: 1.5 }),
      ],
    }),
  ],
};

const agreements: SectionDefinition = {
  id: 'agreements',
  title: 'Agreements',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'agreements',
      rowLabel: 'Agreement',
      printedRowCount: 6,
      columns: [
        defineText('agency', 'Agency', { suggests: 'agency' }),
        defineText('authority', 'Agreement/authority', { span: 1.5 }),
        defineText('terms', 'Cost or reporting terms', { span: 1.5 }),
      ],
    }),
  ],
};

const demobilization: SectionDefinition = {
  id: 'demobilization',
  title: 'Demobilization',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'demobilization',
      rowLabel: 'Release',
      printedRowCount: 10,
      carriesUntil: '.released',
      columns: [
        defineText('agency', 'Agency', { suggests: 'agency' }),
        defineTime('neededBack', 'Needed back by', { isPlanned: true, carriesOver: true }),
        defineTime('released', 'Released'),
        defineText('outstanding', 'Outstanding items', { span: 2.4 }),
      ],
    }),
  ],
};

const handover: SectionDefinition = {
  id: 'handover',
  title: 'Handover',
  blocks: [[defineMultiline('notes', 'Notes', 3)]],
};

export const liaisonWorksheet: WorksheetDefinition = {
  code: 'CS-L',
  title: 'Liaison Officer Worksheet',
  shortTitle: 'Liaison Officer',
  pages: [
    [setup, agencies],
    [stakeholders, requests, briefings],
    [agreements, demobilization, handover],
  ],
};
