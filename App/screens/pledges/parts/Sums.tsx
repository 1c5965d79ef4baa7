import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';

import { AppText } from '@/components/ui/AppText';
import { Inline, Stack } from '@/components/ui/Stack';
import { gaps } from '@/theme/metrics';

interface SumsProps {
  pledged: number;
  paid: number;
  outstanding: number;
  onHero?: boolean;
}

export function Sums({ onHero, ...sums }: SumsProps) {
  const { t } = useTranslation('pledges');
  return (
    <Inline wrap align="flex-start" justify="space-between" style={{ rowGap: gaps.xs }}>
      {(['pledged', 'paid', 'outstanding'] as const).map((name) => {
        const ink = name === 'outstanding' && sums.outstanding > 0 ? 'brand' : 'ink';
        return (
          <Stack key={name} gap="none" style={{ maxWidth: '100%' }}>
            <AppText variant="caption" color={onHero ? 'onHero' : 'inkSoft'}>
              {t(name)}
            </AppText>
            <AppText variant="strong" color={onHero ? 'onHero' : ink} testID={name}>
              {formatRupees(sums[name])}
            </AppText>
          </Stack>
        );
      })}
    </Inline>
  );
}
