import { defineTaskSection, type ChecklistDefinition } from '../schema';
import { definePositionSection, defineTermsSection } from './referenceSections';

const position = definePositionSection(
  'Gives the public, the media and partners accurate, approved information about the incident.',
);

const start = defineTaskSection('start', 'Start', [
  { id: 'getBriefing', text: 'Check in and get a briefing from the IC' },
  { id: 'confirmReleaseLimits', text: 'Confirm the limits on what may be released' },
  { id: 'agreeApprovalProcess', text: 'Agree on the approval process' },
  { id: 'gatherFacts', text: 'Gather and verify the facts' },
  { id: 'identifyMedia', text: 'Find out which media are on scene' },
  { id: 'setUpWorkspace', text: 'Set up a workspace and request assistants' },
  { id: 'setUpMediaArea', text: 'Set up a safe media area, apart from families' },
]);

const firstMessages = defineTaskSection('firstMessages', 'First messages', [
  { id: 'identifyWarnings', text: 'Identify urgent warning needs' },
  { id: 'agreeProtectiveWording', text: 'Agree on protective-action wording with Operations' },
  { id: 'sendAlerts', text: 'Send alerts through the authorized originator' },
  { id: 'arrangeTranslations', text: 'Arrange translations and accessible formats' },
  { id: 'draftStatement', text: 'Draft the initial statement' },
  { id: 'getApproval', text: 'Get IC approval before each release', isRecurring: true },
  { id: 'announceChannel', text: 'Announce the official channel and next update time' },
]);

const coordinate = defineTaskSection('coordinate', 'Coordinate', [
  { id: 'contactPartners', text: 'Contact partner PIOs and join the JIS' },
  { id: 'considerJic', text: 'Decide whether a JIC is needed' },
  { id: 'alignWithEoc', text: 'Check that messages match the EOC’s' },
  {
    id: 'confirmCasualties',
    text: 'Confirm casualty figures with medical staff and the medical examiner',
  },
  { id: 'confirmNextOfKin', text: 'Confirm next of kin were notified before releasing names' },
  { id: 'updateOfficials', text: 'Coordinate officials’ updates with the Liaison Officer' },
]);

const sustain = defineTaskSection('sustain', 'Sustain', [
  { id: 'prepareSpokesperson', text: 'Prepare the spokesperson' },
  { id: 'holdBriefings', text: 'Hold media briefings', isRecurring: true },
  { id: 'updateReleases', text: 'Update releases and social media', isRecurring: true },
  { id: 'logInquiries', text: 'Log media inquiries', isRecurring: true },
  { id: 'monitorMedia', text: 'Monitor news and social media', isRecurring: true },
  { id: 'correctRumors', text: 'Correct rumors', isRecurring: true },
  { id: 'openPublicLine', text: 'Open a public inquiry line' },
  { id: 'escortMedia', text: 'Arrange escorted media access' },
  { id: 'updateResponders', text: 'Tell responders what has been released' },
  { id: 'attendPlanningMeeting', text: 'Attend the planning meeting' },
]);

const close = defineTaskSection('close', 'Close', [
  { id: 'issueFinalRelease', text: 'Issue the final release with a follow-up contact' },
  { id: 'briefRelief', text: 'Brief your relief' },
  { id: 'submitRecords', text: 'Archive the releases and turn in your ICS 214' },
]);

const terms = defineTermsSection(['EOC', 'ICS 214', 'JIC', 'JIS']);

export const publicInformationChecklist: ChecklistDefinition = {
  role: 'PIO',
  title: 'Public Information Officer Checklist',
  shortTitle: 'Public Information Officer',
  pages: [
    [position, start, firstMessages, coordinate],
    [sustain, close, terms],
  ],
};
