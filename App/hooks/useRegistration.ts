import { useMutation } from '@tanstack/react-query';

import { openRegistration } from '@/services/registration';
import { useLanguage } from '@/state/settingsStore';

/** Opens the web form on which a trust registers. */
export function useRegistration() {
  const language = useLanguage();
  return useMutation({ mutationFn: () => openRegistration(language) });
}
