import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Returns the way to let the screen sleep again. Android refuses both once its activity is gone. */
export function keepScreenAwake(holder: string): () => void {
  const activation = activateKeepAwakeAsync(holder);
  activation.catch(() => undefined);
  return () => void activation.then(() => deactivateKeepAwake(holder)).catch(() => undefined);
}
