import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { keepScreenAwake } from '@/services/jinvani/keepAwake';

/** While this screen is the one in front. */
export function useKeptAwake(): void {
  const holder = useId();
  useFocusEffect(useCallback(() => keepScreenAwake(holder), [holder]));
}
