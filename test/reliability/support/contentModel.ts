/**
 * A model of one period's content that shares no code with the app: a flat object with one key per
 * value, drawing, check, log entry and worksheet in progress.
 */
export function applyEditToModel(model, edit) {
  if (edit.kind === 'logEntry') {
    model[`${edit.role}/log/${edit.logEntry.id}`] = edit.logEntry;
    if (edit.check) {
      model[`${edit.role}/check/${edit.check.taskId}`] = edit.check;
    }
    return;
  }
  const fieldPrefix = `${edit.templateCode}/field/`;
  const values = edit.kind === 'strokes' ? { [edit.fieldId]: edit.strokes } : edit.values;
  for (const [fieldId, value] of Object.entries(values)) {
    setKey(model, fieldPrefix + fieldId, isBlank(value) ? undefined : JSON.stringify(value));
  }
  const hasField = Object.keys(model).some(key => key.startsWith(fieldPrefix));
  setKey(model, `${edit.templateCode}/status`, hasField ? 'inProgress' : undefined);
}

/** Converts the app's PeriodContent to the model's shape. */
export function convertToModel({ worksheets, checklists }) {
  const model = {};
  for (const [templateCode, { status, values, drawings }] of Object.entries(worksheets)) {
    const strokeEntries = Object.entries(drawings).map(([id, drawing]) => [id, drawing.strokes]);
    for (const [fieldId, value] of [...Object.entries(values), ...strokeEntries]) {
      model[`${templateCode}/field/${fieldId}`] = JSON.stringify(value);
    }
    setKey(model, `${templateCode}/status`, status === 'notStarted' ? undefined : status);
  }
  for (const [role, { checks, log }] of Object.entries(checklists)) {
    log.forEach(logEntry => setKey(model, `${role}/log/${logEntry.id}`, logEntry));
    Object.values(checks).forEach(check => setKey(model, `${role}/check/${check.taskId}`, check));
  }
  return model;
}

/** Resolves with one `{ index, isCurrent, model }` per stored period of the incident. */
export async function readStoredPeriods(repository, incidentId) {
  const record = await repository.getIncident(incidentId);
  return Promise.all(
    (record?.periods ?? []).map(async ({ id, index }) => ({
      index,
      isCurrent: id === record.incident.currentPeriodId,
      model: convertToModel((await repository.getPeriodRecord(id)).content),
    })),
  );
}

function isBlank(value) {
  return Array.isArray(value) ? value.length === 0 : value === false || /^\s*$/.test(value);
}

function setKey(model, key, value) {
  if (value === undefined) {
    delete model[key];
  } else {
    model[key] = value;
  }
}
