import type { ScreenTable } from '@/navigation/screenTable';

import { MandirScreen } from './MandirScreen';

export type MandirRoutes = {
  Mandir: undefined;
};

export const mandirScreens: ScreenTable<MandirRoutes> = {
  Mandir: { path: 'mandir', screen: () => MandirScreen },
};
