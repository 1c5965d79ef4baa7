import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { use, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { FlashMessage } from '@/components/ui/FlashMessage';
import { ExtraTextScale, TextScale } from '@/hooks/useTextScale';
import { SchemeContext, useColors } from '@/theme/useColors';

import { BackgroundWork } from './BackgroundWork';
import { linking } from './linking';
import { RootStack } from './RootStack';

export function Navigator({ onShown }: { onShown: () => void }) {
  const colors = useColors();
  const [hasPainted, setHasPainted] = useState(false);
  const textScale = useWindowDimensions().fontScale * use(ExtraTextScale);
  const theme: Theme = {
    fonts: DefaultTheme.fonts,
    dark: use(SchemeContext) === 'dark',
    colors: {
      primary: colors.brand,
      background: colors.page,
      card: colors.card,
      text: colors.ink,
      border: colors.line,
      notification: colors.bad,
    },
  };

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => {
        onShown();
        requestAnimationFrame(() => setTimeout(() => setHasPainted(true)));
      }}
    >
      <TextScale value={textScale}>
        <RootStack />
        <FlashMessage />
      </TextScale>
      {hasPainted && <BackgroundWork />}
    </NavigationContainer>
  );
}
