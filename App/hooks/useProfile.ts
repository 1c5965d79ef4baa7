import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Profile, User } from '@domain/account/user';
import { Refusal } from '@domain/core/refusal';
import { MINUTE } from '@domain/core/time';

import { changeProfile, readProfile } from '@/services/profile';
import { ACCOUNT } from '@/services/queryClient';
import { useUserId } from '@/state/sessionStore';

const profileKey = (userId: string | null) => [ACCOUNT, userId, 'profile'];

/** Has no offline copy, because it holds the full PAN. */
export function useProfile() {
  const userId = useUserId();
  return useQuery({
    queryKey: profileKey(userId),
    queryFn: userId ? () => readProfile(userId) : skipToken,
    staleTime: 5 * MINUTE,
  });
}

export function useProfileChange() {
  const userId = useUserId();
  const client = useQueryClient();
  return useMutation({
    async mutationFn(changes: Partial<Profile>) {
      if (!userId) throw new Refusal('unauthenticated', 'common:error.signInNeeded');
      await changeProfile(userId, changes);
      client.setQueryData<User | null>(
        profileKey(userId),
        (user) => user && { ...user, ...changes },
      );
    },
  });
}
