import { act, fireEvent, screen } from '@testing-library/react-native';
import OverlayHost from '../../../../src/components/ui/OverlayHost';
import { startNextPeriod } from '../../../../src/redux/incidents/thunks';
import { selectWorksheetEntry } from '../../../../src/redux/periodContent/selectors';
import { openPeriod } from '../../../../src/redux/records/loadThunks';
import { setFieldValues, setSketchPng, setStrokes } from '../../../../src/redux/worksheets/thunks';
import CopyForwardBanner from '../../../../src/screens/worksheet/copyForward/CopyForwardBanner';
import { createIncidentFixture } from '../../../support/incidentFixture';
import { pressControl, renderWithStore } from '../../../support/renderApp';

const ADDRESS = { 'sizeUp.address': '410 Dock Street' };
const SAFETY_OFFICER = { 'organization.safetyOfficer': 'Diaz' };
const BENCHMARK = { 'benchmarks.waterSupply': '08:12' };
const PERIOD_INPUT = {
  start: '2027-01-09T20:00:00.000-06:00',
  end: '2027-01-10T08:00:00.000-06:00',
  completedBy: null,
};

/** Creates one period for each element of `periodValues`, with those values in its CW-F. */
async function createPeriods(periodValues) {
  const fixture = await createIncidentFixture();
  const { store, incidentId } = fixture;
  const periodIds = periodValues.map((_, index) =>
    index === 0 ? fixture.periodId : `period-${index + 1}`,
  );
  for (const [index, periodId] of periodIds.entries()) {
    if (index > 0) {
      await store.dispatch(startNextPeriod(incidentId, periodId, PERIOD_INPUT));
      await store.dispatch(openPeriod(periodId));
    }
    store.dispatch(setFieldValues(periodId, 'CW-F', periodValues[index]));
  }
  return { ...fixture, periodIds };
}

async function renderBanner(fixture, periodId = fixture.periodIds.at(-1)) {
  renderWithStore(
    <OverlayHost>
      <CopyForwardBanner periodId={periodId} templateCode="CW-F" />
    </OverlayHost>,
    fixture,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
  return () => selectWorksheetEntry(fixture.store.getState(), periodId, 'CW-F');
}

it('offers the nearest earlier period that has something to copy', async () => {
  await renderBanner(await createPeriods([ADDRESS, ADDRESS, BENCHMARK, {}, {}]));

  expect(screen.getByRole('button', { name: 'Copy from OP 2' })).toBeOnTheScreen();
});

it('offers nothing from a later period', async () => {
  await renderBanner(await createPeriods([{}, {}, ADDRESS]), 'period-2');

  expect(screen.queryByRole('button')).toBeNull();
});

it('offers nothing on a worksheet that has entries', async () => {
  await renderBanner(await createPeriods([ADDRESS, BENCHMARK]));

  expect(screen.queryByRole('button')).toBeNull();
});

it('copies only the chosen sections', async () => {
  const getEntry = await renderBanner(await createPeriods([{ ...ADDRESS, ...SAFETY_OFFICER }, {}]));

  await pressControl('Copy from OP 1');
  await pressControl('Size-up, 1 field', 'checkbox');
  await pressControl('Copy 1 section');

  expect(getEntry().values).toEqual(SAFETY_OFFICER);
});

it('copies a sketch without the PNG cache of the earlier period', async () => {
  const fixture = await createPeriods([{}, {}]);
  const strokes = [{ id: 'stroke-1', color: 'red', width: 2, points: [[0.5, 0.5]] }];
  fixture.store.dispatch(setStrokes(fixture.periodId, 'CW-F', 'sketch.drawing', strokes));
  fixture.store.dispatch(
    setSketchPng(fixture.periodId, 'CW-F', 'sketch.drawing', strokes, 'op1.png'),
  );
  const getEntry = await renderBanner(fixture);

  await pressControl('Copy from OP 1');
  await pressControl('Copy 1 section');

  expect(getEntry().drawings).toEqual({ 'sketch.drawing': { strokes, pngCache: null } });
});

it('keeps what was typed after the copy on Undo', async () => {
  const fixture = await createPeriods([ADDRESS, {}]);
  const getEntry = await renderBanner(fixture);
  await pressControl('Copy from OP 1');
  await pressControl('Copy 1 section');
  act(() => fixture.store.dispatch(setFieldValues('period-2', 'CW-F', SAFETY_OFFICER)));

  await pressControl('Undo');

  expect(getEntry().values).toEqual(SAFETY_OFFICER);
});

it('can undo after a double tap on Copy', async () => {
  const getEntry = await renderBanner(await createPeriods([ADDRESS, {}]));
  await pressControl('Copy from OP 1');
  const copyButton = screen.getByRole('button', { name: 'Copy 1 section' });
  await act(async () => {
    fireEvent.press(copyButton);
    fireEvent.press(copyButton);
  });

  await pressControl('Undo');

  expect(getEntry().values).toEqual({});
});

it('offers a retry when the earlier periods cannot be read', async () => {
  const fixture = await createPeriods([ADDRESS, {}]);
  fixture.services.repository.failReads();
  await renderBanner(fixture);

  fixture.services.repository.stopFailing();
  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: 'Copy from OP 1' })).toBeOnTheScreen();
});
