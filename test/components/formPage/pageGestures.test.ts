import { makeMutable } from 'react-native-reanimated';
import { isWorkletFunction, scheduleOnRN } from 'react-native-worklets';
import { createPageViewport } from '../../../src/components/formPage/pageView';
import {
  createPanGesture,
  createPinchGesture,
  createTapGesture,
} from '../../../src/components/formPage/usePageGesture';
import * as zoomTransform from '../../../src/components/zoomTransform';

const viewport = createPageViewport({ width: 322, height: 600 }, 8);
const tapHandlers = { handleTouchDown: jest.fn(), handleTap: jest.fn(), handleTouchEnd: jest.fn() };

function createFixture() {
  const context = {
    viewport,
    liveTransform: makeMutable(zoomTransform.getFitTransform(viewport)),
    pinchAnchor: makeMutable(null),
    isFlinging: makeMutable(false),
    isTapIgnored: makeMutable(false),
    commitTransform: jest.fn(),
  };
  const tap = createTapGesture(context, tapHandlers).handlers;
  const pan = createPanGesture(context).handlers;
  const pinch = createPinchGesture(context).handlers;
  return { ...context, tap, pan, pinch };
}

// On a phone, calling an ordinary function from the UI thread throws; Jest and browsers allow it.
it('compiles every gesture callback and transform function as a worklet', () => {
  const { tap, pan, pinch } = createFixture();

  const ordinaryFunctions = [tap, pan, pinch, zoomTransform]
    .flatMap(members => Object.values(members))
    .filter(member => typeof member === 'function' && !isWorkletFunction(member));

  expect(ordinaryFunctions).toEqual([]);
});

it('keeps the pinched point under fingers that spread and move', () => {
  const { pan, pinch, liveTransform } = createFixture();
  const pinchedPoint = zoomTransform.toContentPoint({ x: 158, y: 402 }, liveTransform.get());

  pinch.onTouchesDown({ allTouches: [128, 188].map(x => ({ x, y: 402 })) } as never, null);
  [1.25, 1.6, 2].forEach(scaleChange => pinch.onChange({ scaleChange } as never));
  pan.onChange({ changeX: 20, changeY: -30 } as never);

  expect(zoomTransform.toContentPoint({ x: 178, y: 372 }, liveTransform.get())).toEqual(
    pinchedPoint,
  );
});

it('ignores a tap with two fingers', async () => {
  const { tap } = createFixture();

  tap.onTouchesDown({ numberOfTouches: 2 } as never, null);
  tap.onStart({ x: 100, y: 200 } as never);
  await new Promise<void>(resolve => scheduleOnRN(resolve));

  expect(tapHandlers.handleTap).not.toHaveBeenCalled();
});
