import { fireEvent, render, screen } from '@testing-library/react-native';
import DateTimeSpinner from '../../../src/services/native/DateTimeSpinner';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderSpinner(mode, value) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DateTimeSpinner mode={mode} label="Start" value={value} {...callbacks} />);
  return { picker: screen.getByLabelText('Start'), ...callbacks };
}

function formatShownValue({ props }) {
  return props.value.toLocaleString('sv-SE', { timeZone: props.timeZoneName });
}

it('shows the given date', () => {
  const { picker } = renderSpinner('date', '2027-01-09');

  expect(formatShownValue(picker)).toMatch(/^2027-01-09/);
});

it('shows the given time', () => {
  const { picker } = renderSpinner('time', '02:30');

  expect(formatShownValue(picker)).toMatch(/02:30:00$/);
});

it('requests a 24-hour spinner for a time', () => {
  const { picker } = renderSpinner('time', '20:00');

  expect(picker.props).toMatchObject({ mode: 'time', display: 'spinner', locale: 'en_GB' });
});

it.each([
  ['date', '2027-01-09', '2027-03-14'],
  ['time', '08:00', '23:05'],
])('reports a picked %s', (mode, value, expectedValue) => {
  const { picker, onChange } = renderSpinner(mode, value);

  fireEvent(picker, 'valueChange', {}, new Date('2027-03-14T23:05:42Z'));

  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});

it('stays open after a change', () => {
  const { picker, onClose } = renderSpinner('time', '08:00');

  fireEvent(picker, 'valueChange', {}, new Date(2027, 0, 9, 9, 0));

  expect(onClose).not.toHaveBeenCalled();
});
