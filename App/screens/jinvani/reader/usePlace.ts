import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { excerptOf, type Place, type Recital, type RecitalRow } from '@domain/jinvani/recital';

import { rememberPlace, useLastPlaces } from '@/state/readingStore';

// A fling passes dozens of verses, and only the one at which it ends is worth storing.
const SETTLING_MS = 200;

/** The row being read. It starts at the verse asked for, or else where the text was left. */
export function usePlace(recital: Recital, textId: string, verse: number | undefined) {
  const [start] = useState(() => {
    const left = useLastPlaces.getState().places.find((place) => place.textId === textId);
    return recital.rowAt(recital.indexOf({ textId, position: verse ?? left?.position ?? 1 }));
  });
  const [row, setRow] = useState<RecitalRow>(start);
  const [jumps, setJumps] = useState(0);

  const remember = useEffectEvent(() => {
    // What was read to its end begins afresh the next time.
    const isFinished = row.kind === 'closing' && row.text === recital.texts.at(-1);
    const { line, ...place } = excerptOf(isFinished ? recital.rowAt(0) : row);
    const textIds = recital.texts.map(({ id }) => id);
    rememberPlace({ ...place, inPaath: textIds.length > 1 }, textIds);
  });
  useEffect(() => {
    const timer = setTimeout(() => remember(), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [row]);
  useEffect(() => () => remember(), []);

  const jumpTo = useCallback(
    (place: Place) => {
      setRow(recital.rowAt(recital.indexOf(place)));
      setJumps((count) => count + 1);
    },
    [recital],
  );

  const hasJustResumed = row === start && verse === undefined && row.kind === 'verse';
  return { row, setRow, jumps, jumpTo, hasJustResumed };
}
