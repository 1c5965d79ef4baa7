import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Photo } from '@domain/places/photo';

import { StoredPicture } from '@/components/common/StoredPicture';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useTrustChange } from '@/hooks/admin/useTrustChange';
import { corners } from '@/theme/metrics';

interface PhotoSheetProps {
  photo: Photo;
  canHeadPage: boolean;
  onClose: () => void;
}

/** It asks about removal in place, since iOS does not open one sheet while another is closing. */
export function PhotoSheet({ photo, canHeadPage, onClose }: PhotoSheetProps) {
  const { t } = useTranslation(['admin', 'common']);
  const [isAsking, setIsAsking] = useState(false);
  const heading = useTrustChange('chooseHeaderPhoto');
  const removing = useTrustChange('removePhoto');
  const which = { placeId: photo.placeId, id: photo.id };
  const thenClose = { onSuccess: onClose };

  return (
    <Sheet title={t(isAsking ? 'photos.removeTitle' : 'picture.chosen')} onClose={onClose}>
      <StoredPicture picture={photo} style={styles.picture} />
      {isAsking ? (
        <>
          <AppText>{t('removeEffect')}</AppText>
          <ErrorNotice error={removing.error} />
          <Button
            kind="danger"
            label={t('common:remove')}
            busy={removing.isPending}
            onPress={() => removing.mutate(which, thenClose)}
            testID="confirm"
          />
          <Button kind="ghost" label={t('common:notNow')} onPress={onClose} />
        </>
      ) : (
        <>
          <ErrorNotice error={heading.error} />
          {canHeadPage && (
            <Button
              label={t('photos.makeHeader')}
              busy={heading.isPending}
              onPress={() => heading.mutate(which, thenClose)}
              testID="make-header"
            />
          )}
          <Button
            kind="danger"
            icon="trash-outline"
            label={t('picture.remove')}
            onPress={() => setIsAsking(true)}
            testID="remove"
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 3 / 2, borderRadius: corners.field },
});
