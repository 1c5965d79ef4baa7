import { AppText } from '@/components/ui/AppText';
import { Fact } from '@/components/ui/Fact';
import { RowGroup } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { useLargeText } from '@/hooks/useTextScale';
import { gaps } from '@/theme/metrics';

import type { DayFact } from './useDayFacts';

export function FactsCard({ facts }: { facts: readonly DayFact[] }) {
  const align = useLargeText() ? 'left' : 'right';
  return (
    <RowGroup>
      {facts.map(({ id, label, value, detail }) => (
        <Stack key={id} gap="none" style={{ paddingVertical: gaps.sm }}>
          <Fact label={label} value={value} testID={`fact-${id}`} />
          {detail ? (
            <AppText variant="caption" color="inkSoft" align={align}>
              {detail}
            </AppText>
          ) : null}
        </Stack>
      ))}
    </RowGroup>
  );
}
