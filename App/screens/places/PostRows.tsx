import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { distanceKm, type Point } from '@domain/geo/distance';
import type { Post } from '@domain/places/post';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { usePlaceWords } from '@/hooks/places/usePlaceWords';
import { useDates } from '@/hooks/useDates';
import { formatInstant } from '@/i18n/dates';
import { useLanguage } from '@/state/settingsStore';
import { gaps } from '@/theme/metrics';

const eventDay = { weekday: 'short', day: 'numeric', month: 'short' } as const;

interface PostRowsProps {
  posts: Post[];
  /** For a list that mixes trusts. */
  withTrust?: boolean;
  distanceFrom?: Point;
}

export function PostRows({ posts, withTrust, distanceFrom }: PostRowsProps) {
  const navigation = useNavigation();
  const language = useLanguage();
  const dates = useDates();
  const words = usePlaceWords();

  const whenAndWhere = (post: Post) =>
    [
      ...(post.startsAt === null
        ? [dates.date(post.publishedAt)]
        : [formatInstant(post.startsAt, language, eventDay), dates.time(post.startsAt)]),
      ...(distanceFrom ? [words.distance(distanceKm(distanceFrom, post))] : []),
    ].join(' · ');

  return (
    <RowGroup>
      {posts.map((post) => (
        <Tappable
          key={post.id}
          onPress={() => navigation.navigate('Post', { postId: post.id })}
          style={styles.row}
          testID={`post-${post.id}`}
        >
          <Stack gap="none" fill>
            <AppText variant="label" color="brand">
              {whenAndWhere(post)}
            </AppText>
            <AppText variant="strong">{post.title}</AppText>
            {withTrust && (
              <AppText variant="caption" color="inkSoft">
                {post.placeName}
              </AppText>
            )}
          </Stack>
          <Icon name="chevron-forward" color="inkSoft" size={18} />
        </Tappable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gaps.xs, paddingVertical: gaps.sm + 2 },
});
