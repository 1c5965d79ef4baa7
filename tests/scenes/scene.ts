import type { DevContext } from '../../dev/context';
import type { NetworkState } from '../support/browser/network';
import type { Launch } from '../support/browser/openApp';
import type { Stage } from '../support/browser/scenes';

/** Steps name testIDs, so that they work in any language. */
export type Step =
  | { tap: string }
  | { longPress: string }
  | { fill: string; text: string }
  | { see: string }
  | { network: NetworkState }
  | ((stage: Stage) => Promise<unknown>);

/** One state of one screen. Each other file here exports an area's `scenes`. */
export interface Scene extends Pick<Launch, 'as' | 'sect' | 'onboarded' | 'location' | 'stores'> {
  name: string;
  /** A deep-link path, such as `trust/ID`. */
  path: string;
  /** The network with which the app starts. */
  network?: NetworkState;
  steps?: Step[];
  /** Makes what the seed lacks, and gives the parts of the scene that depend on it. */
  prepare?(server: DevContext): Promise<Partial<Scene>>;
}
