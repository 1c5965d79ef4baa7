import { gaps } from '@/theme/metrics';

import { AppText } from './AppText';
import { Inline } from './Stack';

/** A label and its value, side by side while they fit and otherwise one under the other. */
export function Fact({ label, value, testID }: { label: string; value: string; testID?: string }) {
  return (
    <Inline wrap align="baseline" justify="space-between" gap="none" style={{ columnGap: gaps.md }}>
      <AppText color="inkSoft">{label}</AppText>
      <AppText variant="strong" testID={testID}>
        {value}
      </AppText>
    </Inline>
  );
}
