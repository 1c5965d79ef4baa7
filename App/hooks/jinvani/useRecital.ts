import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINUTE } from '@domain/core/time';
import { Recital } from '@domain/jinvani/recital';

import { openText, textOnPhone } from '@/services/jinvani/texts';

import { useLibrary, usePaath } from './useLibrary';
import { useEntry } from './useTextKeeping';

/** Only the first text may wait for the network. Another that is not on the phone is left out. */
async function openRecital(textId: string, ids: string[]): Promise<Recital> {
  const texts = await Promise.all(
    ids.map((id) => (id === textId ? openText(id) : textOnPhone(id))),
  );
  return new Recital(texts.filter((text) => text !== undefined));
}

/** One text, or the whole daily paath that it is part of. */
export function useRecital(textId: string, inPaath: boolean): UseQueryResult<Recital> {
  const paath = usePaath(useLibrary());
  const version = useEntry(textId)?.version;
  const editions =
    inPaath && paath?.some(({ id }) => id === textId)
      ? paath.map(({ id, version, keptIn }) => ({ id, version, keptIn }))
      : [{ id: textId, version }];
  return useQuery({
    queryKey: ['jinvani', 'recital', textId, editions],
    queryFn: () =>
      openRecital(
        textId,
        editions.map(({ id }) => id),
      ),
    enabled: paath !== undefined,
    staleTime: Infinity,
    gcTime: MINUTE,
    // A correction that arrives in the middle of a prayer must not blank it.
    placeholderData: keepPreviousData,
  });
}
