import { groupRows } from '@domain/money/tally';
import type { Pledge } from '@domain/pledges/pledge';

export type ListRow = { id: string } & (
  | { kind: 'trust'; pledges: [Pledge, ...Pledge[]] }
  | { kind: 'due' | 'closed'; pledge: Pledge }
  | { kind: 'earlier' }
);

/** Each trust with what is due to it, and then the pledges that are over. */
export function listRows(due: readonly Pledge[], closed: readonly Pledge[]): ListRow[] {
  const groups = [...groupRows(due, ({ placeId }) => placeId)].flatMap(
    ([id, pledges]): ListRow[] => [
      { kind: 'trust', id, pledges },
      ...pledges.map((pledge): ListRow => ({ kind: 'due', id: pledge.id, pledge })),
    ],
  );
  // The two lists are read apart, so for a moment a pledge can be in both.
  const dueIds = new Set(due.map(({ id }) => id));
  const earlier = closed
    .filter(({ id }) => !dueIds.has(id))
    .map((pledge): ListRow => ({ kind: 'closed', id: pledge.id, pledge }));
  return earlier.length > 0 ? [...groups, { kind: 'earlier', id: '' }, ...earlier] : groups;
}
