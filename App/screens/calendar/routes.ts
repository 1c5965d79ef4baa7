import type { ScreenTable } from '@/navigation/screenTable';

import { CalendarScreen } from './CalendarScreen';
import { CalendarSettingsScreen } from './CalendarSettingsScreen';
import { DayScreen } from './DayScreen';
import { RemindersScreen } from './RemindersScreen';
import { UpcomingScreen } from './UpcomingScreen';

export type CalendarRoutes = {
  Calendar: undefined;
  CalendarDay: { date: string };
  Upcoming: undefined;
  CalendarSettings: undefined;
  Reminders: undefined;
};

export const calendarScreens: ScreenTable<CalendarRoutes> = {
  Calendar: { path: 'calendar', screen: () => CalendarScreen },
  CalendarDay: { path: 'calendar/:date', screen: () => DayScreen },
  Upcoming: { path: 'calendar/upcoming', screen: () => UpcomingScreen },
  CalendarSettings: { path: 'calendar/settings', screen: () => CalendarSettingsScreen },
  Reminders: { path: 'calendar/reminders', screen: () => RemindersScreen },
};
