import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Lamp } from '@/components/common/Lamp';
import { LanguageChoice } from '@/components/common/LanguageChoice';
import { SectChoice } from '@/components/common/SectChoice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Inline, Stack } from '@/components/ui/Stack';
import { HomePlaceChoice } from '@/components/common/HomePlaceChoice';
import { TraditionChoice } from '@/components/common/TraditionChoice';
import { useSettings } from '@/state/settingsStore';
import { PAGE_PADDING } from '@/theme/metrics';

type Step = 'sect' | 'tradition' | 'place';

export function OnboardingScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const [steps, setSteps] = useState<Step[]>([]);
  const step = steps.at(-1);
  const goTo = (next: Step) => setSteps([...steps, next]);
  const goBack = () => setSteps(steps.slice(0, -1));

  if (!step) {
    return (
      <Page
        footer={
          <Button label={t('common:continue')} onPress={() => goTo('sect')} testID="continue" />
        }
      >
        <Card hero style={{ marginTop: PAGE_PADDING }}>
          <Inline gap="md">
            <Lamp size={72} />
            <Stack gap="none" fill>
              <AppText variant="display" color="onHero" role="heading">
                {t('common:appName')}
              </AppText>
              <AppText color="onHero" maxScale={1.5}>
                {t('welcome.tagline')}
              </AppText>
            </Stack>
          </Inline>
        </Card>
        <Section title={t('welcome.language')}>
          <LanguageChoice />
        </Section>
      </Page>
    );
  }

  return (
    <Page
      key={step}
      title={t(`welcome.${step}`)}
      subtitle={t(`welcome.${step}Why`)}
      onBack={goBack}
    >
      {step === 'sect' && (
        <SectChoice onDone={(sect) => goTo(sect === 'shwetambar' ? 'tradition' : 'place')} />
      )}
      {step === 'tradition' && <TraditionChoice onDone={() => goTo('place')} />}
      {step === 'place' && (
        <HomePlaceChoice onDone={() => useSettings.setState({ onboarded: true })} />
      )}
    </Page>
  );
}
