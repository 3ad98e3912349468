import moment from 'moment';
import type { DateTimePickerProps } from '../deviceServices';

type PickerMode = DateTimePickerProps['mode'];

/**
 * A value is a wall-clock date or time, so both sides convert it in one fixed zone. In the local
 * zone they could disagree: the picker follows the system, and Hermes caches its zone.
 */
export const PICKER_TIME_ZONE = 'GMT';

const REFERENCE_DATE = '2000-01-01';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return moment.utc(mode === 'date' ? value : `${REFERENCE_DATE}T${value}`).toDate();
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return moment.utc(date).format(mode === 'date' ? moment.HTML5_FMT.DATE : moment.HTML5_FMT.TIME);
}
