import { useMutation } from '@tanstack/react-query';

import { deleteAccount } from '@/services/account/deletion';

export const useAccountDeletion = () => useMutation({ mutationFn: () => deleteAccount() });
