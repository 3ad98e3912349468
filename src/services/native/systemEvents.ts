import {
  AppState,
  BackHandler,
  Dimensions,
  Keyboard,
  Platform,
  type KeyboardMetrics,
  type NativeEventSubscription,
} from 'react-native';
import type { SystemEvents, Unsubscribe } from '../deviceServices';

function createUnsubscribe(subscriptions: NativeEventSubscription[]): Unsubscribe {
  return () => subscriptions.forEach(subscription => subscription.remove());
}

function subscribeToAppActivity(listener: (isActive: boolean) => void): Unsubscribe {
  const subscriptions = [
    AppState.addEventListener('change', state => listener(state === 'active')),
  ];
  // Android's Recents screen can leave the state "active" until the process is killed.
  if (Platform.OS === 'android') {
    subscriptions.push(
      AppState.addEventListener('blur', () => listener(false)),
      AppState.addEventListener('focus', () => listener(true)),
    );
  }
  return createUnsubscribe(subscriptions);
}

/**
 * iOS reports the keyboard's frame in window coordinates. An iPad window may end above the foot
 * of the screen, so that the keyboard covers part of it or none.
 */
function getWindowOverlap(frame: KeyboardMetrics): number {
  const window = Dimensions.get('window');
  const isFloating = Math.ceil(frame.width) < window.width;
  const overlap = Math.min(window.height - frame.screenY, frame.height);
  return isFloating ? 0 : Math.max(overlap, 0);
}

function subscribeToKeyboardHeight(listener: (height: number) => void): Unsubscribe {
  let currentFrame: KeyboardMetrics | undefined;

  function reportFrame(frame: KeyboardMetrics | undefined): void {
    currentFrame = frame;
    if (frame) {
      listener(Platform.OS === 'ios' ? getWindowOverlap(frame) : frame.height);
    } else {
      listener(0);
    }
  }

  reportFrame(Keyboard.metrics());
  // iOS sends the "will" events as its animation starts. Android sends only the "did" events.
  return createUnsubscribe([
    Keyboard.addListener('keyboardWillShow', event => reportFrame(event.endCoordinates)),
    Keyboard.addListener('keyboardDidShow', event => reportFrame(event.endCoordinates)),
    Keyboard.addListener('keyboardWillHide', () => reportFrame(undefined)),
    Keyboard.addListener('keyboardDidHide', () => reportFrame(undefined)),
    // After a rotation, the keyboard's new frame can arrive before the window's new size.
    Dimensions.addEventListener('change', () => reportFrame(currentFrame)),
  ]);
}

function subscribeToBackPress(listener: () => boolean): Unsubscribe {
  return createUnsubscribe([BackHandler.addEventListener('hardwareBackPress', listener)]);
}

export const systemEvents: SystemEvents = {
  subscribeToAppActivity,
  subscribeToKeyboardHeight,
  subscribeToBackPress,
};
