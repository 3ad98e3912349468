import { buildPeriod, buildTimestamp, insertIncident } from '../support/builders';
import { REPOSITORY_FACTORIES } from '../support/repositories';

describe.each(REPOSITORY_FACTORIES)('%s: periods', (_name, openRepository) => {
  const changedAt = buildTimestamp('10:00');
  let repository;

  beforeEach(async () => {
    repository = await openRepository();
    await insertIncident(repository);
    await repository.addPeriod(buildPeriod('fire-op2'), buildTimestamp('09:00'));
    await repository.addPeriod(buildPeriod('fire-op3'), buildTimestamp('09:00'));
  });

  it('makes an added period current', async () => {
    const { incident } = await repository.addPeriod(buildPeriod('fire-op4'), changedAt);

    expect(incident).toMatchObject({
      currentPeriodId: 'fire-op4',
      periodCount: 4,
      updatedAt: changedAt,
    });
  });

  it('numbers an added period after the latest remaining one, whichever is current', async () => {
    await repository.setCurrentPeriod(buildPeriod('fire-op1'));
    await repository.deletePeriod(buildPeriod('fire-op2'), changedAt);

    const { periods } = await repository.addPeriod(buildPeriod('fire-op4'), changedAt);

    expect(periods.map(period => period.index)).toEqual([1, 3, 4]);
  });

  it('ignores a second add with the same period id', async () => {
    const expectedRecord = await repository.getIncident('fire');

    expect(await repository.addPeriod(buildPeriod('fire-op2'), changedAt)).toEqual(expectedRecord);
  });

  it('rejects a period of an unknown incident', async () => {
    const addition = repository.addPeriod(buildPeriod('orphan', 'unknown'), changedAt);

    await expect(addition).rejects.toBeDefined();
    expect(await repository.getPeriod('orphan')).toBeNull();
  });

  it('updates a period and keeps the UTC offset of its bounds', async () => {
    const start = '2027-01-09T06:30:00.000+05:30';
    const period = { ...buildPeriod('fire-op2'), start, completedBy: 'Peña' };

    await repository.updatePeriod(period, changedAt);

    expect(await repository.getPeriod('fire-op2')).toMatchObject({
      ...period,
      updatedAt: changedAt,
    });
  });

  it('switches the current period without changing the last edit time', async () => {
    const { incident } = await repository.setCurrentPeriod(buildPeriod('fire-op1'));

    expect(incident).toMatchObject({
      currentPeriod: { id: 'fire-op1' },
      updatedAt: buildTimestamp('09:00'),
    });
  });

  it('rejects a switch to an unknown period', async () => {
    await expect(repository.setCurrentPeriod(buildPeriod('unknown'))).rejects.toThrow(/^Unknown/);

    expect((await repository.getIncident('fire')).incident.currentPeriodId).toBe('fire-op3');
  });

  it('makes the latest remaining period current when the current one is deleted', async () => {
    await repository.setCurrentPeriod(buildPeriod('fire-op1'));

    const { incident } = await repository.deletePeriod(buildPeriod('fire-op1'), changedAt);

    expect(incident).toMatchObject({ currentPeriodId: 'fire-op3', updatedAt: changedAt });
  });

  it('keeps the current period when another one is deleted', async () => {
    await repository.setCurrentPeriod(buildPeriod('fire-op1'));

    const { incident } = await repository.deletePeriod(buildPeriod('fire-op3'), changedAt);

    expect(incident.currentPeriodId).toBe('fire-op1');
  });

  it("rejects a delete of an incident's only period", async () => {
    await insertIncident(repository, 'flood');

    const deletion = repository.deletePeriod(buildPeriod('flood-op1', 'flood'), changedAt);

    await expect(deletion).rejects.toThrow('only period');
  });
});
