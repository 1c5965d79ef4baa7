import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DonationCategory } from '@domain/places/donationCategory';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/Chip';
import type { FormFieldProps } from '@/components/ui/FormField';
import { Stack } from '@/components/ui/Stack';

type CategoryFieldProps<Typed extends FieldValues, Clean> = Pick<
  FormFieldProps<Typed, Clean>,
  'control' | 'name'
> & {
  categories: readonly DonationCategory[];
  scroll?: boolean;
  onChosen?: () => void;
};

export function CategoryField<Typed extends FieldValues, Clean>(
  props: CategoryFieldProps<Typed, Clean>,
) {
  const { t } = useTranslation('pledges');
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  return (
    <Stack gap="xs">
      <AppText
        variant="strong"
        size={14}
        color={fieldState.error ? 'bad' : 'ink'}
        aria-live="polite"
      >
        {t(fieldState.error ? 'error.categoryMissing' : 'category')}
      </AppText>
      <ChipGroup
        label={t('category')}
        choices={props.categories.map(({ id, name }) => ({ value: id, label: name }))}
        value={field.value}
        onChange={(id) => {
          field.onChange(id);
          props.onChosen?.();
        }}
        scroll={props.scroll}
        testID="category"
      />
    </Stack>
  );
}
