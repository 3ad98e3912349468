import {
  defineAnyOf,
  defineCheckbox,
  defineCount,
  defineFormula,
  defineMultiline,
  defineOneOf,
  definePhone,
  defineRows,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
  type WorksheetDefinition,
} from '../schema';

const CAUSE_STATES = {
  investigating: 'Under investigation',
  released: 'Released by investigators',
};
const PUBLIC_ACTIONS = {
  evacuate: 'Evacuate',
  shelter: 'Shelter in place',
  avoid: 'Avoid area',
  none: 'No action',
};

const setup: SectionDefinition = {
  id: 'setup',
  title: 'Setup',
  carriesOver: true,
  blocks: [
    [
      defineText('officer', 'Public Information Officer'),
      definePhone('mediaLine', 'Media line', { span: 4 }),
      definePhone('publicLine', 'Public line', { span: 4 }),
    ],
    [
      defineText('approver', 'Release approver'),
      defineText('spokesperson', 'Spokesperson'),
      defineText('mediaArea', 'Media area'),
    ],
    [
      defineOneOf('jic', 'Joint Information Center (JIC)', {
        none: 'None',
        physical: 'Physical',
        virtual: 'Virtual',
      }),
      defineText('jicLocation', 'JIC location'),
      defineText('officialChannel', 'Official website/account'),
    ],
  ],
};

const facts: SectionDefinition = {
  id: 'facts',
  title: 'Confirmed facts',
  blocks: [
    [defineTime('asOf', 'As of'), defineText('verifiedWith', 'Verified with', { span: 10 })],
    [defineMultiline('summary', 'What, when, where', 3)],
    [defineMultiline('agencies', 'Agencies and resources', 2)],
    [
      defineCount('injured', 'Injured'),
      defineCount('transported', 'Transported'),
      defineCount('dead', 'Confirmed dead'),
      defineCount('displaced', 'Evacuated/displaced'),
    ],
    [defineOneOf('cause', 'Cause', CAUSE_STATES)],
  ],
};

const instructions: SectionDefinition = {
  id: 'instructions',
  title: 'Public instructions',
  carriesOver: true,
  blocks: [
    [defineAnyOf('action', 'Action', PUBLIC_ACTIONS), defineText('area', 'Area')],
    [
      defineText('closures', 'Closures'),
      defineText('shelterSite', 'Shelter/reunification site'),
      defineText('languages', 'Languages and accessible formats'),
    ],
  ],
};

const keyMessages: SectionDefinition = {
  id: 'keyMessages',
  title: 'Key messages',
  carriesOver: true,
  blocks: defineRows(defineText, 1, {
    first: 'Message 1',
    second: 'Message 2',
    third: 'Message 3',
  }),
};

const withheld: SectionDefinition = {
  id: 'withheld',
  title: 'Not for release',
  carriesOver: true,
  blocks: [
    [
      defineAnyOf('topics', 'Withhold', {
        victimNames: 'Victim names',
        medical: 'Medical details',
        minors: 'Minors’ identities',
        tactics: 'Tactics',
        investigation: 'Investigative details',
      }),
    ],
    [defineText('otherLimits', 'Other limits')],
  ],
};

const statement: SectionDefinition = {
  id: 'statement',
  title: 'Initial statement',
  blocks: [
    [defineMultiline('text', 'Statement', 3)],
    [
      defineText('approvedBy', 'Approved by', { span: 8 }),
      defineTime('approved', 'Approved'),
      defineTime('nextUpdate', 'Next update', { isPlanned: true }),
    ],
  ],
};

const briefings: SectionDefinition = {
  id: 'briefings',
  title: 'Briefings',
  blocks: [
    defineTable({
      id: 'briefings',
      rowLabel: 'Briefing',
      printedRowCount: 5,
      columns: [
        defineTime('time', 'Time'),
        defineText('location', 'Location'),
        defineText('speakers', 'Speakers'),
        defineCheckbox('interpreter', 'Interpreter'),
      ],
    }),
  ],
};

const releases: SectionDefinition = {
  id: 'releases',
  title: 'Releases',
  blocks: [
    defineTable({
      id: 'releases',
      rowLabel: 'Release',
      printedRowCount: 12,
      columns: [
        defineText('number', 'Number'),
        defineText('subject', 'Subject', { span: 5 }),
        defineText('approvedBy', 'Approved by', { span: 2.5 }),
        defineTime('approved', 'Approved'),
        defineTime('issued', 'Issued'),
        defineText('channels', 'Channels', { span: 3 }),
      ],
    }),
  ],
};

const mediaLog: SectionDefinition = {
  id: 'mediaLog',
  title: 'Media log',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'mediaLog',
      rowLabel: 'Inquiry',
      printedRowCount: 12,
      carriesUntil: '.answered',
      columns: [
        defineTime('time', 'Time', { carriesOver: true }),
        defineText('outlet', 'Outlet/reporter'),
        definePhone('phone', 'Phone'),
        defineText('question', 'Question', { span: 1.8 }),
        defineText('takenBy', 'Taken by', { span: 0.7 }),
        defineTime('deadline', 'Deadline', { isPlanned: true, carriesOver: true }),
        defineTime('answered', 'Answered'),
      ],
    }),
  ],
  totals: [
    defineFormula('unansweredTotal', 'Unanswered', {
      kind: 'rowCount',
      tableId: 'mediaLog',
      where: { blank: ['answered'] },
    }),
  ],
};

const rumors: SectionDefinition = {
  id: 'rumors',
  title: 'Rumor control',
  blocks: [
    defineTable({
      id: 'rumors',
      rowLabel: 'Rumor',
      printedRowCount: 5,
      columns: [
        defineText('claim', 'Claim', { span: 2 }),
        defineText('source', 'Where seen'),
        defineOneOf('finding', 'Finding', {
          true: 'True',
          false: 'False',
          unverified: 'Unverified',
        }),
        defineText('response', 'Response', { span: 2 }),
        defineTime('issued', 'Issued'),
      ],
    }),
  ],
};

const partners: SectionDefinition = {
  id: 'partners',
  title: 'Partner PIO contacts',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'partners',
      rowLabel: 'Partner',
      printedRowCount: 4,
      columns: [
        defineText('agency', 'Agency', { suggests: 'agency' }),
        defineText('name', 'Name'),
        definePhone('phone', 'Phone'),
        defineText('topics', 'Speaks on', { span: 1.5 }),
      ],
    }),
  ],
};

export const publicInformationWorksheet: WorksheetDefinition = {
  code: 'CS-P',
  title: 'Public Information Officer Worksheet',
  shortTitle: 'Public Information Officer',
  notice: 'Internal worksheet, not a news release',
  pages: [
    [setup, facts, instructions, keyMessages, withheld],
    [statement, briefings, releases],
    [mediaLog, rumors, partners],
  ],
};
