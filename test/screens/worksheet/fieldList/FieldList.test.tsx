import { act, screen } from '@testing-library/react-native';
import { updatePeriod } from '../../../../src/redux/incidents/thunks';
import { pressControl, typeText } from '../../../support/renderApp';
import { renderFieldList } from './renderFieldList';

it('shows the prefill of the period as it is edited', async () => {
  const { store, periodId } = await renderFieldList('CW-A', null);
  const input = {
    start: '2027-01-09T07:30:00.000-06:00',
    end: '2027-01-09T20:00:00.000-06:00',
    completedBy: null,
  };

  await act(() => store.dispatch(updatePeriod(periodId, input)));

  expect(screen.getByText(/2027-01-09 07:30 – 2027-01-09 20:00/)).toBeOnTheScreen();
});

it('opens the period editor from "Edit in OP"', async () => {
  const { onEditPeriod } = await renderFieldList('CW-A', null);

  await pressControl('Edit in OP');

  expect(onEditPeriod).toHaveBeenCalledTimes(1);
});

it('keeps one box checked in a one-of group', async () => {
  const { getValues } = await renderFieldList('CW-F', 'sizeUp.basement.yes');

  await pressControl('Basement, Yes', 'checkbox');
  await pressControl('Basement, No', 'checkbox');

  expect(getValues()).toEqual({ 'sizeUp.basement.no': true });
});

it('changes a count with plus and minus', async () => {
  await renderFieldList('CW-F', 'sizeUp.stories', { 'sizeUp.stories': '2' });

  await pressControl('Increase Stories');
  await pressControl('Increase Stories');
  await pressControl('Decrease Stories');

  expect(screen.getByLabelText('Stories')).toHaveDisplayValue('3');
});

it('marks a total as partial when a count is not a number', async () => {
  await renderFieldList('CW-M', 'patients.first.red', { 'patients.first.red': '17' });

  await typeText('First count, Delayed (Yellow)', 'unk');

  expect(screen.getByLabelText('First count, Total, 17 + ?')).toBeOnTheScreen();
});

it('warns when a hospital is sent more than it can take', async () => {
  await renderFieldList('CW-M', 'hospitals.1.redCapacity', { 'hospitals.1.redCapacity': '2' });

  await typeText('Hospital 1, Red sent', '3');

  expect(screen.getByText('More sent than this hospital can take')).toBeOnTheScreen();
});

it('offers the previous Expected count of a PAR unit', async () => {
  await renderFieldList('PAR', 'rounds.2.calledAt', {
    'units.1.unit': 'Engine 4',
    'rounds.1.units.1.expectedCount': '4',
  });

  await pressControl('Use 4, Round 2, Engine 4 expected');

  expect(screen.getByLabelText('Round 2, Engine 4 expected')).toHaveDisplayValue('4');
});
