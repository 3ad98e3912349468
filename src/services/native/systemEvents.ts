import {
  AppState,
  BackHandler,
  Keyboard,
  Platform,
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

function subscribeToKeyboardHeight(listener: (height: number) => void): Unsubscribe {
  const currentMetrics = Keyboard.metrics();
  if (currentMetrics) {
    listener(currentMetrics.height);
  }
  // iOS sends the "will" events as its animation starts. Android sends only the "did" events.
  return createUnsubscribe([
    Keyboard.addListener('keyboardWillShow', event => listener(event.endCoordinates.height)),
    Keyboard.addListener('keyboardDidShow', event => listener(event.endCoordinates.height)),
    Keyboard.addListener('keyboardWillHide', () => listener(0)),
    Keyboard.addListener('keyboardDidHide', () => listener(0)),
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
