import type { ScreenTable } from '@/navigation/screenTable';

export type AccountRoutes = {
  Support: { message?: string } | undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export const accountScreens: ScreenTable<AccountRoutes> = {};
