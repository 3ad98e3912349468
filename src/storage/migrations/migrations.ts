import type { Migration } from '../sqlite/openDatabase';
import { convertVersion1Data } from './version1Tables';

const VERSION_1 = `
  CREATE TABLE incidents (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    number TEXT,
    current_period_id TEXT NOT NULL UNIQUE
      REFERENCES operational_periods (id) DEFERRABLE INITIALLY DEFERRED,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE operational_periods (
    id TEXT PRIMARY KEY,
    incident_id TEXT NOT NULL REFERENCES incidents (id) ON DELETE CASCADE,
    period_index INTEGER NOT NULL,
    start_at TEXT NOT NULL,
    end_at TEXT NOT NULL,
    completed_by TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    UNIQUE (incident_id, period_index)
  ) STRICT;

  CREATE TABLE worksheet_entries (
    id TEXT PRIMARY KEY,
    period_id TEXT NOT NULL REFERENCES operational_periods (id) ON DELETE CASCADE,
    template_code TEXT NOT NULL,
    status TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    UNIQUE (period_id, template_code)
  ) STRICT;

  CREATE TABLE field_values (
    entry_id TEXT NOT NULL REFERENCES worksheet_entries (id) ON DELETE CASCADE,
    field_id TEXT NOT NULL,
    text TEXT,
    checked INTEGER,
    updated_at TEXT NOT NULL,
    PRIMARY KEY (entry_id, field_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE drawings (
    entry_id TEXT NOT NULL REFERENCES worksheet_entries (id) ON DELETE CASCADE,
    field_id TEXT NOT NULL,
    png_cache TEXT,
    updated_at TEXT NOT NULL,
    strokes TEXT NOT NULL,
    PRIMARY KEY (entry_id, field_id)
  ) STRICT;

  CREATE TABLE checklist_runs (
    id TEXT PRIMARY KEY,
    period_id TEXT NOT NULL REFERENCES operational_periods (id) ON DELETE CASCADE,
    role TEXT NOT NULL,
    officer_name TEXT,
    home_agency TEXT,
    updated_at TEXT NOT NULL,
    UNIQUE (period_id, role)
  ) STRICT;

  CREATE TABLE task_checks (
    run_id TEXT NOT NULL REFERENCES checklist_runs (id) ON DELETE CASCADE,
    task_id TEXT NOT NULL,
    checked INTEGER NOT NULL,
    checked_at TEXT,
    note TEXT,
    PRIMARY KEY (run_id, task_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE activity_log_entries (
    id TEXT PRIMARY KEY,
    run_id TEXT NOT NULL REFERENCES checklist_runs (id) ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    task_id TEXT,
    action TEXT NOT NULL,
    at TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT;

  CREATE INDEX activity_log_entries_by_run ON activity_log_entries (run_id, sequence);

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
`;

const VERSION_2 = `
  ALTER TABLE incidents RENAME TO version1_incidents;
  ALTER TABLE operational_periods RENAME TO version1_periods;

  CREATE TABLE incidents (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    number TEXT,
    kind TEXT,
    work_period_minutes INTEGER,
    closed_at TEXT,
    current_period_id TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    alerts TEXT NOT NULL,
    revisions TEXT NOT NULL
  ) STRICT;

  CREATE TABLE operational_periods (
    id TEXT PRIMARY KEY,
    incident_id TEXT NOT NULL REFERENCES incidents (id) ON DELETE CASCADE,
    period_index INTEGER NOT NULL,
    start_at TEXT NOT NULL,
    end_at TEXT NOT NULL,
    completed_by TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    revisions TEXT NOT NULL
  ) STRICT;

  CREATE INDEX operational_periods_by_incident ON operational_periods (incident_id);

  CREATE TABLE records (
    period_id TEXT NOT NULL REFERENCES operational_periods (id) ON DELETE CASCADE,
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    position INTEGER,
    record_values TEXT NOT NULL,
    revisions TEXT NOT NULL,
    PRIMARY KEY (period_id, collection, id)
  ) STRICT;
`;

/** The item at index N upgrades `user_version` N to N + 1. Never edit a released script. */
export const MIGRATIONS: readonly Migration[] = [
  { script: VERSION_1 },
  { script: VERSION_2, convertData: convertVersion1Data },
];
