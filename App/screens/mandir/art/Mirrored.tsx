import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

/** Draws its children, and their reflection across x = 0. */
export function Mirrored({ children }: { children: ReactNode }) {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

/** `count` evenly spaced values from `first` to `last`. */
export const spread = (first: number, last: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => first + ((last - first) * index) / (count - 1));
