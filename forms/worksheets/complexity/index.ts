import {
  defineMultiline,
  defineOneOf,
  defineSignOffRow,
  defineText,
  defineTime,
  type SectionDefinition,
  type WorksheetDefinition,
} from '../../schema';
import { factors } from './factors';
import { INCIDENT_TYPES, indicators } from './indicators';

const TRENDS = { escalating: 'Escalating', stable: 'Stable', decreasing: 'Decreasing' };
const RECOMMENDATIONS = {
  keep: 'Keep organization',
  expand: 'Expand',
  requestTeam: 'Request incident management team',
  scaleDown: 'Scale down',
};

const assessment: SectionDefinition = {
  id: 'assessment',
  title: 'Assessment',
  blocks: [
    [defineText('assessor', 'Assessor', { span: 10 }), defineTime('assessed', 'Assessed')],
    [
      defineOneOf('kind', 'This assessment', { initial: 'Initial', reassessment: 'Reassessment' }),
      defineOneOf('currentType', 'Current type', INCIDENT_TYPES, { span: 8 }),
    ],
  ],
};

const drivers: SectionDefinition = {
  id: 'drivers',
  title: 'Main drivers',
  blocks: [[defineMultiline('notes', 'Notes', 4)]],
};

const decision: SectionDefinition = {
  id: 'decision',
  title: 'Decision',
  prompt:
    'Type 1 is the most complex. Tallies inform judgment; one factor can justify a more complex type.',
  blocks: [
    [
      defineOneOf('selectedType', 'Selected type', INCIDENT_TYPES, { span: 7 }),
      defineOneOf('trend', 'Trend', TRENDS, { span: 5 }),
    ],
    [
      defineOneOf('recommendation', 'Recommendation', RECOMMENDATIONS, { span: 10 }),
      defineTime('reassess', 'Reassess at', { isPlanned: true }),
    ],
    [defineMultiline('rationale', 'Rationale', 4)],
  ],
};

const concurrence: SectionDefinition = {
  id: 'concurrence',
  title: 'Concurrence',
  blocks: [
    defineSignOffRow({
      incidentCommander: 'Incident Commander',
      agencyAdministrator: 'Agency Administrator',
    }),
  ],
};

export const complexityWorksheet: WorksheetDefinition = {
  code: 'CA-1',
  title: 'All Hazard Incident Complexity Analysis',
  shortTitle: 'Complexity Analysis',
  pages: [
    [assessment, factors, drivers],
    [indicators, decision, concurrence],
  ],
};
