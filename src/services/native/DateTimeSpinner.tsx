import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../deviceServices';
import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from './pickerValue';

/** iOS ignores `is24Hour`, and honors `locale` reliably only in the spinner display. */
const LOCALE_WITH_24_HOUR_CLOCK = 'en_GB';

/** The iOS picker. */
export default function DateTimeSpinner(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, onChange } = props;
  return (
    <DateTimePicker
      // The library renders a host component directly, and only View translates `aria-label`.
      accessibilityLabel={label}
      mode={mode}
      display="spinner"
      locale={mode === 'time' ? LOCALE_WITH_24_HOUR_CLOCK : undefined}
      timeZoneName={PICKER_TIME_ZONE}
      value={parsePickerValue(mode, value)}
      onValueChange={(_event, date) => onChange(formatPickerValue(mode, date))}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
