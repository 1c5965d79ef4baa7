import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { TraditionChoice } from '@/components/common/TraditionChoice';

import { SectChoice } from './SectChoice';

/** Changes the sect, and asks a Shwetambar's tradition, since a guess could misplace Samvatsari. */
export function SectSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('profile');
  const [step, setStep] = useState<'sect' | 'tradition'>('sect');
  return (
    <Sheet title={t(`welcome.${step}`)} onClose={onClose}>
      <AppText color="inkSoft">{t(`welcome.${step}Why`)}</AppText>
      {step === 'sect' ? (
        <SectChoice onDone={(sect) => (sect === 'shwetambar' ? setStep('tradition') : onClose())} />
      ) : (
        <TraditionChoice onDone={onClose} />
      )}
    </Sheet>
  );
}
