import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CANVAS_SHAPE, idolIdOf, type Layout, type PlacedIdol } from '@domain/mandir/layout';
import { tirthankaras, type Lineage } from '@domain/panchang/tirthankaras';

import { corners } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { Shrine } from './art/Shrine';
import { StandingIdol } from './StandingIdol';

interface MandirCanvasProps {
  layout: Layout;
  lineage: Lineage;
  selectedId: string | undefined;
  onSelect: (idolId: string) => void;
  onMove: (moved: PlacedIdol) => void;
}

export function MandirCanvas({ layout, lineage, selectedId, onSelect, onMove }: MandirCanvasProps) {
  const [width, setWidth] = useState(1);
  return (
    <View
      style={[styles.canvas, { borderColor: useColors().line }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      testID={`canvas-${layout.backgroundId}`}
    >
      <View style={StyleSheet.absoluteFill}>
        <Shrine backgroundId={layout.backgroundId} />
        {layout.idols.map((idol) => {
          const tirthankar = tirthankaras[lineage].find((each) => idolIdOf(each) === idol.idolId);
          return (
            tirthankar && (
              <StandingIdol
                key={idol.idolId}
                idol={idol}
                tirthankar={tirthankar}
                lineage={lineage}
                canvasWidth={width}
                isSelected={idol.idolId === selectedId}
                onSelect={() => onSelect(idol.idolId)}
                onMove={onMove}
              />
            )
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    aspectRatio: 1 / CANVAS_SHAPE,
    borderRadius: corners.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
