import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Provider } from 'react-redux';
import App from '../../App';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createFakeServices } from './fakeServices';

/**
 * Jest loads the iOS BackHandler, which drops its listeners. This puts the navigator's listener in
 * one list with those of the app, as on Android.
 */
function connectBackHandler({ systemEvents }) {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => ({
    remove: systemEvents.subscribeToBackPress(listener),
  }));
}

/** Starts the whole app on the Incidents screen. Passing the same services again is a restart. */
export async function renderApp(services = createFakeServices()) {
  connectBackHandler(services);
  render(<App services={services} />);
  await screen.findByRole('button', { name: 'New incident' });
  return services;
}

/** Renders one component, without navigation or sheets. */
export function renderWithStore(element, { store, services }) {
  return render(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    ),
  });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function pressSystemBack({ systemEvents }) {
  await act(async () => systemEvents.emitBackPress());
}

/** Fires one change event for each of `texts`, as a run of keystrokes does. */
export async function typeText(label: string, ...texts: string[]) {
  for (const text of texts) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }
}

export async function blurInput(label: string) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

/** `label` is "Start date", "Start time", "End date" or "End time". */
export async function pickValue(label: string, value: string) {
  await pressControl(new RegExp(`^${label}`));
  await typeText(`${label} picker`, value);
}

export async function pressControls(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getHostElements() {
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string');
}

/** Reports the layout of a LazyScrollView with a viewport of 600 dp, as the native view does. */
export function layOutLazyList({ contentHeight, offset = 0 }) {
  const list = screen.getByTestId('lazy-scroll-view');
  act(() => {
    list.props.onLayout({ nativeEvent: { layout: { height: 600 } } });
    list.props.onContentSizeChange(0, contentHeight);
    list.props.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
  });
}
