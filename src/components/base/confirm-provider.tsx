import { useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/constants/layout';
import { OVERLAY_SHADOW } from '@/constants/palette';
import { ConfirmContext, type ConfirmOptions, type RequestConfirmation } from '@/hooks/use-confirm';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button } from './button';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer(isConfirmed: boolean): void;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const theme = useTheme();
  const [answer, setAnswer] = useState<boolean | null>(null);
  // iOS must finish this dismissal before the caller can dismiss a native modal route.
  const submitAnswer = Platform.OS === 'ios' ? setAnswer : onAnswer;
  const handleCancel = (): void => submitAnswer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={answer === null}
      onDismiss={() => onAnswer(answer === true)}
      onRequestClose={handleCancel}
    >
      <View
        style={[styles.scrim, { backgroundColor: theme.scrim }]}
        onAccessibilityEscape={handleCancel}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={handleCancel}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.dialog, { backgroundColor: theme.surface, borderColor: theme.border }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText tone="textSecondary">{message}</AppText>
            <View style={styles.buttons}>
              <Button
                kind="secondary"
                label={cancelLabel}
                onPress={handleCancel}
                style={styles.button}
              />
              <Button
                kind={isDestructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                onPress={() => submitAnswer(true)}
                style={styles.button}
              />
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

/** Each route has its own provider, because iOS presents a dialog from the visible screen. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<ConfirmDialogProps | null>(null);

  const requestConfirmation: RequestConfirmation = (options) =>
    new Promise((resolve) => {
      Keyboard.dismiss();
      setDialog({
        ...options,
        onAnswer(isConfirmed) {
          setDialog(null);
          resolve(isConfirmed);
        },
      });
    });

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {dialog && <ConfirmDialog {...dialog} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 60,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: 22,
    borderWidth: 1,
    boxShadow: OVERLAY_SHADOW,
  },
  content: { gap: 8, padding: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: LAYOUT.cardGap, marginTop: 12 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
