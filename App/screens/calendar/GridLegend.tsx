import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Inline } from '@/components/ui/Stack';
import { useLanguage } from '@/state/settingsStore';
import { gaps } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { pakshaNames } from '@domain/panchang/names';
import { pakshas } from '@domain/panchang/tithi';

import { DayMark, markedKinds } from './DayMark';

function Entry({ sign, meaning }: { sign: ReactNode; meaning: string }) {
  if (sign === meaning) return null;
  return (
    <Inline gap="xs" style={{ maxWidth: '100%' }}>
      {typeof sign === 'string' ? (
        <AppText variant="label" style={{ flexShrink: 0 }}>
          {sign}
        </AppText>
      ) : (
        sign
      )}
      <AppText variant="caption" color="inkSoft">
        {meaning}
      </AppText>
    </Inline>
  );
}

export function GridLegend() {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const { tint, action } = useColors();
  const swatch = { width: 14, height: 14, borderRadius: 4, borderWidth: 1 };
  return (
    <Inline wrap gap="xs" style={{ columnGap: gaps.md }}>
      <Entry
        sign={<View style={[swatch, { backgroundColor: tint, borderColor: action }]} />}
        meaning={t('kind.parva_tithi')}
      />
      {markedKinds.map((kind) => (
        <Entry key={kind} sign={<DayMark kind={kind} />} meaning={t(`kind.${kind}`)} />
      ))}
      {pakshas.map((paksha) => (
        <Entry
          key={paksha}
          sign={t(`pakshaLetter.${paksha}`)}
          meaning={pakshaNames[paksha][language]}
        />
      ))}
      <Entry sign="7/8" meaning={t('mark.lost')} />
      <Entry sign="+" meaning={t('mark.doubled')} />
    </Inline>
  );
}
