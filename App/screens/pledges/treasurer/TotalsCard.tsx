import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { Loadable } from '@/components/ui/States';
import { useErrorText } from '@/hooks/useErrorText';

/** Room for the figures, so that the rows below do not jump when they come. */
const HEIGHT = 108;

export function TotalsCard<Totals>(props: {
  book: { totals: Loadable<Totals>; list: Loadable<unknown> };
  children: (totals: Totals) => ReactNode;
}) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data, error, refetch } = props.book.totals;

  if (data === undefined && error) {
    return props.book.list.error ? null : (
      <Notice tone="bad" text={errorText(error)}>
        <Button kind="outline" compact label={t('retry')} onPress={refetch} />
      </Notice>
    );
  }
  return (
    <Card hero gap="xs" style={{ minHeight: HEIGHT, justifyContent: 'center' }} testID="totals">
      {data === undefined ? <AppText color="onHero">{t('loading')}</AppText> : props.children(data)}
    </Card>
  );
}
