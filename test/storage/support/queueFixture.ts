import { createWriteQueue } from '../../../src/storage/writeQueue';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { insertIncident } from './builders';

export async function createQueueFixture() {
  const repository = createMemoryRepository();
  await insertIncident(repository);
  const saveChanges = jest.spyOn(repository, 'saveChanges');
  const statuses = [];
  const onCommit = jest.fn();
  const writeQueue = createWriteQueue(repository, onCommit);
  writeQueue.subscribeToSaveStatus(() => statuses.push(writeQueue.getSaveStatus()));
  return { repository, writeQueue, saveChanges, statuses, onCommit };
}
