import {
  defineAnyOf,
  defineCount,
  definePhone,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
} from '../../schema';

const REUNIFICATION_STEPS = {
  roster: 'Roster obtained',
  siteSecured: 'Site secured',
  mediaSeparated: 'Media separated',
  advocates: 'Victim advocates',
};

const RECOVERY_STEPS = {
  swept: 'Command post and staging swept',
  crimeSceneLog: 'Crime scene log',
  video: 'Video preserved',
  medicalExaminer: 'Medical examiner',
  nextOfKin: 'Next-of-kin team',
  officerInvolved: 'Officer-involved protocol',
  rollCall: 'Responder roll call',
  peerSupport: 'Peer support',
};

export const survivors: SectionDefinition = {
  id: 'survivors',
  title: 'Survivors and families',
  carriesOver: true,
  blocks: [
    [
      defineText('assemblyArea', 'Evacuee assembly area'),
      defineText('witnessArea', 'Witness area'),
      defineText('transportation', 'Transportation'),
    ],
    [
      defineText('reunificationSite', 'Reunification site'),
      defineText('lead', 'Reunification lead'),
      definePhone('leadPhone', 'Lead phone'),
      defineTime('opened', 'Site opened'),
    ],
    [
      definePhone('familyHotline', 'Family hotline', { span: 6 }),
      defineCount('expected', 'Expected'),
      defineCount('accountedFor', 'Accounted for'),
      defineCount('reunified', 'Reunified'),
    ],
    [defineAnyOf('confirmed', 'Confirmed', REUNIFICATION_STEPS, { carriesOver: false })],
  ],
};

export const investigation: SectionDefinition = {
  id: 'investigation',
  title: 'Investigation and recovery',
  carriesOver: true,
  blocks: [
    [
      defineText('leadAgency', 'Lead agency', { suggests: 'agency' }),
      defineText('caseNumber', 'Case number', { span: 2 }),
      defineText('representative', 'Site representative'),
      definePhone('representativePhone', 'Representative phone'),
    ],
    [defineAnyOf('arranged', 'Done or arranged', RECOVERY_STEPS, { carriesOver: false })],
  ],
};

export const decisionLog: SectionDefinition = {
  id: 'decisionLog',
  title: 'Decision log',
  blocks: [
    defineTable({
      id: 'decisionLog',
      rowLabel: 'Entry',
      printedRowCount: 24,
      columns: [
        defineTime('time', 'Time'),
        defineText('event', 'Event or decision', { span: 4 }),
        defineText('by', 'By'),
      ],
    }),
  ],
};
