import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import {
  ScreenAppearanceProvider,
  useHasScreenAppeared,
} from '../../../src/components/formPage/screenLifecycle';

function renderAppearance() {
  const emitter = new EventEmitter();
  const navigation = {
    isFocused: () => true,
    addListener: (type, listener) => {
      emitter.on(type, listener);
      return () => emitter.off(type, listener);
    },
  };
  const { result } = renderHook(useHasScreenAppeared, {
    wrapper: ({ children }) => (
      <NavigationContext value={navigation as never}>
        <ScreenAppearanceProvider>{children}</ScreenAppearanceProvider>
      </NavigationContext>
    ),
  });
  function emitEvents(...types) {
    act(() => types.forEach(type => emitter.emit(type, { data: { closing: false } })));
  }
  return { result, emitEvents };
}

it('reports no appearance while a transition runs', () => {
  const { result, emitEvents } = renderAppearance();

  emitEvents('transitionStart');
  act(() => jest.advanceTimersByTime(600));

  expect(result.current).toBe(false);
});

it('reports the appearance when the transition ends', () => {
  const { result, emitEvents } = renderAppearance();

  emitEvents('transitionStart', 'transitionEnd');

  expect(result.current).toBe(true);
});

it('reports an appearance that has no transition', () => {
  const { result } = renderAppearance();

  act(() => jest.advanceTimersByTime(600));

  expect(result.current).toBe(true);
});
