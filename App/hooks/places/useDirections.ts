import { useMutation } from '@tanstack/react-query';

import type { Point } from '@domain/geo/distance';

import { openDirections } from '@/services/places/directions';

export const useDirections = (to: Point, name: string) =>
  useMutation({ mutationFn: () => openDirections(to, name) });
