import { getDisplayText, getFieldWarning } from '../../../../src/domain/fields/displayText';
import { getTableRowFields } from '../../../../src/domain/fields/templateFields';
import { WORKSHEET_CODES } from '../../../../src/domain/formModel/template';
import {
  getColumnFields,
  getRowSummary,
  getTurnBackStatus,
} from '../../../../src/screens/worksheet/fieldList/rowSummary';
import { SUMMARY_FORMATS } from '../../../../src/screens/worksheet/fieldList/summaryFormats';
import { getTableColumns } from '../../../../src/screens/worksheet/fieldList/tableColumns';
import { getWorksheetTemplate } from '../../../../src/templates/catalog';

const toTimestamp = time => `2027-01-09T${time}:00.000-06:00`;
const period = { start: toTimestamp('08:00'), end: toTimestamp('20:00') };

function summarizeRow(templateCode, tableId, cells) {
  const template = getWorksheetTemplate(templateCode);
  const fields = getTableRowFields(template, tableId, 3);
  const values = Object.fromEntries(
    Object.entries(cells).map(([columnId, value]) => [`${tableId}.3.${columnId}`, value]),
  );
  return getRowSummary(templateCode, fields[0].row, fields, {
    values,
    period,
    getText: field => getDisplayText(template, field, values, period),
    getWarning: field => getFieldWarning(template, field, values, period),
  });
}

describe.each(WORKSHEET_CODES)('the summary formats of %s', templateCode => {
  const template = getWorksheetTemplate(templateCode);
  const formats = SUMMARY_FORMATS[templateCode];

  it('cover every table', () => {
    expect(Object.keys(formats).sort()).toEqual(template.tables.map(({ id }) => id).sort());
  });

  it('name only existing columns', () => {
    const unknownIds = Object.entries(formats).flatMap(([tableId, [title, detail, finishedId]]) =>
      [...`${title}${detail}`.matchAll(/\{(\w+)\}/g)]
        .map(([, columnId]) => columnId)
        .concat(finishedId ?? [])
        .filter(id => getColumnFields(getTableRowFields(template, tableId, 1), id).length === 0),
    );

    expect(unknownIds).toEqual([]);
  });
});

it('summarizes a patient by tag, category, destination, unit and time', () => {
  const cells = {
    tagNumber: '101',
    'category.red': true,
    unit: 'Medic 3',
    destination: 'County General',
    departed: toTimestamp('14:11'),
  };

  expect(summarizeRow('CW-M', 'transportLog', cells)).toMatchObject({
    tileText: '101',
    triageColorName: 'red',
    title: 'Red · County General',
    detail: 'Medic 3 · 14:11',
  });
});

it('omits the parts of blank columns', () => {
  expect(summarizeRow('CW-F', 'assignments', { unit: 'e4', crewCount: '4' })).toMatchObject({
    title: 'e4',
    detail: 'Crew 4',
  });
});

it('names a blank row as empty', () => {
  expect(summarizeRow('CW-F', 'assignments', {})).toMatchObject({
    title: 'Assignment 3',
    detail: 'Empty',
  });
});

it('shows a value outside the format when the row has no other', () => {
  expect(summarizeRow('CW-M', 'transportLog', { injury: 'Burns' }).detail).toBe('Burns');
});

describe('a hazmat entrant', () => {
  const cells = { name: 'Okafor', onAir: toTimestamp('14:10'), allowedMinutes: '20' };

  it('has a turn-back time while on air', () => {
    expect(summarizeRow('CW-H', 'entryLog', cells)).toMatchObject({
      detail: 'On air 14:10 · turn back 14:30',
      turnBackAt: toTimestamp('14:30'),
    });
  });

  it('has no turn-back time once out', () => {
    const summary = summarizeRow('CW-H', 'entryLog', { ...cells, out: toTimestamp('14:25') });

    expect([summary.detail, summary.turnBackAt]).toEqual(['On air 14:10 · out 14:25', undefined]);
  });

  it('has no turn-back time once off air', () => {
    const summary = summarizeRow('CW-H', 'entryLog', { ...cells, offAir: toTimestamp('14:31') });

    expect([summary.detail, summary.turnBackAt]).toEqual([
      'Off air 14:31 · 21 min on air',
      undefined,
    ]);
  });

  it.each([
    ['14:18', { label: '12 min left', tone: 'accent' }],
    ['14:28', { label: '2 min left', tone: 'warning' }],
    ['14:30', { label: 'Turn back', tone: 'danger' }],
    ['14:32', { label: '2 min over', tone: 'danger' }],
  ])('who must turn back at 14:30 has at %s the status %j', (time, expectedStatus) => {
    const nowMs = Date.parse(toTimestamp(time));

    expect(getTurnBackStatus(toTimestamp('14:30'), nowMs)).toEqual(expectedStatus);
  });
});

describe('the columns of the transport log', () => {
  const template = getWorksheetTemplate('CW-M');
  const table = template.tables.find(({ id }) => id === 'transportLog');
  const getColumnIds = width => getTableColumns(template, table, width).map(({ id }) => id);

  it('are all shown where they fit', () => {
    expect(getColumnIds(900).join(' ')).toBe('category age sex injury unit destination departed');
  });

  it('are those of the summary in a narrow table', () => {
    expect(getColumnIds(360)).toEqual(['category', 'unit', 'destination', 'departed']);
  });
});
