import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND } from '@domain/core/time';

import { Button } from '@/components/ui/Button';
import { gaps } from '@/theme/metrics';

/** It lies over the verses, so it soon goes. The contents offer the same at any time. */
export function FromStartOffer({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('jinvani');
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), 8 * SECOND);
    return () => clearTimeout(timer);
  }, []);
  if (isOver) return null;
  return (
    <Button
      compact
      icon="arrow-up"
      label={t('reader.fromStart')}
      onPress={onPress}
      style={{ position: 'absolute', bottom: gaps.sm, alignSelf: 'center' }}
      testID="from-start"
    />
  );
}
