import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/services/deviceServices';

/** Renders inline, like the iOS spinner. */
export default function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, onChange, onClose } = props;
  return (
    <input
      className="date-time-picker"
      type={mode}
      aria-label={`${label} picker`}
      autoFocus
      required
      min={mode === 'date' ? '1970-01-01' : undefined}
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
    />
  );
}
