import { afterAll } from '@jest/globals';

import { isolatedBackend, type IsolatedBackend } from './isolatedBackend';

/** One backend for a test file. Call it at the top of the file. */
export function testBackend(): IsolatedBackend {
  const backend = isolatedBackend();
  afterAll(backend.close);
  return backend;
}
