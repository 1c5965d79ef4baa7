import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Page } from '@/components/ui/Page';
import { ErrorState } from '@/components/ui/States';

function BrokenScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Page testID="broken-screen">
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Page>
  );
}

/** A fault in one screen leaves the rest of the app usable. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>;
}
