import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useBhajan } from '@/hooks/media/useBhajan';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const looks = {
  loading: { icon: 'pause', label: 'pause' },
  playing: { icon: 'pause', label: 'pause' },
  paused: { icon: 'play', label: 'play' },
  failed: { icon: 'refresh', label: 'common:retry' },
} as const;

export function PlayButton({ size = TOUCH_TARGET }: { size?: number }) {
  const { t } = useTranslation(['media', 'common']);
  const { phase, pause, resume } = useBhajan();
  const { icon, label } = looks[phase];
  return (
    <IconButton
      bare
      icon={icon}
      label={t(label)}
      color="onAction"
      testID="play-pause"
      onPress={icon === 'pause' ? pause : resume}
      style={{ width: size, height: size, backgroundColor: useColors().action }}
    />
  );
}
