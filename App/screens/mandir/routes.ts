import type { ScreenTable } from '@/navigation/screenTable';

export type MandirRoutes = {
  Mandir: undefined;
};

export const mandirScreens: ScreenTable<MandirRoutes> = {};
