import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { takesDonations, type Place } from '@domain/places/place';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCategories } from '@/hooks/places/usePlace';

/** Says what keeps devotees from giving to this trust, if anything does, and what to do about it. */
export function Standing({ place }: { place: Place }) {
  const { t } = useTranslation(['admin', 'profile']);
  const navigation = useNavigation();
  const categories = useCategories(place.id).data;

  if (!takesDonations(place)) {
    const isSuspended = place.status === 'suspended';
    return (
      <Notice
        tone={isSuspended ? 'caution' : 'info'}
        text={t(isSuspended ? 'home.suspended' : 'home.noDonations')}
        testID="standing"
      >
        <Button
          compact
          kind="outline"
          label={t('profile:support')}
          onPress={() =>
            navigation.navigate('Support', { message: `${place.name}, ${place.pincode}: ` })
          }
        />
      </Notice>
    );
  }

  if (!categories || categories.some(({ active }) => active)) return null;
  return (
    <Notice tone="caution" text={t('home.noCategory')} testID="standing">
      <Button
        compact
        kind="outline"
        label={t('categories.add')}
        onPress={() => navigation.navigate('AdminCategories', { placeId: place.id })}
      />
    </Notice>
  );
}
