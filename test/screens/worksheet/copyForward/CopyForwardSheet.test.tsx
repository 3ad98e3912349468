import { act, fireEvent, screen } from '@testing-library/react-native';
import { OverlayHost, ToastHost } from '../../../../src/components/ui';
import { selectFieldValues } from '../../../../src/redux/worksheets/selectors';
import CopyButton from '../../../../src/screens/worksheet/copyForward/components/CopyButton';
import CopyForwardSheet from '../../../../src/screens/worksheet/copyForward/CopyForwardSheet';
import { useCopyForward } from '../../../../src/screens/worksheet/copyForward/useCopyForward';
import { getWorksheetTemplate } from '../../../../src/templates/catalog';
import { createPeriodsFixture, restartApp } from '../../../redux/copyForward/periodsFixture';
import { pressControl, renderWithStore } from '../../../support/renderApp';

const ADDRESS = { 'sizeUp.address': '410 Dock Street' };
const SAFETY_OFFICER = { 'organization.safetyOfficer': 'Diaz' };
const EVENT = { 'eventLog.1.event': 'Roof sagging' };

function CopyControls({ periodId }) {
  const { copyAction, copySheetProps } = useCopyForward(periodId, getWorksheetTemplate('CW-F'));
  return (
    <OverlayHost>
      {copyAction && <CopyButton {...copyAction} tabCount={2} />}
      {copySheetProps && <CopyForwardSheet {...copySheetProps} />}
      <ToastHost />
    </OverlayHost>
  );
}

/** Returns a function that reads the period's CW-F. */
function renderControls(fixture, periodId = fixture.latestPeriodId) {
  renderWithStore(<CopyControls periodId={periodId} />, fixture);
  return () => selectFieldValues(fixture.store.getState(), periodId, 'CW-F');
}

it('names the latest earlier period that has standing information', async () => {
  renderControls(await createPeriodsFixture('CW-F', [ADDRESS, ADDRESS, EVENT, {}]));

  expect(screen.getByRole('button', { name: 'Copy from OP 2' })).toBeOnTheScreen();
});

it('has no button in the first period', async () => {
  const fixture = await createPeriodsFixture('CW-F', [{}, ADDRESS]);

  renderControls(fixture, fixture.periodId);

  expect(screen.queryByRole('button', { name: /Copy/ })).toBeNull();
});

it('offers nothing from a later period', async () => {
  renderControls(await createPeriodsFixture('CW-F', [{}, {}, ADDRESS]), 'period-2');

  await pressControl('Copy from OP 1');

  expect(screen.getByText(/Nothing to copy/)).toBeOnTheScreen();
});

it('copies only the chosen sections to a worksheet that has entries', async () => {
  const getValues = renderControls(
    await createPeriodsFixture('CW-F', [ADDRESS, SAFETY_OFFICER, EVENT]),
  );

  await pressControl('Copy from OP 2');
  await pressControl('Size-up, 1 field from OP 1', 'checkbox');
  await pressControl('Copy 1 section');

  expect(getValues()).toEqual({ ...EVENT, ...SAFETY_OFFICER });
});

it('undoes from the sheet after a double tap on Copy', async () => {
  const getValues = renderControls(await createPeriodsFixture('CW-F', [ADDRESS, {}]));
  await pressControl('Copy from OP 1');
  const copyButton = screen.getByRole('button', { name: 'Copy 1 section' });
  await act(async () => {
    fireEvent.press(copyButton);
    fireEvent.press(copyButton);
  });

  await pressControl('Copy from OP 1');
  await pressControl('Undo last copy');

  expect(getValues()).toEqual({});
});

it('offers a retry when the earlier periods cannot be read', async () => {
  const fixture = await restartApp(await createPeriodsFixture('CW-F', [ADDRESS, {}]));
  renderControls(fixture);
  fixture.services.repository.failReads();
  await pressControl('Copy from OP 1');

  fixture.services.repository.stopFailing();
  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: 'Copy 1 section' })).toBeOnTheScreen();
});
