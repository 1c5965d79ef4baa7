import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NAME_MAX } from '@domain/account/user';
import { startOfIndiaDay, type Period } from '@domain/pledges/period';

import { FilterMenu } from '@/components/common/FilterMenu';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Inline, Stack } from '@/components/ui/Stack';
import { useCategories } from '@/hooks/places/usePlace';
import { useDates } from '@/hooks/useDates';
import { device } from '@/services/outside';

import type { BookFiltering } from './useBookFilter';

function DayButton({ end, filtering }: { end: keyof Period; filtering: BookFiltering }) {
  const { t } = useTranslation('pledges');
  const { DatePicker } = device();
  const [isPicking, setIsPicking] = useState(false);
  const day = filtering.chosenPeriod[end];
  const label = t(`period.${end}`, { date: useDates().shortDate(startOfIndiaDay(day)) });
  return (
    <>
      <Button
        kind="outline"
        compact
        style={{ flexGrow: 1 }}
        label={label}
        onPress={() => setIsPicking(true)}
        testID={end}
      />
      {isPicking && (
        <DatePicker
          label={t('period.chosen')}
          mode="date"
          value={parseISO(day)}
          onPick={(picked) => filtering.chooseDay(end, lightFormat(picked, 'yyyy-MM-dd'))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function BookFilters({
  filtering,
  children,
}: {
  filtering: BookFiltering;
  children?: ReactNode;
}) {
  const { t } = useTranslation('pledges');
  const { placeId, categoryId } = filtering.filter;
  const [isSearching, setIsSearching] = useState(filtering.typedName !== '');
  const categories = useCategories(placeId).data ?? [];
  return (
    <Stack>
      <Inline wrap gap="xs">
        {children}
        <FilterMenu
          label={t('period.title')}
          choices={filtering.periodChoices.map((value) => ({ value, label: t(`period.${value}`) }))}
          value={filtering.periodChoice}
          onChange={filtering.choosePeriod}
          testID="period"
        />
        {filtering.periodChoice === 'chosen' && (
          <Inline wrap gap="xs" style={{ width: '100%' }}>
            <DayButton end="firstDay" filtering={filtering} />
            <DayButton end="lastDay" filtering={filtering} />
          </Inline>
        )}
        <FilterMenu
          label={t('category')}
          choices={[
            { value: null, label: t('book.allCategories') },
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={categoryId}
          onChange={filtering.setCategoryId}
          testID="category"
        />
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={t('book.search')}
          aria-expanded={isSearching}
          onPress={() => {
            setIsSearching(!isSearching);
            filtering.setTypedName('');
          }}
          testID="search"
        />
      </Inline>
      {isSearching && (
        <Field
          autoFocus
          label={t('book.search')}
          icon="search"
          value={filtering.typedName}
          onChangeText={filtering.setTypedName}
          maxLength={NAME_MAX}
          autoCorrect={false}
          enterKeyHint="search"
          testID="search-name"
        />
      )}
    </Stack>
  );
}
