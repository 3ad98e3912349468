import {
  buildPeriod,
  buildTimestamp,
  buildValuesChange,
  insertIncident,
} from '../support/builders';
import { REPOSITORY_FACTORIES } from '../support/repositories';

describe.each(REPOSITORY_FACTORIES)('%s: incidents', (_name, openRepository) => {
  const renamedIncident = { id: 'fire', name: "O'Brien; DROP TABLE incidents", number: '27/001' };
  let repository;

  beforeEach(async () => {
    repository = await openRepository();
    await insertIncident(repository);
  });

  it('lists a new incident with its first period as the current one', async () => {
    const times = { createdAt: buildTimestamp('08:00'), updatedAt: buildTimestamp('08:00') };

    expect(await repository.listIncidents()).toEqual([
      {
        id: 'fire',
        name: 'Warehouse Fire',
        number: null,
        currentPeriodId: 'fire-op1',
        periodCount: 1,
        currentPeriod: { ...buildPeriod('fire-op1'), index: 1, ...times },
        ...times,
      },
    ]);
  });

  it('ignores a second create with the same incident id', async () => {
    const expectedRecord = await repository.getIncident('fire');

    const record = await repository.createIncident(
      renamedIncident,
      buildPeriod('duplicate'),
      buildTimestamp('09:00'),
    );

    expect(record).toEqual(expectedRecord);
  });

  it('updates the name, the number and the last edit time', async () => {
    await repository.updateIncident(renamedIncident, undefined, buildTimestamp('09:00'));

    const { incident } = await repository.getIncident('fire');
    expect(incident).toMatchObject({ ...renamedIncident, updatedAt: buildTimestamp('09:00') });
  });

  it('updates only the first period together with the incident', async () => {
    await repository.addPeriod(buildPeriod('fire-op2'), buildTimestamp('09:00'));
    const { start, end } = buildPeriod('fire-op1');

    const { periods } = await repository.updateIncident(
      renamedIncident,
      { start, end, completedBy: 'Battalion 2' },
      buildTimestamp('10:00'),
    );

    expect(periods.map(period => period.completedBy)).toEqual(['Battalion 2', null]);
  });

  it('rejects an update of an unknown incident', async () => {
    const incident = { ...renamedIncident, id: 'unknown' };

    const update = repository.updateIncident(incident, undefined, buildTimestamp('09:00'));

    await expect(update).rejects.toThrow('"unknown"');
  });

  it('deletes an incident with its periods and content', async () => {
    await repository.saveChanges([buildValuesChange({ address: '400 Elm St' })]);

    await repository.deleteIncident('fire');

    expect(await repository.getIncident('fire')).toBeNull();
    expect(await repository.getPeriodRecord('fire-op1')).toBeNull();
    expect(await repository.listPeriodText(['fire'])).toEqual([]);
  });

  it('keeps other incidents when a delete is repeated', async () => {
    const { incident } = await insertIncident(repository, 'flood');

    await repository.deleteIncident('fire');
    await repository.deleteIncident('fire');

    expect(await repository.listIncidents()).toEqual([incident]);
  });

  it('merges saved settings', async () => {
    await repository.saveSettings({ worksheetMode: 'form', isRollCallPreferred: true });

    await repository.saveSettings({ worksheetMode: 'fieldList' });

    expect(await repository.getSettings()).toEqual({
      worksheetMode: 'fieldList',
      isRollCallPreferred: true,
    });
  });
});
