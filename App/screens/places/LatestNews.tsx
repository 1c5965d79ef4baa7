import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { useLatestNews } from '@/hooks/places/usePosts';

import { NothingPosted } from './NothingPosted';
import { PagedSection } from './PagedSection';
import { PostRows } from './PostRows';

export function LatestNews() {
  const { t } = useTranslation('places');
  return (
    <Section title={t('home.news')}>
      <PagedSection list={useLatestNews()} empty={<NothingPosted kind="news" />}>
        {(news) => <PostRows posts={news} withTrust />}
      </PagedSection>
    </Section>
  );
}
