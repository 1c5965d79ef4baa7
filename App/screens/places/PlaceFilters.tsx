import { useTranslation } from 'react-i18next';

import { templeSects, type PlaceFilter } from '@domain/places/nearby';
import { placeTypes } from '@domain/places/place';

import { ChipGroup } from '@/components/ui/Chip';
import { Stack } from '@/components/ui/Stack';

export const noFilter: PlaceFilter = { type: 'all', sect: 'all' };

/** The sect filter is for temples, so choosing a sect chooses them, and another type clears it. */
export function PlaceFilters(props: {
  filter: PlaceFilter;
  onChange: (filter: PlaceFilter) => void;
}) {
  const { filter, onChange } = props;
  const { t } = useTranslation(['places', 'common']);
  return (
    <Stack gap="xs">
      <ChipGroup<PlaceFilter['type']>
        scroll
        label={t('explore.typeFilter')}
        choices={[
          { value: 'all', label: t('common:all') },
          ...placeTypes.map((value) => ({ value, label: t(`type.${value}`) })),
        ]}
        value={filter.type}
        onChange={(type) => onChange({ type, sect: type === 'mandir' ? filter.sect : 'all' })}
        testID="type"
      />
      <ChipGroup<PlaceFilter['sect']>
        scroll
        label={t('explore.sectFilter')}
        choices={[
          { value: 'all', label: t('explore.anySect') },
          ...templeSects.map((value) => ({ value, label: t(`common:sect.${value}`) })),
        ]}
        value={filter.sect}
        onChange={(sect) => onChange({ type: sect === 'all' ? filter.type : 'mandir', sect })}
        testID="temple-sect"
      />
    </Stack>
  );
}
