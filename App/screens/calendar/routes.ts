import type { ScreenTable } from '@/navigation/screenTable';

export type CalendarRoutes = {
  Calendar: undefined;
  CalendarDay: { date: string };
  CalendarSettings: undefined;
  Reminders: undefined;
};

export const calendarScreens: ScreenTable<CalendarRoutes> = {};
