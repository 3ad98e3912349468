import { storeSampleIncidents } from '../../dev/samples/storeSampleIncidents';
import { readEnteredText } from '../../src/redux/records/loadThunks';
import { getChecklistTemplate } from '../../src/templates/catalog';
import { createMemoryRepository } from '../fakes/memoryRepository';
import { launchStore } from '../redux/support/storeFixture';

async function readSampleContents() {
  const repository = createMemoryRepository();
  await storeSampleIncidents(repository);
  const incidentIds = (await repository.listIncidents()).map(incident => incident.id);
  const store = await launchStore({ repository });
  return (await store.dispatch(readEnteredText(incidentIds))).map(({ content }) => content);
}

it('uses only task ids that the checklists have', async () => {
  const runs = (await readSampleContents()).flatMap(({ checklists }) => Object.entries(checklists));

  const unknownIds = runs.flatMap(([role, { checks }]) =>
    Object.keys(checks).filter(
      id => !getChecklistTemplate(role).tasks.some(task => task.id === id),
    ),
  );

  expect(unknownIds).toEqual([]);
});

it('stores each sample once when loaded twice', async () => {
  const repository = createMemoryRepository();

  await storeSampleIncidents(repository);
  await storeSampleIncidents(repository);

  expect(await repository.listIncidents()).toHaveLength(3);
});
