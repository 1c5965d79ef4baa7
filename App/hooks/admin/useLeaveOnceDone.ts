import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { flash } from '@/state/flashStore';

/** Goes back once there is something to announce: in an effect, when the `LeaveGuard` is down. */
export function useLeaveOnceDone(announcement: string | false): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!announcement) return;
    flash(announcement);
    navigation.goBack();
  }, [announcement, navigation]);
}
