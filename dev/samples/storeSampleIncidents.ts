import moment from 'moment';
import { getCommandWorksheetCode } from '../../src/domain/board/kinds';
import type { Incident } from '../../src/domain/incident/incident';
import { createIncidentData, getAllRecords } from '../../src/domain/records/incidentData';
import {
  appendPeriod,
  buildIncident,
  getIncidentAlerts,
} from '../../src/domain/records/incidentHeader';
import { toTimestamp } from '../../src/domain/time/timestamp';
import type { Repository } from '../../src/storage/repository';
import { busCrash } from './busCrash';
import { sampleDepartment } from './department';
import { flood } from './flood';
import type { SampleIncident } from './sampleIncident';
import { addSampleRecords, resolveTime } from './sampleRecords';
import { structureFire } from './structureFire';

function buildSampleIncident(sample: SampleIncident): Incident {
  const { id, name, number, kind, workPeriodMinutes = null } = sample;
  // Until 03:00 the samples count from yesterday, so that the 02:00 fire is not in the future.
  const startDate = moment().subtract({ days: sample.daysAgo, hours: 3 }).format('YYYY-MM-DD');
  const periodBound = moment(`${startDate} ${sample.startTime}`);
  const [firstPeriod, ...laterPeriods] = sample.periods.map(({ completedBy }, periodIndex) => ({
    id: `${id}-op-${periodIndex + 1}`,
    start: toTimestamp(periodBound),
    end: toTimestamp(periodBound.add(sample.periodHours, 'hours')),
    completedBy,
  }));
  return laterPeriods.reduce(
    (incident, period) => appendPeriod(incident, period, period.start),
    buildIncident({ id, name, number, kind, workPeriodMinutes }, firstPeriod!, firstPeriod!.start),
  );
}

function storeSampleIncident(repository: Repository, sample: SampleIncident): Promise<void> {
  const incident = buildSampleIncident(sample);
  const data = incident.periods.reduce(
    (result, period, periodIndex) =>
      addSampleRecords(
        result,
        sample.periods[periodIndex]!,
        period,
        getCommandWorksheetCode(sample.kind),
      ),
    createIncidentData(incident.periods),
  );
  const updatedAt = resolveTime(sample.periods.at(-1)!.lastEditTime, incident.periods.at(-1)!);
  return repository.saveIncident(
    { ...incident, updatedAt, alerts: getIncidentAlerts(data) },
    getAllRecords(data),
  );
}

/** Leaves a sample or a department that is already stored as it is. */
export async function storeSampleIncidents(repository: Repository): Promise<void> {
  if (!(await repository.getSettings()).department) {
    await repository.saveSettings({ department: sampleDepartment });
  }
  const storedIds = (await repository.listIncidents()).map(incident => incident.id);
  for (const sample of [busCrash, flood, structureFire].filter(
    ({ id }) => !storedIds.includes(id),
  )) {
    await storeSampleIncident(repository, sample);
  }
}
