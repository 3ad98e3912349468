import type { ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard, ToastHost } from './src/components/ui';
import { KeyboardHeightProvider } from './src/hooks/useKeyboardInset';
import AppNavigator from './src/navigation/AppNavigator';
import StoreLoader from './src/screens/recovery/components/StoreLoader';
import type { DeviceServices } from './src/services/deviceServices';
import { ServicesContext } from './src/services/ServicesContext';
import { darkTheme, lightTheme } from './src/theme/themes';
import { ThemeContext } from './src/theme/useTheme';

interface Props {
  services: DeviceServices;
}

export default function App({ services }: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={isDark ? darkTheme : lightTheme}>
          <DoubleTapGuard>
            <ServicesContext value={services}>
              <KeyboardHeightProvider>
                <StoreLoader>
                  <AppNavigator />
                </StoreLoader>
              </KeyboardHeightProvider>
            </ServicesContext>
            <ToastHost />
          </DoubleTapGuard>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
