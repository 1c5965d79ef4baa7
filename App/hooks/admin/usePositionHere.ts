import { useMutation } from '@tanstack/react-query';

import { formatPosition } from '@domain/admin/position';
import { Refusal } from '@domain/core/refusal';

import { device } from '@/services/outside';

/** Finds where the phone is, in the words of the position field. */
export const usePositionHere = (onFound: (position: string) => void) =>
  useMutation({
    async mutationFn() {
      const answer = await device().locator.locate({ ask: true });
      if (answer.status !== 'found') throw new Refusal('unavailable', 'admin:error.noLocation');
      return formatPosition(answer);
    },
    onSuccess: (position) => onFound(position),
  });
