export const STROKE = { id: 'stroke-1', color: 'red', width: 2, points: [[0.25, 0.5]] };
export const OTHER_STROKE = { id: 'stroke-2', color: 'blue', width: 4, points: [[0.75, 0.125]] };

export function buildTimestamp(time) {
  return `2027-01-09T${time}:00.000-06:00`;
}

export function buildPeriod(id, incidentId = 'fire') {
  const range = { start: buildTimestamp('08:00'), end: buildTimestamp('20:00') };
  return { id, incidentId, ...range, completedBy: null };
}

/** Creates the incident at 08:00 with one period, `<incidentId>-op1`. */
export function insertIncident(repository, incidentId = 'fire', name = 'Warehouse Fire') {
  return repository.createIncident(
    { id: incidentId, name, number: null },
    buildPeriod(`${incidentId}-op1`, incidentId),
    buildTimestamp('08:00'),
  );
}

export function buildChange(edit) {
  return { periodId: 'fire-op1', changedAt: buildTimestamp('09:00'), ...edit };
}

export function buildValuesChange(values, overrides = {}) {
  return buildChange({ kind: 'fieldValues', templateCode: 'CW-F', values, ...overrides });
}

export function buildStrokesChange(strokes, overrides = {}) {
  const drawing = { templateCode: 'CW-F', fieldId: 'sketch' };
  return buildChange({ kind: 'strokes', ...drawing, strokes, ...overrides });
}

export function buildPngChange(pngCache, overrides = {}) {
  const drawing = { templateCode: 'CW-F', fieldId: 'sketch' };
  return buildChange({ kind: 'sketchPng', ...drawing, pngCache, ...overrides });
}

export function buildCheckChange(sequence, checked, overrides = {}) {
  const at = overrides.changedAt ?? buildTimestamp('09:00');
  const action = checked ? 'checked' : 'unchecked';
  const logEntry = { id: `log-${sequence}`, sequence, taskId: 'sizeUp', action, at, text: '' };
  const check = { taskId: 'sizeUp', checked, checkedAt: checked ? at : null, note: null };
  return buildChange({ kind: 'logEntry', role: 'IC', logEntry, check, ...overrides });
}

export function buildNoteChange(sequence, text, overrides = {}) {
  const at = overrides.changedAt ?? buildTimestamp('09:00');
  const logEntry = { id: `log-${sequence}`, sequence, taskId: null, action: 'note', at, text };
  return buildChange({ kind: 'logEntry', role: 'IC', logEntry, ...overrides });
}
