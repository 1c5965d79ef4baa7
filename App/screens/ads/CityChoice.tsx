import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cityOf } from '@domain/ads/ad';
import type { Language } from '@domain/core/languages';
import { nearestTown } from '@domain/geo/nearestTown';
import { regionName } from '@domain/geo/states';
import { townName } from '@domain/geo/town';
import { suggestTowns } from '@domain/geo/townSearch';

import { TownSearch } from '@/components/common/TownSearch';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useLanguage } from '@/state/settingsStore';

function cityName(city: string, language: Language): string {
  const town = suggestTowns(city).find((candidate) => cityOf(candidate) === city);
  return town ? `${townName(town, language)}, ${regionName(town.region, language)}` : city;
}

export function CityChoice({ city, onChange }: { city: string; onChange: (city: string) => void }) {
  const { t } = useTranslation('ads');
  const language = useLanguage();
  const name = useMemo(() => cityName(city, language), [city, language]);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="location-outline"
          title={name || t('chooseCity')}
          detail={city && t('changeCity')}
          onPress={() => setIsAsking(true)}
          testID="ad-city"
        />
      </RowGroup>
      {isAsking && (
        <Sheet title={t('chooseCity')} onClose={() => setIsAsking(false)}>
          <TownSearch
            onChoose={(town) => {
              // A pincode names a quarter, and ads are listed by the whole city.
              onChange(cityOf(town.pincode ? nearestTown(town) : town));
              setIsAsking(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
