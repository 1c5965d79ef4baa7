import type { PathConfig } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export interface ScreenEntry extends Pick<PathConfig<object>, 'parse' | 'stringify'> {
  /** Its deep link, such as `receipt/:receiptId`. */
  path: string;
  /** A function, so that a screen's code is evaluated only when it is first opened. */
  screen: () => ComponentType<never>;
  /** Given here, since `setOptions` would render the screen a second time. */
  options?: NativeStackNavigationOptions;
}

export type ScreenTable<Routes> = Record<keyof Routes, ScreenEntry>;
