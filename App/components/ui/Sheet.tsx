import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { corners, gaps, PAGE_PADDING } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AboveKeyboard } from './AboveKeyboard';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Inline } from './Stack';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  testID?: string;
}

const CLOSING_MS = 550;
let lastClosedAt = -Infinity;

/** iOS never shows a modal that was asked for while another was still closing. */
function useTurnToOpen(): boolean {
  const [hasTurn, setHasTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const wait = Math.max(lastClosedAt + CLOSING_MS - performance.now(), 0);
    const timer = setTimeout(() => setHasTurn(true), wait);
    return () => {
      clearTimeout(timer);
      lastClosedAt = performance.now();
    };
  }, []);
  return hasTurn;
}

/** Open for as long as it is mounted. Android's back button and a tap outside both close it. */
export function Sheet({ title, onClose, children, testID }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  // Otherwise it would lie over the screen that a link or a notification opens.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      visible={useTurnToOpen()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={{ backgroundColor: colors.scrim }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: insets.top + gaps.xl }}
        />
        <View style={[styles.sheet, { backgroundColor: colors.page }]} testID={testID}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + gaps.xl }]}
          >
            <Inline justify="space-between">
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              <IconButton icon="close" label={t('close')} onPress={onClose} testID="sheet-close" />
            </Inline>
            {children}
          </ScrollView>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: PAGE_PADDING, paddingTop: gaps.lg, gap: gaps.md },
});
