import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import RecoveryBoundary from '../../../src/screens/recovery/components/RecoveryBoundary';
import { readStoredContent } from '../../storage/support/repositories';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderWithStore } from '../../support/renderApp';

const values = { 'sizeUp.address': '410 Dock Street' };

function Content({ throwsError }) {
  if (throwsError) {
    throw new Error('Simulated render error');
  }
  return <Text>Incidents</Text>;
}

function TestApp({ throwsError = false }) {
  return (
    <RecoveryBoundary onRestart={jest.fn()}>
      <Content throwsError={throwsError} />
    </RecoveryBoundary>
  );
}

/** The change stays pending because the fake debounce timer never fires. */
async function renderWithPendingChange() {
  const fixture = await createIncidentFixture();
  renderWithStore(<TestApp />, fixture);
  await act(() => fixture.store.dispatch(flushChanges()));
  act(() => fixture.store.dispatch(setFieldValues(fixture.periodId, 'CW-F', values)));
  return fixture;
}

async function triggerRenderError() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await act(async () => screen.rerender(<TestApp throwsError />));
  consoleError.mockRestore();
}

it('flushes pending changes after a render error', async () => {
  const { services, periodId } = await renderWithPendingChange();

  await triggerRenderError();

  const content = await readStoredContent(services.repository, periodId);
  expect(content.worksheets['CW-F']?.values).toEqual(values);
});

it('mounts the app again on request after a render error', async () => {
  await renderWithPendingChange();
  await triggerRenderError();
  screen.rerender(<TestApp />);

  await pressControl('Back to incidents');

  expect(screen.getByText('Incidents')).toBeOnTheScreen();
});

it('announces consecutive failed saves once', async () => {
  const { services, store } = await renderWithPendingChange();
  services.repository.failWrites();

  await act(() => store.dispatch(flushChanges()));
  await act(() => store.dispatch(flushChanges()));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(/^Could not save/)],
  ]);
});
