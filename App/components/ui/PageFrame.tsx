import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { gaps, PAGE_PADDING } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AboveKeyboard } from './AboveKeyboard';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Inline, Stack } from './Stack';

export interface PageFrameProps {
  /** Icon buttons: beside the back button, or on a tab beside the title. */
  actions?: ReactNode;
  /** Beside the back button, for a title that must stay in view. */
  barTitle?: string;
  /** Stays in view above the keyboard. Keep it to the main button and a line. */
  footer?: ReactNode;
  /** What both back buttons do in place of leaving, on a screen with steps. */
  onBack?: () => void;
  /** Without the wash and the discs. */
  plain?: boolean;
  testID?: string;
}

export interface PageTitleProps {
  title: string;
  subtitle?: string;
}

/** True for a screen that lies over another one, and so can be left. */
function useIsPushed(): boolean {
  const navigation = useNavigation();
  return navigation.getState()?.type === 'stack' && navigation.canGoBack();
}

/** What every screen has around its content. `Page` and `ListPage` add the scrolling. */
export function PageFrame(props: PageFrameProps & { children: ReactNode }) {
  const { actions, barTitle, footer, onBack, plain, testID, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top;
  const hasBar = useIsPushed() || onBack !== undefined;
  useAndroidBack(onBack);

  return (
    <AboveKeyboard style={{ paddingTop, backgroundColor: colors.page }} testID={testID}>
      {!plain && <Backdrop />}
      <OfflineBanner />
      {hasBar && (
        <Inline justify="space-between" style={styles.bar}>
          <IconButton
            icon="arrow-back"
            label={t('back')}
            onPress={onBack ?? (() => navigation.goBack())}
            testID="back"
          />
          {barTitle ? (
            <AppText
              variant="strong"
              numberOfLines={1}
              maxScale={1.3}
              style={styles.fill}
              testID="bar-title"
            >
              {barTitle}
            </AppText>
          ) : null}
          <Inline gap="xs" style={styles.actions}>
            {actions}
          </Inline>
        </Inline>
      )}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <Stack
          gap="xs"
          style={[styles.footer, { backgroundColor: colors.inset, borderColor: colors.line }]}
        >
          {footer}
        </Stack>
      ) : null}
    </AboveKeyboard>
  );
}

export function PageTitle(props: PageTitleProps & Pick<PageFrameProps, 'actions' | 'onBack'>) {
  const { title, subtitle, actions, onBack } = props;
  const isUnderBar = useIsPushed() || onBack !== undefined;
  return (
    <Inline align="flex-start" style={!isUnderBar && styles.topTitle}>
      <Stack gap="none" fill>
        <AppText variant="display" role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText color="inkSoft" maxScale={1.6}>
            {subtitle}
          </AppText>
        ) : null}
      </Stack>
      {!isUnderBar && actions}
    </Inline>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingHorizontal: PAGE_PADDING - 4, paddingVertical: gaps.xs + 2 },
  actions: { flexShrink: 1 },
  topTitle: { paddingTop: PAGE_PADDING },
  footer: { paddingHorizontal: PAGE_PADDING, paddingVertical: gaps.sm, borderTopWidth: 1 },
});
