import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Loading } from '@/components/ui/States';
import { useErrorText } from '@/hooks/useErrorText';
import type { PagedRows } from '@/hooks/usePagedRows';

interface PagedSectionProps<Item> {
  list: PagedRows<Item>;
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** A short list inside a longer page, so its states take little room. */
export function PagedSection<Item>({ list, empty, children }: PagedSectionProps<Item>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data, error, refetch, more } = list;

  if (!data && !error) return <Loading />;
  if (!data) {
    return (
      <Notice tone="caution" text={errorText(error)} testID="section-error">
        <Button compact kind="outline" label={t('retry')} onPress={refetch} />
      </Notice>
    );
  }
  return (
    <>
      {data.length > 0 ? children(data) : !more && empty}
      <ErrorNotice error={more?.hasFailed && error} />
      {more && (
        <Button
          compact
          kind="ghost"
          label={t('showMore')}
          busy={more.isLoading}
          onPress={more.load}
        />
      )}
    </>
  );
}
