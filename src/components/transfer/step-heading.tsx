import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../base/app-text';
import { EmptyState } from '../base/empty-state';
import { ScreenScrollView } from '../layout/screen';

/** A step replaces the screen's content without navigation, which a screen reader would miss. */
function useAnnouncement(title: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
}

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="textSecondary">{message}</AppText>
    </View>
  );
}

/** A step that is only a centered message and its buttons. */
export function StepNotice(props: ComponentProps<typeof EmptyState>): ReactNode {
  useAnnouncement(props.title);
  return (
    <ScreenScrollView>
      <EmptyState {...props} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6, paddingTop: 10, paddingBottom: 6 } });
