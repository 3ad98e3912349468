import { MINUTES_PER_DAY } from './duration';

const TIME_PATTERN =
  /^(\d{1,2})(?: ?[:.,;h]? ?(\d{2}))? ?(?:([ap])\.? ?(?:m\.?)?|h|hrs?\.?|hours)?$/;

/** Returns minutes since midnight, or null when `text` is not a time. A bare `14` is not. */
export function parseMinuteOfDay(text: string): number | null {
  const [, hourText, minuteText, meridiem] =
    TIME_PATTERN.exec(text.normalize('NFKC').trim().toLowerCase()) ?? [];
  if (!minuteText && !meridiem) {
    return null;
  }
  const hour = toHourOfDay(Number(hourText), meridiem);
  const minute = Number(minuteText ?? 0);
  // Military time writes the midnight that ends a day as 2400.
  if (hour === 24 && minute === 0) {
    return 0;
  }
  return hour !== null && hour < 24 && minute < 60 ? hour * 60 + minute : null;
}

/** `14:30 pm` is redundant and accepted; `14:30 am` and `0:30 pm` are contradictory. */
function toHourOfDay(hour: number, meridiem: string | undefined): number | null {
  if (meridiem === 'a') {
    return hour <= 12 ? hour % 12 : null;
  }
  if (meridiem === 'p' && hour < 12) {
    return hour > 0 ? hour + 12 : null;
  }
  return hour;
}

function wrapToDay(minutes: number): number {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns `HH:mm`. `minutes` wraps past midnight. */
export function formatMinuteOfDay(minutes: number): string {
  const minuteOfDay = wrapToDay(minutes);
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
