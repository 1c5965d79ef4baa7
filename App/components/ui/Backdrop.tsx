import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { corners } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

export function Backdrop() {
  const { washFrom, washTo, disc } = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.behind]}>
      <LinearGradient colors={[washFrom, washTo]} start={[0, 0]} end={[1, 1]} style={styles.wash} />
      <View style={[styles.disc, styles.upper, { backgroundColor: disc }]} />
      <View style={[styles.disc, styles.lower, { backgroundColor: disc }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { overflow: 'hidden', pointerEvents: 'none' },
  wash: { flex: 1, opacity: 0.22 },
  disc: { position: 'absolute', borderRadius: corners.pill },
  upper: { width: 160, height: 160, top: -48, right: -44 },
  lower: { width: 220, height: 220, bottom: -70, left: -64 },
});
