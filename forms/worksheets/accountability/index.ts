import {
  defineCount,
  defineFormula,
  defineMultiline,
  defineRows,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
  type WorksheetDefinition,
} from '../../schema';
import { rounds, units } from './rollCall';

const setup: SectionDefinition = {
  id: 'setup',
  title: 'Setup',
  prompt:
    'Agency policy sets the interval, commonly 10–30 minutes. ' +
    'Alerts work only while the app is open, and make no sound.',
  carriesOver: true,
  blocks: [
    [
      defineText('officer', 'Accountability officer'),
      defineText('channel', 'Channel'),
      defineText('tagLocation', 'Tag/passport location'),
    ],
    [
      defineText('ric', 'RIC unit/location'),
      defineTime('clockStartedAt', 'Clock started'),
      defineCount('intervalMinutes', 'Interval minutes'),
      defineFormula('nextDue', 'Next due', { kind: 'nextParDue' }, { format: 'time' }),
      defineTime('clockStoppedAt', 'Clock stopped'),
    ],
  ],
};

const unaccounted: SectionDefinition = {
  id: 'unaccounted',
  title: 'Unaccounted personnel',
  blocks: [
    defineTable({
      id: 'unaccounted',
      rowLabel: 'Person',
      printedRowCount: 6,
      columns: [
        defineText('name', 'Name', { span: 3 }),
        defineText('unit', 'Unit', { span: 2, suggests: 'unit' }),
        defineText('lastLocation', 'Last location/task', { span: 4, suggests: 'division' }),
        defineTime('lastContact', 'Last contact', { span: 1.3 }),
        defineText('air', 'Air psi', { span: 1.25 }),
        defineTime('commanderTold', 'IC told'),
        defineTime('found', 'Found', { spanStart: '.lastContact' }),
      ],
    }),
  ],
};

const response: SectionDefinition = {
  id: 'response',
  title: 'Response',
  prompt: 'Do not hold RIC for the PAR. Enter the time of each action.',
  blocks: defineRows(defineTime, 5, {
    radioContact: 'Radio contact attempted',
    maydayDeclared: 'Mayday declared',
    ricDeployed: 'RIC deployed',
    rehabChecked: 'Rehab/staging checked',
    parRepeated: 'PAR repeated',
  }),
};

const roster: SectionDefinition = {
  id: 'roster',
  title: 'Crew roster',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'roster',
      rowLabel: 'Crew',
      printedRowCount: 18,
      carriesUntil: '.released',
      columns: [
        defineText('unit', 'Unit', { suggests: 'unit' }),
        defineText('agency', 'Agency', { span: 1.3, suggests: 'agency' }),
        defineText('members', 'Member names', { span: 3.5 }),
        defineTime('arrived', 'Arrived'),
        defineTime('released', 'Released', { spanStart: '.arrived' }),
      ],
    }),
  ],
};

const notes: SectionDefinition = {
  id: 'notes',
  title: 'Notes',
  blocks: [[defineMultiline('text', 'Accountability notes', 4)]],
};

export const accountabilityWorksheet: WorksheetDefinition = {
  code: 'PAR',
  title: 'Personnel Accountability Report',
  shortTitle: 'Personnel Accountability',
  pages: [
    [setup, units, rounds],
    [unaccounted, response, roster, notes],
  ],
};
