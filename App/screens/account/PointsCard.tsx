import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { useLargeText } from '@/hooks/useTextScale';
import type { Tone } from '@/theme/colors';

interface PointsCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** One point a line. */
  points: string;
}

export function PointsCard({ icon, tone, title, points }: PointsCardProps) {
  const isLargeText = useLargeText();
  return (
    <Card>
      <Inline>
        {!isLargeText && <IconDisc name={icon} tone={tone} size={40} />}
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      </Inline>
      {points.split('\n').map((point) => (
        <AppText key={point}>{point}</AppText>
      ))}
    </Card>
  );
}
