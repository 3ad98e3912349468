import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { getChecklistTemplate, getWorksheetTemplate } from '../../../src/templates/catalog';
import { openLibsqlConnection } from '../../fakes/libsqlConnection';
import { getField } from '../../templates/getField';
import expected from '../fixtures/version1.json';
import { countRows, createDatabasePath } from '../support/databaseFiles';

const contents = expected.periodRecords.map(record => record.content);

/** version1.db stands for the databases on users' phones. Never regenerate it. */
function openFixtureCopy() {
  const databasePath = createDatabasePath();
  copyFileSync(join(__dirname, '../fixtures/version1.db'), databasePath);
  return openLibsqlConnection(databasePath);
}

async function readMigratedSchema(connection) {
  await openSqliteRepository(connection);
  return connection.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

it('has rows in each of the nine tables', async () => {
  const rowCounts = Object.values(await countRows(openFixtureCopy()));

  expect(rowCounts.map(rowCount => rowCount > 0)).toEqual(Array(9).fill(true));
});

it('is read back in full', async () => {
  const repository = await openSqliteRepository(openFixtureCopy());

  const incidentIds = expected.incidents.map(incident => incident.id);
  const periodIds = (await repository.listPeriodText(incidentIds)).map(record => record.period.id);
  expect({
    settings: await repository.getSettings(),
    incidents: await repository.listIncidents(),
    periodRecords: await Promise.all(periodIds.map(repository.getPeriodRecord)),
  }).toEqual(expected);
});

it('migrates to the schema of a new database', async () => {
  const expectedSchema = await readMigratedSchema(openLibsqlConnection());

  expect(await readMigratedSchema(openFixtureCopy())).toEqual(expectedSchema);
});

it('holds only field ids that the current worksheets define', () => {
  for (const [code, entry] of contents.flatMap(content => Object.entries(content.worksheets))) {
    const fieldIds = Object.keys({ ...entry.values, ...entry.drawings });

    expect(fieldIds.map(id => getField(getWorksheetTemplate(code), id).id)).toEqual(fieldIds);
  }
});

it('holds only task ids that the current checklists define', () => {
  for (const [role, run] of contents.flatMap(content => Object.entries(content.checklists))) {
    const taskIds = getChecklistTemplate(role).tasks.map(task => task.id);

    expect(taskIds).toEqual(expect.arrayContaining(Object.keys(run.checks)));
  }
});
