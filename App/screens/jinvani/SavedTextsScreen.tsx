import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListPage } from '@/components/ui/ListPage';
import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/States';
import { useLibrary, useLibraryList } from '@/hooks/jinvani/useLibrary';
import { useOtherSectsCopies } from '@/hooks/jinvani/useTextKeeping';

import { TextRow } from './TextRow';

export function SavedTextsScreen() {
  const { t } = useTranslation('jinvani');
  const library = useLibrary();
  const list = useLibraryList(
    library && [...library.values()].filter(({ keptIn }) => keptIn === 'saved'),
  );
  const hidden = useOtherSectsCopies();
  return (
    <ListPage
      title={t('save.title')}
      subtitle={t('save.about')}
      header={
        hidden.exist && (
          <Notice text={t('save.otherSect')}>
            <Button
              compact
              kind="outline"
              label={t('remove', { ns: 'common' })}
              onPress={hidden.remove}
            />
          </Notice>
        )
      }
      list={list}
      renderItem={(entry) => <TextRow entry={entry} removable />}
      keyOf={(entry) => entry.id}
      empty={
        <EmptyState
          icon="download-outline"
          title={t('save.empty')}
          text={t('save.emptyHelp')}
          testID="nothing-saved"
        />
      }
      testID="saved-texts"
    />
  );
}
