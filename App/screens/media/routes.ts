import type { ScreenTable } from '@/navigation/screenTable';

export type MediaRoutes = {
  Media: undefined;
};

export const mediaScreens: ScreenTable<MediaRoutes> = {};
