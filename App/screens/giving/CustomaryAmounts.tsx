import { useTranslation } from 'react-i18next';

import { customaryAmountsPaise, formatRupees } from '@domain/money/amount';

import { Chip } from '@/components/ui/Chip';
import type { Choosing } from '@/components/ui/choices';
import { Inline } from '@/components/ui/Stack';
import { useLargeText } from '@/hooks/useTextScale';

export function CustomaryAmounts(props: Pick<Choosing<number>, 'value' | 'onChange'>) {
  const { t } = useTranslation('giving');
  const flexBasis = useLargeText() ? '45%' : '30%';
  return (
    <Inline role="radiogroup" aria-label={t('donate.customary')} gap="xs" wrap>
      {customaryAmountsPaise.map((paise) => (
        <Chip
          key={paise}
          role="radio"
          label={formatRupees(paise)}
          selected={paise === props.value}
          onPress={() => props.onChange(paise)}
          style={{ flexGrow: 1, flexBasis }}
          testID={`customary-${paise}`}
        />
      ))}
    </Inline>
  );
}
