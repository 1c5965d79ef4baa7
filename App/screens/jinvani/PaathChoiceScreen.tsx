import { useTranslation } from 'react-i18next';

import type { LibraryEntry } from '@domain/jinvani/library';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListPage } from '@/components/ui/ListPage';
import { ErrorNotice } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useLibrary, useLibraryList } from '@/hooks/jinvani/useLibrary';
import { useTextKeeping } from '@/hooks/jinvani/useTextKeeping';
import type { ScreenProps } from '@/navigation/routes';
import { corners } from '@/theme/metrics';

import { EmptyCategory } from './EmptyCategory';
import { useCategoryFilter } from './useCategoryFilter';
import { useTextWords } from './useTextWords';

function ChoiceRow({ entry }: { entry: LibraryEntry }) {
  const { title, author } = useTextWords(entry);
  const { isInPaath, setInPaath, error } = useTextKeeping(entry);
  return (
    <Card gap="none" style={{ paddingVertical: 2, borderRadius: corners.field }}>
      <ToggleRow
        title={title}
        detail={author}
        value={isInPaath}
        onChange={setInPaath}
        testID={`choose-${entry.id}`}
      />
      <ErrorNotice error={isInPaath && error} />
    </Card>
  );
}

export function PaathChoiceScreen({ navigation }: ScreenProps<'PaathChoice'>) {
  const { t } = useTranslation('jinvani');
  const { entries, segments } = useCategoryFilter(useLibrary());
  const list = useLibraryList(entries);
  return (
    <ListPage
      title={t('paath.choose')}
      header={segments}
      footer={
        <Button
          label={t('done', { ns: 'common' })}
          onPress={navigation.goBack}
          testID="paath-chosen"
        />
      }
      list={list}
      renderItem={(entry) => <ChoiceRow entry={entry} />}
      keyOf={(entry) => entry.id}
      empty={<EmptyCategory />}
      testID="paath-choice"
    />
  );
}
