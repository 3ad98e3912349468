import type { WorksheetCode } from '../../domain/template';
import type { WorksheetEntry } from '../../domain/worksheet';
import type { SqliteConnection } from './connection';
import type { Filter } from './incidentReads';
import { parseStoredJson } from './json';

interface EntryRow extends Pick<WorksheetEntry, 'status' | 'updatedAt'> {
  id: string;
  periodId: string;
  templateCode: WorksheetCode;
  valuesJson: string;
}

interface DrawingRow {
  entryId: string;
  fieldId: string;
  pngCache: string | null;
  strokesJson: string;
}

export interface StoredWorksheet {
  periodId: string;
  templateCode: WorksheetCode;
  entry: WorksheetEntry;
}

export function readDrawingRows(
  connection: SqliteConnection,
  periodId: string,
): Promise<DrawingRow[]> {
  return connection.getAllAsync(
    `SELECT entry_id AS entryId, field_id AS fieldId, png_cache AS pngCache, strokes AS strokesJson
     FROM drawings WHERE entry_id IN (SELECT id FROM worksheet_entries WHERE period_id = ?)`,
    [periodId],
  );
}

/** SQLite aggregates each entry's values as JSON, so one row per entry crosses into JavaScript. */
export async function readWorksheets(
  connection: SqliteConnection,
  filter: Filter,
  drawingRows: DrawingRow[] = [],
): Promise<StoredWorksheet[]> {
  const rows = await connection.getAllAsync<EntryRow>(
    `SELECT entry.id, period_id AS periodId, template_code AS templateCode, status,
       entry.updated_at AS updatedAt,
       (SELECT json_group_object(field_id, iif(checked, json('true'), text))
        FROM field_values WHERE entry_id = entry.id) AS valuesJson
     FROM worksheet_entries AS entry
     JOIN operational_periods AS period ON period.id = entry.period_id
     WHERE ${filter.sql}`,
    filter.params,
  );
  return rows.map(({ id, periodId, templateCode, status, updatedAt, valuesJson }) => ({
    periodId,
    templateCode,
    entry: {
      status,
      updatedAt,
      values: parseStoredJson(valuesJson, 'field_values'),
      drawings: toDrawings(drawingRows.filter(row => row.entryId === id)),
    },
  }));
}

function toDrawings(rows: DrawingRow[]): WorksheetEntry['drawings'] {
  return Object.fromEntries(
    rows.map(({ fieldId, pngCache, strokesJson }) => [
      fieldId,
      { strokes: parseStoredJson(strokesJson, 'drawings.strokes'), pngCache },
    ]),
  );
}
