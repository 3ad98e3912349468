import type { ActivityLogEntry, ChecklistRun } from '../../domain/checklist';
import type { ChecklistRole } from '../../domain/template';
import type { SqliteConnection } from './connection';
import type { Filter } from './incidentReads';
import { parseStoredJson } from './json';

interface RunRow extends Omit<ChecklistRun, 'checks' | 'log'> {
  periodId: string;
  role: ChecklistRole;
  checksJson: string;
  logJson: string;
}

export interface StoredChecklist {
  periodId: string;
  role: ChecklistRole;
  run: ChecklistRun;
}

export async function readChecklists(
  connection: SqliteConnection,
  filter: Filter,
): Promise<StoredChecklist[]> {
  const rows = await connection.getAllAsync<RunRow>(
    `SELECT period_id AS periodId, role, officer_name AS officerName, home_agency AS homeAgency,
       run.updated_at AS updatedAt,
       (SELECT json_group_object(task_id, json_object(
          'taskId', task_id, 'checked', json(iif(checked, 'true', 'false')),
          'checkedAt', checked_at, 'note', note))
        FROM task_checks WHERE run_id = run.id) AS checksJson,
       (SELECT json_group_array(json_object(
          'id', id, 'sequence', sequence, 'taskId', task_id, 'action', action, 'at', at,
          'text', text) ORDER BY sequence, rowid)
        FROM activity_log_entries WHERE run_id = run.id) AS logJson
     FROM checklist_runs AS run
     JOIN operational_periods AS period ON period.id = run.period_id
     WHERE ${filter.sql}`,
    filter.params,
  );
  return rows.map(({ periodId, role, checksJson, logJson, ...runColumns }) => ({
    periodId,
    role,
    run: {
      ...runColumns,
      checks: parseStoredJson<ChecklistRun['checks']>(checksJson, 'task_checks'),
      log: parseStoredJson<ActivityLogEntry[]>(logJson, 'activity_log_entries'),
    },
  }));
}
