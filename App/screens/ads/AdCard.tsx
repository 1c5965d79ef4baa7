import type { ReactNode } from 'react';

import type { Ad } from '@domain/ads/ad';

import { StoredPicture } from '@/components/common/StoredPicture';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { corners } from '@/theme/metrics';

export function AdCard({ ad, badge, children }: { ad: Ad; badge: ReactNode; children: ReactNode }) {
  return (
    <Card testID="ad">
      {ad.image && (
        <StoredPicture
          picture={ad.image}
          style={{ aspectRatio: 16 / 10, borderRadius: corners.small }}
        />
      )}
      {badge}
      <AppText variant="heading" role="heading">
        {ad.title}
      </AppText>
      <AppText color="inkSoft">{ad.body}</AppText>
      {children}
    </Card>
  );
}
