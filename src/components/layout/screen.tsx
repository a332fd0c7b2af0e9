import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from '../base/app-text';
import { IconButton } from '../base/icon-button';
import { Background } from './background';

interface ScreenProps {
  title?: string;
  /** `close` is for a screen that rises from the bottom. */
  dismissKind?: 'back' | 'close';
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The frame of a stack screen: background, safe area and header. */
export function Screen({
  title,
  dismissKind = 'back',
  headerAction,
  children,
}: ScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const dismissProps =
    dismissKind === 'back'
      ? ({ icon: 'chevron-left', label: 'Back' } as const)
      : ({ icon: 'x', label: 'Close' } as const);
  return (
    <Background>
      <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
        <IconButton {...dismissProps} onPress={() => navigation.goBack()} />
        <View style={styles.title}>
          {title !== undefined && (
            <AppText
              role="heading"
              variant="name"
              isCentered
              numberOfLines={3}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          )}
        </View>
        <View style={styles.action}>{headerAction}</View>
      </View>
      {children}
    </Background>
  );
}

/** Padding for the scrolling content of a stack screen, clear of the home indicator. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: LAYOUT.screenMargin, paddingBottom: insets.bottom + 24 };
}

export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding, contentContainerStyle]}
      {...props}
    />
  );
}

/** A bar for the main action, below the scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        {
          paddingBottom: Math.max(insets.bottom, 12),
          backgroundColor: theme.tabBar,
          borderColor: theme.border,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: LAYOUT.screenMargin,
    paddingBottom: 8,
  },
  title: { flex: 1 },
  action: { minWidth: LAYOUT.touchTarget, alignItems: 'flex-end' },
  content: { flexGrow: 1 },
  footer: { gap: 4, paddingHorizontal: LAYOUT.screenMargin, paddingTop: 12, borderTopWidth: 1 },
});
