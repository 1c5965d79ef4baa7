import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigator } from '@/navigation/Navigator';
import { prepareLaunch } from '@/services/launch';
import type { Outside } from '@/services/outside';
import { queryClient } from '@/services/queryClient';
import { holdSplash, liftSplash } from '@/services/splash';
import { SchemeContext } from '@/theme/useColors';

holdSplash();

export function App({ outside }: { outside: Outside }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => void prepareLaunch(outside).then(() => setIsPrepared(true)), [outside]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SchemeContext value={scheme}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          {isPrepared && <Navigator onShown={liftSplash} />}
        </QueryClientProvider>
      </SchemeContext>
    </SafeAreaProvider>
  );
}
