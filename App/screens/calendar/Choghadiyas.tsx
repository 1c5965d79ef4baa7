import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Stack } from '@/components/ui/Stack';
import { useDates } from '@/hooks/useDates';
import { useNow } from '@/hooks/useNow';
import type { CivilDay } from '@domain/panchang/civilDay';
import { choghadiyasOn } from '@domain/panchang/dailyTimes';
import type { Site } from '@domain/panchang/place';

const toneOfOmen = { good: 'good', neutral: 'info', bad: 'bad' } as const;

export function Choghadiyas({ day, site }: { day: CivilDay; site: Site }) {
  const { t } = useTranslation('calendar');
  const { time } = useDates();
  const now = useNow();
  const [chosen, setChosen] = useState<'day' | 'night'>();
  const parts = choghadiyasOn(day, site);
  if (!parts) return null;
  const current = [...parts.day, ...parts.night].find(
    ({ startsAt, endsAt }) => startsAt <= now && now < endsAt,
  );
  const half = chosen ?? (current && parts.night.includes(current) ? 'night' : 'day');
  return (
    <Section title={t('choghadiya.title')}>
      <Segments
        label={t('choghadiya.title')}
        choices={[
          { value: 'day', label: t('choghadiya.day'), icon: 'sunny-outline' },
          { value: 'night', label: t('choghadiya.night'), icon: 'moon-outline' },
        ]}
        value={half}
        onChange={setChosen}
        testID="choghadiya"
      />
      <RowGroup>
        {parts[half].map((part) => {
          const name = t(`choghadiya.${part.name}`);
          return (
            <Row
              key={part.startsAt}
              title={part === current ? `${name} · ${t('choghadiya.now')}` : name}
              detail={`${time(part.startsAt, site.zone)} – ${time(part.endsAt, site.zone)}`}
              trailing={
                <Stack>
                  <Badge label={t(`omen.${part.omen}`)} tone={toneOfOmen[part.omen]} />
                </Stack>
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
