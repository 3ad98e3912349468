import {
  createTapRecognizer,
  DOUBLE_TAP_TIMEOUT_MS,
  SELECTION_DELAY_MS,
} from '../../../src/components/formPage/tapRecognizer';

const point = { x: 100, y: 100 };

function createFixture() {
  const listeners = {
    onPendingTargetChange: jest.fn(),
    onSelection: jest.fn(),
    onDoubleTap: jest.fn(),
  };
  const recognizer = createTapRecognizer(listeners);
  function tapTarget(target, tapPoint = point) {
    recognizer.handleTouchDown(tapPoint);
    recognizer.handleTap(tapPoint, target);
    recognizer.handleTouchEnd();
  }
  return { ...listeners, recognizer, tapTarget };
}

function createTarget(options = {}) {
  return { rect: { x: 0, y: 0, w: 18, h: 18 }, kind: 'checkBox', activate: jest.fn(), ...options };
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

  tapTarget(createTarget({ kind: 'selection' }));
  jest.advanceTimersByTime(SELECTION_DELAY_MS);
  tapTarget(checkbox);
  jest.runAllTimers();

  expect(checkbox.activate).not.toHaveBeenCalled();
});

it('does not zoom away from a field that the first tap has already opened', () => {
  const { tapTarget, onDoubleTap } = createFixture();
  const textBox = createTarget({ kind: 'selection' });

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

it('counts a double tap on the check box of a task as one tap', () => {
  const { tapTarget, onDoubleTap } = createFixture();
  const task = createTarget({ kind: 'taskCheckBox' });

  tapTarget(task);
  tapTarget(task);

  expect(task.activate).toHaveBeenCalledTimes(1);
  expect(onDoubleTap).not.toHaveBeenCalled();
});

describe('a tap on an adjacent target 180 ms after the first', () => {
  function tapAdjacentTargets(kind, distance) {
    const { tapTarget, onDoubleTap } = createFixture();
    const targets = [0, 18].map(y => createTarget({ kind, rect: { x: 0, y, w: 18, h: 18 } }));
    tapTarget(targets[0]);
    jest.advanceTimersByTime(180);
    tapTarget(targets[1], { x: point.x, y: point.y + distance });
    jest.runAllTimers();
    return {
      activationCounts: targets.map(({ activate }) => activate.mock.calls.length),
      zoomCount: onDoubleTap.mock.calls.length,
    };
  }

  it.each(['checkBox', 'taskCheckBox'])('toggles both targets of kind %s', kind => {
    expect(tapAdjacentTargets(kind, 10)).toEqual({ activationCounts: [1, 1], zoomCount: 0 });
  });

  it('zooms when both taps are at the border between two check boxes', () => {
    expect(tapAdjacentTargets('checkBox', 3)).toEqual({ activationCounts: [0, 0], zoomCount: 1 });
  });

  it('zooms when the taps are on the text of two tasks', () => {
    expect(tapAdjacentTargets('taskText', 10)).toEqual({ activationCounts: [0, 0], zoomCount: 1 });
  });
});

it('toggles once for a double tap of 400 ms', () => {
  const { tapTarget } = createFixture();
  const checkbox = createTarget();

  tapTarget(checkbox);
  jest.advanceTimersByTime(400);
  tapTarget(checkbox);
  jest.runAllTimers();

  expect(checkbox.activate).toHaveBeenCalledTimes(1);
});

it('toggles when the next touch becomes a pan', () => {
  const { tapTarget, recognizer } = createFixture();
  const checkbox = createTarget();

  tapTarget(checkbox);
  jest.advanceTimersByTime(150);
  recognizer.handleTouchDown(point);
  recognizer.handleTouchEnd();

  expect(checkbox.activate).toHaveBeenCalledTimes(1);
});

it('zooms on a double tap outside every target', () => {
  const { tapTarget, onDoubleTap } = createFixture();

  tapTarget(null);
  tapTarget(null);

  expect(onDoubleTap).toHaveBeenCalledWith(point);
});

describe('settlePendingTarget', () => {
  it('toggles a pending check box at once', () => {
    const { tapTarget, recognizer } = createFixture();
    const checkbox = createTarget();
    tapTarget(checkbox);

    recognizer.settlePendingTarget();

    expect(checkbox.activate).toHaveBeenCalledTimes(1);
  });

  it('cancels a pending selection', () => {
    const { tapTarget, recognizer } = createFixture();
    const sketchBox = createTarget({ kind: 'selection' });
    tapTarget(sketchBox);

    recognizer.settlePendingTarget();
    jest.runAllTimers();

    expect(sketchBox.activate).not.toHaveBeenCalled();
  });
});
