import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecitalRow } from '@domain/jinvani/recital';
import { countVerses } from '@domain/jinvani/text';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { paces, textSizes, useReaderSettings } from '@/state/readerStore';
import { gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Stepper } from './Stepper';

interface ReaderBarProps {
  row: RecitalRow;
  isScrolling: boolean;
  onScrolling: (isScrolling: boolean) => void;
  onContents: () => void;
}

/** Under the thumb: the size, the place, and scrolling by itself, whose pace then takes their room. */
export function ReaderBar({ row, isScrolling, onScrolling, onContents }: ReaderBarProps) {
  const { t } = useTranslation('jinvani');
  const colors = useColors();
  const { size, pace } = useReaderSettings();
  const { label, position } = row.verse;
  const total = countVerses(row.text);
  return (
    <View style={{ backgroundColor: colors.inset }}>
      <View style={{ backgroundColor: colors.line }}>
        <View
          style={{
            height: 3,
            width: `${(100 * position) / total}%`,
            backgroundColor: colors.action,
          }}
        />
      </View>
      <Inline gap="xs" style={styles.controls}>
        {isScrolling ? (
          <>
            <Stepper
              steps={paces}
              value={pace}
              onChange={(chosen) => useReaderSettings.setState({ pace: chosen })}
              labels={{ less: t('reader.slower'), more: t('reader.faster') }}
              testID="pace"
            />
            <AppText variant="strong" align="center" maxScale={1.3} style={styles.fill}>
              {t('reader.pace', { pace })}
            </AppText>
          </>
        ) : (
          <>
            <Stepper
              steps={textSizes}
              value={size}
              onChange={(chosen) => useReaderSettings.setState({ size: chosen })}
              mark="A"
              labels={{ less: t('reader.smaller'), more: t('reader.larger') }}
              testID="size"
            />
            <Tappable
              aria-label={`${t('verse', { verse: label })}. ${t('contents.goTo')}`}
              onPress={onContents}
              style={[styles.fill, styles.place]}
              testID="place"
            >
              <Icon name="list-outline" size={20} />
              <AppText variant="strong" maxScale={1.25} testID="place-label">
                {row.text.numbering === 'bySection' ? label : `${label} / ${total}`}
              </AppText>
            </Tappable>
          </>
        )}
        <IconButton
          bare
          icon={isScrolling ? 'pause' : 'play'}
          label={t(isScrolling ? 'reader.pause' : 'reader.scroll')}
          color="onAction"
          onPress={() => onScrolling(!isScrolling)}
          style={{ backgroundColor: colors.action }}
          testID="auto-scroll"
        />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: gaps.lg, paddingVertical: gaps.xs },
  fill: { flex: 1 },
  place: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: gaps.xs },
});
