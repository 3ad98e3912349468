import { createTableRow } from '../../../src/domain/fields/tableRows';
import {
  defineCount,
  defineMultiline,
  defineTable,
  defineText,
  defineTime,
  type GridBlock,
  type SectionDefinition,
} from '../../schema';

const MAYDAY_TABLE = { id: 'mayday', rowLabel: 'Mayday', printedRowCount: 3 };

/**
 * One line per entry of `labels`. The time under "Mayday n" is a column of row n of the Mayday
 * table; the time under "All" belongs to the section that prints the grid.
 */
function defineMaydayTimes(heading: string, labels: Record<string, string>): GridBlock {
  const maydayRows = Array.from({ length: MAYDAY_TABLE.printedRowCount }, (_, index) =>
    createTableRow(MAYDAY_TABLE, index + 1),
  );
  return {
    kind: 'grid',
    rows: Object.entries(labels).map(([id, label]) => [
      { kind: 'caption', style: 'rowHeading', label, heading, span: 2 },
      ...maydayRows.map(row => ({
        ...defineTime(id, label, { span: 1, heading: row.label }),
        section: MAYDAY_TABLE.id,
        row,
      })),
      defineTime(id, label, { span: 1, heading: 'All' }),
    ]),
  };
}

export const mayday: SectionDefinition = {
  id: MAYDAY_TABLE.id,
  title: 'Mayday',
  prompt: 'LUNAR: location, unit, name, assignment and air, resources needed',
  isEmergency: true,
  blocks: [
    defineTable({
      ...MAYDAY_TABLE,
      columns: [
        defineTime('received', 'Received'),
        defineText('location', 'Location', { span: 2.5, suggests: 'division' }),
        defineText('unit', 'Unit', { span: 1.7, suggests: 'unit' }),
        defineText('name', 'Name', { span: 2 }),
        defineText('assignment', 'Assignment', { span: 2 }),
        defineText('air', 'Air psi', { span: 1.3 }),
        defineMultiline('problem', 'Problem/resources needed', 2, { span: 4 }),
      ],
    }),
  ],
};

export const maydayActions: SectionDefinition = {
  id: 'maydayActions',
  title: 'Mayday command actions',
  prompt:
    'Keep the caller on the original channel. “All” is for an action that served every Mayday or names none.',
  blocks: [
    defineMaydayTimes('Time of action', {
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
  ],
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
        defineText('unit', 'Unit', { span: 3, suggests: 'unit' }),
        defineCount('crewCount', 'Crew', { span: 1 }),
        defineText('entrySide', 'Entry side', { span: 2 }),
        defineTime('in', 'In', { span: 1 }),
        defineTime('out', 'Out', { span: 1, spanStart: '.in' }),
      ],
      unitColumns: { name: ['unit'], crewCount: ['crewCount'] },
    }),
  ],
};

export const maydayOutcome: SectionDefinition = {
  id: 'maydayOutcome',
  title: 'Mayday outcome',
  prompt: '“All” is for an outcome that applies to every Mayday or names none.',
  blocks: [
    defineMaydayTimes('Time reached', {
      located: 'Located',
      airSupplied: 'Air supplied',
      removed: 'Removed',
      parComplete: 'PAR complete',
      cleared: 'Mayday cleared',
    }),
  ],
};
