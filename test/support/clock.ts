/** Inside OP 1 of the incident fixture. */
export const TEST_START_MS = Date.parse('2027-01-09T14:00:00-06:00');

/** For a file that awaits a PDF build, which yields through timers. Call it in `beforeAll`. */
export function advanceTimersAutomatically() {
  jest.useFakeTimers({ now: TEST_START_MS, advanceTimers: 1 });
}

/** Returns the Timestamp of `HH:mm` on the day of TEST_START_MS. */
export function createTime(time) {
  return `2027-01-09T${time}:00.000-06:00`;
}
