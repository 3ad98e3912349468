import { createTouchTracker } from '../../../src/screens/sketch/useTouchGesture';

function createTrackerFixture() {
  const listener = {
    onStrokePoint: jest.fn(),
    onStrokeEnd: jest.fn(),
    onStrokeCancel: jest.fn(),
    onPinch: jest.fn(),
  };
  return { listener, tracker: createTouchTracker(() => listener) };
}

const firstTouch = { id: 1, x: 10, y: 10 };
const secondTouch = { id: 2, x: 200, y: 200 };

it('reports a tap as a stroke of one point', () => {
  const { listener, tracker } = createTrackerFixture();

  tracker.addTouch(firstTouch, 'finger', 0);
  tracker.removeTouch(firstTouch.id);

  expect(listener.onStrokePoint.mock.calls).toEqual([[firstTouch]]);
  expect(listener.onStrokeEnd).toHaveBeenCalledTimes(1);
});

it('discards the dot of the first finger of a pinch', () => {
  const { listener, tracker } = createTrackerFixture();

  tracker.addTouch(firstTouch, 'finger', 0);
  tracker.addTouch(secondTouch, 'finger', 0);
  tracker.removeAllTouches();

  expect(listener.onStrokeEnd).not.toHaveBeenCalled();
});

it('keeps a line that a second finger interrupts', () => {
  const { listener, tracker } = createTrackerFixture();

  tracker.addTouch(firstTouch, 'finger', 0);
  tracker.moveTouches([{ ...firstTouch, x: 100 }]);
  tracker.addTouch(secondTouch, 'finger', 0);

  expect(listener.onStrokeEnd).toHaveBeenCalledTimes(1);
});

it('keeps a stroke that the system cancels', () => {
  const { listener, tracker } = createTrackerFixture();

  tracker.addTouch(firstTouch, 'finger', 0);
  tracker.removeAllTouches();

  expect(listener.onStrokeEnd).toHaveBeenCalledTimes(1);
});

it('draws nothing with the finger that remains after a pinch', () => {
  const { listener, tracker } = createTrackerFixture();
  tracker.addTouch(firstTouch, 'finger', 0);
  tracker.addTouch(secondTouch, 'finger', 0);
  listener.onStrokePoint.mockClear();

  tracker.removeTouch(secondTouch.id);
  tracker.moveTouches([{ ...firstTouch, x: 100 }]);

  expect(listener.onStrokePoint).not.toHaveBeenCalled();
});

it('ignores a palm that lands during a stylus stroke', () => {
  const { listener, tracker } = createTrackerFixture();
  const movedStylus = { ...firstTouch, x: 50 };

  tracker.addTouch(firstTouch, 'stylus', 0);
  tracker.addTouch(secondTouch, 'nonDrawingFinger', 0);
  tracker.moveTouches([movedStylus, { ...secondTouch, x: 220 }]);

  expect(listener.onStrokePoint.mock.calls).toEqual([[firstTouch], [movedStylus]]);
  expect(listener.onPinch).not.toHaveBeenCalled();
});

it('draws with a stylus that lands after the palm', () => {
  const { listener, tracker } = createTrackerFixture();

  tracker.addTouch(firstTouch, 'nonDrawingFinger', 0);
  tracker.addTouch(secondTouch, 'stylus', 0);

  expect(listener.onStrokePoint.mock.calls).toEqual([[secondTouch]]);
});

it('pinches with two fingers while only the stylus draws', () => {
  const { listener, tracker } = createTrackerFixture();
  const movedTouch = { ...secondTouch, x: 260 };

  tracker.addTouch(firstTouch, 'nonDrawingFinger', 0);
  tracker.addTouch(secondTouch, 'nonDrawingFinger', 0);
  tracker.moveTouches([movedTouch]);

  expect(listener.onPinch).toHaveBeenCalledWith(
    [firstTouch, secondTouch],
    [firstTouch, movedTouch],
  );
});

it('draws with a stylus that is reported as a finger beside a resting palm', () => {
  const { listener, tracker } = createTrackerFixture();

  tracker.addTouch(firstTouch, 'nonDrawingFinger', 0);
  tracker.addTouch(secondTouch, 'nonDrawingFinger', 400);
  tracker.moveTouches([{ ...secondTouch, x: 260 }]);
  tracker.removeTouch(secondTouch.id);

  expect(listener.onStrokeEnd).toHaveBeenCalledTimes(1);
});

it('leaves no dot where a second part of the palm rests', () => {
  const { listener, tracker } = createTrackerFixture();

  tracker.addTouch(firstTouch, 'nonDrawingFinger', 0);
  tracker.addTouch(secondTouch, 'nonDrawingFinger', 400);
  tracker.removeAllTouches();

  expect(listener.onStrokeEnd).not.toHaveBeenCalled();
});
