import {
  appendPeriod,
  buildIncident,
  removePeriod,
} from '../../../src/domain/records/incidentHeader';
import { createTime } from '../../support/clock';

export const STROKE = { id: 'stroke-1', color: 'red', width: 2, points: [[0.25, 0.5]] };
export const OTHER_STROKE = { id: 'stroke-2', color: 'blue', width: 4, points: [[0.75, 0.125]] };

function buildPeriod(id) {
  return { id, start: createTime('08:00'), end: createTime('20:00'), completedBy: null };
}

/** Stores and returns an incident with the periods `<incidentId>-op1` and `<incidentId>-op2`. */
export async function insertIncident(repository, incidentId = 'fire', name = 'Warehouse Fire') {
  const createdAt = createTime('08:00');
  const incident = appendPeriod(
    buildIncident(
      { id: incidentId, name, number: null },
      buildPeriod(`${incidentId}-op1`),
      createdAt,
    ),
    buildPeriod(`${incidentId}-op2`),
    createdAt,
  );
  await repository.saveIncident(incident);
  return incident;
}

export function buildDeletedIncident(incident) {
  return { id: incident.id, incident, deletedAt: createTime('10:00') };
}

/** Deletes the first period. */
export function buildDeletedPeriod(incident) {
  const [period] = incident.periods;
  const deletedAt = createTime('10:00');
  return {
    id: period.id,
    incident: removePeriod(incident, period.id, deletedAt),
    period,
    deletedAt,
  };
}

export function buildFieldRecord(id, value, overrides = {}) {
  const revision = {
    id: 'edit-1',
    parentId: null,
    sequence: 1,
    recordedAt: createTime('09:00'),
    values: { value: '' },
  };
  return {
    periodId: 'fire-op1',
    collection: 'CW-F/fields',
    id,
    sequence: 1,
    position: null,
    values: { value },
    revisions: [revision],
    ...overrides,
  };
}

export function buildStrokeRecord(stroke) {
  return buildFieldRecord(stroke.id, '', {
    collection: 'CW-F/strokes/sketch.drawing',
    values: { stroke },
  });
}
