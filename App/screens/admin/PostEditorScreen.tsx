import { useTranslation } from 'react-i18next';

import { AdminsOnly } from '@/components/common/AdminsOnly';
import { Page } from '@/components/ui/Page';
import { EmptyState, Loaded } from '@/components/ui/States';
import { usePostToEdit } from '@/hooks/admin/useOwnRows';
import type { ScreenProps } from '@/navigation/routes';

import { PostForm } from './PostForm';

function EarlierPost({ placeId, postId }: { placeId: string; postId: string }) {
  const { t } = useTranslation(['admin', 'places']);
  const post = usePostToEdit(postId);
  if (post.data?.placeId === placeId) return <PostForm placeId={placeId} post={post.data} />;
  return (
    <Page title={t('posts.edit')}>
      <Loaded query={post}>
        {() => (
          <EmptyState
            icon="newspaper-outline"
            title={t('places:removedTitle')}
            text={t('places:removedText')}
            testID="empty"
          />
        )}
      </Loaded>
    </Page>
  );
}

export function PostEditorScreen({ route }: ScreenProps<'AdminPost'>) {
  const { t } = useTranslation('admin');
  const { placeId, postId } = route.params;
  return (
    <AdminsOnly placeId={placeId} title={t(postId ? 'posts.edit' : 'posts.write')}>
      {() =>
        postId ? <EarlierPost placeId={placeId} postId={postId} /> : <PostForm placeId={placeId} />
      }
    </AdminsOnly>
  );
}
