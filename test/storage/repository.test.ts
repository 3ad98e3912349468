import { reviseIncident } from '../../src/domain/records/incidentHeader';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { openLibsqlConnection } from '../fakes/libsqlConnection';
import { createMemoryRepository } from '../fakes/memoryRepository';
import {
  buildDeletedIncident,
  buildDeletedPeriod,
  buildFieldRecord,
  buildStrokeRecord,
  insertIncident,
  STROKE,
} from './support/builders';
import { createTime } from '../support/clock';

const address = buildFieldRecord('sizeUp.address', '400 Elm St');
const stroke = buildStrokeRecord(STROKE);

describe.each([
  ['SQLite repository', () => openSqliteRepository(openLibsqlConnection())],
  ['in-memory repository', async () => createMemoryRepository()],
])('%s', (_name, createRepository) => {
  let repository, incident;

  beforeEach(async () => {
    repository = await createRepository();
    incident = await insertIncident(repository);
  });

  it('lists an incident with its periods and revisions', async () => {
    expect(await repository.listIncidents()).toEqual([incident]);
  });

  it('keeps the records of an incident that is saved again', async () => {
    await repository.saveRecords([address], {});

    await repository.saveIncident(reviseIncident(incident, { kind: 'fire' }, createTime('09:00')));

    expect(await repository.readRecords(['fire-op1', 'fire-op2'])).toEqual([address]);
  });

  it.each(['H₂S "≥" 10 %s %d\n🔥', "'); DROP TABLE records; --", '400\0 Elm', '\\u0041 \\', '0'])(
    'reads back the text %j',
    async text => {
      const record = buildFieldRecord('sizeUp.address', text, { position: 3 });

      await repository.saveRecords([record], {});

      expect(await repository.readRecords(['fire-op1', 'fire-op2'])).toEqual([record]);
    },
  );

  it('keeps the later of two versions in one call', async () => {
    await repository.saveRecords([buildFieldRecord(address.id, '4'), address], {});

    expect(await repository.readRecords(['fire-op1', 'fire-op2'])).toEqual([address]);
  });

  it('stores more records than one statement takes', async () => {
    const records = Array.from({ length: 2500 }, (_, index) =>
      buildFieldRecord(`field${index}`, 'x'),
    );

    await repository.saveRecords(records, {});

    expect(await repository.readRecords(['fire-op1', 'fire-op2'])).toHaveLength(2500);
  });

  it('reads strokes separately from the other records', async () => {
    await repository.saveRecords([address, stroke], {});

    const results = [
      await repository.readRecords(['fire-op1', 'fire-op2']),
      await repository.readStrokes('fire-op1'),
    ];

    expect(results).toEqual([[address], [stroke]]);
  });

  it('reads the values of the given periods only, without revisions', async () => {
    await insertIncident(repository, 'flood');
    await repository.saveRecords([address, { ...address, periodId: 'flood-op1' }], {});

    expect(await repository.readValues(['fire-op1'])).toEqual([{ ...address, revisions: [] }]);
  });

  it('stores a status whose time is earlier than the last one', async () => {
    const status = {
      updatedAt: createTime('07:00'),
      alerts: { openMaydayCount: 1, missingUnits: [] },
    };

    await repository.saveRecords([address], { fire: status });

    expect(await repository.listIncidents()).toMatchObject([status]);
  });

  it("replaces a deleted period's records with the moved ones", async () => {
    await repository.saveRecords([address, buildFieldRecord('sizeUp.channel', 'Tac 3')], {});
    const movedRecord = { ...address, periodId: 'fire-op2' };

    await repository.markDeleted(buildDeletedPeriod(incident), [movedRecord]);
    await repository.purgeDeletedItems(['fire-op1']);

    expect(await repository.readRecords(['fire-op1', 'fire-op2'])).toEqual([movedRecord]);
  });

  it('deletes one incident and no other', async () => {
    const flood = await insertIncident(repository, 'flood');

    await repository.markDeleted(buildDeletedIncident(incident));

    expect(await repository.listIncidents()).toEqual([flood]);
  });

  it.each([buildDeletedIncident, buildDeletedPeriod])('lists the item of %p', async buildItem => {
    await repository.markDeleted(buildItem(incident));

    expect(await repository.listDeletedItems()).toEqual([buildItem(incident)]);
  });

  it('does not purge an item that was restored', async () => {
    await repository.markDeleted(buildDeletedPeriod(incident));
    await repository.saveIncident(incident);

    await repository.purgeDeletedItems(['fire-op1']);

    expect(await repository.listIncidents()).toEqual([incident]);
  });

  it('merges saved settings', async () => {
    await repository.saveSettings({ worksheetMode: 'fieldList' });

    await repository.saveSettings({ isRollCallPreferred: true });

    expect(await repository.getSettings()).toEqual({
      worksheetMode: 'fieldList',
      isRollCallPreferred: true,
    });
  });
});
