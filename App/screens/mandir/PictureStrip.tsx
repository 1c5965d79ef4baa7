import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { corners, gaps, PAGE_PADDING } from '@/theme/metrics';

interface Picture<Id> {
  id: Id;
  name: string;
  art: ReactNode;
  isChosen: boolean;
}

interface PictureStripProps<Id> {
  pictures: Picture<Id>[];
  onPick: (id: Id) => void;
}

export function PictureStrip<Id extends string>({ pictures, onPick }: PictureStripProps<Id>) {
  return (
    <FlatList
      horizontal
      data={pictures}
      // An idol is a hundred shapes, so only those near the screen are drawn.
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <Card
          gap="xs"
          selected={item.isChosen}
          onPress={() => onPick(item.id)}
          style={styles.tile}
          testID={`pick-${item.id}`}
        >
          <View style={styles.art}>{item.art}</View>
          <AppText variant="label">{item.name}</AppText>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -PAGE_PADDING },
  content: { paddingHorizontal: PAGE_PADDING, gap: gaps.xs },
  tile: { alignItems: 'center', padding: gaps.sm, borderRadius: corners.field },
  art: { width: 72, height: 88, borderRadius: gaps.xs, overflow: 'hidden' },
});
