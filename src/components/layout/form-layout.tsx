import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/layout';

import { ScreenFooter } from './screen';

const FIELD_BOTTOM_MARGIN = 36;

/** Scrolling fields above a footer. The focused field and the footer stay above the keyboard. */
export function FormLayout({
  footer,
  children,
}: {
  footer: ReactNode;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the home indicator, so it can cover the footer's bottom inset too.
  const coveredPadding = Math.max(0, insets.bottom - 12);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - coveredPadding + FIELD_BOTTOM_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: LAYOUT.screenMargin, paddingBottom: 24 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: coveredPadding }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
