import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

/** The props of every control that picks one of several. Each choice's testID is `testID-value`. */
export interface Choosing<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  testID?: string;
}
