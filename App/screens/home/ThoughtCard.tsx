import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useWhatsAppSharing } from '@/hooks/calendar/useSharing';
import { useThought } from '@/hooks/calendar/useThought';
import type { CivilDay } from '@domain/panchang/civilDay';

export function ThoughtCard({ today }: { today: CivilDay }) {
  const { t } = useTranslation('home');
  const { text, attribution } = useThought(today);
  const sharing = useWhatsAppSharing();
  return (
    <Section title={t('thought')}>
      <Card gap="md">
        <AppText variant="reading" size={17} maxScale={1.7} testID="thought">
          {text}
        </AppText>
        <AppText variant="caption" color="inkSoft">
          — {attribution}
        </AppText>
        <Button
          compact
          kind="outline"
          icon="logo-whatsapp"
          label={t('shareThought')}
          onPress={() => sharing.mutate(`${text}\n— ${attribution}`)}
          testID="share-thought"
        />
        <ErrorNotice error={sharing.error} />
      </Card>
    </Section>
  );
}
