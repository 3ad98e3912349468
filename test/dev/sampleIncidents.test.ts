import { storeSampleIncidents } from '../../dev/samples/storeSampleIncidents';
import { findField } from '../../src/domain/fields/fieldLookup';
import { getChecklistTemplate, getWorksheetTemplate } from '../../src/templates/catalog';
import { createMemoryRepository } from '../fakes/memoryRepository';

async function readSampleContents() {
  const repository = createMemoryRepository();
  await storeSampleIncidents(repository);
  const incidentIds = (await repository.listIncidents()).map(incident => incident.id);
  return (await repository.listPeriodText(incidentIds)).map(({ content }) => content);
}

it('uses only field ids that the worksheets have', async () => {
  const entries = (await readSampleContents()).flatMap(({ worksheets }) =>
    Object.entries(worksheets),
  );

  const unknownIds = entries.flatMap(([code, { values }]) =>
    Object.keys(values).filter(fieldId => !findField(getWorksheetTemplate(code), fieldId)),
  );

  expect(unknownIds).toEqual([]);
});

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
