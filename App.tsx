import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import KeyboardHeightProvider from './src/components/KeyboardHeightProvider';
import ToastHost from './src/components/ui/ToastHost';
import AppNavigator from './src/navigation/AppNavigator';
import StoreLoader from './src/screens/recovery/StoreLoader';
import type { DeviceServices } from './src/services/deviceServices';
import { ServicesContext } from './src/services/ServicesContext';
import { useTheme } from './src/theme/useTheme';

interface Props {
  services: DeviceServices;
}

export default function App({ services }: Props): ReactElement {
  const { isDark } = useTheme();
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <KeyboardHeightProvider>
            <StoreLoader>
              <AppNavigator />
            </StoreLoader>
          </KeyboardHeightProvider>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
