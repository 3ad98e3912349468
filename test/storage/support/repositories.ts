import { createIncidentData } from '../../../src/domain/records/incidentData';
import { getPeriodContent } from '../../../src/domain/records/periodContent';

/** Reads the incident's committed records, strokes included, without a store. */
export async function readStoredData(repository, { periods }) {
  const strokes = await Promise.all(periods.map(period => repository.readStrokes(period.id)));
  return createIncidentData(periods, [
    ...(await repository.readRecords(periods.map(({ id }) => id))),
    ...strokes.flat(),
  ]);
}

export async function readStoredContent(repository, periodId) {
  const incidents = await repository.listIncidents();
  const incident = incidents.find(({ periods }) => periods.some(period => period.id === periodId));
  return getPeriodContent(await readStoredData(repository, incident), periodId);
}

export async function readEntry(repository, periodId = 'fire-op1') {
  return (await readStoredContent(repository, periodId)).worksheets['CW-F'];
}
