import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/state/connectionStore';
import { gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Inline } from './Stack';

export function OfflineBanner() {
  const { t } = useTranslation();
  const backgroundColor = useColors().cautionTint;
  if (useIsOnline()) return null;
  return (
    <Inline
      role="status"
      aria-live="polite"
      justify="center"
      style={{ backgroundColor, padding: gaps.xs }}
      testID="offline-banner"
    >
      <Icon name="cloud-offline-outline" color="caution" size={18} />
      <AppText variant="label" color="caution" maxScale={1.5}>
        {t('offline')}
      </AppText>
    </Inline>
  );
}
