import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { useConnection } from '@/state/connectionStore';

function note({ isConnected }: NetworkState): void {
  useConnection.setState({ hasNetwork: isConnected !== false });
}

const checkNetwork = (): Promise<void> => getNetworkStateAsync().then(note, () => note({}));

export function watchNetwork(): void {
  void checkNetwork();
  // Android may tell an app in the background that there is no network, and iOS tells it nothing.
  addNetworkStateListener((state) => AppState.currentState !== 'background' && note(state));
  AppState.addEventListener('change', (state) => state === 'active' && void checkNetwork());
}
