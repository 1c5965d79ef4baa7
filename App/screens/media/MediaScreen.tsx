import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration, mediaKinds, type MediaKind } from '@domain/media/mediaItem';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { ListPage } from '@/components/ui/ListPage';
import { Segments } from '@/components/ui/Segments';
import { Inline, Stack } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { useBhajan } from '@/hooks/media/useBhajan';
import { useMediaList } from '@/hooks/media/useMedia';
import type { ScreenProps } from '@/navigation/routes';

const icons = { audio: 'musical-notes-outline', video: 'videocam-outline' } as const;

export function MediaScreen({ navigation }: ScreenProps<'Media'>) {
  const { t } = useTranslation('media');
  const [kind, setKind] = useState<MediaKind>('audio');
  const list = useMediaList(kind);
  const { current, play } = useBhajan();

  return (
    <ListPage
      title={t('title')}
      header={
        <Segments
          label={t('title')}
          choices={mediaKinds.map((value) => ({
            value,
            label: t(`kind.${value}`),
            icon: icons[value],
          }))}
          value={kind}
          onChange={setKind}
          testID="kind"
        />
      }
      list={list}
      keyOf={(item) => item.id}
      renderItem={(item) => (
        <Card
          selected={item.id === current?.id}
          onPress={() =>
            item.kind === 'audio'
              ? play(item, list.data ?? [])
              : navigation.navigate('Video', { mediaId: item.id })
          }
          testID={`${item.kind}-item`}
        >
          <Inline gap="md">
            <IconDisc name={item.id === current?.id ? 'volume-medium' : 'play'} />
            <Stack gap="none" fill>
              <AppText variant="strong">{item.title}</AppText>
              <AppText variant="caption" color="inkSoft">
                {formatDuration(item.durationSec)}
              </AppText>
            </Stack>
          </Inline>
        </Card>
      )}
      empty={<EmptyState icon={icons[kind]} title={t('empty')} text={t('emptyHelp')} />}
    />
  );
}
