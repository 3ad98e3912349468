import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControl } from '../../../support/renderApp';
import { focusInput, renderFieldList } from '../fieldList/renderFieldList';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 9, 14, 32)));

it('disables Prev on the first field', async () => {
  await renderFieldList('CW-F', 'sizeUp.address');

  await focusInput('Address');

  expect(screen.getByRole('button', { name: 'Prev' })).toBeDisabled();
});

it('disables Next on the last field', async () => {
  await renderFieldList('CW-F', 'closeout.commandTerminated');

  await focusInput('Command terminated');

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('offers a toggle when Next reaches a check box', async () => {
  const { getValues } = await renderFieldList('CW-F', 'sizeUp.dimensions');
  await focusInput('Dimensions');

  await pressControl('Next');
  await pressControl('Basement, Yes', 'switch');

  expect(getValues()).toEqual({ 'sizeUp.basement.yes': true });
});

it('offers "Open sketch" when Prev reaches a drawing', async () => {
  const { onOpenSketch } = await renderFieldList('CW-F', 'organization.safetyOfficer');
  await focusInput('Safety Officer');

  await pressControl('Prev');
  // The first match is the thumbnail in the list.
  fireEvent.press(screen.getAllByRole('button', { name: 'Open sketch' })[1]);

  expect(onOpenSketch).toHaveBeenCalledWith('sketch.drawing');
});

it('appends the time to free text with Now', async () => {
  const { getValues } = await renderFieldList('PAR', 'notes.text', {
    'notes.text': 'Engine 4 out',
  });
  await focusInput('Accountability notes');

  await pressControl('Now');

  expect(getValues()).toEqual({ 'notes.text': 'Engine 4 out 14:32 ' });
});

it('names the time that Now replaces', async () => {
  await renderFieldList('CW-F', 'benchmarks.waterSupply', { 'benchmarks.waterSupply': '08:12' });

  await pressControl('Now, Water supply');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Water supply changed from 08:12 to 14:32',
  );
});

it('closes on Android Back', async () => {
  const { services, onEditingChange } = await renderFieldList('CW-F', 'sizeUp.address');
  await focusInput('Address');

  await act(async () => services.systemEvents.emitBackPress());

  expect(onEditingChange.mock.calls).toEqual([[true], [false]]);
});
