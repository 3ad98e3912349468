import { getDeviceUtcOffset } from '../../src/domain/time/deviceZone';

const { DateTimeFormat } = Intl;

/** Changes the zone for Intl but not for Date, as on Hermes, until the end of the test. */
export function setSystemTimeZone(timeZone) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone, ...options }));
  // A call in another second expires the cached formatter.
  const nowMs = Date.now();
  jest.setSystemTime(0);
  getDeviceUtcOffset(0);
  jest.setSystemTime(nowMs);
}

afterEach(() => setSystemTimeZone(process.env.TZ));
