import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop, a swipe down and Android's Back. */
  onClose(): void;
  /** Turn it off while closing needs a confirmation. */
  canSwipeToClose?: boolean;
  /** For a form that ends with a text field and its buttons: keeps them above the keyboard. */
  shouldKeepEndVisible?: boolean;
  children: ReactNode;
}

/** A bottom sheet over a scrim that fills its parent. A transparent route uses it directly. */
export function SheetFrame({
  title,
  subtitle,
  onClose,
  canSwipeToClose = true,
  shouldKeepEndVisible = false,
  children,
}: SheetProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + 8;
  const [frameHeight, setFrameHeight] = useState<number>();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);

  useEffect(() => {
    if (!shouldKeepEndVisible) return;
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, [shouldKeepEndVisible]);

  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.scrim }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={styles.fill}
          onAccessibilityEscape={onClose}
          onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
        >
          <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.fill} />
          <BottomSheet
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            topInset={topInset}
            // When the keyboard resizes its container, BottomSheet ignores a target position of 0.
            maxDynamicContentSize={frameHeight && frameHeight - topInset - 1}
            enablePanDownToClose={canSwipeToClose}
            enableContentPanningGesture={false}
            onClose={onClose}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            style={[styles.sheet, { backgroundColor: theme.surface }]}
          >
            <BottomSheetScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + LAYOUT.screenMargin },
              ]}
            >
              <View style={styles.header}>
                <View style={styles.fill}>
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  {subtitle !== undefined && (
                    <AppText variant="caption" tone="textMuted" numberOfLines={2}>
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton
                  kind="plain"
                  icon="x"
                  label="Close"
                  onPress={onClose}
                  style={styles.close}
                />
              </View>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

function SheetHandle(): ReactNode {
  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={[styles.handleIndicator, { backgroundColor: useTheme().track }]} />
    </View>
  );
}

/** A bottom sheet above the whole app, open while mounted. */
export function Sheet(props: SheetProps): ReactNode {
  // A widget or a reminder can open another screen while the sheet is up.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      <SheetFrame {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: 26, borderTopRightRadius: 26 },
  handle: { height: 24, alignItems: 'center', paddingTop: 10 },
  handleIndicator: { width: 38, height: 5, borderRadius: 3 },
  content: { paddingHorizontal: LAYOUT.screenMargin },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 8 },
  close: { marginEnd: -10, alignSelf: 'flex-start' },
});
