import type { ScreenTable } from '@/navigation/screenTable';

import { PhotoScreen } from './PhotoScreen';
import { PostScreen } from './PostScreen';
import { TrustScreen } from './TrustScreen';

export type PlacesRoutes = {
  Trust: { placeId: string };
  Post: { postId: string };
  Photo: { placeId: string; photoId: string };
};

export const placesScreens: ScreenTable<PlacesRoutes> = {
  Trust: { path: 'trust/:placeId', screen: () => TrustScreen },
  Post: { path: 'post/:postId', screen: () => PostScreen },
  Photo: { path: 'trust/:placeId/photo/:photoId', screen: () => PhotoScreen },
};
