import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { flushChanges } from '../../../src/redux/periodContent/thunks';
import { setFieldValues } from '../../../src/redux/worksheets/thunks';
import RecoveryBoundary from '../../../src/screens/recovery/RecoveryBoundary';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderWithStore } from '../../support/renderApp';

const values = { 'sizeUp.address': '410 Dock Street' };

function throwRenderError() {
  throw new Error('Simulated render error');
}

/** The store has one pending change, whose debounce timer never fires. */
async function renderBoundary(Content) {
  const fixture = await createIncidentFixture();
  fixture.store.dispatch(setFieldValues(fixture.periodId, 'CW-F', values));
  renderWithStore(
    <RecoveryBoundary onRestart={jest.fn()}>
      <Content />
    </RecoveryBoundary>,
    fixture,
  );
  await act(async () => {});
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('after a render error', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  it('flushes pending changes', async () => {
    const { services, periodId } = await renderBoundary(throwRenderError);

    const { content } = await services.repository.getPeriodRecord(periodId);

    expect(content.worksheets['CW-F'].values).toEqual(values);
  });

  it('mounts the app again on request', async () => {
    const Content = jest.fn(throwRenderError);
    await renderBoundary(Content);
    Content.mockImplementation(() => <Text>Incidents</Text>);

    await pressControl('Back to incidents');

    expect(screen.getByText('Incidents')).toBeOnTheScreen();
  });
});

it('announces consecutive failed saves once', async () => {
  const { services, store } = await renderBoundary(() => null);
  services.repository.failWrites();

  await act(() => store.dispatch(flushChanges()));
  await act(() => store.dispatch(flushChanges()));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(/^Could not save/)],
  ]);
});
