import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCell } from '@/components/ui/ListCell';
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

const keyOf = ({ entry, excerpt }: Hit) => `${entry.id}/${excerpt?.position}`;
const kindOf = ({ excerpt }: Hit) => (excerpt ? 'verse' : 'text');

function Hits({ query }: { query: string }) {
  const { hits, isComplete } = useSearch(query);
  const { t } = useTranslation('jinvani');
  const list = useRef<FlashListRef<Hit>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [query]);
  const state = query ? 'none' : 'start';
  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      data={hits}
      renderItem={renderHit}
      keyExtractor={keyOf}
      getItemType={kindOf}
      // Rows beyond the screen would be drawn again for every letter.
      drawDistance={0}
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
}

function Search() {
  const { t } = useTranslation('jinvani');
  const [typed, setTyped] = useState('');
  return (
    <>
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
      <Hits query={typed.trim()} />
    </>
  );
}

export function SearchScreen() {
  const { t } = useTranslation('jinvani');
  return (
    <PageFrame barTitle={t('search.title')} testID="search">
      <Search />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: PAGE_PADDING, paddingBottom: gaps.md },
  hit: { paddingBottom: gaps.sm },
});
