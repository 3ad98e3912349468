import { EventEmitter } from 'node:events';
import { AppState, BackHandler, Keyboard } from 'react-native';
import { systemEvents } from '../../../src/services/native/systemEvents';
import { setPlatform } from './support/platform';

const KEYBOARD_EVENT = { endCoordinates: { height: 291 } };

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
  it.each([
    ['keyboardWillShow', 291],
    ['keyboardDidShow', 291],
    ['keyboardWillHide', 0],
    ['keyboardDidHide', 0],
  ])('reports %s as height %d', (eventName, expectedHeight) => {
    const emitter = interceptSubscriptions(Keyboard, 'addListener');
    const listener = jest.fn();
    systemEvents.subscribeToKeyboardHeight(listener);

    emitter.emit(eventName, KEYBOARD_EVENT);

    expect(listener.mock.calls).toEqual([[expectedHeight]]);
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
  ['subscribeToBackPress', BackHandler, 'addEventListener'],
])('%s removes all its subscriptions on unsubscribe', (functionName, eventSource, methodName) => {
  setPlatform('android');
  const emitter = interceptSubscriptions(eventSource, methodName);
  const unsubscribe = systemEvents[functionName](jest.fn());

  unsubscribe();

  expect(emitter.eventNames()).toEqual([]);
});
