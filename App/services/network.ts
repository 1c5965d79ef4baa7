import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { useConnection } from '@/state/connectionStore';

function note({ isConnected }: NetworkState): void {
  useConnection.setState({ hasNetwork: isConnected !== false });
}

const checkNetwork = (): Promise<void> => getNetworkStateAsync().then(note, () => note({}));

export function watchNetwork(): void {
  void checkNetwork();
  addNetworkStateListener(note);
  // A change that happens while the app is suspended sends no event.
  AppState.addEventListener('change', (state) => state === 'active' && void checkNetwork());
}
