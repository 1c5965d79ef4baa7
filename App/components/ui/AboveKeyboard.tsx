import { useEffect, useState } from 'react';
import { Keyboard, View, type KeyboardEvent, type ViewProps } from 'react-native';

/** Undefined while the keyboard is closed. Only iOS says so beforehand. */
function useKeyboardTop(): number | undefined {
  const [top, setTop] = useState(Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined);
  useEffect(() => {
    const show = (event: KeyboardEvent) => setTop(event.endCoordinates.screenY);
    const hide = () => setTop(undefined);
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', show),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardWillHide', hide),
      Keyboard.addListener('keyboardDidHide', hide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return top;
}

/**
 * A view that starts at the top of the screen and keeps its content above the keyboard, for which
 * Android, drawn edge to edge, no longer resizes the window. `KeyboardAvoidingView` misses a
 * keyboard that is open before it mounts, as it is between the two steps of signing in.
 */
export function AboveKeyboard({ style, ...rest }: ViewProps) {
  const [height, setHeight] = useState(0);
  const top = useKeyboardTop();
  // With cross-fade transitions on, iOS reports a top of 0.
  const paddingBottom = top ? Math.max(height - top, 0) : 0;
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[{ flex: 1, paddingBottom }, style]}
      {...rest}
    />
  );
}
