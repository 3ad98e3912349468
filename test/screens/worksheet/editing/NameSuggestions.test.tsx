import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getUnits } from '../../../../src/domain/roster/units';
import { DEFAULT_DEPARTMENT } from '../../../../src/domain/settings/department';
import { selectDataOfPeriod } from '../../../../src/redux/records/selectors';
import { updateSettings } from '../../../../src/redux/settings/thunks';
import { setFieldValues } from '../../../../src/redux/worksheets/thunks';
import { pressControl, typeText } from '../../../support/renderApp';
import { focusInput, renderFieldList } from '../fieldList/renderFieldList';
import { renderWorksheet, tapField } from '../renderWorksheet';

const UNITS = { 'assignments.1.unit': 'Engine 4', 'assignments.2.unit': 'Ladder 7' };

function getSuggestions() {
  return within(screen.getByLabelText('Suggestions'))
    .queryAllByText(/./)
    .map(text => text.props.children);
}

it.each([
  ['PAR', 'units.1.unit', 'CW-F', 'search.1.unit', 'Search area 1, Unit'],
  ['CW-F', 'divisions.1.name', 'CW-F', 'assignments.1.division', 'Assignment 1, Division/Group'],
  ['CS-S', 'hospitals.1.name', 'CW-M', 'transportLog.1.destination', 'Patient 1, Destination'],
  ['CS-L', 'agencies.1.name', 'CS-P', 'partners.1.agency', 'Partner 1, Agency'],
])('suggests the name in %s %s for %s %s', async (sourceCode, sourceId, code, fieldId, label) => {
  const { store, periodId } = await renderFieldList(code, fieldId);
  await act(async () =>
    store.dispatch(setFieldValues(periodId, sourceCode, { [sourceId]: 'North' })),
  );

  await focusInput(label);

  expect(getSuggestions()).toEqual(['North']);
});

it('suggests the units of My department after those of the incident, each once', async () => {
  const { store } = await renderFieldList('CW-F', 'search.1.unit', UNITS);
  const units = ['Rescue 1', 'engine-4'].map(name => ({ id: name, name, crewCount: null }));
  const department = { ...DEFAULT_DEPARTMENT, units };
  await act(async () => store.dispatch(updateSettings({ department })));

  await focusInput('Search area 1, Unit');

  expect(getSuggestions()).toEqual(['Engine 4', 'Ladder 7', 'Rescue 1']);
});

it.each([
  ['lad', ['Ladder 7']],
  ['E4', ['Engine 4']],
  ['Squad', ['New unit']],
])('narrows the suggestions for "%s" to %j', async (text, expectedTexts) => {
  await renderFieldList('CW-F', 'search.1.unit', UNITS);
  await focusInput('Search area 1, Unit');

  await typeText('Search area 1, Unit', text);

  expect(getSuggestions()).toEqual(expectedTexts);
});

it('shows no suggestions when no name is known', async () => {
  await renderFieldList('CW-F', 'search.1.unit');

  await focusInput('Search area 1, Unit');

  expect(screen.queryByLabelText('Suggestions')).toBeNull();
});

it('enters a suggestion in the Form view', async () => {
  await renderWorksheet('CW-F', UNITS);
  await tapField('assignments.3.unit');

  await pressControl('Ladder 7');

  expect(screen.getByLabelText('Assignment 3, Unit')).toHaveDisplayValue('Ladder 7');
});

it('adds no unit to the roster for the letters typed before a suggestion', async () => {
  const { store, periodId } = await renderFieldList('CW-F', 'assignments.3.unit', UNITS);
  await focusInput('Assignment 3, Unit');
  await typeText('Assignment 3, Unit', 'lad');

  await act(async () =>
    fireEvent.press(within(screen.getByLabelText('Suggestions')).getByText('Ladder 7')),
  );

  const units = getUnits(selectDataOfPeriod(store.getState(), periodId));
  expect(units.map(({ name }) => name)).toEqual(['Engine 4', 'Ladder 7']);
});
