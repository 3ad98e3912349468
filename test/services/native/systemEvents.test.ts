import { EventEmitter } from 'node:events';
import { AppState, BackHandler, Dimensions, Keyboard } from 'react-native';
import { systemEvents } from '../../../src/services/native/systemEvents';
import { setPlatform } from './support/platform';

const KEYBOARD_EVENT = { endCoordinates: { screenY: 553, width: 390, height: 291 } };

/** Routes the subscriptions made through `eventSource[methodName]` to the returned emitter. */
function interceptSubscriptions(eventSource, methodName) {
  const emitter = new EventEmitter();
  jest.spyOn(eventSource, methodName).mockImplementation((eventName, handler) => {
    emitter.on(eventName, handler);
    return { remove: () => emitter.off(eventName, handler) };
  });
  return emitter;
}

describe('subscribeToAppActivity', () => {
  it.each([
    ['ios', 'change', 'inactive', false],
    ['ios', 'change', 'background', false],
    ['ios', 'change', 'active', true],
    ['android', 'change', 'background', false],
    ['android', 'change', 'active', true],
    ['android', 'blur', undefined, false],
    ['android', 'focus', undefined, true],
  ])('on %s reports %s (%s) as isActive %s', (platform, eventName, state, expectedIsActive) => {
    setPlatform(platform);
    const emitter = interceptSubscriptions(AppState, 'addEventListener');
    const listener = jest.fn();
    systemEvents.subscribeToAppActivity(listener);

    emitter.emit(eventName, state);

    expect(listener.mock.calls).toEqual([[expectedIsActive]]);
  });

  it('does not subscribe to focus events on iOS, which does not support them', () => {
    setPlatform('ios');
    const emitter = interceptSubscriptions(AppState, 'addEventListener');

    systemEvents.subscribeToAppActivity(jest.fn());

    expect(emitter.eventNames()).toEqual(['change']);
  });
});

describe('subscribeToKeyboardHeight', () => {
  function setWindowSize(width, height) {
    Dimensions.set({ window: { ...Dimensions.get('window'), width, height } });
  }

  function subscribeToKeyboard(platform) {
    setPlatform(platform);
    const emitter = interceptSubscriptions(Keyboard, 'addListener');
    const listener = jest.fn();
    systemEvents.subscribeToKeyboardHeight(listener);
    return { emitter, listener };
  }

  beforeEach(() => setWindowSize(390, 844));

  it.each([
    ['ios', 'keyboardWillShow'],
    ['android', 'keyboardDidShow'],
  ])('on %s reports the height after %s', (platform, eventName) => {
    const { emitter, listener } = subscribeToKeyboard(platform);

    emitter.emit(eventName, KEYBOARD_EVENT);

    expect(listener).toHaveBeenLastCalledWith(291);
  });

  it.each([
    ['ios', 'keyboardWillHide'],
    ['android', 'keyboardDidHide'],
  ])('on %s reports 0 after %s', (platform, eventName) => {
    const { emitter, listener } = subscribeToKeyboard(platform);
    emitter.emit('keyboardDidShow', KEYBOARD_EVENT);

    emitter.emit(eventName, KEYBOARD_EVENT);

    expect(listener).toHaveBeenLastCalledWith(0);
  });

  it.each([
    ['covers part of the window', { screenY: 480, width: 1180, height: 420 }, 120],
    ['is below the window', { screenY: 640, width: 1180, height: 420 }, 0],
    ['floats', { screenY: 300, width: 320, height: 260 }, 0],
    [
      'has screenY 0 under Prefer Cross-Fade Transitions',
      { screenY: 0, width: 700, height: 420 },
      420,
    ],
  ])('reports the overlap of an iPad keyboard that %s', (_description, frame, expectedHeight) => {
    setWindowSize(700, 600);
    const { emitter, listener } = subscribeToKeyboard('ios');
    listener.mockClear();

    emitter.emit('keyboardWillShow', { endCoordinates: frame });

    expect(listener.mock.calls).toEqual([[expectedHeight]]);
  });

  it('recomputes the overlap when the window size arrives after the frame', () => {
    const { emitter, listener } = subscribeToKeyboard('ios');
    setWindowSize(844, 390);
    emitter.emit('keyboardWillShow', KEYBOARD_EVENT);

    setWindowSize(390, 844);

    expect(listener).toHaveBeenLastCalledWith(291);
  });

  it('reports a keyboard that is already open', () => {
    jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce(KEYBOARD_EVENT.endCoordinates);
    const listener = jest.fn();

    systemEvents.subscribeToKeyboardHeight(listener);

    expect(listener.mock.calls).toEqual([[291]]);
  });
});

it.each([true, false])('returns a Back listener result of %s to BackHandler', isConsumed => {
  const emitter = interceptSubscriptions(BackHandler, 'addEventListener');
  systemEvents.subscribeToBackPress(() => isConsumed);

  const [handleBackPress] = emitter.listeners('hardwareBackPress');

  expect(handleBackPress()).toBe(isConsumed);
});

it.each([
  ['subscribeToAppActivity', AppState, 'addEventListener'],
  ['subscribeToKeyboardHeight', Keyboard, 'addListener'],
  ['subscribeToKeyboardHeight', Dimensions, 'addEventListener'],
  ['subscribeToBackPress', BackHandler, 'addEventListener'],
])('%s removes all its subscriptions on unsubscribe', (functionName, eventSource, methodName) => {
  setPlatform('android');
  const emitter = interceptSubscriptions(eventSource, methodName);
  const unsubscribe = systemEvents[functionName](jest.fn());

  unsubscribe();

  expect(emitter.eventNames()).toEqual([]);
});
