import { useTranslation } from 'react-i18next';

import { isMessageKey, Refusal } from '@domain/core/refusal';

/** Words a thrown error, or a schema's message key, for a devotee. No code or key ever shows. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const defaultValue = t('error.unknown');
    if (error instanceof Refusal) return t(error.reason, { ...error.values, defaultValue });
    return isMessageKey(error) ? t(error, { defaultValue }) : defaultValue;
  };
}
