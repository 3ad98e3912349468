import type { ChecklistChange } from '../../domain/change';
import { createId } from '../../domain/id';
import { getRow, type SqliteConnection } from './connection';
import { getUpdatedAtClause } from './lastEditWrites';

export async function writeChecklistChange(
  connection: SqliteConnection,
  change: ChecklistChange,
): Promise<void> {
  const { id: runId } = await getRow<{ id: string }>(
    connection,
    `INSERT INTO checklist_runs (id, period_id, role, updated_at) VALUES (?1, ?2, ?3, ?4)
     ON CONFLICT (period_id, role) DO UPDATE SET ${getUpdatedAtClause('?4')}
     RETURNING id`,
    [createId(), change.periodId, change.role, change.changedAt],
  );

  if (change.kind === 'officer') {
    await connection.runAsync(
      'UPDATE checklist_runs SET officer_name = ?, home_agency = ? WHERE id = ?',
      [change.officer.officerName, change.officer.homeAgency, runId],
    );
    return;
  }

  const { id, sequence, taskId, action, at, text } = change.logEntry;
  await connection.runAsync(
    `INSERT INTO activity_log_entries (id, run_id, sequence, task_id, action, at, text)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET text = excluded.text`,
    [id, runId, sequence, taskId, action, at, text],
  );
  const { check } = change;
  if (check) {
    await connection.runAsync(
      `INSERT OR REPLACE INTO task_checks (run_id, task_id, checked, checked_at, note)
       VALUES (?, ?, ?, ?, ?)`,
      [runId, check.taskId, Number(check.checked), check.checkedAt, check.note],
    );
  }
}
