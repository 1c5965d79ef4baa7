import { Refusal } from '@domain/core/refusal';

const refuse = () => Promise.reject(new Refusal('unimplemented', 'common:error.notSetUp'));
const refusesEverything = new Proxy({}, { get: () => refuse });

/** The empty place of an adapter: each of its methods answers "not set up". */
export const notSetUp = <Provider extends object>(): Provider => refusesEverything as Provider;
