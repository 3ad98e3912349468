import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControl, typeText } from '../../../support/renderApp';
import { focusInput, renderFieldList } from './renderFieldList';

it('moves to the first field of a row added past the printed ones', async () => {
  await renderFieldList('CW-F', 'assignments.14.out', { 'assignments.14.unit': 'Engine 4' });

  await pressControl('Add row, Assignment');

  expect(screen.getByText('Assignment 15, Unit')).toBeOnTheScreen();
});

it('refuses row 501 with a message that names the limit', async () => {
  await renderFieldList('CW-F', 'assignments.500.out', { 'assignments.500.unit': 'Engine 4' });

  await pressControl('Add row, Assignment');

  expect(screen.queryByText('Assignment 501')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'A table can have at most 500 rows',
  );
});

it('starts another row with Next at the end of a used last row', async () => {
  await renderFieldList('CW-F', 'search.1.victims', { 'search.1.unit': 'Ladder 7' });
  await focusInput('Search area 1, Victims found');

  await pressControl('Next');

  expect(screen.getByText('Search area 2, Floor/area')).toBeOnTheScreen();
});

it('leaves the table with Next at the end of a blank last row', async () => {
  await renderFieldList('CW-F', 'search.1.victims');
  await focusInput('Search area 1, Victims found');

  await pressControl('Next');

  expect(screen.getByText('Requests · Second alarm')).toBeOnTheScreen();
});

it('keeps the edited row listed when its only value is deleted', async () => {
  await renderFieldList('CW-F', 'assignments.2.out', { 'assignments.2.unit': 'E' });
  await focusInput('Assignment 2, Unit');

  await typeText('Assignment 2, Unit', '');

  expect(screen.getByLabelText('Assignment 2, Unit')).toBeOnTheScreen();
});

it('removes a blank last row when it is collapsed', async () => {
  await renderFieldList('CW-F', 'assignments.1.out', { 'assignments.1.unit': 'Engine 4' });
  await pressControl('Add row, Assignment');

  await pressControl('Assignment 2, Empty');

  expect(screen.queryByLabelText(/^Assignment 2/)).toBeNull();
});

it('clears one row after confirmation and shifts no other', async () => {
  const otherValues = { 'assignments.1.unit': 'Engine 4', 'assignments.21.unit': 'Rescue 1' };
  const { getValues } = await renderFieldList('CW-F', 'assignments.2.out', {
    ...otherValues,
    'assignments.2.unit': 'Ladder 7',
    'assignments.2.rehab': true,
  });

  await pressControl('Clear Assignment 2');
  await pressControl('Clear');

  expect(getValues()).toEqual(otherValues);
});

it('counts every listed unit in a PAR round added past the printed ones', async () => {
  const { getValues } = await renderFieldList('PAR', 'rounds.5.result', {
    'units.2.unit': 'Ladder 7',
    'rounds.5.trigger': 'Interval',
  });

  await pressControl('Add row, Round');
  await typeText('Round 6, Ladder 7 counted', '4');

  expect(getValues()['rounds.6.units.2.countedCount']).toBe('4');
});

it('offers no Clear for a PAR round, which could erase a shortfall without naming it', async () => {
  await renderFieldList('PAR', 'rounds.1.trigger', { 'rounds.1.trigger': 'Interval' });

  expect(screen.queryByRole('button', { name: /^Clear/ })).toBeNull();
});

describe('with two filled rows', () => {
  beforeEach(async () => {
    await renderFieldList('CW-F', null, { 'search.1.area': 'Floor 1', 'search.2.area': 'Floor 2' });
    await pressControl('Search');
  });

  it('shows no input until a row is expanded', () => {
    expect(screen.queryByLabelText(/Floor\/area/)).toBeNull();
  });

  it('keeps an earlier row expanded, so that the tapped row does not move', async () => {
    await pressControl(/^Floor 1/);
    await pressControl(/^Floor 2/);

    expect(screen.getAllByRole('button', { expanded: true })).toHaveLength(2);
  });

  it('expands only the row that Next reaches', async () => {
    await pressControl(/^Floor 1/);
    await focusInput('Search area 1, Victims found');

    await pressControl('Next');

    expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Floor 2/);
  });

  it('expands only the row that Prev reaches', async () => {
    await pressControl(/^Floor 2/);
    await focusInput('Search area 2, Floor/area');

    await pressControl('Prev');

    expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Floor 1/);
  });

  it('stops editing when the edited row is collapsed', async () => {
    await pressControl(/^Floor 1/);
    await focusInput('Search area 1, Unit');

    await pressControl(/^Floor 1/);

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });
});

it('lists the rows past 20 on a second page', async () => {
  await renderFieldList('CW-F', 'search.1.area', { 'search.22.area': 'Attic' });

  await pressControl('Show 21–22');

  expect(screen.getByText('Attic')).toBeOnTheScreen();
});
