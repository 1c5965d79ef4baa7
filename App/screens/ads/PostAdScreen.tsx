import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdCity } from '@/hooks/useAds';
import { newId } from '@/services/ids';

import { AdForm } from './AdForm';

export function PostAdScreen() {
  const { t } = useTranslation('ads');
  const [id] = useState(newId);
  const city = useAdCity();
  return (
    <AdForm
      heading={t('post')}
      ad={{ id, city, title: '', body: '', category: 'shop', contact: '', image: null }}
    />
  );
}
