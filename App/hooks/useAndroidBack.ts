import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While a step is given, Android's back button takes it instead of leaving the screen. */
export function useAndroidBack(step: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!step || !isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      step();
      return true;
    });
    return () => subscription.remove();
  }, [step, isFocused]);
}
