import {
  buildChange,
  buildCheckChange,
  buildPngChange,
  buildStrokesChange,
  buildTimestamp,
  buildValuesChange,
  insertIncident,
  STROKE,
} from '../support/builders';
import { readEntry, REPOSITORY_FACTORIES } from '../support/repositories';

describe.each(REPOSITORY_FACTORIES)('%s: last edit time', (_name, openRepository) => {
  const firstEditAt = buildTimestamp('09:00');
  const changedAt = buildTimestamp('10:00');
  let repository;

  beforeEach(async () => {
    repository = await openRepository();
    await insertIncident(repository);
    await repository.saveChanges([buildStrokesChange([STROKE], { changedAt: firstEditAt })]);
  });

  /** Returns `updatedAt` of the incident, the period and the CW-F entry. */
  async function readLastEditTimes() {
    const { incident } = await repository.getIncident('fire');
    return [incident, incident.currentPeriod, await readEntry(repository)].map(
      row => row.updatedAt,
    );
  }

  it('advances for the entry, its period and its incident on an edit', async () => {
    await repository.saveChanges([buildValuesChange({ unit: 'E1' }, { changedAt })]);

    expect(await readLastEditTimes()).toEqual([changedAt, changedAt, changedAt]);
  });

  it('advances for the period and the incident on a task check', async () => {
    await repository.saveChanges([buildCheckChange(1, true, { changedAt })]);

    expect(await readLastEditTimes()).toEqual([changedAt, changedAt, firstEditAt]);
  });

  it.each([
    ['a worksheet is opened', buildChange({ kind: 'entryOpened', templateCode: 'PAR', changedAt })],
    ['a PNG path is stored', buildPngChange('sketch.png', { changedAt })],
    [
      'an older change is retried',
      buildValuesChange({ unit: 'E1' }, { changedAt: buildTimestamp('08:30') }),
    ],
  ])('is unchanged when %s', async (_description, change) => {
    await repository.saveChanges([change]);

    expect(await readLastEditTimes()).toEqual([firstEditAt, firstEditAt, firstEditAt]);
  });

  it('compares instants, not strings, across time zones', async () => {
    const pacificTime = '2027-01-09T07:00:00.001-08:00';

    await repository.saveChanges([buildValuesChange({ unit: 'E1' }, { changedAt: pacificTime })]);

    expect(await readLastEditTimes()).toEqual([pacificTime, pacificTime, pacificTime]);
  });
});
