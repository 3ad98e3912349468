import fc from 'fast-check';
import { editDescription } from './randomEdits';

export const INCIDENT_ID = 'fire';
export const STEP_COUNT = 400;

const STEPS_PER_PERIOD = 60;

/** The child process runs these steps, and the test replays them on the model. */
export function generateSteps(seed) {
  const samples = fc.sample(fc.tuple(editDescription, fc.boolean()), { seed, numRuns: STEP_COUNT });
  return samples.map(([description, awaitsFlush], stepIndex) => {
    if (stepIndex === 0) {
      return { type: 'createIncident' };
    }
    if (stepIndex % STEPS_PER_PERIOD === STEPS_PER_PERIOD / 2) {
      return { type: 'startNextPeriod' };
    }
    if (stepIndex % STEPS_PER_PERIOD === 0) {
      return { type: 'deleteFirstPeriod' };
    }
    return { type: 'edit', description, awaitsFlush };
  });
}
