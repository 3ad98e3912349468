import { act, fireEvent, screen } from '@testing-library/react-native';
import { startNextPeriod, updatePeriod } from '../../../../src/redux/incidents/thunks';
import { setFieldValues } from '../../../../src/redux/worksheets/thunks';
import { createIncidentFixture } from '../../../support/incidentFixture';
import { pressControl, typeText } from '../../../support/renderApp';
import { focusInput, renderFieldList, setWindowSize } from './renderFieldList';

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

  expect(screen.getByText('Red open: More sent than this hospital can take')).toBeOnTheScreen();
});

it('offers the crew of a PAR unit as its Expected count', async () => {
  await renderFieldList('PAR', 'rounds.2.calledAt', {
    'units.1.unit': 'Engine 4',
    'units.1.crewCount': '4',
  });

  await pressControl('Use 4, Round 2, Engine 4 expected');

  expect(screen.getByLabelText('Round 2, Engine 4 expected')).toHaveDisplayValue('4');
});

it('steps the blank PAR interval of a later period from the running interval', async () => {
  const fixture = await createIncidentFixture();
  const { store, incidentId } = fixture;
  store.dispatch(setFieldValues(fixture.periodId, 'PAR', { 'setup.intervalMinutes': '20' }));
  const range = { start: '2027-01-09T20:00:00.000-06:00', end: '2027-01-10T08:00:00.000-06:00' };
  await store.dispatch(startNextPeriod(incidentId, 'period-2', { ...range, completedBy: null }));
  await renderFieldList('PAR', null, {}, { ...fixture, periodId: 'period-2' });

  await pressControl(/^Increase .*nterval/);

  expect(screen.getByDisplayValue('21')).toBeOnTheScreen();
});

it('shows the logged departures in a blank Transported box', async () => {
  await renderFieldList('CW-M', 'patients.first.red', {
    'transportLog.1.category.red': true,
    'transportLog.1.departed': '2027-01-09T13:30:00.000-06:00',
  });

  expect(screen.getByLabelText('Transported, Immediate (Red)')).toHaveProp('placeholder', '1');
});

it('selects a filled time that Next reaches', async () => {
  await renderFieldList('CW-F', null, { 'sizeUp.onScene': '09:03' });
  await focusInput('Dispatched');

  await pressControl('Next');
  await focusInput('On scene');

  expect(screen.getByLabelText('On scene')).toHaveProp('selection', { start: 0, end: 5 });
});

it('moves to the next field with the return key', async () => {
  await renderFieldList('CW-F', null);
  await focusInput('Dispatched');

  fireEvent(screen.getByLabelText('Dispatched'), 'submitEditing');

  expect(screen.getByText('Size-up · On scene')).toBeOnTheScreen();
});

it.each(['Dispatched', 'Stories'])('does not center the text of %s', async name => {
  await renderFieldList('CW-F', null);

  expect(screen.getByLabelText(name)).not.toHaveStyle({ textAlign: 'center' });
});

describe('sections', () => {
  it('opens the section of a chip', async () => {
    await renderFieldList('CW-F', null);

    await pressControl('Requests');

    expect(screen.getByLabelText('Second alarm')).toBeOnTheScreen();
  });

  it('opens the next section from the end of a section', async () => {
    await renderFieldList('CW-F', 'assignments.1.unit');

    await pressControl('Go to Benchmarks');

    expect(screen.getByLabelText('Water supply')).toBeOnTheScreen();
  });

  it('reports the first field of the open section as its position', async () => {
    const { onPositionChange } = await renderFieldList('CW-F', null);

    await pressControl('Requests');

    expect(onPositionChange).toHaveBeenLastCalledWith('requests.secondAlarm');
  });

  it('shows in All sections how much of each is filled', async () => {
    await renderFieldList('CW-M', null, {
      'positions.triage': 'Medic 1',
      'hospitals.1.name': 'Lakeside',
      'hospitals.3.name': 'Valley',
    });

    await pressControl('All sections');

    for (const name of ['Positions, 1 of 9', 'Hospitals, 2 rows', 'Site plan, Empty']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('opens a section from the rail of a tablet', async () => {
    await renderFieldList('CW-F', null);
    setWindowSize({ width: 820, height: 1180 });

    await pressControl('Requests, Empty');

    expect(screen.getByRole('heading', { name: 'Requests' })).toBeOnTheScreen();
  });
});
