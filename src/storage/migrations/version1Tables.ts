import { parseStoredJson, type SqliteConnection } from '../sqlite/connection';
import { writeIncident } from '../sqlite/incidents';
import { writeRecords } from '../sqlite/records';
import { convertIncident } from './convertIncident';
import type { Cell, Version1Drawing, Version1Incident, Version1Period } from './version1';

type PeriodContent = Pick<Version1Period, 'cells' | 'drawings' | 'officers' | 'logEntries'>;

/** The DELETE empties the two tables that refer to each other, so that both can be dropped. */
const DROP_TABLES = `
  DELETE FROM version1_incidents;
  DROP TABLE activity_log_entries;
  DROP TABLE task_checks;
  DROP TABLE checklist_runs;
  DROP TABLE drawings;
  DROP TABLE field_values;
  DROP TABLE worksheet_entries;
  DROP TABLE version1_periods;
  DROP TABLE version1_incidents;
`;

export async function readContent(
  connection: SqliteConnection,
  periodId: string,
): Promise<PeriodContent> {
  const readRows = <Row>(sql: string): Promise<Row[]> => connection.getAllAsync(sql, [periodId]);

  const cells = await readRows<Omit<Cell, 'value'> & { text: string | null }>(
    `SELECT template_code AS templateCode, field_id AS fieldId, text, cell.updated_at AS updatedAt
     FROM worksheet_entries AS entry JOIN field_values AS cell ON entry_id = entry.id
     WHERE period_id = ?`,
  );
  const drawings = await readRows<Omit<Version1Drawing, 'strokes'> & { strokes: string }>(
    `SELECT template_code AS templateCode, field_id AS fieldId, strokes, png_cache AS pngCache,
       drawings.updated_at AS updatedAt
     FROM worksheet_entries AS entry JOIN drawings ON entry_id = entry.id
     WHERE period_id = ?`,
  );
  return {
    cells: cells.map(({ text, ...cell }) => ({ ...cell, value: text ?? true })),
    drawings: drawings.map(row => ({ ...row, strokes: parseStoredJson(row.strokes, 'drawings') })),
    officers: await readRows(
      `SELECT role, officer_name AS officerName, home_agency AS homeAgency, updated_at AS updatedAt
       FROM checklist_runs WHERE period_id = ?`,
    ),
    logEntries: await readRows(
      `SELECT role, entry.id, task_id AS taskId, action, at, text
       FROM checklist_runs AS run JOIN activity_log_entries AS entry ON run_id = run.id
       WHERE period_id = ? ORDER BY role, sequence, entry.rowid`,
    ),
  };
}

export function readPeriodRows(
  connection: SqliteConnection,
  tableName: string,
  incidentId: string,
): Promise<Omit<Version1Period, keyof PeriodContent>[]> {
  return connection.getAllAsync(
    `SELECT id, period_index AS "index", start_at AS start, end_at AS "end",
       completed_by AS completedBy, created_at AS createdAt, updated_at AS updatedAt
     FROM ${tableName} WHERE incident_id = ? ORDER BY period_index`,
    [incidentId],
  );
}

/** `sourceSql` is the table's name, optionally with a WHERE clause. */
export function readIncidentRows(
  connection: SqliteConnection,
  sourceSql: string,
): Promise<Omit<Version1Incident, 'periods'>[]> {
  return connection.getAllAsync(
    `SELECT id, name, number, current_period_id AS currentPeriodId, created_at AS createdAt,
       updated_at AS updatedAt
     FROM ${sourceSql}`,
    [],
  );
}

/** Converts one incident at a time, so that memory use does not grow with the database. */
export async function convertVersion1Data(connection: SqliteConnection): Promise<void> {
  for (const row of await readIncidentRows(connection, 'version1_incidents')) {
    const periods: Version1Period[] = [];
    for (const period of await readPeriodRows(connection, 'version1_periods', row.id)) {
      periods.push({ ...period, ...(await readContent(connection, period.id)) });
    }
    const { incident, records } = convertIncident({ ...row, periods });
    await writeIncident(connection, incident);
    await writeRecords(connection, records);
  }
  await connection.execAsync(DROP_TABLES);
}
