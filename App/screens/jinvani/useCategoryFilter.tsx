import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { categories } from '@domain/jinvani/text';

import { Segments } from '@/components/ui/Segments';
import type { Library } from '@/hooks/jinvani/useLibrary';

const filters = ['all', ...categories] as const;

/** The segments that choose a category, and the texts in the chosen one. */
export function useCategoryFilter(library: Library | undefined) {
  const { t } = useTranslation('jinvani');
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const entries = useMemo(
    () =>
      library &&
      [...library.values()].filter(({ category }) => filter === 'all' || category === filter),
    [filter, library],
  );
  const segments = (
    <Segments
      label={t('library.category')}
      choices={filters.map((value) => ({ value, label: t(`category.${value}`) }))}
      value={filter}
      onChange={setFilter}
      testID="category"
    />
  );
  return { entries, segments };
}
