import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { Loaded } from '@/components/ui/States';
import { useMandir, useMandirSaving } from '@/hooks/useMandir';
import { useSignInGate } from '@/hooks/useSignInGate';
import { flash } from '@/state/flashStore';

import { MandirEditor } from './MandirEditor';

export function MandirScreen() {
  const { t } = useTranslation(['mandir', 'common']);
  const { saved, layout, hasChanges, arrange, discard } = useMandir();
  const saving = useMandirSaving();
  const asSignedIn = useSignInGate();

  const save = (mayReplace: boolean) =>
    asSignedIn((userId) =>
      saving.mutate(
        { userId, mayReplace },
        { onSuccess: (outcome) => outcome === 'saved' && flash(t('saved')) },
      ),
    );

  return (
    // Around the page, since on Android a scroll view outside it takes every upright drag.
    <GestureHandlerRootView>
      <Page
        title={t('title')}
        actions={
          hasChanges && (
            <>
              <IconButton icon="arrow-undo-outline" label={t('undo')} onPress={discard} />
              <Button
                compact
                icon="checkmark"
                label={t('common:save')}
                busy={saving.isPending}
                onPress={() => save(false)}
                testID="save"
              />
            </>
          )
        }
        footer={saving.error && <ErrorNotice error={saving.error} />}
      >
        <Loaded query={{ data: layout, error: saved.error, refetch: saved.refetch }}>
          {(shown) => (
            <>
              <MandirEditor layout={shown} onChange={arrange} />
              <AppText color="inkSoft">{t('how')}</AppText>
            </>
          )}
        </Loaded>
        {saving.data === 'wouldReplace' && (
          <ConfirmSheet
            title={t('replace.title')}
            text={t('replace.text')}
            confirmLabel={t('replace.confirm')}
            onConfirm={() => save(true)}
            onClose={saving.reset}
          />
        )}
      </Page>
    </GestureHandlerRootView>
  );
}
