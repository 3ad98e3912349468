import fc from 'fast-check';
import { correctTime } from '../../src/domain/records/corrections';
import { toDeviceTime } from '../../src/domain/time/deviceZone';
import { MS_PER_MINUTE } from '../../src/domain/time/duration';
import { getCurrentTimestamp, toTimestamp } from '../../src/domain/time/timestamp';
import { relieveOfficer } from '../../src/redux/checklists/thunks';
import { flushChanges } from '../../src/redux/records/editThunks';
import { createScene } from '../records/scene';
import { getEvents, getRunKey, logText, moveNamedUnit } from './timelineScene';

/** Each records one event, at the time of the device clock, whose text contains `tag`. */
const RECORDERS = {
  logEntry: (scene, tag) => logText(scene, tag, 'SOFR'),
  arrival: (scene, tag) => scene.addUnits({ [tag]: 4 }),
  move: (scene, tag) => moveNamedUnit(scene, 'E4', tag),
  transfer: (scene, tag) =>
    scene.dispatch(relieveOfficer(getRunKey(scene), { officerName: tag }, getCurrentTimestamp())),
  stampedTime: (scene, tag, rowNumber) =>
    scene.setValues('CW-F', {
      [`mayday.${rowNumber}.name`]: tag,
      [`mayday.${rowNumber}.received`]: getCurrentTimestamp(),
    }),
  typedTime: (scene, tag, rowNumber) =>
    scene.setValues('CW-M', {
      [`transportLog.${rowNumber}.tagNumber`]: tag,
      [`transportLog.${rowNumber}.departed`]: toDeviceTime(Date.now()).format('HHmm'),
    }),
};

const steps = fc.array(
  fc.record({
    recorderName: fc.constantFrom(...Object.keys(RECORDERS)),
    // A negative step is a clock that was set back.
    clockStepMinutes: fc.integer({ min: -20, max: 40 }),
    correctionMinutes: fc.constantFrom(0, 0, 0, -5, 1),
    interruption: fc.constantFrom(null, null, null, null, 'startNextPeriod', 'restart'),
  }),
  { minLength: 12, maxLength: 24 },
);

/** Returns the tag and the instant of the event that the step recorded. */
async function runStep(
  scene,
  { recorderName, clockStepMinutes, correctionMinutes, interruption },
  stepNumber,
) {
  const tag = `T${stepNumber}X`;
  jest.setSystemTime(Date.now() + clockStepMinutes * MS_PER_MINUTE);
  const epochMs = Date.now() + correctionMinutes * MS_PER_MINUTE;
  RECORDERS[recorderName](scene, tag, stepNumber);
  if (correctionMinutes !== 0) {
    const { timeTarget } = getEvents(scene).find(event => event.text.includes(tag));
    scene.saveEdit(edit => correctTime(edit, timeTarget, toTimestamp(toDeviceTime(epochMs))));
  }
  await scene.dispatch(flushChanges());
  await scene[interruption]?.();
  return { tag, epochMs };
}

const compareTags = (first, second) => first.tag.localeCompare(second.tag);

it.each([
  ['midnight', '2027-01-09T23:00:00.000-06:00'],
  ['the start of DST', '2027-03-14T01:00:00.000-06:00'],
  ['the end of DST', '2027-11-07T01:00:00.000-05:00'],
])('lists each event once, in time order, across %s and a clock set back', async (_name, start) => {
  await fc.assert(
    fc.asyncProperty(steps, async stepList => {
      jest.setSystemTime(Date.parse(start));
      const end = toTimestamp(toDeviceTime(Date.now()).add(12, 'hours'));
      const scene = await createScene({ start, end, completedBy: null });
      scene.typeValues('PAR', { 'units.1.unit': 'E4' });
      const expectedEvents = [];

      for (const [index, step] of stepList.entries()) {
        expectedEvents.push(await runStep(scene, step, index + 1));
      }

      const events = getEvents(scene).map(({ text, at }) => ({
        tag: /T\d+X/.exec(text)?.[0] ?? text,
        epochMs: Date.parse(at),
      }));
      const instants = events.map(event => event.epochMs);
      expect(instants).toEqual(instants.toSorted((first, second) => first - second));
      expect(events.sort(compareTags)).toEqual(expectedEvents.sort(compareTags));
    }),
    { seed: 15, numRuns: 25 },
  );
});
