import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { getInputText } from '../../../src/domain/fields/input';
import { getUsedRowNumbers } from '../../../src/domain/fields/tableRows';
import { findField } from '../../../src/domain/fields/templateFields';
import { getWorksheetValues } from '../../../src/domain/records/worksheetView';
import { parseCount } from '../../../src/domain/text/counts';
import { parseMinuteOfDay } from '../../../src/domain/time/timeOfDay';
import { openSqliteRepository } from '../../../src/storage/sqlite/sqliteRepository';
import { getWorksheetTemplate } from '../../../src/templates/catalog';
import { createDatabasePath } from '../support/databaseFiles';
import { readStoredData } from '../support/repositories';

/** Release 1.0.0 wrote the fixtures, which represent users' databases. Never regenerate them. */
export function copyFixture(fileName) {
  const databasePath = createDatabasePath();
  copyFileSync(join(__dirname, '../fixtures', fileName), databasePath);
  return databasePath;
}

export function readVersion1Cells(connection) {
  return connection.getAllAsync(
    `SELECT period_id AS periodId, template_code AS templateCode, field_id AS fieldId, text
     FROM field_values JOIN worksheet_entries ON worksheet_entries.id = entry_id`,
    [],
  );
}

/** Migrates the database and resolves with the records of its first incident. */
export async function migrateFirstIncident(connection) {
  const repository = await openSqliteRepository(connection);
  const [incident] = await repository.listIncidents();
  return { repository, incident, data: await readStoredData(repository, incident) };
}

/** A time or count that was stored as typed, such as "9.05", may be respelled. Nothing else may. */
function normalizeValue(field, value) {
  const text = value === true ? 'checked' : getInputText(field, value);
  const parseText = { time: parseMinuteOfDay, count: parseCount }[field.format];
  return parseText?.(text) ?? text;
}

/** The list of a period's only Mayday is expected in that Mayday's column. */
function getExpectedFieldId(cell, cells) {
  if (!/^mayday(Actions|Outcome)\.(?!evacuation)/.test(cell.fieldId)) {
    return cell.fieldId;
  }
  const rowIds = new Set(
    cells.flatMap(
      ({ periodId, fieldId }) =>
        (periodId === cell.periodId && fieldId.match(/^mayday\.\d+/)) || [],
    ),
  );
  return rowIds.size === 1 ? cell.fieldId.replace(/^\w+/, [...rowIds][0]) : cell.fieldId;
}

/** Returns the version 1 cells whose box shows something else after the migration. */
export function findChangedCells(cells, data) {
  return cells.filter(cell => {
    const field = findField(
      getWorksheetTemplate(cell.templateCode),
      getExpectedFieldId(cell, cells),
    );
    const value = getWorksheetValues(data, cell.periodId, cell.templateCode)[field.id];
    return normalizeValue(field, value) !== normalizeValue(field, cell.text ?? true);
  });
}

/** Returns each round's three totals and its result, keyed by round number. */
export function getRoundResults(data, periodId) {
  const values = getWorksheetValues(data, periodId, 'PAR');
  const columnIds = ['expectedTotal', 'countedTotal', 'unaccountedTotal', 'result'];
  return Object.fromEntries(
    getUsedRowNumbers('rounds', values).map(round => [
      round,
      columnIds.map(id => values[`rounds.${round}.${id}`] ?? ''),
    ]),
  );
}
