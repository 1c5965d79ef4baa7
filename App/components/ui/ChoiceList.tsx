import { corners, gaps } from '@/theme/metrics';

import { AppText } from './AppText';
import { Card } from './Card';
import type { Choosing } from './choices';
import { Icon } from './Icon';
import { Inline, Stack } from './Stack';

export function ChoiceList<Value>({ label, choices, value, onChange, testID }: Choosing<Value>) {
  return (
    <Stack role="radiogroup" aria-label={label} gap="xs" testID={testID}>
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Card
            key={String(choice.value)}
            role="radio"
            aria-checked={selected}
            selected={selected}
            onPress={() => onChange(choice.value)}
            style={{ borderRadius: corners.field, paddingVertical: gaps.sm }}
            testID={testID && `${testID}-${choice.value}`}
          >
            <Inline gap="md">
              <Icon
                name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                color={selected ? 'brand' : 'fieldLine'}
                size={26}
              />
              <Stack gap="none" fill>
                <AppText variant="strong" size={17} maxScale={1.8}>
                  {choice.label}
                </AppText>
                {choice.detail ? (
                  <AppText variant="caption" color="inkSoft">
                    {choice.detail}
                  </AppText>
                ) : null}
              </Stack>
            </Inline>
          </Card>
        );
      })}
    </Stack>
  );
}
