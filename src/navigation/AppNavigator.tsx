import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenAppearanceProvider } from '../components/formPage/screenLifecycle';
import { useAlarms } from '../components/status/useAlarms';
import AboutScreen from '../screens/about/AboutScreen';
import BoardScreen from '../screens/board/BoardScreen';
import ChecklistScreen from '../screens/checklist/ChecklistScreen';
import DepartmentScreen from '../screens/department/DepartmentScreen';
import IncidentDetailScreen from '../screens/incidentDetail/IncidentDetailScreen';
import IncidentEditorScreen from '../screens/incidents/IncidentEditorScreen';
import IncidentsScreen from '../screens/incidents/IncidentsScreen';
import BlankPreviewScreen from '../screens/library/BlankPreviewScreen';
import LibraryScreen from '../screens/library/LibraryScreen';
import MaydayScreen from '../screens/mayday/MaydayScreen';
import OpenFileScreen from '../screens/openFile/OpenFileScreen';
import RecentlyDeletedScreen from '../screens/recentlyDeleted/RecentlyDeletedScreen';
import SearchScreen from '../screens/search/SearchScreen';
import SketchScreen from '../screens/sketch/SketchScreen';
import WorksheetScreen from '../screens/worksheet/WorksheetScreen';
import { useTheme } from '../theme/useTheme';
import type { RouteParams } from './routes';
import { useRetainedState } from './useRetainedState';

const Stack = createNativeStackNavigator<RouteParams>();

function renderFormScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenAppearanceProvider>{children}</ScreenAppearanceProvider>;
}

/** `getComponent` reads its import on the first visit, which evaluates it (babel.config.js). */
export default function AppNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const { retainedState, retainState } = useRetainedState();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);
  const navigationRef = useNavigationContainerRef<RouteParams>();
  useAlarms(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={retainedState}
      onStateChange={retainState}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Incidents" component={IncidentsScreen} />
        <Stack.Screen name="IncidentEditor" getComponent={() => IncidentEditorScreen} />
        <Stack.Screen name="IncidentDetail" getComponent={() => IncidentDetailScreen} />
        <Stack.Screen name="Board" getComponent={() => BoardScreen} />
        <Stack.Screen name="Mayday" getComponent={() => MaydayScreen} />
        <Stack.Screen name="Search" getComponent={() => SearchScreen} />
        <Stack.Screen name="Library" getComponent={() => LibraryScreen} />
        <Stack.Screen name="Department" getComponent={() => DepartmentScreen} />
        <Stack.Screen name="OpenFile" getComponent={() => OpenFileScreen} />
        <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        {/* On iOS 26 the back swipe starts anywhere on the screen and would take pans and strokes. */}
        <Stack.Group
          screenOptions={{ gestureEnabled: false }}
          screenLayout={renderFormScreenLayout}
        >
          <Stack.Screen name="Worksheet" getComponent={() => WorksheetScreen} />
          <Stack.Screen name="Sketch" getComponent={() => SketchScreen} />
          <Stack.Screen name="Checklist" getComponent={() => ChecklistScreen} />
          <Stack.Screen name="BlankPreview" getComponent={() => BlankPreviewScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
