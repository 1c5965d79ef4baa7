import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { MiniPlayer } from '@/screens/media/MiniPlayer';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { useSettings } from '@/state/settingsStore';
import { useColors } from '@/theme/useColors';

import { areaScreens, type Routes } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** Does for a pushed screen what the tab bar does for a tab: the small player and the safe area. */
function PushedScreen({ children }: { children: ReactNode }) {
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View style={{ flex: 1, paddingBottom, backgroundColor: useColors().inset }}>
      <ScreenBoundary>{children}</ScreenBoundary>
      <MiniPlayer />
    </View>
  );
}

export function RootStack() {
  const isOnboarded = useSettings((settings) => settings.onboarded);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      // From iOS 26 a swipe anywhere goes back, which would take the drag of an idol or a month.
      screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      screenLayout={({ route, children }) =>
        route.name === 'Tabs' ? children : <PushedScreen>{children}</PushedScreen>
      }
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          {Object.entries(areaScreens).map(([name, { screen, options }]) => (
            <Stack.Screen
              key={name}
              name={name as keyof Routes}
              getComponent={screen as () => ComponentType}
              options={options}
            />
          ))}
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
