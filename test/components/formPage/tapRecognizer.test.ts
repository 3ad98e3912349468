import {
  createTapRecognizer,
  SELECTION_DELAY_MS,
} from '../../../src/components/formPage/tapRecognizer';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../src/components/ui/doubleTap';

const point = { x: 100, y: 100 };

function createFixture() {
  const listeners = { onPendingTargetChange: jest.fn(), onDoubleTap: jest.fn() };
  const recognizer = createTapRecognizer(listeners);
  function tapTarget(target, tapPoint = point) {
    recognizer.handleTouchDown(tapPoint);
    recognizer.handleTap(tapPoint, target);
  }
  return { ...listeners, recognizer, tapTarget };
}

function createTarget(options = {}) {
  return { rect: { x: 0, y: 0, w: 18, h: 18 }, isToggle: true, activate: jest.fn(), ...options };
}

it('reports a tapped target at once', () => {
  const { tapTarget, onPendingTargetChange } = createFixture();
  const checkbox = createTarget();

  tapTarget(checkbox);

  expect(onPendingTargetChange).toHaveBeenLastCalledWith(checkbox);
});

it('toggles after a single tap', () => {
  const checkbox = createTarget();

  createFixture().tapTarget(checkbox);
  jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS);

  expect(checkbox.activate).toHaveBeenCalledTimes(1);
});

it('zooms instead of toggling on the slowest double tap', () => {
  const { tapTarget, onDoubleTap } = createFixture();
  const checkbox = createTarget();

  tapTarget(checkbox);
  jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS - 1);
  tapTarget(checkbox);
  jest.runAllTimers();

  expect(checkbox.activate).not.toHaveBeenCalled();
  expect(onDoubleTap).toHaveBeenCalledWith(point);
});

it('does not toggle while the second touch is still down', () => {
  const { tapTarget, recognizer } = createFixture();
  const checkbox = createTarget();

  tapTarget(checkbox);
  recognizer.handleTouchDown(point);
  jest.runAllTimers();

  expect(checkbox.activate).not.toHaveBeenCalled();
});

it('does not toggle a check box that the first tap moved under the finger', () => {
  const { tapTarget } = createFixture();
  const checkbox = createTarget();

  tapTarget(createTarget({ isToggle: false }));
  jest.advanceTimersByTime(SELECTION_DELAY_MS);
  tapTarget(checkbox);
  jest.runAllTimers();

  expect(checkbox.activate).not.toHaveBeenCalled();
});

it('does not zoom away from a field that the first tap has already opened', () => {
  const { tapTarget, onDoubleTap } = createFixture();
  const textBox = createTarget({ isToggle: false });

  tapTarget(textBox);
  jest.advanceTimersByTime(SELECTION_DELAY_MS);
  tapTarget(textBox);

  expect(onDoubleTap).not.toHaveBeenCalled();
});

it('toggles both of two distant check boxes tapped in quick succession', () => {
  const { tapTarget } = createFixture();
  const [first, second] = [createTarget(), createTarget()];

  tapTarget(first);
  tapTarget(second, { x: 200, y: 100 });
  jest.runAllTimers();

  expect(first.activate).toHaveBeenCalledTimes(1);
  expect(second.activate).toHaveBeenCalledTimes(1);
});

it('counts a double tap on an immediate target as one tap', () => {
  const { tapTarget, onDoubleTap } = createFixture();
  const task = createTarget({ isImmediate: true });

  tapTarget(task);
  tapTarget(task);

  expect(task.activate).toHaveBeenCalledTimes(1);
  expect(onDoubleTap).not.toHaveBeenCalled();
});
