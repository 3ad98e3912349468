import { CLOCK_MARK_MINUTES } from '../../../src/domain/formulas/timeFormulas';
import {
  defineAnyOf,
  defineCheckbox,
  defineCount,
  defineFormula,
  defineMatrix,
  definePhone,
  defineRows,
  defineSketchSection,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
} from '../../schema';

const CLOCK_MINUTES = [1, 2, 3, 4, 5, 6].map(markNumber => markNumber * CLOCK_MARK_MINUTES);

export const clock: SectionDefinition = {
  id: 'clock',
  title: 'Incident clock',
  prompt: 'Minutes since On scene. In the app, PAR times come from the roll call.',
  blocks: [
    defineMatrix('Elapsed time', [
      {
        id: 'clock.recheck',
        label: 'Strategy and structure rechecked',
        cells: CLOCK_MINUTES.map(minutes =>
          defineCheckbox(`after${minutes}`, `${minutes} minutes`),
        ),
      },
      {
        id: 'clock.par',
        label: 'PAR time',
        cells: CLOCK_MINUTES.map(minutes =>
          defineTime(`after${minutes}`, `${minutes} minutes`, {
            defaultFormula: { kind: 'roundAtMark', elapsedMinutes: minutes },
          }),
        ),
      },
    ]),
  ],
};

export const sketch = defineSketchSection(
  'Tactical sketch',
  { guide: 'buildingSides', height: 224 },
  'Show fire, hose lines, ladders, hydrants, apparatus, exposures, collapse zone.',
);

export const organization: SectionDefinition = {
  id: 'organization',
  title: 'Organization',
  carriesOver: true,
  blocks: [
    ...defineRows(defineText, 3, {
      safetyOfficer: 'Safety Officer',
      accountability: 'Accountability',
      ric: 'RIC unit/location',
      stagingLocation: 'Staging location',
      unitsStaged: 'Units staged',
      rehabLocation: 'Rehab location',
    }),
    defineTable({
      id: 'divisions',
      rowLabel: 'Division/Group',
      printedRowCount: 6,
      rowsPerLine: 2,
      // Divisions belong to the incident, so they need no copy.
      columns: [
        defineText('name', 'Name', { span: 3, heading: 'Division/Group', suggests: 'division' }),
        defineText('supervisor', 'Supervisor', { span: 3 }),
        defineText('channel', 'Channel', { span: 2 }),
      ].map(column => ({ ...column, carriesOver: false })),
    }),
  ],
};

export const search: SectionDefinition = {
  id: 'search',
  title: 'Search',
  blocks: [
    defineTable({
      id: 'search',
      rowLabel: 'Search area',
      printedRowCount: 4,
      columns: [
        defineText('area', 'Floor/area', { span: 4, suggests: 'division' }),
        defineText('unit', 'Unit', { span: 2, suggests: 'unit' }),
        defineTime('primary', 'Primary'),
        defineTime('secondary', 'Secondary'),
        defineCount('victims', 'Victims found', { span: 1 }),
      ],
    }),
  ],
  totals: [
    defineFormula('victimTotal', 'Victims', {
      kind: 'columnSum',
      tableId: 'search',
      columnIds: ['victims'],
    }),
  ],
};

export const requests: SectionDefinition = {
  id: 'requests',
  title: 'Requests',
  prompt: 'Enter the time requested.',
  blocks: defineRows(defineTime, 7, {
    secondAlarm: 'Second alarm',
    thirdAlarm: 'Third alarm',
    fourthAlarm: 'Fourth alarm',
    fifthAlarm: 'Fifth alarm',
    furtherAlarm: 'Further alarm',
    ems: 'EMS',
    police: 'Police',
    gasUtility: 'Gas utility',
    electricUtility: 'Electric utility',
    airLightUnit: 'Air/light unit',
    investigator: 'Investigator',
    buildingOfficial: 'Building official',
    redCross: 'Red Cross',
    pio: 'PIO',
  }),
};

export const eventLog: SectionDefinition = {
  id: 'eventLog',
  title: 'Event log',
  blocks: [
    defineTable({
      id: 'eventLog',
      rowLabel: 'Event',
      printedRowCount: 20,
      columns: [
        defineTime('time', 'Time'),
        defineText('from', 'From', { suggests: 'unit' }),
        defineText('event', 'Conditions/actions/needs or command transfer', { span: 4 }),
      ],
    }),
  ],
};

export const closeout: SectionDefinition = {
  id: 'closeout',
  title: 'Closeout',
  blocks: [
    ...defineRows(defineCount, 5, {
      civiliansInjured: 'Civilians injured',
      civiliansDead: 'Civilians dead',
      firefightersInjured: 'Firefighters injured',
      firefightersDead: 'Firefighters dead',
      displaced: 'Displaced',
    }),
    [
      defineAnyOf('completed', 'Completed', {
        salvage: 'Salvage',
        overhaul: 'Overhaul',
        airChecked: 'CO/HCN checked',
        gearDecon: 'Gear decon',
        fireWatch: 'Fire watch',
      }),
    ],
    [
      defineText('releasedTo', 'Released to', { span: 7.2 }),
      definePhone('ownerPhone', 'Owner phone', { span: 2.4 }),
      defineTime('commandTerminated', 'Command terminated', { span: 2.4 }),
    ],
  ],
};
