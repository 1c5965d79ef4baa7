import type { Clock } from '../../functions/src/providers/clock';

export interface TestClock extends Clock {
  set(instant: number | string): void;
  advance(milliseconds: number): void;
}

/** Stands still until it is moved. */
export function testClock(): TestClock {
  let now = Date.now();
  return {
    now: () => now,
    set: (instant) => void (now = new Date(instant).getTime()),
    advance: (milliseconds) => void (now += milliseconds),
  };
}
