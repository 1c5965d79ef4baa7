import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/theme/useColors';

export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { brand, card } = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={brand}
      colors={[brand]}
      progressBackgroundColor={card}
      onRefresh={async () => {
        setIsRefreshing(true);
        await Promise.allSettled([refresh()]);
        setIsRefreshing(false);
      }}
    />
  );
}
