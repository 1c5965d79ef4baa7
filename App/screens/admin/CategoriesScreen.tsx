import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DonationCategory } from '@domain/places/donationCategory';

import { AdminsOnly } from '@/components/common/AdminsOnly';
import { Page } from '@/components/ui/Page';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState, Loaded } from '@/components/ui/States';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useTrustChange } from '@/hooks/admin/useTrustChange';
import { useCategories } from '@/hooks/places/usePlace';
import type { ScreenProps } from '@/navigation/routes';
import { newId } from '@/services/ids';
import { flash } from '@/state/flashStore';

import { NameForm } from './NameForm';

interface CategorySheetProps {
  category: DonationCategory;
  onSave: (category: DonationCategory) => Promise<void>;
  onClose: () => void;
}

function CategorySheet({ category, onSave, onClose }: CategorySheetProps) {
  const { t } = useTranslation(['admin', 'common']);
  const [active, setActive] = useState(category.active);
  return (
    <Sheet title={category.name} onClose={onClose}>
      <NameForm
        label={t('categories.name')}
        hint={t('categories.renameHint')}
        saveLabel={t('common:save')}
        name={category.name}
        onSave={(name) => onSave({ ...category, name, active }).then(onClose)}
        testID="category-name"
      >
        <ToggleRow
          title={t('categories.open')}
          detail={t('categories.closeEffect')}
          value={active}
          onChange={setActive}
        />
      </NameForm>
    </Sheet>
  );
}

function Categories({ placeId }: { placeId: string }) {
  const { t } = useTranslation(['admin', 'common']);
  const categories = useCategories(placeId);
  const saving = useTrustChange('saveCategory');
  const [opened, setOpened] = useState<DonationCategory>();

  async function save(category: DonationCategory) {
    await saving.mutateAsync(category);
    flash(t('common:saved'));
  }

  const row = (category: DonationCategory) => (
    <Row
      key={category.id}
      icon={category.active ? 'heart-outline' : 'pause-outline'}
      tone={category.active ? 'good' : 'caution'}
      title={category.name}
      detail={t(category.active ? 'categories.open' : 'categories.closed')}
      onPress={() => setOpened(category)}
      testID="own-category"
    />
  );
  const none = <EmptyState icon="heart-outline" title={t('categories.empty')} testID="empty" />;

  return (
    <Page title={t('categories.title')} subtitle={t('categories.about')}>
      <NameForm
        label={t('categories.label')}
        hint={t('categories.hint')}
        saveLabel={t('categories.add')}
        onSave={(name) => save({ placeId, id: newId(), name, active: true })}
        testID="new-name"
      />
      <Loaded query={categories}>
        {(all) => (all.length > 0 ? <RowGroup>{all.map(row)}</RowGroup> : none)}
      </Loaded>
      {opened && (
        <CategorySheet category={opened} onSave={save} onClose={() => setOpened(undefined)} />
      )}
    </Page>
  );
}

export function CategoriesScreen({ route }: ScreenProps<'AdminCategories'>) {
  const { t } = useTranslation('admin');
  return (
    <AdminsOnly placeId={route.params.placeId} title={t('categories.title')}>
      {(place) => <Categories placeId={place.id} />}
    </AdminsOnly>
  );
}
