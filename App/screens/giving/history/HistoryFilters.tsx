import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { yearsOfGiving, type GivingSummary } from '@domain/payments/givingSummary';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceList } from '@/components/ui/ChoiceList';
import type { Choosing } from '@/components/ui/choices';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Inline } from '@/components/ui/Stack';
import type { HistoryFilter } from '@/services/giving/history';
import { gaps } from '@/theme/metrics';

function Filter(props: Choosing<string | null>) {
  const { label, choices, value, onChange, testID } = props;
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value)?.label;
  return (
    <>
      <Card
        aria-label={`${label}: ${chosen}`}
        gap="xs"
        selected={value !== null}
        onPress={() => setIsOpen(true)}
        style={styles.filter}
        testID={testID}
      >
        <AppText variant="strong" size={14}>
          {chosen}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Card>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ChoiceList
            {...props}
            testID={`${testID}-choice`}
            onChange={(next) => {
              setIsOpen(false);
              onChange(next);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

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
      <Filter
        label={t('history.year')}
        choices={[{ value: null, label: t('history.allYears') }, ...years]}
        value={filter.year}
        onChange={(year) => onChange({ ...filter, year })}
        testID="filter-year"
      />
      <Filter
        label={t('history.trust')}
        choices={[{ value: null, label: t('history.allTrusts') }, ...trusts]}
        value={filter.placeId}
        onChange={(placeId) => onChange({ ...filter, placeId })}
        testID="filter-trust"
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
    paddingVertical: gaps.xs,
  },
});
