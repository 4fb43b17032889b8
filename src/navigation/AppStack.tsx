import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, type ReactElement} from 'react';
import {ScreenFrame} from '@/components/ScreenFrame';
import type {FrameKind} from '@/hooks/useFrameLayout';
import {CurveEditorScreen} from '@/screens/CurveEditorScreen';
import {DeviceSetupScreen} from '@/screens/DeviceSetupScreen';
import {LibraryScreen} from '@/screens/LibraryScreen';
import {LiveScreen} from '@/screens/LiveScreen';
import {LogScreen} from '@/screens/LogScreen';
import {ShowEditorScreen} from '@/screens/ShowEditorScreen';
import {TemplateLibraryScreen} from '@/screens/TemplateLibraryScreen';
import type {AppRoutes, RouteName} from '@/types/navigation';

interface ScreenLayoutProps {
  route: {name: RouteName};
  children: ReactElement;
}

const Stack = createNativeStackNavigator<AppRoutes>();

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'none',
  // An edge swipe must not leave Display mode or interrupt a timeline drag.
  gestureEnabled: false,
} as const;

export function getFrameKind(routeName: RouteName): FrameKind {
  if (routeName === 'Library') {
    return 'library';
  }
  return routeName === 'Live' ? 'live' : 'editor';
}

function renderScreenLayout({route, children}: ScreenLayoutProps) {
  return <ScreenFrame kind={getFrameKind(route.name)}>{children}</ScreenFrame>;
}

export const AppStack = memo(function AppStackView({
  isShowOpen,
}: {
  isShowOpen: boolean;
}) {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}>
      {isShowOpen ? (
        <>
          <Stack.Screen name="ShowEditor" component={ShowEditorScreen} />
          <Stack.Screen
            name="TemplateLibrary"
            component={TemplateLibraryScreen}
          />
          <Stack.Screen name="DeviceSetup" component={DeviceSetupScreen} />
          <Stack.Screen name="CurveEditor" component={CurveEditorScreen} />
          <Stack.Screen name="Log" component={LogScreen} />
          <Stack.Screen name="Live" component={LiveScreen} />
        </>
      ) : (
        <Stack.Screen name="Library" component={LibraryScreen} />
      )}
    </Stack.Navigator>
  );
});
