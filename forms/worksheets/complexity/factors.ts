import {
  defineFormula,
  defineOneOf,
  defineText,
  type GridCell,
  type SectionDefinition,
} from '../../schema';

const ANSWERS = { yes: 'Yes', no: 'No', notApplicable: 'N/A' };

/** Factor labels by id, under the name of their group. */
const FACTOR_GROUPS = {
  Public: {
    threatToLife: 'Continuing threat to life',
    casualties: 'Multiple casualties or missing people',
    evacuation: 'Evacuation or sheltering',
    vulnerablePopulations: 'Vulnerable populations',
  },
  Property: {
    structures: 'Structures threatened',
    infrastructure: 'Critical infrastructure disrupted',
    environment: 'Environmental or cultural harm',
    economicLoss: 'Major economic loss',
  },
  Responders: {
    highRisk: 'High-risk operations',
    responderInjury: 'Serious responder injury',
    fatigue: 'Fatigue without relief',
    communications: 'Unreliable communications',
  },
  Hazard: {
    expanding: 'Still expanding',
    hazmat: 'Hazardous materials',
    weather: 'Adverse weather or terrain',
    cascading: 'Cascading events likely',
  },
  Organization: {
    spanOfControl: 'Span of control exceeded',
    localResources: 'Local resources insufficient',
    multiplePeriods: 'Multiple operational periods',
    logistics: 'Extended logistics',
  },
  External: {
    jurisdictions: 'Multiple jurisdictions',
    crime: 'Crime scene or terrorism',
    pressure: 'Political or media pressure',
    declaration: 'Emergency declaration likely',
  },
};

function defineFactorRow(groupName: string, id: string, label: string): GridCell[] {
  const row = { id: `factors.${id}`, label: `${groupName}: ${label}` };
  return [
    { kind: 'caption', style: 'rowHeading', label: groupName, heading: 'Group' },
    { kind: 'caption', style: 'body', label, heading: 'Factor', span: 3 },
    { ...defineOneOf('answer', '', ANSWERS, { heading: 'Applies' }), row },
    { ...defineText('note', 'Note', { span: 4 }), row },
  ];
}

export const factors: SectionDefinition = {
  id: 'factors',
  title: 'Factors',
  blocks: [
    {
      kind: 'grid',
      rows: Object.entries(FACTOR_GROUPS).flatMap(([groupName, labels]) =>
        Object.entries(labels).map(([id, label]) => defineFactorRow(groupName, id, label)),
      ),
    },
  ],
  totals: [
    defineFormula('yesTotal', 'Yes count', {
      kind: 'answerCount',
      sectionId: 'factors',
      optionId: 'yes',
    }),
    defineFormula('unansweredTotal', 'Unanswered', {
      kind: 'answerCount',
      sectionId: 'factors',
      optionId: null,
    }),
  ],
};
