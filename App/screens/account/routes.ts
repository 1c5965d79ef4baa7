import type { ScreenTable } from '@/navigation/screenTable';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SupportMessagesScreen } from './SupportMessagesScreen';
import { SupportScreen } from './SupportScreen';

export type AccountRoutes = {
  Support: { message?: string } | undefined;
  SupportMessages: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export const accountScreens: ScreenTable<AccountRoutes> = {
  Support: { path: 'support', screen: () => SupportScreen },
  SupportMessages: { path: 'support/messages', screen: () => SupportMessagesScreen },
  NotificationSettings: { path: 'profile/notifications', screen: () => NotificationSettingsScreen },
  DeleteAccount: { path: 'profile/delete', screen: () => DeleteAccountScreen },
  Privacy: { path: 'privacy', screen: () => PrivacyScreen },
};
