import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { heightOf, withinCanvas } from '@domain/mandir/arrange';
import { CANVAS_SHAPE, type PlacedIdol } from '@domain/mandir/layout';
import type { Lineage, Tirthankar } from '@domain/panchang/tirthankaras';

import { useLanguage } from '@/state/settingsStore';
import { corners } from '@/theme/metrics';

import { Idol } from './art/Idol';
import { pigments } from './art/pigments';

interface StandingIdolProps {
  idol: PlacedIdol;
  tirthankar: Tirthankar;
  lineage: Lineage;
  canvasWidth: number;
  isSelected: boolean;
  onSelect: () => void;
  onMove: (moved: PlacedIdol) => void;
}

const percent = (fraction: number) => `${fraction * 100}%` as const;

export function StandingIdol(props: StandingIdolProps) {
  const { idol, tirthankar, lineage, canvasWidth, isSelected, onSelect, onMove } = props;
  const language = useLanguage();
  const [dragged, setDragged] = useState<PlacedIdol>();
  const { x, y, scale } = dragged ?? idol;

  const movedBy = (drag: { translationX: number; translationY: number }) =>
    withinCanvas({
      ...idol,
      x: idol.x + drag.translationX / canvasWidth,
      y: idol.y + drag.translationY / (canvasWidth * CANVAS_SHAPE),
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    // Less than the page needs in order to scroll, so that the idol wins.
    .minDistance(4)
    .onUpdate((drag) => setDragged(movedBy(drag)))
    .onEnd((drag) => onMove(movedBy(drag)))
    .onFinalize(() => {
      setDragged(undefined);
      onSelect();
    });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={tirthankar.name[language]}
        testID={`placed-${idol.idolId}`}
        style={{
          position: 'absolute',
          left: percent(x - scale / 2),
          top: percent(y - heightOf(scale) / 2),
          width: percent(scale),
          height: percent(heightOf(scale)),
          borderRadius: corners.small,
          boxShadow: isSelected ? `0 0 0 2px ${pigments.paleGold}` : undefined,
        }}
      >
        <Idol tirthankar={tirthankar} lineage={lineage} />
      </View>
    </GestureDetector>
  );
}
