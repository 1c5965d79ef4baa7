import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The system answers asynchronously, so a sheet that opens later starts from the last answer.
let lastAnswer = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastAnswer);
  useEffect(() => {
    const note = (answer: boolean) => setIsReduced((lastAnswer = answer));
    void AccessibilityInfo.isReduceMotionEnabled().then(note);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', note);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
