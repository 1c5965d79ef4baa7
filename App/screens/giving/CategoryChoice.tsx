import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DonationCategory } from '@domain/places/donationCategory';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';

interface CategoryChoiceProps {
  categories: DonationCategory[];
  bringIntoView: () => void;
}

export function CategoryChoice({ categories, bringIntoView }: CategoryChoiceProps) {
  const { t } = useTranslation('giving');
  const { field, fieldState } = useController<{ categoryId: string }>({ name: 'categoryId' });
  const { ref, value, onChange } = field;
  const isOpen = categories.some(({ id }) => id === value);
  // The form focuses its first faulty field, and chips have no cursor to bring them into view.
  useImperativeHandle(ref, () => ({ focus: bringIntoView }));

  return (
    <Stack gap="xs">
      <AppText variant="strong" size={14}>
        {t('donate.category')}
      </AppText>
      {!isOpen && (value !== '' || fieldState.invalid) && (
        <Notice
          tone={fieldState.invalid ? 'bad' : 'caution'}
          text={t(value ? 'error.categoryClosed' : 'error.categoryMissing')}
          testID="category-needed"
        />
      )}
      <ChipGroup
        label={t('donate.category')}
        choices={categories.map(({ id, name }) => ({ value: id, label: name }))}
        value={value}
        onChange={onChange}
        testID="category"
      />
    </Stack>
  );
}
