import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { LAYOUT } from '@/constants/layout';
import { OVERLAY_SHADOW } from '@/constants/palette';
import { hideToast, type ToastOptions } from '@/hooks/toast';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { TextButton } from './text-button';

const TONE_ICONS = {
  success: { name: 'check-circle', tone: 'success' },
  info: { name: 'info', tone: 'accent' },
  error: { name: 'alert-circle', tone: 'destructive' },
} as const;

function ToastMessage({ message, tone = 'info', actions }: ToastOptions): ReactNode {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      testID="toast"
      style={[
        styles.toast,
        !isLargeText && styles.row,
        { backgroundColor: theme.surface, borderColor: theme.border },
      ]}
    >
      <View style={[styles.row, styles.message]}>
        <Icon size={18} {...TONE_ICONS[tone]} />
        <AppText numberOfLines={actions ? 2 : undefined} style={styles.text}>
          {message}
        </AppText>
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <TextButton
              key={label}
              label={label}
              onPress={() => {
                hideToast();
                onPress();
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still reach its buttons.
const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost({ bottomOffset }: { bottomOffset: number }): ReactNode {
  return (
    <View style={[styles.host, { bottom: bottomOffset }]}>
      <Toast type="message" config={TOAST_CONFIG} position="bottom" bottomOffset={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: LAYOUT.screenMargin,
    paddingHorizontal: LAYOUT.cardPadding,
    borderRadius: LAYOUT.controlRadius,
    borderWidth: 1,
    boxShadow: OVERLAY_SHADOW,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 13 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 16 },
});
