import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ad } from '@domain/ads/ad';

import { Button } from '@/components/ui/Button';
import { ListPage } from '@/components/ui/ListPage';
import { EmptyState } from '@/components/ui/States';
import { useAdCity, useCityAds } from '@/hooks/useAds';
import { useAdChoices } from '@/state/adsStore';

import { CityChoice } from './CityChoice';
import { ListedAd } from './ListedAd';
import { PostAdButton } from './PostAdButton';
import { ReportSheet } from './ReportSheet';

export function AdsScreen() {
  const { t } = useTranslation('ads');
  const city = useAdCity();
  const list = useCityAds(city);
  const hasHidden = useAdChoices((choices) => choices.hiddenPosters.length > 0);
  const [objectedTo, setObjectedTo] = useState<Ad>();

  return (
    <>
      <ListPage
        title={t('title')}
        header={
          <>
            <CityChoice
              city={city}
              onChange={(chosen) => useAdChoices.setState({ city: chosen })}
            />
            {hasHidden && (
              <Button
                kind="ghost"
                compact
                icon="eye-outline"
                label={t('showHidden')}
                onPress={() => useAdChoices.setState({ hiddenPosters: [] })}
              />
            )}
          </>
        }
        footer={<PostAdButton />}
        list={list}
        keyOf={(ad) => ad.id}
        renderItem={(ad) => <ListedAd ad={ad} onObject={() => setObjectedTo(ad)} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title={t(city ? 'noneInCity' : 'whichCity')}
            text={t('invitation')}
          />
        }
      />
      {objectedTo && <ReportSheet ad={objectedTo} onClose={() => setObjectedTo(undefined)} />}
    </>
  );
}
