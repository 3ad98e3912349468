import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { createMemoryRepository } from '../../fakes/memoryRepository';

/** The table for `describe.each` in the contract suite. */
export const REPOSITORY_FACTORIES = [
  ['SQLite repository', () => openSqliteRepository(openLibsqlConnection())],
  ['in-memory repository', async () => createMemoryRepository()],
];

export async function readEntry(repository, periodId = 'fire-op1') {
  return (await repository.getPeriodRecord(periodId)).content.worksheets['CW-F'];
}

export async function readRun(repository, periodId = 'fire-op1') {
  return (await repository.getPeriodRecord(periodId)).content.checklists.IC;
}
