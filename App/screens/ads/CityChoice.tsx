import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cityOf } from '@domain/ads/ad';
import { nearestTown } from '@domain/geo/nearestTown';

import { TownSearch } from '@/components/common/TownSearch';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';

export function CityChoice({ city, onChange }: { city: string; onChange: (city: string) => void }) {
  const { t } = useTranslation('ads');
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="location-outline"
          title={city || t('chooseCity')}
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
