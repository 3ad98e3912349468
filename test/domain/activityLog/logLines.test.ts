import { getLogLines, isCorrection } from '../../../src/domain/activityLog/logLines';

const createCheck = (taskId = 'par') => ({ taskId, action: 'checked', text: '' });
const createUncheck = (taskId = 'par') => ({ taskId, action: 'unchecked', text: '' });
const createNote = text => ({ taskId: 'par', action: 'note', text });
const createFreeText = text => ({ taskId: null, action: 'note', text });

function buildLines(...entries) {
  return getLogLines(
    entries.map((entry, index) => ({
      ...entry,
      id: `entry-${index + 1}`,
      sequence: index + 1,
      at: '2027-01-09T08:00:00.000-08:00',
    })),
  );
}

function getKinds(...entries) {
  return buildLines(...entries).map(line => line.kind);
}

describe('checks', () => {
  it('classifies a second check of a checked task as a repeat', () => {
    expect(getKinds(createCheck(), createCheck())).toEqual(['check', 'repeat']);
  });

  it('classifies a check after an uncheck as a first check', () => {
    expect(getKinds(createCheck(), createUncheck(), createCheck())).toEqual([
      'check',
      'uncheck',
      'check',
    ]);
  });

  it('tracks each task separately', () => {
    expect(getKinds(createCheck('par'), createCheck('rehab'))).toEqual(['check', 'check']);
  });

  it('marks only the latest check as superseded by an uncheck', () => {
    const lines = buildLines(createCheck(), createCheck(), createUncheck());

    expect(lines.map(line => line.isSuperseded)).toEqual([false, true, false]);
  });

  it('treats an uncheck as a correction', () => {
    expect(buildLines(createCheck(), createUncheck()).map(isCorrection)).toEqual([false, true]);
  });
});

describe('notes', () => {
  it('keeps the original of an edited note, marked as superseded', () => {
    const lines = buildLines(createCheck(), createNote('Side B'), createNote('Side C'));

    expect(lines.slice(1)).toMatchObject([
      { kind: 'note', text: 'Side B', isSuperseded: true },
      { kind: 'noteEdit', text: 'Side C', isSuperseded: false },
    ]);
  });

  it('omits a first note that was typed and erased', () => {
    expect(getKinds(createCheck(), createNote(' \n'))).toEqual(['check']);
  });

  it('omits an edit that left the note unchanged', () => {
    expect(getKinds(createCheck(), createNote('Side B'), createNote('Side B '))).toEqual([
      'check',
      'note',
    ]);
  });

  it('records the erasure of an earlier note as a removal', () => {
    expect(getKinds(createCheck(), createNote('Side B'), createNote(''))).toEqual([
      'check',
      'note',
      'noteRemoval',
    ]);
  });

  it('classifies a note after a removal as new', () => {
    expect(
      getKinds(createCheck(), createNote('Side B'), createNote(''), createNote('Side C')).at(-1),
    ).toBe('note');
  });

  it('does not treat the note on a repeat as a correction of the earlier note', () => {
    const lines = buildLines(
      createCheck(),
      createNote('12 present'),
      createCheck(),
      createNote('16 present'),
    );

    expect(lines.some(line => isCorrection(line) || line.isSuperseded)).toBe(false);
  });
});

describe('free text', () => {
  it('trims an entry', () => {
    expect(buildLines(createFreeText(' Second alarm\n'))).toMatchObject([{ text: 'Second alarm' }]);
  });

  it('omits an entry that was typed and erased', () => {
    expect(buildLines(createFreeText(''))).toEqual([]);
  });

  it('keeps identical entries', () => {
    expect(getKinds(createFreeText('PAR'), createFreeText('PAR'))).toEqual([
      'freeText',
      'freeText',
    ]);
  });
});
