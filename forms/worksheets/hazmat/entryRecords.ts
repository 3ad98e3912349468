import {
  defineCheckbox,
  defineCount,
  defineFormula,
  defineOneOf,
  defineTable,
  defineText,
  defineTime,
  type SectionDefinition,
  type TextCell,
} from '../../schema';

function defineVitalSigns(idSuffix: string, headingGroup: string): TextCell[] {
  return Object.entries({ pulse: 'Pulse', pressure: 'BP', temperature: 'Temperature' }).map(
    ([id, heading]) =>
      defineText(id + idSuffix, `${heading} ${headingGroup.toLowerCase()}`, {
        heading,
        headingGroup,
      }),
  );
}

export const entryLog: SectionDefinition = {
  id: 'entryLog',
  title: 'Entry log',
  prompt:
    'The team sets allowed minutes after deducting air for exit, decon and reserve. ' +
    'Alerts work only while the app is open, and make no sound.',
  blocks: [
    defineTable({
      id: 'entryLog',
      rowLabel: 'Entrant',
      printedRowCount: 8,
      columns: [
        defineText('name', 'Name', { span: 3 }),
        defineOneOf('team', 'Team', { entry: 'Entry', backup: 'Backup' }),
        defineText('startPressure', 'Start psi'),
        defineTime('onAir', 'On air'),
        defineCount('allowedMinutes', 'Allowed minutes'),
        defineFormula(
          'turnBack',
          'Turn back',
          { kind: 'timeAfter', start: '.onAir', minutes: '.allowedMinutes' },
          { format: 'time' },
        ),
        defineTime('in', 'In'),
        defineTime('out', 'Out', { spanStart: '.in' }),
        defineTime('offAir', 'Off air', { spanStart: '.onAir' }),
        defineFormula('minutesOnAir', 'Minutes on air', {
          kind: 'minutesBetween',
          start: '.onAir',
          end: '.offAir',
        }),
      ],
    }),
  ],
};

export const airMonitoring: SectionDefinition = {
  id: 'airMonitoring',
  title: 'Air monitoring',
  blocks: [
    defineTable({
      id: 'airMonitoring',
      rowLabel: 'Reading',
      printedRowCount: 8,
      columns: [
        defineTime('time', 'Time'),
        defineText('location', 'Location', { span: 3 }),
        defineText('oxygen', 'O₂ %'),
        defineText('percentOfLel', '% of LEL'),
        defineText('carbonMonoxide', 'CO ppm'),
        defineText('hydrogenSulfide', 'H₂S ppm'),
        defineText('voc', 'VOC ppm'),
        defineText('other', 'Radiation/other (with unit)', { span: 2.5 }),
      ],
    }),
  ],
};

export const medicalMonitoring: SectionDefinition = {
  id: 'medicalMonitoring',
  title: 'Medical monitoring',
  blocks: [
    defineTable({
      id: 'medicalMonitoring',
      rowLabel: 'Responder',
      printedRowCount: 8,
      columns: [
        defineText('name', 'Name', { span: 3 }),
        ...defineVitalSigns('Before', 'Before entry'),
        ...defineVitalSigns('After', 'After entry'),
        defineCheckbox('cleared', 'Cleared'),
      ],
    }),
  ],
};
