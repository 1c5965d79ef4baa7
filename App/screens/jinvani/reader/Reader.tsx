import { useIsFocused } from '@react-navigation/native';
import { use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { excerptOf, type Recital, type RecitalRow } from '@domain/jinvani/recital';

import { IconButton } from '@/components/ui/IconButton';
import { PageFrame } from '@/components/ui/PageFrame';
import { useReaderSettings } from '@/state/readerStore';
import { SchemeContext } from '@/theme/useColors';

import { useTextWords } from '../useTextWords';
import { ContentsSheet } from './ContentsSheet';
import { FromStartOffer } from './FromStartOffer';
import { OptionsSheet } from './OptionsSheet';
import { ReaderBar } from './ReaderBar';
import { usePlace } from './usePlace';
import { useTypesetting } from './useTypesetting';
import { VerseList } from './VerseList';
import { VerseSheet } from './VerseSheet';

/** In points a second. Larger letters make lines both taller and more, and the pace is in words. */
const speedAt = (pace: number, size: number): number => 5 * 1.4 ** pace * (size / 20) ** 1.75;

export function Reader(props: { recital: Recital; textId: string; verse: number | undefined }) {
  const { recital, textId, verse } = props;
  const { t } = useTranslation('jinvani');
  const isNight = use(SchemeContext) === 'dark';
  const { row, setRow, jumps, jumpTo, hasJustResumed } = usePlace(recital, textId, verse);
  const { title } = useTextWords(row.text);
  const typesetting = useTypesetting(row.text);
  const pace = useReaderSettings((settings) => settings.pace);
  const [sheet, setSheet] = useState<'contents' | 'options' | RecitalRow>();
  const [isScrolling, setIsScrolling] = useState(false);
  const stopScrolling = useCallback(() => setIsScrolling(false), []);
  const isMoving = useIsFocused() && isScrolling && !sheet;
  const closeSheet = () => setSheet(undefined);

  function goTo(position: number) {
    jumpTo({ textId: row.text.id, position });
    closeSheet();
  }

  const actions = (
    <>
      <IconButton
        role="switch"
        aria-checked={isNight}
        icon={isNight ? 'sunny-outline' : 'moon-outline'}
        label={t('reader.night')}
        onPress={() => useReaderSettings.setState({ night: !isNight })}
        testID="night"
      />
      <IconButton
        icon="options-outline"
        label={t('reader.options')}
        onPress={() => setSheet('options')}
        testID="open-options"
      />
    </>
  );

  return (
    <PageFrame
      plain
      barTitle={row.kind === 'opening' ? undefined : title}
      actions={actions}
      testID="reader"
    >
      <View style={{ flex: 1 }}>
        <VerseList
          // Whatever would shift the verses starts the list again at the one being read.
          key={`${typesetting.key}/${jumps}/${recital.rowCount}`}
          recital={recital}
          startIndex={recital.indexOf(excerptOf(row))}
          typesetting={typesetting}
          scrollSpeed={isMoving ? speedAt(pace, typesetting.size) : 0}
          onReach={setRow}
          onScrolledToEnd={stopScrolling}
          onPressVerse={setSheet}
        />
        {hasJustResumed && <FromStartOffer onPress={() => goTo(1)} />}
      </View>
      <ReaderBar
        row={row}
        isScrolling={isScrolling}
        onScrolling={setIsScrolling}
        onContents={() => setSheet('contents')}
      />
      {sheet === 'contents' && <ContentsSheet row={row} onGo={goTo} onClose={closeSheet} />}
      {sheet === 'options' && <OptionsSheet text={row.text} onClose={closeSheet} />}
      {typeof sheet === 'object' && <VerseSheet row={sheet} onClose={closeSheet} />}
    </PageFrame>
  );
}
