import { act, render, screen } from '@testing-library/react-native';
import { showToast, ToastHost } from '../../../src/components/ui';
import { pressControl } from '../../support/renderApp';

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
