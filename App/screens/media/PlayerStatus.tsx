import { useTranslation } from 'react-i18next';

import { formatDuration } from '@domain/media/mediaItem';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { usePlayer } from '@/state/playerStore';

export function PlayerStatus(props: Omit<AppTextProps, 'children'>) {
  const { t } = useTranslation(['media', 'common']);
  const { phase, positionSec, current } = usePlayer();
  const position = `${formatDuration(positionSec)} / ${formatDuration(current?.durationSec ?? 0)}`;
  const words = {
    loading: t('common:loading'),
    failed: t('failed'),
    playing: position,
    paused: position,
  };
  return (
    <AppText
      variant="caption"
      color={phase === 'failed' ? 'bad' : 'inkSoft'}
      testID={`player-${phase}`}
      {...props}
    >
      {words[phase]}
    </AppText>
  );
}
