import type { Device } from './device/types';
import type { Cloud } from './firebase/cloud';

/** The app's outside world. An entry point chooses it, and hands it to `App`. */
export interface Outside {
  device: Device;
  /** Called on first use, so that the first screen does not wait for Firebase to load. */
  openCloud(): Cloud;
}

let outside: Outside | undefined;
let openedCloud: Cloud | undefined;

export function provideOutside(given: Outside): void {
  outside = given;
}

function provided(): Outside {
  if (!outside) throw new Error('A service was used before provideOutside()');
  return outside;
}

export const device = (): Device => provided().device;
export const cloud = (): Cloud => (openedCloud ??= provided().openCloud());
