import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { townName } from '@domain/geo/town';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListPage } from '@/components/ui/ListPage';
import { Notice } from '@/components/ui/Notice';
import { PageFrame } from '@/components/ui/PageFrame';
import { Inline, Stack } from '@/components/ui/Stack';
import { useNearbyPlaces } from '@/hooks/places/useNearbyPlaces';
import type { OriginControls } from '@/hooks/places/useOrigin';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useLargeText } from '@/hooks/useTextScale';
import type { Origin } from '@/state/exploreStore';
import { useLanguage } from '@/state/settingsStore';
import { gaps, PAGE_PADDING } from '@/theme/metrics';

import { PlacesMap } from './map/PlacesMap';
import { NoPlaces } from './NoPlaces';
import { OriginSearch } from './OriginSearch';
import { noFilter, PlaceFilters } from './PlaceFilters';
import { PlaceRow } from './PlaceRow';
import { ViewToggle } from './ViewToggle';

/** The list and the map are two views of the same rows. */
export function ExploreResults({ origin, controls }: { origin: Origin; controls: OriginControls }) {
  const { t } = useTranslation(['places', 'common']);
  const language = useLanguage();
  const isLargeText = useLargeText();
  const [filter, setFilter] = useState(noFilter);
  const [wantsMap, setWantsMap] = useState(false);
  const list = useNearbyPlaces(origin, filter);
  const count = list.data?.length;
  // With nothing to pin, the list says why and what to do.
  const showsMap = wantsMap && (count === undefined ? !list.error : count > 0);
  useAndroidBack(showsMap ? () => setWantsMap(false) : undefined);

  const { town } = origin;
  const near = town
    ? t('explore.near', { town: [townName(town, language), town.pincode].join(' ').trim() })
    : t('explore.nearYou');
  const filters = <PlaceFilters filter={filter} onChange={setFilter} />;
  const summary = count ? (
    <AppText
      variant="caption"
      color="inkSoft"
      maxScale={1.5}
      aria-live="polite"
      testID="explore-count"
    >
      {t('explore.count', { count, km: list.radiusKm })}
    </AppText>
  ) : null;
  const toggle = (
    <ViewToggle
      to={showsMap ? 'list' : 'map'}
      disabled={!showsMap && !count}
      onPress={() => setWantsMap(!showsMap)}
    />
  );

  if (showsMap) {
    return (
      <PageFrame>
        <Stack gap="sm" style={styles.mapHeader}>
          <Inline>
            <Stack gap="none" fill>
              {!isLargeText && (
                <AppText variant="heading" role="heading">
                  {near}
                </AppText>
              )}
              {summary}
            </Stack>
            {toggle}
          </Inline>
          {filters}
        </Stack>
        <PlacesMap centre={origin} list={list} />
      </PageFrame>
    );
  }

  return (
    <ListPage
      title={t('common:tab.Explore')}
      subtitle={near}
      actions={toggle}
      header={
        <Stack gap="sm" style={styles.listHeader}>
          <OriginSearch controls={controls} />
          {filters}
          {town?.approximate && (
            <Notice
              text={t('explore.approximate', { pincode: town.pincode })}
              testID="explore-approximate"
            />
          )}
          {list.widened && count ? (
            <Notice text={t('explore.widened')} testID="explore-widened" />
          ) : null}
          {count === undefined && list.error && controls.returnToLast ? (
            <Button
              kind="outline"
              label={t('explore.lastResults')}
              onPress={controls.returnToLast}
              testID="explore-last"
            />
          ) : null}
          {summary}
        </Stack>
      }
      list={list}
      keyOf={(row) => row.place.id}
      renderItem={(row) => <PlaceRow row={row} />}
      empty={
        <NoPlaces onClearFilter={filter.type === 'all' ? undefined : () => setFilter(noFilter)} />
      }
    />
  );
}

const styles = StyleSheet.create({
  mapHeader: { paddingHorizontal: PAGE_PADDING, paddingVertical: gaps.sm },
  // Tighter than other pages' headers, so that a small phone shows rows without scrolling.
  listHeader: { marginVertical: -gaps.sm },
});
