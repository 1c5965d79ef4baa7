import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { statusAt, type Ad } from '@domain/ads/ad';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Notice } from '@/components/ui/Notice';
import { Inline } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';

import { AdCard } from './AdCard';

const tones = { pending: 'caution', approved: 'good', rejected: 'bad', expired: 'info' } as const;

export function OwnAd({ ad, now, onRemove }: { ad: Ad; now: number; onRemove: () => void }) {
  const { t } = useTranslation(['ads', 'common']);
  const navigation = useNavigation();
  const dates = useDates();
  const status = statusAt(ad, now);
  return (
    <AdCard ad={ad} badge={<Badge tone={tones[status]} label={t(`status.${status}`)} />}>
      {status === 'rejected' && ad.reason ? <Notice tone="caution" text={ad.reason} /> : null}
      {status === 'approved' && ad.expiresAt ? (
        <Fact label={t('shownUntil')} value={dates.date(ad.expiresAt)} />
      ) : null}
      <Inline wrap>
        <Button
          kind="outline"
          compact
          icon="create-outline"
          label={t(status === 'expired' ? 'postAgain' : 'common:edit')}
          onPress={() => navigation.navigate('EditAd', { adId: ad.id })}
          style={{ flexGrow: 1 }}
        />
        <Button
          kind="ghost"
          compact
          label={t('common:remove')}
          onPress={onRemove}
          style={{ flexGrow: 1 }}
        />
      </Inline>
    </AdCard>
  );
}
