import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import DateTimeDialog from '../../../src/services/native/DateTimeDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-03-14T23:05:42Z');

/** `calls` records the callbacks in the order in which they run. */
function createDialog(mode = 'time', value = '08:00') {
  const calls = [];
  const element = (
    <DateTimeDialog
      mode={mode}
      label="Start"
      value={value}
      onChange={pickedValue => calls.push(`change ${pickedValue}`)}
      onClose={() => calls.push('close')}
    />
  );
  return { element, calls };
}

function renderDialog(mode, value) {
  const { element, calls } = createDialog(mode, value);
  render(element);
  return calls;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('opens a 24-hour dialog at the given time', () => {
  renderDialog('time', '20:00');

  expect(getDialogOptions()).toMatchObject({ mode: 'time', is24Hour: true, timeZoneName: 'GMT' });
  expect(getDialogOptions().value.toUTCString()).toMatch(/20:00:00 GMT$/);
});

it.each([
  ['date', '2027-01-09', '2027-03-14'],
  ['time', '08:00', '23:05'],
])('reports a picked %s and then closes', (mode, value, expectedValue) => {
  const calls = renderDialog(mode, value);

  getDialogOptions().onValueChange({}, PICKED_DATE);

  expect(calls).toEqual([`change ${expectedValue}`, 'close']);
});

it.each(['onDismiss', 'onError'])('closes without a change after %s', eventName => {
  const calls = renderDialog();

  getDialogOptions()[eventName]();

  expect(calls).toEqual(['close']);
});

it('does not reopen when its callbacks change', () => {
  renderDialog();

  screen.rerender(createDialog().element);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports to the latest callbacks', () => {
  renderDialog();
  const { element, calls } = createDialog();
  screen.rerender(element);

  getDialogOptions().onValueChange({}, PICKED_DATE);

  expect(calls).toEqual(['change 23:05', 'close']);
});

it('opens the time dialog when mode changes after a date is picked', () => {
  renderDialog('date', '2027-01-09');
  getDialogOptions().onValueChange({}, PICKED_DATE);

  screen.rerender(createDialog('time', '08:00').element);

  expect(getDialogOptions().mode).toBe('time');
});

it('dismisses the open dialog on unmount', () => {
  renderDialog('date', '2027-01-09');

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

it('reports nothing after unmount', () => {
  const calls = renderDialog();
  screen.unmount();

  getDialogOptions().onDismiss();

  expect(calls).toEqual([]);
});
