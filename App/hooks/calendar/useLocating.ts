import { useMutation } from '@tanstack/react-query';

import { takeLocationAsHome } from '@/services/calendar/whereabouts';

/** Asks for the phone's location, and makes it the user's place. */
export const useLocating = () => useMutation({ mutationFn: takeLocationAsHome });
