import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Pledge } from '@domain/pledges/pledge';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Inline, Stack } from '@/components/ui/Stack';
import { useWhyClosed } from '@/hooks/pledges/useWhyClosed';
import { useDates } from '@/hooks/useDates';

import { Standing, StatusBadge } from '../parts/Standing';
import { Tick } from '../parts/Tick';
import type { Selection } from './useSelection';

const TAP_ECHO_MS = 100;

/** Remembered, since its card is drawn again whenever the list or the trust's standing is read. */
const Summary = memo(function Summary({
  pledge,
  detail,
  tick,
}: {
  pledge: Pledge;
  detail: string;
  tick?: ReactNode;
}) {
  return (
    <>
      <Inline align="flex-start">
        {tick}
        <Stack gap="none" fill>
          <Inline wrap justify="space-between" style={{ rowGap: 0 }}>
            <AppText variant="strong" size={17} maxScale={1.8}>
              {pledge.categoryName}
            </AppText>
            <StatusBadge pledge={pledge} />
          </Inline>
          <AppText variant="caption" color="inkSoft">
            {detail}
          </AppText>
        </Stack>
      </Inline>
      <Standing pledge={pledge} />
    </>
  );
});

export function DueCard({ pledge, selection }: { pledge: Pledge; selection: Selection }) {
  const { t } = useTranslation('pledges');
  const navigation = useNavigation();
  const { date } = useDates();
  const whyClosed = useWhyClosed(pledge.placeId);
  const whyNot = whyClosed ?? (selection.excludes(pledge.placeId) ? t('list.otherTrust') : null);
  const isChosen = selection.chosen.includes(pledge);
  // A browser also reports the end of a long press as a tap.
  const [wasHeld, setWasHeld] = useState(false);
  const longPress = Gesture.LongPress()
    .enabled(whyNot === null)
    .runOnJS(true)
    .onStart(() => {
      setWasHeld(true);
      selection.toggle(pledge.id);
    })
    .onFinalize(() => setTimeout(() => setWasHeld(false), TAP_ECHO_MS));

  function onPress() {
    if (wasHeld) return;
    if (selection.isOn) selection.toggle(pledge.id);
    else navigation.navigate('Pledge', { pledgeId: pledge.id });
  }

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false}>
        <Card
          role={selection.isOn ? 'checkbox' : 'link'}
          aria-checked={selection.isOn ? isChosen : undefined}
          accessibilityHint={whyNot ?? undefined}
          selected={isChosen}
          disabled={selection.isOn && whyNot !== null}
          onPress={onPress}
          testID={`pledge-${pledge.id}`}
        >
          <Summary
            pledge={pledge}
            detail={date(pledge.createdAt)}
            tick={selection.isOn && <Tick isOn={isChosen} />}
          />
        </Card>
      </View>
    </GestureDetector>
  );
}

export function ClosedCard({ pledge }: { pledge: Pledge }) {
  const navigation = useNavigation();
  const { date } = useDates();
  return (
    <Card
      role="link"
      onPress={() => navigation.navigate('Pledge', { pledgeId: pledge.id })}
      testID={`pledge-${pledge.id}`}
    >
      <Summary pledge={pledge} detail={`${pledge.placeName} · ${date(pledge.createdAt)}`} />
    </Card>
  );
}
