import { applyChange } from '../../src/domain/applyChange';
import { isUserEdit, type Change } from '../../src/domain/change';
import type {
  Incident,
  IncidentRecord,
  OperationalPeriod,
  PeriodInput,
} from '../../src/domain/incident';
import { getLaterTimestamp } from '../../src/domain/lastEdit';
import type { PeriodRecord } from '../../src/domain/periodContent';
import type { Timestamp } from '../../src/domain/timestamp';
import type { IncidentFields, PeriodFields, PeriodKey } from '../../src/storage/repository';

/** The rows of the in-memory repository. Rows are replaced, never mutated. */
export class MemoryTables {
  private incidents = new Map<string, Incident>();
  private periodRecords = new Map<string, PeriodRecord>();

  listIncidentIds(): string[] {
    return [...this.incidents.keys()].sort();
  }

  findIncident(incidentId: string): IncidentRecord | null {
    return this.incidents.has(incidentId) ? this.getIncident(incidentId) : null;
  }

  getIncident(incidentId: string): IncidentRecord {
    const incident = getRequiredRow(this.incidents, incidentId);
    const periods = this.listPeriodRecords(incidentId).map(record => record.period);
    const currentPeriod = getRequiredRow(this.periodRecords, incident.currentPeriodId).period;
    return { incident: { ...incident, periodCount: periods.length, currentPeriod }, periods };
  }

  findPeriodRecord(periodId: string): PeriodRecord | null {
    return this.periodRecords.get(periodId) ?? null;
  }

  listPeriodRecords(incidentId: string): PeriodRecord[] {
    return [...this.periodRecords.values()].filter(
      record => record.period.incidentId === incidentId,
    );
  }

  createIncident(fields: IncidentFields, period: PeriodFields, changedAt: Timestamp): void {
    const { id, name, number } = fields;
    if (!this.incidents.has(id)) {
      const times = { createdAt: changedAt, updatedAt: changedAt };
      this.incidents.set(id, { id, name, number, currentPeriodId: period.id, ...times });
      this.addPeriod(period, changedAt);
    }
  }

  updateIncident(
    { id, name, number }: IncidentFields,
    firstPeriod: PeriodInput | undefined,
    changedAt: Timestamp,
  ): void {
    this.patchIncident(id, { name, number }, changedAt);
    const [firstRecord] = this.listPeriodRecords(id);
    if (firstPeriod && firstRecord) {
      this.updatePeriod({ ...firstRecord.period, ...firstPeriod }, changedAt);
    }
  }

  deleteIncident(incidentId: string): void {
    this.listPeriodRecords(incidentId).forEach(({ period }) =>
      this.periodRecords.delete(period.id),
    );
    this.incidents.delete(incidentId);
  }

  addPeriod({ id, incidentId, start, end, completedBy }: PeriodFields, changedAt: Timestamp): void {
    if (this.periodRecords.has(id)) {
      return;
    }
    this.patchIncident(incidentId, { currentPeriodId: id }, changedAt);
    const index = (this.listPeriodRecords(incidentId).at(-1)?.period.index ?? 0) + 1;
    const times = { createdAt: changedAt, updatedAt: changedAt };
    const period = { id, incidentId, index, start, end, completedBy, ...times };
    this.periodRecords.set(id, { period, content: { worksheets: {}, checklists: {} } });
  }

  updatePeriod({ id, start, end, completedBy }: PeriodFields, changedAt: Timestamp): void {
    this.patchPeriod(id, { start, end, completedBy }, changedAt);
  }

  deletePeriod({ id, incidentId }: PeriodKey, changedAt: Timestamp): void {
    const { incident, periods } = this.getIncident(incidentId);
    const latestOtherPeriod = periods.filter(period => period.id !== id).at(-1);
    if (!latestOtherPeriod) {
      throw new Error(`Period "${id}" is the only period of incident "${incidentId}"`);
    }
    if (this.periodRecords.delete(id)) {
      const patch =
        incident.currentPeriodId === id ? { currentPeriodId: latestOtherPeriod.id } : {};
      this.patchIncident(incidentId, patch, changedAt);
    }
  }

  setCurrentPeriod({ id, incidentId }: PeriodKey): void {
    getRequiredRow(this.periodRecords, id);
    this.patchIncident(incidentId, { currentPeriodId: id });
  }

  saveChanges(changes: Change[]): void {
    changes.forEach(change => getRequiredRow(this.periodRecords, change.periodId));
    for (const change of changes) {
      const { period, content } = getRequiredRow(this.periodRecords, change.periodId);
      this.periodRecords.set(period.id, { period, content: applyChange(content, change) });
      if (isUserEdit(change)) {
        this.patchPeriod(period.id, {}, change.changedAt);
      }
    }
  }

  private patchIncident(incidentId: string, patch: Partial<Incident>, changedAt?: Timestamp): void {
    const incident = getRequiredRow(this.incidents, incidentId);
    const updatedAt = getLaterTimestamp(incident.updatedAt, changedAt ?? incident.updatedAt);
    this.incidents.set(incidentId, { ...incident, ...patch, updatedAt });
  }

  private patchPeriod(id: string, patch: Partial<OperationalPeriod>, changedAt: Timestamp): void {
    const { period, content } = getRequiredRow(this.periodRecords, id);
    const updatedAt = getLaterTimestamp(period.updatedAt, changedAt);
    this.periodRecords.set(id, { period: { ...period, ...patch, updatedAt }, content });
    this.patchIncident(period.incidentId, {}, changedAt);
  }
}

function getRequiredRow<Row>(rows: Map<string, Row>, id: string): Row {
  const row = rows.get(id);
  if (!row) {
    throw new Error(`Unknown id "${id}"`);
  }
  return row;
}
