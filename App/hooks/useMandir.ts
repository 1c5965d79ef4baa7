import { useMutation, useQueryClient } from '@tanstack/react-query';

import { emptyLayout, type Layout } from '@domain/mandir/layout';

import { layoutCopy, readLayout, writeLayout } from '@/services/mandir';
import { ACCOUNT } from '@/services/queryClient';
import { useMandirDraft } from '@/state/mandirStore';
import { useUserId } from '@/state/sessionStore';

import { useKeptQuery } from './useKeptQuery';

const layoutKey = (userId: string | null) => [ACCOUNT, userId, 'mandir'];

export function useMandir() {
  const userId = useUserId();
  const { draft, isFromSaved } = useMandirDraft();
  const saved = useKeptQuery({
    queryKey: layoutKey(userId),
    queryFn: async () => (userId ? readLayout(userId) : null),
    copy: layoutCopy,
  });

  return {
    saved,
    layout: draft ?? (saved.data === null ? emptyLayout : saved.data),
    hasChanges: draft !== null,
    arrange: (layout: Layout) =>
      useMandirDraft.setState({
        draft: layout,
        isFromSaved: draft ? isFromSaved : userId !== null,
      }),
    discard: () => useMandirDraft.setState({ draft: null }),
  };
}

export function useMandirSaving() {
  const client = useQueryClient();
  return useMutation({
    async mutationFn({ userId, mayReplace }: { userId: string; mayReplace: boolean }) {
      const { draft, isFromSaved } = useMandirDraft.getState();
      if (!draft) return 'saved';
      if (!isFromSaved && !mayReplace && (await readLayout(userId))) return 'wouldReplace';
      await writeLayout(userId, draft);
      await client.cancelQueries({ queryKey: layoutKey(userId) });
      client.setQueryData(layoutKey(userId), draft);
      // Whatever was moved while this was on its way is still unsaved.
      useMandirDraft.setState((now) => ({
        draft: now.draft === draft ? null : now.draft,
        isFromSaved: true,
      }));
      return 'saved';
    },
  });
}
