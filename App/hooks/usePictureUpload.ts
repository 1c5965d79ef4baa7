import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Picture } from '@domain/places/photo';
import type { UploadTarget } from '@domain/storage/uploads';

import { newId } from '@/services/ids';
import { choosePictures } from '@/services/pictures/choosePictures';
import { uploadPicture } from '@/services/pictures/uploadPicture';

export interface UploadOrder {
  target: UploadTarget;
  /** If this rejects, the upload shows the error, and a retry runs only this again. */
  onUploaded: (picture: Picture) => unknown;
}

/** The pictures that were chosen and have not arrived yet. */
export function useChosenPictures(limit: number) {
  const [chosen, setChosen] = useState<{ id: string; uri: string }[]>([]);
  const choice = useMutation({
    mutationFn: () => choosePictures(limit),
    onSuccess(uris) {
      const added = uris.map((uri) => ({ id: newId(), uri }));
      setChosen((earlier) => [...earlier, ...added]);
    },
  });
  return {
    chosen,
    error: choice.error,
    choose: () => choice.mutate(),
    drop: (id: string) => setChosen((all) => all.filter((each) => each.id !== id)),
  };
}

/** Starts when it is mounted, and gives up when it is unmounted. */
export function usePictureUpload(uri: string, order: UploadOrder, onDone: () => void) {
  const [fraction, setFraction] = useState(0);
  const stored = useRef<Picture>(null);
  const { mutate, error, variables } = useMutation({
    async mutationFn(signal: AbortSignal) {
      if (!stored.current) {
        setFraction(0);
        stored.current = await uploadPicture(uri, order.target, {
          signal,
          onProgress: setFraction,
        });
      }
      await order.onUploaded(stored.current);
    },
    onSuccess: onDone,
  });

  useEffect(() => {
    const mounted = new AbortController();
    mutate(mounted.signal);
    return () => mounted.abort();
  }, [mutate]);

  return { fraction, error, retry: () => variables && mutate(variables) };
}
