import { getUpdatedAtClause } from './updatedAtClause';

/**
 * SQLite has no stored procedures; their equivalent is a view with an INSTEAD OF trigger.
 * `INSERT INTO name VALUES (…)` runs `body` once per row, with that row as `NEW`.
 */
function defineProcedure(name: string, parameterNames: string[], body: string): string {
  const columns = parameterNames.map(parameterName => `NULL AS ${parameterName}`);
  return `
    CREATE TEMP VIEW IF NOT EXISTS ${name} AS SELECT ${columns.join()};
    CREATE TEMP TRIGGER IF NOT EXISTS run_${name} INSTEAD OF INSERT ON ${name} BEGIN ${body} END;`;
}

/** Advances `updated_at` of the period and of its incident. */
const TOUCH_PERIOD = defineProcedure(
  'touch_period',
  ['period_id', 'changed_at'],
  `UPDATE operational_periods SET ${getUpdatedAtClause('NEW.changed_at')} WHERE id = NEW.period_id;

   UPDATE incidents SET ${getUpdatedAtClause('NEW.changed_at')}
   WHERE id = (SELECT incident_id FROM operational_periods WHERE id = NEW.period_id);`,
);

/** Marks the entry `inProgress`. `new_entry_id` is used only if the entry does not exist. */
const TOUCH_ENTRY = defineProcedure(
  'touch_entry',
  ['period_id', 'template_code', 'new_entry_id', 'changed_at'],
  `INSERT INTO worksheet_entries (id, period_id, template_code, status, updated_at)
   VALUES (NEW.new_entry_id, NEW.period_id, NEW.template_code, 'inProgress', NEW.changed_at)
   ON CONFLICT (period_id, template_code)
   DO UPDATE SET status = 'inProgress', ${getUpdatedAtClause('NEW.changed_at')};

   INSERT INTO touch_period VALUES (NEW.period_id, NEW.changed_at);`,
);

const SAVE_FIELD_VALUE = defineProcedure(
  'save_field_value',
  ['period_id', 'template_code', 'new_entry_id', 'changed_at', 'field_id', 'text', 'checked'],
  `INSERT INTO touch_entry
   VALUES (NEW.period_id, NEW.template_code, NEW.new_entry_id, NEW.changed_at);

   INSERT INTO field_values (entry_id, field_id, text, checked, updated_at)
   SELECT id, NEW.field_id, NEW.text, NEW.checked, NEW.changed_at FROM worksheet_entries
   WHERE period_id = NEW.period_id AND template_code = NEW.template_code
   ON CONFLICT DO UPDATE SET text = NEW.text, checked = NEW.checked, updated_at = NEW.changed_at;`,
);

/** Temporary objects belong to the connection, so they are not part of the stored format. */
export const PROCEDURES = TOUCH_PERIOD + TOUCH_ENTRY + SAVE_FIELD_VALUE;
