import fc from 'fast-check';
import { ModeledApp } from './support/ModeledApp';
import { editDescription } from './support/randomEdits';

const failingSql = fc.constantFrom(
  null,
  /BEGIN/,
  /COMMIT/,
  /INTO records/,
  /INTO operational_periods/,
  /UPDATE incidents/,
);

/** `name` is a method of ModeledApp. */
function defineCommand(name, weight, argument = fc.constant(null)) {
  const arbitrary = fc.record({ name: fc.constant(name), periodSelector: fc.nat(11), argument });
  return { weight, arbitrary };
}

const command = fc.oneof(
  defineCommand('saveEdit', 24, editDescription),
  defineCommand('advanceTime', 4, fc.constantFrom(100, 500, 5000)),
  defineCommand('setFailingSql', 4, failingSql),
  defineCommand('openAllPeriods', 6),
  defineCommand('startNextPeriod', 3),
  defineCommand('switchPeriod', 2),
  defineCommand('deletePeriod', 2),
  defineCommand('enterBackground', 2),
  defineCommand('restart', 2),
  defineCommand('createIncident', 1),
  defineCommand('deleteIncident', 1),
  defineCommand('setClockBack', 1),
);

it('matches the model after each command of a random sequence, and after a restart', async () => {
  const commandSequence = fc.array(command, { maxLength: 80, size: 'max' });

  const property = fc.asyncProperty(commandSequence, async commands => {
    const app = new ModeledApp();
    await app.launch();
    for (const nextCommand of commands) {
      await app.runCommand(nextCommand);
      await app.checkInvariants();
    }
    await app.restart();
    await app.checkInvariants();
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
