import type { ChecklistChange } from '../../domain/change';
import { createId } from '../../domain/id';
import type { Statement } from './connection';
import { getTouchPeriodStatement } from './lastEditWrites';
import { getUpdatedAtClause } from './updatedAtClause';

/** Parameter 1 is the period id, and parameter 2 the role. */
const RUN_ID = '(SELECT id FROM checklist_runs WHERE period_id = ?1 AND role = ?2)';

export function getChecklistStatements(change: ChecklistChange): Statement[] {
  const { periodId, role, changedAt } = change;
  return [
    {
      sql: `INSERT INTO checklist_runs (id, period_id, role, updated_at) VALUES (?1, ?2, ?3, ?4)
            ON CONFLICT (period_id, role) DO UPDATE SET ${getUpdatedAtClause('?4')}`,
      params: [createId(), periodId, role, changedAt],
    },
    ...getContentStatements(change),
    getTouchPeriodStatement(periodId, changedAt),
  ];
}

function getContentStatements(change: ChecklistChange): Statement[] {
  const { periodId, role } = change;
  if (change.kind === 'officer') {
    return [
      {
        sql: `UPDATE checklist_runs SET officer_name = ?3, home_agency = ?4 WHERE id = ${RUN_ID}`,
        params: [periodId, role, change.officer.officerName, change.officer.homeAgency],
      },
    ];
  }

  const { check } = change;
  const { id, sequence, taskId, action, at, text } = change.logEntry;
  const statements: Statement[] = [
    {
      sql: `INSERT INTO activity_log_entries (run_id, id, sequence, task_id, action, at, text)
            VALUES (${RUN_ID}, ?3, ?4, ?5, ?6, ?7, ?8)
            ON CONFLICT (id) DO UPDATE SET text = excluded.text`,
      params: [periodId, role, id, sequence, taskId, action, at, text],
    },
  ];
  if (check) {
    statements.push({
      sql: `INSERT OR REPLACE INTO task_checks (run_id, task_id, checked, checked_at, note)
            VALUES (${RUN_ID}, ?3, ?4, ?5, ?6)`,
      params: [periodId, role, check.taskId, Number(check.checked), check.checkedAt, check.note],
    });
  }
  return statements;
}
