import { getUpdatedAtClause } from './updatedAtClause';

/** `new_entry_id` is used only if the entry does not exist. */
const ENTRY_PARAMETERS = ['period_id', 'template_code', 'new_entry_id', 'changed_at'];

const TOUCH_PERIOD = `
  UPDATE operational_periods SET ${getUpdatedAtClause('NEW.changed_at')} WHERE id = NEW.period_id;

  UPDATE incidents SET ${getUpdatedAtClause('NEW.changed_at')}
  WHERE id = (SELECT incident_id FROM operational_periods WHERE id = NEW.period_id);`;

const TOUCH_ENTRY = `
  ${TOUCH_PERIOD}

  INSERT INTO worksheet_entries (id, period_id, template_code, status, updated_at)
  VALUES (NEW.new_entry_id, NEW.period_id, NEW.template_code, 'inProgress', NEW.changed_at)
  ON CONFLICT (period_id, template_code)
  DO UPDATE SET status = 'inProgress', ${getUpdatedAtClause('NEW.changed_at')};`;

const SAVE_FIELD_VALUE = `
  ${TOUCH_ENTRY}

  INSERT INTO field_values (entry_id, field_id, text, checked, updated_at)
  VALUES (
    (SELECT id FROM worksheet_entries
     WHERE period_id = NEW.period_id AND template_code = NEW.template_code),
    NEW.field_id, NEW.text, NEW.checked, NEW.changed_at
  )
  ON CONFLICT DO UPDATE SET text = NEW.text, checked = NEW.checked, updated_at = NEW.changed_at;`;

/**
 * SQLite has no stored procedures; their equivalent is a view with an INSTEAD OF trigger.
 * `INSERT INTO name VALUES (…)` runs `body` once per row, with that row as `NEW`.
 */
function defineProcedure(name: string, body: string, parameterNames: string[]): string {
  const columns = parameterNames.map(parameterName => `NULL AS ${parameterName}`);
  return `
    CREATE TEMP VIEW IF NOT EXISTS ${name} AS SELECT ${columns.join()};
    CREATE TEMP TRIGGER IF NOT EXISTS run_${name} INSTEAD OF INSERT ON ${name} BEGIN ${body} END;`;
}

/** Temporary objects belong to the connection, so they are not part of the stored format. */
export const PROCEDURES = [
  defineProcedure('touch_period', TOUCH_PERIOD, ['period_id', 'changed_at']),
  defineProcedure('touch_entry', TOUCH_ENTRY, ENTRY_PARAMETERS),
  defineProcedure('save_field_value', SAVE_FIELD_VALUE, [
    ...ENTRY_PARAMETERS,
    'field_id',
    'text',
    'checked',
  ]),
].join('');
