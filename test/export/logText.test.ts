import { buildLogText } from '../../src/export/logText';
import { getChecklistTemplate } from '../../src/templates/catalog';
import { createChecklistForm, INCIDENT } from './support/sampleForms';

const [task] = getChecklistTemplate('IC').tasks;
const taskId = task.id;

function getEntryLines(form) {
  return buildLogText(form)
    .split('\n')
    .filter(line => line.includes('|'));
}

function getColumn(form, columnIndex) {
  return getEntryLines(form).map(line => line.split(' | ')[columnIndex]);
}

it('starts with the incident, the period and who completed the log', () => {
  const [header] = buildLogText(createChecklistForm('IC', [])).split('\n\n');

  expect(header.split('\n')).toEqual([
    'ICS 214 activity log',
    'Incident: Warehouse Fire',
    'Incident number: 27-000412',
    'Operational period: OP 1, 2027-01-09 08:00 to 2027-01-09 20:00',
    'Position: Incident Commander',
    'Completed by: Battalion 2',
    'Home agency:',
  ]);
});

it('writes one line per entry in insertion order, also after the clock went back', () => {
  const form = createChecklistForm('IC', [
    { taskId, action: 'checked', at: '2027-01-10T00:05:00.000-06:00' },
    { taskId, action: 'unchecked', at: '2027-01-09T23:06:00.000-06:00' },
  ]);

  expect(getEntryLines(form)).toEqual([
    `2027-01-10 00:05 | IC | checked | ${task.text} | [Checked, later corrected]`,
    `2027-01-09 23:06 | IC | unchecked | ${task.text} | [Correction. Unchecked]`,
  ]);
});

it('writes a three-line note with a separator and Cyrillic as one five-column line', () => {
  const form = createChecklistForm('IC', [{ taskId, text: 'Side A | B\r\nИванов\nhas the roof' }]);

  expect(getEntryLines(form).map(line => line.split(' | '))).toEqual([
    ['2027-01-09 08:01', 'IC', 'note', task.text, 'Side A / B Иванов has the roof'],
  ]);
});

it('leaves the task column of a free-text entry empty', () => {
  const form = createChecklistForm('IC', [{ text: 'Command transferred' }]);

  expect(getEntryLines(form)).toEqual(['2027-01-09 08:01 | IC | note |  | Command transferred']);
});

it('says that a note was removed', () => {
  const form = createChecklistForm('IC', [{ taskId, text: 'Wrong task' }, { taskId }]);

  expect(getEntryLines(form)[1]).toBe(
    `2027-01-09 08:02 | IC | note | ${task.text} | [Correction. Note removed]`,
  );
});

it('replaces a column separator in the incident name', () => {
  const form = { ...createChecklistForm('IC', []), incident: { ...INCIDENT, name: 'Elm | 5th' } };

  expect(getEntryLines(form)).toEqual([]);
});

it('marks an edited note and the note that it corrects', () => {
  const form = createChecklistForm('IC', [
    { taskId, text: 'Side B' },
    { taskId, text: 'Side C' },
  ]);

  expect(getColumn(form, 4)).toEqual([
    '[Note, later corrected] Side B',
    '[Correction. Note edited] Side C',
  ]);
});

it('marks a task that is logged again', () => {
  const check = { taskId, action: 'checked' };

  expect(getColumn(createChecklistForm('IC', [check, check]), 4)).toEqual(['', '[Logged again]']);
});

it('gives each time its UTC offset when the log holds several', () => {
  const form = createChecklistForm('IC', [
    { text: 'Gas off', at: '2027-11-07T01:50:00.000-05:00' },
    { text: 'Power off', at: '2027-11-07T01:10:00.000-06:00' },
  ]);

  expect(getColumn(form, 0)).toEqual(['2027-11-07 01:50 UTC-05:00', '2027-11-07 01:10 UTC-06:00']);
});
