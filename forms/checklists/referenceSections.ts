import { defineReferenceSection, type SectionDefinition } from '../schema';

const TERMS = {
  'Assisting agency': 'Contributes tactical resources to the incident.',
  'Cooperating agency': 'Gives support other than tactical resources.',
  EOC: 'Emergency operations center. It supports the scene without commanding it.',
  IAP: 'Incident Action Plan.',
  'ICS 214':
    'Activity log, one per position and period. Finished logs go to the Documentation Unit.',
  JIC: 'Joint Information Center: the facility where public information staff work together.',
  JIS: 'Joint Information System: the arrangement that coordinates their messages.',
  PAR: 'Personnel Accountability Report: a roll call of every unit.',
  RIC: 'Rapid intervention crew. It stands by to rescue responders.',
  'Unified Command': 'Several agencies’ commanders sharing one set of objectives.',
};

export function defineTermsSection(terms: (keyof typeof TERMS)[]): SectionDefinition {
  return defineReferenceSection(
    'Terms',
    Object.fromEntries(terms.map(term => [term, TERMS[term]])),
  );
}

export function definePositionSection(responsibility: string): SectionDefinition {
  return defineReferenceSection('Position', {
    Responsibility: responsibility,
    'How to use':
      'Not every task applies to every incident. Repeat recurring tasks throughout the operational period.',
  });
}
