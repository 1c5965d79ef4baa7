import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '@/components/ui/AppText';
import { EmptyState, Loading } from '@/components/ui/States';
import type { Hit, Search } from '@/hooks/jinvani/useSearch';
import { gaps, PAGE_PADDING } from '@/theme/metrics';

import { ExcerptRow } from './ExcerptRow';
import { LEAST_CARD_HEIGHT } from './SplitCard';
import { TextRow } from './TextRow';

const SHORTEST_ROW = LEAST_CARD_HEIGHT + gaps.sm;

const HitRow = memo(
  function HitRow({ entry, excerpt }: Hit) {
    return excerpt ? <ExcerptRow entry={entry} excerpt={excerpt} /> : <TextRow entry={entry} />;
  },
  (before, now) => before.entry === now.entry && shallow(before.excerpt, now.excerpt),
);

/**
 * Finds and draws only the hits that have been in view, and reuses each row for the hit that takes
 * its place. A FlashList would measure and draw its rows several times for each key.
 */
export const SearchHits = memo(function SearchHits(props: { search: Search; query: string }) {
  const { search, query } = props;
  const { t } = useTranslation('jinvani');
  const [height, setHeight] = useState(0);
  const [scrolled, setScrolled] = useState({ query, screens: 0 });
  const screens = 1 + (scrolled.query === query ? scrolled.screens : 0);
  const hits = search.find(query, Math.ceil((screens * height) / SHORTEST_ROW));

  const list = useRef<ScrollView>(null);
  const hasScrolled = scrolled.screens > 0 && scrolled.query !== query;
  useEffect(() => {
    if (hasScrolled) list.current?.scrollTo({ y: 0, animated: false });
  }, [hasScrolled]);

  return (
    <ScrollView
      ref={list}
      onLayout={({ nativeEvent }) => setHeight((most) => Math.max(most, nativeEvent.layout.height))}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        const reached = contentOffset.y > 0 ? Math.ceil(contentOffset.y / height + 0.5) : 0;
        if (reached >= screens) setScrolled({ query, screens: reached });
      }}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.hits}
      testID="hits"
    >
      {!query && (
        <AppText variant="caption" color="inkSoft" testID="search-start">
          {t('search.help')}
        </AppText>
      )}
      {hits.map((hit, slot) => (
        <HitRow key={slot} {...hit} />
      ))}
      {query && hits.length === 0 ? <NoHits isFinal={search.isComplete} /> : null}
    </ScrollView>
  );
});

function NoHits({ isFinal }: { isFinal: boolean }) {
  const { t } = useTranslation('jinvani');
  if (!isFinal) return <Loading />;
  return (
    <EmptyState
      icon="search"
      title={t('search.none')}
      text={t('search.noneHelp')}
      testID="search-none"
    />
  );
}

const styles = StyleSheet.create({
  hits: { paddingHorizontal: PAGE_PADDING, paddingBottom: gaps.xl, gap: gaps.sm },
});
