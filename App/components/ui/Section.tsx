import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Inline, Stack } from './Stack';

export function Section(props: { title: string; action?: ReactNode; children?: ReactNode }) {
  return (
    <Stack gap="sm">
      <Inline wrap gap="none" justify="space-between">
        <AppText variant="heading" role="heading">
          {props.title}
        </AppText>
        {props.action}
      </Inline>
      {props.children}
    </Stack>
  );
}
