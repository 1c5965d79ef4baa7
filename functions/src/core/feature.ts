import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Request, Response } from 'firebase-functions/https';
import type { MemoryOption } from 'firebase-functions/options';

import type { Collection } from '@domain/core/collections';

import type { ServedCalls } from './calls';
import type { Context } from './context';
import { rowOf, type Identified } from './documents';

/** For the few functions that need more than 256 MB or a minute. */
export interface Resources {
  memory?: MemoryOption;
  timeoutSeconds?: number;
  concurrency?: number;
}

export interface Endpoint {
  resources?: Resources;
  /** Whether pages of other origins may read the answer. */
  cors?: boolean;
  /** A Refusal that this throws is answered as a callable's would be. */
  handle(context: Context, request: Request, response: Response): Promise<void>;
}

export interface Trigger {
  on: Collection;
  resources?: Resources;
  run(context: Context, created: DocumentSnapshot): Promise<unknown>;
}

export type Cadence = 'minute' | 'hour';

export interface Job {
  every: Cadence;
  run(context: Context): Promise<unknown>;
}

/** What an area adds to the backend. Endpoints and triggers are deployed under their keys. */
export interface Feature {
  calls?: readonly ServedCalls[];
  endpoints?: Record<string, Endpoint>;
  triggers?: Record<string, Trigger>;
  jobs?: Record<string, Job>;
}

/** Triggers are retried until they succeed and may come twice, so `run` must be repeatable. */
export const onCreated = <Row extends Identified>(
  on: Collection<Row>,
  run: (context: Context, created: Row) => Promise<unknown>,
  resources?: Resources,
): Trigger => ({
  on,
  resources,
  run: (context, created) => run(context, rowOf(on, created)),
});

export const combineFeatures = (...features: Feature[]): Required<Feature> => ({
  calls: features.flatMap((feature) => feature.calls ?? []),
  endpoints: Object.assign({}, ...features.map((feature) => feature.endpoints)),
  triggers: Object.assign({}, ...features.map((feature) => feature.triggers)),
  jobs: Object.assign({}, ...features.map((feature) => feature.jobs)),
});
