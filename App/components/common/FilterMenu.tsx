import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceList } from '@/components/ui/ChoiceList';
import type { Choosing } from '@/components/ui/choices';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { gaps } from '@/theme/metrics';

/** Shows the present choice and opens the others. It stands out unless the first one is chosen. */
export function FilterMenu<Value>(props: Choosing<Value>) {
  const { label, choices, value, onChange, testID } = props;
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value)?.label ?? label;
  return (
    <>
      <Card
        aria-label={`${label}: ${chosen}`}
        gap="xs"
        selected={value !== choices[0]?.value}
        onPress={() => setIsOpen(true)}
        style={styles.filter}
        testID={testID}
      >
        <AppText variant="strong" size={14}>
          {chosen}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Card>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ChoiceList
            {...props}
            testID={`${testID}-choice`}
            onChange={(next) => {
              setIsOpen(false);
              onChange(next);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
    paddingVertical: gaps.xs,
  },
});
