import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { selectSettings } from '../../../src/redux/settings/slice';
import { getOpeningMode, saveLastUsedMode } from '../../../src/screens/worksheet/viewMode';
import { createIncidentFixture } from '../../support/incidentFixture';

const fireParams = { periodId: 'period-1', templateCode: 'CW-F' } as const;
const parParams = { periodId: 'period-1', templateCode: 'PAR' } as const;

async function getSettingsAfter(...uses: Parameters<typeof saveLastUsedMode>[]) {
  const { store } = await createIncidentFixture();
  uses.forEach(([templateCode, mode]) => store.dispatch(saveLastUsedMode(templateCode, mode)));
  return selectSettings(store.getState());
}

it('opens in Form at first', () => {
  expect(getOpeningMode(fireParams, DEFAULT_SETTINGS)).toBe('form');
});

it('opens PAR in Roll call when the route asks for it', () => {
  expect(getOpeningMode({ ...parParams, opensRollCall: true }, DEFAULT_SETTINGS)).toBe('rollCall');
});

it('opens PAR in Roll call when that was last used there', async () => {
  const settings = await getSettingsAfter(['PAR', 'rollCall'], ['CW-F', 'fieldList']);

  expect(getOpeningMode(parParams, settings)).toBe('rollCall');
});

it('stops opening PAR in Roll call after another mode is used there', async () => {
  const settings = await getSettingsAfter(['PAR', 'rollCall'], ['PAR', 'form']);

  expect(getOpeningMode(parParams, settings)).toBe('form');
});

it('keeps the mode of other worksheets after a roll call', async () => {
  const settings = await getSettingsAfter(['CW-A', 'fieldList'], ['PAR', 'rollCall']);

  expect(getOpeningMode(fireParams, settings)).toBe('fieldList');
});

it('shows a search target on PAR outside Roll call', async () => {
  const settings = await getSettingsAfter(['PAR', 'rollCall']);

  expect(getOpeningMode({ ...parParams, targetFieldId: 'units.1.unit' }, settings)).toBe('form');
});

it('shows a search target in an added row in the Field list', () => {
  const params = { ...fireParams, targetFieldId: 'assignments.40.unit' };

  expect(getOpeningMode(params, DEFAULT_SETTINGS)).toBe('fieldList');
});
