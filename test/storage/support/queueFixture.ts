import { createWriteQueue } from '../../../src/storage/writeQueue';
import { createMemoryRepository } from '../../fakes/memoryRepository';
import { insertIncident } from './builders';

export async function createQueueFixture() {
  const repository = createMemoryRepository();
  await insertIncident(repository);
  const saveChanges = jest.spyOn(repository, 'saveChanges');
  const statuses = [];
  const onCommit = jest.fn();
  const writeQueue = createWriteQueue(repository, {
    onStatusChange: status => statuses.push(status),
    onCommit,
  });
  return { repository, writeQueue, saveChanges, statuses, onCommit };
}
