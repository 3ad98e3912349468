import type { WorksheetChange } from '../../domain/change';
import { hasValue } from '../../domain/fields/fieldValue';
import { createId } from '../../domain/id';
import { memoize } from '../../domain/memoize';
import type { SqlValue, Statement } from './connection';
import { serializeStrokes } from './json';

/** Each row count has its own prepared statement, so this also bounds their number. */
const MAX_INSERT_ROW_COUNT = 50;

/** Parameter 1 is the period id, and parameter 2 the template code. */
const ENTRY_ID = '(SELECT id FROM worksheet_entries WHERE period_id = ?1 AND template_code = ?2)';

type ChangeOfKind<Kind> = Extract<WorksheetChange, { kind: Kind }>;

/** All rows share the first four parameters. Each bare `?` takes the next unused number. */
const getSaveValuesSql = memoize((rowCount: number): string => {
  const rows = Array<string>(rowCount).fill('(?1, ?2, ?3, ?4, ?, ?, ?)');
  return `INSERT INTO save_field_value
            (period_id, template_code, new_entry_id, changed_at, field_id, text, checked)
          VALUES ${rows.join()}`;
});

export function getWorksheetStatements(change: WorksheetChange): Statement[] {
  const { periodId, templateCode } = change;
  switch (change.kind) {
    case 'fieldValues':
      return getFieldValueStatements(change);
    case 'strokes':
      return getStrokeStatements(change);
    case 'sketchPng':
      return [
        {
          sql: `UPDATE drawings SET png_cache = ?4 WHERE entry_id = ${ENTRY_ID} AND field_id = ?3`,
          params: [periodId, templateCode, change.fieldId, change.pngCache],
        },
      ];
    case 'entryOpened':
      return [
        {
          sql: `INSERT INTO worksheet_entries (id, period_id, template_code, status, updated_at)
                VALUES (?, ?, ?, 'notStarted', ?) ON CONFLICT DO NOTHING`,
          params: [createId(), periodId, templateCode, change.changedAt],
        },
      ];
  }
}

function getFieldValueStatements(change: ChangeOfKind<'fieldValues'>): Statement[] {
  const { periodId, templateCode, values, changedAt } = change;
  const filledRows: SqlValue[][] = [];
  const clearedFieldIds: string[] = [];
  for (const fieldId of Object.keys(values)) {
    const value = values[fieldId];
    if (hasValue(value)) {
      filledRows.push(typeof value === 'string' ? [fieldId, value, null] : [fieldId, null, 1]);
    } else {
      clearedFieldIds.push(fieldId);
    }
  }

  const statements =
    clearedFieldIds.length > 0 ? getClearStatements(change, 'field_values', clearedFieldIds) : [];
  const sharedParams: SqlValue[] = [periodId, templateCode, createId(), changedAt];
  for (let offset = 0; offset < filledRows.length; offset += MAX_INSERT_ROW_COUNT) {
    const rows = filledRows.slice(offset, offset + MAX_INSERT_ROW_COUNT);
    statements.push({ sql: getSaveValuesSql(rows.length), params: sharedParams.concat(...rows) });
  }
  return statements;
}

function getStrokeStatements(change: ChangeOfKind<'strokes'>): Statement[] {
  const { periodId, templateCode, fieldId, strokes, changedAt } = change;
  if (strokes.length === 0) {
    return getClearStatements(change, 'drawings', [fieldId]);
  }
  return [
    getTouchStatement(change),
    {
      sql: `INSERT INTO drawings (entry_id, field_id, strokes, updated_at)
            VALUES (${ENTRY_ID}, ?3, ?4, ?5)
            ON CONFLICT DO UPDATE
            SET strokes = excluded.strokes, png_cache = NULL, updated_at = excluded.updated_at`,
      params: [periodId, templateCode, fieldId, serializeStrokes(strokes), changedAt],
    },
  ];
}

/** Deletes the fields' rows, and resets the status if the entry has no others. */
function getClearStatements(
  change: WorksheetChange,
  tableName: 'field_values' | 'drawings',
  fieldIds: string[],
): Statement[] {
  const { periodId, templateCode } = change;
  return [
    getTouchStatement(change),
    {
      sql: `DELETE FROM ${tableName}
            WHERE entry_id = ${ENTRY_ID} AND field_id IN (SELECT value FROM json_each(?3))`,
      params: [periodId, templateCode, JSON.stringify(fieldIds)],
    },
    {
      sql: `UPDATE worksheet_entries SET status = 'notStarted'
            WHERE period_id = ? AND template_code = ?
              AND NOT EXISTS (SELECT 1 FROM field_values WHERE entry_id = worksheet_entries.id)
              AND NOT EXISTS (SELECT 1 FROM drawings WHERE entry_id = worksheet_entries.id)`,
      params: [periodId, templateCode],
    },
  ];
}

function getTouchStatement({ periodId, templateCode, changedAt }: WorksheetChange): Statement {
  return {
    sql: `INSERT INTO touch_entry (period_id, template_code, new_entry_id, changed_at)
          VALUES (?, ?, ?, ?)`,
    params: [periodId, templateCode, createId(), changedAt],
  };
}
