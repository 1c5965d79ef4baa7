import type { ScreenTable } from '@/navigation/screenTable';

export type AdsRoutes = {
  Ads: undefined;
  MyAds: undefined;
};

export const adsScreens: ScreenTable<AdsRoutes> = {};
