import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LibraryEntry } from '@domain/jinvani/library';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Stack';
import type { Library } from '@/hooks/jinvani/useLibrary';
import { useLargeText } from '@/hooks/useTextScale';
import { useLastPlaces, type LastPlace } from '@/state/readingStore';

import { dotted, useTextWords } from './useTextWords';

function PlaceCard({ entry, place }: { entry: LibraryEntry; place: LastPlace }) {
  const { t } = useTranslation('jinvani');
  const navigation = useNavigation();
  const { title } = useTextWords(entry);
  const isLargeText = useLargeText();
  return (
    <Card
      hero
      onPress={() => navigation.navigate('Reader', { textId: entry.id, paath: place.inPaath })}
      testID="continue-reading"
    >
      <Inline gap="md">
        <Stack gap="none" fill>
          <AppText variant="label" color="onHero">
            {t('library.continue')}
          </AppText>
          <AppText variant="title" color="onHero">
            {title}
          </AppText>
          <AppText variant="caption" color="onHero">
            {dotted(t('verse', { verse: place.label }), place.inPaath && t('paath.title'))}
          </AppText>
        </Stack>
        {!isLargeText && <IconDisc name="book-outline" size={48} />}
      </Inline>
    </Card>
  );
}

export function ContinueCard({ library }: { library: Library | undefined }) {
  const place = useLastPlaces(({ places }) => places.find(({ textId }) => library?.has(textId)));
  const entry = place && library?.get(place.textId);
  return place && entry ? <PlaceCard entry={entry} place={place} /> : null;
}
