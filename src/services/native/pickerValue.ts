import moment from 'moment';
import type { DateTimePickerProps } from '../deviceServices';

type PickerMode = DateTimePickerProps['mode'];

/** These complete a value to a local date and time that no DST transition skips. */
const REFERENCE_DATE = '2021-01-13';
const REFERENCE_TIME = '12:00';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  const localDateTime =
    mode === 'date' ? `${value}T${REFERENCE_TIME}` : `${REFERENCE_DATE}T${value}`;
  return moment(localDateTime).toDate();
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return moment(date).format(mode === 'date' ? moment.HTML5_FMT.DATE : moment.HTML5_FMT.TIME);
}
