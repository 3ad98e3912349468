import { defineTaskSection, type ChecklistDefinition } from '../schema';
import { definePositionSection, defineTermsSection } from './referenceSections';

const position = definePositionSection(
  'Monitors hazards, advises Command on responder safety and may stop any unsafe act.',
);

const start = defineTaskSection('start', 'Start', [
  { id: 'getBriefing', text: 'Check in and get a briefing from the IC' },
  { id: 'surveyScene', text: 'Survey the scene' },
  { id: 'identifyHazards', text: 'Identify the hazards' },
  { id: 'weighRisk', text: 'Weigh the risk of the strategy against its benefit' },
  { id: 'announceAuthority', text: 'Announce your stop-work authority' },
  { id: 'requestAssistants', text: 'Request assistants and specialists' },
]);

const controls = defineTaskSection('controls', 'Controls', [
  { id: 'markZones', text: 'Mark control and collapse zones' },
  { id: 'checkPpe', text: 'Check PPE and respiratory protection' },
  { id: 'confirmAccountability', text: 'Confirm that the accountability system is in use' },
  { id: 'confirmRic', text: 'Confirm that a RIC or backup team is ready' },
  { id: 'announceEvacuationSignal', text: 'Announce the evacuation signal and routes' },
  { id: 'confirmUtilities', text: 'Confirm that utilities are controlled' },
  { id: 'protectFromTraffic', text: 'Protect the scene from traffic' },
  { id: 'monitorAir', text: 'Monitor the air', isRecurring: true },
  { id: 'confirmDecon', text: 'Confirm that decon is ready before hazmat entry' },
  { id: 'confirmEms', text: 'Confirm that EMS is standing by' },
  { id: 'confirmRehab', text: 'Confirm rehab and hydration' },
]);

const plan = defineTaskSection('plan', 'Plan', [
  { id: 'attendTacticsMeeting', text: 'Attend the tactics meeting' },
  { id: 'completeAnalysis', text: 'Complete the safety analysis (ICS 215A) with Operations' },
  { id: 'writeMessage', text: 'Write the safety message (ICS 208)' },
  { id: 'prepareSitePlan', text: 'Prepare the hazmat site safety plan' },
  { id: 'approveMedicalPlan', text: 'Approve the responder medical plan (ICS 206)' },
  { id: 'reviewActionPlan', text: 'Review the IAP for safety' },
  { id: 'briefCrews', text: 'Give crews a safety briefing' },
]);

const monitor = defineTaskSection('monitor', 'Monitor', [
  { id: 'watchConditions', text: 'Watch for changing conditions and weather', isRecurring: true },
  { id: 'monitorRadio', text: 'Monitor radio traffic', isRecurring: true },
  { id: 'checkFatigue', text: 'Check crews for fatigue', isRecurring: true },
  { id: 'stopUnsafeActs', text: 'Stop unsafe acts and tell the IC', isRecurring: true },
  { id: 'checkSanitation', text: 'Check food, water and sanitation' },
  { id: 'investigateInjuries', text: 'Investigate injuries and near misses' },
]);

const close = defineTaskSection('close', 'Close', [
  { id: 'fileExposureReports', text: 'File exposure reports and have gear cleaned' },
  { id: 'offerSupport', text: 'Offer behavioral health support' },
  { id: 'confirmDriverRest', text: 'Confirm that drivers are rested before release' },
  { id: 'briefRelief', text: 'Brief your relief and record lessons learned' },
  { id: 'submitRecords', text: 'Turn in your ICS 214' },
]);

const terms = defineTermsSection(['IAP', 'ICS 214', 'RIC']);

export const safetyChecklist: ChecklistDefinition = {
  role: 'SOFR',
  title: 'Safety Officer Checklist',
  shortTitle: 'Safety Officer',
  pages: [
    [position, start, controls],
    [plan, monitor, close, terms],
  ],
};
