import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Picture } from '@domain/places/photo';

import { IconButton } from '@/components/ui/IconButton';
import { corners, gaps } from '@/theme/metrics';

import { Labelled } from './Labelled';
import { PicturePicker, type PicturePickerProps } from './PicturePicker';
import { StoredPicture } from './StoredPicture';

interface PictureFieldProps extends Pick<PicturePickerProps, 'label' | 'target' | 'onBusyChange'> {
  value: Picture | null;
  onChange: (picture: Picture | null) => void;
}

/** A form's one picture. It is uploaded as soon as it is chosen, and the form sends only its key. */
export function PictureField({ label, value, onChange, ...picker }: PictureFieldProps) {
  const { t } = useTranslation('admin');
  return (
    <Labelled label={label}>
      {value && (
        <View testID="picture-preview">
          <StoredPicture picture={value} label={t('picture.chosen')} style={styles.preview} />
          <IconButton
            icon="trash-outline"
            color="bad"
            label={t('picture.remove')}
            onPress={() => onChange(null)}
            style={styles.remove}
          />
        </View>
      )}
      <PicturePicker
        kind="outline"
        label={t(value ? 'picture.change' : 'picture.choose')}
        limit={1}
        onUploaded={onChange}
        {...picker}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 16 / 10, borderRadius: corners.field },
  remove: { position: 'absolute', top: gaps.sm, right: gaps.sm },
});
