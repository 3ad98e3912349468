import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppText, Button, DoubleTapGuard } from '../../../src/components/ui';

const MAX_COUNT = 3;

function Counter() {
  const [count, setCount] = useState(0);
  return (
    <>
      <AppText testID="count">{count}</AppText>
      <Button label="Add 10" onPress={() => setCount(count + 10)} />
      <Button
        label="Increase"
        isRepeatable
        isDisabled={count === MAX_COUNT}
        onPress={() => setCount(count + 1)}
      />
    </>
  );
}

/** Follows the responder system: the root can capture a touch before the button receives it. */
function tapButton(name, { pageX = 100, delayMs = 200 } = {}) {
  const getRootProps = () => screen.getByTestId('double-tap-guard').props;
  const event = { nativeEvent: { pageX, pageY: 100 } };
  let isCaptured;
  act(() => jest.advanceTimersByTime(delayMs));
  act(() => {
    isCaptured = getRootProps().onStartShouldSetResponderCapture(event);
  });
  if (isCaptured) {
    act(() => getRootProps().onResponderRelease(event));
  } else {
    fireEvent.press(screen.getByRole('button', { name }));
  }
}

function getCount() {
  return screen.getByTestId('count').props.children;
}

beforeEach(() => {
  render(<Counter />, { wrapper: DoubleTapGuard });
});

it.each([120, 400])('ignores a second tap after %i ms', delayMs => {
  tapButton('Add 10');
  tapButton('Add 10', { delayMs });

  expect(getCount()).toBe(10);
});

it('counts a second tap after 500 ms', () => {
  tapButton('Add 10');
  tapButton('Add 10', { delayMs: 500 });

  expect(getCount()).toBe(20);
});

it('ignores a second tap on another control at nearly the same position', () => {
  tapButton('Add 10');
  tapButton('Increase', { pageX: 115 });

  expect(getCount()).toBe(10);
});

it('counts a quick tap on an adjacent control', () => {
  tapButton('Add 10');
  tapButton('Increase', { pageX: 148 });

  expect(getCount()).toBe(11);
});

it('forwards quick taps to a repeatable control after another has moved to its position', () => {
  tapButton('Increase');
  tapButton('Add 10');
  tapButton('Add 10');

  expect(getCount()).toBe(3);
});

it('stops forwarding taps once the repeatable control is disabled', () => {
  for (let tapCount = 0; tapCount <= MAX_COUNT; tapCount++) {
    tapButton('Increase');
  }

  expect(getCount()).toBe(MAX_COUNT);
});

it('counts every activation that has no touch', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Add 10' }));
  fireEvent.press(screen.getByRole('button', { name: 'Add 10' }));

  expect(getCount()).toBe(20);
});
