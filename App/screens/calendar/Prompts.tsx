import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useTradition } from '@/hooks/calendar/useCalendarChoices';

import { PlaceSheet } from './PlaceSheet';
import { TraditionSheet } from './TraditionSheet';

/** Stands where times would be, since a guessed sunset could break someone's fast. */
export function PlacePrompt() {
  const { t } = useTranslation('calendar');
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Notice tone="brand" icon="location-outline" text={t('place.needed')}>
      <Button
        compact
        label={t('place.choose')}
        onPress={() => setIsAsking(true)}
        testID="choose-place"
      />
      {isAsking && <PlaceSheet onClose={() => setIsAsking(false)} />}
    </Notice>
  );
}

/** Shows only to a Shwetambar who has not chosen a tradition. */
export function TraditionPrompt() {
  const { t } = useTranslation('calendar');
  const [isAsking, setIsAsking] = useState(false);
  if (useTradition()) return null;
  return (
    <Notice tone="caution" text={t('traditionNeeded')}>
      <Button
        compact
        label={t('chooseTradition')}
        onPress={() => setIsAsking(true)}
        testID="choose-tradition"
      />
      {isAsking && <TraditionSheet onClose={() => setIsAsking(false)} />}
    </Notice>
  );
}
