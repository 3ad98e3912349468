import { createWriteQueue } from '../../../src/storage/writeQueue';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { buildFieldRecord, insertIncident } from './builders';

/** One record for each of `values`. */
export function buildValuesChange(values, { isDebounced = true, ...overrides } = {}) {
  const records = Object.entries(values).map(([id, value]) =>
    buildFieldRecord(id, value, overrides),
  );
  return { incidentId: 'fire', records, isDebounced };
}

export async function createQueueFixture() {
  const repository = createMemoryRepository();
  await insertIncident(repository);
  const saveChanges = jest.fn(changes =>
    repository.saveRecords(
      changes.flatMap(change => change.records),
      {},
    ),
  );
  const statuses = [];
  const writeQueue = createWriteQueue(saveChanges);
  writeQueue.subscribeToSaveStatus(() => statuses.push(writeQueue.getSaveStatus()));
  return { repository, writeQueue, saveChanges, statuses };
}
