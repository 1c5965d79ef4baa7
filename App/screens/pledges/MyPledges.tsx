import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { formatRupees } from '@domain/money/amount';
import type { Pledge } from '@domain/pledges/pledge';
import { totalOutstandingOf } from '@domain/pledges/split';

import { SignInPrompt } from '@/components/common/SignInPrompt';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListPage, type ListPageHead } from '@/components/ui/ListPage';
import { Inline, Stack } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { useClosedPledges, useDuePledges } from '@/hooks/pledges/useOwnPledges';
import { useUserId } from '@/state/sessionStore';
import { gaps } from '@/theme/metrics';

import { ClosedCard, DueCard } from './list/PledgeCards';
import { listRows, type ListRow } from './list/rows';
import { TrustHeading } from './list/TrustHeading';
import { useSelection, type Selection } from './list/useSelection';
import { PayButton } from './parts/PayButton';

function Overview({ due, selection }: { due: Pledge[]; selection: Selection }) {
  const { t } = useTranslation('pledges');
  const { isOn, chosen } = selection;
  return (
    <Inline wrap justify="space-between">
      <Stack gap="none" aria-live="polite" style={{ maxWidth: '100%' }}>
        <AppText variant="caption" color="inkSoft">
          {isOn ? t('list.selected', { count: chosen.length }) : t('list.inAll')}
        </AppText>
        <AppText variant="title" color="brand" testID="pledges-total">
          {formatRupees(totalOutstandingOf(isOn ? chosen : due))}
        </AppText>
      </Stack>
      <Button
        kind="outline"
        compact
        icon={isOn ? 'close' : 'checkbox-outline'}
        label={t(isOn ? 'list.stopSelecting' : 'list.select')}
        onPress={isOn ? selection.end : selection.begin}
        testID="select"
      />
    </Inline>
  );
}

function NoPledges() {
  const { t } = useTranslation('pledges');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="ribbon-outline"
      title={t('list.none')}
      text={t('list.noneText')}
      testID="no-pledges"
    >
      <Button
        label={t('list.findTrust')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
      />
    </EmptyState>
  );
}

export function MyPledges({ header, ...head }: ListPageHead) {
  const { t } = useTranslation('pledges');
  const isSignedIn = useUserId() !== null;
  const due = useDuePledges();
  const closed = useClosedPledges();
  const selection = useSelection(due.data ?? []);
  const rows = useMemo(() => {
    const isKnown = due.data?.length || closed.data;
    return due.data && isKnown ? listRows(due.data, closed.data ?? []) : undefined;
  }, [due.data, closed.data]);
  const list = {
    data: isSignedIn ? rows : [],
    error: due.error ?? closed.error,
    refetch: () => isSignedIn && Promise.all([due.refetch(), closed.refetch()]),
    more: closed.more,
  };

  function renderRow(row: ListRow, index: number) {
    switch (row.kind) {
      case 'trust':
        return <TrustHeading pledges={row.pledges} selection={selection} isFirst={index === 0} />;
      case 'due':
        return <DueCard pledge={row.pledge} selection={selection} />;
      case 'closed':
        return <ClosedCard pledge={row.pledge} />;
      case 'earlier':
        return (
          <AppText variant="heading" role="heading" style={index > 0 && { paddingTop: gaps.md }}>
            {t('list.earlier')}
          </AppText>
        );
    }
  }

  const count = selection.chosen.length;
  return (
    <GestureHandlerRootView>
      <ListPage
        {...head}
        header={
          <>
            {header}
            {due.data?.length ? <Overview due={due.data} selection={selection} /> : null}
          </>
        }
        footer={
          selection.isOn && (
            <Inline>
              <IconButton icon="close" label={t('list.stopSelecting')} onPress={selection.end} />
              <PayButton
                pledges={selection.chosen}
                label={count > 0 ? t('list.paySelected', { count }) : t('list.tickSome')}
                onLeave={selection.end}
                testID="pay-selected"
                style={{ flex: 1 }}
              />
            </Inline>
          )
        }
        list={list}
        renderItem={renderRow}
        keyOf={({ kind, id }) => `${kind}/${id}`}
        kindOf={({ kind }) => kind}
        empty={
          isSignedIn ? (
            <NoPledges />
          ) : (
            <SignInPrompt icon="ribbon-outline" text={t('list.signIn')} />
          )
        }
      />
    </GestureHandlerRootView>
  );
}
