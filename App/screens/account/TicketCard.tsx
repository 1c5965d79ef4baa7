import { useTranslation } from 'react-i18next';

import type { SupportTicket, TicketStatus } from '@domain/account/supportTicket';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import type { Tone } from '@/theme/colors';
import { corners, gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const toneOf: Record<TicketStatus, Tone> = { open: 'caution', answered: 'good', closed: 'info' };

export function TicketCard({ ticket }: { ticket: SupportTicket }) {
  const { t } = useTranslation('account');
  const { date } = useDates();
  const bubble = {
    padding: gaps.md,
    borderRadius: corners.field,
    backgroundColor: useColors().tint,
  };

  return (
    <Card testID="ticket">
      <Inline wrap justify="space-between">
        <Badge label={t(`messages.status.${ticket.status}`)} tone={toneOf[ticket.status]} />
        <AppText variant="caption" color="inkSoft">
          {date(ticket.createdAt)}
        </AppText>
      </Inline>
      <AppText>{ticket.message}</AppText>
      {ticket.answers.map(({ text, answeredAt }, index) => (
        <Stack key={index} gap="xs" style={bubble}>
          <AppText variant="label" color="brand">
            {t('messages.answeredOn', { date: date(answeredAt) })}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Stack>
      ))}
    </Card>
  );
}
