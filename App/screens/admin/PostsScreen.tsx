import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Post } from '@domain/places/post';

import { AdminsOnly } from '@/components/common/AdminsOnly';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListPage } from '@/components/ui/ListPage';
import { Inline } from '@/components/ui/Stack';
import { EmptyState } from '@/components/ui/States';
import { useOwnPosts } from '@/hooks/admin/useOwnRows';
import { useDates } from '@/hooks/useDates';
import type { ScreenProps } from '@/navigation/routes';

const toneOfKind = { notice: 'brand', news: 'info', event: 'good' } as const;

function OwnPost({ post, onPress }: { post: Post; onPress: () => void }) {
  const { t } = useTranslation('places');
  const dates = useDates();
  return (
    <Card gap="xs" onPress={onPress} testID="own-post">
      <Inline justify="space-between">
        <Badge label={t(`post.${post.kind}`)} tone={toneOfKind[post.kind]} />
        <Icon name="create-outline" size={20} />
      </Inline>
      <AppText variant="strong">{post.title}</AppText>
      <AppText variant="caption" color="inkSoft">
        {post.startsAt === null ? dates.date(post.publishedAt) : dates.dateTime(post.startsAt)}
      </AppText>
    </Card>
  );
}

function OwnPosts({ placeId }: { placeId: string }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const edit = (postId?: string) => navigation.navigate('AdminPost', { placeId, postId });
  return (
    <ListPage
      title={t('posts.title')}
      list={useOwnPosts(placeId)}
      keyOf={(post) => post.id}
      renderItem={(post) => <OwnPost post={post} onPress={() => edit(post.id)} />}
      empty={
        <EmptyState
          icon="newspaper-outline"
          title={t('posts.emptyTitle')}
          text={t('posts.emptyText')}
          testID="empty"
        />
      }
      footer={<Button icon="add" label={t('posts.write')} onPress={edit} testID="write-post" />}
    />
  );
}

export function PostsScreen({ route }: ScreenProps<'AdminPosts'>) {
  const { t } = useTranslation('admin');
  return (
    <AdminsOnly placeId={route.params.placeId} title={t('posts.title')}>
      {(place) => <OwnPosts placeId={place.id} />}
    </AdminsOnly>
  );
}
