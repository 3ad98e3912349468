import {
  defineCount,
  defineMultiline,
  defineRows,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
} from '../../schema';

export const mayday: SectionDefinition = {
  id: 'mayday',
  title: 'Mayday',
  prompt: 'LUNAR: location, unit, name, assignment and air, resources needed',
  isEmergency: true,
  blocks: [
    defineTable({
      id: 'mayday',
      rowLabel: 'Mayday',
      printedRowCount: 3,
      columns: [
        defineTime('received', 'Received'),
        defineText('location', 'Location', { span: 2.5 }),
        defineText('unit', 'Unit', { span: 1.7 }),
        defineText('name', 'Name', { span: 2 }),
        defineText('assignment', 'Assignment', { span: 2 }),
        defineText('air', 'Air psi'),
        defineMultiline('problem', 'Problem/resources needed', 2, { span: 4 }),
      ],
    }),
  ],
};

export const maydayActions: SectionDefinition = {
  id: 'maydayActions',
  title: 'Mayday command actions',
  prompt: 'Keep the caller on the original channel. Enter the time of each action.',
  blocks: defineRows(defineTime, 2, {
    acknowledged: 'Mayday acknowledged',
    channelCleared: 'Channel cleared',
    passConfirmed: 'PASS activation confirmed',
    ricDeployed: 'RIC deployed',
    additionalAlarm: 'Additional alarm',
    rescueSupervisor: 'Rescue supervisor assigned',
    attackMaintained: 'Fire attack maintained',
    parStarted: 'PAR started',
    backupRic: 'Backup RIC',
    alsAmbulance: 'ALS ambulance',
    exitsOpened: 'Additional exits opened',
    stabilityReassessed: 'Stability reassessed',
  }),
};

export const rescueCrews: SectionDefinition = {
  id: 'rescueCrews',
  title: 'Rescue crews',
  blocks: [
    defineTable({
      id: 'rescueCrews',
      rowLabel: 'Rescue crew',
      printedRowCount: 4,
      columns: [
        defineText('unit', 'Unit', { span: 3 }),
        defineCount('crewCount', 'Crew', { span: 1 }),
        defineText('entrySide', 'Entry side', { span: 2 }),
        defineTime('in', 'In', { span: 1 }),
        defineTime('out', 'Out', { span: 1 }),
      ],
      unitColumns: { name: ['unit'], crewCount: ['crewCount'] },
    }),
  ],
};

export const maydayOutcome: SectionDefinition = {
  id: 'maydayOutcome',
  title: 'Mayday outcome',
  prompt: 'Enter the time reached.',
  blocks: defineRows(defineTime, 3, {
    located: 'Located',
    airSupplied: 'Air supplied',
    removed: 'Removed',
    evacuationOrdered: 'Building evacuation ordered',
    parComplete: 'PAR complete',
    cleared: 'Mayday cleared',
  }),
};
