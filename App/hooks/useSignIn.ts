import { useMutation } from '@tanstack/react-query';

import { sendCode, signInWithCode } from '@/services/session';
import { signOut } from '@/services/signOut';

export const SEND_CODE = 'sendCode';

export const useCodeSending = () => useMutation({ mutationKey: [SEND_CODE], mutationFn: sendCode });

export const useCodeCheck = (mobile: string) =>
  useMutation({ mutationFn: (code: string) => signInWithCode(mobile, code) });

export const useSignOut = () => useMutation({ mutationFn: () => signOut() });
