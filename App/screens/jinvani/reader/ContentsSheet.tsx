import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertScript } from '@domain/jinvani/letters/convert';
import { contentsOf, findTypedVerse, verseAt } from '@domain/jinvani/numbering';
import type { RecitalRow } from '@domain/jinvani/recital';
import { countVerses } from '@domain/jinvani/text';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useReadingScript } from '@/state/readerStore';

interface ContentsSheetProps {
  row: RecitalRow;
  onGo: (position: number) => void;
  onClose: () => void;
}

export function ContentsSheet({ row: { text, verse }, onGo, onClose }: ContentsSheetProps) {
  const { t } = useTranslation('jinvani');
  const script = useReadingScript();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<string>();
  const contents = contentsOf(text);
  const labelAt = (position: number) => verseAt(text, position)?.label;
  const range = t('contents.range', { first: labelAt(1), last: labelAt(countVerses(text)) });

  function goToTyped() {
    const position = findTypedVerse(text, typed);
    if (position) onGo(position);
    else setRefused(typed);
  }

  return (
    <Sheet title={t('contents.goTo')} onClose={onClose} testID="contents">
      <Field
        label={t('contents.number')}
        hint={range}
        error={refused === typed ? `${t('contents.noSuchVerse')} ${range}` : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={goToTyped}
        keyboardType={text.numbering === 'bySection' ? 'decimal-pad' : 'number-pad'}
        returnKeyType="go"
        maxLength={10}
        testID="go-number"
      />
      <Button label={t('contents.go')} onPress={goToTyped} testID="go" />
      <Button
        kind="ghost"
        compact
        icon="arrow-up"
        label={t('reader.fromStart')}
        onPress={() => onGo(1)}
      />
      {contents.length > 1 && (
        <Section title={t('contents.title')}>
          <RowGroup>
            {contents.map(({ title, first, last }, index) => (
              <Row
                key={first}
                title={
                  title ? convertScript(title, script) : t('contents.part', { part: index + 1 })
                }
                detail={first === last ? labelAt(first) : `${labelAt(first)} – ${labelAt(last)}`}
                trailing={
                  verse.position >= first && verse.position <= last ? <Icon name="book" /> : null
                }
                onPress={() => onGo(first)}
                testID={`section-${index + 1}`}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
