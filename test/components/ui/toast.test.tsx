import { act, render, screen } from '@testing-library/react-native';
import { OverlayHost, Sheet, showToast, ToastHost } from '../../../src/components/ui';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderWithStore } from '../../support/renderApp';

function showUndoToast() {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast('Engine 4 released', 'success', { label: 'Undo', onPress }));
  return onPress;
}

it('runs the action when its button is pressed', async () => {
  const onPress = showUndoToast();

  await pressControl('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('hides the toast when its action is pressed', async () => {
  showUndoToast();

  await pressControl('Undo');

  expect(screen.queryByText('Engine 4 released')).toBeNull();
});

describe('a sheet that opens', () => {
  async function openSheetAfterToast(delayMs) {
    const createElement = sheet => (
      <>
        <OverlayHost>{sheet}</OverlayHost>
        <ToastHost />
      </>
    );
    renderWithStore(createElement(null), await createIncidentFixture());
    act(() => showToast('Evacuation ordered'));
    act(() => jest.advanceTimersByTime(delayMs));
    screen.rerender(createElement(<Sheet title="Timers" onClose={jest.fn()} />));
  }

  it('hides an earlier toast', async () => {
    await openSheetAfterToast(1000);

    expect(screen.queryByText('Evacuation ordered')).toBeNull();
  });

  it('keeps the toast of the same tap', async () => {
    await openSheetAfterToast(0);

    expect(screen.getByText('Evacuation ordered')).toBeOnTheScreen();
  });
});
