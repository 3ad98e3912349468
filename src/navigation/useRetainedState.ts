import type { NavigationState } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { useStore } from 'react-redux';

/** Keyed by store, because a route's ids are valid only in the database that the store has open. */
const statesByStore = new WeakMap<Store, NavigationState | undefined>();

interface RetainedState {
  retainedState: NavigationState | undefined;
  /** Passing undefined makes the next mount start at the first screen. */
  retainState: (state: NavigationState | undefined) => void;
}

/**
 * Keeps the navigation state across a remount of the app. Android recreates the activity, in the
 * same runtime, when the text size, display size or language changes.
 */
export function useRetainedState(): RetainedState {
  const store = useStore();
  return {
    retainedState: statesByStore.get(store),
    retainState: state => statesByStore.set(store, state),
  };
}
