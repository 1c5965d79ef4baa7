import { useTranslation } from 'react-i18next';

import { formatRupees } from '@domain/money/amount';
import type { Pledge } from '@domain/pledges/pledge';
import { totalOutstandingOf } from '@domain/pledges/split';

import { AppText } from '@/components/ui/AppText';
import { Inline, Stack } from '@/components/ui/Stack';
import { useWhyClosed } from '@/hooks/pledges/useWhyClosed';
import { gaps, TOUCH_TARGET } from '@/theme/metrics';

import { PayButton } from '../parts/PayButton';
import type { Selection } from './useSelection';

export function TrustHeading(props: {
  pledges: [Pledge, ...Pledge[]];
  selection: Selection;
  isFirst: boolean;
}) {
  const { pledges, selection, isFirst } = props;
  const { t } = useTranslation('pledges');
  const [{ placeId, placeName }] = pledges;
  const whyClosed = useWhyClosed(placeId);
  const whyNot = whyClosed ?? (selection.excludes(placeId) ? t('list.otherTrust') : null);
  const amount = formatRupees(totalOutstandingOf(pledges));
  return (
    <Stack gap="xs" style={!isFirst && { paddingTop: gaps.md }} testID={`group-${placeId}`}>
      <AppText variant="heading" role="heading">
        {placeName}
      </AppText>
      <Inline
        wrap
        justify="space-between"
        style={{ minHeight: TOUCH_TARGET, alignContent: 'center' }}
      >
        {whyNot ? (
          <AppText variant="label" color="caution">
            {whyNot}
          </AppText>
        ) : (
          <AppText color="inkSoft">{t('amountOutstanding', { amount })}</AppText>
        )}
        {!whyNot && !selection.isOn && (
          <PayButton
            pledges={pledges}
            label={t('pay')}
            aria-label={`${t('pay')}: ${placeName}`}
            compact
            style={{ minWidth: 2 * TOUCH_TARGET }}
            testID={`pay-${placeId}`}
          />
        )}
      </Inline>
    </Stack>
  );
}
