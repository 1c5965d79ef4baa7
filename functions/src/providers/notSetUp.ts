import { Refusal } from '@domain/core/refusal';

const refuse = () => Promise.reject(new Refusal('unimplemented', 'common:error.notSetUp'));

/** The empty place of an adapter: each of its methods answers "not set up". */
export const notSetUp = <Provider extends object>(): Provider =>
  new Proxy({} as Provider, { get: () => refuse });
