import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { DaanScreen } from '@/screens/giving/DaanScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LibraryScreen } from '@/screens/jinvani/LibraryScreen';
import { MiniPlayer } from '@/screens/media/MiniPlayer';
import { ExploreScreen } from '@/screens/places/ExploreScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { TAB_BAR_HEIGHT } from '@/theme/metrics';

import type { TabRoutes } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabs = [
  { name: 'Home', icon: 'home', screen: () => HomeScreen },
  { name: 'Explore', icon: 'compass', screen: () => ExploreScreen },
  { name: 'Daan', icon: 'heart', screen: () => DaanScreen },
  { name: 'Jinvani', icon: 'book', screen: () => LibraryScreen },
  { name: 'Profile', icon: 'person', screen: () => ProfileScreen },
] as const;

const inkOf = (focused: boolean) => (focused ? 'brand' : 'inkSoft');

export function Tabs() {
  const { t } = useTranslation();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarStyle: { height, elevation: 0 },
        tabBarLabelPosition: 'below-icon',
      }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <BottomTabBar {...props} />
        </>
      )}
    >
      {tabs.map(({ name, icon, screen }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={screen}
          options={{
            tabBarAccessibilityLabel: t(`tab.${name}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={inkOf(focused)} size={24} />
            ),
            tabBarLabel: ({ focused }) => (
              // The negative margin gives a long word the tab's own padding too.
              <AppText
                variant="tiny"
                color={inkOf(focused)}
                style={{ marginHorizontal: -5, flexShrink: 0 }}
              >
                {t(`tab.${name}`)}
              </AppText>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
