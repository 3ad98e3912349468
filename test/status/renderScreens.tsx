import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { OverlayHost } from '../../src/components/ui';
import { createFakeServices } from '../support/fakeServices';
import { renderWithStore } from '../support/renderApp';

const Stack = createNativeStackNavigator();

const BlankScreen = () => null;

/** Renders a stack that starts on `screens.IncidentDetail`. A route not in `screens` is blank. */
export async function renderScreens({ store }, screens) {
  const services = createFakeServices();
  const navigation = createNavigationContainerRef();
  renderWithStore(
    <OverlayHost>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {['IncidentDetail', 'Board', 'Worksheet', 'Mayday'].map(name => (
            <Stack.Screen key={name} name={name} component={screens[name] ?? BlankScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayHost>,
    { store, services },
  );
  await act(async () => {});
  return { services, navigation };
}

/** Presses the last match, which is the one in an open dialog. */
export function pressText(text) {
  return act(async () => fireEvent.press(screen.getAllByText(text).at(-1)));
}

export function advanceClock(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
