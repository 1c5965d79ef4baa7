import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Point } from '@domain/geo/distance';

import { HomePlaceChoice } from '@/components/common/HomePlaceChoice';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useEventsNear } from '@/hooks/places/usePosts';

import { NothingPosted } from './NothingPosted';
import { PagedSection } from './PagedSection';
import { PostRows } from './PostRows';

function Events({ around }: { around: Point }) {
  const { t } = useTranslation('places');
  return (
    <PagedSection
      list={useEventsNear(around)}
      empty={<NothingPosted kind="event" detail={t('home.noEvents')} />}
    >
      {(events) => <PostRows posts={events} withTrust distanceFrom={around} />}
    </PagedSection>
  );
}

function AskForTown() {
  const { t } = useTranslation('places');
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="location-outline"
          title={t('home.chooseTown')}
          detail={t('home.chooseTownDetail')}
          onPress={() => setIsAsking(true)}
          testID="events-choose-town"
        />
      </RowGroup>
      {isAsking && (
        <Sheet title={t('home.chooseTown')} onClose={close}>
          <HomePlaceChoice onDone={close} />
        </Sheet>
      )}
    </>
  );
}

/** Events within 30 days and 25 km of the user's own place. */
export function NearbyEvents({ around }: { around: Point | null }) {
  const { t } = useTranslation('places');
  return (
    <Section title={t('home.events')}>
      {around ? <Events around={around} /> : <AskForTown />}
    </Section>
  );
}
