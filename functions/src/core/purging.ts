/** Firestore itself deletes documents of these collections once this field's time has passed. */
export const PURGE_FIELD = 'purgeAt';
export const purgedCollections = { rateLimits: 'rateLimits', smsCodes: 'smsCodes' } as const;

/** A TTL policy reads only timestamps, so this one instant is not stored as a number. */
export const purgeAt = (instant: number) => ({ [PURGE_FIELD]: new Date(instant) });
