import { useTranslation } from 'react-i18next';

import type { Ad } from '@domain/ads/ad';
import { isEmail } from '@domain/ads/contact';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Inline } from '@/components/ui/Stack';
import { useContactOpening } from '@/hooks/useAds';

import { AdCard } from './AdCard';

export function ListedAd({ ad, onObject }: { ad: Ad; onObject: () => void }) {
  const { t } = useTranslation('ads');
  const opening = useContactOpening();
  const byEmail = isEmail(ad.contact);
  return (
    <AdCard ad={ad} badge={<Badge label={t(`category.${ad.category}`)} />}>
      <AppText variant="caption" color="inkSoft" maxScale={1.3} selectable>
        {ad.contact}
      </AppText>
      {opening.isError && opening.variables === ad.contact && (
        <Notice tone="bad" text={t('noAppForContact')} />
      )}
      <Inline>
        <Button
          kind="outline"
          compact
          icon={byEmail ? 'mail-outline' : 'open-outline'}
          label={t(byEmail ? 'sendEmail' : 'openLink')}
          onPress={() => opening.mutate(ad.contact)}
          style={{ flex: 1 }}
        />
        <IconButton
          icon="flag-outline"
          color="inkSoft"
          label={t('report.title')}
          onPress={onObject}
          testID="report-ad"
        />
      </Inline>
    </AdCard>
  );
}
