import {
  defineAnyOf,
  defineCheckbox,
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

const STRATEGIES = { offensive: 'Offensive', defensive: 'Defensive' };
const CONDITIONS = { nothing: 'Nothing', smoke: 'Smoke', fire: 'Fire', involved: 'Fully involved' };
const OCCUPANTS = { out: 'Reported out', inside: 'Reported inside', unknown: 'Unknown' };

export const sizeUp: SectionDefinition = {
  id: 'sizeUp',
  title: 'Size-up',
  carriesOver: true,
  blocks: [
    [
      defineText('address', 'Address', { span: 6 }),
      defineText('commandName', 'Command name', { span: 3 }),
      defineText('incidentCommander', 'Incident Commander', { span: 3 }),
    ],
    [
      defineText('channel', 'Channel', { span: 3 }),
      defineTime('dispatched', 'Dispatched', { span: 1.3 }),
      defineTime('onScene', 'On scene', { span: 1.3 }),
      defineTime('walkaroundComplete', '360 complete', { span: 1.4 }),
      defineCheckbox('walkaroundNotPossible', '360 not possible'),
      defineText('commandPost', 'Command post', { span: 3 }),
    ],
    [
      defineText('occupancy', 'Occupancy'),
      defineCount('stories', 'Stories', { carriesOver: true }),
      defineText('dimensions', 'Dimensions', { span: 2 }),
      defineOneOf('basement', 'Basement', YES_NO_UNKNOWN),
    ],
    [
      defineOneOf('construction', 'Construction type', {
        fireResistive: 'I Fire-resistive',
        noncombustible: 'II Noncombustible',
        ordinary: 'III Ordinary',
        heavyTimber: 'IV Heavy timber',
        woodFrame: 'V Wood frame',
      }),
    ],
    [
      defineOneOf('showing', 'Showing', CONDITIONS, { span: 5, carriesOver: false }),
      defineText('fireLocation', 'Fire floor/side', { span: 2, carriesOver: false }),
      defineOneOf('occupants', 'Occupants', OCCUPANTS, { span: 5, carriesOver: false }),
    ],
    [
      defineText('wind', 'Wind from/mph', { span: 2, carriesOver: false }),
      defineText('waterSource', 'Water source', { span: 5 }),
      defineText('exposures', 'Exposures', { span: 5 }),
    ],
    [
      defineAnyOf('hazards', 'Hazards', {
        truss: 'Lightweight/truss',
        wiresDown: 'Wires down',
        solar: 'Solar/batteries',
        hoarding: 'Hoarding',
        vacant: 'Vacant',
        hazmat: 'Hazmat',
      }),
    ],
  ],
};

export const strategy: SectionDefinition = {
  id: 'strategy',
  title: 'Strategy',
  blocks: [
    [
      defineOneOf('initial', 'Initial strategy', STRATEGIES, { span: 2.6 }),
      defineTime('declared', 'Declared', { span: 1.4 }),
      defineOneOf('changedTo', 'Changed to', STRATEGIES, { span: 2.6 }),
      defineTime('changed', 'Changed', { span: 1.4 }),
      defineTime('evacuationOrdered', 'Building evacuation ordered', {
        span: 2.4,
        idPrefix: 'maydayOutcome',
      }),
      defineTime('parAfterChange', 'PAR after change', { span: 1.6 }),
    ],
  ],
};

export const assignments: SectionDefinition = {
  id: 'assignments',
  title: 'Assignments',
  blocks: [
    defineTable({
      id: 'assignments',
      rowLabel: 'Assignment',
      printedRowCount: 14,
      columns: [
        defineText('unit', 'Unit', { suggests: 'unit' }),
        defineCount('crewCount', 'Crew'),
        defineText('division', 'Division/Group', { suggests: 'division' }),
        defineText('task', 'Task and location', { span: 2.5 }),
        defineTime('in', 'In'),
        defineTime('out', 'Out', { spanStart: '.in' }),
        defineCheckbox('rehab', 'Rehab'),
      ],
      unitColumns: { name: ['unit'], assignment: ['division', 'task'], crewCount: ['crewCount'] },
    }),
  ],
  totals: [
    defineFormula('personnelTotal', 'Personnel listed', {
      kind: 'columnSum',
      tableId: 'assignments',
      columnIds: ['crewCount'],
      distinctBy: 'unit',
    }),
  ],
};

export const benchmarks: SectionDefinition = {
  id: 'benchmarks',
  title: 'Benchmarks',
  prompt: 'Enter the time reached.',
  blocks: defineRows(defineTime, 7, {
    waterSupply: 'Water supply',
    twoOut: 'Two-out in place',
    ricInPlace: 'RIC in place',
    waterOnFire: 'Water on fire',
    backupLine: 'Backup line',
    primaryAllClear: 'Primary all clear',
    ventilation: 'Ventilation',
    extensionChecked: 'Extension checked',
    underControl: 'Under control',
    secondaryAllClear: 'Secondary all clear',
    gasOff: 'Gas off',
    electricOff: 'Electric off',
    lossStopped: 'Loss stopped',
    fireOut: 'Fire out',
  }),
};
