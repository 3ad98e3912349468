import { defineCheckbox, defineFormula, defineMatrix, type SectionDefinition } from '../../schema';

/** From the least complex to the most. */
export const INCIDENT_TYPES = {
  type5: 'Type 5',
  type4: 'Type 4',
  type3: 'Type 3',
  type2: 'Type 2',
  type1: 'Type 1',
};

/** `captions` describe the types in the order of INCIDENT_TYPES. */
const INDICATORS = [
  {
    id: 'duration',
    label: 'Duration',
    captions: ['A few hours at most', 'One period', 'May span periods', 'Many days', 'Prolonged'],
  },
  {
    id: 'resources',
    label: 'Resources',
    captions: [
      'One or two',
      'Several, local',
      'Beyond initial response',
      'Regional or national',
      'National',
    ],
  },
  {
    id: 'personnel',
    label: 'Personnel (guide)',
    captions: ['Up to 6', 'Several crews', 'Up to 200', 'Up to 500', 'Often over 1,000'],
  },
  {
    id: 'staff',
    label: 'Command and General Staff',
    captions: ['IC only', 'As needed', 'Some or all', 'Most or all', 'All, with branches'],
  },
  {
    id: 'actionPlan',
    label: 'Action plan',
    captions: [
      'Verbal',
      'Verbal, briefing recorded',
      'Often written',
      'Written each period',
      'Written, plus long-range planning',
    ],
  },
  {
    id: 'population',
    label: 'Population affected',
    captions: [
      'Minimal',
      'Limited, nearby',
      'Surrounding area',
      'Community-wide',
      'Region or state',
    ],
  },
  {
    id: 'infrastructure',
    label: 'Infrastructure',
    captions: [
      'Unaffected',
      'Restored within period',
      'Disrupted for several periods',
      'Seriously damaged',
      'Widely destroyed',
    ],
  },
  {
    id: 'officials',
    label: 'Officials’ involvement',
    captions: ['None', 'Little', 'Some', 'Substantial', 'Intense'],
  },
];

const rows = INDICATORS.map(({ id, label, captions }) => ({
  id: `indicators.${id}`,
  label,
  cells: Object.entries(INCIDENT_TYPES).map(([typeId, heading], index) => ({
    ...defineCheckbox(typeId, `${heading}: ${captions[index]}`, { heading }),
    caption: captions[index],
    groupId: 'rating',
  })),
}));

const selectionCounts = Object.entries(INCIDENT_TYPES).map(([optionId, label]) => ({
  ...defineFormula(optionId, label, { kind: 'answerCount', sectionId: 'indicators', optionId }),
  row: { id: 'indicators.total', label: 'Selections' },
}));

export const indicators: SectionDefinition = {
  id: 'indicators',
  title: 'Indicators',
  prompt: 'Check the closest description in each row.',
  blocks: [
    {
      ...defineMatrix('Indicator', rows),
      footers: [{ caption: 'Selections', cells: selectionCounts }],
    },
  ],
};
