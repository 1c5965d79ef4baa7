import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PagedRows } from '@/hooks/usePagedRows';
import { gaps, PAGE_PADDING } from '@/theme/metrics';

import { Button } from './Button';
import { ListCell } from './ListCell';
import { ErrorNotice } from './Notice';
import { PageFrame, PageTitle, type PageFrameProps, type PageTitleProps } from './PageFrame';
import { Stack } from './Stack';
import { Loaded, type Loadable } from './States';
import { usePullToRefresh } from './usePullToRefresh';

export interface ListPageHead extends PageFrameProps, PageTitleProps {
  /** Between the title and the rows; it scrolls with them. */
  header?: ReactNode;
}

interface ListPageProps<Item> extends ListPageHead {
  /** From `usePagedRows`, or any query of an array. */
  list: Loadable<readonly Item[]> & Pick<PagedRows<Item>, 'more'>;
  /** Rows are recycled, so state that belongs to one item lives outside its row. */
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  kindOf?: (item: Item) => string;
  empty: ReactNode;
}

/** A screen that is one long list, with its loading, error, empty and next-page states. */
export function ListPage<Item>(props: ListPageProps<Item>) {
  const { title, subtitle, header, list, renderItem, keyOf, kindOf, empty, ...frame } = props;
  const { t } = useTranslation();
  const { more } = list;
  const refreshControl = usePullToRefresh(list.refetch);

  return (
    <PageFrame {...frame}>
      <FlashList
        CellRendererComponent={ListCell}
        data={list.data ?? []}
        renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
        keyExtractor={keyOf}
        getItemType={kindOf}
        // On by default, which would hide a new first row above the top of the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReached={more?.hasFailed ? undefined : more?.load}
        ListHeaderComponent={
          <Stack gap="lg" style={styles.header}>
            <PageTitle title={title} subtitle={subtitle} {...frame} />
            {header}
          </Stack>
        }
        ListEmptyComponent={<Loaded query={list}>{() => empty}</Loaded>}
        ListFooterComponent={
          more && (
            <Stack>
              <ErrorNotice error={more.hasFailed && list.error} />
              <Button
                kind="ghost"
                label={t('showMore')}
                busy={more.isLoading}
                onPress={more.load}
              />
            </Stack>
          )
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: gaps.xl },
  header: { paddingBottom: gaps.lg },
  row: { paddingBottom: gaps.sm },
});
