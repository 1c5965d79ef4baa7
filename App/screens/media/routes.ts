import type { ScreenTable } from '@/navigation/screenTable';

import { MediaScreen } from './MediaScreen';
import { VideoScreen } from './VideoScreen';

export type MediaRoutes = {
  Media: undefined;
  Video: { mediaId: string };
};

export const mediaScreens: ScreenTable<MediaRoutes> = {
  Media: { path: 'media', screen: () => MediaScreen },
  Video: { path: 'video/:mediaId', screen: () => VideoScreen },
};
