import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListPage } from '@/components/ui/ListPage';
import { ErrorNotice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/States';
import { useAlmanac, useAlmanacRefresh, yearAhead } from '@/hooks/calendar/useAlmanac';
import { useIcsSharing } from '@/hooks/calendar/useSharing';
import { useToday } from '@/hooks/calendar/useToday';
import { createObservanceSearch } from '@domain/panchang/observances/search';

import { groupOf, kindGroups, type KindGroup } from './kindLooks';
import { byFirstDay, ObservanceCard } from './ObservanceCard';
import { TraditionPrompt } from './Prompts';

export function UpcomingScreen() {
  const { t } = useTranslation(['calendar', 'common']);
  const today = useToday();
  const almanac = useAlmanac(today);
  const refetch = useAlmanacRefresh();
  const sharing = useIcsSharing(almanac);
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<KindGroup | 'all'>('all');

  const search = useMemo(() => createObservanceSearch(almanac, yearAhead(today)), [almanac, today]);
  const found = search(query).filter(({ kind }) => group === 'all' || groupOf(kind) === group);

  function showAll() {
    setQuery('');
    setGroup('all');
  }

  return (
    <ListPage
      title={t('upcoming.title')}
      subtitle={t('ofTradition', { tradition: t(`tradition.${almanac.tradition}`) })}
      actions={
        <IconButton
          icon="share-social-outline"
          label={t('upcoming.share')}
          disabled={found.length === 0 || sharing.isPending}
          onPress={() => sharing.mutate(found)}
          testID="share-ics"
        />
      }
      header={
        <>
          <ErrorNotice error={sharing.error} />
          <TraditionPrompt />
          <Field
            label={t('upcoming.search')}
            placeholder={t('upcoming.example')}
            icon="search-outline"
            value={query}
            onChangeText={setQuery}
            maxLength={80}
            autoCorrect={false}
            returnKeyType="search"
            testID="upcoming-search"
          />
          <ChipGroup
            scroll
            label={t('upcoming.show')}
            choices={[
              { value: 'all', label: t('common:all') },
              ...kindGroups.map((value) => ({ value, label: t(`kind.${value}`) })),
            ]}
            value={group}
            onChange={setGroup}
            testID="upcoming-kind"
          />
        </>
      }
      list={{ data: byFirstDay(found, today), error: null, refetch }}
      keyOf={({ day }) => String(day)}
      renderItem={(observed) => <ObservanceCard {...observed} almanac={almanac} today={today} />}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('upcoming.none')}
          text={t('upcoming.noneHint')}
          testID="upcoming-empty"
        >
          <Button kind="outline" label={t('upcoming.showAll')} onPress={showAll} />
        </EmptyState>
      }
    />
  );
}
