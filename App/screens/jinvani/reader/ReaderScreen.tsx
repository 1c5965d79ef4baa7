import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Page } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ErrorState, Loading } from '@/components/ui/States';
import { useKeptAwake } from '@/hooks/jinvani/useKeptAwake';
import { useLibraryRefresh } from '@/hooks/jinvani/useLibrary';
import { useRecital } from '@/hooks/jinvani/useRecital';
import { useTransfer } from '@/hooks/jinvani/useTextKeeping';
import type { ScreenProps } from '@/navigation/routes';
import { useReaderSettings } from '@/state/readerStore';
import { schemes } from '@/theme/colors';
import { SchemeContext } from '@/theme/useColors';

import { Reader } from './Reader';

function OpenedText({ textId, verse, paath = false }: ScreenProps<'Reader'>['route']['params']) {
  const { t } = useTranslation();
  const { data: recital, error, refetch } = useRecital(textId, paath);
  const { fraction } = useTransfer(textId);
  useLibraryRefresh();
  if (recital) return <Reader recital={recital} textId={textId} verse={verse} />;
  return (
    <Page plain>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />}
      {fraction ? <ProgressBar label={t('loading')} fraction={fraction} /> : null}
    </Page>
  );
}

export function ReaderScreen({ route: { params } }: ScreenProps<'Reader'>) {
  const phoneScheme = use(SchemeContext);
  const isNight = useReaderSettings((settings) => settings.night) ?? phoneScheme === 'dark';
  const scheme = isNight ? 'dark' : 'light';
  const isFocused = useIsFocused();
  const height = useSafeAreaInsets().bottom;
  const backgroundColor = schemes[scheme].inset;
  useKeptAwake();
  return (
    <SchemeContext value={scheme}>
      {isFocused && <StatusBar style={isNight ? 'light' : 'dark'} />}
      <OpenedText key={`${params.textId}/${params.verse}`} {...params} />
      {/* The navigator paints the strip under the home bar in the phone's own scheme. */}
      <View
        style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height, backgroundColor }}
      />
    </SchemeContext>
  );
}
