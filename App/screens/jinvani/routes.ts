import type { ScreenTable } from '@/navigation/screenTable';

export type JinvaniRoutes = {
  Reader: { textId: string; verse?: number };
};

export const jinvaniScreens: ScreenTable<JinvaniRoutes> = {};
