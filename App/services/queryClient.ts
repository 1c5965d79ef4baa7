import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isOnline, useConnection } from '@/state/connectionStore';

/** Starts the key of every query that holds a user's own data, which sign-out then drops. */
export const ACCOUNT = 'account';

// Offline, a request fails at once and says so, instead of pausing behind a spinner.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export function refreshQueriesOnReturn(): void {
  onlineManager.setEventListener((setOnline) =>
    useConnection.subscribe((connection) => setOnline(isOnline(connection))),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
