import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoizeControl } from '../../../src/components/ui';

function renderControl() {
  const renderText = jest.fn(({ label, onPress }) => <Text onPress={onPress}>{label}</Text>);
  const Control = memoizeControl(renderText);
  render(<Control label="Send" onPress={() => {}} />);
  return { Control, renderText };
}

it('does not render for a new onPress', () => {
  const { Control, renderText } = renderControl();

  screen.rerender(<Control label="Send" onPress={() => {}} />);

  expect(renderText).toHaveBeenCalledTimes(1);
});

it('calls the latest onPress', () => {
  const { Control } = renderControl();
  const latestHandler = jest.fn();
  screen.rerender(<Control label="Send" onPress={latestHandler} />);

  fireEvent.press(screen.getByText('Send'));

  expect(latestHandler).toHaveBeenCalledTimes(1);
});
