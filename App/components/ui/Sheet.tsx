import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { corners, gaps, PAGE_PADDING } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Inline } from './Stack';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  testID?: string;
}

/** Open for as long as it is mounted. Android's back button and a tap outside both close it. */
export function Sheet({ title, onClose, children, testID }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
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
      </KeyboardAvoidingView>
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
