import {
  defineAnyOf,
  defineCheckbox,
  defineCount,
  defineOneOf,
  definePhone,
  defineRows,
  defineSketchSection,
  defineTable,
  defineText,
  defineTime,
  type CheckboxCell,
  type RowBlock,
  type SectionDefinition,
} from '../../schema';
import { WEATHER_ROW } from '../commonCells';

const SITE_TYPES = {
  facility: 'Facility',
  highway: 'Highway',
  rail: 'Rail',
  pipeline: 'Pipeline',
  other: 'Other',
};
const RELEASE_STATES = { potential: 'Potential', ongoing: 'Ongoing', stopped: 'Stopped' };
const RELEASE_EFFECTS = { fire: 'Fire', vaporCloud: 'Vapor cloud', waterway: 'Drain/waterway' };
const MODES = {
  offensive: 'Offensive',
  defensive: 'Defensive',
  nonintervention: 'Nonintervention',
};

export const scene: SectionDefinition = {
  id: 'scene',
  title: 'Scene',
  prompt: 'Stay upwind, uphill, upstream.',
  carriesOver: true,
  blocks: [
    [defineText('location', 'Location'), defineOneOf('siteType', 'Site', SITE_TYPES)],
    [
      defineTime('reported', 'Reported'),
      defineTime('onScene', 'On scene'),
      defineText('commandPost', 'Command post'),
      defineText('staging', 'Staging'),
    ],
    WEATHER_ROW,
    [
      defineText('approachRoute', 'Approach route'),
      defineText('responsibleParty', 'Responsible party/carrier'),
      definePhone('contactPhone', 'Contact phone', { span: 4 }),
    ],
  ],
};

export const product: SectionDefinition = {
  id: 'product',
  title: 'Product',
  prompt: 'UN/NA number: four digits. ERG guide: three digits, with P if shown.',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'products',
      rowLabel: 'Product',
      printedRowCount: 3,
      columns: [
        defineText('name', 'Name or “unknown”', { span: 2.2 }),
        defineText('unNumber', 'UN/NA number', { span: 1.1 }),
        defineText('hazardClass', 'Hazard class'),
        defineText('ergGuide', 'ERG guide', { span: 0.8 }),
        defineText('container', 'Container/car number', { span: 1.7 }),
        defineText('quantity', 'Quantity', { span: 1.1 }),
        defineText('physicalState', 'Physical state', { span: 1.1 }),
      ],
    }),
    [
      defineOneOf('release', 'Release', RELEASE_STATES, { carriesOver: false }),
      defineAnyOf('involves', 'Involves', RELEASE_EFFECTS, { carriesOver: false }),
    ],
    [
      defineAnyOf('identifiedFrom', 'Identified from', {
        placard: 'Placard',
        shippingPapers: 'Shipping papers',
        sds: 'SDS',
        facilityStaff: 'Facility staff',
        meter: 'Meter',
      }),
    ],
    [
      defineText('shipper', 'Shipper'),
      definePhone('shipperPhone', 'Shipper phone'),
      defineText('consignee', 'Consignee'),
      definePhone('consigneePhone', 'Consignee phone'),
    ],
  ],
};

/** An order carries over, with its check mark and time, until it is lifted. */
function defineOrderRow(checkbox: CheckboxCell, id: string, noun: string): RowBlock {
  const carryOptions = { carriesOver: true, carriesUntil: `protectiveActions.${id}Lifted` };
  return [
    { ...checkbox, ...carryOptions },
    defineText(`${id}Area`, `${noun} area`, { span: 6, ...carryOptions }),
    defineTime(`${id}Ordered`, `${noun} ordered`, carryOptions),
    defineTime(`${id}Lifted`, `${noun} lifted`),
  ];
}

export const protectiveActions: SectionDefinition = {
  id: 'protectiveActions',
  title: 'Protective actions',
  carriesOver: true,
  blocks: [
    [
      defineOneOf('spill', 'Spill', { small: 'Small', large: 'Large' }),
      defineOneOf(
        'timeOfDay',
        'Time of day',
        { day: 'Day', night: 'Night' },
        { carriesOver: false },
      ),
      defineText('isolationFeet', 'Initial isolation ft', { span: 2 }),
      defineText('downwindMiles', 'Downwind distance mi', { span: 2, carriesOver: false }),
    ],
    [
      defineText('hotZone', 'Hot zone boundary'),
      defineText('warmZone', 'Warm zone boundary'),
      defineText('coldZone', 'Cold zone boundary'),
    ],
    defineOrderRow(defineCheckbox('evacuate', 'Evacuate'), 'evacuation', 'Evacuation'),
    defineOrderRow(defineCheckbox('shelter', 'Shelter in place'), 'shelter', 'Shelter'),
    [
      defineOneOf('mode', 'Mode', MODES, { span: 6, carriesOver: false }),
      defineCount('exposed', 'Exposed', { span: 1.5 }),
      defineCount('decontaminated', 'Decontaminated', { span: 1.5 }),
      defineCount('transported', 'Transported', { span: 1.5 }),
      defineCount('evacuated', 'Evacuated', { span: 1.5 }),
    ],
  ],
};

export const notifications: SectionDefinition = {
  id: 'notifications',
  title: 'Notifications',
  prompt: 'Enter the time notified.',
  blocks: [
    ...defineRows(defineTime, 3, {
      hazmatTeam: 'Hazmat team',
      chemtrec: 'CHEMTREC 1-800-424-9300',
      nationalResponseCenter: 'National Response Center 1-800-424-8802',
      stateAgency: 'State environmental agency',
      emergencyManagement: 'Emergency management',
      hospitals: 'Hospitals',
    }),
    [
      defineTime('waterUtility', 'Water/sewer utility', { span: 4 }),
      defineText('reportNumber', 'Report number', { span: 8 }),
    ],
  ],
};

export const sketch = defineSketchSection(
  'Site plan',
  { guide: 'northArrow', height: 376.5 },
  'Show wind, release, zones, decon corridor, access point, command post, escape routes, assembly area.',
);
