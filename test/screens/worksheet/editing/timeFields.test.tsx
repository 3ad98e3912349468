import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControl, typeText } from '../../../support/renderApp';
import { focusInput, renderFieldList } from '../fieldList/renderFieldList';
import { renderWorksheet, tapField } from '../renderWorksheet';

function renderOnScene(value) {
  return renderFieldList('CW-F', null, { 'sizeUp.onScene': value });
}

it('shows the date of a time outside the period', async () => {
  await renderOnScene('2027-01-08T23:30:00.000-06:00');

  expect(screen.getByText('Jan 8')).toBeOnTheScreen();
});

it('shows no date for a time inside the period', async () => {
  await renderOnScene('2027-01-09T09:30:00.000-06:00');

  expect(screen.queryByText(/Jan/)).toBeNull();
});

it.each([
  ['2027-01-09T09:30:00.000-06:00', 'Day before', '2027-01-08T09:30:00.000-06:00'],
  ['2027-03-13T09:30:00.000-06:00', 'Day after', '2027-03-14T09:30:00.000-05:00'],
])('changes %s with "%s" to %s', async (value, buttonName, expectedValue) => {
  const { getValues } = await renderOnScene(value);
  await focusInput('On scene');

  await pressControl(buttonName);

  expect(getValues()).toEqual({ 'sizeUp.onScene': expectedValue });
});

it('marks text that is not a time', async () => {
  await renderOnScene('about noon');

  expect(screen.getByText('Not a time')).toBeOnTheScreen();
});

it('does not mark a time that is still being typed', async () => {
  await renderOnScene('');
  await focusInput('On scene');

  await typeText('On scene', '14');

  expect(screen.queryByText(/Not a time/)).toBeNull();
});

describe('in the Form view', () => {
  it('corrects the date', async () => {
    await renderWorksheet('CW-F', { 'sizeUp.onScene': '2027-01-09T09:30:00.000-06:00' });
    await tapField('sizeUp.onScene');

    await pressControl('Day before');

    expect(screen.getByText('Friday, 2027-01-08')).toBeOnTheScreen();
  });

  it('says on Done that the text is not a time', async () => {
    await renderWorksheet('CW-F');
    await tapField('sizeUp.onScene');

    await typeText('On scene', '2590');
    await pressControl('Done');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'On scene: not a time. It is kept as typed.',
    );
  });

  it('restores with Undo the time that Now replaced', async () => {
    await renderWorksheet('CW-F', { 'sizeUp.onScene': '2027-01-09T09:30:00.000-06:00' });
    await tapField('sizeUp.onScene');
    await pressControl('Now');

    await pressControl('Undo');

    expect(screen.getByLabelText('On scene')).toHaveDisplayValue('09:30');
  });
});
