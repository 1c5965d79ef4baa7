import { useState } from 'react';

import type { Pledge } from '@domain/pledges/pledge';

import { useAndroidBack } from '@/hooks/useAndroidBack';

/** Multi-select among due pledges. The first one ticked decides the trust. */
export function useSelection(due: readonly Pledge[]) {
  const [ids, setIds] = useState<readonly string[] | null>(null);
  const isOn = ids !== null && due.length > 0;
  const chosen = due.filter(({ id }) => ids?.includes(id));
  const end = () => setIds(null);
  useAndroidBack(isOn ? end : undefined);

  return {
    isOn,
    chosen,
    end,
    begin: () => setIds([]),
    excludes: (placeId: string) => chosen.some((pledge) => pledge.placeId !== placeId),
    toggle: (id: string) =>
      setIds(ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id]),
  };
}

export type Selection = ReturnType<typeof useSelection>;
