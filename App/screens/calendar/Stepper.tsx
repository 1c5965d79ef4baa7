import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';
import { useLargeText } from '@/hooks/useTextScale';

interface StepperProps {
  unit: 'month' | 'day';
  canStep: (by: number) => boolean;
  onStep: (by: number) => void;
  onToday: () => void;
}

export function Stepper({ unit, canStep, onStep, onToday }: StepperProps) {
  const { t } = useTranslation('calendar');
  const isLargeText = useLargeText();
  return (
    <Inline justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t(`${unit}.previous`)}
        disabled={!canStep(-1)}
        onPress={() => onStep(-1)}
        testID={`previous-${unit}`}
      />
      <Button
        compact
        kind="ghost"
        label={t(isLargeText ? 'today' : 'goToToday')}
        onPress={onToday}
        style={{ flexShrink: 1 }}
        testID={`this-${unit}`}
      />
      <IconButton
        icon="chevron-forward"
        label={t(`${unit}.next`)}
        disabled={!canStep(1)}
        onPress={() => onStep(1)}
        testID={`next-${unit}`}
      />
    </Inline>
  );
}
