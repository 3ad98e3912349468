import {
  buildChange,
  buildCheckChange,
  buildNoteChange,
  buildTimestamp,
  insertIncident,
} from '../support/builders';
import { readRun, REPOSITORY_FACTORIES } from '../support/repositories';

describe.each(REPOSITORY_FACTORIES)('%s: checklists', (_name, openRepository) => {
  let repository;

  beforeEach(async () => {
    repository = await openRepository();
    await insertIncident(repository);
  });

  it('stores a check with its log entry', async () => {
    const change = buildCheckChange(1, true);

    await repository.saveChanges([change]);

    expect(await readRun(repository)).toEqual({
      officerName: null,
      homeAgency: null,
      updatedAt: change.changedAt,
      checks: { sizeUp: change.check },
      log: [change.logEntry],
    });
  });

  it('keeps both log entries when a task is unchecked', async () => {
    await repository.saveChanges([buildCheckChange(1, true), buildCheckChange(2, false)]);

    expect(await readRun(repository)).toMatchObject({
      checks: { sizeUp: { checked: false, checkedAt: null } },
      log: [{ action: 'checked' }, { action: 'unchecked' }],
    });
  });

  it('orders the log by sequence, not by time or write order', async () => {
    await repository.saveChanges([
      buildNoteChange(10, 'Second', { changedAt: buildTimestamp('13:00') }),
      buildNoteChange(9, 'First', { changedAt: buildTimestamp('14:00') }),
    ]);

    expect((await readRun(repository)).log.map(entry => entry.text)).toEqual(['First', 'Second']);
  });

  it('updates only the text of a note that is saved again', async () => {
    const firstKeystroke = buildNoteChange(1, 'C');
    await repository.saveChanges([firstKeystroke]);

    await repository.saveChanges([
      buildNoteChange(1, 'Command transferred', { changedAt: buildTimestamp('09:01') }),
    ]);

    expect((await readRun(repository)).log).toEqual([
      { ...firstKeystroke.logEntry, text: 'Command transferred' },
    ]);
  });

  it('adds no log entry when a batch is repeated', async () => {
    const changes = [buildCheckChange(1, true), buildCheckChange(2, false)];
    await repository.saveChanges(changes);

    await repository.saveChanges(changes);

    expect((await readRun(repository)).log).toHaveLength(2);
  });

  it("keeps the checks when the officer's name is set", async () => {
    const officer = { officerName: 'Иванов', homeAgency: 'County Fire' };
    await repository.saveChanges([buildCheckChange(1, true)]);

    await repository.saveChanges([buildChange({ kind: 'officer', role: 'IC', officer })]);

    expect(await readRun(repository)).toMatchObject({
      ...officer,
      checks: { sizeUp: { checked: true } },
    });
  });
});
