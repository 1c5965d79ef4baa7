import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND } from '@domain/core/time';

import { useFlash } from '@/state/flashStore';
import { corners, gaps, PAGE_PADDING, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AboveKeyboard } from './AboveKeyboard';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Inline } from './Stack';

export function FlashMessage() {
  const { message } = useFlash();
  const backgroundColor = useColors().ink;
  const marginBottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + gaps.xl;

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => useFlash.setState({ message: null }), 4 * SECOND);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <AboveKeyboard style={[StyleSheet.absoluteFill, styles.layer]}>
      <Inline
        role="status"
        style={[styles.message, { marginBottom, backgroundColor }]}
        testID="flash"
      >
        <Icon name="checkmark-circle" color="page" />
        <AppText color="page">{message.text}</AppText>
      </Inline>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'none' },
  message: {
    marginHorizontal: PAGE_PADDING,
    padding: gaps.md,
    borderRadius: corners.field,
  },
});
