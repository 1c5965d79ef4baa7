import { MINUTE } from '@domain/core/time';

export const PRIVATE_LINK_LIFE = 15 * MINUTE;

export interface MediaFile {
  bytes: Uint8Array;
  contentType: string;
}

export interface MediaStore {
  /** Replaces whatever the key held. */
  upload(file: MediaFile, key: string): Promise<void>;
  /**
   * A stable address if `isPublicKey(key)`, and otherwise one that lasts `PRIVATE_LINK_LIFE`.
   * Either must answer Range requests, which players need in order to seek.
   */
  urlFor(key: string): Promise<string>;
  /** A key that holds nothing is no error. */
  remove(key: string): Promise<void>;
}
