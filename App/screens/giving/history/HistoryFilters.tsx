import { useTranslation } from 'react-i18next';

import { yearsOfGiving, type GivingSummary } from '@domain/payments/givingSummary';

import { FilterMenu } from '@/components/common/FilterMenu';
import { Inline } from '@/components/ui/Stack';
import type { HistoryFilter } from '@/services/giving/history';

interface HistoryFiltersProps {
  summary: GivingSummary;
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ summary, filter, onChange }: HistoryFiltersProps) {
  const { t } = useTranslation('giving');
  const years = yearsOfGiving(summary).map((value) => ({ value, label: value }));
  const trusts = Object.entries(summary.placeNames)
    .map(([value, label]) => ({ value, label }))
    .sort((one, other) => (one.label < other.label ? -1 : 1));

  if (years.length === 0) return null;
  return (
    <Inline gap="xs" wrap>
      <FilterMenu
        label={t('history.year')}
        choices={[{ value: null, label: t('history.allYears') }, ...years]}
        value={filter.year}
        onChange={(year) => onChange({ ...filter, year })}
        testID="filter-year"
      />
      <FilterMenu
        label={t('history.trust')}
        choices={[{ value: null, label: t('history.allTrusts') }, ...trusts]}
        value={filter.placeId}
        onChange={(placeId) => onChange({ ...filter, placeId })}
        testID="filter-trust"
      />
    </Inline>
  );
}
