import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { gaps, PAGE_PADDING } from '@/theme/metrics';

import { PageFrame, PageTitle, type PageFrameProps, type PageTitleProps } from './PageFrame';
import { usePullToRefresh } from './usePullToRefresh';

interface PageProps extends PageFrameProps, Partial<PageTitleProps> {
  children: ReactNode;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
}

export function Page({ title, subtitle, children, onRefresh, scrollRef, ...frame }: PageProps) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <PageFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        // A page of plain text has nothing else by which a keyboard could scroll it.
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {title ? <PageTitle title={title} subtitle={subtitle} {...frame} /> : null}
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: gaps.xxl, gap: gaps.lg },
});
