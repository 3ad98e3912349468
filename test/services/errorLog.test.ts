import { createFakeFiles } from '../support/fakeServices';

/** Each call gives the module as it is at a launch. */
function loadErrorLogModule() {
  let errorLog;
  jest.isolateModules(() => {
    errorLog = require('../../src/services/errorLog');
  });
  return errorLog;
}

it('records the time, the operation and a known cause', () => {
  const { logError, getErrorLines } = loadErrorLogModule();

  logError('saveChanges', new Error('Error code 13: database or disk is full'));

  expect(getErrorLines()).toEqual([
    '2027-01-09T14:00:00.000-06:00 saveChanges | Error | database or disk is full',
  ]);
});

it('leaves out the user text in a message', () => {
  const { logError, getErrorLines } = loadErrorLogModule();

  logError('export', new Error('ENOSPC: cannot write quintero-house-fire_package.pdf'));

  expect(getErrorLines()).toEqual([expect.stringMatching(/ export \| Error \| ENOSPC$/)]);
});

it('keeps one line for an error that repeats', () => {
  const { logError, getErrorLines } = loadErrorLogModule();

  logError('saveChanges', new Error('disk I/O error'));
  logError('saveChanges', new Error('disk I/O error'));

  expect(getErrorLines()).toHaveLength(1);
});

it('keeps the last 100 lines', () => {
  const { logError, getErrorLines } = loadErrorLogModule();

  for (let index = 0; index < 150; index++) {
    logError(`operation${index}`, new Error());
  }

  expect([getErrorLines().length, getErrorLines()[0]]).toEqual([
    100,
    expect.stringContaining('operation50'),
  ]);
});

it('has the lines of the previous launch', async () => {
  const files = createFakeFiles();
  const [firstLaunch, secondLaunch] = [loadErrorLogModule(), loadErrorLogModule()];
  await firstLaunch.loadErrorLog(files);
  firstLaunch.logError('saveChanges', new Error('disk I/O error'));
  await jest.advanceTimersByTimeAsync(0);

  await secondLaunch.loadErrorLog(files);

  expect(secondLaunch.getErrorLines()).toEqual([expect.stringContaining('disk I/O error')]);
});
