import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { blurInput, pressControl, typeText } from '../../../support/renderApp';
import { renderFieldList } from '../fieldList/renderFieldList';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 9, 8, 6)));

it.each([
  ['1430', '2027-01-09T14:30:00.000-06:00'],
  ['2:30 pm', '2027-01-09T14:30:00.000-06:00'],
  ['about noon', 'about noon'],
])('stores the time "%s" as "%s" on blur', async (typedText, expectedText) => {
  const { getValues } = await renderFieldList('CW-F', 'sizeUp.onScene');

  await typeText('On scene', typedText);
  await blurInput('On scene');

  expect(getValues()).toEqual({ 'sizeUp.onScene': expectedText });
});

it('leaves a time as typed until blur', async () => {
  await renderFieldList('CW-F', 'sizeUp.onScene');

  await typeText('On scene', '143');

  expect(screen.getByLabelText('On scene')).toHaveDisplayValue('143');
});

it('normalizes the text of an input that unmounts without a blur', async () => {
  const { getValues } = await renderFieldList('CW-F', 'sizeUp.onScene');

  await typeText('On scene', '930');
  screen.unmount();

  expect(getValues()).toEqual({ 'sizeUp.onScene': '2027-01-09T09:30:00.000-06:00' });
});

it('writes the text on blur without waiting for the debounce', async () => {
  const { services, periodId } = await renderFieldList('CW-F', 'sizeUp.address');

  await typeText('Address', '410 Dock Street');
  await blurInput('Address');

  const records = await services.repository.readRecords([periodId]);
  expect(records.map(({ values }) => values)).toEqual([{ value: '410 Dock Street' }]);
});

it('does not restore typed text that Now has replaced', async () => {
  const { getValues } = await renderFieldList('CW-F', 'sizeUp.onScene');

  await typeText('On scene', '930');
  await pressControl('Now, On scene');
  await blurInput('On scene');

  expect(getValues()).toEqual({ 'sizeUp.onScene': '2027-01-09T08:06:00.000-06:00' });
});

it('keeps the date of a timestamp whose time is retyped', async () => {
  const { getValues } = await renderFieldList('PAR', 'rounds.1.calledAt', {
    'rounds.1.calledAt': '2027-01-05T14:20:00.000-06:00',
  });

  await typeText('Round 1, Called', '');
  await typeText('Round 1, Called', '1425');
  await blurInput('Round 1, Called');

  expect(getValues()).toMatchObject({ 'rounds.1.calledAt': '2027-01-05T14:25:00.000-06:00' });
});

it('shows a leading space that the store drops', async () => {
  await renderFieldList('CW-F', 'sizeUp.address');

  await typeText('Address', ' ');

  expect(screen.getByLabelText('Address').props.value).toBe(' ');
});

it('refuses text past the limit with a message that names it', async () => {
  await renderFieldList('CW-F', 'sizeUp.address', { 'sizeUp.address': '410 Dock Street' });

  await typeText('Address', 'x'.repeat(20_001));

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('410 Dock Street');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('at most 20,000 characters'),
  );
});
