import { useTranslation } from 'react-i18next';

import { scripts, type Script } from '@domain/core/scripts';
import { isConvertible } from '@domain/jinvani/letters/convert';
import type { LibraryEntry } from '@domain/jinvani/library';
import { hasMeanings, type SacredText } from '@domain/jinvani/text';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/Chip';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useEntry, useTextKeeping } from '@/hooks/jinvani/useTextKeeping';
import { useReaderSettings, useReadingScript } from '@/state/readerStore';

import { Credit } from './Credit';

// Each in its own letters, so that it can be found by someone who reads no other.
const scriptNames: Record<Script, string> = {
  devanagari: 'देवनागरी',
  gujarati: 'ગુજરાતી',
  kannada: 'ಕನ್ನಡ',
  tamil: 'தமிழ்',
  latin: 'Roman',
};

function KeepingRows({ entry }: { entry: LibraryEntry }) {
  const { t } = useTranslation('jinvani');
  const { isBusy, error, setSaved, isInPaath, setInPaath } = useTextKeeping(entry);
  return (
    <>
      <RowGroup>
        <ToggleRow
          title={t('paath.include')}
          value={isInPaath}
          onChange={setInPaath}
          testID="in-paath"
        />
        {entry.keptIn !== 'shelf' && (
          <ToggleRow
            title={t('save.toggle')}
            detail={isBusy ? t('save.busy') : undefined}
            value={entry.keptIn === 'saved'}
            disabled={isBusy}
            onChange={setSaved}
            testID="keep-saved"
          />
        )}
      </RowGroup>
      <ErrorNotice error={error} />
    </>
  );
}

export function OptionsSheet({ text, onClose }: { text: SacredText; onClose: () => void }) {
  const { t } = useTranslation('jinvani');
  const entry = useEntry(text.id);
  const script = useReadingScript();
  const showsMeanings = useReaderSettings((settings) => settings.showsMeanings);
  return (
    <Sheet title={t('reader.options')} onClose={onClose} testID="options">
      {isConvertible(text.script) ? (
        <ChipGroup
          label={t('reader.script')}
          choices={scripts.map((value) => ({ value, label: scriptNames[value] }))}
          value={script}
          onChange={(chosen) => useReaderSettings.setState({ script: chosen })}
          testID="script"
        />
      ) : (
        <Notice text={t('reader.ownScript')} />
      )}
      {hasMeanings(text) && (
        <RowGroup>
          <ToggleRow
            title={t('meanings.show')}
            detail={text.modelWrittenMeanings ? t('meanings.byModel') : undefined}
            value={showsMeanings}
            onChange={(isOn) => useReaderSettings.setState({ showsMeanings: isOn })}
            testID="meanings"
          />
        </RowGroup>
      )}
      {entry && <KeepingRows entry={entry} />}
      <AppText variant="caption" align="center">
        {t('reader.hint')}
      </AppText>
      <Credit text={text} />
    </Sheet>
  );
}
