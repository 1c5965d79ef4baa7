import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Recital } from '@domain/jinvani/recital';
import type { SacredText } from '@domain/jinvani/text';

import { Lamp } from '@/components/common/Lamp';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { PAGE_PADDING, TOUCH_TARGET } from '@/theme/metrics';

import { Credit } from './Credit';
import { Flourish } from './Flourish';

const BARS_HEIGHT = 3 * TOUCH_TARGET;

export function ClosingRow({ text, recital }: { text: SacredText; recital: Recital }) {
  const { t } = useTranslation('jinvani');
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const isLast = text === recital.texts.at(-1);
  // The last row fills the screen, so that the last verse too can stand at the top.
  const minHeight = isLast ? height - BARS_HEIGHT : 0;
  return (
    <Stack style={{ padding: PAGE_PADDING, minHeight }} testID="closing">
      <Flourish>
        <Lamp size={44} />
      </Flourish>
      {isLast && (
        <AppText variant="heading" color="brand" align="center">
          {t(recital.texts.length > 1 ? 'paath.complete' : 'reader.complete')}
        </AppText>
      )}
      <Credit text={text} />
      {isLast && (
        <Button kind="outline" label={t('done', { ns: 'common' })} onPress={navigation.goBack} />
      )}
    </Stack>
  );
}
