import { useTranslation } from 'react-i18next';

import type { LibraryEntry } from '@domain/jinvani/library';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListPage } from '@/components/ui/ListPage';
import { EmptyState } from '@/components/ui/States';
import { useLibrary, useLibraryList, usePaath } from '@/hooks/jinvani/useLibrary';
import { useTransfer } from '@/hooks/jinvani/useTextKeeping';
import type { ScreenProps } from '@/navigation/routes';
import { swapInPaath } from '@/state/readingStore';

import { SplitCard } from './SplitCard';
import { useTextWords } from './useTextWords';

const moves = [
  { direction: 'up', by: -1 },
  { direction: 'down', by: 1 },
] as const;

interface PaathRowProps {
  entry: LibraryEntry;
  index: number;
  paath: LibraryEntry[];
  onOpen: () => void;
}

function PaathRow({ entry, index, paath, onOpen }: PaathRowProps) {
  const { t } = useTranslation('jinvani');
  const { title } = useTextWords(entry);
  const { error } = useTransfer(entry.id);
  const isMissing = entry.keptIn === 'online';
  const arrows = moves.map(({ direction, by }) => {
    const neighbour = paath[index + by];
    return (
      <IconButton
        key={direction}
        bare
        icon={`arrow-${direction}`}
        label={t(`paath.${direction}`, { title })}
        disabled={!neighbour}
        onPress={() => neighbour && swapInPaath(entry.id, neighbour.id)}
        testID={`${direction}-${entry.id}`}
      />
    );
  });
  return (
    <SplitCard onPress={onOpen} aside={arrows} error={error} testID={`paath-text-${entry.id}`}>
      <AppText variant="strong" size={16} maxScale={1.7}>
        {`${index + 1}. ${title}`}
      </AppText>
      <AppText variant="caption" color={isMissing ? 'caution' : 'inkSoft'}>
        {isMissing ? t('paath.missing') : t('verses', { count: entry.verseCount })}
      </AppText>
    </SplitCard>
  );
}

export function PaathScreen({ navigation }: ScreenProps<'Paath'>) {
  const { t } = useTranslation('jinvani');
  const paath = usePaath(useLibrary());
  const list = useLibraryList(paath);
  const first = paath?.find(({ keptIn }) => keptIn !== 'online') ?? paath?.[0];
  const readFrom = ({ id }: LibraryEntry) =>
    navigation.navigate('Reader', { textId: id, verse: 1, paath: true });
  const choose = (
    <Button
      compact
      kind={first ? 'outline' : 'filled'}
      icon="list-outline"
      label={t('paath.choose')}
      onPress={() => navigation.navigate('PaathChoice')}
      testID="paath-choose"
    />
  );
  return (
    <ListPage
      title={t('paath.title')}
      subtitle={t('paath.about')}
      header={first && choose}
      footer={
        first && (
          <Button
            icon="play"
            label={t('paath.begin')}
            onPress={() => readFrom(first)}
            testID="paath-begin"
          />
        )
      }
      list={list}
      renderItem={(entry, index) => (
        <PaathRow entry={entry} index={index} paath={paath ?? []} onOpen={() => readFrom(entry)} />
      )}
      keyOf={(entry) => entry.id}
      empty={
        <EmptyState icon="sunny-outline" title={t('paath.empty')} testID="no-paath">
          {choose}
        </EmptyState>
      }
      testID="paath"
    />
  );
}
