import { formatRupees } from '@domain/money/amount';

import { AppText } from '@/components/ui/AppText';
import { Inline } from '@/components/ui/Stack';
import { useLargeText } from '@/hooks/useTextScale';
import { gaps } from '@/theme/metrics';

interface GiftHeadingProps {
  purpose: string;
  amountPaise: number;
  /** For money that the trust never got, or gave back. */
  isStruck: boolean;
}

export function GiftHeading({ purpose, amountPaise, isStruck }: GiftHeadingProps) {
  return (
    <Inline
      wrap={useLargeText()}
      align="baseline"
      justify="space-between"
      gap="none"
      style={{ columnGap: gaps.md }}
    >
      <AppText variant="strong" size={16}>
        {purpose}
      </AppText>
      <AppText
        variant="heading"
        color={isStruck ? 'inkSoft' : 'ink'}
        style={{ flexShrink: 0, textDecorationLine: isStruck ? 'line-through' : 'none' }}
      >
        {formatRupees(amountPaise)}
      </AppText>
    </Inline>
  );
}
