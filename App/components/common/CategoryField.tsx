import { useImperativeHandle, type RefObject } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { DonationCategory } from '@domain/places/donationCategory';

import { ChipGroup } from '@/components/ui/Chip';
import type { FormFieldProps } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useErrorText } from '@/hooks/useErrorText';

import { Labelled } from './Labelled';

type CategoryFieldProps<Typed extends FieldValues, Clean> = Pick<
  FormFieldProps<Typed, Clean>,
  'control' | 'name' | 'label'
> & {
  /** Those that are open. */
  categories: readonly DonationCategory[];
  scroll?: boolean;
  onChosen?: () => void;
  /** Of the page at whose top it stands. */
  scrollRef: RefObject<ScrollView | null>;
};

/** A category is chosen beforehand only where there is no other. */
export const onlyCategoryId = ([first, second]: readonly DonationCategory[]): string =>
  first && !second ? first.id : '';

export function CategoryField<Typed extends FieldValues, Clean>(
  props: CategoryFieldProps<Typed, Clean>,
) {
  const { control, name, label, categories, scroll, onChosen, scrollRef } = props;
  const { t } = useTranslation('giving');
  const errorText = useErrorText();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const isOpen = categories.some(({ id }) => id === value);
  // The form focuses its first faulty field, and chips have no cursor to bring them into view.
  useImperativeHandle(ref, () => ({
    focus: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
  }));

  return (
    <Labelled label={label}>
      {!isOpen && (value !== '' || fieldState.invalid) && (
        <Notice
          tone={fieldState.invalid ? 'bad' : 'caution'}
          text={value ? t('error.categoryClosed') : errorText(fieldState.error?.message)}
          testID="category-needed"
        />
      )}
      <ChipGroup
        label={label}
        choices={categories.map((category) => ({ value: category.id, label: category.name }))}
        value={value}
        onChange={(id) => {
          onChange(id);
          onChosen?.();
        }}
        scroll={scroll}
        testID="category"
      />
    </Labelled>
  );
}
