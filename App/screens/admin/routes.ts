import type { ScreenTable } from '@/navigation/screenTable';

export type AdminRoutes = {
  Admin: { placeId: string };
};

export const adminScreens: ScreenTable<AdminRoutes> = {};
