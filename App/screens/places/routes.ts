import type { ScreenTable } from '@/navigation/screenTable';

export type PlacesRoutes = {
  Trust: { placeId: string };
  Post: { postId: string };
};

export const placesScreens: ScreenTable<PlacesRoutes> = {};
