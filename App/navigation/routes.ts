import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { accountScreens, type AccountRoutes } from '@/screens/account/routes';
import { adminScreens, type AdminRoutes } from '@/screens/admin/routes';
import { adsScreens, type AdsRoutes } from '@/screens/ads/routes';
import { calendarScreens, type CalendarRoutes } from '@/screens/calendar/routes';
import { givingScreens, type GivingRoutes } from '@/screens/giving/routes';
import { jinvaniScreens, type JinvaniRoutes } from '@/screens/jinvani/routes';
import { mandirScreens, type MandirRoutes } from '@/screens/mandir/routes';
import { mediaScreens, type MediaRoutes } from '@/screens/media/routes';
import { placesScreens, type PlacesRoutes } from '@/screens/places/routes';
import { pledgesScreens, type PledgesRoutes } from '@/screens/pledges/routes';
import { profileScreens, type ProfileRoutes } from '@/screens/profile/routes';

import type { ScreenTable } from './screenTable';

export type TabRoutes = {
  Home: undefined;
  Explore: undefined;
  Daan: { segment?: 'donations' | 'pledges' } | undefined;
  Jinvani: undefined;
  Profile: undefined;
};

type AreaRoutes = AccountRoutes &
  AdminRoutes &
  AdsRoutes &
  CalendarRoutes &
  GivingRoutes &
  JinvaniRoutes &
  MandirRoutes &
  MediaRoutes &
  PlacesRoutes &
  PledgesRoutes &
  ProfileRoutes;

export type Routes = AreaRoutes & {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own
    interface RootParamList extends Routes {}
  }
}

export const areaScreens: ScreenTable<AreaRoutes> = {
  ...accountScreens,
  ...adminScreens,
  ...adsScreens,
  ...calendarScreens,
  ...givingScreens,
  ...jinvaniScreens,
  ...mandirScreens,
  ...mediaScreens,
  ...placesScreens,
  ...pledgesScreens,
  ...profileScreens,
};
