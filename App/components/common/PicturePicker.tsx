import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Inline, Stack } from '@/components/ui/Stack';
import { useChosenPictures, usePictureUpload, type UploadOrder } from '@/hooks/usePictureUpload';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

function Upload({ uri, order, onGone }: { uri: string; order: UploadOrder; onGone: () => void }) {
  const { t } = useTranslation(['admin', 'common']);
  const { fraction, error, retry } = usePictureUpload(uri, order, onGone);
  const backgroundColor = useColors().tint;
  const progress = t('picture.sending', { percent: Math.round(fraction * 100) });
  return (
    <Card style={styles.upload} testID={error ? 'upload-failed' : 'upload'}>
      <Inline>
        <Image
          source={uri}
          accessibilityLabel={t('picture.chosen')}
          style={[styles.thumbnail, { backgroundColor }]}
        />
        <Stack gap="xs" fill>
          <AppText variant="label" maxScale={1.4} color={error ? 'bad' : 'ink'}>
            {error ? t('picture.failed') : progress}
          </AppText>
          {!error && <ProgressBar label={progress} fraction={fraction} />}
        </Stack>
        <IconButton
          bare
          icon="close"
          label={t('picture.cancel')}
          onPress={onGone}
          testID="upload-cancel"
        />
      </Inline>
      <ErrorNotice error={error} />
      {error && (
        <Button
          compact
          kind="outline"
          icon="refresh"
          label={t('common:retry')}
          onPress={retry}
          testID="upload-retry"
        />
      )}
    </Card>
  );
}

export interface PicturePickerProps extends UploadOrder, Pick<ButtonProps, 'label' | 'kind'> {
  /** How many can be on their way at once. */
  limit: number;
  /** True from a picture's choice until it has arrived or is given up. */
  onBusyChange?: (isBusy: boolean) => void;
}

/** A button that chooses pictures, then shrinks and uploads each, with progress and retry. */
export function PicturePicker({ label, kind, limit, onBusyChange, ...order }: PicturePickerProps) {
  const { chosen, error, choose, drop } = useChosenPictures(limit);
  const isBusy = chosen.length > 0;
  useEffect(() => void onBusyChange?.(isBusy), [isBusy, onBusyChange]);

  return (
    <Stack gap="sm">
      {chosen.length < limit && (
        <Button
          kind={kind}
          icon="image-outline"
          label={label}
          onPress={choose}
          testID="choose-picture"
        />
      )}
      <ErrorNotice error={error} />
      {chosen.map(({ id, uri }) => (
        <Upload key={id} uri={uri} order={order} onGone={() => drop(id)} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  upload: { padding: gaps.sm, borderRadius: corners.field },
  thumbnail: { width: 56, height: 56, borderRadius: corners.small },
});
