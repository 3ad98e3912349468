import { selectRollCallUnits } from '../../../src/redux/rollCall/selectors';
import { selectUnitSuggestions } from '../../../src/redux/rollCall/suggestionSelectors';
import { addSuggestedUnits } from '../../../src/redux/rollCall/thunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import { createIncidentFixture } from '../../support/incidentFixture';
import { openNextPeriod, relaunchInPeriod } from './periodFixture';

const FIRE_VALUES = {
  'assignments.1.unit': 'Engine 4',
  'assignments.1.crewCount': '4',
  'assignments.1.task': 'Fire attack',
};

const PAR_VALUES = {
  'units.1.unit': 'Ladder 7',
  'units.2.unit': 'Medic 2',
  'units.2.released': true,
};

it('lists a suggested unit with its assignment and crew', async () => {
  const { store, periodId } = await createIncidentFixture();
  store.dispatch(setFieldValues(periodId, 'CW-F', FIRE_VALUES));

  store.dispatch(addSuggestedUnits(periodId, ['engine4']));

  expect(selectRollCallUnits(store.getState(), periodId)).toMatchObject([
    { name: 'Engine 4', assignment: 'Fire attack', crewCount: 4 },
  ]);
});

it('lists a unit once when it is added twice', async () => {
  const { store, periodId } = await createIncidentFixture();
  store.dispatch(setFieldValues(periodId, 'CW-F', FIRE_VALUES));

  store.dispatch(addSuggestedUnits(periodId, ['engine4']));
  store.dispatch(addSuggestedUnits(periodId, ['engine4']));

  expect(selectRollCallUnits(store.getState(), periodId)).toHaveLength(1);
});

it('offers only the unreleased PAR units of the previous OP after a restart', async () => {
  const fixture = await createIncidentFixture();
  fixture.store.dispatch(setFieldValues(fixture.periodId, 'CW-F', FIRE_VALUES));
  fixture.store.dispatch(setFieldValues(fixture.periodId, 'PAR', PAR_VALUES));
  const periodId = await openNextPeriod(fixture);

  const store = await relaunchInPeriod(fixture, periodId);

  expect(selectUnitSuggestions(store.getState(), periodId)).toMatchObject([
    { name: 'Ladder 7', sourceLabel: 'OP 1 PAR' },
  ]);
});

it('skips an OP whose PAR lists no unit', async () => {
  const fixture = await createIncidentFixture();
  fixture.store.dispatch(setFieldValues(fixture.periodId, 'PAR', PAR_VALUES));
  await openNextPeriod(fixture);

  const periodId = await openNextPeriod(fixture, 'period-3');

  expect(selectUnitSuggestions(fixture.store.getState(), periodId)).toMatchObject([
    { name: 'Ladder 7' },
  ]);
});
