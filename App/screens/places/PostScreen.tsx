import { useTranslation } from 'react-i18next';

import type { Post } from '@domain/places/post';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Inline, Stack } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { usePost } from '@/hooks/places/usePosts';
import { useDates } from '@/hooks/useDates';
import type { ScreenProps } from '@/navigation/routes';

import { DirectionsButton } from './DirectionsButton';
import { Removed } from './Removed';

function EventTime({ startsAt, endsAt }: { startsAt: number; endsAt: number | null }) {
  const { date, time } = useDates();
  const instants = endsAt === null ? [startsAt] : [startsAt, endsAt];
  const span = (write: (instant: number) => string) =>
    [...new Set(instants.map((at) => write(at)))].join(' – ');
  return <Row icon="calendar-outline" title={span(date)} detail={span(time)} testID="event-time" />;
}

function PostDetail({ post, onOpenTrust }: { post: Post; onOpenTrust: () => void }) {
  const { t } = useTranslation('places');
  const dates = useDates();
  const { startsAt, endsAt } = post;
  return (
    <>
      <Stack gap="sm">
        <Inline wrap>
          <Badge label={t(`post.${post.kind}`)} />
          {startsAt === null && (
            <AppText variant="caption" color="inkSoft">
              {dates.date(post.publishedAt)}
            </AppText>
          )}
        </Inline>
        <AppText variant="title" role="heading" testID="post-title">
          {post.title}
        </AppText>
      </Stack>
      <RowGroup>
        {startsAt !== null && <EventTime startsAt={startsAt} endsAt={endsAt} />}
        <Row
          icon="location-outline"
          title={post.placeName}
          onPress={onOpenTrust}
          testID="post-trust"
        />
      </RowGroup>
      <AppText selectable size={16}>
        {post.body}
      </AppText>
      {startsAt !== null && <DirectionsButton to={post} name={post.placeName} />}
    </>
  );
}

export function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const query = usePost(route.params.postId);
  // Returns to the trust's page when the post was opened from it.
  const openTrust = (placeId: string) => navigation.navigate('Trust', { placeId }, { pop: true });
  return (
    <Page onRefresh={query.refetch}>
      <Loaded query={query}>
        {(post) =>
          post ? (
            <PostDetail post={post} onOpenTrust={() => openTrust(post.placeId)} />
          ) : (
            <Removed />
          )
        }
      </Loaded>
    </Page>
  );
}
