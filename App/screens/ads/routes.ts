import type { ScreenTable } from '@/navigation/screenTable';

import { AdsScreen } from './AdsScreen';
import { EditAdScreen } from './EditAdScreen';
import { MyAdsScreen } from './MyAdsScreen';
import { PostAdScreen } from './PostAdScreen';

export type AdsRoutes = {
  Ads: undefined;
  MyAds: undefined;
  PostAd: undefined;
  EditAd: { adId: string };
};

export const adsScreens: ScreenTable<AdsRoutes> = {
  Ads: { path: 'ads', screen: () => AdsScreen },
  MyAds: { path: 'my-ads', screen: () => MyAdsScreen },
  PostAd: { path: 'ads/new', screen: () => PostAdScreen },
  EditAd: { path: 'my-ads/:adId', screen: () => EditAdScreen },
};
