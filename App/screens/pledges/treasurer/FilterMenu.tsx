import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceList } from '@/components/ui/ChoiceList';
import type { Choosing } from '@/components/ui/choices';
import { Sheet } from '@/components/ui/Sheet';

/** A button that shows the present choice, and opens the others. */
export function FilterMenu<Value>({ onChange, ...choosing }: Choosing<Value>) {
  const { label, choices, value, testID } = choosing;
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value)?.label ?? label;
  return (
    <>
      <Button
        kind="outline"
        compact
        icon="chevron-down"
        label={chosen}
        aria-label={`${label}: ${chosen}`}
        onPress={() => setIsOpen(true)}
        style={{ flexDirection: 'row-reverse' }}
        testID={`${testID}-menu`}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ChoiceList
            {...choosing}
            onChange={(picked) => {
              setIsOpen(false);
              onChange(picked);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
