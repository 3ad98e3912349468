import { defineTaskSection, type ChecklistDefinition } from '../schema';
import { definePositionSection, defineTermsSection } from './referenceSections';

const position = definePositionSection(
  'Serves as Command’s point of contact for assisting and cooperating agencies and for officials.',
);

const start = defineTaskSection('start', 'Start', [
  { id: 'getBriefing', text: 'Check in and get a briefing from the IC' },
  { id: 'reviewOrganization', text: 'Review the current organization and objectives' },
  { id: 'announceMeetingPoint', text: 'Set a meeting point and share your contact details' },
  { id: 'requestAssistants', text: 'Request assistants as needed' },
  { id: 'contactEoc', text: 'Make contact with the EOC' },
]);

const identifyAgencies = defineTaskSection('identifyAgencies', 'Identify agencies', [
  { id: 'listAssisting', text: 'List the assisting agencies' },
  { id: 'listCooperating', text: 'List the cooperating agencies' },
  { id: 'notifyJurisdictions', text: 'Contact affected jurisdictions not yet notified' },
  { id: 'buildRoster', text: 'Build a roster of agency representatives' },
  { id: 'confirmAuthority', text: 'Confirm each representative’s decision authority' },
  { id: 'recordCapabilities', text: 'Record each agency’s resources and capabilities' },
  { id: 'recordRestrictions', text: 'Record restrictions on the use of agency resources' },
  { id: 'reviewAgreements', text: 'Review mutual aid agreements' },
  { id: 'confirmCheckIn', text: 'Confirm that agency resources have checked in' },
  { id: 'checkRadios', text: 'Check radio compatibility' },
]);

const coordinate = defineTaskSection('coordinate', 'Coordinate', [
  { id: 'briefRepresentatives', text: 'Brief agency representatives', isRecurring: true },
  { id: 'distributePlan', text: 'Distribute the IAP and safety message' },
  { id: 'handleRequests', text: 'Respond to agency requests', isRecurring: true },
  { id: 'monitorProblems', text: 'Watch for interagency problems', isRecurring: true },
  { id: 'escalateIssues', text: 'Take unresolved issues to the IC', isRecurring: true },
  { id: 'attendPlanningMeeting', text: 'Bring agency input to the planning meeting' },
  { id: 'coordinateMessages', text: 'Coordinate joint messages with the PIO' },
  { id: 'updateOfficials', text: 'Update elected and tribal officials' },
  { id: 'contactOrganizations', text: 'Contact private and voluntary organizations' },
  { id: 'coordinateVisits', text: 'Coordinate dignitary visits' },
  { id: 'reviewCosts', text: 'Review agency cost records with Finance' },
]);

const close = defineTaskSection('close', 'Close', [
  { id: 'collectReleasePriorities', text: 'Collect agency release priorities' },
  { id: 'announceDemobilization', text: 'Give agencies notice of demobilization' },
  { id: 'collectFeedback', text: 'Collect agency feedback' },
  { id: 'handOverIssues', text: 'Hand over open issues' },
  { id: 'submitRecords', text: 'Turn in the contact roster and your ICS 214' },
]);

const terms = defineTermsSection(['Assisting agency', 'Cooperating agency', 'EOC', 'IAP']);

export const liaisonChecklist: ChecklistDefinition = {
  role: 'LNO',
  title: 'Liaison Officer Checklist',
  shortTitle: 'Liaison Officer',
  pages: [
    [position, start, identifyAgencies],
    [coordinate, close, terms],
  ],
};
