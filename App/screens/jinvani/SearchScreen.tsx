import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { PageFrame } from '@/components/ui/PageFrame';
import { EmptyState, Loading } from '@/components/ui/States';
import { useSearch, type Hit } from '@/hooks/jinvani/useSearch';
import { gaps, PAGE_PADDING } from '@/theme/metrics';

import { ExcerptRow } from './ExcerptRow';
import { TextRow } from './TextRow';

const renderHit = ({ item: { entry, excerpt } }: { item: Hit }) => (
  <View style={styles.hit}>
    {excerpt ? <ExcerptRow entry={entry} excerpt={excerpt} /> : <TextRow entry={entry} />}
  </View>
);

// Memoised, so that a letter shows in the field before its hits are looked for.
const Hits = memo(function Hits({ query, hits, isComplete }: ReturnType<typeof useSearch>) {
  const { t } = useTranslation('jinvani');
  const list = useRef<FlashListRef<Hit>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);
  const state = query ? 'none' : 'start';
  return (
    <FlashList
      ref={list}
      data={hits}
      renderItem={renderHit}
      getItemType={(hit) => (hit.excerpt ? 'verse' : 'text')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.padded}
      ListEmptyComponent={
        query && !isComplete ? (
          <Loading />
        ) : (
          <EmptyState
            icon="search"
            title={t(`search.${state}`)}
            text={t(`search.${state}Help`)}
            testID={`search-${state}`}
          />
        )
      }
    />
  );
});

export function SearchScreen() {
  const { t } = useTranslation('jinvani');
  const [typed, setTyped] = useState('');
  const search = useSearch(typed);
  return (
    <PageFrame barTitle={t('search.title')} testID="search">
      <View style={styles.padded}>
        <Field
          label={t('search.label')}
          icon="search"
          value={typed}
          onChangeText={setTyped}
          maxLength={200}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          testID="search-field"
        />
      </View>
      <Hits {...search} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: PAGE_PADDING, paddingBottom: gaps.md },
  hit: { paddingBottom: gaps.sm },
});
