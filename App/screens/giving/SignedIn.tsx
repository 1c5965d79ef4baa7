import type { ReactNode } from 'react';

import { SignInPrompt } from '@/components/common/SignInPrompt';
import { Page } from '@/components/ui/Page';
import { useUserId } from '@/state/sessionStore';

/** A link or a push can open a donor's own screen on a phone that has signed out since. */
export function SignedIn(props: { title: string; children: (userId: string) => ReactNode }) {
  const userId = useUserId();
  if (userId) return props.children(userId);
  return (
    <Page title={props.title}>
      <SignInPrompt />
    </Page>
  );
}
