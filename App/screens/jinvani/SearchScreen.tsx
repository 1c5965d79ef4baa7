import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { PageFrame } from '@/components/ui/PageFrame';
import { useSearch, type Search } from '@/hooks/jinvani/useSearch';
import { gaps, PAGE_PADDING } from '@/theme/metrics';

import { SearchHits } from './SearchHits';

/** Apart from the screen, so that a key draws only the field and the hits again. */
function SearchForm({ search }: { search: Search }) {
  const { t } = useTranslation('jinvani');
  const [typed, setTyped] = useState('');
  return (
    <>
      <View style={{ paddingHorizontal: PAGE_PADDING, paddingBottom: gaps.md }}>
        <Field
          label={t('search.label')}
          icon="search"
          value={typed}
          onChangeText={setTyped}
          maxLength={200}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          testID="search-field"
        />
      </View>
      <SearchHits search={search} query={typed.trim()} />
    </>
  );
}

export function SearchScreen() {
  const { t } = useTranslation('jinvani');
  return (
    <PageFrame barTitle={t('search.title')} testID="search">
      <SearchForm search={useSearch()} />
    </PageFrame>
  );
}
