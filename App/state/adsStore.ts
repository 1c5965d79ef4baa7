import { z } from 'zod';

import { createStoredState } from '@/services/storage/storedState';

export const useAdChoices = createStoredState({
  name: 'ads',
  scope: 'device',
  schema: z.object({ city: z.string().nullable(), hiddenPosters: z.array(z.string()) }),
  initial: { city: null, hiddenPosters: [] },
});

export const hidePoster = (userId: string): void =>
  useAdChoices.setState(({ hiddenPosters }) => ({ hiddenPosters: [...hiddenPosters, userId] }));
