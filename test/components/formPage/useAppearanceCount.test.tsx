import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { useAppearanceCount } from '../../../src/components/formPage/useAppearanceCount';

function renderAppearanceCount() {
  const emitter = new EventEmitter();
  const navigation = {
    isFocused: () => true,
    addListener: (type, listener) => {
      emitter.on(type, listener);
      return () => emitter.off(type, listener);
    },
  };
  const { result } = renderHook(useAppearanceCount, {
    wrapper: ({ children }) => (
      <NavigationContext value={navigation as never}>{children}</NavigationContext>
    ),
  });
  function emitEvents(...types) {
    act(() => types.forEach(type => emitter.emit(type, { data: { closing: false } })));
  }
  return { result, emitEvents };
}

it('stays at zero while a transition runs', () => {
  const { result, emitEvents } = renderAppearanceCount();

  emitEvents('transitionStart');
  act(() => jest.advanceTimersByTime(600));

  expect(result.current).toBe(0);
});

it('counts one appearance for a finished transition', () => {
  const { result, emitEvents } = renderAppearanceCount();

  emitEvents('transitionStart', 'transitionEnd');

  expect(result.current).toBe(1);
});

it('counts an appearance that has no transition', () => {
  const { result } = renderAppearanceCount();

  act(() => jest.advanceTimersByTime(600));

  expect(result.current).toBe(1);
});

it('counts again after another screen has covered this one', () => {
  const { result, emitEvents } = renderAppearanceCount();
  emitEvents('transitionStart', 'transitionEnd');

  emitEvents('blur', 'focus', 'transitionStart', 'transitionEnd');
  act(() => jest.runAllTimers());

  expect(result.current).toBe(2);
});
