import moment from 'moment';
import { toTimestamp } from '../../src/domain/timestamp';
import type { Repository } from '../../src/storage/repository';
import { busCrash } from './busCrash';
import { flood } from './flood';
import { getSampleChanges } from './sampleChanges';
import type { SampleIncident } from './sampleIncident';
import { structureFire } from './structureFire';

async function storeSampleIncident(repository: Repository, sample: SampleIncident): Promise<void> {
  const { id, name, number } = sample;
  // Until 03:00 the samples count from yesterday, so that the 02:00 fire is not in the future.
  const startDate = moment().subtract({ days: sample.daysAgo, hours: 3 }).format('YYYY-MM-DD');
  const periodBound = moment(`${startDate} ${sample.startTime}`);

  for (const [periodIndex, samplePeriod] of sample.periods.entries()) {
    const start = toTimestamp(periodBound);
    const period = {
      id: `${id}-op-${periodIndex + 1}`,
      incidentId: id,
      start,
      end: toTimestamp(periodBound.add(sample.periodHours, 'hours')),
      completedBy: samplePeriod.completedBy,
    };
    if (periodIndex === 0) {
      await repository.createIncident({ id, name, number }, period, start);
    } else {
      await repository.addPeriod(period, start);
    }
    await repository.saveChanges(getSampleChanges(samplePeriod, period));
  }
}

/** Leaves a sample that is already stored as it is. */
export async function storeSampleIncidents(repository: Repository): Promise<void> {
  for (const sample of [busCrash, flood, structureFire]) {
    if (!(await repository.getIncident(sample.id))) {
      await storeSampleIncident(repository, sample);
    }
  }
}
