import type { WorksheetChange } from '../../domain/change';
import { hasValue } from '../../domain/fields/fieldValue';
import { createId } from '../../domain/id';
import { getRow, type SqliteConnection } from './connection';
import { serializeStrokes } from './json';
import { getUpdatedAtClause } from './lastEditWrites';

/** Keeps a multi-row insert below SQLite's limit of 32,766 parameters. */
const MAX_INSERT_ROW_COUNT = 500;

type ChangeOfKind<Kind> = Extract<WorksheetChange, { kind: Kind }>;

export function writeWorksheetChange(
  connection: SqliteConnection,
  change: WorksheetChange,
): Promise<unknown> {
  switch (change.kind) {
    case 'fieldValues':
      return writeFieldValues(connection, change);
    case 'strokes':
      return writeStrokes(connection, change);
    case 'sketchPng':
      return connection.runAsync(
        `UPDATE drawings SET png_cache = ? WHERE field_id = ? AND entry_id =
           (SELECT id FROM worksheet_entries WHERE period_id = ? AND template_code = ?)`,
        [change.pngCache, change.fieldId, change.periodId, change.templateCode],
      );
    case 'entryOpened':
      return connection.runAsync(
        `INSERT INTO worksheet_entries (id, period_id, template_code, status, updated_at)
         VALUES (?, ?, ?, 'notStarted', ?) ON CONFLICT DO NOTHING`,
        [createId(), change.periodId, change.templateCode, change.changedAt],
      );
  }
}

async function writeFieldValues(
  connection: SqliteConnection,
  change: ChangeOfKind<'fieldValues'>,
): Promise<void> {
  const entryId = await upsertEditedEntry(connection, change);
  const fields = Object.entries(change.values);
  const filledFields = fields.filter(([, value]) => hasValue(value));
  const clearedFieldIds = fields.filter(([, value]) => !hasValue(value)).map(([id]) => id);

  for (let offset = 0; offset < filledFields.length; offset += MAX_INSERT_ROW_COUNT) {
    const rows = filledFields.slice(offset, offset + MAX_INSERT_ROW_COUNT).map(([id, value]) => {
      const [text, checked] = typeof value === 'string' ? [value, null] : [null, 1];
      return [entryId, id, text, checked, change.changedAt];
    });
    await connection.runAsync(
      `INSERT OR REPLACE INTO field_values (entry_id, field_id, text, checked, updated_at)
       VALUES ${rows.map(() => '(?, ?, ?, ?, ?)').join()}`,
      rows.flat(),
    );
  }
  if (clearedFieldIds.length > 0) {
    await connection.runAsync(
      'DELETE FROM field_values WHERE entry_id = ? AND field_id IN (SELECT value FROM json_each(?))',
      [entryId, JSON.stringify(clearedFieldIds)],
    );
  }
  if (filledFields.length === 0) {
    await resetStatusIfEmpty(connection, entryId);
  }
}

async function writeStrokes(
  connection: SqliteConnection,
  change: ChangeOfKind<'strokes'>,
): Promise<void> {
  const entryId = await upsertEditedEntry(connection, change);
  if (change.strokes.length > 0) {
    await connection.runAsync(
      `INSERT INTO drawings (entry_id, field_id, strokes, updated_at) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE
       SET strokes = excluded.strokes, png_cache = NULL, updated_at = excluded.updated_at`,
      [entryId, change.fieldId, serializeStrokes(change.strokes), change.changedAt],
    );
    return;
  }
  await connection.runAsync('DELETE FROM drawings WHERE entry_id = ? AND field_id = ?', [
    entryId,
    change.fieldId,
  ]);
  await resetStatusIfEmpty(connection, entryId);
}

/** Marks the entry `inProgress` and resolves with its id. */
async function upsertEditedEntry(
  connection: SqliteConnection,
  change: WorksheetChange,
): Promise<string> {
  const { id } = await getRow<{ id: string }>(
    connection,
    `INSERT INTO worksheet_entries (id, period_id, template_code, status, updated_at)
     VALUES (?1, ?2, ?3, 'inProgress', ?4)
     ON CONFLICT (period_id, template_code)
     DO UPDATE SET status = 'inProgress', ${getUpdatedAtClause('?4')}
     RETURNING id`,
    [createId(), change.periodId, change.templateCode, change.changedAt],
  );
  return id;
}

async function resetStatusIfEmpty(connection: SqliteConnection, entryId: string): Promise<void> {
  await connection.runAsync(
    `UPDATE worksheet_entries SET status = 'notStarted' WHERE id = ?1
       AND NOT EXISTS (SELECT 1 FROM field_values WHERE entry_id = ?1)
       AND NOT EXISTS (SELECT 1 FROM drawings WHERE entry_id = ?1)`,
    [entryId],
  );
}
