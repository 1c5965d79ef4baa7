import { useMutation } from '@tanstack/react-query';

import { shareVerse } from '@/services/jinvani/shareVerse';

export const useVerseSharing = () => useMutation({ mutationFn: shareVerse });
