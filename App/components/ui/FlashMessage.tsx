import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND } from '@domain/core/time';

import { useFlash } from '@/state/flashStore';
import { corners, gaps, PAGE_PADDING, TAB_BAR_HEIGHT } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Inline } from './Stack';

export function FlashMessage() {
  const { message } = useFlash();
  const backgroundColor = useColors().ink;
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + gaps.xl;

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => useFlash.setState({ message: null }), 4 * SECOND);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <Inline role="status" style={[styles.message, { bottom, backgroundColor }]} testID="flash">
      <Icon name="checkmark-circle" color="page" />
      <AppText color="page">{message.text}</AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  message: {
    position: 'absolute',
    left: PAGE_PADDING,
    right: PAGE_PADDING,
    padding: gaps.md,
    borderRadius: corners.field,
    pointerEvents: 'none',
  },
});
