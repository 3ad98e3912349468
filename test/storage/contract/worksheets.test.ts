import {
  buildChange,
  buildPngChange,
  buildStrokesChange,
  buildValuesChange,
  insertIncident,
  OTHER_STROKE,
  STROKE,
} from '../support/builders';
import { readEntry, REPOSITORY_FACTORIES } from '../support/repositories';

describe.each(REPOSITORY_FACTORIES)('%s: worksheets', (_name, openRepository) => {
  const openedChange = buildChange({ kind: 'entryOpened', templateCode: 'CW-F' });
  let repository;

  beforeEach(async () => {
    repository = await openRepository();
    await insertIncident(repository);
  });

  it('returns text and check boxes exactly as entered', async () => {
    const values = { count: '0', flag: 'true', json: '{"a":1}', notes: ' H₂S 🔥\n"\\', roof: true };

    await repository.saveChanges([buildValuesChange(values)]);

    expect((await readEntry(repository)).values).toEqual(values);
  });

  it.each([[''], [' \n\t\u00a0'], [false]])('removes a value that is set to %j', async value => {
    await repository.saveChanges([buildValuesChange({ address: '400 Elm St', unit: 'E1' })]);

    await repository.saveChanges([buildValuesChange({ unit: value })]);

    expect((await readEntry(repository)).values).toEqual({ address: '400 Elm St' });
  });

  it('stores a change of 7,000 fields', async () => {
    const fields = Array.from({ length: 7000 }, (_, index) => [`rows.${index}.unit`, `E${index}`]);

    await repository.saveChanges([buildValuesChange(Object.fromEntries(fields))]);

    expect((await readEntry(repository)).values).toEqual(Object.fromEntries(fields));
  });

  const typeText = buildValuesChange({ address: '400 Elm St' });
  const clearText = buildValuesChange({ address: '' });
  const drawStroke = buildStrokesChange([STROKE]);
  const clearStrokes = buildStrokesChange([]);

  it.each([
    ['notStarted', 'it is opened', [openedChange]],
    ['notStarted', 'only whitespace is typed', [buildValuesChange({ address: '  ' })]],
    ['inProgress', 'text is typed', [typeText]],
    ['inProgress', 'a stroke is drawn', [drawStroke]],
    ['inProgress', 'a filled entry is opened again', [typeText, openedChange]],
    ['inProgress', 'only its text is cleared', [typeText, drawStroke, clearText]],
    ['inProgress', 'only its strokes are cleared', [typeText, drawStroke, clearStrokes]],
    ['notStarted', 'everything is cleared', [typeText, drawStroke, clearText, clearStrokes]],
  ])('gives an entry the status %s after %s', async (expectedStatus, _description, changes) => {
    await repository.saveChanges(changes);

    expect((await readEntry(repository)).status).toBe(expectedStatus);
  });

  it('stores strokes with their PNG path', async () => {
    await repository.saveChanges([drawStroke, buildPngChange('sketch.png')]);

    expect((await readEntry(repository)).drawings).toEqual({
      sketch: { strokes: [STROKE], pngCache: 'sketch.png' },
    });
  });

  it('clears the PNG path when the strokes change', async () => {
    await repository.saveChanges([drawStroke, buildPngChange('sketch.png')]);

    await repository.saveChanges([buildStrokesChange([STROKE, OTHER_STROKE])]);

    expect((await readEntry(repository)).drawings).toEqual({
      sketch: { strokes: [STROKE, OTHER_STROKE], pngCache: null },
    });
  });

  it('ignores the PNG path of a drawing without strokes', async () => {
    await repository.saveChanges([drawStroke, clearStrokes, buildPngChange('sketch.png')]);

    expect((await readEntry(repository)).drawings).toEqual({});
  });

  it('stores none of a batch that holds a change to an unknown period', async () => {
    const orphanChange = buildValuesChange({ unit: 'E1' }, { periodId: 'unknown' });

    await expect(repository.saveChanges([typeText, orphanChange])).rejects.toBeDefined();

    expect(await readEntry(repository)).toBeUndefined();
  });

  it('runs a read after the writes that were started before it', async () => {
    const write = repository.saveChanges([typeText]);

    const [entry] = await Promise.all([readEntry(repository), write]);

    expect(entry.values).toEqual(typeText.values);
  });
});
