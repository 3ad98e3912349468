import { defineTaskSection, type ChecklistDefinition } from '../schema';
import { definePositionSection, defineTermsSection } from './referenceSections';

const position = definePositionSection(
  'Sets the objectives, directs the response and holds every function that is not delegated.',
);

const assumeCommand = defineTaskSection('assumeCommand', 'Assume command', [
  {
    id: 'getBriefing',
    text: 'Get a briefing from the current commander, or from dispatch if first to arrive',
  },
  { id: 'sizeUp', text: 'Size up the scene' },
  { id: 'announceCommand', text: 'Announce command and name the incident' },
  { id: 'setCommandPost', text: 'Set the command post and announce its location' },
  { id: 'setLifeSafetyPriorities', text: 'Set immediate life-safety priorities' },
  { id: 'controlScene', text: 'Establish a perimeter and control the scene' },
  { id: 'startAccountability', text: 'Start personnel accountability' },
  { id: 'considerUnifiedCommand', text: 'Decide whether Unified Command is needed' },
]);

const organize = defineTaskSection('organize', 'Organize', [
  { id: 'setObjectives', text: 'Set the incident objectives' },
  { id: 'assignResources', text: 'Choose the strategy and make assignments' },
  { id: 'assignSafetyOfficer', text: 'Assign a Safety Officer (mandatory for hazmat)' },
  { id: 'assignCommandStaff', text: 'Assign a PIO and a Liaison Officer' },
  { id: 'assignSectionChiefs', text: 'Assign section chiefs as needed' },
  { id: 'establishStaging', text: 'Establish a staging area' },
  { id: 'setCommunications', text: 'Set the communications plan' },
  { id: 'requestResources', text: 'Request additional resources' },
  { id: 'decideProtectiveAction', text: 'Decide on evacuation or sheltering' },
  { id: 'notifyExecutive', text: 'Notify the agency executive and the EOC' },
]);

const plan = defineTaskSection('plan', 'Plan', [
  { id: 'recordBriefing', text: 'Record the incident briefing (ICS 201)' },
  { id: 'analyzeComplexity', text: 'Complete the complexity analysis' },
  { id: 'confirmAuthority', text: 'Confirm delegation of authority and spending limits' },
  { id: 'setSchedule', text: 'Set the operational period and meeting schedule' },
  { id: 'briefStaff', text: 'Brief Command and General Staff' },
  { id: 'holdPlanningMeeting', text: 'Hold the planning meeting' },
  { id: 'approveActionPlan', text: 'Approve the IAP' },
  { id: 'holdPeriodBriefing', text: 'Hold the operational period briefing' },
]);

const manage = defineTaskSection('manage', 'Manage', [
  { id: 'reviewProgress', text: 'Review progress against objectives', isRecurring: true },
  { id: 'checkSpanOfControl', text: 'Check span of control', isRecurring: true },
  { id: 'callPar', text: 'Call for a PAR', isRecurring: true },
  { id: 'approveReleases', text: 'Approve information releases', isRecurring: true },
  { id: 'approveOrders', text: 'Approve resource orders', isRecurring: true },
  { id: 'arrangeRelief', text: 'Arrange rehab and relief', isRecurring: true },
  { id: 'sendStatusReports', text: 'Send status reports (ICS 209)', isRecurring: true },
]);

const close = defineTaskSection('close', 'Transfer or close', [
  { id: 'briefIncomingCommander', text: 'Brief the incoming commander face to face' },
  { id: 'announceTransfer', text: 'Announce the transfer of command to everyone' },
  { id: 'approveDemobilization', text: 'Approve the demobilization plan' },
  { id: 'terminateCommand', text: 'Hand over the scene and terminate command' },
  { id: 'holdDebriefing', text: 'Hold a debriefing and arrange responder support' },
  { id: 'submitRecords', text: 'Turn in your ICS 214 and records' },
]);

const terms = defineTermsSection(['IAP', 'PAR', 'Unified Command']);

export const commanderChecklist: ChecklistDefinition = {
  role: 'IC',
  title: 'Incident Commander Checklist',
  shortTitle: 'Incident Commander',
  pages: [
    [position, assumeCommand, organize],
    [plan, manage, close, terms],
  ],
};
