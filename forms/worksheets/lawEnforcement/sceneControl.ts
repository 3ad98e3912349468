import {
  defineCount,
  defineMatrix,
  defineOneOf,
  defineRows,
  defineSketchSection,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
} from '../../schema';
import { TRIAGE_COLUMNS, TRIAGE_TOTAL } from '../commonCells';

export const sketch = defineSketchSection(
  'Tactical sketch',
  { guide: 'buildingSides', height: 351 },
  'Show zones, entrances, CCP, ambulance route, perimeters.',
);

export const areas: SectionDefinition = {
  id: 'areas',
  title: 'Area status',
  prompt: 'Cleared: no threat found. Secured: thoroughly searched and held.',
  blocks: [
    defineTable({
      id: 'areas',
      rowLabel: 'Area',
      printedRowCount: 6,
      columns: [
        defineText('name', 'Building/floor/room', { span: 2 }),
        defineOneOf('zone', 'Zone', { hot: 'Hot', warm: 'Warm', cold: 'Cold' }),
        defineText('team', 'Team', { suggests: 'unit' }),
        defineTime('cleared', 'Cleared'),
        defineTime('secured', 'Secured'),
        defineCount('injured', 'Injured'),
        defineCount('sheltering', 'Sheltering'),
      ],
    }),
  ],
};

const casualtyCounts = [...TRIAGE_COLUMNS, TRIAGE_TOTAL];

export const casualties: SectionDefinition = {
  id: 'casualties',
  title: 'Casualties',
  blocks: [
    defineMatrix('Patients', [
      { id: 'casualties.located', label: 'Located', cells: casualtyCounts },
      { id: 'casualties.transported', label: 'Transported', cells: casualtyCounts },
    ]),
    [
      defineCount('officersInjured', 'Officers injured'),
      defineCount('officersKilled', 'Officers killed'),
      defineCount('otherTransport', 'Transported by police/private vehicle'),
      defineCount('unaccounted', 'Unaccounted for'),
    ],
  ],
};

export const perimeter: SectionDefinition = {
  id: 'perimeter',
  title: 'Perimeter',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'perimeter',
      rowLabel: 'Post',
      printedRowCount: 8,
      rowsPerLine: 2,
      columns: [
        defineText('location', 'Location', { span: 1.8, heading: 'Post' }),
        defineOneOf('ring', 'Perimeter', { inner: 'Inner', outer: 'Outer' }),
        defineText('unit', 'Unit', { suggests: 'unit' }),
      ],
      unitColumns: { name: ['unit'], assignment: ['location'] },
    }),
  ],
};

export const requests: SectionDefinition = {
  id: 'requests',
  title: 'Requests',
  prompt: 'Enter the time requested.',
  blocks: defineRows(defineTime, 4, {
    swat: 'SWAT',
    bombSquad: 'Bomb squad',
    negotiators: 'Negotiators',
    canine: 'K-9',
    aviation: 'Aviation/drone',
    mciResponse: 'MCI response',
    hospitalAlert: 'Hospital alert',
    publicAlert: 'Public alert',
    lockdowns: 'Nearby lockdowns',
    floorPlans: 'Keys/floor plans',
    cameraAccess: 'Camera access',
    fbi: 'FBI/state police',
  }),
};
