import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Section } from '@/components/ui/Section';
import { Inline } from '@/components/ui/Stack';
import { useFacilities } from '@/hooks/places/usePlace';

export function TrustFacilities({ placeId }: { placeId: string }) {
  const { t } = useTranslation('places');
  const facilities = useFacilities(placeId).data;
  if (!facilities?.length) return null;
  return (
    <Section title={t('trust.facilities')}>
      <Inline wrap gap="xs" testID="trust-facilities">
        {facilities.map(({ id, label }) => (
          <Badge key={id} icon="checkmark" label={label} />
        ))}
      </Inline>
    </Section>
  );
}
