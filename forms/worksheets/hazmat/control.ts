import {
  defineAnyOf,
  defineRows,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
} from '../../schema';

const CLOSING_STEPS = {
  debriefing: 'Debriefing',
  exposureRecords: 'Exposure records',
  wasteSecured: 'Waste secured',
};

export const controlActions: SectionDefinition = {
  id: 'controlActions',
  title: 'Control actions',
  blocks: [
    [
      defineAnyOf('methods', 'Methods', {
        closeValve: 'Close valve',
        plugPatch: 'Plug/patch',
        overpack: 'Overpack',
        transfer: 'Transfer product',
        ignitionControl: 'Control ignition',
        dike: 'Dike/dam/divert',
        absorb: 'Absorb',
        suppressVapor: 'Suppress vapor',
        neutralize: 'Neutralize',
        ventilate: 'Ventilate',
      }),
    ],
    defineTable({
      id: 'controlActions',
      rowLabel: 'Action',
      printedRowCount: 8,
      columns: [
        defineText('action', 'Action and location', { span: 3 }),
        defineText('assignedTo', 'Assigned to', { suggests: 'unit' }),
        defineTime('started', 'Started'),
        defineTime('completed', 'Completed', { spanStart: '.started' }),
      ],
    }),
  ],
};

export const benchmarks: SectionDefinition = {
  id: 'benchmarks',
  title: 'Benchmarks',
  prompt: 'Enter the time reached.',
  blocks: defineRows(defineTime, 4, {
    commandEstablished: 'Command established',
    areaIsolated: 'Area isolated',
    productIdentified: 'Product identified',
    teamOnScene: 'Hazmat team on scene',
    victimsRemoved: 'Victims removed',
    publicProtected: 'Evacuation/sheltering complete',
    spillConfined: 'Spill confined',
    deconComplete: 'Decon complete',
  }),
};

export const mutualAid: SectionDefinition = {
  id: 'mutualAid',
  title: 'Mutual aid',
  carriesOver: true,
  blocks: [
    defineTable({
      id: 'mutualAid',
      rowLabel: 'Request',
      printedRowCount: 6,
      carriesUntil: '.released',
      columns: [
        defineText('agency', 'Agency', { suggests: 'agency' }),
        defineText('resources', 'Resources', { span: 1.5 }),
        defineTime('requested', 'Requested', { carriesOver: true }),
        defineTime('eta', 'ETA', { isPlanned: true, carriesOver: true }),
        defineTime('arrived', 'Arrived', { carriesOver: true }),
        defineTime('released', 'Released'),
      ],
    }),
  ],
};

export const termination: SectionDefinition = {
  id: 'termination',
  title: 'Termination',
  blocks: [
    [
      defineText('controlMethod', 'Control method', { span: 6 }),
      defineTime('releaseControlled', 'Release controlled'),
      defineText('cleanupContractor', 'Cleanup contractor'),
    ],
    [
      defineText('transferredTo', 'Site transferred to'),
      defineAnyOf('completed', 'Completed', CLOSING_STEPS, { span: 6 }),
      defineTime('commandTerminated', 'Command terminated'),
    ],
  ],
};
