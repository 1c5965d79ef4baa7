import { useTranslation } from 'react-i18next';

import { resized } from '@domain/mandir/arrange';
import type { PlacedIdol } from '@domain/mandir/layout';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';

const STEP = 0.04;

const moves = [
  { name: 'left', icon: 'arrow-back', x: -STEP, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -STEP },
  { name: 'down', icon: 'arrow-down', x: 0, y: STEP },
  { name: 'right', icon: 'arrow-forward', x: STEP, y: 0 },
] as const;

const sizings = [
  { name: 'smaller', icon: 'remove', by: -STEP },
  { name: 'larger', icon: 'add', by: STEP },
] as const;

interface IdolControlsProps {
  name: string;
  idol: PlacedIdol;
  onChange: (changed: PlacedIdol) => void;
  onRemove: () => void;
}

/** All that a drag does, and more, by plain taps. */
export function IdolControls({ name, idol, onChange, onRemove }: IdolControlsProps) {
  const { t } = useTranslation(['mandir', 'common']);
  return (
    <Card>
      <Inline wrap gap="none" justify="space-between">
        <AppText variant="heading">{name}</AppText>
        <Button kind="ghost" compact label={t('common:remove')} onPress={onRemove} />
      </Inline>
      <Inline justify="space-between">
        {moves.map(({ name, icon, x, y }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(name)}
            onPress={() => onChange({ ...idol, x: idol.x + x, y: idol.y + y })}
          />
        ))}
      </Inline>
      <Inline wrap>
        {sizings.map(({ name, icon, by }) => (
          <Button
            key={name}
            kind="outline"
            compact
            icon={icon}
            label={t(name)}
            onPress={() => onChange(resized(idol, by))}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Inline>
    </Card>
  );
}
