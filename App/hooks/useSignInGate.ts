import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useSession } from '@/state/sessionStore';

type Step = (userId: string) => void;

/**
 * Runs a step as the signed-in user. Where there is none, sign-in opens over this screen, which
 * keeps all that was typed, and the step runs on return unless the user backed out.
 */
export function useSignInGate(): (step?: Step) => void {
  const navigation = useNavigation();
  const waiting = useRef<Step>(undefined);

  useFocusEffect(
    useCallback(() => {
      const step = waiting.current;
      waiting.current = undefined;
      const { userId } = useSession.getState();
      if (userId) step?.(userId);
    }, []),
  );

  return (step) => {
    const { userId } = useSession.getState();
    if (userId) return step?.(userId);
    waiting.current = step;
    navigation.navigate('SignIn');
  };
}
